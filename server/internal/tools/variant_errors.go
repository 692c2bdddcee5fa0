package tools

import (
	"errors"
	"fmt"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/locale"
)

// Errors about variants and their measurements.
var (
	ErrVariantsRequired     = apperror.New(apperror.KindInvalid, "variants_required")
	ErrTooManyVariants      = apperror.New(apperror.KindInvalid, "too_many_variants")
	ErrMutationNotation     = apperror.New(apperror.KindInvalid, "mutation_notation")
	ErrMutationMismatch     = apperror.New(apperror.KindInvalid, "mutation_mismatch")
	ErrNoVariantColumn      = apperror.New(apperror.KindInvalid, "no_variant_column")
	ErrNoValueColumn        = apperror.New(apperror.KindInvalid, "no_value_column")
	ErrAmbiguousValueColumn = apperror.New(apperror.KindInvalid, "ambiguous_value_column")
	ErrUnreadableValue      = apperror.New(apperror.KindInvalid, "unreadable_measurement")
	ErrAssayTooLarge        = apperror.New(apperror.KindInvalid, "assay_too_large")
	ErrMeasurementCount     = apperror.New(apperror.KindInvalid, "measurement_count")
	ErrConstantMeasurements = apperror.New(apperror.KindInvalid, "constant_measurements")
)

// convertVariantError converts an error of mutation.ParseVariant or mutation.ReadAssay for the user.
func convertVariantError(err error, sequence Sequence) error {
	if notationError, ok := errors.AsType[*mutation.NotationError](err); ok {
		return ErrMutationNotation.WithData(locale.Data{"Text": fmt.Sprintf("%.40s", notationError.Text)})
	}
	if mismatch, ok := errors.AsType[*mutation.MismatchError](err); ok {
		return ErrMutationMismatch.WithData(locale.Data{
			"Mutation":    mismatch.Substitution.String(),
			"Name":        sequence.Name,
			"Length":      len(sequence.Residues),
			"IsOutside":   mismatch.ActualResidue == 0,
			"Position":    mismatch.Substitution.Position,
			"Actual":      string(mismatch.ActualResidue),
			"Renumbered":  sequence.convertSourceNumbering(mismatch.Substitution),
			"IsPrecursor": sequence.getMatureOffset() > 0,
			"Shift":       mismatch.Shift,
		})
	}
	if columnError, ok := errors.AsType[*mutation.ValueColumnError](err); ok {
		if len(columnError.NumericColumns) == 0 {
			return ErrNoValueColumn
		}
		return ErrAmbiguousValueColumn.WithData(locale.Data{"Columns": joinFirstItems(columnError.NumericColumns, maxListedItemCount)})
	}
	if numberError, ok := errors.AsType[*mutation.NumberError](err); ok {
		return ErrUnreadableValue.WithData(locale.Data{"Line": numberError.LineNumber, "Cell": fmt.Sprintf("%.40s", numberError.Cell)})
	}
	if errors.Is(err, mutation.ErrNoVariantColumn) {
		return ErrNoVariantColumn
	}
	return err
}

func convertTrainingError(err error, assay mutation.Assay) error {
	switch {
	case errors.Is(err, mutation.ErrTrainingCount):
		return ErrMeasurementCount.WithData(locale.Data{
			"Actual":   formatCount(len(assay.Measurements)),
			"MinCount": mutation.MinTrainingCount,
			"MaxCount": formatCount(mutation.MaxTrainingCount),
		})
	case errors.Is(err, mutation.ErrConstantValues):
		return ErrConstantMeasurements.WithData(locale.Data{"Column": assay.ValueColumn})
	default:
		return err
	}
}
