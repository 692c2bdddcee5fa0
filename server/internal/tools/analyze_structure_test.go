package tools_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

// analyzePeptideComplex analyzes one protease subunit with the C-terminal strand of the other.
func analyzePeptideComplex(t *testing.T, title string) toolstest.Outcome {
	t.Helper()
	workspace, chains := toolstest.NewWorkspace(), samplestructures.HIVProtease.MustParse().Chains
	chains[1].Residues = chains[1].Residues[93:]
	fileID := addStructure(t, workspace, "complex.pdb", &structure.Structure{Title: title, Chains: chains})
	outcome := workspace.RunTool(t, "analyze_structure", map[string]any{"fileId": fileID})
	require.NoError(t, outcome.Err)
	return outcome
}

func TestAnalyzeStructureFindsSpecificityPocketAndDisulfidesOfTrypsin(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := workspace.RunTool(t, "analyze_structure", map[string]any{"fileId": addSampleStructure(t, workspace, samplestructures.Trypsin)})

	require.NoError(t, outcome.Err)
	analysis := outcome.Data.(tools.StructureAnalysis)
	assert.Subset(t, analysis.Pockets[0].Residues, []string{"Ser190", "Trp215", "Gly216"})
	assert.Len(t, analysis.Disulfides, 6)
	assert.Contains(t, analysis.Disulfides, "Cys42–Cys58")
	assert.Nil(t, analysis.Interface)
}

func TestAnalyzeStructureNamesLigandInPocket(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := workspace.RunTool(t, "analyze_structure", map[string]any{"fileId": addSampleStructure(t, workspace, samplestructures.HIVProtease)})

	require.NoError(t, outcome.Err)
	assert.Equal(t, []string{"478"}, outcome.Data.(tools.StructureAnalysis).Pockets[0].Ligands)
	assert.Equal(t, "2 chains, 198 residues, 1 pocket", outcome.Summary)
}

func TestAnalyzeStructureEstimatesAffinityOfSuppliedComplex(t *testing.T) {
	t.Parallel()
	outcome := analyzePeptideComplex(t, "PEPTIDE COMPLEX")

	assert.Regexp(t, `Estimated Kd, 25 °C \| ≈ \d+ [µn]M`, blocks.FormatMarkdown(outcome.Blocks))
	assert.Contains(t, outcome.Card.Method, "PRODIGY")
}

func TestAnalyzeStructureGivesNoAffinityForDockedPose(t *testing.T) {
	t.Parallel()
	outcome := analyzePeptideComplex(t, "FOLDWELL CANDIDATE DOCKED POSES")

	assert.Zero(t, outcome.Data.(tools.StructureAnalysis).Interface.FreeEnergy)
	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "this arrangement was computed, not observed")
}

func TestAnalyzeStructureScoresHomodimerOnlyWhenItsChainsAreNamed(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	fileID := addSampleStructure(t, workspace, samplestructures.HIVProtease)

	unnamed := workspace.RunTool(t, "analyze_structure", map[string]any{"fileId": fileID})
	named := workspace.RunTool(t, "analyze_structure", map[string]any{"fileId": fileID, "partnerChains": []string{"B"}})

	assert.Equal(t, "identical_chains", unnamed.Data.(tools.StructureAnalysis).Interface.NoAffinityReason)
	assert.Negative(t, named.Data.(tools.StructureAnalysis).Interface.FreeEnergy)
}

func TestAnalyzeStructureRefusesPartnersThatDoNotTouch(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	chains := slices.Concat(samplestructures.Trypsin.MustParse().Chains, samplestructures.BPTI.MustParse().Chains)
	fileID := addStructure(t, workspace, "apart.pdb", &structure.Structure{Chains: chains})

	outcome := workspace.RunTool(t, "analyze_structure", map[string]any{"fileId": fileID, "partnerChains": []string{"I"}})

	assertInvalidInput(t, outcome, tools.ErrNoInterface)
}

func TestAnalyzeStructureTranslatesExperimentalMethod(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	workspace.Language = api.LanguageZh

	outcome := workspace.RunTool(t, "analyze_structure", map[string]any{"fileId": addSampleStructure(t, workspace, samplestructures.Trypsin)})

	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "X 射线衍射")
}
