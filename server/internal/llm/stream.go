package llm

import (
	"bufio"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strings"
)

const (
	maxLineBytes = 16 << 20
	// maxOutputBytes ends a model that repeats itself. It exceeds the token limit of common models.
	maxOutputBytes = 1 << 20
)

// ErrOutputTooLong reports a reply whose text, reasoning and tool calls exceed maxOutputBytes.
var ErrOutputTooLong = fmt.Errorf("completion output exceeds %d bytes", maxOutputBytes)

// ErrIncompleteStream reports a stream that ended with neither a finish reason nor [DONE].
var ErrIncompleteStream = errors.New("completion stream ended without finish_reason or [DONE]")

type streamChunk struct {
	Error   any `json:"error"`
	Choices []struct {
		Delta        streamDelta `json:"delta"`
		FinishReason string      `json:"finish_reason"`
	} `json:"choices"`
}

// describeError omits the error's message, which may quote the user's text and so must not be logged.
func (c streamChunk) describeError() string {
	fields, isObject := c.Error.(map[string]any)
	if !isObject {
		return "no error code"
	}
	return fmt.Sprintf("type %v, code %v, param %v", fields["type"], fields["code"], fields["param"])
}

type streamDelta struct {
	Content          string          `json:"content"`
	Reasoning        string          `json:"reasoning"`
	ReasoningContent string          `json:"reasoning_content"`
	ToolCalls        []toolCallDelta `json:"tool_calls"`
}

func (d streamDelta) countBytes() int {
	byteCount := len(d.Content) + len(cmp.Or(d.ReasoningContent, d.Reasoning))
	for _, toolCall := range d.ToolCalls {
		byteCount += len(toolCall.ID) + len(toolCall.Function.Name) + len(toolCall.Function.Arguments)
	}
	return byteCount
}

// messageBuilder accumulates the deltas of one completion.
type messageBuilder struct {
	content      strings.Builder
	reasoning    strings.Builder
	thinkFilter  thinkFilter
	toolCalls    toolCallAccumulator
	finishReason string
	outputBytes  int
	onOutput     func(text string)
}

func readStream(body io.Reader, onOutput func(text string)) (Message, error) {
	builder := messageBuilder{onOutput: onOutput}
	scanner := bufio.NewScanner(body)
	scanner.Buffer(nil, maxLineBytes)
	for scanner.Scan() {
		data, isDataLine := strings.CutPrefix(scanner.Text(), "data:")
		data = strings.TrimSpace(data)
		if !isDataLine || data == "" {
			continue
		}
		if data == "[DONE]" {
			return builder.buildMessage(), nil
		}
		if err := builder.addChunk(data); err != nil {
			return Message{}, err
		}
	}
	if builder.finishReason == "" {
		return Message{}, errors.Join(ErrIncompleteStream, scanner.Err())
	}
	return builder.buildMessage(), nil
}

func (b *messageBuilder) addChunk(data string) error {
	var chunk streamChunk
	if err := json.Unmarshal([]byte(data), &chunk); err != nil {
		return fmt.Errorf("decode completion chunk: %w", err)
	}
	if chunk.Error != nil {
		return fmt.Errorf("completion stream returned an error: %s", chunk.describeError())
	}
	for _, choice := range chunk.Choices {
		if b.outputBytes += choice.Delta.countBytes(); b.outputBytes > maxOutputBytes {
			return ErrOutputTooLong
		}
		b.addDelta(choice.Delta)
		b.finishReason = cmp.Or(b.finishReason, choice.FinishReason)
	}
	return nil
}

func (b *messageBuilder) addDelta(delta streamDelta) {
	reasoning := cmp.Or(delta.ReasoningContent, delta.Reasoning)
	if delta.Content == "" && reasoning == "" && len(delta.ToolCalls) == 0 {
		return
	}
	b.reasoning.WriteString(reasoning)
	for _, toolCall := range delta.ToolCalls {
		b.toolCalls.addDelta(toolCall)
	}
	b.emitText(b.thinkFilter.filterText(delta.Content))
}

func (b *messageBuilder) emitText(text string) {
	b.content.WriteString(text)
	b.onOutput(text)
}

func (b *messageBuilder) buildMessage() Message {
	if text := b.thinkFilter.flushText(); text != "" {
		b.emitText(text)
	}
	return Message{
		Role:        RoleAssistant,
		Content:     b.content.String(),
		Reasoning:   b.reasoning.String(),
		ToolCalls:   b.toolCalls.buildCalls(),
		IsTruncated: b.finishReason == "length",
	}
}
