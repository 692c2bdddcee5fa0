package orders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func TestOrderKeepsSubmittedFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	for _, service := range []api.OrderService{"synthesis", "expression", "purification"} {
		expected := server.BuildOrderRequest(service)

		actual := apitest.Get[api.Order](t, client, "/orders/"+client.CreateOrder(t, expected).ID.String())

		assert.Equal(t, expected.Sequence, actual.Sequence)
		assert.ElementsMatch(t, expected.Sites, actual.Sites)
		assert.Equal(t, expected.ExpressionConditions, actual.ExpressionConditions)
		assert.Equal(t, expected.Purification, actual.Purification)
		assert.Equal(t, expected.Delivery.Deadline.String(), actual.Delivery.Deadline.String())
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

func TestHistoryListsNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	fixture.server.Clock.Advance(time.Minute)
	newest := fixture.owner.CreateOrder(t, fixture.server.BuildOrderRequest(api.OrderServiceExpression))

	summary := apitest.Get[api.OrderPage](t, fixture.owner, "/orders").Items[0]

	assert.Equal(t, newest.OrderNumber, summary.OrderNumber)
	assert.Len(t, newest.Sequence, summary.SequenceLength)
}

func TestHistoryFiltersByStatus(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	fixture.owner.CreateOrder(t, fixture.server.BuildOrderRequest(api.OrderServiceExpression))
	fixture.advanceOrder(t, "accepted")

	page := apitest.Get[api.OrderPage](t, fixture.owner, "/orders?status=accepted")

	require.Len(t, page.Items, 1)
	assert.Equal(t, "gfp", page.Items[0].Name)
}

func TestOrderIsHiddenFromOtherResearchers(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	otherUser := fixture.server.CreateResearcher(t)

	otherUser.Send(t, http.MethodGet, fixture.orderPath, nil).RequireError(t, 404, "not_found")
	otherUser.Send(t, http.MethodPost, fixture.orderPath+"/cancel", nil).RequireError(t, 404, "not_found")
	assert.Empty(t, apitest.Get[api.OrderPage](t, otherUser, "/orders").Items)
}

func TestStaffSeeRequester(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)

	assert.Equal(t, fixture.owner.User.Email, fixture.getOrder(t).Requester.Email)
}

func TestOrderRefusesAnotherUsersFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.BuildOrderRequest(api.OrderServiceSynthesis)
	request.AttachmentFileIDs = []uuid.UUID{server.CreateResearcher(t).UploadFile(t, "map.txt", []byte("map")).ID}

	server.CreateResearcher(t).Send(t, http.MethodPost, "/orders", request).RequireError(t, 404, "file_not_found")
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

	assert.Equal(t, "map", string(client.Send(t, http.MethodGet, "/files/"+file.ID.String()+"/content", nil).Body))
}

func TestVectorsReferenceListedHostsAndEnzymes(t *testing.T) {
	t.Parallel()
	options := apitest.Get[api.OrderOptions](t, apitest.NewServer(t).CreateResearcher(t), "/orders/options")
	var hostIDs, enzymeNames []string
	for _, host := range options.Hosts {
		hostIDs = append(hostIDs, host.ID)
	}
	for _, enzyme := range options.Enzymes {
		enzymeNames = append(enzymeNames, enzyme.Name)
	}

	require.NotEmpty(t, options.Vectors)
	for _, vector := range options.Vectors {
		assert.Subset(t, hostIDs, vector.CompatibleHosts, vector.ID)
		for _, site := range vector.Sites {
			assert.Contains(t, enzymeNames, site.Enzyme, vector.ID)
		}
	}
}
