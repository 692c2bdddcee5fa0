package fakemodel

import (
	"encoding/json"
	"maps"
	"reflect"
	"slices"

	"foldwell/server/internal/llm"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

var (
	toolErrorText       = Text{"## This could not be computed\n\n%s", "## 未能完成计算\n\n%s"}
	missingEvidenceText = Text{"## The catalogue has no answer\n\n%s", "## 蛋白库中没有相关证据\n\n%s"}
	noToolPointsText    = Text{
		"## Nothing was computed\n\nThis question needs a research tool, and your balance does not cover one. Ask again when you have more points.",
		"## 未进行计算\n\n回答这个问题需要调用研究工具，但当前积分不足。请在获得更多积分后再次提问。",
	}
)

// requestOutput returns the output of the intent's tool call. Without one it returns nil, and adds
// either the call or a section that gives the reason.
func (b *replyBuilder) requestOutput(intent Intent, question Question) (json.RawMessage, error) {
	arguments, err := normalizeArguments(intent.BuildArguments(question))
	if err != nil {
		return nil, err
	}
	results := question.Results
	if intent.ReusesEarlierResult {
		results = slices.Concat(results, question.ListEarlierResults())
	}
	index := slices.IndexFunc(results, func(result prompt.ToolResult) bool {
		// A call that the server refused to run has no arguments in its result.
		isRefused := result.Error != "" && result.Arguments == nil
		return result.Tool == intent.Tool && (isRefused || maps.EqualFunc(arguments, result.Arguments, reflect.DeepEqual))
	})
	switch {
	case index >= 0:
		return b.readOutput(results[index], question)
	case !b.canCallTools:
		b.failures = append(b.failures, question.Localize(noToolPointsText))
		return nil, nil
	default:
		encoded, err := json.Marshal(arguments)
		b.toolCalls = append(b.toolCalls, llm.ToolCall{ID: llm.NewToolCallID(), Name: intent.Tool, Arguments: string(encoded)})
		return nil, err
	}
}

func (b *replyBuilder) readOutput(result prompt.ToolResult, question Question) (json.RawMessage, error) {
	if result.Error != "" {
		b.failures = append(b.failures, question.Localize(toolErrorText, result.Error))
		return nil, nil
	}
	var missing tools.MissingEvidence
	if err := json.Unmarshal(result.Output, &missing); err != nil {
		return nil, err
	}
	if missing.Statement != "" {
		b.failures = append(b.failures, writeMissingEvidence(question, missing))
		return nil, nil
	}
	b.reportedTools = append(b.reportedTools, result.Tool)
	return result.Output, nil
}

// writeMissingEvidence offers, for a sequence, the tasks that need no catalog.
func writeMissingEvidence(question Question, missing tools.MissingEvidence) string {
	answer := question.Localize(missingEvidenceText, missing.Statement)
	if question.Subject.Name == "" {
		return answer
	}
	return answer + "\n\n" + formatNextSteps(question.Localize(Text{
		"Is %[1]s soluble?\nDraft an experiment plan for %[1]s",
		"预测“%[1]s”的溶解性\n为“%[1]s”起草实验方案",
	}, question.Subject.Name))
}

// normalizeArguments returns value as a tool result repeats it: decoded JSON without empty values.
func normalizeArguments(value any) (map[string]any, error) {
	encoded, err := json.Marshal(value)
	if err != nil {
		return nil, err
	}
	var arguments map[string]any
	err = json.Unmarshal(encoded, &arguments)
	maps.DeleteFunc(arguments, func(_ string, argument any) bool {
		list, isList := argument.([]any)
		return argument == nil || argument == "" || argument == 0.0 || isList && len(list) == 0
	})
	return arguments, err
}
