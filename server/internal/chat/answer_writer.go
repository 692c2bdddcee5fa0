package chat

import (
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

// answerWriter assembles an answer and publishes each change. The blocks of tools wait for the
// model's lead paragraph, so that the finding comes before its evidence.
type answerWriter struct {
	language     api.Language
	publishEvent publishFunc
	segmenter    segmenter
	answer       answer
	segments     []string

	pendingBlocks []api.Block
	// automaticBlocks move to the end of an answer that has blocks which the model asked for.
	automaticBlocks    []api.Block
	hasRequestedBlocks bool
	toolSteps          []api.NextStep
	modelSteps         []api.NextStep
	// orderLabel is the label of the sequence that the model suggests ordering, or "".
	orderLabel string
}

func newAnswerWriter(language api.Language, publishEvent publishFunc) *answerWriter {
	writer := &answerWriter{language: language, publishEvent: publishEvent}
	writer.segmenter.onText = writer.publishToken
	writer.segmenter.onSegment = func(markdown string) { writer.addSegment(markdown, true) }
	// An empty token tells a client that is streaming a queued message that its turn has started.
	writer.publishToken("")
	return writer
}

func (w *answerWriter) publishToken(text string) {
	w.publishEvent(eventToken, api.TokenEvent{Text: text})
}

func (w *answerWriter) writeText(text string) {
	w.segmenter.writeText(text)
}

// endPreamble closes text that precedes further tool calls, which is not the lead paragraph.
func (w *answerWriter) endPreamble() {
	w.addSegment(w.segmenter.takeSegment(), false)
}

// endProse closes the model's text and appends the tool blocks that are still waiting.
func (w *answerWriter) endProse() {
	w.addSegment(w.segmenter.takeSegment(), true)
	w.flushToolBlocks()
	w.flushAutomaticBlocks()
}

func (w *answerWriter) addSegment(markdown string, canBeLead bool) {
	if list, isNextSteps := strings.CutPrefix(markdown, prompt.NextStepsFence); isNextSteps {
		w.modelSteps, w.orderLabel = parseNextSteps(list)
		return
	}
	if markdown != "" {
		w.segments = append(w.segments, markdown)
	}
	for _, block := range blocks.ParseMarkdown(markdown) {
		w.appendBlocks(block)
		if canBeLead && !introducesNextBlock(block) {
			w.flushToolBlocks()
		}
	}
}

// introducesNextBlock reports a heading, or a paragraph that ends in a colon.
func introducesNextBlock(block api.Block) bool {
	switch variant := blocks.Decode(block).(type) {
	case api.HeadingBlock:
		return true
	case api.ParagraphBlock:
		text := blocks.JoinSpans(variant.Content)
		return strings.HasSuffix(text, ":") || strings.HasSuffix(text, "：")
	default:
		return false
	}
}

func (w *answerWriter) appendBlocks(newBlocks ...api.Block) {
	for _, block := range newBlocks {
		w.answer.Blocks = append(w.answer.Blocks, block)
		if file, isFile := blocks.Decode(block).(api.FileBlock); isFile {
			w.answer.FileIDs = append(w.answer.FileIDs, file.Content.ID)
		}
		w.publishEvent(eventBlock, block)
	}
}

func (w *answerWriter) flushToolBlocks() {
	w.appendBlocks(w.pendingBlocks...)
	w.pendingBlocks = nil
	if !w.hasRequestedBlocks {
		w.flushAutomaticBlocks()
	}
}

func (w *answerWriter) flushAutomaticBlocks() {
	w.appendBlocks(w.automaticBlocks...)
	w.automaticBlocks = nil
}

func (w *answerWriter) setToolCall(card api.ToolCall) {
	w.answer.ToolCalls = slices.DeleteFunc(w.answer.ToolCalls, func(other api.ToolCall) bool { return other.ID == card.ID })
	w.answer.ToolCalls = append(w.answer.ToolCalls, card)
	w.publishEvent(eventToolCall, card)
}

func (w *answerWriter) addToolResult(result tools.Result) {
	w.pendingBlocks = append(w.pendingBlocks, result.Blocks...)
	w.hasRequestedBlocks = w.hasRequestedBlocks || len(result.Blocks) > 0
	if len(result.NextSteps) > 0 {
		w.toolSteps = result.NextSteps
	}
}

func (w *answerWriter) addAutomaticResult(result tools.Result) {
	w.automaticBlocks, w.toolSteps = result.Blocks, result.NextSteps
}

// addOrderOffer adds the result of Workspace.OfferOrder, unless a tool has already offered an order.
// The expert's review of a low-confidence result stays the first step.
func (w *answerWriter) addOrderOffer(offer tools.Result) {
	if slices.ContainsFunc(w.toolSteps, func(step api.NextStep) bool { return step.Kind == api.NextStepKindOrder }) {
		return
	}
	stepIndex := 0
	if len(w.toolSteps) > 0 && w.toolSteps[0].Kind == api.NextStepKindConsult {
		stepIndex = 1
	}
	w.appendBlocks(offer.Blocks...)
	w.toolSteps = slices.Insert(w.toolSteps, stepIndex, offer.NextSteps...)
}

func (w *answerWriter) addNotice(notice string) {
	if !slices.Contains(w.answer.Notices, notice) {
		w.answer.Notices = append(w.answer.Notices, notice)
	}
}

func (w *answerWriter) isEmpty() bool {
	return len(w.answer.Blocks) == 0
}

// buildAnswer ends the answer with its row of next steps. A turn stopped before any output has none.
func (w *answerWriter) buildAnswer() answer {
	if w.endProse(); !w.isEmpty() {
		w.appendBlocks(blocks.NewSteps(mergeNextSteps(w.toolSteps, w.modelSteps, w.language)))
	}
	w.answer.Text = strings.Join(w.segments, "\n\n")
	return w.answer
}
