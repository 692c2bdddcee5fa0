package rigiddock

import (
	"math"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/bio/structure"
)

const (
	fullContactDistance = 4.5
	cutoffDistance      = 6.0
	clashDistance       = 3.2
)

// clashPenalty is quadratic in the overlap of two atoms, up to maxOverlap.
type clashPenalty struct{ weight, maxOverlap float64 }

// The soft penalty tolerates side chains that would move on binding. The hard one separates them.
var (
	softPenalty = clashPenalty{weight: 12, maxOverlap: 1.5}
	hardPenalty = clashPenalty{weight: 36, maxOverlap: clashDistance}
)

// scoreAtomPair rewards a contact and penalizes an overlap.
func scoreAtomPair(distance float64, penalty clashPenalty) float64 {
	contact := min(1, (cutoffDistance-distance)/(cutoffDistance-fullContactDistance))
	overlap := min(penalty.maxOverlap, max(0, clashDistance-distance))
	return contact - penalty.weight*overlap*overlap
}

// field samples the score that an atom would have at each point around a protein.
// Its points are integer multiples of spacing.
type field struct {
	spacing float64
	// origin is the first point, in units of spacing.
	origin r3.Vec
	size   [3]int
	scores []float32
}

func newField(atoms []r3.Vec, spacing float64, penalty clashPenalty) *field {
	bounds := structure.ComputeBounds(atoms)
	low, extent := r3.Scale(1/spacing, bounds.Min), r3.Scale(1/spacing, bounds.Size())
	margin := math.Ceil(cutoffDistance/spacing) + 1
	f := &field{
		spacing: spacing,
		origin:  r3.Vec{X: math.Floor(low.X) - margin, Y: math.Floor(low.Y) - margin, Z: math.Floor(low.Z) - margin},
		size:    [3]int{int(extent.X+2*margin) + 2, int(extent.Y+2*margin) + 2, int(extent.Z+2*margin) + 2},
	}
	f.scores = make([]float32, f.size[0]*f.size[1]*f.size[2])
	for _, atom := range atoms {
		f.addAtom(f.convertToGrid(atom), penalty)
	}
	return f
}

// addAtom adds the score of one atom to the points within cutoffDistance of its grid position.
func (f *field) addAtom(center r3.Vec, penalty clashPenalty) {
	reach := cutoffDistance / f.spacing
	for x := math.Ceil(center.X - reach); x <= center.X+reach; x++ {
		for y := math.Ceil(center.Y - reach); y <= center.Y+reach; y++ {
			squaredOffset := (x-center.X)*(x-center.X) + (y-center.Y)*(y-center.Y)
			if squaredOffset >= reach*reach {
				continue
			}
			halfChord := math.Sqrt(reach*reach - squaredOffset)
			row := f.scores[(int(x)*f.size[1]+int(y))*f.size[2]:]
			for z := math.Ceil(center.Z - halfChord); z <= center.Z+halfChord; z++ {
				row[int(z)] += float32(scoreAtomPair(f.spacing*math.Sqrt(squaredOffset+(z-center.Z)*(z-center.Z)), penalty))
			}
		}
	}
}

func (f *field) convertToGrid(position r3.Vec) r3.Vec {
	return r3.Sub(r3.Scale(1/f.spacing, position), f.origin)
}

// interpolateScore is trilinear. The score is 0 beyond cutoffDistance from the protein.
func (f *field) interpolateScore(position r3.Vec) float32 {
	point := f.convertToGrid(position)
	x, y, z := int(point.X), int(point.Y), int(point.Z)
	if point.X < 0 || point.Y < 0 || point.Z < 0 || x+1 >= f.size[0] || y+1 >= f.size[1] || z+1 >= f.size[2] {
		return 0
	}
	dx, dy, dz := float32(point.X-float64(x)), float32(point.Y-float64(y)), float32(point.Z-float64(z))
	yStride := f.size[2]
	near := f.scores[(x*f.size[1]+y)*yStride+z:]
	far := near[f.size[1]*yStride:]
	return interpolateLinear(
		interpolateLinear(interpolateLinear(near[0], near[1], dz), interpolateLinear(near[yStride], near[yStride+1], dz), dy),
		interpolateLinear(interpolateLinear(far[0], far[1], dz), interpolateLinear(far[yStride], far[yStride+1], dz), dy),
		dx,
	)
}

func interpolateLinear(from, to, fraction float32) float32 {
	return from + (to-from)*fraction
}

// touchesSite reports whether the protein is in contact with at least half of site, after motion.
func (f *field) touchesSite(site []r3.Vec, motion Motion) bool {
	contactCount := 0
	for _, position := range site {
		if f.interpolateScore(motion.Apply(position)) != 0 {
			contactCount++
		}
	}
	return 2*contactCount >= len(site)
}
