package chat

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/database"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

// Conditions on status are literals, so that prepared statements can use the partial indexes.
const (
	queuedCondition     = "status = 'queued'"
	runningCondition    = "status = 'running'"
	unfinishedCondition = "status IN ('queued', 'running')"
)

// turnRow is a user message and its answer. ID identifies the assistant message.
type turnRow struct {
	ID             uuid.UUID
	UserMessageID  uuid.UUID
	ConversationID uuid.UUID
	OwnerID        uuid.UUID
	Ordinal        int64 `gorm:"->"`
	IdempotencyKey *uuid.UUID
	CreatedAt      time.Time

	Question          string
	AttachmentFileIDs []uuid.UUID `gorm:"serializer:json"`
	Language          api.Language

	Status      api.MessageStatus
	FailureCode *api.FailureCode
	// IsStopped on a running turn asks its worker to finish.
	IsStopped     bool
	IsRetried     bool
	PointsCharged int

	Output turnOutput `gorm:"embedded"`
}

func (turnRow) TableName() string { return "turns" }

// turnOutput is what a done turn stores: the answer for the user and the context for later turns.
type turnOutput struct {
	Answer           answer              `gorm:"serializer:json"`
	ToolResults      []prompt.ToolResult `gorm:"serializer:json"`
	LabeledSequences []tools.Sequence    `gorm:"serializer:json"`
}

type answer struct {
	Text      string         `json:"text,omitempty"`
	Blocks    []api.Block    `json:"blocks,omitempty"`
	ToolCalls []api.ToolCall `json:"toolCalls,omitempty"`
	Notices   []string       `json:"notices,omitempty"`
	// FileIDs lists the files of Blocks, so that a page of messages need not decode every block.
	FileIDs []uuid.UUID `json:"fileIds,omitempty"`
}

func (t turnRow) getQueueKey() queueKey {
	return queueKey{OwnerID: t.OwnerID, ConversationID: t.ConversationID}
}

func (t turnRow) isFinished() bool {
	return t.Status != api.MessageStatusQueued && t.Status != api.MessageStatusRunning
}

// selectTurns omits the columns that only a model request needs.
func selectTurns(db *gorm.DB) *gorm.DB {
	return db.Model(&turnRow{}).Omit("tool_results", "labeled_sequences")
}

func getTurn(db *gorm.DB, ownerID, turnID uuid.UUID) (turnRow, error) {
	var turn turnRow
	if err := selectTurns(db).Take(&turn, "id = ? AND owner_id = ?", turnID, ownerID).Error; err != nil {
		return turnRow{}, fmt.Errorf("get turn %s: %w", turnID, database.TranslateNotFound(err))
	}
	return turn, nil
}

func updateTurn(db *gorm.DB, turnID uuid.UUID, values any) error {
	if err := db.Model(&turnRow{ID: turnID}).Updates(values).Error; err != nil {
		return fmt.Errorf("update turn %s: %w", turnID, err)
	}
	return nil
}
