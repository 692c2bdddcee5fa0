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

func TestAccountDeletionCancelsSubmittedOrder(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)

	fixture.owner.Delete(t, "/account")

	assert.Equal(t, []api.OrderStatus{"submitted", "cancelled"}, fixture.listTimelineStatuses(t))
}

func TestAccountDeletionRemovesPersonalFields(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	const note = "Shipping to Dr Lee."
	order := apitest.Decode[api.Order](t, fixture.sendUpdate(t, api.TimelineUpdate{Note: new(note)}).RequireSuccess(t))

	fixture.owner.Delete(t, "/account")

	body := string(fixture.staff.Send(t, http.MethodGet, fixture.orderPath, nil).RequireSuccess(t).Body)
	for _, personalText := range []string{
		order.OwnerID.String(), order.Requester.Email, order.Name, *order.Delivery.Address, *order.Delivery.Notes,
		order.Attachments[0].ID.String(), note,
	} {
		assert.NotContains(t, body, personalText)
	}
}

func TestStaffAdvanceAnonymizedOrder(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	fixture.advanceOrder(t, "accepted")
	fixture.owner.Delete(t, "/account")

	fixture.advanceOrder(t, "in_progress")

	assert.Equal(t, api.OrderStatusInProgress, fixture.getOrder(t).Status)
}

func TestOrderIsPurged30DaysAfterAccountDeletion(t *testing.T) {
	t.Parallel()
	fixture := newOrderFixture(t)
	countOrdersAfterDays := func(dayCount int) int {
		fixture.server.Clock.Advance(time.Duration(dayCount) * 24 * time.Hour)
		fixture.server.RunPeriodicJobs(t)
		return fixture.server.CountRows(t, "orders")
	}
	require.Equal(t, 1, countOrdersAfterDays(31), "before the deletion")

	fixture.owner.Delete(t, "/account")

	assert.Equal(t, 1, countOrdersAfterDays(29))
	assert.Zero(t, countOrdersAfterDays(1))
}
