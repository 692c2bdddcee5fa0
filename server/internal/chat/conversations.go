package chat

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/database"
	"foldwell/server/internal/locale"
	"foldwell/server/internal/pagination"
	"foldwell/server/internal/points"
)

type conversationRow struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	Title   string
	// HasDefaultTitle is true until a rename or the first message supplies a title.
	HasDefaultTitle bool
	LastMessage     string
	LastMessageAt   time.Time
	IdempotencyKey  *uuid.UUID
	UnfinishedCount int `gorm:"->"`
}

func (conversationRow) TableName() string { return "conversations" }

// toAPI counts the oldest unfinished turn as running, also just before a worker claims it.
func (c conversationRow) toAPI() api.Conversation {
	return api.Conversation{
		ID:            c.ID,
		OwnerID:       c.OwnerID,
		Title:         c.Title,
		LastMessage:   c.LastMessage,
		LastMessageAt: c.LastMessageAt,
		IsAnswering:   c.UnfinishedCount > 0,
		QueuedCount:   max(0, c.UnfinishedCount-1),
	}
}

var conversationOrder = pagination.Order[conversationRow, time.Time]{
	Column: "last_message_at", IDColumn: "id", IsDescending: true,
	GetKey: func(row conversationRow) (time.Time, uuid.UUID) { return row.LastMessageAt, row.ID },
}

func selectConversations(db *gorm.DB, ownerID uuid.UUID) *gorm.DB {
	const unfinishedCount = "SELECT count(*) FROM turns WHERE conversation_id = conversations.id AND " + unfinishedCondition
	return db.Model(&conversationRow{}).Select("*, ("+unfinishedCount+") AS unfinished_count").Where("owner_id = ?", ownerID)
}

func getConversation(db *gorm.DB, ownerID, conversationID uuid.UUID) (conversationRow, error) {
	var conversation conversationRow
	if err := selectConversations(db, ownerID).Take(&conversation, "id = ?", conversationID).Error; err != nil {
		return conversationRow{}, fmt.Errorf("get conversation %s: %w", conversationID, database.TranslateNotFound(err))
	}
	return conversation, nil
}

// ListConversations returns a page by last message. params.Query matches titles and message text.
func (s *Service) ListConversations(ctx context.Context, ownerID uuid.UUID, params api.ListConversationsParams) (api.ConversationPage, error) {
	query := selectConversations(s.DB.WithContext(ctx), ownerID)
	if params.Query != nil && strings.TrimSpace(*params.Query) != "" {
		query = filterBySearchText(query, ownerID, strings.TrimSpace(*params.Query))
	}
	rows, nextCursor, err := conversationOrder.FindPage(query, params.Cursor, params.Limit)
	page := api.ConversationPage{Items: make([]api.Conversation, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		page.Items[index] = row.toAPI()
	}
	return page, err
}

// GetConversation returns one of the owner's conversations.
func (s *Service) GetConversation(ctx context.Context, ownerID, conversationID uuid.UUID) (api.Conversation, error) {
	conversation, err := getConversation(s.DB.WithContext(ctx), ownerID, conversationID)
	return conversation.toAPI(), err
}

// CreateConversation creates an empty conversation, or returns the one with the same idempotency key.
func (s *Service) CreateConversation(ctx context.Context, ownerID uuid.UUID, language api.Language, input api.NewConversation) (api.Conversation, error) {
	db := s.DB.WithContext(ctx)
	row := conversationRow{ID: uuid.New(), OwnerID: ownerID, LastMessageAt: db.NowFunc(), IdempotencyKey: input.IdempotencyKey}
	if input.Title != nil {
		row.Title = blocks.CollapseWhitespace(*input.Title)
	}
	if row.Title == "" {
		row.Title, row.HasDefaultTitle = locale.Translate(language, "chat.default_title", nil), true
	}
	result := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if result.Error == nil && result.RowsAffected == 0 {
		row = conversationRow{}
		result = selectConversations(db, ownerID).Take(&row, "idempotency_key = ?", input.IdempotencyKey)
	}
	if result.Error != nil {
		return api.Conversation{}, fmt.Errorf("create conversation of user %s: %w", ownerID, result.Error)
	}
	return row.toAPI(), nil
}

// RenameConversation sets a title that no later message replaces.
func (s *Service) RenameConversation(ctx context.Context, ownerID, conversationID uuid.UUID, title string) (api.Conversation, error) {
	if title = blocks.CollapseWhitespace(title); title == "" {
		return api.Conversation{}, apperror.ErrFieldRequired.WithField("title")
	}
	err := s.DB.WithContext(ctx).Model(&conversationRow{}).Where("id = ? AND owner_id = ?", conversationID, ownerID).
		Updates(map[string]any{"title": title, "has_default_title": false}).Error
	if err != nil {
		return api.Conversation{}, fmt.Errorf("rename conversation %s: %w", conversationID, err)
	}
	return s.GetConversation(ctx, ownerID, conversationID)
}

// DeleteConversation deletes a conversation with its turns. A running turn is charged what it reserved.
func (s *Service) DeleteConversation(ctx context.Context, ownerID, conversationID uuid.UUID) error {
	var unfinishedIDs []uuid.UUID
	err := s.runOwnerTransaction(ctx, ownerID, func(tx *gorm.DB, _ int) error {
		conversation, err := getConversation(tx, ownerID, conversationID)
		if err != nil {
			return err
		}
		err = tx.Model(&turnRow{}).Where("conversation_id = ?", conversationID).Where(unfinishedCondition).Pluck("id", &unfinishedIDs).Error
		if err != nil {
			return err
		}
		for _, turnID := range unfinishedIDs {
			if _, err := points.SettlePoints(tx, ownerID, turnID, conversationID); err != nil {
				return err
			}
		}
		return tx.Delete(&conversation).Error
	})
	if err != nil {
		return fmt.Errorf("delete conversation %s: %w", conversationID, err)
	}
	for _, turnID := range unfinishedIDs {
		s.localTurns.cancelTurn(turnID)
		s.publishTurnEnd(ctx, turnID)
	}
	return nil
}
