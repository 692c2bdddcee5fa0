package orders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func TestHistoryStartsWithTheSummaryOfTheNewestOrder(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	fixture.server.Clock.Advance(time.Minute)
	newest := fixture.owner.CreateOrder(t, fixture.server.BuildOrderRequest(api.OrderServiceExpression))

	actual := apitest.Get[api.OrderPage](t, fixture.owner, "/orders").Items[0]

	assert.Equal(t, api.OrderSummary{
		ID: newest.ID, OrderNumber: newest.OrderNumber, Service: newest.Service, Status: api.OrderStatusSubmitted,
		SeqType: newest.SeqType, SequenceLength: len(newest.Sequence),
		Deadline: newest.Delivery.Deadline, CreatedAt: newest.CreatedAt,
	}, actual)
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

	otherUser.Send(t, http.MethodGet, fixture.orderPath, nil).RequireError(t, http.StatusNotFound, "not_found")
	otherUser.Send(t, http.MethodPost, fixture.orderPath+"/cancel", nil).RequireError(t, http.StatusNotFound, "not_found")
	assert.Empty(t, apitest.Get[api.OrderPage](t, otherUser, "/orders").Items)
}

func TestStaffSeeRequester(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)

	assert.Equal(t, fixture.owner.User.Email, fixture.getOrder(t).Requester.Email)
}
