package tools

import (
	"context"
	"slices"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/locale"
)

const (
	maxOtherMatchCount = 3
	pathwaysSection    = "pathways"
)

type getProteinInput struct {
	Name     string `json:"name" jsonschema:"UniProt accession, gene name or English protein name"`
	Organism string `json:"organism,omitempty" jsonschema:"Scientific or English name"`
	Section  string `json:"section,omitempty" jsonschema:"pathways shows only pathways and partners" enum:"overview,pathways"`
}

// ProteinRecord is the output of get_protein. Its lists hold the first items of the entry's.
type ProteinRecord struct {
	ProteinSummary
	SequenceLabel      string           `json:"sequence"`
	Gene               string           `json:"gene,omitempty"`
	Length             int              `json:"length"`
	MatureChains       string           `json:"matureChainResidues,omitempty"`
	Function           string           `json:"function,omitempty"`
	GOFunctions        []string         `json:"goFunctions,omitempty"`
	Family             string           `json:"family,omitempty"`
	ECNumbers          []string         `json:"ecNumbers,omitempty"`
	Location           string           `json:"location,omitempty"`
	MembraneHelixCount int              `json:"membraneSegmentCount,omitempty"`
	Sites              []Site           `json:"sites,omitempty"`
	OptimumPH          *float64         `json:"optimumPh,omitempty"`
	KcatPerSecond      *float64         `json:"kcatPerSecond,omitempty"`
	Pathways           []string         `json:"pathways,omitempty"`
	PathwayCount       int              `json:"pathwayCount"`
	Partners           []string         `json:"partners,omitempty"`
	PartnerCount       int              `json:"partnerCount"`
	OtherMatches       []ProteinSummary `json:"otherMatches,omitempty"`
	IsPartialName      bool             `json:"mayBeAnotherProtein,omitempty"`
}

func newGetProteinTool() Tool {
	return Define(Definition[getProteinInput]{
		Name: "get_protein",
		Description: "Looks up one protein in the catalog: function, EC number, location, sites, pathways, interaction " +
			"partners and sequence. Check that the returned protein and organism are the ones meant.",
		Run: getProtein,
	})
}

func getProtein(ctx context.Context, call *Call, input getProteinInput) (Result, error) {
	call.addInputRows(propertyRow{"protein", input.Name}, propertyRow{"organism", input.Organism})
	matches, err := call.Catalog.LookUpEntries(ctx, input.Name, input.Organism, 1+maxOtherMatchCount)
	if err != nil {
		return Result{}, err
	}
	if len(matches.Entries) == 0 {
		return call.reportUnknownProtein(ctx, input.Name, input.Organism)
	}
	entry := matches.Entries[0]
	sequence := call.labelEntry(entry)
	record := newProteinRecord(matches, sequence)
	result := Result{Summary: record.formatCell(), Confidence: record.getConfidence(), NextSteps: listEntrySteps(call, entry), Data: record}
	if record.IsPartialName {
		result.Blocks = []api.Block{blocks.NewParagraph(call.Translate("tools.get_protein.partial_name", locale.Data{"Name": input.Name}))}
	}
	if input.Section == pathwaysSection {
		if record.PathwayCount+record.PartnerCount == 0 {
			homologsStep := call.newFollowUpStep(followUpHomologs, entry.Accession)
			return call.reportMissingEvidence(ctx, "tools.get_protein.no_pathway", locale.Data{"Name": sequence.Name}, homologsStep)
		}
		result.Blocks = append(result.Blocks, buildPathwayBlocks(call, entry, maxPathwayRowCount)...)
		return result, nil
	}
	result.Blocks = slices.Concat(result.Blocks, buildOverviewBlocks(call, entry), buildEntrySequenceBlocks(call, sequence))
	if record.IsPartialName {
		return call.addSourceNote(result, sequence), nil
	}
	return call.insertOrderStep(result, sequence, len(result.NextSteps)), nil
}

func (r ProteinRecord) getConfidence() api.Confidence {
	switch {
	case r.IsPartialName:
		return api.ConfidenceLow
	case len(r.OtherMatches) > 0:
		return api.ConfidenceMedium
	default:
		return api.ConfidenceHigh
	}
}

func (c *Call) reportUnknownProtein(ctx context.Context, name, organism string) (Result, error) {
	return c.reportMissingEvidence(ctx, "tools.get_protein.not_found", locale.Data{"Name": name, "Organism": organism})
}

func newProteinRecord(matches catalog.Matches, sequence Sequence) ProteinRecord {
	entry := matches.Entries[0]
	record := ProteinRecord{
		ProteinSummary:     summarizeEntry(entry),
		SequenceLabel:      sequence.Label,
		Gene:               entry.PrimaryGene(),
		Length:             len(entry.Sequence),
		MatureChains:       sequence.formatMatureChains(),
		Function:           truncateSentences(entry.Function),
		GOFunctions:        takeFirstItems(entry.GOFunctions, maxDataItemCount),
		Family:             entry.Family,
		ECNumbers:          takeFirstItems(entry.ECNumbers, maxDataItemCount),
		Location:           truncateSentences(entry.Location),
		MembraneHelixCount: len(entry.FilterFeatures(uniprot.Transmembrane)),
		Sites:              takeFirstItems(listSites(entry), maxDataItemCount),
		OptimumPH:          entry.OptimumPH,
		KcatPerSecond:      entry.KcatPerSecond,
		Pathways:           takeFirstItems(entry.Pathways, maxDataItemCount),
		PathwayCount:       len(entry.Pathways),
		Partners:           takeFirstItems(listPartnerNames(entry), maxDataItemCount),
		PartnerCount:       len(entry.Partners),
		IsPartialName:      matches.IsPartialName,
	}
	for _, otherEntry := range matches.Entries[1:] {
		record.OtherMatches = append(record.OtherMatches, summarizeEntry(otherEntry))
	}
	return record
}

func listEntrySteps(call *Call, entry *uniprot.Entry) []api.NextStep {
	firstStep := call.newFollowUpStep(followUpAnalysis, entry.Accession)
	if entry.IsReceptor() {
		firstStep = call.newFollowUpStep(followUpLigands, entry.Accession)
	} else if len(entry.Pathways) > 0 {
		firstStep = call.newFollowUpStep(followUpPathway, uniprot.GetPathwayName(entry.Pathways[0]))
	}
	return []api.NextStep{firstStep, call.newFollowUpStep(followUpHomologs, entry.Accession)}
}
