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
	subject subject
	seed
}

// seed is a pair of aligned offsets, with the score of its ungapped extension.
type seed struct {
	score                      int
	queryOffset, subjectOffset int
}

type wordHit struct {
	word      uint32
	endOffset int32
}

// scanner applies the two-hit seeding of Altschul et al. (1997): two word hits close together on
// one diagonal start an ungapped extension.
type scanner struct {
	query []uint8
	words *wordTable
	hits  []wordHit
	// lastPositions holds the position of the last hit or extension on each diagonal. A position
	// is basePosition plus a subject offset, so that the array needs no clearing between subjects.
	lastPositions [diagonalCount]int32
	basePosition  int
}

func scanShard(shard *shard, query []uint8, words *wordTable) []candidate {
	s := &scanner{query: query, words: words}
	var candidates []candidate
	for _, subject := range shard.subjects {
		s.basePosition += maxHitDistance + 1
		if best := s.scanSubject(subject.residues); best.score >= minUngappedScore {
			candidates = append(candidates, candidate{subject: subject, seed: best})
		}
		s.basePosition += len(subject.residues)
	}
	return candidates
}

func (s *scanner) scanSubject(residues []uint8) (best seed) {
	if len(s.hits) < len(residues) {
		s.hits = make([]wordHit, 2*len(residues))
	}
	hitCount := findWordHits(residues, s.words, s.hits)
	for _, hit := range s.hits[:hitCount] {
		subjectOffset := int(hit.endOffset) - wordLength + 1
		if subjectOffset < 0 {
			continue
		}
		position := int32(s.basePosition + subjectOffset)
		for _, queryOffset := range s.words.getQueryOffsets(hit.word) {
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

// findWordHits writes the words of residues that are in the table to hits, and returns their count.
// This loop reads the whole database: it always writes and conditionally advances, because a branch
// on the table would be mispredicted.
func findWordHits(residues []uint8, words *wordTable, hits []wordHit) int {
	var word uint32
	hitCount := 0
	for offset, residue := range residues {
		word = word<<bitsPerResidue | uint32(residue)
		hits[hitCount] = wordHit{word: word, endOffset: int32(offset)}
		hitCount += words.countWord(word)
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
