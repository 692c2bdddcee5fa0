package fakemodel

import (
	"encoding/json"
	"regexp"
	"slices"
)

// Text is one text in both languages.
type Text struct {
	English string
	Chinese string
}

// Intent maps one kind of question to one tool call and to the prose about its output.
type Intent struct {
	Tool string
	// Keywords is matched against the question without its pasted sequences.
	Keywords *regexp.Regexp
	// Applies, unless nil, is a further condition, such as an attached structure.
	Applies func(question Question) bool
	// IsCombinable intents run together when the first match is combinable too, as in
	// "predict kcat and optimum pH". Otherwise only the first match runs.
	IsCombinable bool
	// ReusesEarlierResult answers from an equal call of an earlier turn instead of repeating it.
	ReusesEarlierResult bool
	// Capability is a list item of the answer to a question that matches no intent. It may be empty.
	Capability Text
	// BuildArguments returns a value that encodes to the tool's arguments, or false if the question
	// lacks an input. MissingInput is then the answer.
	BuildArguments func(question Question) (any, bool)
	MissingInput   Text
	// Unavailable is the answer when this server lacks the tool's program.
	Unavailable Text
	// WriteAnswer returns Markdown: a "## " heading, a lead paragraph and any further prose.
	WriteAnswer AnswerWriter
}

// AnswerWriter writes prose from the JSON of a tool's Result.Data.
type AnswerWriter func(question Question, output json.RawMessage) (string, error)

// compileKeywords compiles a case-insensitive pattern.
func compileKeywords(pattern string) *regexp.Regexp {
	return regexp.MustCompile("(?is)" + pattern)
}

// decodeOutput adapts a writer that takes the tool's own data type.
func decodeOutput[Output any](write func(question Question, output Output) string) AnswerWriter {
	return func(question Question, encoded json.RawMessage) (string, error) {
		var output Output
		if err := json.Unmarshal(encoded, &output); err != nil {
			return "", err
		}
		return write(question, output), nil
	}
}

// missingSequenceText is the MissingInput of an intent that needs only a sequence.
var missingSequenceText = Text{
	English: "## Which protein?\n\nPaste its amino acid sequence, or attach a FASTA or PDB file from your drive.",
	Chinese: "## 请提供蛋白序列\n\n请粘贴氨基酸序列，或从云盘添加 FASTA 或 PDB 文件。",
}

func selectIntents(intents []Intent, question Question) []Intent {
	var selected []Intent
	for _, intent := range intents {
		if !intent.Keywords.MatchString(question.Text) || (intent.Applies != nil && !intent.Applies(question)) {
			continue
		}
		if len(selected) == 0 && !intent.IsCombinable {
			return []Intent{intent}
		}
		isDuplicate := slices.ContainsFunc(selected, func(other Intent) bool { return other.Tool == intent.Tool })
		if intent.IsCombinable && !isDuplicate {
			selected = append(selected, intent)
		}
	}
	return selected
}
