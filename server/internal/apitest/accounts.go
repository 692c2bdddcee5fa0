package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/fixtures"
	"foldwell/server/internal/accounts"
	"foldwell/server/internal/api"
	"foldwell/server/internal/push"
)

// CreateGuest returns a client without a token.
func (s *Server) CreateGuest() *Client {
	return &Client{Server: s, Language: api.LanguageEn}
}

// CreateResearcher signs up a new user, who has accepted the agreement.
func (s *Server) CreateResearcher(t testing.TB) *Client {
	t.Helper()
	client := s.SignInWithCode(t, uuid.NewString()+"@example.org", nil)
	client.User = Post[api.User](t, client, "/auth/agree", nil)
	return client
}

// CreateStaff signs up a new user with the staff role.
func (s *Server) CreateStaff(t testing.TB) *Client {
	t.Helper()
	client := s.CreateResearcher(t)
	user, err := accounts.SetRole(s.App.DB, client.User.ID, api.RoleStaff)
	require.NoError(t, err)
	client.User = user
	return client
}

// SignInWithCode opens a new session for email, and sets its password unless that is nil.
func (s *Server) SignInWithCode(t testing.TB, email string, password *string) *Client {
	t.Helper()
	client := s.CreateGuest()
	verification := api.CodeVerification{Email: email, Code: client.RequestCode(t, email), Password: password}
	session := Post[api.Session](t, client, "/auth/code/verify", verification)
	client.User, client.Token = session.User, session.Token
	return client
}

// RequestCode requests a sign-in code for email and returns it.
func (c *Client) RequestCode(t testing.TB, email string) string {
	t.Helper()
	c.Send(t, http.MethodPost, "/auth/code/request", api.CodeRequest{Email: email}).RequireSuccess(t)
	return c.Server.Mailer.GetLastCode(email)
}

// GetBalance returns the points that the user can spend.
func (c *Client) GetBalance(t testing.TB) int {
	t.Helper()
	return Get[api.User](t, c, "/account").PointsBalance
}

// SetBalance changes the user's balance with an admin ledger entry.
func (c *Client) SetBalance(t testing.TB, balance int) {
	t.Helper()
	require.NoError(t, fixtures.SetBalance(c.Server.App.DB, c.User.ID, balance))
}

// AssertLedgersBalanced checks that each user's balance plus reservations equals the ledger's sum.
func (s *Server) AssertLedgersBalanced(t testing.TB) {
	t.Helper()
	var unbalancedEmails []string
	require.NoError(t, s.App.DB.Raw(`
		SELECT email FROM users
		WHERE points_balance + (SELECT coalesce(sum(amount), 0) FROM points_reservations WHERE user_id = users.id)
			<> (SELECT coalesce(sum(delta), 0) FROM points_entries WHERE user_id = users.id)`).Scan(&unbalancedEmails).Error)
	assert.Empty(t, unbalancedEmails)
}

// RegisterDevice registers a new push token for the client's session and returns it.
func (c *Client) RegisterDevice(t testing.TB) string {
	t.Helper()
	token := "ExponentPushToken[" + uuid.NewString() + "]"
	c.Send(t, http.MethodPost, "/devices", api.DeviceRegistration{Token: token}).RequireSuccess(t)
	return token
}

// WaitForPushes waits until the outbox is empty. It requires expectedCount pushes for token
// since the previous call, and returns them.
func (s *Server) WaitForPushes(t testing.TB, token string, expectedCount int) []push.Message {
	t.Helper()
	s.RunPeriodicJobs(t)
	require.Eventually(t, func() bool { return s.CountRows(t, "pending_pushes") == 0 }, WaitTimeout, PollInterval)
	messages := s.PushSender.TakeMessages(token)
	require.Len(t, messages, expectedCount)
	return messages
}
