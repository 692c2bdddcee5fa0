package fakemodel_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/tools"
)

func TestFollowUpUsesTheNamedOrElseTheNewestSequence(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.AddProtein("AmyA", basicProtein)
	conversation.AddProtein("LipB", acidicProtein)

	assertRequestedCalls(t, conversation, map[string]string{
		"Is amyA soluble?":             "predict_solubility[sequence:seq1]",
		"Predict the solubility again": "predict_solubility[sequence:seq2]",
	})
}

func TestFollowUpLooksUpOnlyAProteinThatWasNotPasted(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.Ask(t, "Analyse my lysozyme: "+basicProtein)

	assertRequestedCalls(t, conversation, map[string]string{
		"预测溶菌酶的溶解性":                              "predict_solubility[sequence:seq1]",
		"Will luciferase be soluble in E. coli?": "get_protein[name:luciferase]",
		"Draft an experiment plan for EGFR":      "get_protein[name:EGFR]",
	})
}

func TestOrdinalRefersToTheLatestList(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.AddTurn(t, "Find amylases", newToolResult(t, "search_proteins", tools.ProteinMatches{Proteins: []tools.ProteinMatch{
		{ProteinSummary: tools.ProteinSummary{Accession: "P06278"}}, {ProteinSummary: tools.ProteinSummary{Accession: "P04746"}},
	}}))

	assertRequestedCalls(t, conversation, map[string]string{
		"第一个的详细信息":                   "get_protein[name:P06278]",
		"Is the second one soluble?": "predict_solubility[sequence:P04746]",
	})
}

func TestEllipsisRepeatsTheEarlierRequest(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.AddTurn(t, "Which receptors bind serotonin?", newToolResult(t, "match_receptors", tools.ReceptorMatches{}))

	assertRequestedCalls(t, conversation, map[string]string{
		"What about dopamine?": "match_receptors[ligand:dopamine]",
		"多巴胺呢？":                "match_receptors[ligand:dopamine]",
		"And in mouse?":        "match_receptors[ligand:serotonin organism:mouse]",
	})
}

func TestUnrelatedMessageDoesNotRepeatTheEarlierRequest(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.Ask(t, "Is this soluble? "+basicProtein)

	for _, question := range []string{"Thanks, I will try that", "And what is the weather like?"} {
		assert.Empty(t, conversation.RequestFirstReply(t, question).ToolCalls, question)
	}
}

func TestSuppliedInputContinuesTheRequestThatLackedIt(t *testing.T) {
	t.Parallel()
	for _, question := range []string{"Can you predict solubility?", "能预测溶解性吗？"} {
		conversation := newConversation(nil)
		conversation.Ask(t, question)

		assertRequestedCalls(t, conversation, map[string]string{basicProtein: "predict_solubility[sequence:seq1]"})
	}
}

func TestDockingCollectsItsInputsOverSeveralTurns(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	fileID := addStructure(t, conversation, "bpti.pdb")
	conversation.Ask(t, "I want to dock a small molecule")
	conversation.Ask(t, "Here it is", fileID)

	reply := conversation.RequestFirstReply(t, "CCO")

	assert.Equal(t, "dock_ligand[fileId:FILE1 smiles:CCO]", formatRequestedCalls(t, reply, fileID))
}

func TestFollowUpFindsFileThatToolSaved(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	model := tools.SavedStructure{FileID: uuid.NewString(), FileName: "APPI_model.pdb"}
	result := newToolResult(t, "predict_structure", tools.StructurePrediction{Model: &tools.HomologyModel{File: model}})
	conversation.AddTurn(t, "Use this as a template", result, addStructure(t, conversation, "bpti.pdb"))

	reply := conversation.RequestFirstReply(t, "Find the pockets of APPI_model.pdb")

	assert.Equal(t, "analyze_structure[fileId:FILE1]", formatRequestedCalls(t, reply, model.FileID))
}
