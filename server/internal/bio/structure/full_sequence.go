package structure

import "strings"

// maxGapLength bounds the X run at a chain break, since numbering may jump by thousands there.
const maxGapLength = 50

// FullSequence is a chain's sequence with its unresolved residues.
type FullSequence struct {
	Residues string
	// ResidueIDs holds the ID of each residue, or "" for an unresolved one.
	ResidueIDs []string
}

// BuildFullSequence returns the sequence that the file declares for chain. If it declares none, or
// one that the coordinates contradict, X stands for each residue that is missing inside the chain.
func (s *Structure) BuildFullSequence(chain Chain) FullSequence {
	segments := chain.splitAtBreaks()
	// A terminal X is a cap, such as an acetyl group.
	declared := strings.Trim(string(s.declaredSequences[chain.ID]), "X")
	if full, isConsistent := locateSegments(declared, segments); isConsistent {
		return full
	}
	var padded strings.Builder
	for index, segment := range segments {
		if index > 0 {
			previous := segments[index-1].Residues
			gapLength := segment.Residues[0].Number - previous[len(previous)-1].Number - 1
			padded.WriteString(strings.Repeat("X", min(max(gapLength, 1), maxGapLength)))
		}
		padded.WriteString(segment.Sequence())
	}
	full, _ := locateSegments(padded.String(), segments)
	return full
}

// splitAtBreaks returns the runs of bonded amino acids.
func (c Chain) splitAtBreaks() []Chain {
	var segments []Chain
	aminoAcids, start := c.AminoAcids(), 0
	for end := 1; end <= len(aminoAcids); end++ {
		if end == len(aminoAcids) || (Chain{Residues: aminoAcids[end-1 : end+1]}).HasGaps() {
			segments, start = append(segments, Chain{Residues: aminoAcids[start:end]}), end
		}
	}
	return segments
}

// locateSegments returns false unless residues contains the sequences of segments in their order.
func locateSegments(residues string, segments []Chain) (FullSequence, bool) {
	full := FullSequence{Residues: residues, ResidueIDs: make([]string, len(residues))}
	offset := 0
	for _, segment := range segments {
		index := strings.Index(residues[offset:], segment.Sequence())
		if index < 0 {
			return FullSequence{}, false
		}
		offset += index
		for _, residue := range segment.Residues {
			full.ResidueIDs[offset] = residue.ID()
			offset++
		}
	}
	return full, true
}
