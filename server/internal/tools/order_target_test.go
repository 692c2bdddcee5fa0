package tools_test

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

func TestOrderOfPrecursorCarriesItsMatureChain(t *testing.T) {
	t.Parallel()
	proteins := openCatalog(t, lysozymeEntry)
	expected := &api.NamedSequence{Name: "Lysozyme C P00698, mature chain 19–147", Sequence: henLysozyme, SeqType: api.SeqTypeProtein}
	for toolName, argumentName := range map[string]string{
		"get_protein": "name", "analyze_sequence": "sequence", "predict_solubility": "sequence", "predict_optimum_ph": "sequence",
	} {
		outcome := newCatalogWorkspace(proteins).RunTool(t, toolName, map[string]any{argumentName: "P00698"})

		assert.Equal(t, expected, findOrderTarget(outcome), toolName)
		assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "order its mature chain, residues 19–147", toolName)
	}
}

func TestOrderOfPrecursorMutantStatesItsNumbering(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t, lysozymeEntry))
	require.NoError(t, predictVariants(t, workspace, "P00698", "E53Q").Err)

	outcome := workspace.RunTool(t, "analyze_sequence", map[string]any{"sequence": "seq2"})

	assert.Equal(t, &api.NamedSequence{
		Name:     "Lysozyme C P00698 E53Q, mature chain 19–147 (precursor numbering)",
		Sequence: henLysozyme[:34] + "Q" + henLysozyme[35:],
		SeqType:  api.SeqTypeProtein,
	}, findOrderTarget(outcome))
}

func TestPrecursorMutantIsShownAsItsMatureChain(t *testing.T) {
	t.Parallel()

	outcome := predictVariants(t, newCatalogWorkspace(openCatalog(t, lysozymeEntry)), "P00698", "E53Q")

	shown := blocks.Filter[api.SequenceBlock](outcome.Blocks)[0].Content
	assert.Equal(t, henLysozyme[:34]+"Q"+henLysozyme[35:], shown.Sequence)
	assert.Equal(t, []api.SequenceRange{{Start: 35, End: 35}}, shown.Highlights)
	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks),
		"Positions count from Met1 of Lysozyme C precursor P00698. For the mature chain’s own numbering, subtract 18.")
}

func TestMutantOfSignalPeptideIsNotOfferedForOrder(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t, lysozymeEntry))

	prediction := predictVariants(t, workspace, "P00698", "L4A")
	analysis := workspace.RunTool(t, "analyze_sequence", map[string]any{"sequence": "seq2"})

	require.NoError(t, analysis.Err)
	assert.Nil(t, findOrderTarget(analysis))
	assert.Contains(t, blocks.FormatMarkdown(prediction.Blocks), "residues 19–147, would not carry it")
}

func TestRankingSparesResiduesOutsideTheMatureChain(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t, formatEntry("X1", "Test", lysozymePrecursor, "FT   CHAIN 19..146")))

	ranking := readRankingFile(t, workspace, rankForStability(t, workspace, "X1", ""))

	assert.NotRegexp(t, `\n(G18|L147)[A-Z],`, ranking)
	assert.Contains(t, ranking, "\nK19A,")
	assert.Contains(t, ranking, "\nR146A,")
}

func TestOrderWithoutPropeptideWarnsAboutFolding(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t, formatEntry("X1", "Test", lysozymePrecursor, "FT   PROPEP 1..18")))

	outcome := workspace.RunTool(t, "get_protein", map[string]any{"name": "X1"})

	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "need their propeptide to fold")
}

func TestEntryWithoutOneClearChainExplainsWhyAndOffersNoOrder(t *testing.T) {
	t.Parallel()
	for expectedNote, entry := range map[string]string{
		"residues 25–54 (Insulin B chain), 90–110 (Insulin A chain)": insulinEntry,
		"cleavage site is not known":                                 formatEntry("X1", "Insulin", insulinPrecursor, "FT   SIGNAL 1..?"),
		"only a fragment":                                            formatEntry("X1", "Insulin", insulinPrecursor, "DE   Flags: Fragment;"),
		"may include a signal peptide":                               ">sp|X1|TEST Insulin\n" + insulinPrecursor,
	} {
		t.Run(expectedNote, func(t *testing.T) {
			outcome := newCatalogWorkspace(openCatalog(t, entry)).RunTool(t, "get_protein", map[string]any{"name": "Insulin"})

			assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), expectedNote)
			assert.Nil(t, findOrderTarget(outcome))
		})
	}
}

