// Package catalog stores the reference proteins that the research tools search.
package catalog

import (
	"context"
	"fmt"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/database"
)

const entriesTable = "catalog_entries"

// Service reads the catalog. It is safe for concurrent use.
type Service struct {
	db *gorm.DB
	// indexLock guards index. Unlike a mutex, it stops waiting when a context ends.
	indexLock *semaphore.Weighted
	index     *SequenceIndex
}

// NewService returns a Service that has not yet loaded any sequence.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db, indexLock: semaphore.NewWeighted(1)}
}

type catalogState struct {
	Revision   int64
	EntryCount int
}

func (s *Service) getState(ctx context.Context) (catalogState, error) {
	var state catalogState
	if err := s.db.WithContext(ctx).Table("catalog_state").Take(&state).Error; err != nil {
		return catalogState{}, fmt.Errorf("read catalog state: %w", err)
	}
	return state, nil
}

// CountEntries returns the number of proteins in the catalog.
func (s *Service) CountEntries(ctx context.Context) (int, error) {
	state, err := s.getState(ctx)
	return state.EntryCount, err
}

// GetEntries returns the entries of the primary accessions, in their order, without unknown ones.
func (s *Service) GetEntries(ctx context.Context, accessions []string) ([]*uniprot.Entry, error) {
	var rows []struct {
		Annotations   database.JSON[uniprot.Entry]
		OptimumPH     *float64 `gorm:"column:optimum_ph"`
		KcatPerSecond *float64
		Sequence      string
	}
	err := s.db.WithContext(ctx).Table(entriesTable).Select("annotations, optimum_ph, kcat_per_second, sequence").
		Where("accession IN ?", accessions).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read %d catalog entries: %w", len(accessions), err)
	}
	entriesByAccession := map[string]*uniprot.Entry{}
	for _, row := range rows {
		entry := row.Annotations.Data
		entry.OptimumPH, entry.KcatPerSecond, entry.Sequence = row.OptimumPH, row.KcatPerSecond, row.Sequence
		entriesByAccession[entry.Accession] = &entry
	}
	var entries []*uniprot.Entry
	for _, accession := range accessions {
		if entry, isFound := entriesByAccession[accession]; isFound {
			entries = append(entries, entry)
		}
	}
	return entries, nil
}
