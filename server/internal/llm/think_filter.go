package llm

import (
	"strings"
	"unicode"
)

const (
	thinkOpenTag  = "<think>"
	thinkCloseTag = "</think>"
)

// thinkFilter removes a leading <think> block, whose tags may be split across deltas.
type thinkFilter struct {
	buffer           string
	isInsideBlock    bool
	hasAnswerStarted bool
}

// filterText returns the part of the content that is known to belong to the answer.
func (f *thinkFilter) filterText(text string) string {
	if f.hasAnswerStarted {
		return text
	}
	f.buffer += text
	if f.isInsideBlock {
		_, remainder, isClosed := strings.Cut(f.buffer, thinkCloseTag)
		if !isClosed {
			f.buffer = f.buffer[max(0, len(f.buffer)-len(thinkCloseTag)):]
			return ""
		}
		f.buffer, f.isInsideBlock = remainder, false
	}
	f.buffer = strings.TrimLeftFunc(f.buffer, unicode.IsSpace)
	if remainder, isOpened := strings.CutPrefix(f.buffer, thinkOpenTag); isOpened {
		f.buffer, f.isInsideBlock = "", true
		return f.filterText(remainder)
	}
	if strings.HasPrefix(thinkOpenTag, f.buffer) {
		return ""
	}
	f.hasAnswerStarted = true
	return f.flushText()
}

// flushText returns and clears the buffered text, unless it is inside an unclosed block.
func (f *thinkFilter) flushText() string {
	if f.isInsideBlock {
		return ""
	}
	text := f.buffer
	f.buffer = ""
	return text
}
