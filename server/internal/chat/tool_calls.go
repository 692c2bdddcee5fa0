package chat

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"foldwell/server/internal/api"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/locale"
	"foldwell/server/internal/points"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

const maxToolCallCount = 8

// analyzeNewProtein analyzes the first new protein of the question, as if the model had asked for it.
func (r *turnRunner) analyzeNewProtein(ctx context.Context, newSequences []tools.Sequence) error {
	index := slices.IndexFunc(newSequences, func(sequence tools.Sequence) bool { return sequence.Type == api.SeqTypeProtein })
	if index < 0 || !r.offersTools {
		return nil
	}
	request := llm.Message{Role: llm.RoleAssistant, ToolCalls: []llm.ToolCall{{
		ID:        llm.NewToolCallID(),
		Name:      tools.AnalyzeSequenceToolName,
		Arguments: fmt.Sprintf(`{"sequence":%q}`, newSequences[index].Label),
	}}}
	return r.answerToolCalls(ctx, request, r.writer.addAutomaticResult)
}

// answerToolCalls runs the calls of reply in order and appends one tool message for each.
func (r *turnRunner) answerToolCalls(ctx context.Context, reply llm.Message, addResult func(tools.Result)) error {
	r.messages = append(r.messages, reply)
	for _, request := range reply.ToolCalls {
		result, err := r.answerToolCall(ctx, request, addResult)
		if err != nil {
			return err
		}
		content, err := json.Marshal(result)
		if err != nil {
			return fmt.Errorf("encode result of tool %s: %w", request.Name, err)
		}
		r.messages = append(r.messages, llm.Message{Role: llm.RoleTool, ToolCallID: request.ID, Content: string(content)})
	}
	return nil
}

// answerToolCall charges for request only if it runs. The model is told why a call did not.
func (r *turnRunner) answerToolCall(ctx context.Context, request llm.ToolCall, addResult func(tools.Result)) (prompt.ToolResult, error) {
	call, err := r.service.Tools.PrepareCall(r.workspace, request)
	if err != nil {
		return prompt.ToolResult{Tool: request.Name, Error: err.Error()}, nil
	}
	for _, earlier := range r.toolResults {
		if call.IsRepeatOf(earlier.Tool, earlier.Arguments) {
			return earlier, nil
		}
	}
	if len(r.toolResults) == maxToolCallCount {
		return r.withdrawTools(request, "chat.notices.tool_limit", maxToolCallCount), nil
	}
	// A stop during the commit could otherwise leave a reservation for a call that has no card.
	err = r.service.reserveToolPoints(context.WithoutCancel(ctx), r.turn)
	if errors.Is(err, points.ErrInsufficientPoints) {
		return r.withdrawTools(request, "chat.notices.tool_points_spent", points.ToolCost), nil
	}
	if err != nil {
		return prompt.ToolResult{}, fmt.Errorf("reserve points for tool %s: %w", request.Name, err)
	}
	return r.runToolCall(ctx, call, addResult)
}

// withdrawTools refuses request, tells the user why and offers no tools for the rest of the turn.
func (r *turnRunner) withdrawTools(request llm.ToolCall, noticeID string, count int) prompt.ToolResult {
	notice := r.workspace.Translate(noticeID, locale.Data{"Count": count})
	r.writer.addNotice(notice)
	r.offersTools = false
	return prompt.ToolResult{Tool: request.Name, Error: notice}
}

func (r *turnRunner) runToolCall(ctx context.Context, call *tools.Call, addResult func(tools.Result)) (prompt.ToolResult, error) {
	toolContext, cancel := context.WithTimeout(ctx, r.service.Timing.ToolTimeout)
	defer cancel()
	var card api.ToolCall
	result, err := call.Run(toolContext, func(changed api.ToolCall) {
		card = changed
		card.MessageID = r.turn.ID
		r.writer.setToolCall(card)
	})
	switch {
	case err == nil:
		addResult(result)
	case tools.IsInvalidInput(err) || errors.Is(err, tools.ErrServerBusy):
		if err := r.service.releaseToolPoints(context.WithoutCancel(ctx), r.turn); err != nil {
			return prompt.ToolResult{}, fmt.Errorf("release points of tool %s: %w", card.Tool, err)
		}
		r.addNotice("chat.notices.tool_not_started", nil)
	}
	toolResult, err := prompt.NewToolResult(card, result.Data)
	if err != nil {
		return prompt.ToolResult{}, err
	}
	r.toolResults = append(r.toolResults, toolResult)
	return toolResult, ctx.Err()
}