func TestLookupShowsEachMatureChainAboveThePrecursor(t *testing.T) {
	t.Parallel()

	outcome := newCatalogWorkspace(openCatalog(t, insulinEntry)).RunTool(t, "get_protein", map[string]any{"name": "P01308"})

	var actual []string
	for _, block := range blocks.Filter[api.SequenceBlock](outcome.Blocks) {
		actual = append(actual, block.Content.Name+": "+block.Content.Sequence)
	}
	assert.Equal(t, []string{
		"Insulin B chain P01308 25–54: FVNQHLCGSHLVEALYLVCGERGFFYTPKT",
		"Insulin A chain P01308 90–110: GIVEQCCTSICSLYQLENYCN",
		"Insulin precursor P01308: " + insulinPrecursor,
	}, actual)
}

func TestLaterTurnStillOrdersTheMatureChain(t *testing.T) {
	t.Parallel()
	firstTurn, secondTurn := newCatalogWorkspace(openCatalog(t, lysozymeEntry)), toolstest.NewWorkspace()
	precursor, err := firstTurn.ResolveSequence(t.Context(), "P00698")
	require.NoError(t, err)
	encoded, err := json.Marshal(firstTurn.ListLabeledSequences())
	require.NoError(t, err)
	var stored []tools.Sequence
	require.NoError(t, json.Unmarshal(encoded, &stored))
	secondTurn.RestoreSequences(stored)

	outcome := secondTurn.RunTool(t, "analyze_sequence", map[string]any{"sequence": precursor.Label})

	assert.Equal(t, henLysozyme, findOrderTarget(outcome).Sequence)
}

func TestOrderOfStructureChainNamesItsFileAndWarns(t *testing.T) {
	t.Parallel()
	for _, toolName := range []string{"analyze_sequence", "predict_solubility"} {
		workspace := toolstest.NewWorkspace()

		outcome := workspace.RunTool(t, toolName, map[string]any{"sequence": addSampleStructure(t, workspace, samplestructures.BPTI)})

		assert.Equal(t, "bpti_I, construct from bpti.pdb", findOrderTarget(outcome).Name, toolName)
		assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "The construct in bpti.pdb may carry tags", toolName)
	}
}

func TestStructureAnalysisNamesTheFileOfEachChainAndWarns(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := workspace.RunTool(t, "analyze_structure", map[string]any{"fileId": addSampleStructure(t, workspace, samplestructures.BPTI)})

	assert.Equal(t, "bpti_I, construct from bpti.pdb", blocks.Filter[api.SequenceBlock](outcome.Blocks)[0].Content.Name)
	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "The construct in bpti.pdb may carry tags")
}

func TestSecondToolOfATurnDoesNotRepeatTheWarning(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	arguments := map[string]any{"sequence": addSampleStructure(t, workspace, samplestructures.BPTI)}

	first, second := workspace.RunTool(t, "analyze_sequence", arguments), workspace.RunTool(t, "predict_solubility", arguments)

	assert.Equal(t, 1, strings.Count(blocks.FormatMarkdown(slices.Concat(first.Blocks, second.Blocks)), "may carry tags"))
}

func TestChainWithUnidentifiedResiduesIsNotOfferedForOrder(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := workspace.RunTool(t, "analyze_sequence", map[string]any{"sequence": addGappedInhibitor(t, workspace)})

	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "each X is a residue that gapped.pdb does not identify")
	assert.Nil(t, findOrderTarget(outcome))
}

func TestOrderOfFASTARecordIsUnchanged(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := workspace.RunTool(t, "analyze_sequence", map[string]any{"sequence": workspace.AddFile(t, "a.fasta", []byte(">lyz\n"+henLysozyme))})

	assert.Equal(t, &api.NamedSequence{Name: "lyz", Sequence: henLysozyme, SeqType: api.SeqTypeProtein}, findOrderTarget(outcome))
	assert.Empty(t, blocks.Filter[api.ParagraphBlock](outcome.Blocks))
}

func TestOfferOrderNeedsALabeledProteinThatTheLabAccepts(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	gene := workspace.LabelSequence(tools.Sequence{Residues: strings.Repeat("ATGGCC", 20), Type: api.SeqTypeDNA})
	for label, expectedStepCount := range map[string]int{
		workspace.AddProtein("Shortest", strings.Repeat("K", 30)):   1,
		workspace.AddProtein("Longest", strings.Repeat("K", 3000)):  1,
		workspace.AddProtein("Too short", strings.Repeat("K", 29)):  0,
		workspace.AddProtein("Too long", strings.Repeat("K", 3001)): 0,
		gene.Label: 0,
		"seq99":    0,
	} {
		assert.Len(t, workspace.OfferOrder(label).NextSteps, expectedStepCount, label)
	}
}

func TestShortenedOrderNameEndsWithAnEllipsis(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	label := workspace.AddProtein(strings.Repeat("酶", 61), henLysozyme)

	steps := workspace.OfferOrder(label).NextSteps

	require.Len(t, steps, 1)
	assert.Equal(t, strings.Repeat("酶", 59)+"…", steps[0].Sequence.Name)
}
