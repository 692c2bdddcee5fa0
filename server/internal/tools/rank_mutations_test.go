package tools_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/tools"
)

func TestSupportedDesignOffersItsHighlightedSequenceForOrder(t *testing.T) {
	t.Parallel()

	outcome := rankForStability(t, newSampleWorkspace(t), flavodoxinAccession, "")

	assert.Equal(t, "Y120F", requireToolData[tools.MutationRanking](t, outcome).Mutations[0].Mutation)
	variant := blocks.Filter[api.SequenceBlock](outcome.Blocks)[0].Content
	assert.Equal(t, "KTVGFWST", variant.Sequence[115:123])
	assert.Equal(t, blocks.HighlightPositions([]int{120}), variant.Highlights)
	require.Equal(t, api.NextStepKindOrder, outcome.NextSteps[0].Kind)
	assert.Equal(t, variant.Sequence, outcome.NextSteps[0].Sequence.Sequence)
}

func TestDesignWithoutHomologsLeadsWithAnExpert(t *testing.T) {
	t.Parallel()
	workspace := newSampleWorkspace(t)

	outcome := rankForStability(t, workspace, workspace.AddProtein("Ubiquitin", humanUbiquitin), "")

	assert.Equal(t, api.ConfidenceLow, outcome.Confidence)
	assert.Equal(t, api.NextStepKindConsult, outcome.NextSteps[0].Kind)
	assert.Regexp(t, "260 proteins has no homolog.*attach a deep alignment", blocks.FormatMarkdown(outcome.Blocks))
}

func TestRankingSparesAnnotatedSitesOfATaggedFragment(t *testing.T) {
	t.Parallel()
	workspace := newSampleWorkspace(t)
	receptor, err := workspace.ResolveSequence(t.Context(), "P00533")
	require.NoError(t, err)
	// The ATP-binding K745 and the catalytic D837 of EGFR become K45 and D137.
	label := workspace.AddProtein("Kinase domain", "HHHHHH"+receptor.Residues[706:980])

	ranking := readRankingFile(t, workspace, rankForStability(t, workspace, label, ""))

	assert.NotRegexp(t, `\n(H3|K45|D137)[A-Z],`, ranking)
	assert.Contains(t, ranking, "\nL138A,138,")
}

func TestAttachedAlignmentReplacesCatalogHomologs(t *testing.T) {
	t.Parallel()
	workspace := newSampleWorkspace(t)
	homolog := ">homolog\n" + strings.Replace(humanUbiquitin, "EPSD", "EPAD", 1) + "\n"
	fileID := workspace.AddFile(t, "family.afa", []byte(">query\n"+humanUbiquitin+"\n"+strings.Repeat(homolog, 3)))

	ranking := requireToolData[tools.MutationRanking](t, rankForStability(t, workspace, fileID, fileID))

	assert.Equal(t, 3, ranking.HomologCount)
	assert.Equal(t, "S20A", ranking.Mutations[0].Mutation)
}

func TestUnusableAlignmentIsRefused(t *testing.T) {
	t.Parallel()
	workspace := newSampleWorkspace(t)
	for content, expected := range map[string]error{
		">a\n" + humanUbiquitin + "\n>b\n" + henLysozyme: tools.ErrNotAnAlignment,
		">a\n" + henLysozyme + "\n>b\n" + henLysozyme:    tools.ErrUnrelatedAlignment,
	} {
		outcome := rankForStability(t, workspace, flavodoxinAccession, workspace.AddFile(t, "family.afa", []byte(content)))

		assertInvalidInput(t, outcome, expected)
	}
}

func TestFullDriveLosesOnlyTheRankingFile(t *testing.T) {
	t.Parallel()
	workspace := newSampleWorkspace(t)
	workspace.Drive.SaveError = drive.ErrQuotaExceeded

	outcome := rankForStability(t, workspace, flavodoxinAccession, "")

	assert.NotEmpty(t, requireToolData[tools.MutationRanking](t, outcome).Mutations)
	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "not saved to your drive")
}
