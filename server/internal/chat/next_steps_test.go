package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
)

func listNextSteps(t *testing.T, answer api.Message) []api.NextStep {
	t.Helper()
	stepsBlocks := blocks.Filter[api.StepsBlock](answer.Blocks)
	require.Len(t, stepsBlocks, 1)
	return stepsBlocks[0].Content
}

func TestOrderLineOffersAnEarlierProteinWithoutAToolCall(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getAnswer(t, lysozyme)

	for _, line := range []string{"order: seq1", "- Order：seq1", "\"order: `seq1` (lysozyme)\""} {
		f.model.addReply("Express it.\n\n```next-steps\nIs it soluble?\n" + line + "\n```")

		answer := f.getAnswer(t, "How do I get it?")

		firstStep := listNextSteps(t, answer)[0]
		require.Equal(t, api.NextStepKindOrder, firstStep.Kind, line)
		assert.Equal(t, lysozyme, firstStep.Sequence.Sequence)
		assert.Equal(t, turnCost, answer.PointsCharged)
	}
}

func TestOrderLineWithAnUnknownLabelIsOmitted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.model.addReply("Express it.\n\n```next-steps\norder: seq1\n```")

	steps := listNextSteps(t, f.getAnswer(t, "How do I get it?"))

	require.Len(t, steps, 1)
	assert.Equal(t, api.NextStepKindConsult, steps[0].Kind)
}
