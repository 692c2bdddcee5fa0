package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

func TestHelpPrintsUsageWithoutADatabase(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	for _, commandLine := range []string{"-h", "--help", "help", "import-catalog -h"} {
		assert.Contains(t, requireCommandOutput(t, strings.Fields(commandLine)...), "import-catalog FILE", commandLine)
	}
}

func TestInvalidCommandLineIsExplained(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	for commandLine, expectedText := range map[string]string{
		"":                              "Usage: admin COMMAND",
		"setrole ada@example.org staff": `unknown command "setrole"`,
		"set-role ada@example.org":      "usage: admin set-role EMAIL ROLE",
		"import-catalog a.dat b.dat":    "usage: admin import-catalog FILE",
		"list-feedback":                 "DATABASE_URL is not set",
	} {
		assert.ErrorContains(t, runCommand(t.Context(), strings.Fields(commandLine), t.Output()), expectedText, commandLine)
	}
}
