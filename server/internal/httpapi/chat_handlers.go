package httpapi

// ChatHandlers serves conversations and messages.
type ChatHandlers struct{}
