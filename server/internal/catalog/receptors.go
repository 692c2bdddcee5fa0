package catalog

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"foldwell/server/internal/bio/uniprot"
)

// maxEvidenceEntryCount is the number of entries whose annotations one match reads.
const maxEvidenceEntryCount = 200

var signalingKeywords = []string{"Cytokine", "Growth factor", "Hormone", "Neuropeptide"}

// FindReceptors returns the receptors that are annotated to bind ligand or, without any, the other
// proteins that are. The pairings with the strongest evidence come first.
func (s *Service) FindReceptors(ctx context.Context, ligand, taxon string) ([]Pairing, error) {
	names, err := s.listLigandNames(ctx, ligand)
	if err != nil {
		return nil, err
	}
	pairings, err := s.findBindingProteins(ctx, names, Filter{Taxon: taxon, IsReceptor: true})
	if err == nil && len(pairings) == 0 {
		pairings, err = s.findBindingProteins(ctx, names, Filter{Taxon: taxon})
	}
	sortByEvidence(pairings)
	return pairings, err
}

// listLigandNames returns ligand and, for a signaling protein, its gene name or its protein names.
func (s *Service) listLigandNames(ctx context.Context, ligand string) ([]string, error) {
	matches, err := s.SearchEntries(ctx, Filter{Identifier: ligand}, 1)
	if err != nil || len(matches.Entries) == 0 || !isSignalingProtein(matches.Entries[0]) {
		return []string{ligand}, err
	}
	entry := matches.Entries[0]
	names := []string{ligand, cmp.Or(entry.PrimaryGene(), ligand)}
	// A precursor's other names may be other hormones, so only its gene or accession stands for them all.
	if strings.EqualFold(ligand, entry.PrimaryGene()) || strings.EqualFold(ligand, entry.Accession) {
		names = slices.Concat(names, []string{entry.Name}, entry.AlternativeNames)
	}
	return slices.Compact(names), nil
}

func (s *Service) findBindingProteins(ctx context.Context, ligandNames []string, filter Filter) ([]Pairing, error) {
	var pairings []Pairing
	isUnrelated := newUnrelatedEvidencePredicate(ligandNames)
	for _, filter.Ligand = range ligandNames {
		matches, err := s.SearchEntries(ctx, filter, maxEvidenceEntryCount)
		if err != nil {
			return nil, err
		}
		for _, entry := range matches.Entries {
			isListed := slices.ContainsFunc(pairings, func(pairing Pairing) bool { return pairing.Receptor.Accession == entry.Accession })
			if evidence := slices.DeleteFunc(entry.ListLigandEvidence(), isUnrelated); len(evidence) > 0 && !isListed {
				pairings = append(pairings, Pairing{Ligand: ligandNames[0], Receptor: entry, Evidence: evidence})
			}
		}
	}
	return pairings, nil
}

func newUnrelatedEvidencePredicate(ligandNames []string) func(evidence uniprot.LigandEvidence) bool {
	namesLigand := uniprot.NewLigandMatcher(ligandNames...)
	return func(evidence uniprot.LigandEvidence) bool { return !namesLigand(evidence.Ligand) }
}

func isSignalingProtein(entry *uniprot.Entry) bool {
	return slices.ContainsFunc(entry.Keywords, func(keyword string) bool { return slices.Contains(signalingKeywords, keyword) })
}

// CheckPair returns the pairing of ligand with receptor, or none if no annotation supports it.
func (s *Service) CheckPair(ctx context.Context, ligand string, receptor *uniprot.Entry) ([]Pairing, error) {
	names, err := s.listLigandNames(ctx, ligand)
	evidence := slices.DeleteFunc(receptor.ListLigandEvidence(), newUnrelatedEvidencePredicate(names))
	if err != nil || len(evidence) == 0 {
		return nil, err
	}
	return []Pairing{{Ligand: ligand, Receptor: receptor, Evidence: evidence}}, nil
}

// FindLigands returns what receptor is annotated to bind. An interaction partner counts only if the
// catalog has it as a signaling protein: most partners of a receptor are intracellular effectors.
func (s *Service) FindLigands(ctx context.Context, receptor *uniprot.Entry) ([]Pairing, error) {
	signalingAccessions, err := s.listSignalingPartners(ctx, receptor)
	if err != nil {
		return nil, err
	}
	var pairings []Pairing
	for _, evidence := range receptor.ListLigandEvidence() {
		if evidence.Kind == uniprot.EvidenceInteraction && !slices.Contains(signalingAccessions, evidence.Text) {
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

func (s *Service) listSignalingPartners(ctx context.Context, entry *uniprot.Entry) ([]string, error) {
	var partnerAccessions, signalingAccessions []string
	for _, partner := range entry.Partners[:min(len(entry.Partners), maxEvidenceEntryCount)] {
		partnerAccessions = append(partnerAccessions, partner.Accession)
	}
	partners, err := s.GetEntries(ctx, partnerAccessions)
	for _, partner := range partners {
		if isSignalingProtein(partner) {
			signalingAccessions = append(signalingAccessions, partner.Accession)
		}
	}
	return signalingAccessions, err
}
