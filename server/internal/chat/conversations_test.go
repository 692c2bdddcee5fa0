package chat_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func listConversations(t *testing.T, client *apitest.Client) []api.Conversation {
	t.Helper()
	return apitest.Get[api.ConversationPage](t, client, "/conversations").Items
}

func TestFirstQuestionTitlesTheConversation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendQuestion(t, "Analyse this enzyme:\n"+lysozyme)
	f.sendQuestion(t, "How do I purify it?")

	assert.Equal(t, "Analyse this enzyme", f.getConversation(t).Title)
}

func TestAttachmentTitlesAConversationWithoutText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.sendQuestion(t, "", f.uploadText(t, "notes.txt", "notes"))

	assert.Equal(t, "notes.txt", f.getConversation(t).Title)
}

func TestExcerptIsTheFirstParagraphOfTheAnswer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.model.addReply("## Heading\n\nUse **cation**\nexchange.")

	f.getAnswer(t, "How do I purify it?")

	assert.Equal(t, "Use cation exchange.", f.getConversation(t).LastMessage)
}

func TestConversationWithTheNewestMessageIsListedFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateConversation(t)

	f.sendQuestion(t, "Hello")

	assert.Equal(t, f.conversationID, listConversations(t, f.Client)[0].ID)
}

func TestRenamedTitleSurvivesTheFirstMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	apitest.Patch[api.Conversation](t, f.Client, f.buildConversationPath(""), api.ConversationUpdate{Title: " PETase\nscreen "})

	f.getAnswer(t, "Hello")

	assert.Equal(t, "PETase screen", f.getConversation(t).Title)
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

	assert.Empty(t, listConversations(t, other))
	assert.Equal(t, "Hello", f.getConversation(t).Title)
	assert.Equal(t, expected, f.listMessages(t))
}
