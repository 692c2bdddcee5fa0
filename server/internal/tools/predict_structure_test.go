package tools_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/programs"
	"foldwell/server/internal/programs/programstest"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

func predictKunitzDomain(t *testing.T, workspace *toolstest.Workspace, templateFileID string) toolstest.Outcome {
	t.Helper()
	outcome := workspace.RunTool(t, "predict_structure", map[string]any{"sequence": workspace.AddProtein("APPI", kunitzDomain), "templateFileId": templateFileID})
	require.NoError(t, outcome.Err)
	return outcome
}

func TestPredictStructureBuildsModelInNumberingOfSequence(t *testing.T) {
	programstest.SkipUnlessInstalled(t, programs.ProMod3)
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := predictKunitzDomain(t, workspace, addSampleStructure(t, workspace, samplestructures.BPTI))

	model, summary := readSavedStructure(t, workspace, outcome).Chains[0], outcome.Data.(tools.StructurePrediction).Model
	assert.Equal(t, kunitzDomain[summary.FirstResidue-1:summary.LastResidue], model.Sequence())
	assert.Equal(t, summary.FirstResidue, model.Residues[0].Number)
	templateTrace := samplestructures.BPTI.MustParse().Chains[0].Traces()[0][summary.FirstResidue-1:]
	assert.Less(t, structure.ComputeRMSD(model.Traces()[0], templateTrace), 1.0)
}

func TestPredictStructureWithoutTemplateSaysThatNoModelWasBuilt(t *testing.T) {
	t.Parallel()
	outcome := predictKunitzDomain(t, toolstest.NewWorkspace(), "")

	assert.Regexp(t, `^No 3D model\. About \d+% helix`, outcome.Summary)
	assert.Empty(t, blocks.Filter[api.FileBlock](outcome.Blocks))
	assert.Len(t, blocks.Filter[api.ChartBlock](outcome.Blocks)[0].Content.Values, len(kunitzDomain))
}

func TestPredictStructureRefusesDistantTemplate(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := predictKunitzDomain(t, workspace, addSampleStructure(t, workspace, samplestructures.Trypsin))

	assert.Contains(t, outcome.Data.(tools.StructurePrediction).NoModelReason, "trypsin.pdb is too distant")
}

func TestPredictStructureWithoutProMod3NamesItAndOffersConsultation(t *testing.T) {
	programstest.HidePrograms(t)
	workspace := toolstest.NewWorkspace()

	outcome := predictKunitzDomain(t, workspace, addSampleStructure(t, workspace, samplestructures.BPTI))

	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "ProMod3 is not installed")
	assert.Equal(t, api.NextStepKindConsult, outcome.NextSteps[1].Kind)
}
