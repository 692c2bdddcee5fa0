package paste_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/paste"
)

const (
	lysozyme  = "KVFGRCELAAAMKRHGLDNYRGYSLGNWVCAAKFESNFNTQATNRNTDGSTDYGILQINSRWWCNDGRTPGSRNLCNIPCSALLSSDITASVNCAKKIVSDGNGMNAWVAWRNRCKGTDVQAWIRGCRL"
	ubiquitin = "MQIFVKTLTGKTITLEVEPSDTIENVKAKIQDKEGIPPDQQRLIFAGKQLEDGRTLSDYNIQKESTLHLVLRLRGG"
)

func wrapSequence(sequence string, width int, separator string) string {
	var parts []string
	for part := range slices.Chunk([]byte(sequence), width) {
		parts = append(parts, string(part))
	}
	return strings.Join(parts, separator)
}

func formatGenBankOrigin(sequence string) string {
	var builder strings.Builder
	for index, line := range strings.Split(wrapSequence(strings.ToLower(sequence), 60, "\n"), "\n") {
		fmt.Fprintf(&builder, "%9d %s\n", index*60+1, wrapSequence(line, 10, " "))
	}
	return builder.String()
}

func extractResidues(text string) ([]string, string) {
	records, prose := paste.ExtractSequences(text)
	var sequences []string
	for _, record := range records {
		sequences = append(sequences, record.Sequence)
	}
	return sequences, strings.Join(strings.Fields(prose), " ")
}

func TestEveryLayoutGivesTheSameSequenceAndProse(t *testing.T) {
	for name, layout := range map[string]string{
		"inline":                 " " + lysozyme + " ",
		"lower case":             " " + strings.ToLower(lysozyme) + " ",
		"capitalized by a phone": " K" + strings.ToLower(lysozyme[1:]) + " ",
		"marked mutation":        "\n" + wrapSequence(lysozyme[:70]+"g"+lysozyme[71:], 60, "\n") + "\n",
		"stop symbol":            " " + lysozyme + "* ",
		"FASTA with CRLF":        "\r\n>lyz Hen lysozyme\r\n" + wrapSequence(lysozyme, 60, "\r\n") + "\r\n",
		"FASTA after a colon":    " >lyz\n" + wrapSequence(lysozyme, 70, "\n") + "\n\n",
		"FASTA with blank lines": "\n>lyz\n\n" + wrapSequence(lysozyme, 60, "\n\n") + "\n\n",
		"wrapped by a PDF":       "\n" + lysozyme[:47] + "\n" + lysozyme[47:99] + "\n" + lysozyme[99:] + "\n",
		"wrapped, then prose":    "\n" + wrapSequence(lysozyme, 60, "\n") + " ",
		"line breaks as spaces":  " " + wrapSequence(lysozyme, 60, " ") + " ",
		"groups of ten":          " " + wrapSequence(lysozyme, 10, " ") + " ",
		"no-break spaces":        " " + wrapSequence(lysozyme, 10, "\u00a0") + " ",
		"zero-width spaces":      " " + wrapSequence(lysozyme, 25, "\u200b") + " ",
		"GenBank origin":         "\n" + formatGenBankOrigin(lysozyme),
		"numbers at line ends":   "\n" + lysozyme[:60] + " 60\n" + lysozyme[60:120] + " 120\n" + lysozyme[120:] + " 129\n",
		"alignment gaps":         " --" + lysozyme[:30] + "---" + lysozyme[30:] + "- ",
	} {
		t.Run(name, func(t *testing.T) {
			sequences, prose := extractResidues("Analyse this:" + layout + "Is it soluble?")

			assert.Equal(t, []string{lysozyme}, sequences)
			assert.Equal(t, "Analyse this: Is it soluble?", prose)
		})
	}
}

func TestAdjacentWordsAreNotResidues(t *testing.T) {
	sequence := lysozyme[:120]
	for _, text := range []string{
		"分析" + sequence + "的溶解性",
		"Ac-" + sequence + "-NH2",
		"H-" + sequence + "-OH",
		"NH2-" + sequence + "-COOH",
		"GFP " + sequence + " I need its pI",
		sequence + " SDS gel is smeared",
		"I need >95% purity for " + wrapSequence(sequence, 60, "\n"),
		wrapSequence(sequence, 10, " ") + " I need its pI",
		wrapSequence(sequence, 60, "\n") + "\nThanks",
		wrapSequence(sequence, 60, "\n") + "\nSDS-PAGE shows two bands",
		"characterise " + strings.ToLower(sequence) + " please",
		"characterise\n" + strings.ToLower(sequence) + "\nthanks",
		formatGenBankOrigin(sequence) + "what is this",
		formatGenBankOrigin(sequence) + "thanks",
	} {
		sequences, _ := extractResidues(text)

		assert.Equal(t, []string{sequence}, sequences, text)
	}
}

