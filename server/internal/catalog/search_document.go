package catalog

import (
	"slices"
	"strings"
	"unicode"

	"foldwell/server/internal/bio/uniprot"
)

const (
	membraneTag = "membrane"
	receptorTag = "receptor"
	ecTagPrefix = "ec:"
	// maxIdentifierBytes keeps a long FASTA description within the size limit of an index key.
	maxIdentifierBytes = 200
)

// detailLevel orders the sources of an entry by how much they say about it.
type detailLevel int

const (
	fastaDetail detailLevel = iota
	measurementDetail
	flatFileDetail
)

// searchDocument is an entry with the values that PostgreSQL indexes, as upsertStatement reads it.
type searchDocument struct {
	DetailLevel     detailLevel    `json:"detail_level"`
	AnnotationCount int            `json:"annotation_count"`
	Annotations     *uniprot.Entry `json:"annotations"`
	Identifiers     []string       `json:"identifiers"`
	Tags            []string       `json:"tags"`
	PrimaryName     string         `json:"primary_name"`
	Names           string         `json:"names"`
	Details         string         `json:"details"`
	Taxa            string         `json:"taxa"`
	Pathways        string         `json:"pathways"`
	Ligands         string         `json:"ligands"`
	Sequence        string         `json:"sequence"`
}

func newSearchDocument(entry *uniprot.Entry, level detailLevel) searchDocument {
	names := slices.Concat([]string{entry.Accession, entry.EntryName, entry.Name}, entry.AlternativeNames, entry.Genes)
	details := slices.Concat([]string{entry.Function, entry.Family, entry.Location},
		entry.Reactions, entry.Keywords, entry.GOFunctions, entry.GOProcesses)
	var identifiers, ligands []string
	for _, name := range slices.Concat(names, entry.SecondaryAccessions) {
		if name != "" && len(name) <= maxIdentifierBytes {
			identifiers = append(identifiers, strings.ToLower(name))
		}
	}
	for _, evidence := range entry.ListLigandEvidence() {
		ligands = append(ligands, evidence.Ligand)
	}
	return searchDocument{
		DetailLevel:     level,
		AnnotationCount: len(details) + len(entry.Pathways) + len(entry.Partners),
		Annotations:     entry,
		Identifiers:     identifiers,
		Tags:            listTags(entry),
		PrimaryName:     joinWords(entry.Name),
		Names:           joinWords(append(names, entry.Organism)...),
		Details:         joinWords(details...),
		Taxa:            joinWords(append([]string{entry.Organism}, entry.Lineage...)...),
		Pathways:        joinWords(entry.Pathways...),
		Ligands:         joinWords(ligands...),
		Sequence:        entry.Sequence,
	}
}

// listTags includes every level of each EC number, so that a class matches its members.
func listTags(entry *uniprot.Entry) []string {
	tags := []string{}
	if len(entry.FilterFeatures(uniprot.Transmembrane)) > 0 || slices.Contains(entry.Keywords, "Transmembrane") {
		tags = append(tags, membraneTag)
	}
	if entry.IsReceptor() {
		tags = append(tags, receptorTag)
	}
	for _, ecNumber := range entry.ECNumbers {
		levels := strings.Split(ecNumber, ".")
		for index := range levels {
			tags = append(tags, ecTagPrefix+strings.Join(levels[:index+1], "."))
		}
	}
	return tags
}

// joinWords replaces punctuation with spaces. PostgreSQL would read "synthase/hydroxylase" as a path.
func joinWords(texts ...string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return ' '
	}, strings.Join(texts, " "))
}
