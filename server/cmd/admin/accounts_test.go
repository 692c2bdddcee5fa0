package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

// createResearcher starts a server and points DATABASE_URL at its database.
func createResearcher(t *testing.T) *apitest.Client {
	t.Helper()
	server := apitest.NewServer(t)
	t.Setenv("DATABASE_URL", server.App.Options.Config.Database.URL)
	return server.CreateResearcher(t)
}

func requireCommandOutput(t *testing.T, arguments ...string) string {
	t.Helper()
	var output strings.Builder
	require.NoError(t, runCommand(t.Context(), arguments, &output))
	return output.String()
}

func TestSetRoleAppliesToOpenSessions(t *testing.T) {
	client := createResearcher(t)

	requireCommandOutput(t, "set-role", strings.ToUpper(client.User.Email), "staff")

	assert.Equal(t, api.RoleStaff, apitest.Get[api.User](t, client, "/account").Role)
}

func TestAddPointsWritesAdminEntry(t *testing.T) {
	client := createResearcher(t)

	output := requireCommandOutput(t, "add-points", client.User.Email, "50")

	entry := apitest.Get[api.PointsPage](t, client, "/points").Items[0]
	assert.Equal(t, client.User.Email+" has a balance of 150\n", output)
	assert.Equal(t, api.PointsReasonAdmin, entry.Reason)
	assert.Equal(t, 50, entry.Delta)
}

func TestListFeedbackPrintsOneQuotedLineForEachEntry(t *testing.T) {
	client := createResearcher(t)
	screenshot := client.UploadFile(t, "screenshot.png", []byte("pixels"))
	apitest.Post[api.Feedback](t, client, "/feedback", api.NewFeedback{Text: "积分不足\n\x1b[2J"})
	apitest.Post[api.Feedback](t, client, "/feedback", api.NewFeedback{Text: "See this.", ScreenshotFileID: &screenshot.ID})

	lines := strings.Split(strings.TrimSpace(requireCommandOutput(t, "list-feedback")), "\n")

	require.Len(t, lines, 2)
	assert.Equal(t, []string{client.User.Email, `"积分不足\n\x1b[2J"`}, strings.Split(lines[0], "\t")[1:])
	assert.Contains(t, lines[1], screenshot.ID.String())
}

func TestInvalidArgumentsAreExplainedAndChangeNothing(t *testing.T) {
	client := createResearcher(t)
	email := client.User.Email

	for commandLine, expectedText := range map[string]string{
		"":                                   "Usage",
		"set-role " + email:                  "set-role EMAIL ROLE",
		"set-role " + email + " admin":       "ROLE must be researcher or staff",
		"set-role unknown@example.org staff": "no account has the EMAIL",
		"add-points " + email + " 1.5":       "AMOUNT must be",
		"add-points " + email + " -101":      "would make the balance of 100 negative",
	} {
		assert.ErrorContains(t, runCommand(t.Context(), strings.Fields(commandLine), t.Output()), expectedText)
	}
	assert.Equal(t, client.User, apitest.Get[api.User](t, client, "/account"))
}
