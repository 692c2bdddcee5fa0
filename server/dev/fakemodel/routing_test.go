package fakemodel_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/locale"
)

func TestStarterQuestionSelectsToolAndArguments(t *testing.T) {
	t.Parallel()
	assertRequestedCalls(t, newConversation(nil), map[string]string{
		"Analyse E. coli flavodoxin:\n>FldA\n" + acidicProtein: "analyze_sequence[sequence:seq1]",
		"分析大肠杆菌黄素氧还蛋白：\n>FldA\n" + acidicProtein:               "analyze_sequence[sequence:seq1]",
		"Find flavonol synthases from plants":                  "search_proteins[keywords:flavonol synthases organism:plants]",
		"查找植物来源的黄酮醇合酶":                                         "search_proteins[keywords:flavonol synthase organism:plants]",
		"Which mutations would stabilise flavodoxin P0A3E0?":   "rank_mutations[goal:stability sequence:P0A3E0]",
		"哪些突变能提高黄素氧还蛋白 P0A3E0 的稳定性？":                           "rank_mutations[goal:stability sequence:P0A3E0]",
		"Which receptors bind serotonin?":                      "match_receptors[ligand:serotonin]",
		"血清素的受体有哪些？":                                           "match_receptors[ligand:serotonin]",
	})
}

func TestCatalogQuestionSelectsToolAndArguments(t *testing.T) {
	t.Parallel()
	assertRequestedCalls(t, newConversation(nil), map[string]string{
		"ABL1":                               "get_protein[name:ABL1]",
		"What does A2M do?":                  "get_protein[name:A2M]",
		"What do we know about p53?":         "get_protein[name:p53]",
		"介绍一下人血红蛋白":                          "get_protein[name:hemoglobin organism:human]",
		"Which signalling pathway has EGFR?": "get_protein[name:EGFR section:pathways]",
		"Which bacteria produce amylase?":    "search_proteins[keywords:amylase organism:bacteria]",
		"查找植物来源的漆黄素合酶":                       "search_proteins[keywords:漆黄素合酶 organism:plants]",
		"Find EC 3.2.1 enzymes, pH below 6":  "search_proteins[ecNumber:3.2.1 maxOptimumPh:6]",
		"Find lipases that work at 60-70 °C": "search_proteins[keywords:lipases maxOptimumCelsius:70 minOptimumCelsius:60]",
		"I need a thermostable xylanase":     "search_proteins[keywords:xylanase minOptimumCelsius:55]",
		"类黄酮生物合成通路有哪些蛋白？":                    "search_proteins[pathway:flavonoid biosynthesis]",
		"有没有人源的跨膜蛋白？":                        "search_proteins[isMembrane:true organism:human]",
		"What does HTR1A bind?":              "match_receptors[receptor:HTR1A]",
	})
}

func TestReceptorOfPairIsFoundInEitherOrder(t *testing.T) {
	t.Parallel()
	assertRequestedCalls(t, newConversation(nil), map[string]string{
		"Does EGFR bind EGF?":             "match_receptors[ligand:EGF receptor:EGFR]",
		"EGF 能和 EGFR 结合吗？":                "match_receptors[ligand:EGF receptor:EGFR]",
		"Is serotonin a ligand of HTR2A?": "match_receptors[ligand:serotonin receptor:HTR2A]",
		"Does heme bind to hemoglobin?":   "match_receptors[ligand:heme receptor:hemoglobin]",
	})
}

func TestSequenceQuestionSelectsToolAndArguments(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.AddProtein("AmyA", basicProtein)

	assertRequestedCalls(t, conversation, map[string]string{
		"How do I purify it?":               "analyze_sequence[sequence:seq1]",
		"Any idea what it does?":            "find_homologs[sequence:seq1]",
		"Solubility in BL21?":               "predict_solubility[sequence:seq1]",
		"估算一下 kcat 和最适 pH":                  "predict_kcat[sequence:seq1] predict_optimum_ph[sequence:seq1]",
		"How can I make it survive 70 °C?":  "rank_mutations[goal:stability sequence:seq1]",
		"怎样才能让它的催化效率更高？":                    "rank_mutations[goal:activity sequence:seq1]",
		"It aggregates. How do I fix that?": "rank_mutations[goal:solubility sequence:seq1]",
		"Stabilise it, keep Y9, 50-52":      "rank_mutations[goal:stability keptPositions:[9 50 51 52] sequence:seq1]",
		"让它更耐热，保留第 9 位和第 50 位":              "rank_mutations[goal:stability keptPositions:[9 50] sequence:seq1]",
		"K2R 和 S4A 会影响酶活吗？":                 "predict_activity[sequence:seq1 variants:[K2R S4A]]",
		"如果把 K2 换成 R 会怎样":                   "predict_activity[sequence:seq1 variants:[K2R]]",
		"How much of it is helix?":          "predict_structure[sequence:seq1]",
		"Combine the best mutations":        "design_sequence[goal:stability sequence:seq1]",
		"Run AlphaFold on it":               "predict_structure[sequence:seq1]",
		"能预测一下三维结构吗":                        "predict_structure[sequence:seq1]",
	})
}

