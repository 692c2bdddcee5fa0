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
	sequences, notices, err := r.readQuestionSequences(ctx, r.turn)
	if err != nil {
		return nil, err
	}
	for _, notice := range notices {
		r.writer.addNotice(notice)
	}
	if len(sequences) == 0 {
		return nil, r.labelSequencesOfFailedTurn(ctx)
	}
	return r.workspace.LabelUserSequences(sequences), nil
}

// labelSequencesOfFailedTurn makes a follow-up to a failed question refer to that question's protein
// and not to an older one.
func (r *turnRunner) labelSequencesOfFailedTurn(ctx context.Context) error {
	var previous turnRow
	err := r.service.DB.WithContext(ctx).Select("status", "question", "attachment_file_ids").
		Where("conversation_id = ? AND status IN ('done', 'failed')", r.turn.ConversationID).Order("ordinal DESC").Limit(1).Find(&previous).Error
	if err != nil || previous.Status != api.MessageStatusFailed {
		return err
	}
	sequences, _, err := r.readQuestionSequences(ctx, previous)
	r.workspace.LabelUserSequences(sequences)
	return err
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
