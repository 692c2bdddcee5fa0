package mutation

import (
	"cmp"
	"errors"
	"fmt"
	"slices"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/stat"

	"foldwell/server/internal/bio/statistics"
)

// Bounds on the number of variants that a model learns from. Training time grows with its cube.
const (
	MinTrainingCount = 8
	MaxTrainingCount = 2000
)

const ridgePenalty = 0.3

var (
	// ErrTrainingCount reports too few or too many measurements.
	ErrTrainingCount = fmt.Errorf("measurement count is outside %d to %d", MinTrainingCount, MaxTrainingCount)
	// ErrConstantValues reports measurements that all have the same value.
	ErrConstantValues = errors.New("all measurements have the same value")
)

// Measurement is the measured or predicted Value of a variant.
type Measurement struct {
	Variant Variant
	Value   float64
}

// Model is a kernel ridge regression of measured values on variants.
type Model struct {
	// CrossValidatedSpearman is the rank correlation of the measurements with their leave-one-out
	// predictions.
	CrossValidatedSpearman float64

	kernel    *variantKernel
	inputs    []kernelInput
	weights   mat.VecDense
	valueMean float64
}

// TrainModel fits a model to measurements of variants of the profile's query.
func TrainModel(profile *Profile, measurements []Measurement) (*Model, error) {
	if len(measurements) < MinTrainingCount || len(measurements) > MaxTrainingCount {
		return nil, ErrTrainingCount
	}
	model := &Model{kernel: newVariantKernel(profile)}
	values := make([]float64, len(measurements))
	for index, measurement := range measurements {
		model.inputs = append(model.inputs, model.kernel.encodeVariant(measurement.Variant))
		values[index] = measurement.Value
	}
	if slices.Min(values) == slices.Max(values) {
		return nil, ErrConstantValues
	}
	inverse, err := model.invertKernelMatrix()
	if err != nil {
		return nil, err
	}
	model.valueMean = stat.Mean(values, nil)
	centeredValues := slices.Clone(values)
	floats.AddConst(-model.valueMean, centeredValues)
	model.weights.MulVec(inverse, mat.NewVecDense(len(values), centeredValues))

	// The leave-one-out residual has a closed form (Rasmussen and Williams 2006, equation 5.12).
	heldOutPredictions := make([]float64, len(values))
	for index, value := range values {
		heldOutPredictions[index] = value - model.weights.AtVec(index)/inverse.At(index, index)
	}
	model.CrossValidatedSpearman = statistics.ComputeSpearman(values, heldOutPredictions)
	return model, nil
}

func (m *Model) invertKernelMatrix() (*mat.SymDense, error) {
	matrix := mat.NewSymDense(len(m.inputs), nil)
	for row, input := range m.inputs {
		for column := range row {
			matrix.SetSym(row, column, m.kernel.computeSimilarity(input, m.inputs[column]))
		}
		matrix.SetSym(row, row, m.kernel.computeSimilarity(input, input)+ridgePenalty)
	}
	var cholesky mat.Cholesky
	if !cholesky.Factorize(matrix) {
		return nil, fmt.Errorf("kernel matrix of %d variants is not positive definite", len(m.inputs))
	}
	if err := cholesky.InverseTo(matrix); err != nil {
		return nil, fmt.Errorf("invert kernel matrix of %d variants: %w", len(m.inputs), err)
	}
	return matrix, nil
}

// PredictValue returns the predicted value of variant, in the unit of the measurements.
func (m *Model) PredictValue(variant Variant) float64 {
	input := m.kernel.encodeVariant(variant)
	value := m.valueMean
	for index, trainingInput := range m.inputs {
		value += m.weights.AtVec(index) * m.kernel.computeSimilarity(input, trainingInput)
	}
	return value
}

// RankVariants returns each variant with its predicted value, the highest first.
func RankVariants(variants []Variant, predictValue func(Variant) float64) []Measurement {
	predictions := make([]Measurement, len(variants))
	for index, variant := range variants {
		predictions[index] = Measurement{Variant: variant, Value: predictValue(variant)}
	}
	slices.SortStableFunc(predictions, func(a, b Measurement) int { return cmp.Compare(b.Value, a.Value) })
	return predictions
}
