package rigiddock

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/bio/structure"
)

// Motion is a rotation about the origin followed by a translation.
type Motion struct {
	// xAxis, yAxis and zAxis are the columns of the rotation matrix.
	xAxis, yAxis, zAxis r3.Vec
	translation         r3.Vec
}

var identityMotion = Motion{xAxis: r3.Vec{X: 1}, yAxis: r3.Vec{Y: 1}, zAxis: r3.Vec{Z: 1}}

// Apply returns the moved position.
func (m *Motion) Apply(p r3.Vec) r3.Vec {
	return r3.Vec{
		X: m.xAxis.X*p.X + m.yAxis.X*p.Y + m.zAxis.X*p.Z + m.translation.X,
		Y: m.xAxis.Y*p.X + m.yAxis.Y*p.Y + m.zAxis.Y*p.Z + m.translation.Y,
		Z: m.xAxis.Z*p.X + m.yAxis.Z*p.Y + m.zAxis.Z*p.Z + m.translation.Z,
	}
}

// ApplyAll returns a moved copy of positions.
func (m *Motion) ApplyAll(positions []r3.Vec) []r3.Vec {
	moved := make([]r3.Vec, len(positions))
	for index, position := range positions {
		moved[index] = m.Apply(position)
	}
	return moved
}

// MoveChains returns a moved copy of chains.
func (m *Motion) MoveChains(chains []structure.Chain) []structure.Chain {
	moved := make([]structure.Chain, len(chains))
	for chainIndex, chain := range chains {
		moved[chainIndex].ID = chain.ID
		for _, residue := range chain.Residues {
			residue.Atoms = slices.Clone(residue.Atoms)
			for index, atom := range residue.Atoms {
				residue.Atoms[index].Position = m.Apply(atom.Position)
			}
			moved[chainIndex].Residues = append(moved[chainIndex].Residues, residue)
		}
	}
	return moved
}

// addRotation turns the moved body about its own origin.
func (m *Motion) addRotation(rotation r3.Rotation) Motion {
	return Motion{rotation.Rotate(m.xAxis), rotation.Rotate(m.yAxis), rotation.Rotate(m.zAxis), m.translation}
}

func (m *Motion) addTranslation(offset r3.Vec) Motion {
	return Motion{m.xAxis, m.yAxis, m.zAxis, r3.Add(m.translation, offset)}
}

func (m *Motion) computeInverse() Motion {
	x, y, z, t := m.xAxis, m.yAxis, m.zAxis, m.translation
	return Motion{
		xAxis:       r3.Vec{X: x.X, Y: y.X, Z: z.X},
		yAxis:       r3.Vec{X: x.Y, Y: y.Y, Z: z.Y},
		zAxis:       r3.Vec{X: x.Z, Y: y.Z, Z: z.Z},
		translation: r3.Vec{X: -r3.Dot(x, t), Y: -r3.Dot(y, t), Z: -r3.Dot(z, t)},
	}
}

// generateRotation returns one of count evenly spread rotations, on a super-Fibonacci spiral
// (Alexa, CVPR 2022).
func generateRotation(index, count int) r3.Rotation {
	const psi = 1.533751168755204 // the positive root of ψ⁴ = ψ + 4
	step := float64(index) + 0.5
	inner, outer := math.Sqrt(step/float64(count)), math.Sqrt(1-step/float64(count))
	alphaSine, alphaCosine := math.Sincos(2 * math.Pi * step / math.Sqrt2)
	betaSine, betaCosine := math.Sincos(2 * math.Pi * step / psi)
	return r3.Rotation{Real: inner * alphaSine, Imag: inner * alphaCosine, Jmag: outer * betaSine, Kmag: outer * betaCosine}
}
