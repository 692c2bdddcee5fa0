package tools

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/catalog"
)

// maxEntryNameLength leaves room in a sequence's name for an accession and for mutations.
const maxEntryNameLength = 32

// Environment holds the services that tools use.
type Environment struct {
	Files   FileStore
	Catalog *catalog.Service
}

func listSequenceTools() []Tool {
	return []Tool{
		newAnalyzeSequenceTool(),
		newGetProteinTool(),
		newSearchProteinsTool(),
		newMatchReceptorsTool(),
		newFindHomologsTool(),
		newRankMutationsTool(),
		newPredictActivityTool(),
		newPredictSolubilityTool(),
		newPredictOptimumPHTool(),
		newPredictKcatTool(),
	}
}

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
	name, qualifier := entry.Name, ""
	if len(entry.FilterFeatures(cleavedPeptideKinds...)) > 0 {
		qualifier = " precursor"
	}
	if len(name+qualifier) > maxEntryNameLength {
		name = cmp.Or(entry.PrimaryGene(), entry.EntryName)
	}
	name = strings.TrimSpace(strings.TrimSuffix(name, entry.Accession) + qualifier + " " + entry.Accession)
	return w.LabelSequence(Sequence{Name: name, Residues: entry.Sequence, Origin: OriginCatalog})
}

// isCatalogEntry reports whether labelEntry returned s for the entry with accession.
func (s Sequence) isCatalogEntry(accession string) bool {
	return s.Origin == OriginCatalog && strings.HasSuffix(s.Name, accession)
}
