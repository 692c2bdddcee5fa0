package notifications_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"foldwell/server/dev/fakepush"
	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/notifications"
	"foldwell/server/internal/push"
)

var target = notifications.Target{OrderID: new(uuid.New())}

func createRegisteredClient(t *testing.T) (server *apitest.Server, client *apitest.Client, token string) {
	t.Helper()
	server = apitest.NewServer(t)
	client = server.CreateResearcher(t)
	return server, client, client.RegisterDevice(t)
}

// queuePush queues a push whose title is the language that it was rendered in.
func queuePush(t *testing.T, tx *gorm.DB, client *apitest.Client, body string) {
	t.Helper()
	require.NoError(t, notifications.QueuePush(tx, client.User.ID, target, func(language api.Language) (string, string) {
		return string(language), body
	}))
}

func waitForAttempt(t *testing.T, server *apitest.Server, token string) {
	t.Helper()
	server.RunPeriodicJobs(t)
	require.Eventually(t, func() bool { return len(server.PushSender.TakeMessages(token)) == 1 }, apitest.WaitTimeout, apitest.PollInterval)
}

// queuePostponedPush leaves a push in the outbox that is due in a minute.
func queuePostponedPush(t *testing.T, client *apitest.Client, token string) {
	t.Helper()
	server := client.Server
	server.PushSender.SetFailures(fakepush.Failures{TicketErrorCode: push.ErrorCodeRateExceeded})
	queuePush(t, server.App.DB, client, "Accepted")
	waitForAttempt(t, server, token)
	server.PushSender.SetFailures(fakepush.Failures{})
}

func TestPushReachesEachDeviceOfItsUserInTheirLanguage(t *testing.T) {
	t.Parallel()
	server, client, phoneToken := createRegisteredClient(t)
	tabletToken := server.SignInWithCode(t, client.User.Email, nil).RegisterDevice(t)
	otherUserToken := server.CreateResearcher(t).RegisterDevice(t)
	apitest.Patch[api.User](t, client, "/account", api.AccountUpdate{Language: new(api.LanguageZh)})

	queuePush(t, server.App.DB, client, "Accepted")

	for _, token := range []string{phoneToken, tabletToken} {
		assert.Equal(t, push.Message{Token: token, Title: "zh", Body: "Accepted", Target: target}, server.WaitForPushes(t, token, 1)[0])
	}
	assert.Empty(t, server.PushSender.TakeMessages(otherUserToken))
}

func TestRolledBackTransactionSendsNoPush(t *testing.T) {
	t.Parallel()
	server, client, token := createRegisteredClient(t)

	require.Error(t, server.App.DB.Transaction(func(tx *gorm.DB) error {
		queuePush(t, tx, client, "Accepted")
		return errors.New("roll back")
	}))

	server.WaitForPushes(t, token, 0)
}

func TestRemovedTokenReceivesNoPush(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, route := range []string{"DELETE /devices", "POST /auth/signout"} {
		client := server.CreateResearcher(t)
		token := client.RegisterDevice(t)
		method, path, _ := strings.Cut(route, " ")

		client.Send(t, method, path, nil).RequireSuccess(t)
		queuePush(t, server.App.DB, client, "Accepted")

		server.WaitForPushes(t, token, 0)
	}
}

func TestNewTokenReplacesTokenOfSession(t *testing.T) {
	t.Parallel()
	server, client, oldToken := createRegisteredClient(t)

	newToken := client.RegisterDevice(t)
	queuePush(t, server.App.DB, client, "Accepted")

	server.WaitForPushes(t, newToken, 1)
	assert.Empty(t, server.PushSender.TakeMessages(oldToken))
}

func TestSecondAccountOnDeviceReceivesNothingOfTheFirst(t *testing.T) {
	t.Parallel()
	server, firstClient, token := createRegisteredClient(t)
	queuePostponedPush(t, firstClient, token)
	secondClient := server.CreateResearcher(t)

	secondClient.Send(t, http.MethodPost, "/devices", api.DeviceRegistration{Token: token}).RequireSuccess(t)
	queuePush(t, server.App.DB, firstClient, "For the first")
	queuePush(t, server.App.DB, secondClient, "For the second")
	server.Clock.Advance(time.Minute)

	assert.Equal(t, "For the second", server.WaitForPushes(t, token, 1)[0].Body)
}

func TestRegisteringSameTokenKeepsPendingPush(t *testing.T) {
	t.Parallel()
	server, client, token := createRegisteredClient(t)
	queuePostponedPush(t, client, token)

	client.Send(t, http.MethodPost, "/devices", api.DeviceRegistration{Token: token}).RequireSuccess(t)
	server.Clock.Advance(time.Minute)

	server.WaitForPushes(t, token, 1)
}

func TestPendingPushSurvivesRestartAndEmptiedRedis(t *testing.T) {
	t.Parallel()
	server, client, token := createRegisteredClient(t)
	queuePostponedPush(t, client, token)

	server.Stop()
	server.ClearRedis(t)
	server.Clock.Advance(time.Minute)
	server.Restart(t)

	server.WaitForPushes(t, token, 1)
}

func TestPushIsDiscardedAfterElevenAttempts(t *testing.T) {
	t.Parallel()
	server, client, token := createRegisteredClient(t)
	server.PushSender.SetFailures(fakepush.Failures{TicketErrorCode: push.ErrorCodeRateExceeded})
	queuePush(t, server.App.DB, client, "Accepted")

	for attemptIndex := range 11 {
		waitForAttempt(t, server, token)
		server.Clock.Advance(time.Minute << attemptIndex)
	}

	server.WaitForPushes(t, token, 0)
}

func TestOnlyDeviceNotRegisteredRemovesToken(t *testing.T) {
	t.Parallel()
	for failures, expectedDeviceCount := range map[fakepush.Failures]int{
		{}:                                        1,
		{TicketErrorCode: "InvalidCredentials"}:   1,
		{ReceiptErrorCode: "InvalidCredentials"}:  1,
		{TicketErrorCode: "DeviceNotRegistered"}:  0,
		{ReceiptErrorCode: "DeviceNotRegistered"}: 0,
	} {
		t.Run("ticket="+failures.TicketErrorCode+",receipt="+failures.ReceiptErrorCode, func(t *testing.T) {
			t.Parallel()
			server, client, token := createRegisteredClient(t)
			server.PushSender.SetFailures(failures)
			queuePush(t, server.App.DB, client, "Accepted")
			server.WaitForPushes(t, token, 1)

			server.Clock.Advance(15 * time.Minute)
			server.RunPeriodicJobs(t)

			assert.Equal(t, expectedDeviceCount, server.CountRows(t, "devices"))
			assert.Zero(t, server.CountRows(t, "push_tickets"))
		})
	}
}
