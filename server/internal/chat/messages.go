package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/pagination"
	"foldwell/server/internal/points"
)

const (
	messagesPerTurn      = 2
	defaultPageTurnCount = 25
)

var turnOrder = pagination.Order[turnRow, int64]{
	Column: "ordinal", IDColumn: "id", IsDescending: true,
	GetKey: func(row turnRow) (int64, uuid.UUID) { return row.Ordinal, row.ID },
}

// ListMessages returns the newest messages in ascending order. A page holds whole turns only.
func (s *Service) ListMessages(ctx context.Context, ownerID, conversationID uuid.UUID, params api.ListMessagesParams) (api.MessagePage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := getConversation(db, ownerID, conversationID); err != nil {
		return api.MessagePage{}, err
	}
	turnCount := defaultPageTurnCount
	if params.Limit != nil {
		turnCount = max(1, *params.Limit/messagesPerTurn)
	}
	turns, nextCursor, err := turnOrder.FindPage(selectTurns(db).Where("conversation_id = ?", conversationID), params.Cursor, &turnCount)
	if err != nil {
		return api.MessagePage{}, err
	}
	files, err := loadFileIndex(db, turns...)
	page := api.MessagePage{Items: []api.Message{}, NextCursor: nextCursor}
	for _, turn := range slices.Backward(turns) {
		messages := turn.toAPI(files)
		page.Items = append(page.Items, messages.UserMessage, messages.AssistantMessage)
	}
	return page, err
}

func describeTurn(db *gorm.DB, turn turnRow) (api.Turn, error) {
	files, err := loadFileIndex(db, turn)
	return turn.toAPI(files), err
}

func describeTurnResult(db *gorm.DB, turn turnRow) (api.TurnResult, error) {
	messages, err := describeTurn(db, turn)
	if err != nil {
		return api.TurnResult{}, err
	}
	balance, err := points.GetBalance(db, turn.OwnerID)
	return api.TurnResult{Message: messages.AssistantMessage, PointsBalance: balance}, err
}

// fileIndex holds the current name and state of the files that messages refer to.
type fileIndex map[uuid.UUID]api.Attachment

func loadFileIndex(db *gorm.DB, turns ...turnRow) (fileIndex, error) {
	var fileIDs []uuid.UUID
	for _, turn := range turns {
		fileIDs = append(fileIDs, turn.AttachmentFileIDs...)
		fileIDs = append(fileIDs, turn.Output.Answer.FileIDs...)
	}
	attachments, err := drive.ListUnlinkedAttachments(db, fileIDs)
	files := fileIndex{}
	for _, attachment := range attachments {
		files[attachment.ID] = attachment
	}
	return files, err
}

func (t turnRow) toAPI(files fileIndex) api.Turn {
	question := t.newMessage(t.UserMessageID, api.MessageRoleUser, t.Question, api.MessageStatusDone)
	for _, fileID := range t.AttachmentFileIDs {
		question.AttachmentFileIDs = append(question.AttachmentFileIDs, fileID)
		if attachment, exists := files[fileID]; exists {
			question.Attachments = append(question.Attachments, attachment)
		}
	}

	reply := t.newMessage(t.ID, api.MessageRoleAssistant, t.Output.Answer.Text, t.Status)
	reply.UserMessageID = &t.UserMessageID
	reply.FailureCode = t.FailureCode
	reply.IsStopped = t.IsStopped && t.Status == api.MessageStatusDone
	reply.IsRetried = t.IsRetried
	reply.PointsCharged = t.PointsCharged
	reply.ToolCalls = append(reply.ToolCalls, t.Output.Answer.ToolCalls...)
	reply.Notices = append(reply.Notices, t.Output.Answer.Notices...)
	reply.Blocks = append(reply.Blocks, t.Output.Answer.Blocks...)
	if len(t.Output.Answer.FileIDs) > 0 {
		files.refreshFileBlocks(reply.Blocks)
	}
	return api.Turn{UserMessage: question, AssistantMessage: reply}
}

func (f fileIndex) refreshFileBlocks(answerBlocks []api.Block) {
	for index, block := range answerBlocks {
		file, isFile := blocks.Decode(block).(api.FileBlock)
		if attachment, exists := f[file.Content.ID]; isFile && exists {
			answerBlocks[index] = blocks.NewAttachment(attachment)
		}
	}
}

func (t turnRow) newMessage(id uuid.UUID, role api.MessageRole, text string, status api.MessageStatus) api.Message {
	return api.Message{
		ID:                id,
		ConversationID:    t.ConversationID,
		Role:              role,
		Text:              text,
		Status:            status,
		CreatedAt:         t.CreatedAt,
		Blocks:            []api.Block{},
		ToolCalls:         []api.ToolCall{},
		AttachmentFileIDs: []uuid.UUID{},
		Attachments:       []api.Attachment{},
		Notices:           []string{},
	}
}
