package orders_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func TestOrderKeepsSubmittedFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	fileID := client.UploadFile(t, "map.txt", nil).ID
	for _, service := range []api.OrderService{"synthesis", "expression", "purification"} {
		expected := server.BuildOrderRequest(service)
		expected.Name, expected.AttachmentFileIDs = new("gfp"), []uuid.UUID{fileID}
		expected.Sites = []string{"NdeI", "BamHI", "EcoRI"}
		expected.OptimizesCodons, expected.KeepsCTerminalTag = new(service == "expression"), new(service == "purification")
		expected.Delivery.Address, expected.Delivery.Notes = new("1 Campus Road"), new("Call on arrival")

		orderID := client.CreateOrder(t, expected).ID

		assert.Equal(t, expected, apitest.Get[api.NewOrder](t, client, "/orders/"+orderID.String()))
	}
}

func TestConcurrentSubmissionsWithOneKeyCreateOneOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	request := server.BuildOrderRequest(api.OrderServiceSynthesis)
	request.IdempotencyKey = new(uuid.New())

	statusCounts := apitest.CountConcurrentStatuses(5, func() apitest.Response {
		return client.Send(t, http.MethodPost, "/orders", request)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5}, statusCounts)
	assert.Len(t, apitest.Get[api.OrderPage](t, client, "/orders").Items, 1)
}

func TestOrderRefusesAnotherUsersFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.BuildOrderRequest(api.OrderServiceSynthesis)
	request.AttachmentFileIDs = []uuid.UUID{server.CreateResearcher(t).UploadFile(t, "map.txt", []byte("map")).ID}

	server.CreateResearcher(t).Send(t, http.MethodPost, "/orders", request).RequireError(t, http.StatusNotFound, "file_not_found")
}

func TestRepeatedAttachmentIsListedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	fileID := client.UploadFile(t, "map.txt", []byte("map")).ID
	request := server.BuildOrderRequest(api.OrderServiceSynthesis)
	request.AttachmentFileIDs = []uuid.UUID{fileID, fileID}

	assert.Len(t, client.CreateOrder(t, request).Attachments, 1)
}

func TestAttachmentOutlivesDeletionFromDrive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	file := client.UploadFile(t, "map.txt", []byte("map"))
	request := server.BuildOrderRequest(api.OrderServiceSynthesis)
	request.AttachmentFileIDs = []uuid.UUID{file.ID}
	client.CreateOrder(t, request)

	client.Delete(t, "/files/"+file.ID.String())
	server.RunPeriodicJobs(t)

	assert.Equal(t, "map", string(client.Send(t, http.MethodGet, "/files/"+file.ID.String()+"/content", nil).Body))
}
