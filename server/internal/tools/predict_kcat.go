package tools

import (
	"math"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/homology"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/catalog"
)

func newPredictKcatTool() Tool {
	quantity := estimatedQuantity{
		toolName:         "predict_kcat",
		labelName:        "kcat",
		getReferenceSet:  func(index *catalog.SequenceIndex) *homology.ReferenceSet { return index.Log10Kcat },
		getMeasuredValue: func(entry *uniprot.Entry) *float64 { return entry.KcatPerSecond },
		convertEstimate:  func(log10Kcat float64) float64 { return roundSignificant(math.Pow(10, log10Kcat), 2) },
		formatValue:      func(kcat *float64) string { return formatOptionalValue(kcat, "") },
		getConfidence:    func(float64) api.Confidence { return api.ConfidenceLow },
	}
	return Define(Definition[sequenceInput]{
		Name: quantity.toolName,
		Description: "Estimates the order of magnitude of an enzyme's kcat, in 1/s, from the measured values of its " +
			"homologs. It ignores the substrate and cannot compare point mutants. Report the range.",
		Run: quantity.estimateFromHomologs,
	})
}
