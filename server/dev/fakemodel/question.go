package fakemodel

import (
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/paste"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

var quotationPattern = regexp.MustCompile(`“[^“”]*”`)

// Question is the newest user message with what the request says about its conversation.
type Question struct {
	RawText string
	// Text is RawText without pasted sequences and file names.
	Text string
	// KeywordText is Text without sequence names and quotations, which may contain any keyword.
	KeywordText string
	Language    api.Language
	// Subject is set for an intent that takes a sequence.
	Subject prompt.Sequence

	// Sequences and EarlierTurns cover the conversation, the newest last.
	Sequences    []prompt.Sequence
	EarlierTurns []chatTurn
	// Files covers the conversation, the newest first. NewFiles are attached to this question.
	Files, NewFiles []prompt.File
	PastedRecords   []bio.SequenceRecord
	// Results are those of this turn's tool calls so far.
	Results          []prompt.ToolResult
	UnavailableTools map[string]string
}

type chatTurn struct {
	prompt.Context
	rawText, answer string
}

// HasKeyword reports whether pattern matches KeywordText.
func (q Question) HasKeyword(pattern *regexp.Regexp) bool {
	return pattern.MatchString(q.KeywordText)
}

// HasNewInput reports whether the question brings a sequence or a file.
func (q Question) HasNewInput() bool {
	return len(q.PastedRecords) > 0 || len(q.NewFiles) > 0
}

// HasAutomaticAnalysis reports whether the server has analyzed a new protein of this question.
func (q Question) HasAutomaticAnalysis() bool {
	return q.HasNewInput() && len(q.Results) > 0 && q.Results[0].Tool == tools.AnalyzeSequenceToolName
}

// ListEarlierResults returns the successful tool results of earlier turns, the newest first.
func (q Question) ListEarlierResults() []prompt.ToolResult {
	var results []prompt.ToolResult
	for _, turn := range q.EarlierTurns {
		results = append(results, turn.ToolResults...)
	}
	slices.Reverse(results)
	return slices.DeleteFunc(results, func(result prompt.ToolResult) bool { return result.Error != "" })
}

// FindLatestResult returns the first of ListEarlierResults, or the zero value.
func (q Question) FindLatestResult() prompt.ToolResult {
	if results := q.ListEarlierResults(); len(results) > 0 {
		return results[0]
	}
	return prompt.ToolResult{}
}

func parseQuestion(request llm.Request) (Question, error) {
	var turns []chatTurn
	var results []prompt.ToolResult
	for _, message := range request.Messages {
		switch message.Role {
		case llm.RoleUser:
			turn, err := parseUserMessage(message.Content)
			if err != nil {
				return Question{}, err
			}
			turns = append(turns, turn)
		case llm.RoleAssistant:
			turns[len(turns)-1].answer = message.Content
		case llm.RoleTool:
			var result prompt.ToolResult
			if err := json.Unmarshal([]byte(message.Content), &result); err != nil {
				return Question{}, fmt.Errorf("decode result of tool call %s: %w", message.ToolCallID, err)
			}
			results = append(results, result)
		}
	}
	if len(turns) == 0 {
		return Question{}, errors.New("request has no user message")
	}
	current := turns[len(turns)-1]
	question := Question{
		RawText:          current.rawText,
		Language:         current.Language,
		Sequences:        current.Sequences,
		EarlierTurns:     turns[:len(turns)-1],
		Files:            listAttachments(turns...),
		NewFiles:         listAttachments(current),
		Results:          results,
		UnavailableTools: current.UnavailableTools,
	}
	question.PastedRecords, _ = paste.ExtractSequences(question.RawText)
	question.Text, question.KeywordText = question.extractTexts(question.RawText)
	return question, nil
}

func parseUserMessage(content string) (chatTurn, error) {
	index := strings.LastIndex(content, prompt.ContextSeparator)
	if index < 0 {
		return chatTurn{}, errors.New("user message has no context separator")
	}
	turn := chatTurn{rawText: content[:index]}
	if err := json.Unmarshal([]byte(content[index+len(prompt.ContextSeparator):]), &turn.Context); err != nil {
		return chatTurn{}, fmt.Errorf("decode question context: %w", err)
	}
	return turn, nil
}

// listAttachments returns each file that still exists once, those of the last turn first.
func listAttachments(turns ...chatTurn) []prompt.File {
	var files []prompt.File
	for _, turn := range slices.Backward(turns) {
		for _, file := range turn.Files {
			if !file.IsDeleted && !slices.ContainsFunc(files, func(other prompt.File) bool { return other.ID == file.ID }) {
				files = append(files, file)
			}
		}
	}
	return files
}

// extractTexts returns the Text and the KeywordText of a question of this conversation.
func (q Question) extractTexts(rawText string) (text, keywordText string) {
	_, text = paste.ExtractSequences(rawText)
	text = spelledSubstitutionPattern.ReplaceAllString(text, "$1$2")
	for _, file := range slices.Concat(listSavedStructures(q), q.Files) {
		text = removePhrase(text, file.Name)
	}
	keywordText = quotationPattern.ReplaceAllString(text, "“”")
	for _, sequence := range sortByNameLength(q.Sequences) {
		keywordText = removePhrase(keywordText, sequence.Name)
	}
	return text, keywordText
}

// sortByNameLength returns a copy with the longest name first, since a variant's name contains its parent's.
func sortByNameLength(sequences []prompt.Sequence) []prompt.Sequence {
	sorted := slices.Clone(sequences)
	slices.Reverse(sorted)
	slices.SortStableFunc(sorted, func(a, b prompt.Sequence) int { return len(b.Name) - len(a.Name) })
	return sorted
}
