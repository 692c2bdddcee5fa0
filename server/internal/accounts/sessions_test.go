package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/apitest"
	"foldwell/server/internal/wiring"
)

const day = 24 * time.Hour

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, tablet := server.SignInWithCode(t, email, nil), server.SignInWithCode(t, email, nil)

	phone.Send(t, http.MethodPost, "/auth/signout", nil).RequireSuccess(t)

	phone.Send(t, http.MethodGet, "/account", nil).RequireError(t, http.StatusUnauthorized, "unauthorized")
	tablet.Send(t, http.MethodGet, "/account", nil).RequireSuccess(t)
}

func TestSessionSurvivesRestartAndEmptiedRedis(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)

	server.ClearRedis(t)
	server.Restart(t)

	client.Send(t, http.MethodGet, "/account", nil).RequireSuccess(t)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)

	server.Restart(t, func(options *wiring.Options) { options.Config.JWTSecret += "-rotated" })

	client.Send(t, http.MethodGet, "/account", nil).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestSessionExpiresOnlyAfter90IdleDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	activeClient, idleClient := server.CreateResearcher(t), server.CreateResearcher(t)

	server.Clock.Advance(89 * day)
	activeClient.Send(t, http.MethodGet, "/account", nil).RequireSuccess(t)
	server.Clock.Advance(day)

	activeClient.Send(t, http.MethodGet, "/account", nil).RequireSuccess(t)
	idleClient.Send(t, http.MethodGet, "/account", nil).RequireError(t, http.StatusUnauthorized, "unauthorized")
}

func TestPeriodicJobDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	client.RequestCode(t, email)
	submitWrongCodes(t, client, 1)
	countRows := func() []int {
		server.RunPeriodicJobs(t)
		return []int{server.CountRows(t, "sessions"), server.CountRows(t, "sign_in_codes"), server.CountRows(t, "attempt_counters")}
	}

	assert.Equal(t, []int{1, 1, 1}, countRows())
	server.Clock.Advance(90 * day)
	assert.Equal(t, []int{0, 0, 0}, countRows())
}
