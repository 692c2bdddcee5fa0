package main

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func TestListFeedbackPrintsOneQuotedLineForEachEntry(t *testing.T) {
	client := createResearcher(t)
	apitest.Post[api.Feedback](t, client, "/feedback", api.NewFeedback{Text: "First line\n\x1b[2J"})
	apitest.Post[api.Feedback](t, client, "/feedback", api.NewFeedback{Text: "积分不足\u3000谢谢"})

	lines := strings.Split(strings.TrimSpace(requireCommandOutput(t, "list-feedback")), "\n")

	require.Len(t, lines, 2)
	assert.Equal(t, []string{client.User.Email, `"First line\n\x1b[2J"`}, strings.Split(lines[0], "\t")[1:])
	assert.Equal(t, []string{client.User.Email, "\"积分不足\u3000谢谢\""}, strings.Split(lines[1], "\t")[1:])
}

func TestListFeedbackPrintsTheScreenshotPathWithinTheStorageDirectory(t *testing.T) {
	client := createResearcher(t)
	screenshot := client.UploadFile(t, "screenshot.png", []byte("pixels"))
	apitest.Post[api.Feedback](t, client, "/feedback", api.NewFeedback{Text: "See this.", ScreenshotFileID: &screenshot.ID})

	_, path, _ := strings.Cut(strings.TrimSpace(requireCommandOutput(t, "list-feedback")), "\tscreenshot=")

	assert.FileExists(t, filepath.Join(client.Server.App.Options.Config.StorageDirectory, path))
}
