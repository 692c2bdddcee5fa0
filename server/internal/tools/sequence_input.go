package tools

import (
	"context"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/homology"
	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/locale"
)

// ErrSequenceLength reports a protein whose length is outside the range of a tool.
var ErrSequenceLength = apperror.New(apperror.KindInvalid, "tool_sequence_length")

// lengthLimits bounds the number of residues of a tool's input. Only standard residues count
// towards minLength.
type lengthLimits struct {
	minLength, maxLength int
}

var (
	// analysisLimits admits a dipeptide and titin.
	analysisLimits   = lengthLimits{minLength: 2, maxLength: 40_000}
	predictionLimits = lengthLimits{minLength: 20, maxLength: homology.MaxQueryLength}
)

func (l lengthLimits) containsLength(length int) bool {
	return l.minLength <= length && length <= l.maxLength
}

// resolveProteinWithin is ResolveProtein with a check of the sequence's length.
func (c *Call) resolveProteinWithin(ctx context.Context, reference string, limits lengthLimits) (Sequence, error) {
	sequence, err := c.ResolveProtein(ctx, reference)
	if err != nil {
		return Sequence{}, err
	}
	length := len(sequence.Residues)
	if length <= limits.maxLength {
		length -= protein.CountUnknownResidues(sequence.Residues)
	}
	if !limits.containsLength(length) {
		return Sequence{}, ErrSequenceLength.WithData(locale.Data{
			"Name":      sequence.Name,
			"Length":    formatCount(length),
			"MinLength": formatCount(limits.minLength),
			"MaxLength": formatCount(limits.maxLength),
		})
	}
	return sequence, nil
}
