package points

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/pagination"
)

var newestFirst = pagination.Order[entryRow, time.Time]{
	Column:       "created_at",
	IDColumn:     "id",
	IsDescending: true,
	GetKey:       func(row entryRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// Ledger reads balances and ledger entries.
type Ledger struct {
	DB                *gorm.DB
	ConsultCostPoints int
}

// GetPage returns the user's balance, the prices and one page of entries, newest first.
func (l Ledger) GetPage(ctx context.Context, userID uuid.UUID, params api.GetPointsParams) (api.PointsPage, error) {
	page := api.PointsPage{TurnCostPoints: TurnCost, ToolCostPoints: ToolCost, ConsultCostPoints: l.ConsultCostPoints}
	err := l.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		rows, nextCursor, err := newestFirst.FindPage(tx.Where("user_id = ?", userID), params.Cursor, params.Limit)
		if err != nil {
			return err
		}
		page.NextCursor = nextCursor
		if page.Items, err = buildEntries(tx, rows); err != nil {
			return err
		}
		page.Balance, err = GetBalance(tx, userID)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return page, err
}

func buildEntries(tx *gorm.DB, rows []entryRow) ([]api.PointsEntry, error) {
	titles, err := findConversationTitles(tx, rows)
	if err != nil {
		return nil, err
	}
	entries := make([]api.PointsEntry, len(rows))
	for index, row := range rows {
		entries[index] = api.PointsEntry{
			ID:            row.ID,
			UserID:        row.UserID,
			Delta:         row.Delta,
			Reason:        row.Reason,
			RefID:         row.RefID,
			ToolCallCount: row.ToolCallCount,
			CreatedAt:     row.CreatedAt,
		}
		if row.ConversationID == nil {
			continue
		}
		if title, exists := titles[*row.ConversationID]; exists {
			entries[index].ConversationID = row.ConversationID
			entries[index].ConversationTitle = &title
		}
	}
	return entries, nil
}

// findConversationTitles returns the titles of the rows' conversations that are not deleted.
func findConversationTitles(tx *gorm.DB, rows []entryRow) (map[uuid.UUID]string, error) {
	var conversationIDs []uuid.UUID
	for _, row := range rows {
		if row.ConversationID != nil {
			conversationIDs = append(conversationIDs, *row.ConversationID)
		}
	}
	titles := map[uuid.UUID]string{}
	if len(conversationIDs) == 0 {
		return titles, nil
	}
	var conversations []api.Conversation
	err := tx.Table("conversations").Select("id", "title").Where("id IN ?", conversationIDs).Find(&conversations).Error
	if err != nil {
		return nil, fmt.Errorf("find conversation titles: %w", err)
	}
	for _, conversation := range conversations {
		titles[conversation.ID] = conversation.Title
	}
	return titles, nil
}
