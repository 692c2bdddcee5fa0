package tools

import (
	"slices"

	"foldwell/server/internal/bio/paste"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/locale"
)

// Records of an attachment beyond these limits get no label. Tools reach them by file reference.
const (
	maxLabeledRecordCount  = 10
	maxLabeledRecordLength = 50_000
)

const (
	// maxPastedSequenceCount bounds the labels of one question, which every later turn loads.
	maxPastedSequenceCount = 50
	maxPasteNoticeCount    = 3
)

// ExtractPastedSequences returns the first sequences, unlabeled, in the text of a question.
func ExtractPastedSequences(text string) []Sequence {
	records, _ := paste.ExtractSequences(text)
	var sequences []Sequence
	for _, record := range takeFirstItems(records, maxPastedSequenceCount) {
		sequences = append(sequences, newUserSequence(record))
	}
	return sequences
}

// ListPasteNotices tells the user how the lines of a question were divided into sequences, wherever
// their layout allows another reading.
func (w *Workspace) ListPasteNotices(text string) []string {
	var notices []string
	for _, passage := range paste.FindPassages(text) {
		if passage.AmbiguousLineCount == 0 {
			continue
		}
		messageID := "tools.paste.joined_lines"
		if len(passage.Records) > 1 {
			messageID = "tools.paste.separate_lines"
		}
		notices = append(notices, w.Translate(messageID, locale.Data{
			"LineCount":     passage.AmbiguousLineCount,
			"SequenceCount": len(passage.Records),
			"Length":        newUserSequence(passage.Records[0]).formatLength(),
		}))
	}
	return takeFirstItems(notices, maxPasteNoticeCount)
}

// ReadAttachedSequences returns the first records or chains of an attachment, unlabeled.
func ReadAttachedSequences(content *drive.Content) ([]Sequence, error) {
	records, err := content.ReadSequences(maxLabeledRecordCount)
	var sequences []Sequence
	for _, record := range records {
		if len(record.Sequence) <= maxLabeledRecordLength {
			sequences = append(sequences, newFileSequence(record, content.File.Name))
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
