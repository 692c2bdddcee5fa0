package orders_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

// orderFixture is one submitted order with its owner and a staff member.
type orderFixture struct {
	server       *apitest.Server
	owner, staff *apitest.Client
	orderPath    string
}

func newOrderFixture(t *testing.T) orderFixture {
	t.Helper()
	server := apitest.NewServer(t)
	owner := server.CreateResearcher(t)
	request := server.BuildOrderRequest(api.OrderServiceSynthesis)
	request.Name = new("gfp")
	request.Delivery.Address = new("1 Campus Road")
	request.Delivery.Notes = new("Call on arrival")
	request.AttachmentFileIDs = []uuid.UUID{owner.UploadFile(t, "vector-map.txt", nil).ID}
	order := owner.CreateOrder(t, request)
	return orderFixture{server: server, owner: owner, staff: server.CreateStaff(t), orderPath: "/orders/" + order.ID.String()}
}

func (f orderFixture) sendUpdate(t *testing.T, update api.TimelineUpdate) apitest.Response {
	t.Helper()
	return f.staff.Send(t, http.MethodPost, "/staff"+f.orderPath+"/timeline", update)
}

func (f orderFixture) sendCancellation(t *testing.T) apitest.Response {
	t.Helper()
	return f.owner.Send(t, http.MethodPost, f.orderPath+"/cancel", nil)
}

func (f orderFixture) advanceOrder(t *testing.T, statuses ...api.OrderStatus) {
	t.Helper()
	for _, status := range statuses {
		f.sendUpdate(t, api.TimelineUpdate{Status: &status}).RequireSuccess(t)
	}
}

func (f orderFixture) getOrder(t *testing.T) api.Order {
	t.Helper()
	return apitest.Get[api.Order](t, f.staff, f.orderPath)
}

func (f orderFixture) listTimelineStatuses(t *testing.T) []api.OrderStatus {
	t.Helper()
	var statuses []api.OrderStatus
	for _, entry := range f.getOrder(t).Timeline {
		statuses = append(statuses, entry.Status)
	}
	return statuses
}
