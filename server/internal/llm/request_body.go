package llm

import "encoding/json"

const functionToolType = "function"

// requestBody has only the four fields that every compatible server accepts.
type requestBody struct {
	Model    string           `json:"model"`
	Messages []requestMessage `json:"messages"`
	Tools    []requestTool    `json:"tools,omitempty"`
	Stream   bool             `json:"stream"`
}

type requestMessage struct {
	Role             Role              `json:"role"`
	Content          string            `json:"content"`
	ReasoningContent *string           `json:"reasoning_content,omitempty"`
	ToolCalls        []requestToolCall `json:"tool_calls,omitempty"`
	ToolCallID       string            `json:"tool_call_id,omitempty"`
}

type requestTool struct {
	Type     string         `json:"type"`
	Function ToolDefinition `json:"function"`
}

type requestToolCall struct {
	ID       string       `json:"id"`
	Type     string       `json:"type"`
	Function functionCall `json:"function"`
}

type functionCall struct {
	Name      string `json:"name"`
	Arguments string `json:"arguments"`
}

func buildRequestBody(modelName string, request Request) requestBody {
	body := requestBody{Model: modelName, Stream: true}
	for _, definition := range request.Tools {
		body.Tools = append(body.Tools, requestTool{Type: functionToolType, Function: definition})
	}
	for _, message := range request.Messages {
		body.Messages = append(body.Messages, buildRequestMessage(message, len(request.Tools) > 0))
	}
	return body
}

func buildRequestMessage(message Message, hasTools bool) requestMessage {
	encoded := requestMessage{Role: message.Role, Content: message.Content, ToolCallID: message.ToolCallID}
	// DeepSeek requires reasoning_content on assistant messages, even empty, when tools are in use.
	if message.Role == RoleAssistant && (hasTools || len(message.ToolCalls) > 0) {
		encoded.ReasoningContent = &message.Reasoning
	}
	for _, call := range message.ToolCalls {
		function := functionCall{Name: call.Name, Arguments: call.Arguments}
		// Servers parse the arguments of earlier calls and reject the request if they are invalid.
		if !json.Valid([]byte(function.Arguments)) {
			function.Arguments = emptyArguments
		}
		encoded.ToolCalls = append(encoded.ToolCalls, requestToolCall{ID: call.ID, Type: functionToolType, Function: function})
	}
	return encoded
}