func TestSeparateSequencesStaySeparate(t *testing.T) {
	for _, text := range []string{
		"Compare " + lysozyme + " and " + ubiquitin,
		lysozyme + " " + ubiquitin,
		lysozyme + "\n" + ubiquitin,
		lysozyme + "\n\n" + ubiquitin,
		"1. " + lysozyme + "\n2. " + ubiquitin,
		wrapSequence(lysozyme, 43, "\u200b") + "\n" + ubiquitin,
		">a\n" + wrapSequence(lysozyme, 60, "\n") + "\n>b\n" + ubiquitin,
	} {
		sequences, _ := extractResidues(text)

		assert.Equal(t, []string{lysozyme, ubiquitin}, sequences, text)
	}
}

func TestEachListItemIsASequence(t *testing.T) {
	sequences, _ := extractResidues("- " + lysozyme[:26] + "\n- " + ubiquitin[:23])

	assert.Equal(t, []string{lysozyme[:26], ubiquitin[:23]}, sequences)
}

func TestProseHasNoSequences(t *testing.T) {
	for _, text := range []string{
		"Which acetylglucosaminyltransferase interacts with glyceraldehyde-phosphate-dehydrogenase?",
		"PLEASE HELP WITH THERMOSTABILITY ENGINEERING TARGETS",
		"Describe engineering strategies increasing selectivity",
		"Dock CCCCCCCCCCCCCCCCCCCCCC(=O)O and CC(C)CC1=CC=C(C=C1)C(C)C(=O)O",
		"I need purity >95%\nIMAC first",
		"I need purity >95%\nTHANKS",
		"Does EGFR-RAS-RAF-MEK-ERK-MAPK signalling need it?",
		"Will His-GST-TEV-EGFP-FLAG-Strep express?",
		"Is ALA-GLY-SER-THR-LYS-ARG-VAL cleaved?",
		"Dock RYYVLZVMVIAVGH-GASAEMHNSA-N",
		"The entry is titled GERANYLGERANYLTRANSFERASE",
		"Find an acetylgalactosaminyltransferase",
		"POLYPEPTIDE N-ACETYLGALACTOSAMINYLTRANSFERASE 2",
		"Predicting engineered interfaces",
		"WHICH ENGINEERED STRATEGIES HELP",
		"> quoted remark\nwhat next",
	} {
		sequences, prose := extractResidues(text)

		assert.Empty(t, sequences, text)
		assert.Equal(t, strings.Join(strings.Fields(text), " "), prose)
	}
}

func TestHeaderNamesAShortPeptideAndDNAIsTyped(t *testing.T) {
	expected := []bio.SequenceRecord{
		{Name: "flag", Description: "epitope tag", Sequence: "DYKDDDDK", Type: bio.SequenceTypeProtein},
		{Sequence: "TAATACGACTCACTATAGGG", Type: bio.SequenceTypeDNA},
	}

	actual, _ := paste.ExtractSequences(">flag epitope tag\nDYKDDDDK\nwith the primer taatacgactcactataggg")

	assert.Equal(t, expected, actual)
}

func TestRandomProteinsSurviveStandardLayouts(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		sequence := "MK" + rapid.StringMatching(`[ACDEFGHIKLMNPQRSTVWY]{30,400}`).Draw(t, "residues")
		width := rapid.SampledFrom([]int{10, 50, 60, 70, 80, 1000}).Draw(t, "width")
		wrapped := wrapSequence(sequence, width, "\n")
		layouts := []string{wrapped, strings.ToLower(wrapped), ">a\n" + wrapped, formatGenBankOrigin(sequence)}

		sequences, _ := extractResidues("Analyse:\n" + rapid.SampledFrom(layouts).Draw(t, "layout") + "\nIs it stable?")

		assert.Equal(t, []string{sequence}, sequences)
	})
}

func TestMutantBelowItsWildTypeIsASecondSequence(t *testing.T) {
	mutant := strings.Replace(ubiquitin, "K", "R", 2)

	sequences, _ := extractResidues(ubiquitin + "\n" + mutant)

	assert.Equal(t, []string{ubiquitin, mutant}, sequences)
}

func BenchmarkExtractSequences(b *testing.B) {
	for name, text := range map[string]string{
		"prose":   strings.Repeat("Describe engineering strategies. ", 600),
		"grouped": formatGenBankOrigin(strings.Repeat(lysozyme, 120)),
		"headers": strings.Repeat(">a", 5000) + "\n" + strings.Repeat("BBBBBBBBBB ", 900),
	} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				paste.ExtractSequences(text)
			}
		})
	}
}
