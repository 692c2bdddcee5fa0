package tools

import (
	"context"

	"gonum.org/v1/gonum/floats/scalar"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/locale"
)

var probabilityRangesByBand = map[protein.SolubilityBand]string{
	protein.SolubilityLow:    "< 60%",
	protein.SolubilityMedium: "60–80%",
	protein.SolubilityHigh:   "> 80%",
}

// SolubilityPrediction is the output of predict_solubility.
type SolubilityPrediction struct {
	Name string `json:"name"`
	// Band is low for any sequence with a membrane helix, whatever its WeightedIndex.
	Band               protein.SolubilityBand `json:"band"`
	WeightedIndex      float64                `json:"solubilityWeightedIndex"`
	IsoelectricPoint   float64                `json:"isoelectricPoint"`
	MembraneHelixCount int                    `json:"membraneHelixCount"`
}

func newPredictSolubilityTool() Tool {
	return Define(Definition[sequenceInput]{
		Name: "predict_solubility",
		Description: "Predicts whether a protein is soluble when expressed in E. coli, as a band: low, medium or high. " +
			"It reads amino acid composition, so it cannot compare point mutants.",
		Run: predictSolubility,
	})
}

func predictSolubility(ctx context.Context, call *Call, input sequenceInput) (Result, error) {
	sequence, err := call.resolveProteinWithin(ctx, input.Sequence, predictionLimits)
	if err != nil {
		return Result{}, err
	}
	solubility := protein.PredictSolubility(sequence.Residues)
	prediction := SolubilityPrediction{
		Name:               sequence.Name,
		Band:               solubility.Band,
		WeightedIndex:      scalar.Round(solubility.WeightedIndex, 3),
		IsoelectricPoint:   scalar.Round(protein.ComputeProperties(sequence.Residues).IsoelectricPoint, 2),
		MembraneHelixCount: countMembraneHelices(protein.PredictMembraneHelices(sequence.Residues)),
	}
	probabilityRange := probabilityRangesByBand[solubility.Band]
	if prediction.MembraneHelixCount > 0 {
		prediction.Band, probabilityRange = protein.SolubilityLow, ""
	}
	band := call.Translate("tools.predict_solubility.bands."+string(prediction.Band), nil)
	result := Result{
		Summary:    call.Translate("tools.predict_solubility.summary", locale.Data{"Band": band}),
		Confidence: api.ConfidenceLow,
		Blocks: []api.Block{call.newPropertyTable(call.translateLabel("solubility"), []propertyRow{
			{"prediction", band},
			{"soluble_probability", probabilityRange},
			{"solubility_index", formatDecimal(prediction.WeightedIndex, 3)},
			{"predicted_helices", formatCount(prediction.MembraneHelixCount)},
		})},
		NextSteps: []api.NextStep{
			call.newFollowUpStep(followUpSolubilityMutations, sequence.Name),
			call.newFollowUpStep(followUpPlan, sequence.Name),
		},
		Data: prediction,
	}
	return call.insertOrderStep(result, sequence, len(result.NextSteps)), nil
}
