package chat_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/fakemodel"
	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/chat"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/wiring"
)

func TestPastedSequenceGivesAStructuredAnswerForThreePoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	result := f.OpenStream(t, f.sendQuestion(t, "Analyse this: "+lysozyme)).ReadResult(t)

	answer := result.Message
	require.Len(t, answer.ToolCalls, 1)
	assert.Equal(t, api.ToolCallStatusOk, answer.ToolCalls[0].Status)
	assert.Equal(t, answer.ID, answer.ToolCalls[0].MessageID)
	assert.Equal(t, "KVFGRCELAA…GCRL · 129 aa", answer.ToolCalls[0].InputRows[0].Value)
	blockTypes := listBlockTypes(t, answer.Blocks)
	assert.Equal(t, []string{"heading", "paragraph", "table"}, blockTypes[:3])
	assert.Equal(t, "steps", blockTypes[len(blockTypes)-1])
	assert.Equal(t, 3, answer.PointsCharged)
	assert.Equal(t, initialBalance-3, result.PointsBalance)
	f.assertSettled(t, initialBalance-3)
}

func TestStreamedBlocksEqualTheStoredOnes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	messageID := f.startHeldTurn(t, lysozyme)
	liveStream := f.OpenStream(t, messageID)
	f.releaseHeldTurns()
	liveStream.ReadResult(t)
	lateStream := f.OpenStream(t, messageID)
	lateStream.ReadResult(t)
	expected, err := json.Marshal(f.listMessages(t)[1].Blocks)
	require.NoError(t, err)

	for _, stream := range []*apitest.EventStream{liveStream, lateStream} {
		var streamed []json.RawMessage
		for _, event := range stream.Events {
			if event.Name == "block" {
				streamed = append(streamed, json.RawMessage(event.Data))
			}
		}
		actual, err := json.Marshal(streamed)
		require.NoError(t, err)
		assert.JSONEq(t, string(expected), string(actual))
	}
}

func TestSecondConnectionReplaysTheTurnFromItsStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	messageID := f.sendQuestion(t, heldQuestion+" "+lysozyme)
	first := f.OpenStream(t, messageID)
	first.WaitForText(t)

	second := f.OpenStream(t, messageID)
	second.WaitForText(t)

	assert.Equal(t, first.Events, second.Events)
}

func TestIdleStreamSendsHeartbeats(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(options *wiring.Options) { options.ChatTiming.StreamHeartbeatInterval = time.Millisecond })
	f.startHeldTurn(t)
	stream := f.OpenStream(t, f.sendQuestion(t, "Queued"))

	for range 3 {
		event, err := stream.ReadEvent()

		require.NoError(t, err)
		assert.Equal(t, chat.Event{Name: "heartbeat", Data: "{}"}, event)
	}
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
			assert.Equal(t, 1, f.Server.CountRows(t, "points_entries"))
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
	f.model.addReply("a\x00b \xff &#0;")

	answer := f.getAnswer(t, "Hello")

	assert.Equal(t, api.MessageStatusDone, answer.Status)
	assert.Contains(t, answer.Text, "ab ")
}

func TestNULInAnAttachmentDoesNotFailTheTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, text := range []string{">lyz\x00\n" + lysozyme, ">ubq\n" + ubiquitin + "\x00"} {
		answer := f.getAnswer(t, "Analyse this", f.uploadText(t, "padded.fasta", text))

		assert.Equal(t, api.MessageStatusDone, answer.Status)
	}
}

func TestAnswerCutAtTheTokenLimitSaysSo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.model.addMessage(llm.Message{Content: "Add 5 m", IsTruncated: true})

	assertSingleNotice(t, f.getAnswer(t, "Hello"), "ends early")
}

func TestRetryQueuesTheSameInputOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	failed := f.getAnswer(t, failingQuestion+" "+lysozyme)
	f.model.SetBehavior(failingQuestion, fakemodel.BehaviorNormal)

	first := apitest.Post[api.Turn](t, f.Client, buildMessagePath(failed.ID, "/retry"), nil)
	second := apitest.Post[api.Turn](t, f.Client, buildMessagePath(failed.ID, "/retry"), nil)

	assert.Equal(t, first.AssistantMessage.ID, second.AssistantMessage.ID)
	assert.Len(t, f.WaitForAnswer(t, first.AssistantMessage.ID).ToolCalls, 1)
	assert.True(t, f.listMessages(t)[1].IsRetried)
	f.assertSettled(t, initialBalance-3)
}

func TestDoneTurnCannotBeRetried(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Send(t, http.MethodPost, buildMessagePath(f.getAnswer(t, "Hello").ID, "/retry"), nil)

	response.RequireError(t, http.StatusConflict, "message_not_failed")
}

func TestStopKeepsTheTextAndChargesTheReservation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	messageID := f.startHeldTurn(t, lysozyme)

	result := apitest.Post[api.TurnResult](t, f.Client, buildMessagePath(messageID, "/stop"), nil)

	assert.Equal(t, api.MessageStatusDone, result.Message.Status)
	assert.True(t, result.Message.IsStopped)
	assert.NotEmpty(t, result.Message.Text)
	assert.Contains(t, listBlockTypes(t, result.Message.Blocks), "table")
	assert.Equal(t, result, apitest.Post[api.TurnResult](t, f.Client, buildMessagePath(messageID, "/stop"), nil))
	f.assertSettled(t, initialBalance-3)
}

func TestChineseQuestionGetsChineseCardsInAnEnglishInterface(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	answer := f.getAnswer(t, "请分析这条序列："+lysozyme)

	assert.Equal(t, "序列", answer.ToolCalls[0].InputRows[0].Label)
	assert.Regexp(t, `^## .*\p{Han}`, answer.Text)
}
