package httpapi

// DriveHandlers serves files, folders and uploads.
type DriveHandlers struct{}
