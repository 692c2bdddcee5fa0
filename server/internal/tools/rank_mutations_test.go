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
	// Flavodoxin has enough homologs in the sample catalog.
	const flavodoxinAccession = "P0A3E0"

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
	workspace := newEmptyCatalogWorkspace(t)

	outcome := rankForStability(t, workspace, workspace.AddProtein("Ubiquitin", humanUbiquitin), "")

	assert.Equal(t, api.ConfidenceLow, outcome.Confidence)
	assert.Equal(t, api.NextStepKindConsult, outcome.NextSteps[0].Kind)
	assert.Regexp(t, "0 proteins has no homolog.*attach a deep alignment", blocks.FormatMarkdown(outcome.Blocks))
}

func TestRankingSparesTheTagAndAnnotatedSitesOfATaggedChain(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t, lysozymeEntry))
	// The catalytic E53 and the substrate-binding D119 of the precursor become E41 and D107.
	label := workspace.AddProtein("Tagged", "HHHHHH"+henLysozyme)

	ranking := readRankingFile(t, workspace, rankForStability(t, workspace, label, ""))

	assert.NotRegexp(t, `\n(H3|E41|D107)[A-Z],`, ranking)
	assert.Contains(t, ranking, "\nS42A,42,")
}

func TestRankingOfVariantKeepsTheSubstitutionsOfEveryRound(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t, formatEntry("X1", "Ubiquitin", humanUbiquitin)))
	require.NoError(t, predictVariants(t, workspace, "X1", "I13V").Err)
	require.NoError(t, predictVariants(t, workspace, "seq2", "I30V").Err)

	ranking := readRankingFile(t, workspace, rankForStability(t, workspace, "seq3", ""))

	assert.NotRegexp(t, `\n(V13|V30)[A-Z],`, ranking)
	assert.Contains(t, ranking, "\nV17I,")
}

func TestAttachedAlignmentReplacesCatalogHomologs(t *testing.T) {
	t.Parallel()
	workspace := newEmptyCatalogWorkspace(t)
	homolog := ">homolog\n" + strings.Replace(humanUbiquitin, "EPSD", "EPAD", 1) + "\n"
	fileID := workspace.AddFile(t, "family.afa", []byte(">query\n"+humanUbiquitin+"\n"+strings.Repeat(homolog, 3)))

	ranking := requireToolData[tools.MutationRanking](t, rankForStability(t, workspace, fileID, fileID))

	assert.Equal(t, 3, ranking.HomologCount)
	assert.Equal(t, "S20A", ranking.Mutations[0].Mutation)
}

func TestUnusableAlignmentIsRefused(t *testing.T) {
	t.Parallel()
	workspace := newEmptyCatalogWorkspace(t)
	for content, expected := range map[string]error{
		">a\n" + humanUbiquitin + "\n>b\n" + henLysozyme: tools.ErrNotAnAlignment,
		">a\n" + henLysozyme + "\n>b\n" + henLysozyme:    tools.ErrUnrelatedAlignment,
	} {
		outcome := rankForStability(t, workspace, workspace.AddProtein("Ubiquitin", humanUbiquitin), workspace.AddFile(t, "family.afa", []byte(content)))

		assertInvalidInput(t, outcome, expected)
	}
}

func TestFullDriveLosesOnlyTheRankingFile(t *testing.T) {
	t.Parallel()
	workspace := newEmptyCatalogWorkspace(t)
	workspace.Drive.SaveError = drive.ErrQuotaExceeded

	outcome := rankForStability(t, workspace, workspace.AddProtein("Ubiquitin", humanUbiquitin), "")

	assert.NotEmpty(t, requireToolData[tools.MutationRanking](t, outcome).Mutations)
	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "not saved to your drive")
}
