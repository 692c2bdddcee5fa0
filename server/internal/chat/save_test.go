package chat_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/blocks"
)

// getDesignAnswer returns an answer with a sequence, a file and a tool card. It requires useFakeTools.
func (f fixture) getDesignAnswer(t *testing.T) api.Message {
	t.Helper()
	f.model.addReply("", newFakeToolCall(actionDesignVariant))
	f.model.addReply("## One variant\n\nTry **K2R**.")
	return f.getAnswer(t, "Can I raise its activity?")
}

func (f fixture) saveAnswer(t *testing.T, answer api.Message) []api.DriveFile {
	t.Helper()
	return apitest.Post[api.FilePage](t, f.Client, buildMessagePath(answer.ID, "/save"), nil).Items
}

func (f fixture) downloadText(t *testing.T, file api.DriveFile) string {
	t.Helper()
	return string(f.Send(t, http.MethodGet, "/files/"+file.ID.String()+"/content", nil).RequireSuccess(t).Body)
}

func TestSavedReportHasTheQuestionTheAnswerAndTheMethods(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	answer := f.getDesignAnswer(t)

	files := f.saveAnswer(t, answer)

	assert.Equal(t, []string{
		"## Question", "Can I raise its activity?",
		"## One variant", "Try **K2R**.", "```\n>Variant_K2R\nMRVL\n```", "`ranking.csv`",
		"## Methods", "**" + answer.ToolCalls[0].Title + "**", "- 1 variant\n- Profile score\n- Low confidence\n",
	}, strings.Split(f.downloadText(t, files[0]), "\n\n"))
}

func TestSequencesAreAlsoSavedAsFASTA(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)

	files := f.saveAnswer(t, f.getDesignAnswer(t))

	require.Len(t, files, 2)
	assert.Equal(t, "Can I raise its activity.fasta", files[1].Name)
	assert.Equal(t, ">Variant_K2R\nMRVL\n", f.downloadText(t, files[1]))
}

func TestReportIsNamedAfterItsQuestionWithoutReservedCharacters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for question, expected := range map[string]string{"Can I raise kcat/KM?": "Can I raise kcat KM.md", "../..": "Answer.md"} {
		f.model.addReply("Yes.")

		files := f.saveAnswer(t, f.getAnswer(t, question))

		require.Len(t, files, 1)
		assert.Equal(t, expected, files[0].Name)
	}
}

func TestRunningAnswerCannotBeSaved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Send(t, http.MethodPost, buildMessagePath(f.startHeldTurn(t), "/save"), nil)

	response.RequireError(t, http.StatusConflict, "message_not_finished")
}

func TestFileBlockShowsThatItsFileWasDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	answer := f.getDesignAnswer(t)

	f.Delete(t, "/files/"+blocks.Filter[api.FileBlock](answer.Blocks)[0].Content.ID.String())

	assert.True(t, blocks.Filter[api.FileBlock](f.listMessages(t)[1].Blocks)[0].Content.IsDeleted)
}

func TestCSVSavedByAToolHasTheDocumentCategory(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)

	answer := f.getDesignAnswer(t)

	assert.Equal(t, api.FileCategoryDocument, blocks.Filter[api.FileBlock](answer.Blocks)[0].Content.Category)
}
