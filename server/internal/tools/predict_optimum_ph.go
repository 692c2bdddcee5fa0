package tools

import (
	"gonum.org/v1/gonum/floats/scalar"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/homology"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/catalog"
)

func newPredictOptimumPHTool() Tool {
	quantity := estimatedQuantity{
		toolName:         "predict_optimum_ph",
		labelName:        "ph",
		getReferenceSet:  func(index *catalog.SequenceIndex) *homology.ReferenceSet { return index.OptimumPH },
		getMeasuredValue: func(entry *uniprot.Entry) *float64 { return entry.OptimumPH },
		convertEstimate:  func(pH float64) float64 { return scalar.Round(pH, 1) },
		formatValue:      formatOptionalPH,
		getConfidence: func(bestIdentity float64) api.Confidence {
			if convertToPercent(bestIdentity) < similarFunctionIdentityPercent {
				return api.ConfidenceLow
			}
			return api.ConfidenceMedium
		},
	}
	return Define(Definition[sequenceInput]{
		Name:        quantity.toolName,
		Description: "Estimates an enzyme's optimum pH from the measured values of its homologs. Report the range.",
		Run:         quantity.estimateFromHomologs,
	})
}
