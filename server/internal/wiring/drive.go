package wiring

import "context"

// DriveOptions overrides defaults of the drive area.
type DriveOptions struct{}

// DriveServices holds the services of the drive area.
type DriveServices struct{}

func (a *Application) wireDrive(context.Context) error {
	return nil
}
