package affinity

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/bio/structure"
)

const (
	probeRadius      = 1.4
	maxAtomRadius    = 1.87
	spherePointCount = 200
)

// referenceAreas are NACCESS's areas of each amino acid X in an extended Ala-X-Ala peptide, in Å².
var referenceAreas = map[byte]float64{
	'A': 107.95, 'C': 134.28, 'D': 140.39, 'E': 172.25, 'F': 199.48, 'G': 80.10, 'H': 182.88,
	'I': 175.12, 'K': 200.81, 'L': 178.63, 'M': 194.15, 'N': 143.94, 'P': 136.13, 'Q': 178.50,
	'R': 238.76, 'S': 116.50, 'T': 139.27, 'V': 151.44, 'W': 249.36, 'Y': 212.76,
}

// ComputeAccessibleAreas returns the solvent-accessible area of each residue in Å², by the
// method of Shrake and Rupley (J. Mol. Biol. 1973) with NACCESS's atomic radii.
func ComputeAccessibleAreas(residues []structure.Residue) []float64 {
	var spheres []sphere
	for residueIndex, residue := range residues {
		for _, atom := range residue.Atoms {
			spheres = append(spheres, sphere{atom.Position, getAtomRadius(residue.Code(), atom) + probeRadius, residueIndex})
		}
	}
	neighborIndex := structure.NewNeighborIndex(structure.ListPositions(residues...), 2*(maxAtomRadius+probeRadius))
	directions := generateDirections(spherePointCount)

	areas := make([]float64, len(residues))
	var overlapping []sphere
	for index, current := range spheres {
		overlapping = overlapping[:0]
		for otherIndex := range neighborIndex.FindNeighbors(current.center) {
			other := spheres[otherIndex]
			if otherIndex != index && structure.MeasureDistance(current.center, other.center) < current.radius+other.radius {
				overlapping = append(overlapping, other)
			}
		}
		exposedFraction := float64(current.countExposedPoints(directions, overlapping)) / spherePointCount
		areas[current.residueIndex] += exposedFraction * 4 * math.Pi * current.radius * current.radius
	}
	return areas
}

type sphere struct {
	center       r3.Vec
	radius       float64
	residueIndex int
}

// countExposedPoints reorders overlapping: the sphere that covered one point is tested first for the next.
func (s sphere) countExposedPoints(directions []r3.Vec, overlapping []sphere) int {
	exposedCount := 0
	for _, direction := range directions {
		point := r3.Add(s.center, r3.Scale(s.radius, direction))
		coveringIndex := slices.IndexFunc(overlapping, func(other sphere) bool {
			return r3.Norm2(r3.Sub(point, other.center)) < other.radius*other.radius
		})
		if coveringIndex < 0 {
			exposedCount++
		} else {
			overlapping[0], overlapping[coveringIndex] = overlapping[coveringIndex], overlapping[0]
		}
	}
	return exposedCount
}

// generateDirections spreads count unit vectors evenly on a Fibonacci spiral.
func generateDirections(count int) []r3.Vec {
	directions := make([]r3.Vec, count)
	for index := range directions {
		z := 1 - (2*float64(index)+1)/float64(count)
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / math.Phi)
		directions[index] = r3.Vec{X: math.Sqrt(1-z*z) * cosine, Y: math.Sqrt(1-z*z) * sine, Z: z}
	}
	return directions
}

func getAtomRadius(residueCode byte, atom structure.Atom) float64 {
	switch {
	case atom.Element == "O":
		return 1.40
	case atom.Name == "NZ":
		return 1.50
	case atom.Element == "N":
		return 1.65
	case atom.Element != "C":
		return 1.85
	case isTrigonalCarbon(residueCode, atom.Name):
		return 1.76
	}
	return maxAtomRadius
}

func isTrigonalCarbon(residueCode byte, atomName string) bool {
	switch residueCode {
	case 'F', 'H', 'W', 'Y':
		return atomName != "CA" && atomName != "CB"
	case 'D', 'N':
		return atomName == "C" || atomName == "CG"
	case 'E', 'Q':
		return atomName == "C" || atomName == "CD"
	case 'R':
		return atomName == "C" || atomName == "CZ"
	}
	return atomName == "C"
}
