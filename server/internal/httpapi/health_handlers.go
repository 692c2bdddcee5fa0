package httpapi

import (
	"context"

	"foldwell/server/internal/api"
)

func (*Handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
