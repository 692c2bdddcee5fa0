package tools_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/dev/samplecatalog/catalogtest"
	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

func TestAnalysisSaysThatUnknownResiduesMakeItApproximate(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := workspace.RunTool(t, "analyze_sequence", map[string]any{"sequence": workspace.AddProtein("Partial", henLysozyme+"XU")})

	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "2 residues are not standard amino acids")
}

func TestMembraneHelixOverridesSolubleComposition(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	label := workspace.AddProtein("Anchored", strings.Repeat("EK", 100)+strings.Repeat("L", 21))

	outcome := workspace.RunTool(t, "predict_solubility", map[string]any{"sequence": label})

	assert.Equal(t, protein.SolubilityLow, requireToolData[tools.SolubilityPrediction](t, outcome).Band)
}

func TestToolsWithoutEvidenceStateTheCatalogSize(t *testing.T) {
	t.Parallel()
	emptyWorkspace := toolstest.NewWorkspace()
	emptyWorkspace.Catalog = catalogtest.OpenEmpty(t)
	for expectedPattern, workspace := range map[string]*toolstest.Workspace{`\b0 `: emptyWorkspace, `\b260 `: newSampleWorkspace(t)} {
		label := workspace.AddProtein("Ubiquitin", humanUbiquitin)
		for toolName, arguments := range map[string]map[string]any{
			"get_protein":        {"name": "luciferase"},
			"search_proteins":    {"keywords": "luciferase"},
			"match_receptors":    {"ligand": "luciferin"},
			"find_homologs":      {"sequence": label},
			"predict_optimum_ph": {"sequence": label},
			"predict_kcat":       {"sequence": label},
		} {
			for _, workspace.Language = range bothLanguages {
				outcome := workspace.RunTool(t, toolName, arguments)

				assert.Regexp(t, expectedPattern, requireToolData[tools.MissingEvidence](t, outcome).Statement, toolName)
				assert.Empty(t, outcome.Blocks, toolName)
			}
		}
	}
}

func TestGeneNameIsNotASequenceReference(t *testing.T) {
	t.Parallel()

	outcome := newSampleWorkspace(t).RunTool(t, "analyze_sequence", map[string]any{"sequence": "ARF3"})

	assertInvalidInput(t, outcome, tools.ErrUnknownSequence)
}

func TestAmbiguousLookupListsOtherMatches(t *testing.T) {
	t.Parallel()

	outcome := newSampleWorkspace(t).RunTool(t, "get_protein", map[string]any{"name": "ARF3"})

	assert.Len(t, requireToolData[tools.ProteinRecord](t, outcome).OtherMatches, 3)
	assert.Equal(t, api.ConfidenceMedium, outcome.Confidence)
}

func TestLookupByPartOfANameWarnsAndOffersNoOrder(t *testing.T) {
	t.Parallel()

	outcome := newSampleWorkspace(t).RunTool(t, "get_protein", map[string]any{"name": "insulin", "organism": "human"})

	assert.Equal(t, api.ConfidenceLow, outcome.Confidence)
	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks[:1]), "No entry is named exactly “insulin”")
	for _, step := range outcome.NextSteps {
		assert.NotEqual(t, api.NextStepKindOrder, step.Kind)
	}
}

func TestHomologsOfCatalogEntryExcludeItselfAndRespectMinIdentity(t *testing.T) {
	t.Parallel()

	outcome := newSampleWorkspace(t).RunTool(t, "find_homologs", map[string]any{"sequence": flavodoxinAccession, "minIdentityPercent": 60})

	for _, homolog := range requireToolData[tools.HomologSearch](t, outcome).Homologs {
		assert.NotEqual(t, flavodoxinAccession, homolog.Accession)
		assert.GreaterOrEqual(t, homolog.IdentityPercent, 60)
	}
}

func TestLigandsOfReceptorKinaseSeparateItsSignalFromATP(t *testing.T) {
	t.Parallel()

	outcome := newSampleWorkspace(t).RunTool(t, "match_receptors", map[string]any{"receptor": "EGFR"})

	pairings := requireToolData[tools.ReceptorMatches](t, outcome).Pairings
	assert.Equal(t, []string{"epidermal growth factor", "ATP"}, []string{pairings[0].Ligand, pairings[1].Ligand})
	assert.Equal(t, []bool{false, true}, []bool{pairings[0].IsBindingOnly, pairings[1].IsBindingOnly})
}

func TestOnlyAnIdenticalSequenceHasItsOwnMeasurement(t *testing.T) {
	t.Parallel()
	workspace := newSampleWorkspace(t)
	for residues, expected := range map[string]string{
		henLysozyme:                  "pH 6.0 · measured for this protein",
		henLysozyme[:30]:             "pH 6.1 · likely 5.1–7.1",
		humanUbiquitin + henLysozyme: "pH 6.1 · likely 5.1–7.1",
		strings.Replace(henLysozyme, "RHG", "RLG", 1): "pH 6.1 · likely 5.1–7.1",
	} {
		outcome := workspace.RunTool(t, "predict_optimum_ph", map[string]any{"sequence": workspace.AddProtein("Lysozyme", residues)})

		assert.Equal(t, expected, outcome.Summary)
	}
}

func TestAnalysisOfPeptideOffersNoToolThatWouldRefuseIt(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := workspace.RunTool(t, "analyze_sequence", map[string]any{"sequence": workspace.AddProtein("FLAG", "DYKDDDDK")})

	assert.Equal(t, 1013.0, requireToolData[tools.SequenceAnalysis](t, outcome).MassDaltons)
	assert.Empty(t, outcome.NextSteps)
}
