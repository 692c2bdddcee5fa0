package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"foldwell/server/internal/api"
)

// BuildOrderRequest returns a valid request for service, due in two months.
func (s *Server) BuildOrderRequest(service api.OrderService) api.NewOrder {
	deadline := types.Date{Time: s.Clock.Now().AddDate(0, 2, 0).Truncate(24 * time.Hour)}
	if service == api.OrderServiceSynthesis {
		return api.NewOrder{
			Service: service, Sequence: strings.Repeat("ACGT", 15), SeqType: api.SeqTypeDNA,
			Host: "dh5a", Vector: "puc57",
			Delivery: api.Delivery{Amount: "4 µg", Format: "dried_plasmid", Deadline: deadline},
		}
	}
	request := api.NewOrder{
		Service: service, Sequence: strings.Repeat("MKVFGRCELA", 4), SeqType: api.SeqTypeProtein,
		Host: "bl21-de3", Vector: "pet-28a", Sites: []string{"NdeI", "XhoI"},
		ExpressionConditions: &api.ExpressionConditions{TemperatureC: 18, Inducer: "IPTG", InducerConc: "0.5 mM", Hours: 16},
		Delivery:             api.Delivery{Amount: "1 L", Format: "lysate", Deadline: deadline},
	}
	if service == api.OrderServicePurification {
		request.Purification = &api.Purification{Method: "ni_nta", Tag: "His6", Buffer: "PBS pH 7.4", PurityTargetPct: 90}
		request.Delivery = api.Delivery{Amount: "2.5 mg", Format: "frozen_aliquots", Deadline: deadline}
	}
	return request
}

// CreateOrder submits request and returns the order.
func (c *Client) CreateOrder(t testing.TB, request api.NewOrder) api.Order {
	t.Helper()
	return Post[api.Order](t, c, "/orders", request)
}
