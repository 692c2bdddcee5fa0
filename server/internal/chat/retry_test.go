package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foldwell/server/dev/fakemodel"
	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

// getFailedAnswer returns a failed answer to a question with an attachment. The model then recovers.
func (f fixture) getFailedAnswer(t *testing.T) api.Message {
	t.Helper()
	failed := f.getAnswer(t, failingQuestion, f.uploadText(t, "notes.txt", "notes"))
	f.model.SetBehavior(failingQuestion, fakemodel.BehaviorNormal)
	return failed
}

func (f fixture) retryTurn(t *testing.T, messageID uuid.UUID) api.Turn {
	t.Helper()
	return apitest.Post[api.Turn](t, f.Client, buildMessagePath(messageID, "/retry"), nil)
}

func TestRetryAnswersTheSameInputInANewTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	failed := f.getFailedAnswer(t)
	expected := f.listMessages(t)[0]

	retried := f.retryTurn(t, failed.ID)

	assert.Equal(t, expected.Text, retried.UserMessage.Text)
	assert.Equal(t, expected.AttachmentFileIDs, retried.UserMessage.AttachmentFileIDs)
	assert.Equal(t, api.MessageStatusDone, f.WaitForAnswer(t, retried.AssistantMessage.ID).Status)
	assert.True(t, f.WaitForAnswer(t, failed.ID).IsRetried)
}

func TestRepeatedRetryCreatesOneTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	failed := f.getFailedAnswer(t)
	expectedID := f.retryTurn(t, failed.ID).AssistantMessage.ID
	f.WaitForAnswer(t, expectedID)

	actualID := f.retryTurn(t, failed.ID).AssistantMessage.ID

	assert.Equal(t, expectedID, actualID)
	f.assertSettled(t, initialBalance-turnCost)
}

func TestDoneTurnCannotBeRetried(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Send(t, http.MethodPost, buildMessagePath(f.getAnswer(t, "Hello").ID, "/retry"), nil)

	response.RequireError(t, http.StatusConflict, "message_not_failed")
}
