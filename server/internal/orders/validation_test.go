package orders_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

func TestInvalidOrderNamesItsField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	for _, testCase := range []struct {
		service                               api.OrderService
		overrides, expectedCode, expectedText string
	}{
		{"synthesis", `{"sequence": "ACZT"}`, "order_invalid_characters", "“Z” at position 3"},
		{"synthesis", `{"sequence": ">a\nAC\n>b\nGT"}`, "order_multiple_records", "sequence"},
		{"synthesis", `{"sequence": "ACGT"}`, "order_sequence_length", "4 bp"},
		{"synthesis", `{"seqType": "protein"}`, "synthesis_needs_dna", "DNA"},
		{"synthesis", `{"host": "k12"}`, "unknown_option", "Host"},
		{"synthesis", `{"vector": "pbr322"}`, "unknown_option", "Vector"},
		{"synthesis", `{"vector": "other"}`, "other_needs_notes", "notes"},
		{"synthesis", `{"sites": ["EcoRI"]}`, "incomplete_site_pair", "restriction sites"},
		{"synthesis", `{"sites": ["EcoRI", "FooI"]}`, "unknown_option", "FooI"},
		{"synthesis", `{"expressionConditions": {}}`, "field_not_in_service", "Expression"},
		{"synthesis", `{"delivery": {"amount": "2 mg"}}`, "unknown_option", "Amount"},
		{"synthesis", `{"delivery": {"format": "lysate"}}`, "unknown_option", "lysate"},
		{"synthesis", `{"delivery": {"deadline": "2020-01-01"}}`, "deadline_in_past", "deadline"},
		{"expression", `{"sequence": "MKſ"}`, "order_invalid_characters", "position 3"},
		{"expression", `{"expressionConditions": null}`, "field_required", "Expression"},
		{"expression", `{"expressionConditions": {"temperatureC": 46}}`, "value_out_of_range", "4 and 45 °C"},
		{"expression", `{"expressionConditions": {"hours": 0}}`, "value_out_of_range", "0.5 and 504 h"},
		{"expression", `{"expressionConditions": {"inducer": "heat"}}`, "unknown_option", "Inducer"},
		{"expression", `{"expressionConditions": {"inducerConc": "0.5"}}`, "invalid_concentration", "unit"},
		{"expression", `{"purification": {}}`, "field_not_in_service", "Purification"},
		{"purification", `{"purification": null}`, "field_required", "Purification"},
		{"purification", `{"purification": {"method": "dialysis"}}`, "unknown_option", "dialysis"},
		{"purification", `{"purification": {"tag": "FLAG"}}`, "unknown_option", "FLAG"},
		{"purification", `{"purification": {"buffer": " "}}`, "field_required", "Buffer"},
		{"purification", `{"purification": {"purityTargetPct": 101}}`, "unknown_option", "101"},
		{"purification", `{"delivery": {"amount": "51 mg"}}`, "value_out_of_range", "0.1 and 50 mg"},
	} {
		t.Run(testCase.overrides, func(t *testing.T) {
			request := server.BuildOrderRequest(testCase.service)
			require.NoError(t, json.Unmarshal([]byte(testCase.overrides), &request))

			failure := client.Send(t, http.MethodPost, "/orders", request).RequireError(t, http.StatusBadRequest, testCase.expectedCode)

			assert.Contains(t, failure.Message, testCase.expectedText)
		})
	}
}

func TestOtherVectorIsAcceptedWithNotes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := server.BuildOrderRequest(api.OrderServiceSynthesis)
	request.Vector = "other"
	request.Delivery.Notes = new("pBR322, sent by post")

	assert.Equal(t, "other", server.CreateResearcher(t).CreateOrder(t, request).Vector)
}

func TestDeadlineIsAcceptedUntilItsDayEndsInEveryTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	request := server.BuildOrderRequest(api.OrderServiceSynthesis)
	year, month, day := request.Delivery.Deadline.Date()
	endOfDay := time.Date(year, month, day+1, 0, 0, 0, 0, time.FixedZone("UTC-12", -12*60*60))

	server.Clock.Advance(endOfDay.Sub(server.Clock.Now()) - time.Hour)
	client.Send(t, http.MethodPost, "/orders", request).RequireSuccess(t)

	server.Clock.Advance(time.Hour)
	client.Send(t, http.MethodPost, "/orders", request).RequireError(t, http.StatusBadRequest, "deadline_in_past")
}
