package tools

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/catalog"
)

const (
	// maxEntryNameLength leaves room in a sequence's name for an accession and for mutations.
	maxEntryNameLength = 32
	precursorQualifier = " precursor"
)

// findCatalogSequence labels the sequence of the entry that has reference as an accession or as its
// entry name. A gene or protein name is not a reference, because many organisms share it.
func (w *Workspace) findCatalogSequence(ctx context.Context, reference string) (Sequence, bool, error) {
	matches, err := w.Catalog.SearchEntries(ctx, catalog.Filter{Identifier: reference}, 1)
	if err != nil || len(matches.Entries) == 0 {
		return Sequence{}, false, err
	}
	entry := matches.Entries[0]
	isReference := func(identifier string) bool { return strings.EqualFold(identifier, reference) }
	if !slices.ContainsFunc(append([]string{entry.Accession, entry.EntryName}, entry.SecondaryAccessions...), isReference) {
		return Sequence{}, false, nil
	}
	return w.labelEntry(entry), true, nil
}

func (w *Workspace) labelEntry(entry *uniprot.Entry) Sequence {
	source := SequenceSource{Accession: entry.Accession, HasPropeptide: len(entry.FilterFeatures(uniprot.Propeptide)) > 0}
	source.Processing, source.MatureChains = entry.ClassifyProcessing()
	name, qualifier := entry.Name, ""
	if entry.IsFragment {
		qualifier = " fragment"
	} else if len(source.MatureChains) > 0 || entry.HasUnknownCleavageSite {
		qualifier = precursorQualifier
	}
	if len(name+qualifier) > maxEntryNameLength {
		name = cmp.Or(entry.PrimaryGene(), entry.EntryName)
	}
	name = strings.TrimSpace(strings.TrimSuffix(name, entry.Accession) + qualifier + " " + entry.Accession)
	return w.LabelSequence(Sequence{Name: name, Residues: entry.Sequence, Origin: OriginCatalog, SequenceSource: source})
}

// isCatalogEntry reports whether s is the unmodified sequence of the entry with accession.
func (s Sequence) isCatalogEntry(accession string) bool {
	return s.Origin == OriginCatalog && s.Accession == accession
}

// isCleavedPosition reports a position of a precursor that no mature chain contains.
func (s SequenceSource) isCleavedPosition(position int) bool {
	containsPosition := func(chain uniprot.Feature) bool { return chain.ContainsPosition(position) }
	return len(s.MatureChains) > 0 && !slices.ContainsFunc(s.MatureChains, containsPosition)
}

func (s SequenceSource) hasCleavedMutation() bool {
	return slices.ContainsFunc(s.MutatedPositions, s.isCleavedPosition)
}

// findMatureChain returns the only mature chain of a precursor, unless it lacks a mutation of the variant.
func (s SequenceSource) findMatureChain() (uniprot.Feature, bool) {
	if s.Processing != uniprot.ProcessingOneChain || s.hasCleavedMutation() {
		return uniprot.Feature{}, false
	}
	return s.MatureChains[0], true
}

func (s Sequence) extractChain(chain uniprot.Feature, name string) api.NamedSequence {
	return api.NamedSequence{Name: name, Sequence: s.Residues[chain.Start-1 : chain.End], SeqType: s.Type}
}

// formatMatureChains returns text such as "25–54 (Insulin B chain), 90–110 (Insulin A chain)".
func (s SequenceSource) formatMatureChains() string {
	descriptions := make([]string, len(s.MatureChains))
	for index, chain := range s.MatureChains {
		descriptions[index] = formatResidueRange(chain.Start, chain.End)
		if chain.Name != "" && len(s.MatureChains) > 1 {
			descriptions[index] += " (" + chain.Name + ")"
		}
	}
	return joinFirstItems(descriptions, maxDataItemCount)
}
