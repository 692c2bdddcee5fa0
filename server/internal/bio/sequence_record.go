// Package bio reads sequence, alignment and table files. Its subpackages hold the algorithms.
package bio

import (
	"bufio"
	"errors"
	"io"
	"iter"
	"regexp"
	"strings"
)

// SequenceType tells a nucleotide sequence from an amino acid sequence.
type SequenceType string

// The sequence types. RNA counts as DNA.
const (
	SequenceTypeDNA     SequenceType = "dna"
	SequenceTypeProtein SequenceType = "protein"
)

// ErrNoRecords reports a file without any sequence or table row.
var ErrNoRecords = errors.New("file has no records")

// SequenceRecord is one named sequence. Name is the first word of its header.
type SequenceRecord struct {
	Name        string
	Description string
	Sequence    string
	Type        SequenceType
	// ResidueIDs holds, for a chain of a structure, the file's number of each residue, or "" if unresolved.
	ResidueIDs []string
}

var firstRecordPattern = regexp.MustCompile(`(?i)(?:^|[\r\n])\s*(>|LOCUS\b)`)

// DetectSequenceType returns DNA when at least 90% of the letters are A, C, G, T, U or N, so that
// a few ambiguity codes or typing errors do not make a gene a protein.
func DetectSequenceType(sequence string) SequenceType {
	letterCount, nucleotideCount := 0, 0
	for _, letter := range strings.ToUpper(sequence) {
		if letter >= 'A' && letter <= 'Z' {
			letterCount++
		}
		switch letter {
		case 'A', 'C', 'G', 'T', 'U', 'N':
			nucleotideCount++
		}
	}
	if letterCount > 0 && nucleotideCount*10 >= letterCount*9 {
		return SequenceTypeDNA
	}
	return SequenceTypeProtein
}

// ScanSequences yields the records of a FASTA or GenBank file, selected by its first record.
func ScanSequences(reader io.Reader) iter.Seq2[SequenceRecord, error] {
	buffered := bufio.NewReader(NewTextReader(reader))
	// The decoder repeats a read error, so the scanner reports the one that Peek discards.
	prefix, _ := buffered.Peek(buffered.Size())
	if match := firstRecordPattern.FindSubmatch(prefix); match != nil && match[1][0] != '>' {
		return ScanGenBank(buffered)
	}
	return ScanFASTA(buffered)
}
