// Package affinity measures the interface of a protein–protein complex and estimates its binding
// free energy with the PRODIGY model (Vangone and Bonvin, eLife 2015).
package affinity

import (
	"math"
	"slices"
	"strings"

	"gonum.org/v1/gonum/floats"

	"foldwell/server/internal/bio/structure"
)

// ContactDistance is PRODIGY's largest distance between the heavy atoms of residues in contact.
const ContactDistance = 5.5

const (
	minSurfaceExposure = 0.05
	// thermalEnergy is RT at 25 °C in kcal/mol.
	thermalEnergy = 0.0019858775 * 298.15
)

// Interface describes the contact between two partners.
type Interface struct {
	Contacts []structure.Contact
	// BuriedArea is the accessible area that both partners together lose on binding, in Å².
	BuriedArea float64
	// FreeEnergy is the estimated ΔG of binding in kcal/mol.
	FreeEnergy float64
}

// DissociationConstant returns the Kd at 25 °C that corresponds to FreeEnergy, in mol/L.
func (i Interface) DissociationConstant() float64 {
	return math.Exp(i.FreeEnergy / thermalEnergy)
}

type residueClass int

const (
	apolar residueClass = iota
	charged
	polar
)

// ListTouchingChains returns the pairs of chains that are in contact, by descending contact count.
func ListTouchingChains(chains []structure.Chain) [][2]structure.Chain {
	var chainIndexes []int
	for index, chain := range chains {
		chainIndexes = append(chainIndexes, slices.Repeat([]int{index}, len(chain.Residues))...)
	}
	residues := structure.ListResidues(chains)
	counts := map[[2]int]int{}
	var indexPairs [][2]int
	for _, contact := range structure.FindContacts(residues, residues, ContactDistance) {
		pair := [2]int{chainIndexes[contact.FirstIndex], chainIndexes[contact.SecondIndex]}
		if counts[pair]++; counts[pair] == 1 && pair[0] < pair[1] {
			indexPairs = append(indexPairs, pair)
		}
	}
	slices.SortStableFunc(indexPairs, func(a, b [2]int) int { return counts[b] - counts[a] })
	pairs := make([][2]structure.Chain, len(indexPairs))
	for index, pair := range indexPairs {
		pairs[index] = [2]structure.Chain{chains[pair[0]], chains[pair[1]]}
	}
	return pairs
}

// AnalyzeInterface returns the interface of two partners, or false if they do not touch.
func AnalyzeInterface(first, second []structure.Residue) (Interface, bool) {
	contacts := structure.FindContacts(first, second, ContactDistance)
	if len(contacts) == 0 {
		return Interface{}, false
	}
	counts := countContactsByClass(first, second, contacts)
	residues := slices.Concat(first, second)
	areas := ComputeAccessibleAreas(residues)
	apolarPercent, chargedPercent := measureSurfaceComposition(residues, areas)

	return Interface{
		Contacts:   contacts,
		BuriedArea: floats.Sum(ComputeAccessibleAreas(first)) + floats.Sum(ComputeAccessibleAreas(second)) - floats.Sum(areas),
		FreeEnergy: -0.09459*counts[charged][charged] - 0.10007*counts[apolar][charged] +
			0.19577*counts[polar][polar] - 0.22671*counts[apolar][polar] +
			0.18681*apolarPercent + 0.13810*chargedPercent - 15.9433,
	}, true
}

// countContactsByClass indexes each count by the lower class, then the higher class.
func countContactsByClass(first, second []structure.Residue, contacts []structure.Contact) [3][3]float64 {
	var counts [3][3]float64
	for _, contact := range contacts {
		a, b := classifyResidue(first[contact.FirstIndex]), classifyResidue(second[contact.SecondIndex])
		counts[min(a, b)][max(a, b)]++
	}
	return counts
}

func classifyResidue(residue structure.Residue) residueClass {
	switch {
	case hasCode(residue, "DEHKR"):
		return charged
	case hasCode(residue, "NQST"):
		return polar
	}
	return apolar
}

// measureSurfaceComposition uses PRODIGY's surface classes, which differ from its contact classes.
func measureSurfaceComposition(residues []structure.Residue, areas []float64) (apolarPercent, chargedPercent float64) {
	var surfaceCount, apolarCount, chargedCount float64
	for index, residue := range residues {
		referenceArea, ok := referenceAreas[residue.Code()]
		if !ok || areas[index]/referenceArea < minSurfaceExposure {
			continue
		}
		surfaceCount++
		if hasCode(residue, "AFGILMPV") {
			apolarCount++
		} else if hasCode(residue, "DEKR") {
			chargedCount++
		}
	}
	return 100 * apolarCount / max(surfaceCount, 1), 100 * chargedCount / max(surfaceCount, 1)
}

func hasCode(residue structure.Residue, codes string) bool {
	return strings.IndexByte(codes, residue.Code()) >= 0
}
