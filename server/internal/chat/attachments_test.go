package chat_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/wiring"
)

func TestAttachedFASTAIsAnalyzed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	answer := f.getAnswer(t, "", f.uploadText(t, "lysozyme.fasta", "\ufeff>lyz\r\n"+strings.ToLower(lysozyme)))

	require.Len(t, answer.ToolCalls, 1)
	assert.Contains(t, answer.ToolCalls[0].InputRows[0].Value, "129 aa")
}

func TestTextOfARepeatedAttachmentIsSentOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := f.uploadText(t, "notes.txt", "Keep on ice.")
	f.getAnswer(t, "Hello", fileID)

	f.getAnswer(t, "Hello again", fileID, fileID)

	contexts := f.model.listContexts(t)
	assert.Empty(t, contexts[0].Files[0].Text)
	require.Len(t, contexts[1].Files, 1)
	assert.Equal(t, "Keep on ice.", contexts[1].Files[0].Text)
}

func TestLongAttachmentIsTruncatedWithANotice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	answer := f.getAnswer(t, "Hello", f.uploadText(t, "notes.txt", strings.Repeat("notes ", 50_000)))

	contexts := f.model.listContexts(t)
	assert.Len(t, contexts[0].Files[0].Text, 200<<10)
	assert.True(t, contexts[0].Files[0].IsTruncated)
	assertSingleNotice(t, answer, "only the first 200 KB of notes.txt")
}

func TestBinaryAttachmentGivesOnlyItsNameAndType(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := f.uploadText(t, "paper.pdf", "%PDF-1.7")

	answer := f.getAnswer(t, "Hello", fileID)

	contexts := f.model.listContexts(t)
	assert.Equal(t, []prompt.File{{ID: fileID, Name: "paper.pdf", Category: api.FileCategoryDocument, IsBinary: true}}, contexts[0].Files)
	assertSingleNotice(t, answer, "cannot read paper.pdf")
}

func TestMalformedSequenceFileGetsANotice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	answer := f.getAnswer(t, "Hello", f.uploadText(t, "broken.fasta", ">a\nMKV?"))

	assertSingleNotice(t, answer, "broken.fasta could not be read")
}

func TestNoticeOfAnAttachmentIsNotRepeated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getAnswer(t, "Hello", f.uploadText(t, "paper.pdf", "%PDF-1.7"))

	assert.Empty(t, f.getAnswer(t, "Hello again").Notices)
}

func TestAttachmentTotalFavorsTheNewestFiles(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(options *wiring.Options) { options.Config.ModelAttachmentBytes = 3 << 10 })
	var answer api.Message

	for _, name := range []string{"oldest.txt", "middle.txt", "newest.txt"} {
		answer = f.getAnswer(t, "Hello", f.uploadText(t, name, strings.Repeat("n ", 1<<10)))
	}

	contexts := f.model.listContexts(t)
	for index, expectedLength := range []int{0, 1 << 10, 2 << 10} {
		assert.Len(t, contexts[index].Files[0].Text, expectedLength)
	}
	require.Len(t, answer.Notices, 2)
	assert.Contains(t, answer.Notices[0], "first 1 KB of middle.txt")
	assert.Contains(t, answer.Notices[1], "oldest.txt did not fit")
}

func TestAttachmentDeletedWhileQueuedIsMarkedAndNotRead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := f.uploadText(t, "lysozyme.fasta", ">lyz\n"+lysozyme)
	f.startHeldTurn(t)
	messageID := f.sendQuestion(t, "Hello", fileID)

	f.Delete(t, "/files/"+fileID.String())
	f.releaseHeldTurns()

	assertSingleNotice(t, f.WaitForAnswer(t, messageID), "was deleted from your drive")
	contexts := f.model.listContexts(t)
	assert.Equal(t, []prompt.File{{ID: fileID, IsDeleted: true}}, contexts[1].Files)
	assert.True(t, f.listMessages(t)[2].Attachments[0].IsDeleted)
}

func TestToolCannotReadAnotherUsersFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	fileID := f.Server.CreateResearcher(t).UploadFile(t, "private.fasta", []byte(">a\n"+lysozyme)).ID
	f.model.addReply("", llm.ToolCall{ID: "a", Name: "analyze_sequence", Arguments: fmt.Sprintf(`{"sequence":%q}`, fileID)})
	f.model.addReply("Sorry.")

	card := f.getAnswer(t, "Hello").ToolCalls[0]

	assert.Equal(t, "That file is not in your drive. Attach it again.", card.OutputSummary)
	assert.Empty(t, card.InputRows)
}
