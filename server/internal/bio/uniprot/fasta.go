package uniprot

import (
	"cmp"
	"fmt"
	"io"
	"iter"
	"regexp"

	"foldwell/server/internal/bio"
)

var (
	identifierPattern = regexp.MustCompile(`^(?:[a-z]{2,3}\|([^|]+)\|?([^|]*)|([^|]+))`)
	headerKeyPattern  = regexp.MustCompile(` (OS|OX|GN|PE|SV)=`)
)

func scanFASTA(text io.Reader) iter.Seq2[*Entry, error] {
	return func(yield func(*Entry, error) bool) {
		for record, err := range bio.ScanFASTA(text) {
			var entry *Entry
			if err == nil {
				entry, err = convertFASTARecord(record)
			}
			if !yield(entry, err) || err != nil {
				return
			}
		}
	}
}

// convertFASTARecord reads a header such as ">sp|P00698|LYSC_CHICK Lysozyme C OS=Gallus gallus GN=LYZ".
// Without a lower-case database tag, the header starts with the accession.
func convertFASTARecord(record bio.SequenceRecord) (*Entry, error) {
	identifiers := identifierPattern.FindStringSubmatch(record.Name)
	if identifiers == nil {
		return nil, fmt.Errorf("header of sequence %.20s has no accession", record.Sequence)
	}
	entry := &Entry{Accession: identifiers[1] + identifiers[3], EntryName: identifiers[2], Sequence: record.Sequence}
	values := headerKeyPattern.Split(record.Description, -1)
	entry.Name = cmp.Or(values[0], entry.EntryName, entry.Accession)
	for index, match := range headerKeyPattern.FindAllStringSubmatch(record.Description, -1) {
		switch match[1] {
		case "OS":
			entry.Organism = values[index+1]
		case "GN":
			entry.Genes = []string{values[index+1]}
		}
	}
	return entry, nil
}
