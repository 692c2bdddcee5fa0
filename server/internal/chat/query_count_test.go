package chat_test

import (
	"context"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"foldwell/server/internal/api"
	"foldwell/server/internal/chat"
)

// copyAnsweredTurn adds conversations of turnCount copies of one real turn with 3 KB of prose.
func (f fixture) copyAnsweredTurn(t testing.TB, conversationCount, turnCount int) uuid.UUID {
	t.Helper()
	f.model.addReply(strings.Repeat("Keep the lysate on ice. ", 125))
	answer := f.getAnswer(t, "Analyse this", f.uploadText(t, "lysozyme.fasta", ">a\n"+lysozyme))
	var conversationID string
	require.NoError(t, f.Server.App.DB.Raw(`
		WITH created AS (
			INSERT INTO conversations
			SELECT gen_random_uuid(), @owner, 'Thermostability screen of variant ' || n, false, repeat('Excerpt ', 20), now() - n * interval '1 hour'
			FROM generate_series(1, @conversationCount) n RETURNING id)
		INSERT INTO turns (id, user_message_id, conversation_id, owner_id, created_at, question, attachment_file_ids, language, status, answer, tool_results)
		SELECT gen_random_uuid(), gen_random_uuid(), created.id, owner_id, created_at, question, attachment_file_ids, language, status, answer, tool_results
		FROM created, generate_series(1, @turnCount), turns WHERE turns.id = @template
		RETURNING conversation_id`,
		map[string]any{"owner": f.User.ID, "conversationCount": conversationCount, "turnCount": turnCount, "template": answer.ID},
	).Scan(&conversationID).Error)
	return uuid.MustParse(conversationID)
}

func TestQueryCountDoesNotGrowWithThePageSize(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	conversationID := f.copyAnsweredTurn(t, 20, 20)
	var queryCount atomic.Int32
	service := &chat.Service{Dependencies: chat.Dependencies{DB: f.Server.App.DB.Session(&gorm.Session{Logger: countingLogger{queryCount: &queryCount}})}}
	countQueries := func(limit int) int32 {
		_, err := service.ListConversations(t.Context(), f.User.ID, api.ListConversationsParams{Limit: &limit})
		require.NoError(t, err)
		_, err = service.ListMessages(t.Context(), f.User.ID, conversationID, api.ListMessagesParams{Limit: &limit})
		require.NoError(t, err)
		return queryCount.Swap(0)
	}

	expected := countQueries(2)

	require.Positive(t, expected)
	assert.Equal(t, expected, countQueries(40))
}

type countingLogger struct {
	logger.Interface
	queryCount *atomic.Int32
}

func (l countingLogger) Trace(context.Context, time.Time, func() (string, int64), error) {
	l.queryCount.Add(1)
}
