package tools

import (
	"slices"

	"foldwell/server/internal/bio/paste"
	"foldwell/server/internal/drive"
)

// Records of an attachment beyond these limits get no label. Tools reach them by file reference.
const (
	maxLabeledRecordCount  = 10
	maxLabeledRecordLength = 50_000
)

// maxPastedSequenceCount bounds the labels of one question, which every later turn loads.
const maxPastedSequenceCount = 50

// ExtractPastedSequences returns the first sequences, unlabeled, in the text of a question.
func ExtractPastedSequences(text string) []Sequence {
	records, _ := paste.ExtractSequences(text)
	var sequences []Sequence
	for _, record := range records[:min(len(records), maxPastedSequenceCount)] {
		sequences = append(sequences, newUserSequence(record))
	}
	return sequences
}

// ReadAttachedSequences returns the first records or chains of an attachment, unlabeled.
func ReadAttachedSequences(content *drive.Content) ([]Sequence, error) {
	records, err := content.ReadSequences(maxLabeledRecordCount)
	var sequences []Sequence
	for _, record := range records {
		if len(record.Sequence) <= maxLabeledRecordLength {
			sequences = append(sequences, newUserSequence(record))
		}
	}
	return sequences, err
}

// LabelUserSequences labels the sequences of one question and returns those that are new to the
// conversation. The first one is the subject of the question, so it becomes the most recent.
func (w *Workspace) LabelUserSequences(sequences []Sequence) []Sequence {
	var newSequences []Sequence
	for index, sequence := range sequences {
		if slices.ContainsFunc(sequences[:index], sequence.hasSameResidues) {
			continue
		}
		isNew := !slices.ContainsFunc(w.Sequences, sequence.hasSameResidues)
		if labeled := w.LabelSequence(sequence); isNew {
			newSequences = append(newSequences, labeled)
		}
	}
	if len(sequences) > 1 {
		w.LabelSequence(sequences[0])
	}
	return newSequences
}

func (s Sequence) hasSameResidues(other Sequence) bool {
	return s.Residues == other.Residues
}
