package prompt

import _ "embed"

// NextStepsFence opens the code block in which the model lists follow-up questions, one a line.
const NextStepsFence = "```next-steps"

// System is the system prompt of every turn.
//
//go:embed system.txt
var System string
