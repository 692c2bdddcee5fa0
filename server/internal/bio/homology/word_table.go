package homology

import (
	"math/bits"
	"slices"

	"foldwell/server/internal/bio/align"
	"foldwell/server/internal/bio/protein"
)

const (
	wordLength     = 4
	bitsPerResidue = 5
	wordCount      = 1 << (wordLength * bitsPerResidue)
	// A block holds the words that differ only in their last residue.
	wordsPerBlock = 1 << bitsPerResidue
	blockCount    = wordCount / wordsPerBlock
)

// wordTable maps each word that resembles a word of the query to the offsets of those query words.
// It is a bit set with a rank index, which fits in the CPU's cache where a plain array would not.
type wordTable struct {
	blocks [blockCount]uint32
	// blockRanks holds the number of words in the earlier blocks.
	blockRanks [blockCount]int32
	// The offsets of the word of rank r are queryOffsets[starts[r]:starts[r+1]].
	starts       []int32
	queryOffsets []uint16
}

func newWordTable(query []uint8) *wordTable {
	const offsetBitCount = 16
	minWordScore := selectMinWordScore(len(query))
	var entries []uint64
	for offset := range max(0, len(query)-wordLength+1) {
		visitSimilarWords(query[offset:offset+wordLength], 0, minWordScore, func(word uint32) {
			entries = append(entries, uint64(word)<<offsetBitCount|uint64(offset))
		})
	}
	slices.Sort(entries)

	table := &wordTable{queryOffsets: make([]uint16, len(entries))}
	for index, entry := range entries {
		word := uint32(entry >> offsetBitCount)
		block, lastResidue := word/wordsPerBlock, uint8(word%wordsPerBlock)
		if table.blocks[block] == 0 {
			table.blockRanks[block] = int32(len(table.starts))
		}
		if table.countWord(block, lastResidue) == 0 {
			table.blocks[block] |= 1 << lastResidue
			table.starts = append(table.starts, int32(index))
		}
		table.queryOffsets[index] = uint16(entry)
	}
	table.starts = append(table.starts, int32(len(entries)))
	return table
}

// selectMinWordScore is more permissive for a shorter query, which has fewer words to seed a hit
// with and costs less to scan.
func selectMinWordScore(queryLength int) int {
	switch {
	case queryLength < 120:
		return 14
	case queryLength < 200:
		return 15
	case queryLength < 350:
		return 16
	default:
		return 17
	}
}

// visitSimilarWords visits each extension of prefix that scores at least minScore against residues.
func visitSimilarWords(residues []uint8, prefix uint32, minScore int, visit func(word uint32)) {
	bestScore := 0
	for _, residue := range residues {
		bestScore += align.ScoreIndexes(residue, residue)
	}
	if bestScore < minScore {
		return
	}
	if len(residues) == 0 {
		visit(prefix)
		return
	}
	for next := range uint8(protein.AlphabetSize) {
		remainingScore := minScore - align.ScoreIndexes(residues[0], next)
		visitSimilarWords(residues[1:], prefix<<bitsPerResidue|uint32(next), remainingScore, visit)
	}
}

// countWord returns 1 if the table has the word, and 0 otherwise. It ignores the high bits of block.
func (t *wordTable) countWord(block uint32, lastResidue uint8) int {
	return int(t.blocks[block%blockCount] >> (lastResidue % wordsPerBlock) & 1)
}

// getQueryOffsets returns the offsets of a word that the table has.
func (t *wordTable) getQueryOffsets(word *[wordLength]uint8) []uint16 {
	block := (uint32(word[0])<<bitsPerResidue|uint32(word[1]))<<bitsPerResidue | uint32(word[2])
	earlierWords := t.blocks[block] & (1<<(word[3]%wordsPerBlock) - 1)
	rank := int(t.blockRanks[block]) + bits.OnesCount32(earlierWords)
	return t.queryOffsets[t.starts[rank]:t.starts[rank+1]]
}
