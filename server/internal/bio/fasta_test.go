package bio_test

import (
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
	"pgregory.net/rapid"

	"foldwell/server/internal/bio"
)

const genBankText = `LOCUS       pDEMO                 24 bp    DNA     circular SYN 01-JAN-2020
DEFINITION  Cloning vector,
            complete sequence.
FEATURES             Location/Qualifiers
     CDS             1..24
                     /note="replication
                     ORIGIN of pUC"
ORIGIN
        1 atggctagca aaggagaaga
       21 actt
//
`

func collectSequences(reader io.Reader) ([]bio.SequenceRecord, error) {
	var records []bio.SequenceRecord
	for record, err := range bio.ScanSequences(reader) {
		if err != nil {
			return records, err
		}
		records = append(records, record)
	}
	return records, nil
}

// drawSavedText returns text with a random line ending and encoding, as editors save it.
func drawSavedText(t *rapid.T, text string) string {
	if rapid.Bool().Draw(t, "omitsFinalNewline") {
		text = strings.TrimRight(text, "\n")
	}
	text = strings.ReplaceAll(text, "\n", rapid.SampledFrom([]string{"\n", "\r\n", "\r", "\n\n", " \n"}).Draw(t, "newline"))
	switch rapid.SampledFrom([]string{"UTF-8", "UTF-8 BOM", "UTF-16"}).Draw(t, "encoding") {
	case "UTF-8 BOM":
		return "\ufeff" + text
	case "UTF-16":
		encoded, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(text)
		require.NoError(t, err)
		return encoded
	default:
		return text
	}
}

func TestScanSequencesReadsFASTAInAnyLayout(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var expected []bio.SequenceRecord
		var text strings.Builder
		for index, sequence := range rapid.SliceOfN(rapid.StringMatching(`[DEFHIKLMPQ]{1,200}`), 1, 5).Draw(t, "sequences") {
			name := fmt.Sprintf("变体%d", index)
			expected = append(expected, bio.SequenceRecord{Name: name, Description: "a b", Sequence: sequence, Type: bio.SequenceTypeProtein})
			if rapid.Bool().Draw(t, "isLowerCase") {
				sequence = strings.ToLower(sequence)
			}
			fmt.Fprintf(&text, ">%s a b\n", name)
			for line := range slices.Chunk([]byte(sequence), rapid.IntRange(1, 80).Draw(t, "lineWidth")) {
				fmt.Fprintf(&text, "%s\n", line)
			}
		}

		actual, err := collectSequences(iotest.OneByteReader(strings.NewReader(drawSavedText(t, text.String()))))

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func TestScanSequencesReadsGenBankInAnyLayout(t *testing.T) {
	expected := []bio.SequenceRecord{{
		Name: "pDEMO", Description: "Cloning vector, complete sequence.", Sequence: "ATGGCTAGCAAAGGAGAAGAACTT", Type: bio.SequenceTypeDNA,
	}}
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.SampledFrom([]string{genBankText, strings.TrimSuffix(genBankText, "//\n")}).Draw(t, "text")

		actual, err := collectSequences(strings.NewReader(drawSavedText(t, text)))

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func TestScanSequencesNormalizesResidues(t *testing.T) {
	for text, expected := range map[string]string{
		">a\nMK-V..LA*\n":                  "MKVLA",
		">a\nMK*VL\n":                      "MK*VL",
		";comment\n>empty\n>a\nMKV\n":      "MKV",
		"1 mkvlaagive llkk 14\n":           "MKVLAAGIVELLKK",
		">a\nATG\u00a0GCT AGC\u200b\n\x1a": "ATGGCTAGC",
	} {
		records, err := collectSequences(strings.NewReader(text))

		require.NoError(t, err, text)
		require.Len(t, records, 1, text)
		assert.Equal(t, expected, records[0].Sequence)
	}
}

func TestScanSequencesNamesTheCauseOfAFailure(t *testing.T) {
	for text, expected := range map[string]string{
		"":                                "file has no records",
		">a\n>b\n":                        "file has no records",
		">a\r\nMKV\r\nMK?V\r\n":           `unexpected "?" on line 3`,
		"this is not a sequence":          `unexpected "this is not a sequen" on line 1`,
		genBankText[:len(genBankText)-18]: `record is incomplete: "pDEMO" has 20 of 24 residues`,
	} {
		_, err := collectSequences(strings.NewReader(text))

		assert.EqualError(t, err, expected)
	}
}

func TestScanSequencesOmitsTheRecordThatAReadErrorInterrupts(t *testing.T) {
	readErr := errors.New("read limit reached")

	records, err := collectSequences(io.MultiReader(strings.NewReader(">a\nMKV\n>b\nMK"), iotest.ErrReader(readErr)))

	require.ErrorIs(t, err, readErr)
	assert.Equal(t, []bio.SequenceRecord{{Name: "a", Sequence: "MKV", Type: bio.SequenceTypeProtein}}, records)
}

func TestDetectSequenceTypeToleratesAFewOtherLetters(t *testing.T) {
	for sequence, expected := range map[string]bio.SequenceType{
		"atggctagcaaaggaZaagaactt": bio.SequenceTypeDNA,
		"AUGGCUAGC":                bio.SequenceTypeDNA,
		"MSKGEELFTGVVPILVELDG":     bio.SequenceTypeProtein,
		"GAGAGSGAGAGS":             bio.SequenceTypeProtein,
	} {
		assert.Equal(t, expected, bio.DetectSequenceType(sequence), sequence)
	}
}

func FuzzScanSequences(f *testing.F) {
	f.Add(">a b\nMK-V*\n")
	f.Add(genBankText)
	f.Add("\xff\xfe>\x00a\x00\n\x00M\x00")
	f.Fuzz(func(t *testing.T, text string) {
		records, err := collectSequences(strings.NewReader(text))
		assert.True(t, err != nil || len(records) > 0)
		for _, record := range records {
			assert.Regexp(t, `^[A-Z*]*[A-Z]$`, record.Sequence)
		}
	})
}

func BenchmarkScanFASTA(b *testing.B) {
	for name, text := range map[string]string{
		"wrapped":  strings.Repeat(">protein\n"+strings.Repeat(strings.Repeat("MKVLAAGIVE", 6)+"\n", 5), 30_000),
		"one line": ">genome\n" + strings.Repeat("ACGT", 2_500_000),
	} {
		b.Run(name, func(b *testing.B) {
			b.SetBytes(int64(len(text)))
			for b.Loop() {
				_, err := collectSequences(strings.NewReader(text))
				require.NoError(b, err)
			}
		})
	}
}
