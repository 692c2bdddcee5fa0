package orders_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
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
	fixture.sendUpdate(t, api.TimelineUpdate{Note: new("Shipping to Dr Lee.")})

	fixture.owner.Delete(t, "/account")

	body := string(fixture.staff.Send(t, http.MethodGet, fixture.orderPath, nil).Body)
	assert.Contains(t, body, "FW-1001")
	for _, text := range []string{fixture.owner.User.ID.String(), fixture.owner.User.Email, "gfp", "Campus", "arrival", "Lee"} {
		assert.NotContains(t, body, text)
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

func TestAnonymizedOrderIsPurgedAfter30Days(t *testing.T) {
	t.Parallel()
	for dayCount, expectedStatusCode := range map[int]int{29: http.StatusOK, 30: http.StatusNotFound} {
		fixture := newOrderFixture(t)
		fixture.owner.Delete(t, "/account")

		fixture.server.Clock.Advance(time.Duration(dayCount) * 24 * time.Hour)
		fixture.server.RunPeriodicJobs(t)

		response := fixture.server.CreateStaff(t).Send(t, http.MethodGet, fixture.orderPath, nil)
		assert.Equal(t, expectedStatusCode, response.StatusCode, "after %d days", dayCount)
	}
}
