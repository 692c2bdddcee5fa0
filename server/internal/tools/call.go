package tools

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"runtime/debug"
	"time"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
)

// Call is one execution of a tool within a turn's Workspace. It is not safe for concurrent use.
type Call struct {
	*Workspace
	card         api.ToolCall
	run          runFunc
	onCardChange func(card api.ToolCall)
}

func newCall(workspace *Workspace, toolName string, arguments map[string]any, run runFunc) *Call {
	return &Call{Workspace: workspace, run: run, card: api.ToolCall{
		ID:        uuid.New(),
		Tool:      toolName,
		Title:     workspace.Translate("tools."+toolName+".title", nil),
		Method:    workspace.Translate("tools."+toolName+".method", nil),
		Input:     arguments,
		InputRows: []api.ToolInputRow{},
		Status:    api.ToolCallStatusRunning,
	}}
}

// IsRepeatOf reports whether c has the given tool name and arguments.
func (c *Call) IsRepeatOf(toolName string, arguments map[string]any) bool {
	return c.card.Tool == toolName && reflect.DeepEqual(c.card.Input, arguments)
}

// addInputRows shows the inputs that have a value on the running card.
func (c *Call) addInputRows(inputs ...propertyRow) {
	for _, input := range inputs {
		if input.value != "" {
			c.appendInputRow(api.ToolInputRow{Label: c.translateLabel(input.labelName), Value: input.value})
		}
	}
}

// addMonospaceInputRow shows residues, mutations or SMILES. labelID is a locale message ID.
func (c *Call) addMonospaceInputRow(labelID, value string) {
	c.appendInputRow(api.ToolInputRow{Label: c.Translate(labelID, nil), Value: value, IsMonospace: true})
}

func (c *Call) appendInputRow(row api.ToolInputRow) {
	c.card.InputRows = append(c.card.InputRows, row)
	c.onCardChange(c.card)
}

// Run executes the tool and passes every state of its card to onCardChange. After an error, the
// last card's OutputSummary is the message for the user.
func (c *Call) Run(ctx context.Context, onCardChange func(card api.ToolCall)) (Result, error) {
	startedAt := time.Now()
	c.card.StartedAt = startedAt.UTC()
	c.onCardChange = onCardChange
	onCardChange(c.card)

	result, err := c.runWithRecovery(ctx)
	c.card.DurationMs = max(1, int(time.Since(startedAt).Milliseconds()))
	if err != nil {
		c.card.Status = api.ToolCallStatusError
		c.card.OutputSummary = c.describeError(ctx, err)
	} else {
		c.card.Status = api.ToolCallStatusOk
		c.card.OutputSummary = result.Summary
		c.card.Method = cmp.Or(result.Method, c.card.Method)
		if result.Confidence != "" {
			c.card.Confidence = &result.Confidence
		}
	}
	onCardChange(c.card)
	return result, err
}

func (c *Call) runWithRecovery(ctx context.Context) (result Result, err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("tool panicked: %v\n%s", value, debug.Stack())
		}
	}()
	return c.run(ctx, c)
}

func (c *Call) describeError(ctx context.Context, err error) string {
	if codedError, isCoded := errors.AsType[*apperror.Error](err); isCoded {
		return codedError.TranslateMessage(c.Language)
	}
	switch {
	case errors.Is(ctx.Err(), context.DeadlineExceeded):
		return c.Translate("tool_call.timed_out", nil)
	case ctx.Err() != nil:
		return c.Translate("tool_call.stopped", nil)
	default:
		slog.ErrorContext(ctx, "tool call failed", "tool", c.card.Tool, "error", err)
		return c.Translate("tool_call.failed", nil)
	}
}
