package structure

import (
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r3"
)

// ComputeLigandRMSD compares two poses of a connected molecule in place, whatever their atom names
// and order. It takes the best of the atom mappings that preserve elements and bonds, so a flipped
// phenyl ring counts as unchanged. It returns false if the molecules differ.
func ComputeLigandRMSD(first, second Residue) (float64, bool) {
	if len(first.Atoms) == 0 || len(first.Atoms) != len(second.Atoms) {
		return 0, false
	}
	matcher := atomMatcher{
		first: first.Atoms, firstNeighbors: listBondedAtoms(first),
		second: second.Atoms, secondNeighbors: listBondedAtoms(second),
		order:   []int{0},
		mapping: slices.Repeat([]int{-1}, len(first.Atoms)),
		bestSum: math.Inf(1),
	}
	for index := 0; index < len(matcher.order); index++ {
		for _, neighbor := range matcher.firstNeighbors[matcher.order[index]] {
			if !slices.Contains(matcher.order, neighbor) {
				matcher.order = append(matcher.order, neighbor)
			}
		}
	}
	if len(matcher.order) == len(first.Atoms) {
		matcher.extendMapping(0, 0)
	}
	return math.Sqrt(matcher.bestSum / float64(len(first.Atoms))), !math.IsInf(matcher.bestSum, 1)
}

func listBondedAtoms(residue Residue) [][]int {
	neighbors := make([][]int, len(residue.Atoms))
	for _, bond := range residue.FindBonds() {
		neighbors[bond[0]] = append(neighbors[bond[0]], bond[1])
		neighbors[bond[1]] = append(neighbors[bond[1]], bond[0])
	}
	return neighbors
}

// atomMatcher is a branch-and-bound search over graph isomorphisms.
type atomMatcher struct {
	first, second                   []Atom
	firstNeighbors, secondNeighbors [][]int
	// order is breadth-first, so that a mapped neighbor constrains each atom after the first.
	order []int
	// mapping holds the index in second of each atom of first, or -1.
	mapping []int
	bestSum float64
}

func (m *atomMatcher) extendMapping(depth int, squaredSum float64) {
	if squaredSum >= m.bestSum {
		return
	}
	if depth == len(m.order) {
		m.bestSum = squaredSum
		return
	}
	atom := m.order[depth]
	for candidate := range m.second {
		if m.canMap(atom, candidate) {
			m.mapping[atom] = candidate
			m.extendMapping(depth+1, squaredSum+r3.Norm2(r3.Sub(m.first[atom].Position, m.second[candidate].Position)))
			m.mapping[atom] = -1
		}
	}
}

func (m *atomMatcher) canMap(atom, candidate int) bool {
	lacksBond := func(neighbor int) bool {
		return m.mapping[neighbor] >= 0 && !slices.Contains(m.secondNeighbors[candidate], m.mapping[neighbor])
	}
	return m.first[atom].Element == m.second[candidate].Element &&
		len(m.firstNeighbors[atom]) == len(m.secondNeighbors[candidate]) &&
		!slices.Contains(m.mapping, candidate) &&
		!slices.ContainsFunc(m.firstNeighbors[atom], lacksBond)
}
