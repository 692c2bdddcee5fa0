package points_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/points"
	"foldwell/server/internal/wiring"
)

func TestLedgerReportsPrices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *wiring.Options) { options.Config.ConsultCostPoints = 7 })

	page := apitest.Get[api.PointsPage](t, server.CreateResearcher(t), "/points")

	assert.Equal(t, 1, page.TurnCostPoints)
	assert.Equal(t, 2, page.ToolCostPoints)
	assert.Equal(t, 7, page.ConsultCostPoints)
}

func TestLedgerPagesOwnEntriesNewestFirst(t *testing.T) {
	t.Parallel()
	client := createResearcher(t)
	require.NoError(t, chargePoints(client, 1))
	require.NoError(t, chargePoints(client.Server.CreateResearcher(t), 50))
	require.NoError(t, chargePoints(client, 2))

	firstPage := apitest.Get[api.PointsPage](t, client, "/points?limit=2")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := apitest.Get[api.PointsPage](t, client, "/points?limit=2&cursor="+*firstPage.NextCursor)

	var deltas []int
	for _, entry := range append(firstPage.Items, lastPage.Items...) {
		deltas = append(deltas, entry.Delta)
	}
	assert.Equal(t, []int{-2, -1, points.SignupCredit}, deltas)
	assert.Nil(t, lastPage.NextCursor)
}

func TestChatEntryNamesItsConversationUntilDeletion(t *testing.T) {
	t.Parallel()
	client, messageID := createResearcher(t), uuid.New()
	conversation := apitest.Post[api.Conversation](t, client, "/conversations", api.NewConversation{Title: new("Lysozyme")})
	require.NoError(t, reservePoints(client, messageID, points.TurnCost))
	settlePoints(t, client, messageID, conversation.ID)

	entryBeforeDeletion := apitest.Get[api.PointsPage](t, client, "/points").Items[0]
	client.Delete(t, "/conversations/"+conversation.ID.String())
	entryAfterDeletion := apitest.Get[api.PointsPage](t, client, "/points").Items[0]

	assert.Equal(t, &conversation.ID, entryBeforeDeletion.ConversationID)
	assert.Equal(t, new("Lysozyme"), entryBeforeDeletion.ConversationTitle)
	assert.Equal(t, entryBeforeDeletion.ID, entryAfterDeletion.ID)
	assert.Nil(t, entryAfterDeletion.ConversationID)
	assert.Nil(t, entryAfterDeletion.ConversationTitle)
}

// BenchmarkLedgerPage cycles through all pages of 10,000 chat entries from 1,000 conversations.
func BenchmarkLedgerPage(b *testing.B) {
	server := apitest.NewServer(b)
	client := server.CreateResearcher(b)
	for range 1000 {
		apitest.Post[api.Conversation](b, client, "/conversations", api.NewConversation{Title: new("Thermostable lysozyme variants")})
	}
	require.NoError(b, server.App.DB.Exec(`
		INSERT INTO points_entries (id, user_id, delta, reason, ref_id, conversation_id, tool_call_count, created_at)
		SELECT gen_random_uuid(), owner_id, -3, 'chat', gen_random_uuid(), id, 1, now() - random() * interval '1 year'
		FROM conversations, generate_series(1, 10)`).Error)

	var latencies apitest.Latencies
	path := "/points"
	for b.Loop() {
		page := apitest.Decode[api.PointsPage](b, latencies.MeasureGet(b, client, path))
		path = "/points"
		if page.NextCursor != nil {
			path += "?cursor=" + *page.NextCursor
		}
	}
	latencies.ReportPercentiles(b)
}
