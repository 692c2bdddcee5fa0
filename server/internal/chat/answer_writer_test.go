package chat

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/tools"
)

var (
	toolTable      = blocks.NewTable("Requested", []string{"A"}, nil)
	automaticTable = blocks.NewTable("Automatic", []string{"A"}, nil)
)

func newTestWriter() *answerWriter {
	return newAnswerWriter(api.LanguageEn, func(string, any) {})
}

func listBlocksBeforeSteps(writer *answerWriter) []api.Block {
	answerBlocks := writer.buildAnswer().Blocks
	return answerBlocks[:len(answerBlocks)-1]
}

func listStepLabels(writer *answerWriter) []string {
	var labels []string
	for _, step := range blocks.Filter[api.StepsBlock](writer.buildAnswer().Blocks)[0].Content {
		labels = append(labels, step.Label)
	}
	return labels
}

func TestToolBlocksFollowTheLeadParagraphAndNotAPreamble(t *testing.T) {
	writer := newTestWriter()
	writer.addToolResult(tools.Result{Blocks: []api.Block{toolTable}})
	writer.writeText("Let me search further.\n\n")
	writer.endPreamble()

	writer.writeText("## Finding\nLead.\n\nDetail.")

	actual := listBlocksBeforeSteps(writer)
	expected := []api.Block{blocks.NewHeading("Finding"), blocks.NewParagraph("Lead."), toolTable, blocks.NewParagraph("Detail.")}
	assert.Equal(t, expected, actual[1:])
}

func TestAutomaticBlocksFollowTheRequestedOnes(t *testing.T) {
	writer := newTestWriter()
	writer.addAutomaticResult(tools.Result{Blocks: []api.Block{automaticTable}})
	writer.addToolResult(tools.Result{Blocks: []api.Block{toolTable}})

	writer.writeText("Lead.\n\nDetail.")

	expected := []api.Block{blocks.NewParagraph("Lead."), toolTable, blocks.NewParagraph("Detail."), automaticTable}
	assert.Equal(t, expected, listBlocksBeforeSteps(writer))
}

func TestToolBlocksDoNotSeparateAListFromItsIntroduction(t *testing.T) {
	writer := newTestWriter()
	writer.addToolResult(tools.Result{Blocks: []api.Block{toolTable}})

	writer.writeText("Two findings:\n\n- basic\n- stable")

	assert.Equal(t, []api.Block{blocks.NewParagraph("Two findings:"), blocks.NewList("basic", "stable"), toolTable}, listBlocksBeforeSteps(writer))
}

func TestBlocksDoNotDependOnTokenBoundaries(t *testing.T) {
	const prose = "## Plan\nUse **cation\nexchange** 层析.\n\n---\n\n1. Lyse\n\n    - on ice\n2. Spin\n### Buffers\r\n\r\n" +
		"| Name | pH |\n|---|---|\n| Tris | 8 |\n\n```\n# comment\n\nrun\n```\nLast."
	rapid.Check(t, func(t *rapid.T) {
		var tokens strings.Builder
		writer := newAnswerWriter(api.LanguageEn, func(_ string, data any) {
			if token, isToken := data.(api.TokenEvent); isToken {
				tokens.WriteString(token.Text)
			}
		})

		for remaining := []rune(prose + "\n```next-steps\nHidden?\n```"); len(remaining) > 0; {
			length := rapid.IntRange(1, len(remaining)).Draw(t, "length")
			writer.writeText(string(remaining[:length]))
			remaining = remaining[length:]
		}

		assert.Equal(t, blocks.ParseMarkdown(prose), listBlocksBeforeSteps(writer))
		assert.True(t, strings.HasSuffix(tokens.String(), "Last."), tokens.String())
	})
}

func TestNextStepsPutTheToolsFirstAndAlwaysOfferAnExpert(t *testing.T) {
	writer := newTestWriter()
	writer.addToolResult(tools.Result{NextSteps: []api.NextStep{blocks.NewQuestionStep("Find homologs", "")}})

	writer.writeText("Done.\n\n```next-steps\n- find homologs\n1. Is it soluble?\nPlan it\nOne too many\n```\n")

	assert.Equal(t, []string{"Find homologs", "Is it soluble?", "Plan it", "Ask an expert"}, listStepLabels(writer))
}

func TestAnswerTextOmitsTheNextStepsBlock(t *testing.T) {
	writer := newTestWriter()

	writer.writeText("## Plan\nDone.\n\n```next-steps\nPlan it\n```\n")

	assert.Equal(t, "## Plan\n\nDone.", writer.buildAnswer().Text)
}

func TestIncompleteLastStepIsOmitted(t *testing.T) {
	writer := newTestWriter()

	writer.writeText("Done.\n```next-steps\nPlan it\nIs it sol")

	assert.Equal(t, []string{"Plan it", "Ask an expert"}, listStepLabels(writer))
}

func TestConsultStepOfAToolReplacesTheDefaultOne(t *testing.T) {
	writer := newTestWriter()
	writer.addToolResult(tools.Result{NextSteps: []api.NextStep{blocks.NewConsultStep("Review it", api.ConsultTopicDesignEval, "")}})

	writer.writeText("Done.\n```next-steps\nPlan it\n```")

	assert.Equal(t, []string{"Review it", "Plan it"}, listStepLabels(writer))
}

func newOrderResult(label string) tools.Result {
	return tools.Result{NextSteps: []api.NextStep{blocks.NewOrderStep(label, api.OrderServiceExpression, api.NamedSequence{})}}
}

func TestOrderStepOfAToolReplacesTheModels(t *testing.T) {
	writer := newTestWriter()
	writer.addToolResult(newOrderResult("Order the variant"))
	writer.writeText("Done.")

	writer.addOrderOffer(newOrderResult("Order the parent"))

	assert.Equal(t, []string{"Order the variant", "Ask an expert"}, listStepLabels(writer))
}

func TestExpertReviewOfAToolPrecedesTheModelsOrderStep(t *testing.T) {
	writer := newTestWriter()
	writer.addToolResult(tools.Result{NextSteps: []api.NextStep{blocks.NewConsultStep("Review it", api.ConsultTopicDesignEval, "")}})
	writer.writeText("Done.")

	writer.addOrderOffer(newOrderResult("Order it"))

	assert.Equal(t, []string{"Review it", "Order it"}, listStepLabels(writer))
}
