package rigiddock

import (
	"math"
	"slices"
)

const (
	gridSize        = 64
	planePointCount = gridSize * gridSize
	gridPointCount  = gridSize * planePointCount
)

// sample is a complex number. Go multiplies complex64 values in double precision, which is slower.
type sample struct{ re, im float32 }

func (a sample) add(b sample) sample      { return sample{a.re + b.re, a.im + b.im} }
func (a sample) subtract(b sample) sample { return sample{a.re - b.re, a.im - b.im} }
func (a sample) multiply(b sample) sample {
	return sample{a.re*b.re - a.im*b.im, a.re*b.im + a.im*b.re}
}

// complexGrid is a periodic 64³ grid with a radix-4 fast Fourier transform. A convolution needs no
// order in its spectrum, so the forward transform leaves it digit-reversed and transposed, and the
// inverse reads it that way. Whole rows are the operands, which a general 1D FFT cannot offer.
//
// The three inner loops are marked go:norace, because their instrumentation dominates the docking
// tests under -race. That hides no race: scanTranslations, which is instrumented, writes every point
// of the grid that it transforms. The directive has no effect on other builds.
type complexGrid [gridPointCount]sample

var forwardTwiddles, inverseTwiddles = computeTwiddles(-1), computeTwiddles(1)

func computeTwiddles(sign float64) *[gridSize]sample {
	var twiddles [gridSize]sample
	for index := range twiddles {
		sine, cosine := math.Sincos(sign * 2 * math.Pi * float64(index) / gridSize)
		twiddles[index] = sample{float32(cosine), float32(sine)}
	}
	return &twiddles
}

func (g *complexGrid) transformForward() {
	for plane := range slices.Chunk(g[:], planePointCount) {
		// Most planes of a ligand's grid are empty.
		if slices.ContainsFunc(plane, func(value sample) bool { return value != sample{} }) {
			transformRowsForward(plane)
			transposePlane(plane)
			transformRowsForward(plane)
		}
	}
	transformRowsForward(g[:])
}

// transformInverse multiplies the result by gridPointCount.
func (g *complexGrid) transformInverse() {
	transformRowsInverse(g[:])
	for plane := range slices.Chunk(g[:], planePointCount) {
		transformRowsInverse(plane)
		transposePlane(plane)
		transformRowsInverse(plane)
	}
}

// transposePlane swaps the two axes of plane. See complexGrid for the directive.
//
//go:norace
func transposePlane(plane []sample) {
	for row := range gridSize {
		for column := range row {
			plane[row*gridSize+column], plane[column*gridSize+row] = plane[column*gridSize+row], plane[row*gridSize+column]
		}
	}
}

// transformRowsForward transforms along the first axis of 64 equal rows, decimating in frequency.
func transformRowsForward(values []sample) {
	for quarter := gridSize / 4; quarter >= 1; quarter /= 4 {
		applyStage(values, quarter, forwardTwiddles, applyForwardButterflies)
	}
}

// transformRowsInverse undoes transformRowsForward, decimating in time.
func transformRowsInverse(values []sample) {
	for quarter := 1; quarter < gridSize; quarter *= 4 {
		applyStage(values, quarter, inverseTwiddles, applyInverseButterflies)
	}
}

// butterflyFunc applies a 4-point transform to each column of four rows. w1 is 1 only if all are.
type butterflyFunc func(row0, row1, row2, row3 []sample, w1, w2, w3 sample)

func applyStage(values []sample, quarter int, twiddles *[gridSize]sample, applyButterflies butterflyFunc) {
	rowLength := len(values) / gridSize
	getRow := func(index int) []sample { return values[index*rowLength:][:rowLength] }
	for block := 0; block < gridSize; block += 4 * quarter {
		for offset := range quarter {
			first, turn := block+offset, offset*gridSize/(4*quarter)
			applyButterflies(getRow(first), getRow(first+quarter), getRow(first+2*quarter), getRow(first+3*quarter),
				twiddles[turn], twiddles[2*turn], twiddles[3*turn])
		}
	}
}

// applyForwardButterflies is a butterflyFunc. See complexGrid for the directive.
//
//go:norace
func applyForwardButterflies(row0, row1, row2, row3 []sample, w1, w2, w3 sample) {
	row1, row2, row3 = row1[:len(row0)], row2[:len(row0)], row3[:len(row0)]
	hasTwiddles := w1 != sample{re: 1}
	for index, x0 := range row0 {
		x1, x2, x3 := row1[index], row2[index], row3[index]
		evenSum, evenDifference := x0.add(x2), x0.subtract(x2)
		oddSum, oddRotated := x1.add(x3), sample{x1.im - x3.im, x3.re - x1.re}
		row0[index] = evenSum.add(oddSum)
		x1, x2, x3 = evenDifference.add(oddRotated), evenSum.subtract(oddSum), evenDifference.subtract(oddRotated)
		if hasTwiddles {
			x1, x2, x3 = x1.multiply(w1), x2.multiply(w2), x3.multiply(w3)
		}
		row1[index], row2[index], row3[index] = x1, x2, x3
	}
}

// applyInverseButterflies is a butterflyFunc. See complexGrid for the directive.
//
//go:norace
func applyInverseButterflies(row0, row1, row2, row3 []sample, w1, w2, w3 sample) {
	row1, row2, row3 = row1[:len(row0)], row2[:len(row0)], row3[:len(row0)]
	hasTwiddles := w1 != sample{re: 1}
	for index := range row0 {
		x1, x2, x3 := row1[index], row2[index], row3[index]
		if hasTwiddles {
			x1, x2, x3 = x1.multiply(w1), x2.multiply(w2), x3.multiply(w3)
		}
		evenSum, evenDifference := row0[index].add(x2), row0[index].subtract(x2)
		oddSum, oddRotated := x1.add(x3), sample{x3.im - x1.im, x1.re - x3.re}
		row0[index], row1[index] = evenSum.add(oddSum), evenDifference.add(oddRotated)
		row2[index], row3[index] = evenSum.subtract(oddSum), evenDifference.subtract(oddRotated)
	}
}
