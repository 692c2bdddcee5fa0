package chat_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func TestRepeatedSendCreatesOneTurnEvenWithTheLastPointSpent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetBalance(t, 1)
	body := api.NewMessage{Text: "Hello", IdempotencyKey: new(uuid.New())}

	statusCounts := apitest.CountConcurrentStatuses(10, func() apitest.Response { return f.postMessage(t, body) })
	f.waitForLastAnswer(t)
	f.postMessage(t, body).RequireSuccess(t)

	assert.Equal(t, map[int]int{http.StatusCreated: 10}, statusCounts)
	assert.Len(t, f.listMessages(t), 2)
	f.assertSettled(t, 0)
}

func TestSendAtBalanceZeroIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.SetBalance(t, 0)

	failure := f.postMessage(t, api.NewMessage{Text: "Hello"}).RequireError(t, http.StatusPaymentRequired, "insufficient_points")

	assert.Contains(t, failure.Message, "Not enough points")
	assert.Empty(t, f.listMessages(t))
}

func TestBlankMessageIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postMessage(t, api.NewMessage{Text: " \n"}).RequireError(t, http.StatusBadRequest, "message_blank")
}

func TestMessageLimitCountsCodePoints(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postMessage(t, api.NewMessage{Text: strings.Repeat("酶", 20_001)}).RequireError(t, http.StatusBadRequest, "field_too_long")
	f.postMessage(t, api.NewMessage{Text: strings.Repeat("酶", 20_000)}).RequireSuccess(t)
}

func TestMessageWithSixFilesIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileIDs := []uuid.UUID{uuid.New(), uuid.New(), uuid.New(), uuid.New(), uuid.New(), uuid.New()}

	response := f.postMessage(t, api.NewMessage{Text: "Hello", AttachmentFileIDs: fileIDs})

	response.RequireError(t, http.StatusBadRequest, "field_too_many")
}

func TestMessageWithAnotherUsersFileIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := f.Server.CreateResearcher(t).UploadFile(t, "private.txt", []byte("notes")).ID

	response := f.postMessage(t, api.NewMessage{Text: "Hello", AttachmentFileIDs: []uuid.UUID{fileID}})

	assert.Equal(t, http.StatusNotFound, response.StatusCode)
	assert.Empty(t, f.listMessages(t))
}
