package chat

import (
	"cmp"
	"context"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

// reservedNamePattern matches the characters that common file systems do not allow in a name.
var reservedNamePattern = regexp.MustCompile(`[/\\:*?"<>|？…\p{C}]`)

// SaveMessage writes an answer to the drive as Markdown and, if it has sequences, as FASTA.
func (s *Service) SaveMessage(ctx context.Context, ownerID, messageID uuid.UUID) (api.FilePage, error) {
	db := s.DB.WithContext(ctx)
	turn, err := getTurn(db, ownerID, messageID)
	if err != nil {
		return api.FilePage{}, err
	}
	if len(turn.Output.Answer.Blocks) == 0 {
		return api.FilePage{}, errMessageNotFinished
	}
	messages, err := describeTurn(db, turn)
	if err != nil {
		return api.FilePage{}, err
	}
	title := reservedNamePattern.ReplaceAllString(buildTitle(summarizeQuestion(messages.UserMessage, turn.Language)), " ")
	baseName := cmp.Or(strings.Trim(blocks.CollapseWhitespace(title), ". "), locale.Translate(turn.Language, "chat.default_file_name", nil))

	var page api.FilePage
	for _, document := range []struct{ extension, text string }{
		{".md", formatReport(messages, turn.Language)},
		{".fasta", blocks.FormatFASTA(messages.AssistantMessage.Blocks)},
	} {
		if document.text == "" {
			continue
		}
		file, err := s.ToolEnvironment.Files.SaveFile(ctx, ownerID, baseName+document.extension, []byte(document.text))
		if err != nil {
			return api.FilePage{}, err
		}
		page.Items = append(page.Items, file)
	}
	return page, nil
}

// formatReport includes the question and the tool cards, so that an expert can review the file alone.
func formatReport(turn api.Turn, language api.Language) string {
	report := []api.Block{
		blocks.NewHeading(locale.Translate(language, "chat.question_heading", nil)),
		blocks.NewParagraph(turn.UserMessage.Text),
	}
	for _, attachment := range turn.UserMessage.Attachments {
		report = append(report, blocks.NewAttachment(attachment))
	}
	report = append(report, turn.AssistantMessage.Blocks...)
	for _, notice := range turn.AssistantMessage.Notices {
		report = append(report, blocks.NewStyledParagraph([]api.TextSpan{{Text: notice, IsItalic: true}}))
	}
	if len(turn.AssistantMessage.ToolCalls) > 0 {
		report = append(report, blocks.NewHeading(locale.Translate(language, "chat.methods_heading", nil)))
	}
	for _, card := range turn.AssistantMessage.ToolCalls {
		var details []string
		for _, row := range card.InputRows {
			details = append(details, row.Label+": "+row.Value)
		}
		details = append(details, card.OutputSummary, card.Method)
		if card.Confidence != nil {
			details = append(details, locale.Translate(language, "chat.confidence."+string(*card.Confidence), nil))
		}
		report = append(report, blocks.NewStyledParagraph([]api.TextSpan{{Text: card.Title, IsBold: true}}), blocks.NewList(details...))
	}
	return blocks.FormatMarkdown(report)
}
