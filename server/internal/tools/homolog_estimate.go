package tools

import (
	"context"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/homology"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/locale"
)

// minSameProteinCoverage tolerates a tag or a removed signal peptide, but no fragment or fusion.
const minSameProteinCoverage = 0.8

// HomologEstimate is the output of predict_optimum_ph and predict_kcat. About 80% of true values lie
// from Low to High.
type HomologEstimate struct {
	Value float64 `json:"estimate"`
	Low   float64 `json:"rangeLow"`
	High  float64 `json:"rangeHigh"`
	// OwnMeasurement is the value of an identical catalog sequence, which outranks the estimate.
	OwnMeasurement *float64          `json:"measuredForThisProtein,omitempty"`
	Homologs       []MeasuredHomolog `json:"homologs"`
}

// MeasuredHomolog is a homolog whose measurement contributes to an estimate.
type MeasuredHomolog struct {
	HomologMatch
	MeasuredValue float64 `json:"measuredValue"`
}

// estimatedQuantity adapts homolog transfer to one tool.
type estimatedQuantity struct {
	toolName         string
	labelName        string
	getReferenceSet  func(index *catalog.SequenceIndex) *homology.ReferenceSet
	getMeasuredValue func(entry *uniprot.Entry) *float64
	// convertEstimate converts a value of the reference set to the displayed unit and precision.
	convertEstimate func(value float64) float64
	formatValue     func(value *float64) string
	getConfidence   func(bestIdentity float64) api.Confidence
}

func (q estimatedQuantity) estimateFromHomologs(ctx context.Context, call *Call, input sequenceInput) (Result, error) {
	sequence, err := call.resolveProteinWithin(ctx, input.Sequence, predictionLimits)
	if err != nil {
		return Result{}, err
	}
	index, err := call.Catalog.LoadSequenceIndex(ctx)
	if err != nil {
		return Result{}, err
	}
	references := q.getReferenceSet(index)
	hits, err := references.Search(ctx, sequence.Residues)
	if err != nil {
		return Result{}, err
	}
	homologsStep := call.newFollowUpStep(followUpHomologs, sequence.Name)
	estimate := references.EstimateValue(hits)
	if !estimate.IsAvailable {
		data := locale.Data{
			"MeasurementCount": formatCount(references.MeasurementCount()),
			"MinIdentity":      convertToPercent(references.Property.MinIdentity),
		}
		return call.reportMissingEvidence(ctx, "tools."+q.toolName+".not_found", data, homologsStep)
	}
	homologs, err := call.Catalog.AnnotateHits(ctx, estimate.Sources)
	if err != nil {
		return Result{}, err
	}
	result := q.buildResult(call, estimate, homologs)
	result.NextSteps = []api.NextStep{call.newFollowUpStep(followUpActivityMutations, sequence.Name), homologsStep}
	return call.insertOrderStep(result, sequence, len(result.NextSteps)), nil
}

func (q estimatedQuantity) buildResult(call *Call, estimate homology.Estimate, homologs []catalog.Homolog) Result {
	output := HomologEstimate{
		Value: q.convertEstimate(estimate.Value),
		Low:   q.convertEstimate(estimate.Low),
		High:  q.convertEstimate(estimate.High),
	}
	var rows [][]string
	for _, homolog := range homologs {
		// An import since the search may have removed the measurement.
		if value := q.getMeasuredValue(homolog.Entry); value != nil {
			match := newHomologMatch(homolog)
			output.Homologs = append(output.Homologs, MeasuredHomolog{match, roundSignificant(*value, 3)})
			rows = append(rows, []string{match.formatCell(), formatPercent(match.IdentityPercent), q.formatValue(value)})
			if output.OwnMeasurement == nil && isSameProtein(homolog) {
				output.OwnMeasurement = new(roundSignificant(*value, 3))
			}
		}
	}
	summary := call.Translate("tools."+q.toolName+".summary", locale.Data{
		"Value": q.formatValue(&output.Value),
		"Low":   q.formatValue(&output.Low),
		"High":  q.formatValue(&output.High),
	})
	if output.OwnMeasurement != nil {
		summary = call.Translate("tools."+q.toolName+".measured_summary", locale.Data{"Value": q.formatValue(output.OwnMeasurement)})
	}
	table := blocks.NewTable(call.translateLabel("measured_homologs"), call.translateLabels("protein", "identity", q.labelName), rows)
	return Result{Summary: summary, Confidence: q.getConfidence(estimate.BestIdentity), Blocks: []api.Block{table}, Data: output}
}

func isSameProtein(homolog catalog.Homolog) bool {
	return homolog.Identity() == 1 && min(homolog.QueryCoverage, homolog.Coverage(len(homolog.Entry.Sequence))) >= minSameProteinCoverage
}
