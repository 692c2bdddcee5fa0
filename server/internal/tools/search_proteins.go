package tools

import (
	"cmp"
	"context"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/locale"
)

// ErrSearchConditionRequired reports a search without any condition.
var ErrSearchConditionRequired = apperror.New(apperror.KindInvalid, "search_condition_required")

// ProteinQuery is the input of search_proteins.
type ProteinQuery struct {
	Keywords   string   `json:"keywords,omitempty" jsonschema:"A few English words, in UniProt's spelling, that must all occur"`
	Organism   string   `json:"organism,omitempty" jsonschema:"Species or taxon, such as Escherichia coli, Viridiplantae or Fungi"`
	ECNumber   string   `json:"ecNumber,omitempty" jsonschema:"EC number or class, such as 3.2.1"`
	Pathway    string   `json:"pathway,omitempty" jsonschema:"English words of a pathway's name"`
	IsMembrane bool     `json:"isMembrane,omitempty" jsonschema:"Only proteins with a transmembrane segment"`
	MinPH      *float64 `json:"minOptimumPh,omitempty"`
	MaxPH      *float64 `json:"maxOptimumPh,omitempty"`
	MinCelsius *float64 `json:"minOptimumCelsius,omitempty"`
	MaxCelsius *float64 `json:"maxOptimumCelsius,omitempty"`
	Count      int      `json:"count,omitempty" jsonschema:"Default: 8" minimum:"1" maximum:"25"`
}

// ProteinMatches is the output of search_proteins.
type ProteinMatches struct {
	MatchCount int `json:"matchCount"`
	// IsTooBroad reports that there are further matches, which were neither counted nor ranked.
	IsTooBroad bool           `json:"isTooBroad,omitempty"`
	Proteins   []ProteinMatch `json:"proteins"`
}

// ProteinMatch is one result of search_proteins.
type ProteinMatch struct {
	ProteinSummary
	Length               int      `json:"length"`
	MembraneSegmentCount int      `json:"membraneSegmentCount,omitempty"`
	OptimumPH            *float64 `json:"optimumPh,omitempty"`
	OptimumCelsius       *float64 `json:"optimumCelsius,omitempty"`
}

func newSearchProteinsTool() Tool {
	return Define(Definition[ProteinQuery]{
		Name: "search_proteins",
		Description: "Searches the catalog's names and annotations. Use it to find candidate enzymes, source organisms, " +
			"membrane proteins or a pathway's members. Few entries have an optimum pH or temperature.",
		Run: searchProteins,
	})
}

func searchProteins(ctx context.Context, call *Call, query ProteinQuery) (Result, error) {
	filter := catalog.Filter{
		Text:           query.Keywords,
		Taxon:          query.Organism,
		ECNumber:       query.ECNumber,
		Pathway:        query.Pathway,
		IsMembrane:     query.IsMembrane,
		OptimumPH:      catalog.Range{Min: query.MinPH, Max: query.MaxPH},
		OptimumCelsius: catalog.Range{Min: query.MinCelsius, Max: query.MaxCelsius},
	}
	if filter == (catalog.Filter{}) {
		return Result{}, ErrSearchConditionRequired
	}
	addFilterRows(call, filter)
	matches, err := call.Catalog.SearchEntries(ctx, filter, cmp.Or(query.Count, tableRowCount))
	if err != nil {
		return Result{}, err
	}
	if len(matches.Entries) == 0 {
		data := locale.Data{"NeedsMeasurement": filter.OptimumPH.IsBounded() || filter.OptimumCelsius.IsBounded()}
		return call.reportMissingEvidence(ctx, "tools.search_proteins.not_found", data)
	}
	output := ProteinMatches{MatchCount: matches.TotalCount, IsTooBroad: matches.TotalCount == catalog.MaxMatchCount}
	for _, entry := range matches.Entries {
		output.Proteins = append(output.Proteins, ProteinMatch{
			ProteinSummary:       summarizeEntry(entry),
			Length:               len(entry.Sequence),
			MembraneSegmentCount: len(entry.FilterFeatures(uniprot.Transmembrane)),
			OptimumPH:            entry.OptimumPH,
			OptimumCelsius:       entry.OptimumCelsius,
		})
	}
	bestAccession := output.Proteins[0].Accession
	return Result{
		Summary:    call.Translate("tools.search_proteins.summary", locale.Data{"Count": output.MatchCount, "IsTooBroad": output.IsTooBroad}),
		Confidence: api.ConfidenceHigh,
		Blocks:     []api.Block{buildMatchTable(call, filter, output)},
		NextSteps: []api.NextStep{
			call.newFollowUpStep(followUpEntry, bestAccession),
			call.newFollowUpStep(followUpHomologs, bestAccession),
			call.newFollowUpStep(followUpSolubility, bestAccession),
		},
		Data: output,
	}, nil
}

func addFilterRows(call *Call, filter catalog.Filter) {
	call.addInputRows(
		propertyRow{"keywords", filter.Text},
		propertyRow{"organism", filter.Taxon},
		propertyRow{"ec_number", filter.ECNumber},
		propertyRow{"pathway", filter.Pathway},
		propertyRow{"optimum_ph", formatRange(filter.OptimumPH, "")},
		propertyRow{"optimum_temperature", formatRange(filter.OptimumCelsius, " °C")},
	)
	if filter.IsMembrane {
		call.addInputRows(propertyRow{"location", call.translateLabel("transmembrane")})
	}
}

func formatRange(bounds catalog.Range, unit string) string {
	switch {
	case !bounds.IsBounded():
		return ""
	case bounds.Max == nil:
		return "≥ " + formatOptionalValue(bounds.Min, unit)
	case bounds.Min == nil:
		return "≤ " + formatOptionalValue(bounds.Max, unit)
	default:
		return formatOptionalValue(bounds.Min, "") + "–" + formatOptionalValue(bounds.Max, unit)
	}
}

// buildMatchTable shows, beside each protein, the figure that filter asks about.
func buildMatchTable(call *Call, filter catalog.Filter, output ProteinMatches) api.Block {
	var figure propertyRow
	rows := make([][]string, len(output.Proteins))
	for index, match := range output.Proteins {
		switch {
		case filter.OptimumCelsius.IsBounded():
			figure = propertyRow{"optimum", formatOptionalValue(match.OptimumCelsius, " °C")}
		case filter.OptimumPH.IsBounded():
			figure = propertyRow{"optimum_ph", formatOptionalPH(match.OptimumPH)}
		case filter.IsMembrane:
			figure = propertyRow{"membrane_segment_count", formatCount(match.MembraneSegmentCount)}
		default:
			figure = propertyRow{"length", formatCount(match.Length) + " aa"}
		}
		rows[index] = []string{match.formatCell(), figure.value}
	}
	return blocks.NewTable(call.formatExcerptTitle(len(rows), output.MatchCount), call.translateLabels("protein", figure.labelName), rows)
}
