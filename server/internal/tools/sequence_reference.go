package tools

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/locale"
)

const (
	maxReferencedRecordCount = 10_000
	maxSequenceNameLength    = 60
	previewPrefixLength      = 10
	previewSuffixLength      = 4
)

// Errors of ResolveSequence.
var (
	ErrUnknownSequence = apperror.New(apperror.KindInvalid, "unknown_sequence_reference")
	ErrNoFileSequence  = apperror.New(apperror.KindInvalid, "no_sequence_in_file")
	ErrUnknownRecord   = apperror.New(apperror.KindInvalid, "unknown_sequence_record")
)

// SequenceOrigin tells where a Sequence came from.
type SequenceOrigin string

// The origins of a Sequence.
const (
	OriginUser    SequenceOrigin = "user"
	OriginCatalog SequenceOrigin = "catalog"
	OriginDesign  SequenceOrigin = "design"
)

// Sequence is a sequence that tools take by reference.
type Sequence struct {
	// Label is a reference that resolves to this sequence, such as "seq2". Users never see it.
	Label    string         `json:"label"`
	Name     string         `json:"name"`
	Residues string         `json:"residues"`
	Type     api.SeqType    `json:"type"`
	Origin   SequenceOrigin `json:"origin"`
	SequenceSource
}

// SequenceSource describes the catalog entry or the structure file that a sequence came from.
// A variant has the source of its parent.
type SequenceSource struct {
	Accession string `json:"accession,omitempty"`
	// Processing and MatureChains are the results of uniprot.Entry.ClassifyProcessing.
	Processing    uniprot.Processing `json:"processing,omitempty"`
	MatureChains  []uniprot.Feature  `json:"matureChains,omitempty"`
	HasPropeptide bool               `json:"hasPropeptide,omitempty"`

	StructureFileName string `json:"structureFileName,omitempty"`
	// ResidueIDs is as in bio.SequenceRecord.
	ResidueIDs []string `json:"residueIds,omitempty"`

	// MutatedPositions holds the 1-based positions that tools substituted in a variant and its ancestors.
	MutatedPositions []int `json:"mutatedPositions,omitempty"`
}

func newUserSequence(record bio.SequenceRecord) Sequence {
	return Sequence{Name: record.Name, Residues: record.Sequence, Type: api.SeqType(record.Type), Origin: OriginUser}
}

func newFileSequence(record bio.SequenceRecord, fileName string) Sequence {
	sequence := newUserSequence(record)
	if record.ResidueIDs != nil {
		sequence.StructureFileName, sequence.ResidueIDs = fileName, record.ResidueIDs
	}
	return sequence
}

// ToNamedSequence returns the form that sequence blocks and order steps take.
func (s Sequence) ToNamedSequence() api.NamedSequence {
	return api.NamedSequence{Name: s.Name, Sequence: s.Residues, SeqType: s.Type}
}

func (s Sequence) formatLength() string {
	if s.Type == api.SeqTypeDNA {
		return formatCount(len(s.Residues)) + " bp"
	}
	return formatCount(len(s.Residues)) + " aa"
}

// LabelSequence makes sequence available to later calls and turns, and returns it with its Label.
// Residues that are already labeled keep their label. An empty Type means protein.
func (w *Workspace) LabelSequence(sequence Sequence) Sequence {
	number := len(w.Sequences) + 1
	known := Sequence{Label: "seq" + strconv.Itoa(number)}
	index := slices.IndexFunc(w.Sequences, sequence.hasSameResidues)
	if index >= 0 {
		known = w.Sequences[index]
		w.Sequences = slices.Delete(w.Sequences, index, index+1)
	}
	name := cmp.Or(sequence.Name, known.Name, w.Translate("tool_call.sequence_name", locale.Data{"Number": number}))
	sequence.Name = truncateName(name, maxSequenceNameLength)
	sequence.Label = known.Label
	sequence.Type = cmp.Or(sequence.Type, api.SeqTypeProtein)
	w.Sequences = append(w.Sequences, sequence)
	w.labeledSequences = append(w.labeledSequences, sequence)
	return sequence
}

// ListLabeledSequences returns the results of this turn's LabelSequence calls, in order.
func (w *Workspace) ListLabeledSequences() []Sequence {
	return w.labeledSequences
}

// RestoreSequences replays the ListLabeledSequences of an earlier turn.
func (w *Workspace) RestoreSequences(sequences []Sequence) {
	for _, sequence := range sequences {
		w.Sequences = append(slices.DeleteFunc(w.Sequences, sequence.hasSameResidues), sequence)
	}
}

// ResolveSequence resolves a label, a file ID, "FILE_ID:RECORD" or a catalog accession.
// RECORD is a record name, a chain ID or a 1-based record number; the default is the first record.
func (w *Workspace) ResolveSequence(ctx context.Context, reference string) (Sequence, error) {
	reference = strings.TrimSpace(reference)
	if sequence, isFound := w.findLabeledSequence(reference); isFound {
		return sequence, nil
	}
	if fileID, recordName, _ := strings.Cut(reference, ":"); uuid.Validate(fileID) == nil {
		sequence, err := w.readFileSequence(ctx, fileID, strings.TrimSpace(recordName))
		sequence.Label = reference
		return sequence, err
	}
	sequence, isFound, err := w.findCatalogSequence(ctx, reference)
	if err == nil && !isFound {
		err = ErrUnknownSequence.WithData(locale.Data{"Reference": abbreviateResidues(reference)})
	}
	return sequence, err
}

func (w *Workspace) findLabeledSequence(label string) (Sequence, bool) {
	for _, sequence := range w.Sequences {
		if strings.EqualFold(sequence.Label, label) {
			return sequence, true
		}
	}
	return Sequence{}, false
}

func (w *Workspace) readFileSequence(ctx context.Context, fileID, recordName string) (Sequence, error) {
	content, err := w.OpenFile(ctx, fileID)
	if err != nil {
		return Sequence{}, err
	}
	defer content.Close()
	maxCount := maxReferencedRecordCount
	if recordName == "" {
		maxCount, recordName = 1, "1"
	}
	records, err := content.ReadSequences(maxCount)
	if err != nil {
		return Sequence{}, w.NewUnreadableFileError(content, err)
	}
	errorData := locale.Data{"FileName": content.File.Name, "Record": recordName}
	if len(records) == 0 {
		return Sequence{}, ErrNoFileSequence.WithData(errorData)
	}
	index := findRecordIndex(records, recordName)
	if index < 0 {
		return Sequence{}, ErrUnknownRecord.WithData(errorData)
	}
	return newFileSequence(records[index], content.File.Name), nil
}

func findRecordIndex(records []bio.SequenceRecord, recordName string) int {
	index := slices.IndexFunc(records, func(record bio.SequenceRecord) bool {
		return record.Name == recordName || strings.HasSuffix(record.Name, "_"+recordName)
	})
	if number, err := strconv.Atoi(recordName); index < 0 && err == nil && number >= 1 && number <= len(records) {
		return number - 1
	}
	return index
}

func abbreviateResidues(residues string) string {
	letters := []rune(residues)
	if len(letters) <= previewPrefixLength+previewSuffixLength+1 {
		return residues
	}
	return string(letters[:previewPrefixLength]) + "…" + string(letters[len(letters)-previewSuffixLength:])
}

// truncateName limits name to maxRuneCount runes. A shortened name ends with an ellipsis.
func truncateName(name string, maxRuneCount int) string {
	if utf8.RuneCountInString(name) <= maxRuneCount {
		return name
	}
	return fmt.Sprintf("%.*s…", maxRuneCount-1, name)
}
