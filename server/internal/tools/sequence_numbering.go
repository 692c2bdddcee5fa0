package tools

import (
	"fmt"
	"slices"
	"strconv"

	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/bio/protein"
)

// formatFileNumbers returns text such as "Y42 = Tyr59" for the positions of variants that the
// sequence's structure file numbers differently, or "" without any.
func (s Sequence) formatFileNumbers(variants []mutation.Variant) string {
	if s.ResidueIDs == nil {
		return ""
	}
	var pairs []string
	for _, substitution := range slices.Concat(variants...) {
		id := s.ResidueIDs[substitution.Position-1]
		pair := fmt.Sprintf("%c%d = %s%s", substitution.WildType, substitution.Position, protein.GetResidueName(substitution.WildType), id)
		if id != "" && id != strconv.Itoa(substitution.Position) && !slices.Contains(pairs, pair) {
			pairs = append(pairs, pair)
		}
	}
	return joinFirstItems(pairs, maxListedItemCount)
}

// getMatureOffset returns the number of residues that precede the result of findMatureChain, or 0.
func (s SequenceSource) getMatureOffset() int {
	if chain, isFound := s.findMatureChain(); isFound {
		return chain.Start - 1
	}
	return 0
}

// convertSourceNumbering reads substitution in the numbering of the sequence's structure file or mature
// chain, and returns its notation in the sequence's own, or "" if that numbering does not fit either.
func (s Sequence) convertSourceNumbering(substitution mutation.Substitution) string {
	index := s.getMatureOffset() + substitution.Position - 1
	if s.ResidueIDs != nil {
		index = slices.Index(s.ResidueIDs, strconv.Itoa(substitution.Position))
	}
	if index < 0 || index >= len(s.Residues) || s.Residues[index] != substitution.WildType {
		return ""
	}
	substitution.Position = index + 1
	return substitution.String()
}
