package structure

import (
	"cmp"
	"maps"
	"slices"

	"gonum.org/v1/gonum/spatial/r3"
)

// ContactDistance is the largest distance between heavy atoms that are in van der Waals contact.
const ContactDistance = 4.5

// maxDisulfideLength allows for coordinate error around the ideal S–S bond of 2.05 Å.
const maxDisulfideLength = 2.5

// Contact is a pair of residues, by index, with the distance between their closest atoms.
type Contact struct {
	FirstIndex, SecondIndex int
	Distance                float64
}

// FindContacts returns, in index order, each residue of first and residue of second that have
// atoms within maxDistance.
func FindContacts(first, second []Residue, maxDistance float64) []Contact {
	positions := ListPositions(second...)
	neighborIndex := NewNeighborIndex(positions, maxDistance)
	var residueIndexes []int
	for index, residue := range second {
		residueIndexes = append(residueIndexes, slices.Repeat([]int{index}, len(residue.Atoms))...)
	}

	var contacts []Contact
	for firstIndex, residue := range first {
		distances := map[int]float64{}
		for _, atom := range residue.Atoms {
			for atomIndex := range neighborIndex.FindNeighbors(atom.Position) {
				distance := MeasureDistance(atom.Position, positions[atomIndex])
				if closest, ok := distances[residueIndexes[atomIndex]]; !ok || distance < closest {
					distances[residueIndexes[atomIndex]] = distance
				}
			}
		}
		for _, secondIndex := range slices.Sorted(maps.Keys(distances)) {
			contacts = append(contacts, Contact{firstIndex, secondIndex, distances[secondIndex]})
		}
	}
	return contacts
}

// FindResiduesNear returns the residues that have an atom within maxDistance of positions.
func FindResiduesNear(residues []Residue, positions []r3.Vec, maxDistance float64) []Residue {
	neighborIndex := NewNeighborIndex(positions, maxDistance)
	var nearResidues []Residue
	for _, residue := range residues {
		if slices.ContainsFunc(residue.Atoms, func(atom Atom) bool { return neighborIndex.HasNeighbor(atom.Position) }) {
			nearResidues = append(nearResidues, residue)
		}
	}
	return nearResidues
}

// FindMainContacts returns, in their given order, the maxCount residues that have the most atom
// pairs within ContactDistance of positions.
func FindMainContacts(residues []Residue, positions []r3.Vec, maxCount int) []Residue {
	neighborIndex := NewNeighborIndex(positions, ContactDistance)
	pairCounts := map[int]int{}
	for index, residue := range residues {
		for _, atom := range residue.Atoms {
			for range neighborIndex.FindNeighbors(atom.Position) {
				pairCounts[index]++
			}
		}
	}
	indexes := slices.SortedFunc(maps.Keys(pairCounts), func(a, b int) int { return cmp.Or(pairCounts[b]-pairCounts[a], a-b) })
	indexes = indexes[:min(len(indexes), maxCount)]
	slices.Sort(indexes)
	var mainResidues []Residue
	for _, index := range indexes {
		mainResidues = append(mainResidues, residues[index])
	}
	return mainResidues
}

// HasStackedAtoms reports whether several atoms share a position, as in a file of zero coordinates
// or of superposed models without MODEL records. A neighbor search on such input is quadratic.
func HasStackedAtoms(positions []r3.Vec) bool {
	const stackRadius, maxStackSize = 1, 3
	neighborIndex := NewNeighborIndex(positions, stackRadius)
	return slices.ContainsFunc(positions, func(position r3.Vec) bool {
		return len(slices.Collect(neighborIndex.FindNeighbors(position))) > maxStackSize
	})
}

// FindDisulfides returns the pairs of cysteines whose sulfur atoms are bonded.
func FindDisulfides(residues []Residue) []Contact {
	sulfurs := make([]Residue, len(residues))
	for index, residue := range residues {
		if sulfur, ok := residue.FindAtom("SG"); ok && residue.Code() == 'C' {
			sulfurs[index].Atoms = []Atom{sulfur}
		}
	}
	return slices.DeleteFunc(FindContacts(sulfurs, sulfurs, maxDisulfideLength), func(contact Contact) bool {
		return contact.FirstIndex >= contact.SecondIndex
	})
}
