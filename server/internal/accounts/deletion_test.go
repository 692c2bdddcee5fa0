package accounts_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/fakemodel"
	"foldwell/server/dev/fakepush"
	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/push"
	"foldwell/server/internal/wiring"
)

// privateText is part of everything that the user or staff write.
const privateText = "Lovelace"

const heldQuestion = privateText + " waits"

func startServerWithHeldQuestion(t *testing.T) *apitest.Server {
	t.Helper()
	model := fakemodel.New(0)
	model.SetBehavior(heldQuestion, fakemodel.BehaviorHold)
	return apitest.NewServer(t, func(options *wiring.Options) { options.Model = model })
}

// dumpUserTables returns the rows of every table outside the protein catalog, as text by table name.
func dumpUserTables(t *testing.T, server *apitest.Server) map[string][]string {
	t.Helper()
	tableNames, err := server.App.DB.Migrator().GetTables()
	require.NoError(t, err)
	rowsByTable := map[string][]string{}
	for _, tableName := range tableNames {
		if tableName == "goose_db_version" || strings.HasPrefix(tableName, "catalog_") {
			continue
		}
		rows := []string{}
		require.NoError(t, server.App.DB.Raw("SELECT record::text FROM "+tableName+" record ORDER BY 1").Scan(&rows).Error)
		rowsByTable[tableName] = rows
	}
	return rowsByTable
}

func buildPrivateOrder(server *apitest.Server) api.NewOrder {
	request := server.BuildOrderRequest(api.OrderServiceSynthesis)
	request.Name, request.Delivery.Address, request.Delivery.Notes = new(privateText), new(privateText), new(privateText)
	return request
}

// useEveryFeature leaves rows of client in every table that can hold user data, and a running turn.
func useEveryFeature(t *testing.T, client, staff *apitest.Client) {
	t.Helper()
	server, token := client.Server, client.RegisterDevice(t)
	apitest.Patch[api.User](t, client, "/account", api.AccountUpdate{DisplayName: new(privateText)})
	client.RequestCode(t, client.User.Email)
	client.Send(t, http.MethodPost, "/auth/code/verify", api.CodeVerification{Email: client.User.Email, Code: wrongCode})

	apitest.Post[api.Folder](t, client, "/folders", api.NewFolder{Name: privateText})
	partialUpload := apitest.Post[api.Upload](t, client, "/files/uploads", api.NewUpload{Name: privateText, SizeBytes: 100})
	client.AppendChunks(t, partialUpload, []byte(privateText))
	file := client.UploadFile(t, privateText+".png", []byte(privateText))
	retainedFile := client.UploadFile(t, privateText+".txt", []byte(privateText))

	orderRequest := buildPrivateOrder(server)
	orderRequest.AttachmentFileIDs = append(orderRequest.AttachmentFileIDs, retainedFile.ID)
	timelinePath := "/staff/orders/" + client.CreateOrder(t, orderRequest).ID.String() + "/timeline"
	client.Delete(t, "/files/"+retainedFile.ID.String())
	apitest.Post[api.Order](t, staff, timelinePath, api.TimelineUpdate{Status: new(api.OrderStatusAccepted)})
	server.WaitForPushes(t, token, 1)
	server.PushSender.SetFailures(fakepush.Failures{TicketErrorCode: push.ErrorCodeRateExceeded})
	apitest.Post[api.Order](t, staff, timelinePath, api.TimelineUpdate{Note: new(privateText)})

	apitest.Post[api.Consultation](t, client, "/consults",
		api.NewConsultation{Topic: api.ConsultTopicProtocol, Mode: api.ConsultModeMessage, Question: privateText})
	apitest.Post[api.Feedback](t, client, "/feedback", api.NewFeedback{Text: privateText, ScreenshotFileID: &file.ID})

	conversationID := client.CreateConversation(t)
	client.AskQuestion(t, conversationID, privateText)
	client.OpenStream(t, client.SendMessage(t, conversationID, heldQuestion)).WaitForText(t)
}

func TestDeletionLeavesOnlyAnonymizedOrders(t *testing.T) {
	t.Parallel()
	server := startServerWithHeldQuestion(t)
	staff := server.CreateStaff(t)
	otherUserFile := server.CreateResearcher(t).UploadFile(t, "other.txt", []byte("other"))
	expected := dumpUserTables(t, server)
	client := server.CreateResearcher(t)
	useEveryFeature(t, client, staff)
	for tableName, rows := range dumpUserTables(t, server) {
		if tableName != "object_removals" {
			require.Greater(t, len(rows), len(expected[tableName]), "useEveryFeature must write to table %s", tableName)
		}
	}

	client.Delete(t, "/account")

	assert.Equal(t, []string{otherUserFile.ID.String()}, server.ListStoredObjects(t))
	actual := dumpUserTables(t, server)
	assert.Len(t, actual["orders"], 1)
	assert.NotRegexp(t, privateText+"|"+client.User.ID.String()+"|"+client.User.Email, fmt.Sprint(actual))
	actual["orders"], actual["order_timeline_entries"] = []string{}, []string{}
	assert.Equal(t, expected, actual)
}

func TestDeletionEndsRunningTurn(t *testing.T) {
	t.Parallel()
	server := startServerWithHeldQuestion(t)
	// With this timeout, Stop returns only if the worker ends the turn by itself.
	server.Restart(t, func(options *wiring.Options) { options.Config.ShutdownTimeout = day })
	client := server.CreateResearcher(t)
	client.OpenStream(t, client.SendMessage(t, client.CreateConversation(t), heldQuestion)).WaitForText(t)

	client.Delete(t, "/account")
	server.Restart(t)

	for tableName, rows := range dumpUserTables(t, server) {
		assert.Empty(t, rows, tableName)
	}
}

func TestOrdersRacingDeletionAreAnonymized(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	var submitters sync.WaitGroup
	for range 4 {
		submitters.Go(func() {
			for statusCode := http.StatusCreated; statusCode == http.StatusCreated; {
				statusCode = client.Send(t, http.MethodPost, "/orders", buildPrivateOrder(server)).StatusCode
			}
		})
	}
	client.CreateOrder(t, buildPrivateOrder(server))

	client.Delete(t, "/account")
	submitters.Wait()

	assert.NotContains(t, fmt.Sprint(dumpUserTables(t, server)), privateText)
}

func TestDeletionRevokesEverySessionAndThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, tablet := server.SignInWithCode(t, email, new(password)), server.SignInWithCode(t, email, nil)

	phone.Delete(t, "/account")

	tablet.Send(t, http.MethodGet, "/account", nil).RequireError(t, http.StatusUnauthorized, "unauthorized")
	signInWithPassword(t, server, email, password).RequireError(t, http.StatusUnauthorized, "invalid_credentials")
}
