package tools_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplecatalog"
	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/blocks"
)

// researchTasks pairs each task's questions with its tool and with a fact of its answer.
var researchTasks = []struct{ name, english, chinese, expectedTool, expectedPattern string }{
	{"sequence analysis", "Analyse hen lysozyme: " + henLysozyme, "分析鸡溶菌酶：" + henLysozyme, "analyze_sequence", `14,313\.0 Da`},
	{"protein lookup", "Look up human EGFR", "查询人 EGFR 的蛋白信息", "get_protein", `(?s)P00533.*D837`},
	{"membrane search", "Find membrane proteins in E. coli", "查找大肠杆菌的膜蛋白", "search_proteins", `Lactose permease.* 12 `},
	{"receptor matching", "Which receptors bind serotonin?", "血清素的受体有哪些？", "match_receptors", `P28223.*serotonin receptor activity`},
	{"pathway association", "Which pathways is FLS1 involved in?", "FLS1 参与哪些通路？", "get_protein", `flavonoid biosynthesis`},
	{"stability", "Which mutations would stabilise flavodoxin P0A3E0?", "哪些突变能提高黄素氧还蛋白 P0A3E0 的稳定性？", "rank_mutations", `P0A3E0_Y120F`},
	{"activity enhancement", "How can I increase the activity of P0A3E0?", "如何提高 P0A3E0 的活性？", "rank_mutations", `(Activity|活性)\.csv`},
	{"solubility improvement", "Make P0A3E0 more soluble", "如何改善 P0A3E0 的溶解性？", "rank_mutations", `(Solubility|溶解性)\.csv`},
	{"function mining", "What does this protein do? " + henLysozyme, "这条序列有什么功能？" + henLysozyme, "find_homologs", `3\.2\.1\.17`},
	{"source screening", "Find flavonol synthases from plants", "查找植物来源的黄酮醇合酶", "search_proteins", `Petunia hybrida`},
	{"activity prediction", "Predict the activity of G14P and Y9F in P0A3E0", "预测 P0A3E0 的 G14P 和 Y9F 的活性", "predict_activity", `Y9F .*\n\| G14P`},
	{"kcat", "Predict the kcat of P62593", "预测 P62593 的 kcat", "predict_kcat", `251 s⁻¹`},
	{"solubility prediction", "Will this protein be soluble? " + henLysozyme, "预测这个蛋白的溶解性：" + henLysozyme, "predict_solubility", `0\.765`},
	{"optimum pH", "What is the optimum pH of this enzyme? " + henLysozyme, "这个酶的最适 pH 是多少？" + henLysozyme, "predict_optimum_ph", `5\.1.*7\.1`},
}

func startCatalogServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	require.NoError(t, samplecatalog.Import(t.Context(), server.App.DB))
	return server
}

func requireLastCard(t *testing.T, answer api.Message, question string) api.ToolCall {
	t.Helper()
	require.NotEmpty(t, answer.ToolCalls, question)
	card := answer.ToolCalls[len(answer.ToolCalls)-1]
	require.Equal(t, api.ToolCallStatusOk, card.Status, "%s: %s", question, card.OutputSummary)
	return card
}

// askToolQuestion requires a finished answer whose last tool call is a success of toolName.
func askToolQuestion(t *testing.T, client *apitest.Client, toolName, question string, fileIDs ...uuid.UUID) api.Message {
	t.Helper()
	answer := client.AskQuestion(t, client.CreateConversation(t), question, fileIDs...)
	require.Equal(t, api.MessageStatusDone, answer.Status, question)
	require.Equal(t, toolName, requireLastCard(t, answer, question).Tool, question)
	return answer
}

func TestEachResearchTaskIsAnsweredInBothLanguages(t *testing.T) {
	t.Parallel()
	server := startCatalogServer(t)
	for _, task := range researchTasks {
		t.Run(task.name, func(t *testing.T) {
			client := server.CreateResearcher(t)
			for question, languagePattern := range map[string]string{task.english: `^\P{Han}+$`, task.chinese: `\p{Han}`} {
				answer := askToolQuestion(t, client, task.expectedTool, question)

				card, markdown := requireLastCard(t, answer, question), blocks.FormatMarkdown(answer.Blocks)
				assert.Regexp(t, task.expectedPattern, markdown)
				assert.Regexp(t, languagePattern, markdown)
				assert.Regexp(t, languagePattern, card.Method)
				assert.NotNil(t, card.Confidence)
			}
		})
	}
}

func TestEachSuggestedQuestionRunsItsTool(t *testing.T) {
	t.Parallel()
	untestedToolsByLabel := map[string]string{
		"Plan the experiment": "analyze_sequence", "起草实验方案": "analyze_sequence",
		"Find homologs": "find_homologs", "查找同源蛋白": "find_homologs",
		"Look up P00698": "get_protein", "查看 P00698": "get_protein",
		"Find its ligands": "match_receptors", "查找配体": "match_receptors",
		"Predict kcat and pH": "predict_optimum_ph", "预测 kcat 和 pH": "predict_optimum_ph",
		"Predict solubility": "predict_solubility", "预测溶解性": "predict_solubility",
		"Suggest mutations": "rank_mutations", "推荐突变": "rank_mutations",
		"Improve activity": "rank_mutations", "提高活性": "rank_mutations",
		"Improve solubility": "rank_mutations", "改善溶解性": "rank_mutations",
		"List the pathway": "search_proteins", "查看通路成员": "search_proteins",
	}
	// Together, the answers to these tasks suggest every label.
	taskNames := []string{"protein lookup", "pathway association", "stability", "function mining", "kcat", "solubility prediction"}
	client := startCatalogServer(t).CreateResearcher(t)
	client.SetBalance(t, 1000)
	for _, task := range researchTasks {
		if !slices.Contains(taskNames, task.name) {
			continue
		}
		for _, question := range []string{task.english, task.chinese} {
			conversationID := client.CreateConversation(t)
			answer := client.AskQuestion(t, conversationID, question)
			for _, step := range blocks.Filter[api.StepsBlock](answer.Blocks)[0].Content {
				expectedTool, isUntested := untestedToolsByLabel[step.Label]
				if !isUntested {
					continue
				}
				delete(untestedToolsByLabel, step.Label)

				card := requireLastCard(t, client.AskQuestion(t, conversationID, *step.Question), *step.Question)

				assert.Equal(t, expectedTool, card.Tool, *step.Question)
			}
		}
	}
	assert.Empty(t, untestedToolsByLabel)
}
