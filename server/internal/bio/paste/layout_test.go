package paste_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/bio/paste"
)

// formatLines returns one line of residues for each width.
func formatLines(widths ...int) string {
	residues := strings.Repeat(lysozyme+ubiquitin, 2)
	lines := make([]string, len(widths))
	for index, width := range widths {
		lines[index], residues = residues[:width], residues[width:]
	}
	return strings.Join(lines, "\n")
}

func TestLineWidthsDetermineSequencesAndAmbiguity(t *testing.T) {
	for name, testCase := range map[string]struct {
		text                       string
		expectedLengths            []int
		expectedAmbiguousLineCount int
	}{
		"one line":                       {formatLines(26), []int{26}, 0},
		"60 columns":                     {formatLines(60, 23), []int{83}, 0},
		"70 columns":                     {formatLines(70, 70, 9), []int{149}, 0},
		"80 columns":                     {formatLines(80, 80), []int{160}, 0},
		"repeated width of 64":           {formatLines(64, 64, 30), []int{158}, 0},
		"repeated width of 150":          {formatLines(150, 150, 30), []int{330}, 0},
		"uneven lines below a header":    {">a\n" + formatLines(60, 75, 23), []int{158}, 0},
		"two unwrapped proteins":         {formatLines(76, 129), []int{76, 129}, 0},
		"word below an unwrapped line":   {formatLines(129, 6), []int{129}, 0},
		"shorter second peptide":         {formatLines(26, 23), []int{49}, 2},
		"peptides of one length":         {formatLines(20, 20, 20), []int{60}, 3},
		"longer second peptide":          {formatLines(23, 26), []int{23, 26}, 2},
		"three uneven peptides":          {formatLines(37, 26, 23), []int{37, 26, 23}, 3},
		"proportional font":              {formatLines(50, 52, 27), []int{129}, 3},
		"copy from the middle of a line": {formatLines(42, 60, 27), []int{129}, 3},
		"narrow journal column":          {formatLines(39, 42, 41, 7), []int{129}, 4},
		"first line after a label":       {"The sequence of our new construct is " + formatLines(35, 72, 22), []int{129}, 3},
		"partial line above full lines":  {formatLines(30, 72, 72, 31), []int{205}, 4},
		"protein between two peptides":   {formatLines(35, 72, 22), []int{35, 72, 22}, 3},
		"two wrapped proteins":           {formatLines(60, 60, 25, 60, 16), []int{145, 76}, 5},
	} {
		t.Run(name, func(t *testing.T) {
			passages := paste.FindPassages("Analyse:\n" + testCase.text + "\nIs it stable?")

			require.Len(t, passages, 1)
			var actualLengths []int
			for _, record := range passages[0].Records {
				actualLengths = append(actualLengths, len(record.Sequence))
			}
			assert.Equal(t, testCase.expectedLengths, actualLengths)
			assert.Equal(t, testCase.expectedAmbiguousLineCount, passages[0].AmbiguousLineCount)
		})
	}
}
