package wiring

import (
	"context"
	"time"

	"foldwell/server/internal/drive"
	"foldwell/server/internal/httpapi"
	"foldwell/server/internal/storage"
)

// DriveServices holds the services of the drive area.
type DriveServices struct {
	Drive *drive.Service
}

func (a *Application) wireDrive(context.Context) error {
	disk, err := storage.NewDisk(a.Options.Config.StorageDirectory)
	if err != nil {
		return err
	}
	a.Drive = drive.NewService(a.DB, disk, a.Options.Now)
	a.handlers.DriveHandlers = httpapi.DriveHandlers{Drive: a.Drive}
	a.Jobs.AddPeriodicJob("expire_uploads", 10*time.Minute, a.Drive.ExpireUploads)
	a.Jobs.AddPeriodicJob("remove_objects", 10*time.Second, a.Drive.RemoveScheduledObjects)
	return nil
}
