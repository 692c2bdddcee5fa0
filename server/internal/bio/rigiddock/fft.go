package rigiddock

import "math"

const (
	gridSize       = 64
	gridPointCount = gridSize * gridSize * gridSize
)

// sample is a complex number. Go multiplies complex64 values in double precision, which is slower.
type sample struct{ re, im float32 }

func (a sample) add(b sample) sample      { return sample{a.re + b.re, a.im + b.im} }
func (a sample) subtract(b sample) sample { return sample{a.re - b.re, a.im - b.im} }
func (a sample) multiply(b sample) sample {
	return sample{a.re*b.re - a.im*b.im, a.re*b.im + a.im*b.re}
}

// complexGrid is a periodic 64³ grid with a radix-4 fast Fourier transform. A convolution needs no
// order in its spectrum, so the forward transform leaves it digit-reversed and the inverse reads
// it that way. With whole rows as operands, this is several times faster than a general 1D FFT.
type complexGrid [gridPointCount]sample

var axisStrides = []int{gridSize * gridSize, gridSize, 1}

var forwardTwiddles, inverseTwiddles = computeTwiddles(-1), computeTwiddles(1)

func computeTwiddles(sign float64) *[gridSize]sample {
	var twiddles [gridSize]sample
	for index := range twiddles {
		sine, cosine := math.Sincos(sign * 2 * math.Pi * float64(index) / gridSize)
		twiddles[index] = sample{float32(cosine), float32(sine)}
	}
	return &twiddles
}

// transformForward decimates in frequency.
func (g *complexGrid) transformForward() {
	for _, stride := range axisStrides {
		for quarter := gridSize / 4; quarter >= 1; quarter /= 4 {
			g.applyStage(stride, quarter, forwardTwiddles, applyForwardButterflies)
		}
	}
}

// transformInverse decimates in time, and multiplies the result by gridPointCount.
func (g *complexGrid) transformInverse() {
	for _, stride := range axisStrides {
		for quarter := 1; quarter < gridSize; quarter *= 4 {
			g.applyStage(stride, quarter, inverseTwiddles, applyInverseButterflies)
		}
	}
}

// butterflies is a run of 4-point transforms that share their twiddle factors. The operands of
// each are span apart, and the first operands are at start, start+step, and so on below end.
type butterflies struct {
	start, end, step, span int
	w1, w2, w3             sample
}

func (g *complexGrid) applyStage(stride, quarter int, twiddles *[gridSize]sample, apply func(*complexGrid, butterflies)) {
	span := quarter * stride
	blockLength, runLength, step := 4*span, stride, 1
	if stride == 1 {
		// Along the contiguous axis, a run crosses all the rows of one plane.
		blockLength, runLength, step = gridSize*gridSize, gridSize*gridSize, 4*span
	}
	for block := 0; block < gridPointCount; block += blockLength {
		for index := range quarter {
			start, turn := block+index*stride, index*gridSize/(4*quarter)
			apply(g, butterflies{start, start + runLength, step, span, twiddles[turn], twiddles[2*turn], twiddles[3*turn]})
		}
	}
}

func applyForwardButterflies(g *complexGrid, run butterflies) {
	for index := run.start; index < run.end; index += run.step {
		p0, p1, p2, p3 := &g[index], &g[index+run.span], &g[index+2*run.span], &g[index+3*run.span]
		evenSum, evenDifference := p0.add(*p2), p0.subtract(*p2)
		oddSum, oddRotated := p1.add(*p3), sample{p1.im - p3.im, p3.re - p1.re}
		*p0 = evenSum.add(oddSum)
		*p1 = evenDifference.add(oddRotated).multiply(run.w1)
		*p2 = evenSum.subtract(oddSum).multiply(run.w2)
		*p3 = evenDifference.subtract(oddRotated).multiply(run.w3)
	}
}

func applyInverseButterflies(g *complexGrid, run butterflies) {
	for index := run.start; index < run.end; index += run.step {
		p0, p1, p2, p3 := &g[index], &g[index+run.span], &g[index+2*run.span], &g[index+3*run.span]
		x1, x2, x3 := p1.multiply(run.w1), p2.multiply(run.w2), p3.multiply(run.w3)
		evenSum, evenDifference := p0.add(x2), p0.subtract(x2)
		oddSum, oddRotated := x1.add(x3), sample{x3.im - x1.im, x1.re - x3.re}
		*p0, *p1 = evenSum.add(oddSum), evenDifference.add(oddRotated)
		*p2, *p3 = evenSum.subtract(oddSum), evenDifference.subtract(oddRotated)
	}
}
