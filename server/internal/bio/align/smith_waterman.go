package align

import (
	"slices"
	"sync"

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

// tracebackPool reuses traceback storage, of which a search would otherwise allocate gigabytes.
var tracebackPool = sync.Pool{New: func() any { return new([]uint8) }}

// AlignLocal returns the best local alignment (Smith and Waterman 1981, with the affine gaps of
// Gotoh 1982) under BLOSUM62. It allocates len(query) × len(subject) bytes.
func AlignLocal(query, subject string) Alignment { //nolint:revive // Function names start with a verb.
	return Band{Radius: len(query) + len(subject)}.AlignSequences(query, subject)
}

// Band is the part of the alignment matrix within Radius of Diagonal, which is a subject offset minus
// a query offset.
type Band struct {
	Diagonal, Radius int
}

// AlignSequences is AlignLocal within the band. Its time and memory grow with the band's area.
func (b Band) AlignSequences(query, subject string) Alignment {
	subjectIndexes := protein.Encode(subject)
	// columns[0] is the zero state to the left of the first subject residue.
	columns := make([]columnState, 1+len(subject))
	traceback := make([]tracebackRow, len(query))
	rowWidth := min(len(subject), 2*b.Radius+1)
	cells := tracebackPool.Get().(*[]uint8)
	defer tracebackPool.Put(cells)
	*cells = slices.Grow((*cells)[:0], len(query)*rowWidth)

	var alignment Alignment
	for row, queryIndex := range protein.Encode(query) {
		start, end := max(0, row+b.Diagonal-b.Radius), min(len(subject), row+b.Diagonal+b.Radius+1)
		if start >= end {
			continue
		}
		rowColumns := columns[start+1 : end+1]
		traceback[row] = tracebackRow{startColumn: start, cells: (*cells)[row*rowWidth : (row+1)*rowWidth]}
		rowScore := fillRow(queryIndex, subjectIndexes[start:end], columns[start].score, rowColumns, traceback[row].cells)
		if rowScore > alignment.Score {
			column := start + slices.IndexFunc(rowColumns, func(state columnState) bool { return state.score == rowScore })
			alignment = Alignment{Score: rowScore, QueryEnd: row + 1, SubjectEnd: column + 1}
		}
	}
	alignment.traceRows(query, subject, traceback)
	return alignment
}

type tracebackRow struct {
	startColumn int
	cells       []uint8
}

// columnState holds a column's scores in the most recently filled row.
type columnState struct {
	score           int
	subjectGapScore int
}

// fillRow advances columns by one query residue, writes the row's traceback and returns its best score.
func fillRow(queryIndex uint8, subjectIndexes []uint8, diagonalScore int, columns []columnState, traceback []uint8) int {
	substitutionScores := &blosum62[queryIndex]
	columns, traceback = columns[:len(subjectIndexes)], traceback[:len(subjectIndexes)]
	var bestScore, leftScore, queryGapScore int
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
func (a *Alignment) traceRows(query, subject string, traceback []tracebackRow) {
	var queryRow, subjectRow []byte
	var isInQueryGap, isInSubjectGap bool
	row, column := a.QueryEnd-1, a.SubjectEnd-1
	for row >= 0 && column >= 0 {
		cell := traceback[row].cells[column-traceback[row].startColumn]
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
