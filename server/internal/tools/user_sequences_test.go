package tools_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

const (
	melittin = "GIGAVLKVLTTGLPALISWIKRKRQQ"
	magainin = "GIGKFLHSAKKFGKAFVGEIMNS"
)

func TestPasteNoticeSaysHowAmbiguousLinesWereRead(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]string{
		melittin + "\n" + magainin: "2 pasted lines were read as one sequence of 49 aa.",
		magainin + "\n" + melittin: "2 pasted lines were read as 2 separate sequences.",
	} {
		notices := toolstest.NewWorkspace().ListPasteNotices(text)

		require.Len(t, notices, 1, text)
		assert.Contains(t, notices[0], expected)
	}
}

func TestSequenceWrappedAtSixtyColumnsGetsNoPasteNotice(t *testing.T) {
	t.Parallel()

	assert.Empty(t, toolstest.NewWorkspace().ListPasteNotices(humanUbiquitin[:60]+"\n"+humanUbiquitin[60:]))
}

func TestOnlyUnknownSequencesOfAQuestionAreNew(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	workspace.AddProtein("Melittin", melittin)

	actual := workspace.LabelUserSequences(tools.ExtractPastedSequences(melittin + ", " + magainin + ", " + magainin))

	require.Len(t, actual, 1)
	assert.Equal(t, magainin, actual[0].Residues)
}
