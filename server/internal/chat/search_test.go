package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func TestSearchMatchesAnyPartOfATitleLiterally(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateConversation(t)
	apitest.Patch[api.Conversation](t, f.Client, f.buildConversationPath(""), api.ConversationUpdate{Title: "IsPETase screen"})

	for query, expectedCount := range map[string]int{"petase": 1, "ASE SCR": 1, "%screen": 0, "s_reen": 0, `\`: 0, "'; --": 0} {
		assert.Len(t, f.searchConversations(t, query), expectedCount, query)
	}
}

func TestSearchMatchesTheWordsOfEarlierTurns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateConversation(t)
	// The first turn supplies the title and the last the excerpt, so only the index has the middle one.
	for _, turn := range []struct{ question, answer string }{
		{"Hello", "Hi."},
		{"如何提高LCC的热稳定性", "Add 5% **Glycerol** and β-ME."},
		{"Thanks", "Bye."},
	} {
		f.model.addReply(turn.answer)
		f.getAnswer(t, turn.question)
	}

	for query, expectedCount := range map[string]int{
		"稳定": 1, "热稳定性": 1, "性": 1, "lcc": 1, "5% GLYC": 1, "glycerol 提高": 1, "Β-me": 1,
		"定稳": 0, "5_": 0, "glycerol urea": 0, "glycerol | urea": 0, "!urea": 0, "':*": 0,
	} {
		assert.Len(t, f.searchConversations(t, query), expectedCount, query)
	}
}

func TestSearchMatchesTheQuestionOfAFailedTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, question := range []string{"Hello", failingQuestion, "Thanks"} {
		f.getAnswer(t, question)
	}

	assert.Len(t, f.searchConversations(t, failingQuestion), 1)
}

func TestSearchOmitsOtherUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.Server.CreateResearcher(t)
	other.AskQuestion(t, other.CreateConversation(t), "PETase")

	assert.Empty(t, f.searchConversations(t, "PETase"))
}
