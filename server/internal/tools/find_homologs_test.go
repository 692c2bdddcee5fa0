package tools_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/blocks"
	"foldwell/server/internal/tools"
)

func TestHomologsOfCatalogEntryExcludeItselfAndThoseBelowMinIdentity(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t,
		formatEntry("X1", "Ubiquitin", humanUbiquitin),
		formatEntry("X2", "99% identical", strings.Replace(humanUbiquitin, "K", "R", 1)),
		formatEntry("X3", "91% identical", strings.ReplaceAll(humanUbiquitin, "K", "R")),
	))
	for minIdentityPercent, expected := range map[int][]string{0: {"X2", "X3"}, 95: {"X2"}} {
		outcome := workspace.RunTool(t, "find_homologs", map[string]any{"sequence": "X1", "minIdentityPercent": minIdentityPercent})

		var actual []string
		for _, homolog := range requireToolData[tools.HomologSearch](t, outcome).Homologs {
			actual = append(actual, homolog.Accession)
		}
		assert.Equal(t, expected, actual)
	}
}

func TestProlineRichLinkerDoesNotMakeAHomolog(t *testing.T) {
	t.Parallel()
	// E. coli YghJ and human Abl interactor 2 share only a proline-rich region.
	const yghJAccession, ablInteractorAccession = "P0CK95", "Q9NYB9"

	outcome := newSampleWorkspace(t).RunTool(t, "find_homologs", map[string]any{"sequence": yghJAccession})

	require.NoError(t, outcome.Err)
	assert.NotContains(t, blocks.FormatMarkdown(outcome.Blocks), ablInteractorAccession)
}
