package catalog

import (
	"slices"

	"foldwell/server/internal/bio/uniprot"
)

// Pairing is a ligand and a protein that binds it, with the strongest evidence first.
type Pairing struct {
	Ligand   string
	Receptor *uniprot.Entry
	Evidence []uniprot.LigandEvidence
}

// IsSignaling reports whether the evidence calls the protein a receptor of the ligand. A receptor
// kinase, for example, binds ATP without being its receptor.
func (p Pairing) IsSignaling() bool {
	signalingKinds := []uniprot.EvidenceKind{uniprot.EvidenceReceptorActivity, uniprot.EvidenceFunction, uniprot.EvidenceName}
	return slices.Contains(signalingKinds, p.Evidence[0].Kind)
}

// ListDistinctEvidence returns the first evidence of each kind.
func (p Pairing) ListDistinctEvidence() []uniprot.LigandEvidence {
	return slices.CompactFunc(slices.Clone(p.Evidence), func(a, b uniprot.LigandEvidence) bool { return a.Kind == b.Kind })
}

func sortByEvidence(pairings []Pairing) {
	const signalingBonus = 10
	scorePairing := func(pairing Pairing) int {
		if pairing.IsSignaling() {
			return signalingBonus + len(pairing.ListDistinctEvidence())
		}
		return len(pairing.ListDistinctEvidence())
	}
	slices.SortStableFunc(pairings, func(a, b Pairing) int { return scorePairing(b) - scorePairing(a) })
}
