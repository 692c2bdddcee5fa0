package main

import (
	"context"
	"log/slog"
	"net/http"
)

// quietLogHandler omits successful requests, whose volume would hide the e-mailed codes.
type quietLogHandler struct {
	slog.Handler
}

func (h quietLogHandler) Handle(ctx context.Context, record slog.Record) error {
	for attribute := range record.Attrs {
		if record.Message == "request" && attribute.Key == "status" && attribute.Value.Int64() < http.StatusBadRequest {
			return nil
		}
	}
	return h.Handler.Handle(ctx, record)
}
