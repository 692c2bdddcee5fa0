package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

const password = "correct horse"

// overlongPassword is refused without a bcrypt comparison, which keeps repeated attempts fast.
var overlongPassword = strings.Repeat("a", 73)

func signInWithPassword(t *testing.T, server *apitest.Server, address, password string) apitest.Response {
	t.Helper()
	return server.CreateGuest().Send(t, http.MethodPost, "/auth/password", api.PasswordCredentials{Email: address, Password: password})
}

func submitWrongPasswords(t *testing.T, server *apitest.Server, attemptCount int) map[int]int {
	t.Helper()
	return apitest.CountConcurrentStatuses(attemptCount, func() apitest.Response {
		return signInWithPassword(t, server, email, overlongPassword)
	})
}

func TestPasswordSetAtSignUpSignsIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.SignInWithCode(t, email, new(password)).User

	response := signInWithPassword(t, server, " ADA@example.org", password).RequireSuccess(t)

	assert.Equal(t, expected, apitest.Decode[api.Session](t, response).User)
}

func TestPasswordRefusalDoesNotRevealAccounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInWithCode(t, email, new(password))
	server.SignInWithCode(t, "no-password@example.org", nil)

	for _, address := range []string{email, "no-password@example.org", "unknown@example.org"} {
		signInWithPassword(t, server, address, "").RequireError(t, http.StatusUnauthorized, "invalid_credentials")
	}
	assert.Equal(t, 2, server.CountRows(t, "users"))
}

func TestRefusedPasswordKeepsCodeUsable(t *testing.T) {
	t.Parallel()
	guest := apitest.NewServer(t).CreateGuest()
	code := guest.RequestCode(t, email)

	for refusedPassword, expectedCode := range map[string]string{
		"":                      "password_too_short",
		"1234567":               "password_too_short",
		strings.Repeat("密", 7):  "password_too_short",
		strings.Repeat("密", 25): "password_too_long",
		overlongPassword:        "password_too_long",
	} {
		request := api.CodeVerification{Email: email, Code: code, Password: &refusedPassword}
		guest.Send(t, http.MethodPost, "/auth/code/verify", request).RequireError(t, http.StatusBadRequest, expectedCode)
	}

	verifyCode(t, guest, code).RequireSuccess(t)
}

func TestPasswordOf72BytesDoesNotMatchLongerInput(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInWithCode(t, email, new(overlongPassword[:72]))

	signInWithPassword(t, server, email, overlongPassword).RequireError(t, http.StatusUnauthorized, "invalid_credentials")
	signInWithPassword(t, server, email, overlongPassword[:72]).RequireSuccess(t)
}

func TestWrongCodeSetsNoPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInWithCode(t, email, nil)
	client.RequestCode(t, email)

	request := api.CodeVerification{Email: email, Code: wrongCode, Password: new(password)}
	client.Send(t, http.MethodPost, "/auth/code/verify", request).RequireError(t, http.StatusUnauthorized, "invalid_code")

	signInWithPassword(t, server, email, password).RequireError(t, http.StatusUnauthorized, "invalid_credentials")
}

func TestNewPasswordRevokesOldPasswordAndOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherDevice := server.SignInWithCode(t, email, new(password))

	currentDevice := server.SignInWithCode(t, email, new("new password"))

	currentDevice.Send(t, http.MethodGet, "/account", nil).RequireSuccess(t)
	otherDevice.Send(t, http.MethodGet, "/account", nil).RequireError(t, http.StatusUnauthorized, "unauthorized")
	signInWithPassword(t, server, email, password).RequireError(t, http.StatusUnauthorized, "invalid_credentials")
}

func TestCodeSignInKeepsPasswordAndOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherDevice := server.SignInWithCode(t, email, new(password))

	server.SignInWithCode(t, email, nil)

	otherDevice.Send(t, http.MethodGet, "/account", nil).RequireSuccess(t)
	signInWithPassword(t, server, email, password).RequireSuccess(t)
}

func TestConcurrentPasswordAttemptsOnUnknownAddressAreLimitedToTen(t *testing.T) {
	t.Parallel()

	statusCounts := submitWrongPasswords(t, apitest.NewServer(t), 15)

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 5}, statusCounts)
}

func TestPasswordLimitRefusesCorrectPasswordFor15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInWithCode(t, email, new(password))
	submitWrongPasswords(t, server, 10)

	failure := signInWithPassword(t, server, email, password).RequireError(t, http.StatusTooManyRequests, "too_many_attempts")
	server.Clock.Advance(15 * time.Minute)

	assert.Equal(t, "Too many attempts. Try again in 15 minutes.", failure.Message)
	signInWithPassword(t, server, email, password).RequireSuccess(t)
}

func TestNewPasswordLiftsPasswordLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	submitWrongPasswords(t, server, 11)

	server.SignInWithCode(t, email, new(password))

	signInWithPassword(t, server, email, password).RequireSuccess(t)
}

func TestSuccessfulSignInResetsPasswordAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignInWithCode(t, email, new(password))
	submitWrongPasswords(t, server, 9)

	signInWithPassword(t, server, email, password).RequireSuccess(t)

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10}, submitWrongPasswords(t, server, 10))
}
