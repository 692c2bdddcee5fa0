package tools

import (
	"context"
	"regexp"
	"slices"
	"strconv"

	"gonum.org/v1/gonum/floats/scalar"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

const (
	maxAssayRowCount = 20_000
	// Below minUsefulTrainingCount a cross-validated correlation is too noisy to rely on.
	minUsefulTrainingCount = 24
	minUsefulSpearman      = 0.4
	minStrongTrainingCount = 80
	minStrongSpearman      = 0.7
)

// lowerIsBetterPattern matches the header of a concentration constant, but not kcat/Km or pIC50.
var lowerIsBetterPattern = regexp.MustCompile(`(?i)^(K_?[mdi]|[IE]C_?50)([^a-z]|$)`)

// TrainingSummary describes the measurements that a model learned from.
type TrainingSummary struct {
	ValueColumn            string   `json:"valueColumn"`
	VariantCount           int      `json:"variantCount"`
	SkippedRowCount        int      `json:"skippedRowCount,omitempty"`
	WildTypeValue          *float64 `json:"wildTypeValue,omitempty"`
	CrossValidatedSpearman float64  `json:"crossValidatedSpearman"`
}

func (s TrainingSummary) getConfidence() api.Confidence {
	switch {
	case s.VariantCount >= minStrongTrainingCount && s.CrossValidatedSpearman >= minStrongSpearman:
		return api.ConfidenceHigh
	case s.VariantCount >= minUsefulTrainingCount && s.CrossValidatedSpearman >= minUsefulSpearman:
		return api.ConfidenceMedium
	default:
		return api.ConfidenceLow
	}
}

// assayPrediction is a call of predict_activity with a data file.
type assayPrediction struct {
	call     *Call
	input    predictActivityInput
	sequence Sequence
	profile  sequenceProfile
}

// predictVariants predicts variants or, without any, every untested single mutant.
func (p assayPrediction) predictVariants(ctx context.Context, variants []mutation.Variant) (Result, error) {
	assay, err := p.readAssay(ctx)
	if err != nil {
		return Result{}, err
	}
	if p.profile, err = buildProfile(ctx, p.call, p.sequence, p.input.AlignmentFileID); err != nil {
		return Result{}, err
	}
	model, err := mutation.TrainModel(p.profile.Profile, assay.Measurements)
	if err != nil {
		return Result{}, convertTrainingError(err, assay)
	}
	rowCount := len(variants)
	if rowCount == 0 {
		variants, rowCount = p.listUntestedVariants(assay), tableRowCount
	}
	if len(variants) == 0 {
		return Result{}, ErrNoMutablePosition
	}
	predictions := mutation.RankVariants(variants, model.PredictValue)
	if p.isLowerBetter(assay) {
		slices.Reverse(predictions)
	}
	result := p.buildResult(assay, model, takeFirstItems(predictions, rowCount))
	if len(predictions) <= rowCount {
		return result, nil
	}
	rows := [][]string{p.call.translateLabels("variant", "predicted")}
	for _, prediction := range predictions {
		rows = append(rows, []string{prediction.Variant.String(), strconv.FormatFloat(prediction.Value, 'g', 5, 64)})
	}
	fileBlock, err := p.call.saveRanking(ctx, p.sequence.Name+" "+p.call.translateLabel("predicted"), rows)
	result.Blocks = append(result.Blocks, fileBlock)
	return result, err
}

func (p assayPrediction) isLowerBetter(assay mutation.Assay) bool {
	if p.input.IsLowerBetter != nil {
		return *p.input.IsLowerBetter
	}
	return lowerIsBetterPattern.MatchString(assay.ValueColumn)
}

func (p assayPrediction) readAssay(ctx context.Context) (mutation.Assay, error) {
	content, err := p.call.OpenFile(ctx, p.input.DataFileID)
	if err != nil {
		return mutation.Assay{}, err
	}
	defer content.Close()
	p.call.addInputRows(propertyRow{"measurements", content.File.Name})
	table, err := content.ReadTable(maxAssayRowCount)
	if err != nil {
		return mutation.Assay{}, p.call.NewUnreadableFileError(content, err)
	}
	if table.IsTruncated {
		return mutation.Assay{}, ErrAssayTooLarge.WithData(locale.Data{"MaxRowCount": formatCount(maxAssayRowCount)})
	}
	assay, err := mutation.ReadAssay(table, p.sequence.Residues, p.input.ValueColumn)
	p.call.addInputRows(propertyRow{"column", assay.ValueColumn})
	return assay, convertVariantError(err, p.sequence)
}

func (p assayPrediction) listUntestedVariants(assay mutation.Assay) []mutation.Variant {
	isMeasured := map[string]bool{}
	for _, measurement := range assay.Measurements {
		isMeasured[measurement.Variant.String()] = true
	}
	var variants []mutation.Variant
	for _, candidate := range p.profile.RankSubstitutions(mutation.GoalActivity, p.profile.LockedPositions) {
		if !isMeasured[candidate.String()] {
			variants = append(variants, mutation.Variant{candidate.Substitution})
		}
	}
	return variants
}

func (p assayPrediction) buildResult(assay mutation.Assay, model *mutation.Model, predictions []mutation.Measurement) Result {
	training := TrainingSummary{
		ValueColumn:            assay.ValueColumn,
		VariantCount:           len(assay.Measurements),
		SkippedRowCount:        len(assay.SkippedLineNumbers),
		WildTypeValue:          assay.WildTypeValue,
		CrossValidatedSpearman: scalar.Round(model.CrossValidatedSpearman, 2),
	}
	output := ActivityPrediction{Confidence: training.getConfidence(), HomologCount: p.profile.HomologCount(), Training: &training}
	rows, variants := make([][]string, len(predictions)), make([]mutation.Variant, len(predictions))
	for index, prediction := range predictions {
		predicted := p.profile.newPredictedVariant(prediction.Variant, roundSignificant(prediction.Value, 3))
		output.Variants, variants[index] = append(output.Variants, predicted), prediction.Variant
		rows[index] = []string{predicted.formatCell(p.call), formatSignificant(predicted.Value, 3)}
	}
	output.FileNumbers = p.sequence.formatFileNumbers(variants)
	title := p.call.Translate("tools.predict_activity.table_title",
		locale.Data{"Column": assay.ValueColumn, "WildType": formatOptionalValue(assay.WildTypeValue, ""), "IsLowerBetter": p.isLowerBetter(assay)})
	resultBlocks := []api.Block{blocks.NewTable(title, p.call.translateLabels("variant", "predicted"), rows)}
	if len(assay.SkippedLineNumbers) > 0 {
		data := locale.Data{"Count": len(assay.SkippedLineNumbers), "Rows": joinNumbers(assay.SkippedLineNumbers)}
		resultBlocks = append(resultBlocks, blocks.NewParagraph(p.call.Translate("tools.predict_activity.skipped_rows", data)))
	}
	bestSequence, bestBlock := p.call.labelVariant(p.sequence, predictions[0].Variant)
	result := Result{
		Summary: p.call.Translate("tools.predict_activity.model_summary",
			locale.Data{"VariantCount": formatCount(training.VariantCount), "Spearman": formatDecimal(training.CrossValidatedSpearman, 2)}),
		Confidence: output.Confidence,
		Blocks:     append(resultBlocks, p.call.newProfileNote(p.sequence, p.profile, variants), bestBlock),
		Data:       output,
	}
	return p.call.addVariantSteps(result, bestSequence)
}
