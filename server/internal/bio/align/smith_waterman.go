package align

import (
	"slices"

	"foldwell/server/internal/bio/protein"
)

// A gap of n residues costs 11 + n, as in BLAST.
const (
	gapExtensionCost = 1
	gapOpeningCost   = 11 + gapExtensionCost
)

// A traceback cell has one bit for each move that reaches the cell's score.
const (
	isStartBit = 1 << iota
	isMatchBit
	isQueryGapBit
	opensQueryGapBit
	opensSubjectGapBit
)

// AlignLocal returns the best local alignment (Smith and Waterman 1981, with the affine gaps of
// Gotoh 1982) under BLOSUM62. It allocates len(query) × len(subject) bytes.
func AlignLocal(query, subject string) Alignment { //nolint:revive // Function names start with a verb.
	subjectIndexes := protein.Encode(subject)
	traceback := make([]uint8, len(query)*len(subject))
	columns := make([]columnState, len(subject))

	var alignment Alignment
	for row, queryIndex := range protein.Encode(query) {
		rowScore := fillRow(queryIndex, subjectIndexes, columns, traceback[row*len(subject):])
		if rowScore > alignment.Score {
			column := slices.IndexFunc(columns, func(state columnState) bool { return state.score == rowScore })
			alignment = Alignment{Score: rowScore, QueryEnd: row + 1, SubjectEnd: column + 1}
		}
	}
	alignment.traceRows(query, subject, traceback)
	return alignment
}

// columnState holds a column's scores in the most recently filled row.
type columnState struct {
	score           int
	subjectGapScore int
}

// fillRow advances columns by one query residue, writes the row's traceback and returns its best score.
func fillRow(queryIndex uint8, subjectIndexes []uint8, columns []columnState, traceback []uint8) int {
	substitutionScores := &blosum62[queryIndex]
	columns, traceback = columns[:len(subjectIndexes)], traceback[:len(subjectIndexes)]
	var bestScore, diagonalScore, leftScore, queryGapScore int
	for column, subjectIndex := range subjectIndexes {
		above := columns[column]
		matchScore := diagonalScore + int(substitutionScores[subjectIndex])
		subjectGapScore := max(above.score-gapOpeningCost, above.subjectGapScore-gapExtensionCost)
		queryGapScore = max(leftScore-gapOpeningCost, queryGapScore-gapExtensionCost)
		score := max(0, matchScore, subjectGapScore, queryGapScore)

		traceback[column] = selectBit(score == 0, isStartBit) |
			selectBit(score == matchScore, isMatchBit) |
			selectBit(score == queryGapScore, isQueryGapBit) |
			selectBit(queryGapScore == leftScore-gapOpeningCost, opensQueryGapBit) |
			selectBit(subjectGapScore == above.score-gapOpeningCost, opensSubjectGapBit)
		columns[column] = columnState{score, subjectGapScore}
		bestScore, diagonalScore, leftScore = max(bestScore, score), above.score, score
	}
	return bestScore
}

func selectBit(isSet bool, bit uint8) uint8 {
	var factor uint8
	if isSet {
		factor = 1
	}
	return factor * bit
}

// traceRows follows traceback from the alignment's end, and sets its starts and rows.
func (a *Alignment) traceRows(query, subject string, traceback []uint8) {
	var queryRow, subjectRow []byte
	var isInQueryGap, isInSubjectGap bool
	row, column := a.QueryEnd-1, a.SubjectEnd-1
	for row >= 0 && column >= 0 {
		cell := traceback[row*len(subject)+column]
		if !isInQueryGap && !isInSubjectGap {
			if cell&isStartBit != 0 {
				break
			}
			isInQueryGap = cell&(isMatchBit|isQueryGapBit) == isQueryGapBit
			isInSubjectGap = cell&(isMatchBit|isQueryGapBit) == 0
		}
		queryLetter, subjectLetter := query[row], subject[column]
		switch {
		case isInQueryGap:
			queryLetter, isInQueryGap = Gap, cell&opensQueryGapBit == 0
			column--
		case isInSubjectGap:
			subjectLetter, isInSubjectGap = Gap, cell&opensSubjectGapBit == 0
			row--
		default:
			row--
			column--
		}
		queryRow, subjectRow = append(queryRow, queryLetter), append(subjectRow, subjectLetter)
	}
	slices.Reverse(queryRow)
	slices.Reverse(subjectRow)
	a.QueryStart, a.SubjectStart = row+1, column+1
	a.QueryRow, a.SubjectRow = string(queryRow), string(subjectRow)
}
