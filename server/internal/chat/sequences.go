package chat

import (
	"context"
	"errors"
	"fmt"

	"foldwell/server/internal/api"
	"foldwell/server/internal/tools"
)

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

// labelSequencesOfFailedTurn labels the newest sequences among the turns that failed since the last
// done one. A follow-up then refers to that protein and not to an older one.
func (r *turnRunner) labelSequencesOfFailedTurn(ctx context.Context) error {
	var turns []turnRow
	err := r.service.DB.WithContext(ctx).Select("status", "question", "attachment_file_ids").
		Where("conversation_id = ? AND status IN ('done', 'failed')", r.turn.ConversationID).
		Order("ordinal DESC").Limit(maxHistoryTurnCount).Find(&turns).Error
	if err != nil {
		return fmt.Errorf("list the last turns of conversation %s: %w", r.turn.ConversationID, err)
	}
	for _, turn := range turns {
		if turn.Status != api.MessageStatusFailed {
			break
		}
		sequences, _, err := r.readQuestionSequences(ctx, turn)
		if err != nil {
			return err
		}
		if len(sequences) > 0 {
			r.workspace.LabelUserSequences(sequences)
			break
		}
	}
	return nil
}

// readQuestionSequences returns the pasted and attached sequences of turn, and a notice for each
// ambiguous paste and each malformed sequence or structure file.
func (r *turnRunner) readQuestionSequences(ctx context.Context, turn turnRow) (sequences []tools.Sequence, notices []string, err error) {
	sequences = tools.ExtractPastedSequences(turn.Question)
	notices = r.workspace.ListPasteNotices(turn.Question)
	if len(turn.AttachmentFileIDs) == 0 {
		return sequences, notices, nil
	}
	if err := r.service.parserSlots.Acquire(ctx, 1); err != nil {
		return nil, nil, err
	}
	defer r.service.parserSlots.Release(1)
	for _, fileID := range turn.AttachmentFileIDs {
		content, err := r.workspace.OpenFile(ctx, fileID.String())
		if errors.Is(err, tools.ErrUnknownFile) {
			continue
		}
		if err != nil {
			return nil, nil, fmt.Errorf("open attachment %s: %w", fileID, err)
		}
		fileSequences, err := tools.ReadAttachedSequences(content)
		if err := errors.Join(err, content.Close()); err != nil {
			notices = append(notices, r.workspace.NewUnreadableFileError(content, err).TranslateMessage(r.turn.Language))
		}
		sequences = append(sequences, fileSequences...)
	}
	return sequences, notices, nil
}
