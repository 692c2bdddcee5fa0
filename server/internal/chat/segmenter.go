package chat

import (
	"strings"
	"unicode"

	"foldwell/server/internal/prompt"
)

// segmenter cuts streamed Markdown into segments that parse on their own. A segment ends after a
// blank line, a heading or a code block, and only once the next line proves not to be indented.
type segmenter struct {
	// onText receives the visible text of the open segment, and onSegment each complete segment.
	onText    func(text string)
	onSegment func(markdown string)

	segment         strings.Builder
	lineStart       int
	visibleLength   int
	isInCodeBlock   bool
	isAfterBoundary bool
}

func (s *segmenter) writeText(text string) {
	for part := range strings.Lines(text) {
		if s.startsSegment(part) {
			s.onSegment(s.takeSegment())
		}
		s.segment.WriteString(part)
		s.emitVisibleText()
		if strings.HasSuffix(part, "\n") {
			s.endLine()
		}
	}
}

// takeSegment returns the open segment and starts a new one.
func (s *segmenter) takeSegment() string {
	markdown := strings.TrimSpace(s.segment.String())
	*s = segmenter{onText: s.onText, onSegment: s.onSegment}
	return markdown
}

func (s *segmenter) startsSegment(part string) bool {
	if s.isInCodeBlock || s.lineStart < s.segment.Len() || strings.ContainsAny(part[:1], " \t\r\n") {
		return false
	}
	return s.isAfterBoundary || strings.ContainsAny(part[:1], "#`")
}

func (s *segmenter) endLine() {
	line := strings.TrimSpace(s.segment.String()[s.lineStart:])
	isFence := (strings.HasPrefix(line, "```") && !strings.Contains(strings.TrimLeft(line, "`"), "`")) || strings.HasPrefix(line, "~~~")
	s.isInCodeBlock = s.isInCodeBlock != isFence
	s.isAfterBoundary = line == "" || isFence || strings.HasPrefix(line, "#")
	s.lineStart = s.segment.Len()
}

// emitVisibleText withholds trailing whitespace, bare markers and the next-steps block.
func (s *segmenter) emitVisibleText() {
	visible := strings.TrimRightFunc(s.segment.String(), unicode.IsSpace)
	prefixLength := min(len(visible), len(prompt.NextStepsFence))
	mayBeNextSteps := visible[:prefixLength] == prompt.NextStepsFence[:prefixLength]
	if mayBeNextSteps || len(visible) == s.visibleLength || strings.TrimLeft(visible, "#-*_ \t\r\n") == "" {
		return
	}
	s.onText(visible[s.visibleLength:])
	s.visibleLength = len(visible)
}
