package chat

import (
	"regexp"
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

const (
	// maxSuggestedStepCount excludes "Ask an expert", which every answer offers.
	maxSuggestedStepCount = 3
	maxStepLabelLength    = 60
)

var (
	listMarkerPattern = regexp.MustCompile(`^(?:[-*]|\d+\.)\s+`)
	// orderLinePattern tolerates the quotation marks, Markdown and remarks that a model adds to the label.
	orderLinePattern = regexp.MustCompile(`(?i)^[[:punct:]]*order\s*[:：]\W*(\w*)`)
)

// parseNextSteps returns the questions of a next-steps block, and the sequence label of its line
// "order: LABEL". A line that a stop left incomplete is omitted.
func parseNextSteps(list string) (questionSteps []api.NextStep, orderLabel string) {
	for line := range strings.Lines(list) {
		text := listMarkerPattern.ReplaceAllString(strings.TrimSpace(line), "")
		if strings.Trim(text, "`") == "" || !strings.HasSuffix(line, "\n") {
			continue
		}
		if match := orderLinePattern.FindStringSubmatch(text); match != nil {
			orderLabel = match[1]
		} else {
			questionSteps = append(questionSteps, blocks.NewQuestionStep(abbreviateText(text, maxStepLabelLength), text))
		}
	}
	return questionSteps, orderLabel
}

// mergeNextSteps prefers the steps of tools, which can open a pre-filled order, to the model's.
func mergeNextSteps(toolSteps, modelSteps []api.NextStep, language api.Language) []api.NextStep {
	consultStep := blocks.NewConsultStep(
		locale.Translate(language, "chat.ask_expert_label", nil),
		api.ConsultTopicAIReview,
		locale.Translate(language, "chat.ask_expert_question", nil),
	)
	var steps []api.NextStep
	suggestedCount, hasConsultStep := 0, false
	for _, step := range slices.Concat(toolSteps, modelSteps, []api.NextStep{consultStep}) {
		isConsult := step.Kind == api.NextStepKindConsult
		isDuplicate := slices.ContainsFunc(steps, func(other api.NextStep) bool { return strings.EqualFold(other.Label, step.Label) })
		switch {
		case isConsult && !hasConsultStep:
			steps, hasConsultStep = append(steps, step), true
		case !isConsult && !isDuplicate && suggestedCount < maxSuggestedStepCount:
			steps = append(steps, step)
			suggestedCount++
		}
	}
	return steps
}
