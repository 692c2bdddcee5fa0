package chat_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/wiring"
)

func TestPastedProteinGivesAStructuredAnswerWithAToolCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.model.addReply("## A basic protein\n\nUse cation exchange.")

	answer := f.getAnswer(t, "Analyse this: "+lysozyme)

	assert.Equal(t, []string{"heading", "paragraph", "table", "chart", "steps"}, listBlockTypes(t, answer.Blocks))
	require.Len(t, answer.ToolCalls, 1)
	assert.Equal(t, api.ToolCallStatusOk, answer.ToolCalls[0].Status)
	assert.Equal(t, answer.ID, answer.ToolCalls[0].MessageID)
	assert.Equal(t, "KVFGRCELAA…GCRL · 129 aa", answer.ToolCalls[0].InputRows[0].Value)
}

func TestResultOfATurnStatesItsChargeAndTheNewBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	result := f.OpenStream(t, f.sendQuestion(t, "Analyse this: "+lysozyme)).ReadResult(t)

	assert.Equal(t, turnCost+toolCost, result.Message.PointsCharged)
	assert.Equal(t, initialBalance-turnCost-toolCost, result.PointsBalance)
	f.assertSettled(t, result.PointsBalance)
}

func TestFailedTurnRefundsItsWholeReservation(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		question string
		override func(options *wiring.Options)
		expected api.FailureCode
	}{
		"model error":   {failingQuestion, func(*wiring.Options) {}, api.FailureCodeModelError},
		"model timeout": {stalledQuestion, func(o *wiring.Options) { o.Config.ModelTimeout = 50 * time.Millisecond }, api.FailureCodeTimeout},
		"turn timeout":  {heldQuestion, func(o *wiring.Options) { o.ChatTiming.TurnTimeout = 300 * time.Millisecond }, api.FailureCodeTimeout},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, testCase.override)

			answer := f.getAnswer(t, testCase.question+" "+lysozyme)

			assert.Equal(t, &testCase.expected, answer.FailureCode)
			assert.Zero(t, answer.PointsCharged)
			assert.Equal(t, 1, f.Server.CountRows(t, "points_entries"), "only the signup entry")
			f.assertSettled(t, initialBalance)
		})
	}
}

func TestEmptyReplyIsAModelError(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.model.addReply(" \n")

	assert.Equal(t, new(api.FailureCodeModelError), f.getAnswer(t, "Hello").FailureCode)
	f.assertSettled(t, initialBalance)
}

func TestNULAndInvalidUTF8FromTheModelAreNotStored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// The Markdown parser decodes "&#0;" after the text has been sanitized.
	f.model.addReply("a\x00b \xff &#0;")

	answer := f.getAnswer(t, "Hello")

	assert.Equal(t, "ab \uFFFD &#0;", answer.Text)
}

func TestNULInAnAttachmentDoesNotFailTheTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, text := range []string{">lyz\x00\n" + lysozyme, ">ubq\n" + ubiquitin + "\x00"} {
		answer := f.getAnswer(t, "Analyse this", f.uploadText(t, "padded.fasta", text))

		assert.Equal(t, api.MessageStatusDone, answer.Status)
	}
}

func TestAnswerTruncatedAtTheTokenLimitHasANotice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.model.addMessage(llm.Message{Content: "Add 5 m", IsTruncated: true})

	assertSingleNotice(t, f.getAnswer(t, "Hello"), "ends early")
}

func TestChineseQuestionGetsChineseCardsInAnEnglishInterface(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	answer := f.getAnswer(t, "请分析这条序列："+lysozyme)

	assert.Equal(t, "序列", answer.ToolCalls[0].InputRows[0].Label)
}
