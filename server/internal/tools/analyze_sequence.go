package tools

import (
	"context"
	"fmt"
	"slices"

	"gonum.org/v1/gonum/floats/scalar"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

const (
	maxChartValueCount  = 5000
	maxListedHelixCount = 30
)

type sequenceInput struct {
	Sequence string `json:"sequence" jsonschema:"Sequence reference"`
}

// SequenceAnalysis is the output of analyze_sequence.
type SequenceAnalysis struct {
	Name               string  `json:"name"`
	Length             int     `json:"length"`
	MassDaltons        float64 `json:"massDaltons"`
	IsoelectricPoint   float64 `json:"isoelectricPoint"`
	ChargeAtPH7        float64 `json:"chargeAtPh7"`
	ReducedExtinction  int     `json:"extinction280Reduced"`
	OxidizedExtinction int     `json:"extinction280WithDisulfides"`
	InstabilityIndex   float64 `json:"instabilityIndex"`
	GRAVY              float64 `json:"gravy"`
	CysteineCount      int     `json:"cysteineCount"`
	// MembraneHelixCount omits an N-terminal segment, which MayHaveSignalPeptide reports.
	MembraneHelixCount   int  `json:"membraneHelixCount"`
	MayHaveSignalPeptide bool `json:"mayHaveSignalPeptide"`
	UnknownResidueCount  int  `json:"unknownResidueCount,omitempty"`
}

func newAnalyzeSequenceTool() Tool {
	return Define(Definition[sequenceInput]{
		Name: AnalyzeSequenceToolName,
		Description: "Computes a protein's mass, pI, net charge, extinction coefficient, instability index and " +
			"hydropathy, and predicts membrane helices. Use it before advising on expression or purification.",
		Run: analyzeSequence,
	})
}

func analyzeSequence(ctx context.Context, call *Call, input sequenceInput) (Result, error) {
	sequence, err := call.resolveProteinWithin(ctx, input.Sequence, analysisLimits)
	if err != nil {
		return Result{}, err
	}
	properties := protein.ComputeProperties(sequence.Residues)
	helices := protein.PredictMembraneHelices(sequence.Residues)
	analysis := SequenceAnalysis{
		Name:                 sequence.Name,
		Length:               len(sequence.Residues),
		MassDaltons:          scalar.Round(properties.MassDaltons, 1),
		IsoelectricPoint:     scalar.Round(properties.IsoelectricPoint, 2),
		ChargeAtPH7:          scalar.Round(properties.ChargeAtPH7, 1),
		ReducedExtinction:    properties.ReducedExtinction,
		OxidizedExtinction:   properties.OxidizedExtinction,
		InstabilityIndex:     scalar.Round(properties.InstabilityIndex, 2),
		GRAVY:                scalar.Round(properties.GRAVY, 3),
		CysteineCount:        properties.CysteineCount,
		MembraneHelixCount:   countMembraneHelices(helices),
		MayHaveSignalPeptide: slices.ContainsFunc(helices, protein.MembraneHelix.MayBeSignalPeptide),
		UnknownResidueCount:  protein.CountUnknownResidues(sequence.Residues),
	}
	result := Result{
		Summary: fmt.Sprintf("%s aa · %s kDa · pI %.2f",
			formatCount(analysis.Length), formatDecimal(analysis.MassDaltons/1000, 1), analysis.IsoelectricPoint),
		Confidence: api.ConfidenceHigh,
		Blocks:     buildAnalysisBlocks(call, sequence, analysis, helices),
		Data:       analysis,
	}
	// The next steps would refuse a sequence of any other length.
	if !predictionLimits.containsLength(analysis.Length) {
		return call.addSourceNote(result, sequence), nil
	}
	result.NextSteps = []api.NextStep{
		call.newFollowUpStep(followUpStabilityMutations, sequence.Name),
		call.newFollowUpStep(followUpHomologs, sequence.Name),
	}
	return call.insertOrderStep(result, sequence, 1), nil
}

func countMembraneHelices(helices []protein.MembraneHelix) int {
	return len(slices.DeleteFunc(slices.Clone(helices), protein.MembraneHelix.MayBeSignalPeptide))
}

func buildAnalysisBlocks(call *Call, sequence Sequence, analysis SequenceAnalysis, helices []protein.MembraneHelix) []api.Block {
	oxidizedExtinction := ""
	if analysis.OxidizedExtinction != analysis.ReducedExtinction {
		oxidizedExtinction = formatCount(analysis.OxidizedExtinction)
	}
	title := call.Translate("tools.analyze_sequence.table_title", locale.Data{"Name": sequence.Name})
	result := []api.Block{call.newPropertyTable(title, []propertyRow{
		{"mass", formatDecimal(analysis.MassDaltons, 1) + " Da"},
		{"isoelectric_point", formatDecimal(analysis.IsoelectricPoint, 2)},
		{"charge", formatSignedDecimal(analysis.ChargeAtPH7, 1)},
		{"instability_index", formatDecimal(analysis.InstabilityIndex, 2)},
		{"gravy", formatSignedDecimal(analysis.GRAVY, 3)},
		{"reduced_extinction", formatCount(analysis.ReducedExtinction)},
		{"oxidized_extinction", oxidizedExtinction},
	})}
	if analysis.Length >= protein.WindowLength && analysis.Length <= maxChartValueCount {
		result = append(result, blocks.NewChart(api.ChartContent{
			Title:     call.translateLabel("hydropathy"),
			XLabel:    call.translateLabel("residue"),
			XStart:    1,
			Values:    protein.ComputeHydropathyProfile(sequence.Residues),
			Threshold: &api.ChartThreshold{Value: protein.MembraneHydropathyThreshold, Label: call.translateLabel("membrane_threshold")},
		}))
	}
	if len(helices) > 0 {
		data := locale.Data{"Count": len(helices), "Ranges": formatHelixRanges(helices), "MayBeSignal": analysis.MayHaveSignalPeptide}
		result = append(result, blocks.NewParagraph(call.Translate("tools.analyze_sequence.helices", data)))
	}
	if analysis.UnknownResidueCount > 0 {
		data := locale.Data{"Count": analysis.UnknownResidueCount}
		result = append(result, blocks.NewParagraph(call.Translate("tools.analyze_sequence.unknown_residues", data)))
	}
	return result
}

func formatHelixRanges(helices []protein.MembraneHelix) string {
	ranges := make([]string, len(helices))
	for index, helix := range helices {
		ranges[index] = formatResidueRange(helix.Start, helix.End)
	}
	return joinFirstItems(ranges, maxListedHelixCount)
}
