package orders

import (
	"bytes"
	_ "embed"
	"encoding/json"
	"fmt"

	"foldwell/server/internal/api"
)

// optionsJSON holds the option tables. docs/order-checks.md names their sources.
//
//go:embed options.json
var optionsJSON []byte

func loadOptions() (api.OrderOptions, error) {
	var options api.OrderOptions
	decoder := json.NewDecoder(bytes.NewReader(optionsJSON))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&options); err != nil {
		return api.OrderOptions{}, fmt.Errorf("decode options.json: %w", err)
	}
	return options, nil
}

// GetOptions returns the enzymes, hosts, vectors and other choices of the order form.
func (s *Service) GetOptions() api.OrderOptions {
	return s.options
}

func (s *Service) getServiceOptions(service api.OrderService) api.ServiceOptions {
	return map[api.OrderService]api.ServiceOptions{
		api.OrderServiceSynthesis:    s.options.Services.Synthesis,
		api.OrderServiceExpression:   s.options.Services.Expression,
		api.OrderServicePurification: s.options.Services.Purification,
	}[service]
}
