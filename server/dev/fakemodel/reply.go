package fakemodel

import (
	"encoding/json"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strings"

	"foldwell/server/internal/llm"
	"foldwell/server/internal/prompt"
)

var (
	toolErrorText = Text{
		English: "## This could not be computed\n\n%s",
		Chinese: "## 未能完成计算\n\n%s",
	}
	noToolPointsText = Text{
		English: "## Nothing was computed\n\nThis question needs a research tool, and your balance does not cover one. " +
			"Ask again when you have more points.",
		Chinese: "## 未进行计算\n\n回答这个问题需要调用研究工具，但当前积分不足。请在获得更多积分后再次提问。",
	}
	helpText = Text{
		English: "## I did not understand that\n\nI am the development stand-in for the AI model. " +
			"I recognise keywords and answer from the research tools' real output. You can ask me to:\n",
		Chinese: "## 我没有理解这个问题\n\n我是开发环境中的模型替身，只能识别关键词，并根据研究工具的真实输出作答。你可以让我：\n",
	}
)

// buildReply returns the tool calls that the question still needs or, without any, the answer.
func (m *Model) buildReply(question Question, offeredTools []llm.ToolDefinition) (llm.Message, error) {
	reply := llm.Message{Role: llm.RoleAssistant}
	intents := selectIntents(m.intents, question)
	// A sequence without a known keyword is a request for its analysis.
	if len(intents) == 0 && (len(question.Results) > 0 || len(question.pastedRecords) > 0) {
		intents = []Intent{buildDefaultIntent(question)}
	}
	if len(intents) == 0 {
		reply.Content = m.writeHelp(question)
		return reply, nil
	}
	var sections []string
	for _, intent := range intents {
		section, toolCalls, err := answerIntent(intent, question, offeredTools)
		if err != nil {
			return llm.Message{}, fmt.Errorf("answer intent of tool %s: %w", intent.Tool, err)
		}
		sections = append(sections, section)
		reply.ToolCalls = append(reply.ToolCalls, toolCalls...)
	}
	if len(reply.ToolCalls) == 0 {
		reply.Content = strings.Join(slices.Compact(sections), "\n\n")
	}
	return reply, nil
}

func answerIntent(intent Intent, question Question, offeredTools []llm.ToolDefinition) (string, []llm.ToolCall, error) {
	if _, isUnavailable := question.unavailableTools[intent.Tool]; isUnavailable {
		return question.Localize(intent.Unavailable), nil, nil
	}
	arguments, hasInput := intent.BuildArguments(question)
	if !hasInput {
		return question.Localize(intent.MissingInput), nil, nil
	}
	encoded, err := json.Marshal(arguments)
	if err != nil {
		return "", nil, err
	}
	call := llm.ToolCall{ID: llm.NewToolCallID(), Name: intent.Tool, Arguments: string(encoded)}
	results := question.Results
	if intent.ReusesEarlierResult {
		results = slices.Concat(results, question.EarlierResults)
	}
	if index := slices.IndexFunc(results, func(result prompt.ToolResult) bool { return isResultOfCall(result, call) }); index >= 0 {
		section, err := writeResult(intent, question, results[index])
		return section, nil, err
	}
	if len(offeredTools) == 0 {
		return question.Localize(noToolPointsText), nil, nil
	}
	return "", []llm.ToolCall{call}, nil
}

func isResultOfCall(result prompt.ToolResult, call llm.ToolCall) bool {
	// A call that the server refused to run has no arguments in its result.
	if result.Tool != call.Name || (result.Error != "" && result.Arguments == nil) {
		return result.Tool == call.Name
	}
	var arguments map[string]any
	if err := json.Unmarshal([]byte(call.Arguments), &arguments); err != nil {
		return false
	}
	maps.DeleteFunc(arguments, func(_ string, value any) bool { return value == nil || value == "" })
	return maps.EqualFunc(arguments, result.Arguments, reflect.DeepEqual)
}

func writeResult(intent Intent, question Question, result prompt.ToolResult) (string, error) {
	if result.Error != "" {
		return question.Localize(toolErrorText, result.Error), nil
	}
	return intent.WriteAnswer(question, result.Output)
}

// buildDefaultIntent returns the analysis intent, bound to the automatic analysis if there was one.
func buildDefaultIntent(question Question) Intent {
	intent := newAnalysisIntent()
	intent.ReusesEarlierResult = true
	if len(question.Results) > 0 {
		intent.BuildArguments = func(Question) (any, bool) { return question.Results[0].Arguments, true }
	}
	return intent
}

func (m *Model) writeHelp(question Question) string {
	lines := []string{question.Localize(helpText)}
	for _, intent := range slices.Backward(m.intents) {
		if capability := question.Localize(intent.Capability); capability != "" {
			lines = append(lines, "- "+capability)
		}
	}
	return strings.Join(lines, "\n")
}
