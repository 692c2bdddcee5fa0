package fakemodel

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

// newStructureQuestion returns a question after a pasted sequence, seq1, with fileCount structures.
func newStructureQuestion(text string, fileCount int) Question {
	question := Question{Text: text, RawText: text, Sequences: []prompt.Sequence{{Label: "seq1", Name: "Sequence 1", Origin: tools.OriginUser}}}
	for _, stem := range []string{"trypsin", "biotin_docking"}[:fileCount] {
		question.Files = append(question.Files, prompt.File{ID: uuid.New(), Name: stem + ".pdb", Category: api.FileCategoryStructure})
		question.Sequences = append(question.Sequences, prompt.Sequence{Label: stem, Name: stem + "_A", Origin: tools.OriginUser})
	}
	return question
}

func TestStructureQuestionSelectsToolAndArguments(t *testing.T) {
	testCases := []struct {
		text              string
		fileCount         int
		expectedTool      string
		expectedArguments string
	}{
		{"Where are the pockets in this structure?", 1, "analyze_structure", `"fileId"`},
		{"What is the affinity of chains A and D?", 1, "analyze_structure", `"partnerChains":["D"]`},
		{"分析这个结构的结合口袋", 1, "analyze_structure", `"fileId"`},
		{"Find the pockets of biotin_docking.pdb", 2, "analyze_structure", `"fileId"`},
		{"Dock benzamidine into pocket 2", 1, "dock_ligand", `"pocket":2,"smiles":"NC(=N)c1ccccc1"`},
		{"Will CC(=O)O bind near Asp189 and S195?", 1, "dock_ligand", `"siteResidues":["Asp189","S195"],"smiles":"CC(=O)O"`},
		{"Dock ethanol (CCO).", 2, "dock_ligand", `"smiles":"CCO"`},
		{"Aspirin", 1, "dock_ligand", `"ligandName":"aspirin"`},
		{"把苯甲脒对接到这个结构的A链上", 1, "dock_ligand", `"chains":["A"]`},
		{"预测苯甲脒能否结合在 Asp189 附近", 1, "dock_ligand", `"ligandName":"苯甲脒","siteResidues":["Asp189"]`},
		{"Dock these two proteins", 2, "dock_proteins", `"partnerFileId"`},
		{"对接 A 链和 B 链", 1, "dock_proteins", `"partnerChains":["B"]`},
		{"Predict its 3D structure", 0, "predict_structure", `{"sequence":"seq1"}`},
		{"Use this file as a template", 1, "predict_structure", `"sequence":"seq1","templateFileId"`},
		{"预测这个序列的结构：", 0, "predict_structure", `{"sequence":"seq1"}`},
		{"Generate a three-helix backbone of 35 residues", 0, "generate_backbone", `{"helixCount":3,"helixLength":35}`},
		{"What ligands are bound in this file?", 1, "analyze_structure", `"fileId"`},
		{"How do these two proteins interact?", 2, "dock_proteins", `"partnerFileId"`},
		{"Run AlphaFold on it", 0, "predict_structure", `{"sequence":"seq1"}`},
		{"I need a de novo four-helix bundle", 0, "generate_backbone", `{"helixCount":4}`},
		{"从头设计一个蛋白", 0, "generate_backbone", `{}`},
		{"Build a four-helix bundle, 120 residues in total", 0, "generate_backbone", `{"helixCount":4,"helixLength":30}`},
		{"Design a dimeric coiled coil", 0, "generate_backbone", `{"helixCount":2}`},
		{"生成一个蛋白骨架", 0, "generate_backbone", `{}`},
		{"Design sequence variants for trypsin.pdb", 1, "design_sequence", `"structureFileId"`},
		{"为 trypsin.pdb 设计序列变体", 1, "design_sequence", `"structureFileId"`},
		{"Design a sequence for this backbone", 1, "design_sequence", `"structureFileId"`},
		{"为这个结构设计更可溶的序列", 1, "design_sequence", `"goal":"solubility"`},
	}
	for _, testCase := range testCases {
		t.Run(testCase.text, func(t *testing.T) {
			question := newStructureQuestion(testCase.text, testCase.fileCount)

			intents := selectIntents(listStructureIntents(), question)

			require.Len(t, intents, 1)
			assert.Equal(t, testCase.expectedTool, intents[0].Tool)
			arguments, hasInput := intents[0].BuildArguments(question)
			require.True(t, hasInput)
			actual, err := json.Marshal(arguments)
			require.NoError(t, err)
			assert.Contains(t, string(actual), testCase.expectedArguments)
		})
	}
}

func TestStructureQuestionWithoutAttachmentAsksForOne(t *testing.T) {
	for _, text := range []string{"Find the pockets", "Dock biotin", "Does aspirin bind this protein?", "Run protein–protein docking"} {
		question := newStructureQuestion(text, 0)

		intents := selectIntents(listStructureIntents(), question)

		require.Len(t, intents, 1, text)
		_, hasInput := intents[0].BuildArguments(question)
		assert.False(t, hasInput, text)
		assert.Contains(t, intents[0].MissingInput.English, "PDB or mmCIF file", text)
	}
}

func TestSequenceQuestionSelectsNoStructureTool(t *testing.T) {
	for _, text := range []string{
		"Predict the solubility of this structure",
		"预测这个结构的溶解性",
		"Design mutations for this sequence",
		"Suggest mutations to stabilise this structure",
		"Analyse the sequence of Coiled-coil dimer",
	} {
		assert.Empty(t, selectIntents(listStructureIntents(), newStructureQuestion(text, 1)), text)
	}
}

func TestFollowUpFindsFileThatToolSaved(t *testing.T) {
	expected := tools.SavedStructure{FileID: uuid.NewString(), FileName: "APPI_model.pdb"}
	output, err := json.Marshal(tools.StructurePrediction{Model: &tools.HomologyModel{File: expected}})
	require.NoError(t, err)
	question := newStructureQuestion("Find the pockets of APPI_model.pdb", 1)
	question.EarlierResults = []prompt.ToolResult{{Tool: "predict_structure", Output: output}}

	files, _ := findStructureFiles(question)

	assert.Equal(t, expected, files[0])
}
