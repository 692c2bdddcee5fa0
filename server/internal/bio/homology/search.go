package homology

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"foldwell/server/internal/bio/align"
	"foldwell/server/internal/bio/protein"
)

const (
	// MaxQueryLength is the length in residues of the longest query.
	MaxQueryLength = 5000

	maxCandidateCount = 700
	// Most weak seeds are chance matches. One is aligned in full only if a gapped alignment within
	// screeningRadius residues of it reaches minScreeningScore.
	screeningRadius   = 60
	minScreeningScore = 60
	minAlignmentScore = 80
	// bandRadius is the largest net gap length between a seed and either end of its alignment.
	// It bounds the time and memory of long sequences.
	bandRadius           = 300
	maxSignificantEValue = 1e-3

	// Karlin–Altschul parameters of BLOSUM62 with gap costs 11 and 1.
	karlinLambda = 0.267
	karlinK      = 0.041
)

// ErrQueryTooLong reports a query of more than MaxQueryLength residues.
var ErrQueryTooLong = fmt.Errorf("query is longer than %d residues", MaxQueryLength)

// Hit is a database sequence, aligned to the query as the subject.
type Hit struct {
	align.Alignment
	ID string
	// QueryCoverage is the fraction of the query that the alignment spans.
	QueryCoverage float64
	// EValue is the number of hits with at least this score that chance gives in the database.
	EValue float64
}

// IsSignificant reports whether the hit is unlikely to be a chance match.
func (h Hit) IsSignificant() bool {
	return h.EValue <= maxSignificantEValue
}

// Search returns the sequences that align to query, best first. It uses GOMAXPROCS goroutines and
// returns the error of ctx when that ends.
func (d *Database) Search(ctx context.Context, query string) ([]Hit, error) {
	if len(query) > MaxQueryLength {
		return nil, ErrQueryTooLong
	}
	encodedQuery := protein.Encode(query)
	candidates, err := d.findCandidates(ctx, encodedQuery)
	if err != nil {
		return nil, err
	}
	queryMask := maskLowComplexity(encodedQuery)
	hits, err := mapInParallel(ctx, candidates, func(c candidate) Hit { return d.alignCandidate(query, queryMask, c) })
	if err != nil {
		return nil, err
	}
	hits = slices.DeleteFunc(hits, func(hit Hit) bool { return hit.Score < minAlignmentScore })
	slices.SortFunc(hits, func(a, b Hit) int { return cmp.Or(b.Score-a.Score, cmp.Compare(a.ID, b.ID)) })
	return hits, nil
}

func (d *Database) findCandidates(ctx context.Context, query []uint8) ([]candidate, error) {
	words := newWordTable(query)
	candidatesByShard, err := mapInParallel(ctx, d.shards, func(s *shard) []candidate {
		return selectBestCandidates(scanShard(s, query, words))
	})
	return selectBestCandidates(slices.Concat(candidatesByShard...)), err
}

func selectBestCandidates(candidates []candidate) []candidate {
	slices.SortStableFunc(candidates, func(a, b candidate) int { return b.score - a.score })
	return slices.Clone(candidates[:min(len(candidates), maxCandidateCount)])
}

func (c candidate) computeScreeningScore(query string) int {
	queryWindow := query[max(0, c.queryOffset-screeningRadius):min(len(query), c.queryOffset+screeningRadius)]
	subjectWindow := c.residues[max(0, c.subjectOffset-screeningRadius):min(len(c.residues), c.subjectOffset+screeningRadius)]
	return align.AlignLocal(queryWindow, protein.Decode(subjectWindow)).Score
}

// alignCandidate returns the zero Hit for a candidate that fails screening or is a low-complexity match.
func (d *Database) alignCandidate(query string, queryMask []bool, c candidate) Hit {
	if c.score < minScreeningScore && c.computeScreeningScore(query) < minScreeningScore {
		return Hit{}
	}
	band := align.Band{Diagonal: c.subjectOffset - c.queryOffset, Radius: bandRadius}
	alignment := band.AlignSequences(query, protein.Decode(c.residues))
	if isLowComplexityMatch(alignment, queryMask, len(c.residues)) {
		return Hit{}
	}
	searchSpace := float64(len(query)) * float64(d.residueCount)
	eValue := karlinK * searchSpace * math.Exp(-karlinLambda*float64(alignment.Score))
	return Hit{Alignment: alignment, ID: c.id, QueryCoverage: alignment.Coverage(len(query)), EValue: eValue}
}

func mapInParallel[Input, Output any](ctx context.Context, inputs []Input, convert func(Input) Output) ([]Output, error) {
	outputs := make([]Output, len(inputs))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, input := range inputs {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			outputs[index] = convert(input)
			return nil
		})
	}
	return outputs, group.Wait()
}
