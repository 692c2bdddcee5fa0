package tools_test

import (
	"bytes"
	"fmt"
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplecatalog/catalogtest"
	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/database/databasetest"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

const (
	humanUbiquitin = "MQIFVKTLTGKTITLEVEPSDTIENVKAKIQDKEGIPPDQQRLIFAGKQLEDGRTLSDYNIQKESTLHLVLRLRGG"
	henLysozyme    = "KVFGRCELAAAMKRHGLDNYRGYSLGNWVCAAKFESNFNTQATNRNTDGSTDYGILQINSRWWCNDGRTPGSRNLCNIPCSALLSSDITASVNCAKKIVS" +
		"DGNGMNAWVAWRNRCKGTDVQAWIRGCRL"
	lysozymePrecursor = "MRSLLILVLCFLPLAALG" + henLysozyme
	insulinPrecursor  = "MALWMRLLPLLALLALWGPDPAAAFVNQHLCGSHLVEALYLVCGERGFFYTPKTRREAEDLQVGQVELGGGPGAGSLQPLALEGSLQKRGIVEQCCTSICSLYQLENYCN"
	// kunitzDomain is the protease inhibitor domain of the human amyloid precursor protein, a homolog of BPTI.
	kunitzDomain = "VREVCSEQAETGPCRAMISRWYFDVTEGKCAPFFYGGCGGNRNNFDTEEYCMAVCGSA"
)

var (
	bothLanguages = []api.Language{api.LanguageEn, api.LanguageZh}

	lysozymeEntry = formatEntry("P00698", "Lysozyme C", lysozymePrecursor,
		"CC   -!- BIOPHYSICOCHEMICAL PROPERTIES: Optimum pH is 6.", "FT   SIGNAL 1..18", "FT   CHAIN 19..147", "FT   ACT_SITE 53", "FT   BINDING 119")
	insulinEntry = formatEntry("P01308", "Insulin", insulinPrecursor, "FT   SIGNAL 1..24",
		"FT   PEPTIDE 25 54 Insulin B chain.", "FT   PROPEP 57..87", "FT   PEPTIDE 90 110 Insulin A chain.")
)

// formatEntry returns a UniProtKB flat file entry with further annotationLines.
func formatEntry(accession, name, residues string, annotationLines ...string) string {
	return fmt.Sprintf("ID   TEST Reviewed; %d AA.\nAC   %s;\nDE   RecName: Full=%s;\n%s\n     %s\n//\n",
		len(residues), accession, name, strings.Join(annotationLines, "\n"), residues)
}

func openCatalog(t *testing.T, entries ...string) *catalog.Service {
	t.Helper()
	db := databasetest.Open(t)
	_, err := catalog.ImportEntries(t.Context(), db, strings.NewReader(strings.Join(entries, "")), func(int) {})
	require.NoError(t, err)
	return catalog.NewService(db)
}

func newCatalogWorkspace(proteins *catalog.Service) *toolstest.Workspace {
	workspace := toolstest.NewWorkspace()
	workspace.Catalog = proteins
	return workspace
}

func newEmptyCatalogWorkspace(t *testing.T) *toolstest.Workspace {
	t.Helper()
	return newCatalogWorkspace(catalogtest.OpenEmpty(t))
}

func newSampleWorkspace(t *testing.T) *toolstest.Workspace {
	t.Helper()
	return newCatalogWorkspace(catalogtest.OpenSample(t))
}

func addSampleStructure(t *testing.T, workspace *toolstest.Workspace, sample samplestructures.Sample) string {
	t.Helper()
	return workspace.AddFile(t, string(sample), sample.MustRead())
}

func addStructure(t *testing.T, workspace *toolstest.Workspace, name string, content *structure.Structure) string {
	t.Helper()
	text, err := structure.FormatPDB(content)
	require.NoError(t, err)
	return workspace.AddFile(t, name, text)
}

// addGappedInhibitor adds BPTI without residues 25 to 28 and without a declared sequence.
func addGappedInhibitor(t *testing.T, workspace *toolstest.Workspace) string {
	t.Helper()
	inhibitor := samplestructures.BPTI.MustParse()
	inhibitor.Chains[0].Residues = slices.Delete(inhibitor.Chains[0].Residues, 24, 28)
	return addStructure(t, workspace, "gapped.pdb", inhibitor)
}

func predictVariants(t *testing.T, workspace *toolstest.Workspace, reference string, variants ...string) toolstest.Outcome {
	t.Helper()
	return workspace.RunTool(t, "predict_activity", map[string]any{"sequence": reference, "variants": variants})
}

func rankForStability(t *testing.T, workspace *toolstest.Workspace, reference, alignmentFileID string) toolstest.Outcome {
	t.Helper()
	return workspace.RunTool(t, "rank_mutations", map[string]any{"sequence": reference, "goal": "stability", "alignmentFileId": alignmentFileID})
}

func requireToolData[Data any](t *testing.T, outcome toolstest.Outcome) Data {
	t.Helper()
	require.NoError(t, outcome.Err)
	data, isExpectedType := outcome.Data.(Data)
	require.True(t, isExpectedType, "data is %#v", outcome.Data)
	return data
}

func readRankingFile(t *testing.T, workspace *toolstest.Workspace, outcome toolstest.Outcome) string {
	t.Helper()
	files := blocks.Filter[api.FileBlock](outcome.Blocks)
	require.Len(t, files, 1)
	return string(workspace.Drive.GetContent(files[0].Content.ID))
}

func readSavedStructure(t *testing.T, workspace *toolstest.Workspace, outcome toolstest.Outcome) *structure.Structure {
	t.Helper()
	require.NoError(t, outcome.Err)
	files := blocks.Filter[api.FileBlock](outcome.Blocks)
	require.Len(t, files, 1)
	saved, err := structure.Read(bytes.NewReader(workspace.Drive.GetContent(files[0].Content.ID)), math.MaxInt)
	require.NoError(t, err)
	return saved
}

func assertInvalidInput(t *testing.T, outcome toolstest.Outcome, expected error) {
	t.Helper()
	assert.ErrorIs(t, outcome.Err, expected)
	assert.True(t, tools.IsInvalidInput(outcome.Err), "%v is not classified as invalid input", outcome.Err)
}

func findOrderTarget(outcome toolstest.Outcome) *api.NamedSequence {
	index := slices.IndexFunc(outcome.NextSteps, func(step api.NextStep) bool { return step.Kind == api.NextStepKindOrder })
	if index < 0 {
		return nil
	}
	return outcome.NextSteps[index].Sequence
}
