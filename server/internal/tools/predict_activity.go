package tools

import (
	"context"
	"slices"
	"sort"

	"gonum.org/v1/gonum/floats/scalar"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

const maxRequestedVariantCount = 50

type predictActivityInput struct {
	Sequence        string   `json:"sequence" jsonschema:"Sequence reference of the wild type"`
	Variants        []string `json:"variants,omitempty" jsonschema:"Variants to predict, such as A12V or A12V/G30S. With a data file the default is every untested single mutant"`
	DataFileID      string   `json:"dataFileId,omitempty" jsonschema:"CSV or xlsx file of variants and their measured values"`
	ValueColumn     string   `json:"valueColumn,omitempty" jsonschema:"Header of the measured column, if several are numeric"`
	IsLowerBetter   *bool    `json:"isLowerBetter,omitempty" jsonschema:"Default: true for a column of Km, Kd, Ki, IC50 or EC50"`
	AlignmentFileID string   `json:"alignmentFileId,omitempty" jsonschema:"As in rank_mutations"`
}

// ActivityPrediction is the output of predict_activity. Variants has the best first.
type ActivityPrediction struct {
	Confidence   api.Confidence     `json:"confidence"`
	HomologCount int                `json:"homologCount"`
	Training     *TrainingSummary   `json:"training,omitempty"`
	Variants     []PredictedVariant `json:"variants"`
	// FileNumbers lets the model notice a variant that the user numbered as in the structure file.
	FileNumbers string `json:"positionsInStructureFile,omitempty"`
}

// PredictedVariant has a Value in the unit of the training data or, without any, a profile score.
type PredictedVariant struct {
	Variant string  `json:"variant"`
	Value   float64 `json:"value"`
	// Percentile is the share of all single substitutions with a lower profile score. It is nil for
	// an unreliable profile, which would rank a mild change of a catalytic residue near the top.
	Percentile        *int `json:"percentile,omitempty"`
	IsAtAnnotatedSite bool `json:"isAtAnnotatedSite,omitempty"`
}

func newPredictActivityTool() Tool {
	return Define(Definition[predictActivityInput]{
		Name: "predict_activity",
		Description: "Predicts the activity of a protein's variants. With the user's measurements it trains a regression " +
			"model. Without them it only ranks the named variants by how well the family tolerates them.",
		Run: predictActivity,
	})
}

func predictActivity(ctx context.Context, call *Call, input predictActivityInput) (Result, error) {
	sequence, err := call.resolveProteinWithin(ctx, input.Sequence, predictionLimits)
	if err != nil {
		return Result{}, err
	}
	variants, err := parseRequestedVariants(call, sequence, input.Variants)
	if err != nil {
		return Result{}, err
	}
	if input.DataFileID != "" {
		return assayPrediction{call: call, input: input, sequence: sequence}.predictVariants(ctx, variants)
	}
	if len(variants) == 0 {
		return Result{}, ErrVariantsRequired
	}
	profile, err := buildProfile(ctx, call, sequence, input.AlignmentFileID)
	if err != nil {
		return Result{}, err
	}
	return scoreVariants(call, sequence, profile, variants), nil
}

// parseRequestedVariants omits the wild type, which has nothing to predict.
func parseRequestedVariants(call *Call, sequence Sequence, texts []string) ([]mutation.Variant, error) {
	if len(texts) > maxRequestedVariantCount {
		return nil, ErrTooManyVariants.WithData(locale.Data{"MaxCount": maxRequestedVariantCount})
	}
	if len(texts) > 0 {
		call.addMonospaceInputRow("tools.labels.variants", joinFirstItems(texts, maxListedItemCount))
	}
	var variants []mutation.Variant
	for _, text := range texts {
		variant, err := mutation.ParseVariant(text, sequence.Residues)
		if err != nil {
			return nil, convertVariantError(err, sequence)
		}
		if len(variant) > 0 {
			variants = append(variants, variant)
		}
	}
	return variants, nil
}

func scoreVariants(call *Call, sequence Sequence, profile sequenceProfile, variants []mutation.Variant) Result {
	prediction := ActivityPrediction{Confidence: api.ConfidenceLow, HomologCount: profile.HomologCount(), FileNumbers: sequence.formatFileNumbers(variants)}
	columns := call.translateLabels("variant", "tolerance")
	if profile.IsReliable() {
		prediction.Confidence, columns = api.ConfidenceMedium, append(columns, call.translateLabel("percentile"))
	}
	singles := profile.RankSubstitutions(mutation.GoalActivity, nil)
	scores := mutation.RankVariants(variants, profile.ScoreVariant)
	rows := make([][]string, len(scores))
	for index, score := range scores {
		predicted := profile.newPredictedVariant(score.Variant, scalar.Round(score.Value, 2))
		rows[index] = []string{predicted.formatCell(call), formatSignedDecimal(predicted.Value, 2)}
		if profile.IsReliable() {
			rank := sort.Search(len(singles), func(rank int) bool { return singles[rank].Score < score.Value })
			predicted.Percentile = new(100 * (len(singles) - rank) / len(singles))
			rows[index] = append(rows[index], formatCount(*predicted.Percentile))
		}
		prediction.Variants = append(prediction.Variants, predicted)
	}
	bestSequence, bestBlock := call.labelVariant(sequence, scores[0].Variant)
	table := blocks.NewTable("", columns, rows)
	result := Result{
		Summary:    call.Translate("tools.predict_activity.score_summary", locale.Data{"Count": len(scores)}),
		Method:     call.Translate("tools.predict_activity.score_method", nil),
		Confidence: prediction.Confidence,
		Blocks:     []api.Block{table, call.newProfileNote(sequence, profile, variants), bestBlock},
		NextSteps: []api.NextStep{
			call.newFollowUpStep(followUpActivityMutations, sequence.Name),
			call.newFollowUpStep(followUpPlan, bestSequence.Name),
		},
		Data: prediction,
	}
	return call.addSourceNote(result, bestSequence)
}

func (p sequenceProfile) newPredictedVariant(variant mutation.Variant, value float64) PredictedVariant {
	isSite := func(position int) bool { return slices.Contains(p.sitePositions, position) }
	return PredictedVariant{Variant: variant.String(), Value: value, IsAtAnnotatedSite: slices.ContainsFunc(variant.Positions(), isSite)}
}

func (v PredictedVariant) formatCell(call *Call) string {
	return call.Translate("tools.predict_activity.variant_cell", locale.Data{"Variant": v.Variant, "IsAtSite": v.IsAtAnnotatedSite})
}
