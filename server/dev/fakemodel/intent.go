package fakemodel

import "encoding/json"

// Intent maps one kind of question to at most one tool call and to the prose of its answer.
type Intent struct {
	Matches func(question Question) bool
	// WriteDirectAnswer, unless nil, returns the Markdown that replaces the tool call, such as a
	// request for a missing input. It returns "" if the tool should run.
	WriteDirectAnswer func(question Question) string

	Tool string
	// TakesSequence intents are answered only once Question.Subject is known.
	TakesSequence bool
	// ReusesEarlierResult intents answer from an equal call of an earlier turn instead of repeating it.
	ReusesEarlierResult bool
	// BuildArguments returns a value that encodes to the tool's arguments. Empty values are omitted.
	BuildArguments func(question Question) any
	WriteAnswer    answerWriter
}

// answerWriter returns a "## " heading, a lead paragraph and any further Markdown for the JSON of a
// tool's Result.Data.
type answerWriter func(question Question, output json.RawMessage) (string, error)

type toolArguments map[string]any

// newAnswerWriter adapts a function that takes the tool's own data type.
func newAnswerWriter[Output any](write func(question Question, output Output) string) answerWriter {
	return func(question Question, encoded json.RawMessage) (string, error) {
		var output Output
		if err := json.Unmarshal(encoded, &output); err != nil {
			return "", err
		}
		return write(question, output), nil
	}
}

func buildSequenceArguments(question Question) any {
	return toolArguments{"sequence": question.Subject.Label}
}

// newFixedAnswerIntent returns an intent without a tool.
func newFixedAnswerIntent(matches func(question Question) bool, answer Text) Intent {
	return Intent{Matches: matches, WriteDirectAnswer: func(question Question) string { return question.Localize(answer) }}
}
