package chat_test

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/chat"
	"foldwell/server/internal/wiring"
)

// readBlockEvents reads stream to its result, and returns its block events as a JSON array.
func readBlockEvents(t *testing.T, stream *apitest.EventStream) string {
	t.Helper()
	stream.ReadResult(t)
	var encodedBlocks []string
	for _, event := range stream.Events {
		if event.Name == "block" {
			encodedBlocks = append(encodedBlocks, event.Data)
		}
	}
	return "[" + strings.Join(encodedBlocks, ",") + "]"
}

func encodeBlocks(t *testing.T, answer api.Message) string {
	t.Helper()
	require.NotEmpty(t, answer.Blocks)
	encoded, err := json.Marshal(answer.Blocks)
	require.NoError(t, err)
	return string(encoded)
}

func TestLiveStreamSendsTheBlocksThatAreStored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	messageID := f.startHeldTurn(t, lysozyme)
	stream := f.OpenStream(t, messageID)

	f.releaseHeldTurns()

	assert.JSONEq(t, encodeBlocks(t, f.WaitForAnswer(t, messageID)), readBlockEvents(t, stream))
}

func TestFinishedTurnIsStreamedWithoutItsRedisEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	answer := f.getAnswer(t, lysozyme)
	f.Server.ClearRedis(t)

	stream := f.OpenStream(t, answer.ID)

	assert.JSONEq(t, encodeBlocks(t, answer), readBlockEvents(t, stream))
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

func TestEmptyTokenAnnouncesTheStartOfAQueuedTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startHeldTurn(t)
	stream := f.OpenStream(t, f.sendQuestion(t, stalledQuestion))

	f.releaseHeldTurns()

	actual := stream.ReadUntil(t, func(event chat.Event) bool { return event.Name != "heartbeat" })
	assert.Equal(t, chat.Event{Name: "token", Data: `{"text":""}`}, actual)
}
