package chat

import (
	"context"
	"errors"
	"fmt"
	"time"

	"foldwell/server/internal/database"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/locale"
	"foldwell/server/internal/points"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

// maxCompletionCount leaves a model that uses every tool call a few attempts at invalid ones.
const maxCompletionCount = maxToolCallCount + 4

// turnRunner alternates between the model and the tools until the model has answered one question.
type turnRunner struct {
	service   *Service
	turn      turnRow
	workspace *tools.Workspace
	writer    *answerWriter
	messages  []llm.Message
	// toolResults has one entry for each call that ran.
	toolResults []prompt.ToolResult
	offersTools bool
}

func newTurnRunner(service *Service, turn claimedTurn, publishEvent publishFunc) *turnRunner {
	return &turnRunner{
		service:     service,
		turn:        turn.turnRow,
		workspace:   &tools.Workspace{Environment: service.ToolEnvironment, OwnerID: turn.OwnerID, Language: turn.Language},
		writer:      newAnswerWriter(turn.Language, publishEvent),
		offersTools: turn.remainingBalance >= points.ToolCost,
	}
}

func (r *turnRunner) generateAnswer(ctx context.Context) error {
	if !r.offersTools {
		r.addNotice("chat.notices.no_tool_points", locale.Data{"Count": points.ToolCost})
	}
	newSequences, err := r.labelSequences(ctx)
	if err != nil {
		return err
	}
	if r.messages, err = r.buildMessages(ctx); err != nil {
		return err
	}
	if err := r.analyzeNewProtein(ctx, newSequences); err != nil {
		return err
	}
	for index := range maxCompletionCount {
		r.offersTools = r.offersTools && index < maxCompletionCount-1
		reply, err := r.requestCompletion(ctx)
		if err != nil {
			return err
		}
		if len(reply.ToolCalls) == 0 {
			return r.endAnswer(reply)
		}
		r.writer.endPreamble()
		if err := r.answerToolCalls(ctx, reply, r.writer.addToolResult); err != nil {
			return err
		}
	}
	return fmt.Errorf("%w: no answer after %d completions", errModelFailed, maxCompletionCount)
}

func (r *turnRunner) endAnswer(lastReply llm.Message) error {
	r.writer.endProse()
	if r.writer.isEmpty() {
		return fmt.Errorf("%w: the answer is empty", errModelFailed)
	}
	r.writer.addOrderOffer(r.workspace.OfferOrder(r.writer.orderLabel))
	if lastReply.IsTruncated {
		r.addNotice("chat.notices.answer_truncated", nil)
	}
	return nil
}

// requestCompletion streams one reply into the answer. Any output restarts ModelTimeout.
func (r *turnRunner) requestCompletion(ctx context.Context) (llm.Message, error) {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	idleTimer := time.AfterFunc(r.service.ModelTimeout, func() { cancel(errTimeout) })
	defer idleTimer.Stop()

	request := llm.Request{Messages: r.messages}
	if r.offersTools {
		request.Tools = r.service.Tools.ListDefinitions()
	}
	reply, err := r.service.Model.StreamCompletion(ctx, request, func(text string) {
		idleTimer.Reset(r.service.ModelTimeout)
		r.writer.writeText(database.SanitizeText(text))
	})
	switch {
	case err == nil:
		return reply, nil
	case errors.Is(context.Cause(ctx), errTimeout):
		return llm.Message{}, errTimeout
	default:
		return llm.Message{}, fmt.Errorf("%w: %w", errModelFailed, err)
	}
}

func (r *turnRunner) addNotice(messageID string, data locale.Data) {
	r.writer.addNotice(r.workspace.Translate(messageID, data))
}

func (r *turnRunner) buildOutput() turnOutput {
	return turnOutput{Answer: r.writer.buildAnswer(), ToolResults: r.toolResults, LabeledSequences: r.workspace.ListLabeledSequences()}
}
