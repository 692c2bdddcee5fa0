package homology

import "foldwell/server/internal/bio/align"

const (
	maxHitDistance   = 40
	ungappedXDrop    = 16
	minUngappedScore = 42
	// diagonalCount exceeds MaxQueryLength + maxHitDistance, so that two diagonals that share a slot
	// never have hits within maxHitDistance of each other.
	diagonalCount = 8192
)

// candidate is a subject with its best ungapped alignment.
type candidate struct {
	id       string
	residues []uint8
	seed
}

// seed is a pair of aligned offsets, with the score of its ungapped extension.
type seed struct {
	score                      int
	queryOffset, subjectOffset int
}

// scanner applies the two-hit seeding of Altschul et al. (1997): two word hits close together on
// one diagonal start an ungapped extension.
type scanner struct {
	query []uint8
	words *wordTable
	// endOffsets is the buffer of findWordHits.
	endOffsets []int32
	// lastPositions holds the position of the last hit or extension on each diagonal. A position
	// is basePosition plus a subject offset, so that the array needs no clearing between subjects.
	lastPositions [diagonalCount]int32
	basePosition  int
}

func scanShard(shard *shard, query []uint8, words *wordTable) []candidate {
	s := &scanner{query: query, words: words}
	var candidates []candidate
	var startOffset int32
	for index, endOffset := range shard.endOffsets {
		residues := shard.residues[startOffset:endOffset]
		startOffset = endOffset
		s.basePosition += maxHitDistance + 1
		if best := s.scanSubject(residues); best.score >= minUngappedScore {
			candidates = append(candidates, candidate{id: shard.ids[index], residues: residues, seed: best})
		}
		s.basePosition += len(residues)
	}
	return candidates
}

func (s *scanner) scanSubject(residues []uint8) (best seed) {
	if len(s.endOffsets) < len(residues) {
		s.endOffsets = make([]int32, 2*len(residues))
	}
	hitCount := findWordHits(residues, s.words, s.endOffsets)
	for _, endOffset := range s.endOffsets[:hitCount] {
		subjectOffset := int(endOffset) - wordLength + 1
		if subjectOffset < 0 {
			continue
		}
		position := int32(s.basePosition + subjectOffset)
		for _, queryOffset := range s.words.getQueryOffsets((*[wordLength]uint8)(residues[subjectOffset:])) {
			diagonal := subjectOffset - int(queryOffset)
			lastPosition := &s.lastPositions[diagonal&(diagonalCount-1)]
			distance := position - *lastPosition
			if distance > maxHitDistance {
				*lastPosition = position
			} else if distance >= wordLength {
				score, length := extendUngapped(s.query, residues, int(queryOffset), subjectOffset)
				*lastPosition = position + int32(max(0, length-wordLength))
				if score > best.score {
					best = seed{score, int(queryOffset), subjectOffset}
				}
			}
		}
	}
	return best
}

// findWordHits writes the end offset of each word that is in the table, and returns their count.
// This loop reads the whole database: it always writes and conditionally advances, because a branch
// on the table would be mispredicted.
func findWordHits(residues []uint8, words *wordTable, endOffsets []int32) int {
	var block uint32
	hitCount := 0
	for offset, residue := range residues {
		endOffsets[hitCount] = int32(offset)
		hitCount += words.countWord(block, residue)
		block = block<<bitsPerResidue | uint32(residue)
	}
	return hitCount
}

// extendUngapped extends in both directions until the score falls ungappedXDrop below its best.
// It returns the best score and the length of the extension to the right.
func extendUngapped(query, subject []uint8, queryOffset, subjectOffset int) (bestScore, rightLength int) {
	score := 0
	for step := range min(len(query)-queryOffset, len(subject)-subjectOffset) {
		score += align.ScoreIndexes(query[queryOffset+step], subject[subjectOffset+step])
		if score > bestScore {
			bestScore, rightLength = score, step+1
		}
		if score <= bestScore-ungappedXDrop {
			break
		}
	}
	score = bestScore
	for step := 1; step <= min(queryOffset, subjectOffset) && score > bestScore-ungappedXDrop; step++ {
		score += align.ScoreIndexes(query[queryOffset-step], subject[subjectOffset-step])
		bestScore = max(bestScore, score)
	}
	return bestScore, rightLength
}
