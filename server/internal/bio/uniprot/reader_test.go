package uniprot

import (
	"bytes"
	"compress/gzip"
	_ "embed"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

//go:embed testdata/entries.dat
var flatFile string

func readEntries(content string) ([]*Entry, error) {
	var entries []*Entry
	for entry, err := range ScanEntries(strings.NewReader(content)) {
		if err != nil {
			return entries, err
		}
		entries = append(entries, entry)
	}
	return entries, nil
}

func requireEntries(t *testing.T, content string) []*Entry {
	t.Helper()
	entries, err := readEntries(content)
	require.NoError(t, err)
	return entries
}

func compressText(t *testing.T, text string) string {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write([]byte(text))
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.String()
}

func TestScanEntriesReadsCurrentFormat(t *testing.T) {
	assert.Equal(t, &Entry{
		Accession:              "X00001",
		SecondaryAccessions:    []string{"X00009"},
		EntryName:              "NEW_HUMAN",
		Name:                   "Example receptor",
		AlternativeNames:       []string{"Sample kinase"},
		Genes:                  []string{"EXR1", "EXR", "SK1"},
		Organism:               "Homo sapiens (Human)",
		Lineage:                []string{"Eukaryota", "Metazoa", "Homo"},
		ECNumbers:              []string{"2.7.10.1"},
		Function:               "Receptor for insulin-like growth factor. Acts on 3-oxo acids.",
		Reactions:              []string{"ATP + H2O = ADP + phosphate"},
		Location:               "Cell membrane",
		Family:                 "example family",
		Pathways:               []string{"Lipid metabolism; fatty acid biosynthesis", "Example signaling"},
		Keywords:               []string{"Receptor", "Transmembrane"},
		GOFunctions:            []string{"ATP binding", "insulin receptor binding"},
		GOProcesses:            []string{"signal transduction"},
		Partners:               []Partner{{"X00004", "", 5}, {"X00003", "GRB2", 2}},
		Features:               []Feature{{Kind: Transmembrane, Start: 5, End: 25}, {Kind: BindingSite, Start: 27, End: 27, Ligand: "ATP"}},
		HasUnknownCleavageSite: true,
		OptimumPH:              new(7.5),
		KcatPerSecond:          new(2.0),
		Sequence:               "MKTAYIAKQRQISFVKSHFSRQLEERKGLI",
		IsAnnotated:            true,
	}, requireEntries(t, flatFile)[0])
}

func TestScanEntriesReadsOlderFormat(t *testing.T) {
	entry := requireEntries(t, flatFile)[1]

	assert.Equal(t, []Feature{{Kind: BindingSite, Start: 3, End: 3, Ligand: "Zinc"}, {Kind: Disulfide, Start: 2, End: 11}}, entry.Features)
	assert.Equal(t, []Partner{{"X00005", "petH", 3}}, entry.Partners)
	assert.Equal(t, "Periplasm", entry.Location)
}

func TestScanEntriesIgnoresCompressionAndLineEndings(t *testing.T) {
	expected := requireEntries(t, flatFile)

	assert.Equal(t, expected, requireEntries(t, compressText(t, flatFile)))
	assert.Equal(t, expected, requireEntries(t, "\ufeff\r\n"+strings.ReplaceAll(flatFile, "\n", " \r\n")))
}

func TestScanEntriesReadsFASTAHeaders(t *testing.T) {
	entries := requireEntries(t, ">sp|P00698|LYSC_CHICK Lysozyme C OS=Gallus gallus OX=9031 GN=LYZ PE=1 SV=1\nMRSLL\nILVLC\n>Q1|GO:0006200\nMKW\n")

	assert.Equal(t, []*Entry{
		{Accession: "P00698", EntryName: "LYSC_CHICK", Name: "Lysozyme C", Organism: "Gallus gallus", Genes: []string{"LYZ"}, Sequence: "MRSLLILVLC"},
		{Accession: "Q1", Name: "Q1", Sequence: "MKW"},
	}, entries)
}

func TestScanEntriesNamesTheLineOfAnError(t *testing.T) {
	archive := compressText(t, flatFile)
	for expected, content := range map[string]string{
		`^line 1: expected an ID line`:           "accession,name\n",
		`^line 9: expected a two-letter`:         strings.Replace(flatFile, "OS   Homo", "Homo", 1),
		`^line 46: expected upper-case residues`: strings.Replace(flatFile, "MKTAY", "MK7AY", 1),
		`^line 47: entry X00001 has 25 residues`: strings.Replace(flatFile, "MKTAY", "", 1),
		`^line 47: entry lacks its terminating`:  strings.Replace(flatFile, "//\n", "", 1),
		`^line 59: entry lacks its terminating`:  strings.TrimSuffix(flatFile, "//\n"),
		`^line \d+: gzip file is truncated`:      archive[:len(archive)/2],
		`^line 2: bufio.Scanner: token too long`: "ID   A\n" + strings.Repeat("A", 100_000),
		`on line 2$`:                             ">Q1\nMK?W\n",
	} {
		_, err := readEntries(content)

		assert.Regexp(t, expected, err)
	}
}

func TestCorruptedFileNeverYieldsFeatureOutsideSequence(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		start := rapid.IntRange(0, len(flatFile)).Draw(t, "start")
		end := min(len(flatFile), start+rapid.IntRange(0, 80).Draw(t, "length"))

		entries, _ := readEntries(flatFile[:start] + rapid.StringMatching(`[ -~\n]{0,8}`).Draw(t, "text") + flatFile[end:])

		for _, entry := range entries {
			for _, feature := range entry.Features {
				assert.IsNonDecreasing(t, []int{1, feature.Start, feature.End, len(entry.Sequence)})
			}
		}
	})
}
