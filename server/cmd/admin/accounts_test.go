package main

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func TestSetRoleAppliesToOpenSessions(t *testing.T) {
	client := createResearcher(t)

	requireCommandOutput(t, "set-role", client.User.Email, "staff")

	assert.Equal(t, api.RoleStaff, apitest.Get[api.User](t, client, "/account").Role)
}

func TestEmailIgnoresLetterCase(t *testing.T) {
	email := createResearcher(t).User.Email

	output := requireCommandOutput(t, "set-role", strings.ToUpper(email), "staff")

	assert.Equal(t, email+" has the role staff\n", output)
}

func TestAddPointsWritesAdminEntry(t *testing.T) {
	client := createResearcher(t)

	requireCommandOutput(t, "add-points", client.User.Email, "50")

	entry := apitest.Get[api.PointsPage](t, client, "/points").Items[0]
	assert.Equal(t, api.PointsReasonAdmin, entry.Reason)
	assert.Equal(t, 50, entry.Delta)
}

func TestNegativeAmountCanRemoveTheWholeBalance(t *testing.T) {
	user := createResearcher(t).User

	output := requireCommandOutput(t, "add-points", user.Email, strconv.Itoa(-user.PointsBalance))

	assert.Equal(t, user.Email+" has a balance of 0\n", output)
}

func TestInvalidArgumentIsNamedAndChangesNothing(t *testing.T) {
	client := createResearcher(t)
	email := client.User.Email

	for commandLine, expectedText := range map[string]string{
		"set-role " + email + " admin":       "ROLE must be researcher or staff",
		"set-role unknown@example.org staff": "no account has the EMAIL",
		"add-points unknown 50":              "no account has the EMAIL",
		"add-points " + email + " 0":         "AMOUNT must be",
		"add-points " + email + " 1.5":       "AMOUNT must be",
		"add-points " + email + " 1000001":   "AMOUNT must be",
		"add-points " + email + " -1000001":  "AMOUNT must be",
		"add-points " + email + " -101":      "would make the balance of 100 negative",
	} {
		assert.ErrorContains(t, runCommand(t.Context(), strings.Fields(commandLine), t.Output()), expectedText, commandLine)
	}
	assert.Equal(t, client.User, apitest.Get[api.User](t, client, "/account"))
}
