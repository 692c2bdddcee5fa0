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
	"foldwell/server/internal/tools"
)

const (
	maxHistoryMessageCount = 20
	// missingAnswerText replaces an answer without prose, because some servers reject empty messages.
	missingAnswerText = "(no text)"
)

// selectEarlierTurns selects the done turns of the conversation. Turns run in order, so all are earlier.
func (r *turnRunner) selectEarlierTurns(ctx context.Context) *gorm.DB {
	return r.service.DB.WithContext(ctx).Where("conversation_id = ? AND status = ?", r.turn.ConversationID, api.MessageStatusDone)
}

// labelSequences restores the sequences of all earlier turns, labels those of the question and
// returns the ones that are new to the conversation.
func (r *turnRunner) labelSequences(ctx context.Context) ([]tools.Sequence, error) {
	var turns []turnRow
	err := r.selectEarlierTurns(ctx).Select("labeled_sequences").Where("labeled_sequences IS NOT NULL").Order("ordinal").Find(&turns).Error
	if err != nil {
		return nil, fmt.Errorf("list the sequences of conversation %s: %w", r.turn.ConversationID, err)
	}
	for _, turn := range turns {
		r.workspace.RestoreSequences(turn.Output.LabeledSequences)
	}
	sequences := tools.ExtractPastedSequences(r.turn.Question)
	for _, fileID := range r.turn.AttachmentFileIDs {
		fileSequences, err := r.readAttachedSequences(ctx, fileID)
		if err != nil {
			return nil, err
		}
		sequences = append(sequences, fileSequences...)
	}
	return r.workspace.LabelUserSequences(sequences), nil
}

// buildMessages returns the system prompt, the history and the question. It works from the question
// backwards, so that the newest attachments are the first to receive text.
func (r *turnRunner) buildMessages(ctx context.Context) ([]llm.Message, error) {
	var history []turnRow
	err := r.selectEarlierTurns(ctx).Select("question", "attachment_file_ids", "tool_results", "answer").
		Order("ordinal DESC").Limit(maxHistoryMessageCount / messagesPerTurn).Find(&history).Error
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
