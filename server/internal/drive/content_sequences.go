package drive

import (
	"cmp"
	"errors"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/structure"
)

// maxSequenceAtomCount exceeds the number of atom records in a file of MaxFileBytes.
const maxSequenceAtomCount = 2_000_000

// ReadSequences returns the first maxCount records of a FASTA or GenBank file, or protein chains
// of a structure with their unresolved residues. Other files have none.
func (c *Content) ReadSequences(maxCount int) ([]bio.SequenceRecord, error) {
	kind, err := c.detectKind()
	if kind == api.PreviewKindSequence {
		records, _, err := c.readSequenceRecords(maxCount, MaxFileBytes)
		return records, err
	}
	if kind != api.PreviewKindStructure {
		return nil, err
	}
	model, err := structure.Read(c.NewReader(), maxSequenceAtomCount)
	if err != nil {
		return nil, err
	}
	records := c.listWholeChains(model)
	records = records[:min(len(records), maxCount)]
	for index := range records {
		full := model.BuildFullSequence(model.Chains[index])
		records[index].Sequence, records[index].ResidueIDs = full.Residues, full.ResidueIDs
	}
	return records, nil
}

// readSequenceRecords returns the whole records within both limits. A record without a header
// takes the name of the file.
func (c *Content) readSequenceRecords(maxCount int, maxBytes int64) (records []bio.SequenceRecord, isTruncated bool, err error) {
	stem, _ := splitExtension(c.File.Name)
	for record, err := range bio.ScanSequences(c.newBoundedReader(maxBytes)) {
		if len(records) == maxCount || (errors.Is(err, errReadLimit) && len(records) > 0) {
			return records, true, nil
		}
		if err != nil {
			return nil, false, err
		}
		record.Name = cmp.Or(record.Name, stem)
		records = append(records, record)
	}
	return records, false, nil
}

// listWholeChains names each chain like "1aki_A", and omits the one at which reading stopped.
func (c *Content) listWholeChains(model *structure.Structure) []bio.SequenceRecord {
	chains := model.Chains
	if model.IsTruncated && len(chains) > 0 {
		chains = chains[:len(chains)-1]
	}
	stem, _ := splitExtension(c.File.Name)
	records := make([]bio.SequenceRecord, len(chains))
	for index, chain := range chains {
		records[index] = bio.SequenceRecord{
			Name:     strings.TrimSuffix(stem+"_"+chain.ID, "_ "),
			Sequence: chain.Sequence(),
			Type:     bio.SequenceTypeProtein,
		}
	}
	return records
}
