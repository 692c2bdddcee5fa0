package httpapi

// ConsultHandlers serves consultations.
type ConsultHandlers struct{}
