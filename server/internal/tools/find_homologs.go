package tools

import (
	"cmp"
	"context"
	"slices"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/homology"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/locale"
)

// Enzymes above 60% identity mostly share their whole EC number, and above 40% its first three
// levels (Tian and Skolnick 2003).
const (
	sameFunctionIdentityPercent    = 60
	similarFunctionIdentityPercent = 40
	minFunctionCoveragePercent     = 70
)

type findHomologsInput struct {
	Sequence           string `json:"sequence" jsonschema:"Sequence reference"`
	MinIdentityPercent int    `json:"minIdentityPercent,omitempty" minimum:"0" maximum:"100"`
	Count              int    `json:"count,omitempty" jsonschema:"Default: 8" minimum:"1" maximum:"25"`
}

// HomologSearch is the output of find_homologs.
type HomologSearch struct {
	HomologCount int            `json:"homologCount"`
	Homologs     []HomologMatch `json:"homologs"`
	// Confidence is that of carrying the function of the first homolog over to the query.
	Confidence api.Confidence `json:"functionConfidence"`
	// The remaining fields are annotations of the first homolog.
	Function    string   `json:"closestFunction,omitempty"`
	Family      string   `json:"closestFamily,omitempty"`
	Pathways    []string `json:"closestPathways,omitempty"`
	GOFunctions []string `json:"closestGoFunctions,omitempty"`
}

// HomologMatch is a catalog entry with its similarity to the query.
type HomologMatch struct {
	ProteinSummary
	IdentityPercent int      `json:"identityPercent"`
	CoveragePercent int      `json:"coveragePercent"`
	ECNumbers       []string `json:"ecNumbers,omitempty"`
}

func newFindHomologsTool() Tool {
	return Define(Definition[findHomologsInput]{
		Name: "find_homologs",
		Description: "Finds a sequence's homologs in the catalog, with their functions and organisms. " +
			"Use it to identify a sequence or to infer its function.",
		Run: findHomologs,
	})
}

func findHomologs(ctx context.Context, call *Call, input findHomologsInput) (Result, error) {
	sequence, err := call.resolveProteinWithin(ctx, input.Sequence, predictionLimits)
	if err != nil {
		return Result{}, err
	}
	if input.MinIdentityPercent > 0 {
		call.addInputRows(propertyRow{"min_identity", formatPercent(input.MinIdentityPercent)})
	}
	hits, err := call.Catalog.SearchHomologs(ctx, sequence.Residues)
	if err != nil {
		return Result{}, err
	}
	hits = slices.DeleteFunc(hits, func(hit homology.Hit) bool {
		return convertToPercent(hit.Identity()) < input.MinIdentityPercent || sequence.isCatalogEntry(hit.ID)
	})
	if len(hits) == 0 {
		return call.reportMissingEvidence(ctx, "tools.find_homologs.not_found", locale.Data{"MinIdentity": input.MinIdentityPercent})
	}
	homologs, err := call.Catalog.AnnotateHits(ctx, takeFirstItems(hits, cmp.Or(input.Count, tableRowCount)))
	if err != nil {
		return Result{}, err
	}
	output := newHomologSearch(homologs, len(hits))
	rows := make([][]string, len(output.Homologs))
	for index, match := range output.Homologs {
		rows[index] = []string{match.formatCell(), formatPercent(match.IdentityPercent), formatPercent(match.CoveragePercent)}
	}
	lastStep := followUpSolubility
	if len(output.Homologs[0].ECNumbers) > 0 {
		lastStep = followUpKinetics
	}
	columns := call.translateLabels("protein", "identity", "coverage")
	return Result{
		Summary:    summarizeHits(call, hits),
		Confidence: output.Confidence,
		Blocks:     []api.Block{blocks.NewTable(call.formatExcerptTitle(len(rows), len(hits)), columns, rows)},
		NextSteps: []api.NextStep{
			call.newFollowUpStep(followUpStabilityMutations, sequence.Name),
			call.newFollowUpStep(followUpEntry, hits[0].ID),
			call.newFollowUpStep(lastStep, sequence.Name),
		},
		Data: output,
	}, nil
}

func newHomologSearch(homologs []catalog.Homolog, homologCount int) HomologSearch {
	closestEntry := homologs[0].Entry
	output := HomologSearch{
		HomologCount: homologCount,
		Function:     truncateSentences(closestEntry.Function),
		Pathways:     takeFirstItems(closestEntry.Pathways, maxDataItemCount),
		Family:       closestEntry.Family,
		GOFunctions:  takeFirstItems(closestEntry.GOFunctions, maxDataItemCount),
	}
	for _, homolog := range homologs {
		output.Homologs = append(output.Homologs, newHomologMatch(homolog))
	}
	switch closest := output.Homologs[0]; {
	case closest.CoveragePercent < minFunctionCoveragePercent || closest.IdentityPercent < similarFunctionIdentityPercent:
		output.Confidence = api.ConfidenceLow
	case closest.IdentityPercent < sameFunctionIdentityPercent:
		output.Confidence = api.ConfidenceMedium
	default:
		output.Confidence = api.ConfidenceHigh
	}
	return output
}

func newHomologMatch(homolog catalog.Homolog) HomologMatch {
	return HomologMatch{
		ProteinSummary:  summarizeEntry(homolog.Entry),
		IdentityPercent: convertToPercent(homolog.Identity()),
		CoveragePercent: convertToPercent(homolog.QueryCoverage),
		ECNumbers:       takeFirstItems(homolog.Entry.ECNumbers, maxDataItemCount),
	}
}

func summarizeHits(call *Call, hits []homology.Hit) string {
	identities := make([]int, len(hits))
	for index, hit := range hits {
		identities[index] = convertToPercent(hit.Identity())
	}
	identityRange := formatPercent(slices.Max(identities))
	if slices.Min(identities) < slices.Max(identities) {
		identityRange = formatCount(slices.Min(identities)) + "–" + identityRange
	}
	return call.Translate("tools.find_homologs.summary", locale.Data{"Count": len(hits), "Identity": identityRange})
}
