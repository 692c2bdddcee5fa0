package orders_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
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
		fixture.sendUpdate(t, api.TimelineUpdate{Status: &status}).RequireError(t, 409, "order_status_conflict")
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
	newOrderFixture(t).sendUpdate(t, api.TimelineUpdate{Note: new(" ")}).RequireError(t, 400, "field_required")
}

func TestRepeatedUpdateAppendsOneEntry(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	update := api.TimelineUpdate{Note: new("Quote sent."), IdempotencyKey: new(uuid.New())}
	fixture.sendUpdate(t, update)

	assert.Equal(t, http.StatusOK, fixture.sendUpdate(t, update).StatusCode)
	assert.Len(t, fixture.getOrder(t).Timeline, 2)
}

func TestStaffCancellationNeedsReason(t *testing.T) {
	t.Parallel()
	update := api.TimelineUpdate{Status: new(api.OrderStatusCancelled)}

	newOrderFixture(t).sendUpdate(t, update).RequireError(t, 400, "cancel_reason_required")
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

	response.RequireError(t, 409, "order_status_conflict")
}

func TestOwnerCancelsSubmittedOrder(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)

	fixture.sendCancellation(t)

	assert.Equal(t, []api.OrderStatus{"submitted", "cancelled"}, fixture.listTimelineStatuses(t))
}

func TestOwnerCannotCancelAcceptedOrder(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	fixture.advanceOrder(t, "accepted")

	fixture.sendCancellation(t).RequireError(t, 409, "order_not_cancellable")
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

		assert.ElementsMatch(t, []int{200, 409}, statusCodes)
		assert.Len(t, fixture.getOrder(t).Timeline, 2)
	}
}

func TestStatusChangeNotifiesOwner(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	pushToken := fixture.owner.RegisterDevice(t)

	fixture.advanceOrder(t, "accepted")

	push := fixture.server.WaitForPushes(t, pushToken, 1)[0]
	assert.Equal(t, "Order FW-1001", push.Title)
	assert.Equal(t, "The lab has accepted your order.", push.Body)
}
