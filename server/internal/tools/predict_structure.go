package tools

import (
	"cmp"
	"context"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/gor"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
	"foldwell/server/internal/programs"
)

type predictStructureInput struct {
	Sequence       string   `json:"sequence" jsonschema:"Sequence reference"`
	TemplateFileID string   `json:"templateFileId,omitempty" jsonschema:"PDB or mmCIF file of a related protein"`
	TemplateChains []string `json:"templateChains,omitempty" jsonschema:"Chain IDs to choose the most similar from. Default: all"`
}

// StructurePrediction is the output of predict_structure. Residue numbers are the sequence's, from 1.
type StructurePrediction struct {
	HelixPercent  int `json:"helixPercent"`
	StrandPercent int `json:"strandPercent"`
	// Either Model or NoModelReason is set.
	Model         *HomologyModel `json:"homologyModel,omitempty"`
	NoModelReason string         `json:"no3dModelReason,omitempty"`
}

func newPredictStructureTool(jobs longJobs) Tool {
	description := "Predicts the secondary structure of a sequence. With the structure file of a related protein as a template, " +
		"it also builds and saves a 3D homology model. It cannot fold a sequence without a template."
	if !programs.ProMod3.IsInstalled() {
		description = "Predicts the secondary structure of a sequence. It builds no 3D model, because ProMod3 is not installed on this server."
	}
	return Define(Definition[predictStructureInput]{Name: "predict_structure", Description: description, Run: jobs.predictStructure})
}

func (jobs longJobs) predictStructure(ctx context.Context, call *Call, input predictStructureInput) (Result, error) {
	sequence, err := call.resolveProteinWithin(ctx, input.Sequence, predictionLimits)
	if err != nil {
		return Result{}, err
	}
	attempt, err := jobs.attemptHomologyModel(ctx, call, sequence, input)
	if err != nil {
		return Result{}, err
	}
	states := gor.PredictStates(sequence.Residues)
	computePercent := func(state rune) int {
		return convertToPercent(float64(strings.Count(states.States, string(state))) / float64(len(states.States)))
	}
	prediction := StructurePrediction{computePercent(gor.Helix), computePercent(gor.Strand), attempt.model, attempt.refusal}
	stateBlocks := call.buildSecondaryStructureBlocks(prediction, states)
	if attempt.model != nil {
		result := attempt.buildResult(call, sequence)
		result.Blocks, result.Data = append(result.Blocks, stateBlocks...), prediction
		return result, nil
	}
	return Result{
		Summary:    call.Translate("tools.predict_structure.summary", locale.Data{"Helix": prediction.HelixPercent, "Strand": prediction.StrandPercent}),
		Method:     call.Translate("tools.predict_structure.gor_method", nil),
		Confidence: api.ConfidenceLow,
		Blocks:     append([]api.Block{blocks.NewParagraph(attempt.refusal)}, stateBlocks...),
		NextSteps: []api.NextStep{
			call.newFollowUpStep(followUpHomologs, sequence.Name),
			call.newConsultStep("modeling", api.ConsultTopicDesignEval, sequence.Name),
		},
		Data: prediction,
	}, nil
}

func (c *Call) buildSecondaryStructureBlocks(prediction StructurePrediction, states gor.Prediction) []api.Block {
	ranges := map[byte][]string{}
	for _, segment := range states.ListSegments() {
		ranges[segment.State] = append(ranges[segment.State], formatResidueRange(segment.First, segment.Last))
	}
	return []api.Block{
		blocks.NewTable(c.translateLabel("secondary_structure"), c.translateLabels("state", "share", "segments"), [][]string{
			{c.translateLabel("alpha_helix"), formatPercent(prediction.HelixPercent), cmp.Or(joinFirstItems(ranges[gor.Helix], maxListedItemCount), "–")},
			{c.translateLabel("beta_strand"), formatPercent(prediction.StrandPercent), cmp.Or(joinFirstItems(ranges[gor.Strand], maxListedItemCount), "–")},
		}),
		blocks.NewChart(api.ChartContent{
			Title:  c.translateLabel("helix_probability"),
			XLabel: c.translateLabel("residue"),
			XStart: 1,
			Values: states.HelixProbabilities,
		}),
	}
}
