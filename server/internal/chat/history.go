package chat

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/prompt"
)

const (
	maxHistoryMessageCount = 20
	maxHistoryTurnCount    = maxHistoryMessageCount / messagesPerTurn
	// missingAnswerText replaces an answer without prose, because some servers reject empty messages.
	missingAnswerText = "(no text)"
)

// selectEarlierTurns selects the done turns of the conversation. Turns run in order, so all are earlier.
func (r *turnRunner) selectEarlierTurns(ctx context.Context) *gorm.DB {
	return r.service.DB.WithContext(ctx).Where("conversation_id = ? AND status = ?", r.turn.ConversationID, api.MessageStatusDone)
}

// buildMessages returns the system prompt, the history and the question. It works from the question
// backwards, so that the newest attachments are the first to receive text.
func (r *turnRunner) buildMessages(ctx context.Context) ([]llm.Message, error) {
	var history []turnRow
	err := r.selectEarlierTurns(ctx).Select("question", "attachment_file_ids", "tool_results", "answer").
		Order("ordinal DESC").Limit(maxHistoryTurnCount).Find(&history).Error
	if err != nil {
		return nil, fmt.Errorf("list the history of conversation %s: %w", r.turn.ConversationID, err)
	}
	attachments := newAttachmentReader(r)
	var messages []llm.Message
	for index, turn := range append([]turnRow{r.turn}, history...) {
		isCurrent := index == 0
		data := prompt.Context{ToolResults: turn.Output.ToolResults}
		if isCurrent {
			data.Sequences = prompt.DescribeSequences(r.workspace.Sequences)
			data.UnavailableTools = r.service.Tools.ListUnavailableReasons()
			data.LacksToolPoints = !r.offersTools
			data.Language = r.turn.Language
		} else {
			messages = append(messages, llm.Message{Role: llm.RoleAssistant, Content: cmp.Or(turn.Output.Answer.Text, missingAnswerText)})
		}
		if data.Files, err = attachments.readFiles(ctx, turn.AttachmentFileIDs, isCurrent); err != nil {
			return nil, err
		}
		content, err := prompt.FormatQuestion(turn.Question, data)
		if err != nil {
			return nil, err
		}
		messages = append(messages, llm.Message{Role: llm.RoleUser, Content: content})
	}
	messages = append(messages, llm.Message{Role: llm.RoleSystem, Content: prompt.System})
	slices.Reverse(messages)
	return messages, nil
}
