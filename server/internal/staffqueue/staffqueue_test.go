package staffqueue_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

// queueFixture is a queue with one order and one later consultation.
type queueFixture struct {
	owner, staff *apitest.Client
	order        api.Order
	consultation api.Consultation
}

var question = api.NewConsultation{Topic: api.ConsultTopicProtocol, Mode: api.ConsultModeMessage, Question: "Which assay?"}

func newQueueFixture(t *testing.T) queueFixture {
	t.Helper()
	server := apitest.NewServer(t)
	fixture := queueFixture{owner: server.CreateResearcher(t), staff: server.CreateStaff(t)}
	fixture.order = fixture.owner.CreateOrder(t, server.BuildOrderRequest(api.OrderServiceSynthesis))
	server.Clock.Advance(time.Minute)
	fixture.consultation = apitest.Post[api.Consultation](t, fixture.owner, "/consults", question)
	return fixture
}

func (f queueFixture) getQueue(t *testing.T, query string) api.StaffQueuePage {
	t.Helper()
	return apitest.Get[api.StaffQueuePage](t, f.staff, "/staff/queue?"+query)
}

func TestQueuePagesOldestFirstAcrossKinds(t *testing.T) {
	t.Parallel()
	fixture := newQueueFixture(t)

	firstPage := fixture.getQueue(t, "limit=1")
	secondPage := fixture.getQueue(t, "limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, fixture.order.ID, firstPage.Items[0].Order.ID)
	assert.Equal(t, fixture.consultation.ID, secondPage.Items[0].Consultation.ID)
}

func TestKindFilterKeepsBothCounts(t *testing.T) {
	t.Parallel()
	page := newQueueFixture(t).getQueue(t, "kind=consultation")

	assert.Len(t, page.Items, 1)
	assert.Equal(t, []int{1, 1}, []int{page.OrderCount, page.ConsultationCount})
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

func TestAnonymizedOrderHasNoRequester(t *testing.T) {
	t.Parallel()
	fixture := newQueueFixture(t)
	acceptance := api.TimelineUpdate{Status: new(api.OrderStatusAccepted)}
	apitest.Post[api.Order](t, fixture.staff, "/staff/orders/"+fixture.order.ID.String()+"/timeline", acceptance)

	fixture.owner.Delete(t, "/account")

	items := fixture.getQueue(t, "").Items
	require.Len(t, items, 1)
	assert.Nil(t, items[0].Requester)
}