func TestBackboneQuestionGivesHelixCountAndLength(t *testing.T) {
	t.Parallel()
	assertRequestedCalls(t, newConversation(nil), map[string]string{
		"Generate a three-helix backbone of 35 residues":   "generate_backbone[helixCount:3 helixLength:35]",
		"Build a four-helix bundle, 120 residues in total": "generate_backbone[helixCount:4 helixLength:30]",
		"Design a dimeric coiled coil":                     "generate_backbone[helixCount:2]",
		"从头设计一个蛋白":                                         "generate_backbone[]",
	})
}

func TestQuestionWithOneStructureSelectsToolAndArguments(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.AddProtein("AmyA", basicProtein)

	assertRequestedCalls(t, conversation, map[string]string{
		"看看这个文件":                                   "analyze_structure[fileId:FILE1]",
		"What ligands are bound in this file?":     "analyze_structure[fileId:FILE1]",
		"What is the affinity of chains A and D?":  "analyze_structure[chains:[A] fileId:FILE1 partnerChains:[D]]",
		"Dock ethanol (CCO) into pocket 2.":        "dock_ligand[fileId:FILE1 pocket:2 smiles:CCO]",
		"Will CC(=O)O bind near Asp189 and S195?":  "dock_ligand[fileId:FILE1 siteResidues:[Asp189 S195] smiles:CC(=O)O]",
		"把苯甲脒对接到这个结构的A链上":                          "dock_ligand[chains:[A] fileId:FILE1 ligandName:苯甲脒 smiles:NC(=N)c1ccccc1]",
		"对接 A 链和 B 链":                              "dock_proteins[partnerChains:[B] partnerFileId:FILE1 receptorChains:[A] receptorFileId:FILE1]",
		"Use this file as a template":              "predict_structure[sequence:seq1 templateFileId:FILE1]",
		"为这个结构设计更可溶的序列":                            "design_sequence[goal:solubility sequence:seq2 structureFileId:FILE1]",
		"Predict the solubility of this structure": "predict_solubility[sequence:seq2]",
		"Design mutations for this structure":      "rank_mutations[goal:stability sequence:seq2]",
	}, addStructure(t, conversation, "bpti.pdb"))
}

func TestQuestionWithTwoStructuresDocksThemUnlessItNamesALigand(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)

	assertRequestedCalls(t, conversation, map[string]string{
		"Dock these two proteins": "dock_proteins[partnerFileId:FILE2 receptorFileId:FILE1]",
		"这两个蛋白能形成复合物吗":            "dock_proteins[partnerFileId:FILE2 receptorFileId:FILE1]",
		"Dock CCO":                "dock_ligand[fileId:FILE1 smiles:CCO]",
	}, addStructure(t, conversation, "first.pdb"), addStructure(t, conversation, "second.pdb"))
}

func TestKeywordsInFileNameAreIgnored(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)

	assertRequestedCalls(t, conversation, map[string]string{"Find the pockets of biotin docking.pdb": "analyze_structure[fileId:FILE1]"},
		addStructure(t, conversation, "biotin docking.pdb"))
}

func TestTableWithoutVariantsIsNotUsedAsMeasurements(t *testing.T) {
	t.Parallel()
	conversation := newConversation(nil)
	conversation.AddProtein("AmyA", basicProtein)

	assertRequestedCalls(t, conversation, map[string]string{"What is the effect of K2R?": "predict_activity[sequence:seq1 variants:[K2R]]"},
		conversation.AddFile(t, "trial.csv", []byte("Temperature,Yield\n18,22\n")))
}

func TestFollowUpChipSelectsItsToolDespiteKeywordsInTheName(t *testing.T) {
	t.Parallel()
	const name = "Soluble docking protein homolog P12345"
	conversation := newConversation(nil)
	conversation.AddProtein(name, basicProtein)

	for _, language := range []api.Language{api.LanguageEn, api.LanguageZh} {
		for followUp, expected := range map[string]string{
			"analysis":             "analyze_sequence[sequence:seq1]",
			"plan":                 "analyze_sequence[sequence:seq1]",
			"entry":                "get_protein[name:P12345]",
			"homologs":             "find_homologs[sequence:seq1]",
			"kinetics":             "predict_kcat[sequence:seq1] predict_optimum_ph[sequence:seq1]",
			"solubility":           "predict_solubility[sequence:seq1]",
			"activity_mutations":   "rank_mutations[goal:activity sequence:seq1]",
			"solubility_mutations": "rank_mutations[goal:solubility sequence:seq1]",
			"stability_mutations":  "rank_mutations[goal:stability sequence:seq1]",
			"design":               "design_sequence[goal:stability sequence:seq1]",
		} {
			question := locale.Translate(language, "tools.follow_ups."+followUp+".question", locale.Data{"Name": name})

			assert.Equal(t, expected, formatRequestedCalls(t, conversation.RequestFirstReply(t, question)), question)
		}
	}
}

func TestQuotedPathwayIsSearchedVerbatim(t *testing.T) {
	t.Parallel()
	assertRequestedCalls(t, newConversation(nil), map[string]string{
		"Find proteins in the pathway “Stabilization of p53”": "search_proteins[pathway:Stabilization of p53]",
		"请查找“Stabilization of p53”通路中的蛋白":                     "search_proteins[pathway:Stabilization of p53]",
	})
}
