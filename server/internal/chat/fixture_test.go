package chat_test

import (
	"context"
	"encoding/json"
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
	"foldwell/server/internal/llm"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/wiring"
)

const (
	initialBalance = 100
	// The fake model holds, stalls or fails the questions that contain these texts.
	heldQuestion    = "Held question"
	stalledQuestion = "Stalled question"
	failingQuestion = "Failing question"

	lysozyme  = "KVFGRCELAAAMKRHGLDNYRGYSLGNWVCAAKFESNFNTQATNRNTDGSTDYGILQINSRWWCNDGRTPGSRNLCNIPCSALLSSDITASVNCAKKIVSDGNGMNAWVAWRNRCKGTDVQAWIRGCRL"
	ubiquitin = "MQIFVKTLTGKTITLEVEPSDTIENVKAKIQDKEGIPPDQQRLIFAGKQLEDGRTLSDYNIQKESTLHLVLRLRGG"
)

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
		options.Model = model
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

// scriptedModel records requests. It returns its scripted replies first, then the fake model's.
type scriptedModel struct {
	*fakemodel.Model
	mutex        sync.Mutex
	replies      []llm.Message
	requests     []llm.Request
	openRequests sync.WaitGroup
}

func (m *scriptedModel) StreamCompletion(ctx context.Context, request llm.Request, onOutput func(string)) (llm.Message, error) {
	m.mutex.Lock()
	m.openRequests.Add(1)
	defer m.openRequests.Done()
	m.requests = append(m.requests, request)
	replies := m.replies
	m.replies = replies[min(1, len(replies)):]
	m.mutex.Unlock()
	if len(replies) == 0 {
		return m.Model.StreamCompletion(ctx, request, onOutput)
	}
	onOutput(replies[0].Content)
	return replies[0], nil
}

func (m *scriptedModel) addReply(content string, toolCalls ...llm.ToolCall) {
	m.addMessage(llm.Message{Role: llm.RoleAssistant, Content: content, ToolCalls: toolCalls})
}

func (m *scriptedModel) addMessage(reply llm.Message) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.replies = append(m.replies, reply)
}

func (m *scriptedModel) getLastRequest() llm.Request {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.requests[len(m.requests)-1]
}

// listContents returns the contents of the last request's messages of one role.
func (m *scriptedModel) listContents(role llm.Role) []string {
	var contents []string
	for _, message := range m.getLastRequest().Messages {
		if message.Role == role {
			contents = append(contents, message.Content)
		}
	}
	return contents
}

// listQuestions returns the text and context of each user message of the last request.
func (m *scriptedModel) listQuestions(t testing.TB) ([]string, []prompt.Context) {
	t.Helper()
	texts := m.listContents(llm.RoleUser)
	contexts := make([]prompt.Context, len(texts))
	for index, content := range texts {
		text, encoded, _ := strings.Cut(content, prompt.ContextSeparator)
		require.NoError(t, json.Unmarshal([]byte(encoded), &contexts[index]))
		texts[index] = text
	}
	return texts, contexts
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
