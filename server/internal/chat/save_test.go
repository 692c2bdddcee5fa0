package chat_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/wiring"
)

func designFakeVariant(ctx context.Context, call *tools.Call, _ fakeToolInput) (tools.Result, error) {
	variant := call.LabelSequence(tools.Sequence{Name: "Variant K2R", Residues: "MRVL", Origin: tools.OriginDesign})
	file, err := call.SaveFile(ctx, "ranking.csv", []byte("K2R,1"))
	resultBlocks := []api.Block{blocks.NewSequence(variant.ToNamedSequence()), blocks.NewFile(file)}
	return tools.Result{Summary: "1 variant", Method: "Profile score", Confidence: api.ConfidenceLow, Blocks: resultBlocks}, err
}

func createDesignAnswer(t *testing.T) (fixture, api.Message) {
	t.Helper()
	f := newFixture(t, func(options *wiring.Options) {
		options.Tools = tools.Registry{tools.Define(tools.Definition[fakeToolInput]{Name: tools.AnalyzeSequenceToolName, Run: designFakeVariant})}
	})
	f.model.addReply("", newFakeToolCall("design"))
	f.model.addReply("## One variant\n\nTry **K2R**.")
	return f, f.getAnswer(t, "Can I raise kcat/KM of it?")
}

func (f fixture) downloadText(t *testing.T, file api.DriveFile) string {
	t.Helper()
	return string(f.Send(t, http.MethodGet, "/files/"+file.ID.String()+"/content", nil).RequireSuccess(t).Body)
}

func TestSaveWritesMarkdownAndFASTA(t *testing.T) {
	t.Parallel()
	f, answer := createDesignAnswer(t)

	files := apitest.Post[api.FilePage](t, f.Client, buildMessagePath(answer.ID, "/save"), nil).Items

	require.Len(t, files, 2)
	assert.Equal(t, "Can I raise kcat KM of it.md", files[0].Name)
	for _, expected := range []string{"Can I raise kcat/KM of it?", "## One variant\n\nTry **K2R**.", "MRVL", "- Profile score\n- Low confidence"} {
		assert.Contains(t, f.downloadText(t, files[0]), expected)
	}
	assert.Equal(t, ">Variant_K2R\nMRVL\n", f.downloadText(t, files[1]))
}

func TestRunningAnswerCannotBeSaved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.Send(t, http.MethodPost, buildMessagePath(f.startHeldTurn(t), "/save"), nil)

	response.RequireError(t, http.StatusConflict, "message_not_finished")
}

func TestFileBlockShowsThatItsFileWasDeleted(t *testing.T) {
	t.Parallel()
	f, answer := createDesignAnswer(t)

	f.Delete(t, "/files/"+blocks.Filter[api.FileBlock](answer.Blocks)[0].Content.ID.String())

	assert.True(t, blocks.Filter[api.FileBlock](f.listMessages(t)[1].Blocks)[0].Content.IsDeleted)
}

func TestTableSavedByAToolIsNotFiledAsWetLabData(t *testing.T) {
	t.Parallel()

	_, answer := createDesignAnswer(t)

	assert.Equal(t, api.FileCategoryDocument, blocks.Filter[api.FileBlock](answer.Blocks)[0].Content.Category)
}
