package tools

import (
	"context"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/homology"
	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/locale"
)

// Errors about a sequence that a tool cannot take.
var (
	ErrProteinRequired = apperror.New(apperror.KindInvalid, "protein_sequence_required")
	ErrSequenceLength  = apperror.New(apperror.KindInvalid, "tool_sequence_length")
)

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

// resolveProteinWithin resolves reference, shows it on the card, and refuses DNA and a length outside limits.
func (c *Call) resolveProteinWithin(ctx context.Context, reference string, limits lengthLimits) (Sequence, error) {
	sequence, err := c.ResolveSequence(ctx, reference)
	if err != nil {
		return Sequence{}, err
	}
	c.addMonospaceInputRow("tool_call.sequence_input", abbreviateResidues(sequence.Residues)+" · "+sequence.formatLength())
	if sequence.Type != api.SeqTypeProtein {
		return Sequence{}, ErrProteinRequired.WithData(locale.Data{"Name": sequence.Name})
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
