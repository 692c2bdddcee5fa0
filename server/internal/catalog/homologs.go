package catalog

import (
	"context"
	"fmt"
	"slices"

	"foldwell/server/internal/bio/homology"
	"foldwell/server/internal/bio/uniprot"
)

// Homolog is a hit with its catalog entry.
type Homolog struct {
	homology.Hit
	Entry *uniprot.Entry
}

// SearchHomologs returns the significant hits of query, best first.
func (s *Service) SearchHomologs(ctx context.Context, query string) ([]homology.Hit, error) {
	index, err := s.LoadSequenceIndex(ctx)
	if err != nil {
		return nil, err
	}
	hits, err := index.Sequences.Search(ctx, query)
	return slices.DeleteFunc(hits, func(hit homology.Hit) bool { return !hit.IsSignificant() }), err
}

// AnnotateHits pairs each hit with its entry.
func (s *Service) AnnotateHits(ctx context.Context, hits []homology.Hit) ([]Homolog, error) {
	accessions := make([]string, len(hits))
	for index, hit := range hits {
		accessions[index] = hit.ID
	}
	entries, err := s.GetEntries(ctx, accessions)
	if err != nil {
		return nil, err
	}
	if len(entries) != len(hits) {
		return nil, fmt.Errorf("catalog has entries for only %d of %d hits", len(entries), len(hits))
	}
	homologs := make([]Homolog, len(hits))
	for index, hit := range hits {
		homologs[index] = Homolog{Hit: hit, Entry: entries[index]}
	}
	return homologs, nil
}
