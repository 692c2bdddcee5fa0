package catalog

import (
	"context"
	"fmt"
	"math"
	"runtime"

	"foldwell/server/internal/bio/homology"
)

// SequenceIndex holds the sequences of one catalog revision in memory. Their IDs are accessions.
type SequenceIndex struct {
	Sequences homology.Database
	OptimumPH *homology.ReferenceSet
	Log10Kcat *homology.ReferenceSet
	revision  int64
}

// LoadSequenceIndex returns the index of the current catalog. It reads the sequences on the first
// call and after each import.
func (s *Service) LoadSequenceIndex(ctx context.Context) (*SequenceIndex, error) {
	state, err := s.getState(ctx)
	if err != nil {
		return nil, err
	}
	if err := s.indexLock.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.indexLock.Release(1)
	if s.index != nil && s.index.revision < state.Revision {
		// Collecting the stale index first keeps two copies from being in memory together.
		s.index = nil
		runtime.GC()
	}
	if s.index == nil {
		index, err := s.readSequenceIndex(ctx, state.Revision)
		if err != nil {
			return nil, fmt.Errorf("load sequences of catalog revision %d: %w", state.Revision, err)
		}
		s.index = index
	}
	return s.index, nil
}

func (s *Service) readSequenceIndex(ctx context.Context, revision int64) (*SequenceIndex, error) {
	rows, err := s.db.WithContext(ctx).Table(entriesTable).Select("accession, sequence, optimum_ph, kcat_per_second").Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	index := &SequenceIndex{
		OptimumPH: homology.NewReferenceSet(homology.OptimumPH),
		Log10Kcat: homology.NewReferenceSet(homology.Log10Kcat),
		revision:  revision,
	}
	for rows.Next() {
		var accession, sequence string
		var optimumPH, kcatPerSecond *float64
		if err := rows.Scan(&accession, &sequence, &optimumPH, &kcatPerSecond); err != nil {
			return nil, err
		}
		index.Sequences.AddSequence(accession, sequence)
		if optimumPH != nil {
			index.OptimumPH.AddMeasurement(accession, sequence, *optimumPH)
		}
		if kcatPerSecond != nil {
			index.Log10Kcat.AddMeasurement(accession, sequence, math.Log10(*kcatPerSecond))
		}
	}
	return index, rows.Err()
}
