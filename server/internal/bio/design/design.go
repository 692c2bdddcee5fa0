// Package design combines single substitutions into variants whose effects are likely to add up.
package design

import (
	"slices"

	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/bio/structure"
)

// Residues up to four apart touch in a helix.
const minSequenceDistance = 5

// Constraints are what a structure adds to a design, in 1-based positions of the designed sequence.
// The zero value stands for no structure.
type Constraints struct {
	// LockedPositions form a disulfide or touch a ligand, a metal or a nucleic acid. They are sorted.
	LockedPositions []int
	contacts        map[[2]int]bool
}

// DeriveConstraints reads the constraints of one chain of s. positions maps the 1-based index of
// each amino acid of that chain to its position in the designed sequence.
func DeriveConstraints(s *structure.Structure, chain structure.Chain, positions map[int]int) Constraints {
	aminoAcids := chain.AminoAcids()
	constraints := Constraints{contacts: map[[2]int]bool{}}
	for _, contact := range structure.FindContacts(aminoAcids, aminoAcids, structure.ContactDistance) {
		constraints.contacts[[2]int{positions[contact.FirstIndex+1], positions[contact.SecondIndex+1]}] = true
	}

	var lockedIndexes []int
	otherChains := slices.DeleteFunc(slices.Clone(s.Chains), func(other structure.Chain) bool { return other.ID == chain.ID })
	for _, bond := range structure.FindDisulfides(slices.Concat(aminoAcids, structure.ListResidues(otherChains))) {
		lockedIndexes = append(lockedIndexes, bond.FirstIndex, bond.SecondIndex)
	}
	ligands := slices.DeleteFunc(slices.Concat(s.Ligands, s.Nucleotides), structure.Residue.IsAdditive)
	for _, contact := range structure.FindContacts(aminoAcids, ligands, structure.ContactDistance) {
		lockedIndexes = append(lockedIndexes, contact.FirstIndex)
	}
	slices.Sort(lockedIndexes)
	for _, index := range slices.Compact(lockedIndexes) {
		if position, isAligned := positions[index+1]; isAligned {
			constraints.LockedPositions = append(constraints.LockedPositions, position)
		}
	}
	return constraints
}

// SelectSubstitutions returns the first count of suggestions that are neither locked nor close, in
// sequence or in space, to an earlier selection.
func (c Constraints) SelectSubstitutions(suggestions []mutation.Candidate, count int) []mutation.Candidate {
	var selected []mutation.Candidate
	for _, suggestion := range suggestions {
		hasConflict := slices.ContainsFunc(selected, func(other mutation.Candidate) bool {
			sequenceDistance := max(other.Position-suggestion.Position, suggestion.Position-other.Position)
			return sequenceDistance < minSequenceDistance || c.contacts[[2]int{other.Position, suggestion.Position}]
		})
		if len(selected) < count && !hasConflict && !slices.Contains(c.LockedPositions, suggestion.Position) {
			selected = append(selected, suggestion)
		}
	}
	return selected
}
