// Package align aligns pairs of protein sequences.
package align

import "bytes"

// Gap is the letter of an alignment row where its sequence has no residue.
const Gap = '-'

// Alignment is a local alignment. Its offsets are 0-based and its ranges half-open.
type Alignment struct {
	Score                    int
	QueryStart, QueryEnd     int
	SubjectStart, SubjectEnd int
	// QueryRow and SubjectRow have equal lengths and hold the aligned ranges with their gaps.
	QueryRow, SubjectRow string
}

// Identity returns the fraction of the alignment's columns, gaps included, whose residues are equal.
func (a Alignment) Identity() float64 {
	matchCount := 0
	for column := range len(a.QueryRow) {
		if a.QueryRow[column] == a.SubjectRow[column] {
			matchCount++
		}
	}
	return float64(matchCount) / float64(max(1, len(a.QueryRow)))
}

// Coverage returns the fraction of a query of queryLength residues that the alignment spans.
func (a Alignment) Coverage(queryLength int) float64 {
	return float64(a.QueryEnd-a.QueryStart) / float64(queryLength)
}

// ComputeUnmaskedScore returns the score of the alignment's best segment when a pair scores 0 at
// each query offset where queryMask is true.
func (a Alignment) ComputeUnmaskedScore(queryMask []bool) int {
	var bestScore, score int
	queryOffset, gapCost := a.QueryStart, gapOpeningCost
	for column, queryLetter := range []byte(a.QueryRow) {
		switch subjectLetter := a.SubjectRow[column]; {
		case queryLetter == Gap || subjectLetter == Gap:
			score, gapCost = score-gapCost, gapExtensionCost
		case queryMask[queryOffset]:
			gapCost = gapOpeningCost
		default:
			score, gapCost = score+ScorePair(queryLetter, subjectLetter), gapOpeningCost
		}
		if queryLetter != Gap {
			queryOffset++
		}
		score = max(0, score)
		bestScore = max(bestScore, score)
	}
	return bestScore
}

// ProjectSubject returns, for each of queryLength query residues, the subject residue aligned to
// it, or Gap. Insertions in the subject are dropped.
func (a Alignment) ProjectSubject(queryLength int) string {
	row := bytes.Repeat([]byte{Gap}, queryLength)
	queryOffset := a.QueryStart
	for column := range len(a.QueryRow) {
		if a.QueryRow[column] != Gap {
			row[queryOffset] = a.SubjectRow[column]
			queryOffset++
		}
	}
	return string(row)
}

// MapSubjectPositions maps each aligned subject position to its query position. Both are 1-based.
func (a Alignment) MapSubjectPositions() map[int]int {
	queryPositions := make(map[int]int, len(a.QueryRow))
	queryPosition, subjectPosition := a.QueryStart, a.SubjectStart
	for column := range len(a.QueryRow) {
		switch {
		case a.QueryRow[column] == Gap:
			subjectPosition++
		case a.SubjectRow[column] == Gap:
			queryPosition++
		default:
			queryPosition++
			subjectPosition++
			queryPositions[subjectPosition] = queryPosition
		}
	}
	return queryPositions
}
