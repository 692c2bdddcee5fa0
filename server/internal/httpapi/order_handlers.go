package httpapi

// OrderHandlers serves orders.
type OrderHandlers struct{}
