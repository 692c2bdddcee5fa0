// Package llm defines the language model that answers chat turns, and implements it for
// OpenAI-compatible chat-completions endpoints.
package llm

import (
	"context"
	"encoding/json"
)

// Model generates the next assistant message of a conversation.
type Model interface {
	// StreamCompletion returns the complete assistant message. It calls onOutput on the caller's
	// goroutine for every delta; text is empty when the delta is reasoning or part of a tool call.
	StreamCompletion(ctx context.Context, request Request, onOutput func(text string)) (Message, error)
}

// Request is the input of one completion.
type Request struct {
	Messages []Message
	Tools    []ToolDefinition
}

// Role identifies the author of a Message.
type Role string

// The roles of the chat-completions protocol.
const (
	RoleSystem    Role = "system"
	RoleUser      Role = "user"
	RoleAssistant Role = "assistant"
	RoleTool      Role = "tool"
)

// Message is one entry of the model's context.
type Message struct {
	Role    Role
	Content string
	// Reasoning is hidden from the user and sent back to the model within the same turn.
	Reasoning string
	ToolCalls []ToolCall
	// ToolCallID is the ID of the call that a RoleTool message answers.
	ToolCallID string
	// IsTruncated reports a reply that ended at the model's token limit.
	IsTruncated bool
}

// ToolCall is the model's request to run a tool. Arguments is unvalidated JSON text.
type ToolCall struct {
	ID        string
	Name      string
	Arguments string
}

// ToolDefinition offers a tool to the model. Parameters is the JSON schema of its arguments.
type ToolDefinition struct {
	Name        string          `json:"name"`
	Description string          `json:"description"`
	Parameters  json.RawMessage `json:"parameters"`
}
