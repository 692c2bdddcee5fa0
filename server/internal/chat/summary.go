package chat

import (
	"regexp"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/paste"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/database"
	"foldwell/server/internal/locale"
)

const (
	maxTitleLength   = 60
	maxExcerptLength = 160
	// danglingPunctuation is what remains at the edges of a question without its sequence.
	danglingPunctuation = " :;,.`：；，。"
)

// firstSentencePattern needs 15 characters, so that a greeting or "E. coli" does not end a title.
var firstSentencePattern = regexp.MustCompile(`^.{15,}?(?:[?!？！。]|\w{3}\. )`)

// summarizeQuestion returns the words of a question on one line or, without any, what it brings.
func summarizeQuestion(question api.Message, language api.Language) string {
	records, prose := paste.ExtractSequences(question.Text)
	switch prose = strings.Trim(blocks.CollapseWhitespace(prose), danglingPunctuation); {
	case prose != "":
		return prose
	case len(records) > 0 && records[0].Name != "":
		return strings.TrimSpace(records[0].Name + " " + records[0].Description)
	case len(records) > 0:
		return locale.Translate(language, "chat.sequence_title", nil)
	case len(question.Attachments) > 0:
		return question.Attachments[0].Name
	default:
		return blocks.CollapseWhitespace(question.Text)
	}
}

func buildTitle(summary string) string {
	if sentence := firstSentencePattern.FindString(summary); sentence != "" {
		summary = strings.TrimRight(sentence, danglingPunctuation)
	}
	return abbreviateText(summary, maxTitleLength)
}

// summarizeAnswer returns the start of the first paragraph, or "" if there is none.
func summarizeAnswer(answerBlocks []api.Block) string {
	paragraphs := blocks.Filter[api.ParagraphBlock](answerBlocks)
	if len(paragraphs) == 0 {
		return ""
	}
	text := database.SanitizeText(blocks.JoinSpans(paragraphs[0].Content))
	return abbreviateText(blocks.CollapseWhitespace(text), maxExcerptLength)
}

// abbreviateText shortens text to maxLength code points, at a word boundary where one is near.
func abbreviateText(text string, maxLength int) string {
	if database.TruncateText(text, maxLength) == text {
		return text
	}
	prefix := database.TruncateText(text, maxLength-1)
	if index := strings.LastIndex(prefix, " "); index > len(prefix)*3/4 {
		prefix = prefix[:index]
	}
	return strings.TrimRight(prefix, danglingPunctuation) + "…"
}
