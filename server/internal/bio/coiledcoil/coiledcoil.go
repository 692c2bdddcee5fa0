// Package coiledcoil generates parallel coiled-coil backbones from Crick's parameterization:
// α-helices wound around a common axis in a left-handed supercoil. The geometry is ISAMBARD's
// (Wood et al., Bioinformatics 2017) for the peptides CC-Di, CC-Tri and CC-Tet (Fletcher et al.,
// ACS Synth. Biol. 2012), whose heptads give the sequence.
package coiledcoil

import (
	"bytes"
	"fmt"
	"math"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/bio/structure"
)

// Limits of GenerateBackbone. A helix of fewer than three heptads rarely assembles.
const (
	MinHelixCount   = 2
	MaxHelixCount   = 4
	MinResidueCount = 21
	MaxResidueCount = 210
)

const (
	heptadLength   = 7
	risePerResidue = 1.52
	// residuesPerTurn is relative to the supercoil, so that the pattern repeats every 7 residues.
	residuesPerTurn = 3.5
)

// Parameters describe one oligomeric state. Radius and Pitch are the supercoil's, in Å.
type Parameters struct {
	Radius, Pitch float64
	// PhaseDegrees is the angle between the first Cα and the direction of the supercoil axis.
	PhaseDegrees float64
	// Heptad is the repeat from position g: gabcdef.
	Heptad string
}

var parametersByHelixCount = map[int]Parameters{
	2: {Radius: 5.07, Pitch: 225.8, PhaseDegrees: 283.56, Heptad: "EIAALKQ"},
	3: {Radius: 6.34, Pitch: 194.0, PhaseDegrees: 277.12, Heptad: "EIAAIKQ"},
	4: {Radius: 6.81, Pitch: 213.2, PhaseDegrees: 279.20, Heptad: "ELAAIKQ"},
}

// backboneAtoms are cylindrical coordinates around the α-helix axis, relative to the residue's Cα.
var backboneAtoms = []struct {
	name                 string
	radius, angle, shift float64
}{
	{"N", 1.528, -0.465, -0.912},
	{"CA", 2.273, 0, 0},
	{"C", 1.693, 0.490, 1.047},
	{"O", 2.013, 0.442, 2.233},
}

// Backbone is a generated bundle of identical helices, without side chains.
type Backbone struct {
	Parameters
	Chains []structure.Chain
}

// ListCorePositions returns the 1-based numbers of the residues at heptad positions a and d.
func (b Backbone) ListCorePositions() []int {
	var positions []int
	for index, residue := range b.Chains[0].Residues {
		if register := "gabcdef"[index%heptadLength]; register == 'a' || register == 'd' {
			positions = append(positions, residue.Number)
		}
	}
	return positions
}

// GenerateBackbone returns helixCount helices of residueCount residues each.
func GenerateBackbone(helixCount, residueCount int) (Backbone, error) {
	parameters, ok := parametersByHelixCount[helixCount]
	if !ok {
		return Backbone{}, fmt.Errorf("helixCount %d is outside [%d, %d]", helixCount, MinHelixCount, MaxHelixCount)
	}
	if residueCount < MinResidueCount || residueCount > MaxResidueCount {
		return Backbone{}, fmt.Errorf("residueCount %d is outside [%d, %d]", residueCount, MinResidueCount, MaxResidueCount)
	}
	sequence := bytes.Repeat([]byte(parameters.Heptad), residueCount/heptadLength+1)
	if helixCount == 2 {
		// Without an asparagine at a central a position, as in CC-Di, this heptad forms a trimer.
		sequence[residueCount/heptadLength/2*heptadLength+1] = 'N'
	}
	backbone := Backbone{Parameters: parameters}
	for helixIndex := range helixCount {
		chain := structure.Chain{ID: "ABCD"[helixIndex : helixIndex+1]}
		helixAngle := 2 * math.Pi * float64(helixIndex) / float64(helixCount)
		for index := range residueCount {
			chain.Residues = append(chain.Residues, structure.Residue{
				Name:    structure.GetResidueName(sequence[index]),
				ChainID: chain.ID,
				Number:  index + 1,
				Atoms:   parameters.buildAtoms(helixAngle, index),
			})
		}
		backbone.Chains = append(backbone.Chains, chain)
	}
	return backbone, nil
}

func (p Parameters) buildAtoms(helixAngle float64, residueIndex int) []structure.Atom {
	// turnLength is the length of the helix axis over one turn of the supercoil.
	turnLength := math.Hypot(2*math.Pi*p.Radius, p.Pitch)
	turnCount := risePerResidue * float64(residueIndex) / turnLength
	sine, cosine := math.Sincos(helixAngle - 2*math.Pi*turnCount)

	axisPoint := r3.Vec{X: p.Radius * cosine, Y: p.Radius * sine, Z: p.Pitch * turnCount}
	tangent := r3.Unit(r3.Vec{X: 2 * math.Pi * p.Radius * sine, Y: -2 * math.Pi * p.Radius * cosine, Z: p.Pitch})
	normal := r3.Vec{X: -cosine, Y: -sine}
	phase := p.PhaseDegrees*math.Pi/180 + 2*math.Pi*float64(residueIndex)/residuesPerTurn

	atoms := make([]structure.Atom, len(backboneAtoms))
	for index, atom := range backboneAtoms {
		radial := r3.Scale(atom.radius, r3.Rotate(normal, phase+atom.angle, tangent))
		position := r3.Add(r3.Add(axisPoint, radial), r3.Scale(atom.shift, tangent))
		atoms[index] = structure.Atom{Name: atom.name, Element: atom.name[:1], Position: position}
	}
	return atoms
}
