package staffqueue_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

// queueFixture is a queue with one order and one later consultation of the same owner.
type queueFixture struct {
	server       *apitest.Server
	owner, staff *apitest.Client
	order        api.Order
	consultation api.Consultation
}

// consultationRequest has a question whose last sentence lies beyond the excerpt that lists show.
var consultationRequest = api.NewConsultation{
	Topic:    api.ConsultTopicProtocol,
	Mode:     api.ConsultModeMessage,
	Question: strings.Repeat("The protein elutes as a broad peak. ", 10) + "Is 10% glycerol enough? 如何避免包涵体？",
}

func newQueueFixture(t *testing.T) queueFixture {
	t.Helper()
	server := apitest.NewServer(t)
	fixture := queueFixture{server: server, owner: server.CreateResearcher(t), staff: server.CreateStaff(t)}
	orderRequest := server.BuildOrderRequest(api.OrderServiceSynthesis)
	orderRequest.Name = new("Lysozyme H15L")
	fixture.order = fixture.owner.CreateOrder(t, orderRequest)
	server.Clock.Advance(time.Minute)
	fixture.consultation = apitest.Post[api.Consultation](t, fixture.owner, "/consults", consultationRequest)
	return fixture
}

func (f queueFixture) getQueue(t *testing.T, queryString string) api.StaffQueuePage {
	t.Helper()
	return apitest.Get[api.StaffQueuePage](t, f.staff, "/staff/queue?"+queryString)
}

// createOtherOrder adds a later order from a requester whose details contain no digits.
func (f queueFixture) createOtherOrder(t *testing.T) api.Order {
	t.Helper()
	f.server.Clock.Advance(time.Minute)
	requester := f.server.SignInWithCode(t, "other@example.org", nil)
	apitest.Post[api.User](t, requester, "/auth/agree", nil)
	return requester.CreateOrder(t, f.server.BuildOrderRequest(api.OrderServiceSynthesis))
}

func (f queueFixture) acceptOrder(t *testing.T) {
	t.Helper()
	acceptance := api.TimelineUpdate{Status: new(api.OrderStatusAccepted)}
	apitest.Post[api.Order](t, f.staff, "/staff/orders/"+f.order.ID.String()+"/timeline", acceptance)
}

func listItemIDs(page api.StaffQueuePage) []uuid.UUID {
	var itemIDs []uuid.UUID
	for _, item := range page.Items {
		itemIDs = append(itemIDs, item.ID)
	}
	return itemIDs
}

func TestQueuePagesOldestFirstAcrossKinds(t *testing.T) {
	t.Parallel()
	fixture := newQueueFixture(t)

	firstPage := fixture.getQueue(t, "limit=1")
	secondPage := fixture.getQueue(t, "limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, fixture.order.ID, firstPage.Items[0].Order.ID)
	assert.Equal(t, fixture.consultation.ID, secondPage.Items[0].Consultation.ID)
}

func TestKindFilterListsOneKind(t *testing.T) {
	t.Parallel()
	fixture := newQueueFixture(t)

	page := fixture.getQueue(t, "kind=consultation")

	assert.Equal(t, []uuid.UUID{fixture.consultation.ID}, listItemIDs(page))
}

func TestStatusFilterListsOrdersWithThatStatus(t *testing.T) {
	t.Parallel()
	fixture := newQueueFixture(t)
	fixture.createOtherOrder(t)
	fixture.acceptOrder(t)

	page := fixture.getQueue(t, "status=accepted")

	assert.Equal(t, []uuid.UUID{fixture.order.ID}, listItemIDs(page))
}

func TestCountsDependOnSearchTextOnly(t *testing.T) {
	t.Parallel()
	fixture := newQueueFixture(t)
	fixture.createOtherOrder(t)

	type counts struct{ orders, consultations int }
	for queryString, expected := range map[string]counts{
		"kind=consultation":                {orders: 2, consultations: 1},
		"status=shipped":                   {orders: 2, consultations: 1},
		"kind=consultation&query=lysozyme": {orders: 1, consultations: 0},
	} {
		page := fixture.getQueue(t, queryString)

		assert.Equal(t, expected, counts{page.OrderCount, page.ConsultationCount}, queryString)
	}
}

func TestSearchListsMatchingRequests(t *testing.T) {
	t.Parallel()
	fixture := newQueueFixture(t)
	otherOrder := fixture.createOtherOrder(t)
	profile := api.AccountUpdate{DisplayName: new("Inês O'Neill"), Org: new("Centre for Structural Biology")}
	apitest.Patch[api.User](t, fixture.owner, "/account", profile)
	serialNumber := strings.TrimPrefix(fixture.order.OrderNumber, "FW-")
	orderID, consultationID := fixture.order.ID, fixture.consultation.ID

	for name, testCase := range map[string]struct {
		searchText string
		expected   []uuid.UUID
	}{
		"order number":                {"FW-" + serialNumber, []uuid.UUID{orderID}},
		"order number without prefix": {serialNumber, []uuid.UUID{orderID}},
		"order number without hyphen": {"fw" + serialNumber, []uuid.UUID{orderID}},
		"part of the order name":      {"h15l", []uuid.UUID{orderID}},
		"requester name":              {"INÊS o'neill", []uuid.UUID{orderID, consultationID}},
		"requester organization":      {"structural", []uuid.UUID{orderID, consultationID}},
		"requester e-mail address":    {fixture.owner.User.Email, []uuid.UUID{orderID, consultationID}},
		"end of the question":         {"glycerol", []uuid.UUID{consultationID}},
		"Chinese word":                {"包涵体", []uuid.UUID{consultationID}},
		"words of two fields":         {"inês lysozyme", []uuid.UUID{orderID}},
		"words of two requests":       {"glycerol lysozyme", nil},
		"literal percent sign":        {"%", []uuid.UUID{consultationID}},
		"literal underscore":          {"_", nil},
		"whitespace":                  {" ", []uuid.UUID{orderID, consultationID, otherOrder.ID}},
	} {
		t.Run(name, func(t *testing.T) {
			page := fixture.getQueue(t, "query="+url.QueryEscape(testCase.searchText))

			assert.Equal(t, testCase.expected, listItemIDs(page))
		})
	}
}

func TestQueueNamesRequester(t *testing.T) {
	t.Parallel()
	fixture := newQueueFixture(t)

	assert.Equal(t, fixture.owner.User.Email, fixture.getQueue(t, "").Items[0].Requester.Email)
}

func TestQueueOmitsFinishedRequests(t *testing.T) {
	t.Parallel()
	fixture := newQueueFixture(t)

	apitest.Post[api.Order](t, fixture.owner, "/orders/"+fixture.order.ID.String()+"/cancel", nil)
	apitest.Post[api.Consultation](t, fixture.owner, "/consults/"+fixture.consultation.ID.String()+"/close", nil)

	assert.Empty(t, fixture.getQueue(t, "").Items)
}

func TestAnonymizedOrderIsFoundWithoutRequester(t *testing.T) {
	t.Parallel()
	fixture := newQueueFixture(t)
	fixture.acceptOrder(t)

	fixture.owner.Delete(t, "/account")

	items := fixture.getQueue(t, "query="+fixture.order.OrderNumber).Items
	require.Len(t, items, 1)
	assert.Nil(t, items[0].Requester)
}
