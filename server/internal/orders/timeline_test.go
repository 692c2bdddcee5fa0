package orders_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/push"
)

func TestEachStatusChangeAppendsToTimeline(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)

	fixture.advanceOrder(t, "accepted", "in_progress", "shipped", "completed")

	expected := []api.OrderStatus{"submitted", "accepted", "in_progress", "shipped", "completed"}
	assert.Equal(t, expected, fixture.listTimelineStatuses(t))
}

func TestStaffMoveOnlyOneStatusForward(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	fixture.advanceOrder(t, "accepted")

	for _, status := range []api.OrderStatus{"submitted", "accepted", "shipped", "completed"} {
		fixture.sendUpdate(t, api.TimelineUpdate{Status: &status}).RequireError(t, http.StatusConflict, "order_status_conflict")
	}
}

func TestNoteAloneKeepsStatus(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)

	fixture.sendUpdate(t, api.TimelineUpdate{Note: new("Quote sent.")})

	assert.Equal(t, []api.OrderStatus{"submitted", "submitted"}, fixture.listTimelineStatuses(t))
	assert.Equal(t, "Quote sent.", fixture.getOrder(t).Timeline[1].Note)
}

func TestBlankUpdateIsRefused(t *testing.T) {
	t.Parallel()
	newOrderFixture(t).sendUpdate(t, api.TimelineUpdate{Note: new(" ")}).RequireError(t, http.StatusBadRequest, "field_required")
}

func TestRepeatedUpdateAppendsOneEntry(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	update := api.TimelineUpdate{Note: new("Quote sent."), IdempotencyKey: new(uuid.New())}
	fixture.sendUpdate(t, update).RequireSuccess(t)

	fixture.sendUpdate(t, update).RequireSuccess(t)

	assert.Len(t, fixture.getOrder(t).Timeline, 2)
}

func TestStaffCancellationNeedsReason(t *testing.T) {
	t.Parallel()
	update := api.TimelineUpdate{Status: new(api.OrderStatusCancelled)}

	newOrderFixture(t).sendUpdate(t, update).RequireError(t, http.StatusBadRequest, "cancel_reason_required")
}

func TestStaffCancelOrderInProgress(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	fixture.advanceOrder(t, "accepted", "in_progress")

	fixture.sendUpdate(t, api.TimelineUpdate{Status: new(api.OrderStatusCancelled), Note: new("No expression.")})

	assert.Equal(t, api.OrderStatusCancelled, fixture.getOrder(t).Status)
}

func TestStaffCannotCancelShippedOrder(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	fixture.advanceOrder(t, "accepted", "in_progress", "shipped")

	response := fixture.sendUpdate(t, api.TimelineUpdate{Status: new(api.OrderStatusCancelled), Note: new("Lost.")})

	response.RequireError(t, http.StatusConflict, "order_status_conflict")
}

func TestOwnerCancelsSubmittedOrder(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)

	fixture.sendCancellation(t)

	assert.Equal(t, []api.OrderStatus{"submitted", "cancelled"}, fixture.listTimelineStatuses(t))
}

func TestCancelledOrderRefusesStaffUpdates(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	fixture.sendCancellation(t).RequireSuccess(t)

	for _, update := range []api.TimelineUpdate{{Status: new(api.OrderStatusAccepted)}, {Note: new("Quote sent.")}} {
		fixture.sendUpdate(t, update).RequireError(t, http.StatusConflict, "order_status_conflict")
	}
}

func TestOwnerCannotCancelAcceptedOrder(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	fixture.advanceOrder(t, "accepted")

	fixture.sendCancellation(t).RequireError(t, http.StatusConflict, "order_not_cancellable")
}

func TestCancelRacingAcceptHasOneWinner(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	for range 20 {
		order := fixture.owner.CreateOrder(t, fixture.server.BuildOrderRequest(api.OrderServiceSynthesis))
		fixture.orderPath = "/orders/" + order.ID.String()
		var statusCodes [2]int
		var requests sync.WaitGroup

		requests.Go(func() { statusCodes[0] = fixture.sendCancellation(t).StatusCode })
		requests.Go(func() {
			statusCodes[1] = fixture.sendUpdate(t, api.TimelineUpdate{Status: new(api.OrderStatusAccepted)}).StatusCode
		})
		requests.Wait()

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statusCodes)
		assert.Len(t, fixture.getOrder(t).Timeline, 2)
	}
}

func TestStatusChangeNotifiesOwner(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	pushToken := fixture.owner.RegisterDevice(t)

	fixture.advanceOrder(t, "accepted")

	order := fixture.getOrder(t)
	assert.Equal(t, push.Message{
		Token:  pushToken,
		Title:  "Order " + order.OrderNumber,
		Body:   "The lab has accepted your order.",
		Target: push.Target{OrderID: &order.ID},
	}, fixture.server.WaitForPushes(t, pushToken, 1)[0])
}

func TestPushForANoteOmitsItsText(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	pushToken := fixture.owner.RegisterDevice(t)

	fixture.sendUpdate(t, api.TimelineUpdate{Note: new("Quote sent.")}).RequireSuccess(t)

	assert.Equal(t, "The lab has added a note to your order.", fixture.server.WaitForPushes(t, pushToken, 1)[0].Body)
}
