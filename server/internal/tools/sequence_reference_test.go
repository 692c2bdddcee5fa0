package tools_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

func TestResolveSequenceAcceptsLabelsAndFileRecords(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	workspace.AddProtein("Pasted", "MKVLW")
	fileID := workspace.AddFile(t, "pair.fasta", []byte(">light\nMEELF\n>heavy\nMQQPF\n"))

	for reference, expected := range map[string]string{"SEQ1": "MKVLW", fileID: "MEELF", fileID + ":heavy": "MQQPF", fileID + ":2": "MQQPF"} {
		sequence, err := workspace.ResolveSequence(t.Context(), reference)

		require.NoError(t, err)
		assert.Equal(t, expected, sequence.Residues, reference)
	}
}

func TestResolveSequenceSelectsAChain(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	fileID := workspace.AddFile(t, "pair.pdb", []byte(""+
		"ATOM      1  CA  MET A   1       0.000   0.000   0.000  1.00  0.00           C\n"+
		"ATOM      2  CA  TRP B   1       9.000   0.000   0.000  1.00  0.00           C\n"))

	sequence, err := workspace.ResolveSequence(t.Context(), fileID+":B")

	require.NoError(t, err)
	assert.Equal(t, "W", sequence.Residues)
}

func TestResolveSequenceNamesTheCauseOfAFileFailure(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	for reference, expected := range map[string]error{
		uuid.NewString(): tools.ErrUnknownFile,
		workspace.AddFile(t, "a.fasta", []byte(">a\nMEELF")) + ":2": tools.ErrUnknownRecord,
		workspace.AddFile(t, "b.fasta", []byte(">b\nME?LF")):        tools.ErrUnreadableFile,
		workspace.AddFile(t, "c.csv", []byte("a,b")):                tools.ErrNoFileSequence,
	} {
		_, err := workspace.ResolveSequence(t.Context(), reference)

		assert.ErrorIs(t, err, expected)
	}
}

func TestLabelsAreStableAcrossTurns(t *testing.T) {
	t.Parallel()
	firstTurn, secondTurn := toolstest.NewWorkspace(), toolstest.NewWorkspace()
	for _, residues := range []string{"MKV", "MEE", "MKV"} {
		firstTurn.AddProtein("", residues)
	}

	secondTurn.RestoreSequences(firstTurn.ListLabeledSequences())

	assert.Equal(t, firstTurn.Sequences, secondTurn.Sequences)
	assert.Equal(t, "seq2", secondTurn.AddProtein("", "MEE"))
	assert.Equal(t, "seq3", secondTurn.AddProtein("", "MQQ"))
}

func TestGeneNameIsNotASequenceReference(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t, formatEntry("X1", "Ubiquitin", humanUbiquitin, "GN   Name=UBB;")))

	outcome := workspace.RunTool(t, "analyze_sequence", map[string]any{"sequence": "UBB"})

	assertInvalidInput(t, outcome, tools.ErrUnknownSequence)
}
