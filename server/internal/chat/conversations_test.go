package chat_test

import (
	"fmt"
	"io"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/wiring"
)

func (f fixture) listConversations(t testing.TB, query string) []api.Conversation {
	t.Helper()
	return apitest.Get[api.ConversationPage](t, f.Client, "/conversations?query="+url.QueryEscape(query+" ")).Items
}

func readToEnd(t *testing.T, stream *apitest.EventStream) {
	t.Helper()
	for {
		if _, err := stream.ReadEvent(); err != nil {
			require.ErrorIs(t, err, io.EOF)
			return
		}
	}
}

func TestFirstQuestionTitlesTheConversation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendQuestion(t, "Analyse this enzyme:\n"+lysozyme)
	f.sendQuestion(t, "How do I purify it?")

	assert.Equal(t, "Analyse this enzyme", f.listConversations(t, "")[0].Title)
}

func TestExcerptIsTheFirstParagraphOfTheAnswer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.model.addReply("## Heading\n\nUse **cation**\nexchange.")

	f.getAnswer(t, "How do I purify it?")

	assert.Equal(t, "Use cation exchange.", f.listConversations(t, "")[0].LastMessage)
}

func TestConversationWithTheNewestMessageIsListedFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateConversation(t)

	f.sendQuestion(t, "Hello")

	assert.Equal(t, f.conversationID, f.listConversations(t, "")[0].ID)
}

func TestRenamedTitleSurvivesTheFirstMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	apitest.Patch[api.Conversation](t, f.Client, f.buildConversationPath(""), api.ConversationUpdate{Title: " PETase\nscreen "})

	f.getAnswer(t, "Hello")

	assert.Equal(t, "PETase screen", f.listConversations(t, "")[0].Title)
}

func TestBlankTitleIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Send(t, http.MethodPatch, f.buildConversationPath(""), api.ConversationUpdate{Title: " "})

	response.RequireError(t, http.StatusBadRequest, "field_required")
}

func TestRepeatedCreateReturnsTheFirstConversation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := api.NewConversation{IdempotencyKey: new(uuid.New())}

	expected := apitest.Post[api.Conversation](t, f.Client, "/conversations", body)

	assert.Equal(t, expected, apitest.Post[api.Conversation](t, f.Client, "/conversations", body))
}

func TestMessagePagesHoldWholeTurnsFromTheNewest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index := range 3 {
		f.getAnswer(t, fmt.Sprint("Question ", index))
	}
	messages := f.listMessages(t)

	first := apitest.Get[api.MessagePage](t, f.Client, f.buildConversationPath("/messages?limit=5"))
	second := apitest.Get[api.MessagePage](t, f.Client, f.buildConversationPath("/messages?limit=5&cursor="+*first.NextCursor))

	assert.Equal(t, "Question 0", messages[0].Text)
	assert.Equal(t, messages[2:], first.Items)
	assert.Equal(t, messages[:2], second.Items)
	assert.Nil(t, second.NextCursor)
}

func TestDeletingAConversationChargesOnlyItsRunningTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	runningStream := f.OpenStream(t, f.startHeldTurn(t, lysozyme))
	queuedStream := f.OpenStream(t, f.sendQuestion(t, "Second"))

	f.Delete(t, f.buildConversationPath(""))

	readToEnd(t, runningStream)
	readToEnd(t, queuedStream)
	f.model.openRequests.Wait()
	assert.Zero(t, f.Server.CountRows(t, "turns"))
	f.assertSettled(t, initialBalance-3)
}

func TestDeletingTheAccountEndsItsRunningTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	stream := f.OpenStream(t, f.startHeldTurn(t, lysozyme))
	f.sendQuestion(t, "Second")

	f.Delete(t, "/account")

	readToEnd(t, stream)
	f.model.openRequests.Wait()
	for _, tableName := range []string{"conversations", "turns", "points_reservations", "points_entries"} {
		assert.Zero(t, f.Server.CountRows(t, tableName), tableName)
	}
}

func TestDeletionLeavesNoEventsInRedis(t *testing.T) {
	t.Parallel()
	for name, buildPath := range map[string]func(f fixture) string{
		"account":      func(fixture) string { return "/account" },
		"conversation": func(f fixture) string { return f.buildConversationPath("") },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, func(options *wiring.Options) { options.ChatTiming.EventRetention = time.Millisecond })
			f.sendQuestion(t, "Hello")
			f.startHeldTurn(t, lysozyme)
			countEventStreams := func() int {
				return len(f.Server.App.Redis.Keys(t.Context(), f.Server.App.Options.RedisPrefix+"turn-events:*").Val())
			}
			require.Positive(t, countEventStreams())

			f.Delete(t, buildPath(f))

			assert.Eventually(t, func() bool { return countEventStreams() == 0 }, apitest.WaitTimeout/2, apitest.PollInterval)
		})
	}
}

func TestAnotherUsersRecordsAreNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	doneID, failedID := f.getAnswer(t, "Hello").ID, f.getAnswer(t, failingQuestion).ID
	runningID, queuedID := f.startHeldTurn(t), f.sendQuestion(t, "Queued")
	expected := f.listMessages(t)
	other := f.Server.CreateResearcher(t)

	for _, request := range []struct {
		method, path string
		body         any
	}{
		{http.MethodGet, f.buildConversationPath(""), nil},
		{http.MethodPatch, f.buildConversationPath(""), api.ConversationUpdate{Title: "Taken"}},
		{http.MethodDelete, f.buildConversationPath(""), nil},
		{http.MethodGet, f.buildConversationPath("/messages"), nil},
		{http.MethodPost, f.buildConversationPath("/messages"), api.NewMessage{Text: "Hello"}},
		{http.MethodGet, buildMessagePath(runningID, "/stream"), nil},
		{http.MethodPost, buildMessagePath(runningID, "/stop"), nil},
		{http.MethodDelete, buildMessagePath(queuedID, ""), nil},
		{http.MethodPost, buildMessagePath(failedID, "/retry"), nil},
		{http.MethodPost, buildMessagePath(doneID, "/save"), nil},
	} {
		other.Send(t, request.method, request.path, request.body).RequireError(t, http.StatusNotFound, "not_found")
	}

	assert.Empty(t, apitest.Get[api.ConversationPage](t, other, "/conversations").Items)
	assert.Equal(t, "Hello", f.listConversations(t, "")[0].Title)
	assert.Equal(t, expected, f.listMessages(t))
}
