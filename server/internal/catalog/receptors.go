package catalog

import (
	"context"
	"slices"
	"strings"

	"foldwell/server/internal/bio/uniprot"
)

// maxEvidenceEntryCount is the number of entries whose annotations one match reads.
const maxEvidenceEntryCount = 200

// Pairing is a ligand and a protein that binds it, with the strongest evidence first.
type Pairing struct {
	Ligand   string
	Receptor *uniprot.Entry
	Evidence []uniprot.LigandEvidence
}

// FindReceptors returns the receptors that are annotated to bind ligand or, without any, the other
// proteins that are. The pairings with the strongest evidence come first.
func (s *Service) FindReceptors(ctx context.Context, ligand, taxon string) ([]Pairing, error) {
	namesLigand := uniprot.NewLigandMatcher(ligand)
	isUnrelated := func(evidence uniprot.LigandEvidence) bool { return !namesLigand(evidence.Ligand) }
	var pairings []Pairing
	for _, isReceptor := range []bool{true, false} {
		matches, err := s.SearchEntries(ctx, Filter{Ligand: ligand, Taxon: taxon, IsReceptor: isReceptor}, maxEvidenceEntryCount)
		if err != nil {
			return nil, err
		}
		for _, entry := range matches.Entries {
			if evidence := slices.DeleteFunc(entry.ListLigandEvidence(), isUnrelated); len(evidence) > 0 {
				pairings = append(pairings, Pairing{Ligand: ligand, Receptor: entry, Evidence: evidence})
			}
		}
		if len(pairings) > 0 {
			break
		}
	}
	sortByEvidence(pairings)
	return pairings, nil
}

// FindLigands returns what receptor is annotated to bind. An interaction partner counts only if the
// catalog says that it is secreted: most partners of a receptor are intracellular effectors.
func (s *Service) FindLigands(ctx context.Context, receptor *uniprot.Entry) ([]Pairing, error) {
	secretedAccessions, err := s.listSecretedPartners(ctx, receptor)
	if err != nil {
		return nil, err
	}
	var pairings []Pairing
	for _, evidence := range receptor.ListLigandEvidence() {
		if evidence.Kind == uniprot.EvidenceInteraction && !slices.Contains(secretedAccessions, evidence.Text) {
			continue
		}
		index := slices.IndexFunc(pairings, func(pairing Pairing) bool { return strings.EqualFold(pairing.Ligand, evidence.Ligand) })
		if index < 0 {
			index, pairings = len(pairings), append(pairings, Pairing{Ligand: evidence.Ligand, Receptor: receptor})
		}
		pairings[index].Evidence = append(pairings[index].Evidence, evidence)
	}
	sortByEvidence(pairings)
	return pairings, nil
}

func (s *Service) listSecretedPartners(ctx context.Context, entry *uniprot.Entry) ([]string, error) {
	var partnerAccessions, secretedAccessions []string
	for _, partner := range entry.Partners[:min(len(entry.Partners), maxEvidenceEntryCount)] {
		partnerAccessions = append(partnerAccessions, partner.Accession)
	}
	partners, err := s.GetEntries(ctx, partnerAccessions)
	for _, partner := range partners {
		if slices.Contains(partner.Keywords, "Secreted") && !partner.IsReceptor() {
			secretedAccessions = append(secretedAccessions, partner.Accession)
		}
	}
	return secretedAccessions, err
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
