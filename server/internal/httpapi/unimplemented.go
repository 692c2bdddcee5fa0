package httpapi

import "foldwell/server/internal/api"

// unimplementedHandlers supplies the operations that no area implements yet. They respond with 500.
type unimplementedHandlers struct {
	api.StrictServerInterface
}
