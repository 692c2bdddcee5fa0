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

var accessionPattern = regexp.MustCompile(`\b([OPQ]\d[A-Z\d]{3}\d|[A-NR-Z]\d([A-Z][A-Z\d]{2}\d){1,2})\b`)

// Question is the newest user message with what the request says about its conversation.
type Question struct {
	// Text is the question without its pasted sequences; RawText includes them.
	Text     string
	RawText  string
	Language api.Language
	// Sequences and EarlierResults cover the conversation, the newest last; Files has the newest first.
	Sequences      []prompt.Sequence
	Files          []prompt.File
	EarlierResults []prompt.ToolResult
	// Results are those of this turn's tool calls so far.
	Results          []prompt.ToolResult
	unavailableTools map[string]string
	pastedRecords    []bio.SequenceRecord
}

// Localize returns text in the language of the question, formatted with values as by fmt.Sprintf.
// Without values the text is returned unchanged.
func (q Question) Localize(text Text, values ...any) string {
	format := text.English
	if q.Language == api.LanguageZh {
		format = text.Chinese
	}
	if len(values) == 0 {
		return format
	}
	return fmt.Sprintf(format, values...)
}

// FindSequenceReference returns the sequence that the question is about: the one that it names, an
// accession in it, the newest one that no tool designed, or else the newest one.
func (q Question) FindSequenceReference() (string, bool) {
	if sequence, isFound := q.findNamedSequence(); isFound {
		return sequence.Label, true
	}
	if accession := q.FindAccession(); accession != "" {
		return accession, true
	}
	for _, sequence := range slices.Backward(q.Sequences) {
		if sequence.Origin != tools.OriginDesign {
			return sequence.Label, true
		}
	}
	if len(q.Sequences) == 0 {
		return "", false
	}
	return q.Sequences[len(q.Sequences)-1].Label, true
}

// findNamedSequence returns the first sequence pasted in the question or, without one, the sequence
// with the longest name that occurs in it.
func (q Question) findNamedSequence() (prompt.Sequence, bool) {
	records := q.pastedRecords
	var best prompt.Sequence
	for _, sequence := range slices.Backward(q.Sequences) {
		if len(records) > 0 {
			if len(records[0].Sequence) == sequence.Length && strings.HasPrefix(records[0].Sequence, sequence.Prefix) {
				return sequence, true
			}
		} else if len(sequence.Name) > len(best.Name) && containsPhrase(q.Text, sequence.Name) {
			best = sequence
		}
	}
	return best, best.Label != ""
}

// FindAccession returns the first UniProt accession of the question, or "".
func (q Question) FindAccession() string {
	return accessionPattern.FindString(q.Text)
}

// ListFiles returns the conversation's attachments of one category, those of the newest message
// first and in the order in which they were attached.
func (q Question) ListFiles(category api.FileCategory) []prompt.File {
	return slices.DeleteFunc(slices.Clone(q.Files), func(file prompt.File) bool { return file.Category != category })
}

func containsPhrase(text, phrase string) bool {
	return regexp.MustCompile(`(?i)(^|\W)` + regexp.QuoteMeta(phrase) + `(\W|$)`).MatchString(text)
}

func parseQuestion(request llm.Request) (Question, error) {
	var question Question
	for _, message := range request.Messages {
		switch message.Role {
		case llm.RoleUser:
			if err := question.addUserMessage(message.Content); err != nil {
				return Question{}, err
			}
		case llm.RoleTool:
			var result prompt.ToolResult
			if err := json.Unmarshal([]byte(message.Content), &result); err != nil {
				return Question{}, fmt.Errorf("decode result of tool call %s: %w", message.ToolCallID, err)
			}
			question.Results = append(question.Results, result)
		case llm.RoleSystem, llm.RoleAssistant:
		}
	}
	question.pastedRecords, question.Text = paste.ExtractSequences(question.RawText)
	return question, nil
}

func (q *Question) addUserMessage(content string) error {
	index := strings.LastIndex(content, prompt.ContextSeparator)
	if index < 0 {
		return errors.New("user message has no context separator")
	}
	var context prompt.Context
	if err := json.Unmarshal([]byte(content[index+len(prompt.ContextSeparator):]), &context); err != nil {
		return fmt.Errorf("decode question context: %w", err)
	}
	files := slices.DeleteFunc(context.Files, func(file prompt.File) bool { return file.IsDeleted })
	for _, earlier := range q.Files {
		if !slices.ContainsFunc(files, func(file prompt.File) bool { return file.ID == earlier.ID }) {
			files = append(files, earlier)
		}
	}
	q.RawText = content[:index]
	q.Language = context.Language
	q.Sequences = context.Sequences
	q.Files = files
	q.EarlierResults = append(q.EarlierResults, context.ToolResults...)
	q.unavailableTools = context.UnavailableTools
	return nil
}
