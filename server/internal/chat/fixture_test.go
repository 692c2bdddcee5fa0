package chat_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/fakemodel"
	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/chat"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/wiring"
)

const (
	// Amounts in points, as the product states them.
	initialBalance = 100
	turnCost       = 1
	toolCost       = 2

	// The fake model holds, stalls or fails the questions that contain these texts.
	heldQuestion    = "Held question"
	stalledQuestion = "Stalled question"
	failingQuestion = "Failing question"

	// Mature hen lysozyme (UniProt P00698, 129 aa) and human ubiquitin (P0CG48, 76 aa).
	lysozyme  = "KVFGRCELAAAMKRHGLDNYRGYSLGNWVCAAKFESNFNTQATNRNTDGSTDYGILQINSRWWCNDGRTPGSRNLCNIPCSALLSSDITASVNCAKKIVSDGNGMNAWVAWRNRCKGTDVQAWIRGCRL"
	ubiquitin = "MQIFVKTLTGKTITLEVEPSDTIENVKAKIQDKEGIPPDQQRLIFAGKQLEDGRTLSDYNIQKESTLHLVLRLRGG"
)

// getSharedTools spares each test the derivation of the tools' schemas.
var getSharedTools = sync.OnceValue(tools.NewRegistry)

// fixture is one server with one researcher and one conversation.
type fixture struct {
	*apitest.Client
	model          *scriptedModel
	conversationID uuid.UUID
}

func newFixture(t testing.TB, overrides ...func(options *wiring.Options)) fixture {
	t.Helper()
	model := &scriptedModel{Model: fakemodel.New(0)}
	model.SetBehavior(heldQuestion, fakemodel.BehaviorHold)
	model.SetBehavior(stalledQuestion, fakemodel.BehaviorStall)
	model.SetBehavior(failingQuestion, fakemodel.BehaviorFail)
	applyDefaults := func(options *wiring.Options) {
		options.Model, options.Tools = model, getSharedTools()
		options.ChatTiming = chat.Timing{
			HeartbeatInterval: 50 * time.Millisecond,
			// These must not elapse on a slow machine.
			RecoveryInterval:        time.Hour,
			StopTimeout:             apitest.WaitTimeout,
			StreamHeartbeatInterval: apitest.WaitTimeout,
			EventRetention:          apitest.WaitTimeout,
		}
	}
	client := apitest.NewServer(t, slices.Insert(overrides, 0, applyDefaults)...).CreateResearcher(t)
	return fixture{Client: client, model: model, conversationID: client.CreateConversation(t)}
}

func (f fixture) buildConversationPath(suffix string) string {
	return "/conversations/" + f.conversationID.String() + suffix
}

func buildMessagePath(messageID uuid.UUID, suffix string) string {
	return "/messages/" + messageID.String() + suffix
}

func (f fixture) postMessage(t testing.TB, body api.NewMessage) apitest.Response {
	t.Helper()
	return f.Send(t, http.MethodPost, f.buildConversationPath("/messages"), body)
}

func (f fixture) uploadText(t testing.TB, name, text string) uuid.UUID {
	t.Helper()
	return f.UploadFile(t, name, []byte(text)).ID
}

func (f fixture) sendQuestion(t testing.TB, text string, fileIDs ...uuid.UUID) uuid.UUID {
	t.Helper()
	return f.SendMessage(t, f.conversationID, text, fileIDs...)
}

func (f fixture) getAnswer(t testing.TB, text string, fileIDs ...uuid.UUID) api.Message {
	t.Helper()
	return f.AskQuestion(t, f.conversationID, text, fileIDs...)
}

// startHeldTurn returns the ID of a turn that has streamed text and runs until releaseHeldTurns.
func (f fixture) startHeldTurn(t testing.TB, extraTexts ...string) uuid.UUID {
	t.Helper()
	messageID := f.sendQuestion(t, heldQuestion+" "+strings.Join(extraTexts, " "))
	f.OpenStream(t, messageID).WaitForText(t)
	return messageID
}

func (f fixture) releaseHeldTurns() {
	f.model.SetBehavior(heldQuestion, fakemodel.BehaviorNormal)
}

func (f fixture) listMessages(t testing.TB) []api.Message {
	t.Helper()
	return apitest.Get[api.MessagePage](t, f.Client, f.buildConversationPath("/messages")).Items
}

func (f fixture) waitForLastAnswer(t testing.TB) {
	t.Helper()
	messages := f.listMessages(t)
	f.WaitForAnswer(t, messages[len(messages)-1].ID)
}

func (f fixture) stopTurn(t testing.TB, messageID uuid.UUID) api.TurnResult {
	t.Helper()
	return apitest.Post[api.TurnResult](t, f.Client, buildMessagePath(messageID, "/stop"), nil)
}

func (f fixture) getConversation(t testing.TB) api.Conversation {
	t.Helper()
	return apitest.Get[api.Conversation](t, f.Client, f.buildConversationPath(""))
}

func (f fixture) searchConversations(t testing.TB, query string) []api.Conversation {
	t.Helper()
	return apitest.Get[api.ConversationPage](t, f.Client, "/conversations?query="+url.QueryEscape(query)).Items
}

// assertSettled asserts the balance, an exact ledger, and that no turn or reservation is left open.
func (f fixture) assertSettled(t testing.TB, expectedBalance int) {
	t.Helper()
	assert.Equal(t, expectedBalance, f.GetBalance(t))
	f.Server.AssertLedgersBalanced(t)
	assert.Zero(t, f.Server.CountRows(t, "points_reservations"))
	var unfinishedCount int64
	require.NoError(t, f.Server.App.DB.Table("turns").Where("status IN ('queued', 'running')").Count(&unfinishedCount).Error)
	assert.Zero(t, unfinishedCount)
}

func listBlockTypes(t testing.TB, blocks []api.Block) []string {
	t.Helper()
	var blockTypes []string
	for _, block := range blocks {
		blockType, err := block.Discriminator()
		require.NoError(t, err)
		blockTypes = append(blockTypes, blockType)
	}
	return blockTypes
}

func assertSingleNotice(t testing.TB, answer api.Message, expectedText string) {
	t.Helper()
	require.Len(t, answer.Notices, 1)
	assert.Contains(t, answer.Notices[0], expectedText)
}
