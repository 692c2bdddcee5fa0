package wiring

import (
	"context"
	"time"

	"foldwell/server/internal/accounts"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/chat"
	"foldwell/server/internal/consults"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/feedback"
	"foldwell/server/internal/httpapi"
	"foldwell/server/internal/notifications"
	"foldwell/server/internal/orders"
	"foldwell/server/internal/points"
	"foldwell/server/internal/staffqueue"
	"foldwell/server/internal/storage"
	"foldwell/server/internal/tools"
)

func (a *Application) createServices() error {
	options, settings := a.Options, a.Options.Config
	if options.Tools == nil {
		options.Tools = tools.NewRegistry()
	}
	disk, err := storage.NewDisk(settings.StorageDirectory)
	if err != nil {
		return err
	}
	if a.Orders, err = orders.NewService(a.DB); err != nil {
		return err
	}
	a.Accounts = accounts.NewService(a.DB, options.Mailer, settings.JWTSecret, options.PasswordHashCost)
	a.Catalog = catalog.NewService(a.DB)
	a.Consults = consults.NewService(a.DB, settings.ConsultCostPoints)
	a.Drive = drive.NewService(a.DB, disk)
	a.Chat = chat.NewService(chat.Dependencies{
		DB:                 a.DB,
		Redis:              a.Redis,
		StreamRedis:        a.streamRedis,
		RedisPrefix:        options.RedisPrefix,
		Jobs:               a.Jobs,
		ShutdownStarted:    a.shutdownStarted,
		Model:              options.Model,
		Tools:              options.Tools,
		ToolEnvironment:    tools.Environment{Files: a.Drive, Catalog: a.Catalog},
		ModelTimeout:       settings.ModelTimeout,
		MaxAttachmentBytes: settings.ModelAttachmentBytes,
		Timing:             options.ChatTiming,
	})
	a.handlers = httpapi.Handlers{
		Accounts:      a.Accounts,
		Chat:          a.Chat,
		Consults:      a.Consults,
		Drive:         a.Drive,
		Feedback:      feedback.Service{DB: a.DB},
		Ledger:        points.Ledger{DB: a.DB, ConsultCostPoints: settings.ConsultCostPoints},
		Notifications: notifications.NewService(a.DB, a.Jobs, options.PushSender),
		Orders:        a.Orders,
		StaffQueue:    staffqueue.NewService(a.DB),
	}
	return nil
}

// addPeriodicJobs omits the jobs of chat and notifications, which register them beside their tasks.
func (a *Application) addPeriodicJobs() {
	a.Jobs.AddPeriodicJob("delete_expired_sign_in_rows", time.Hour, a.Accounts.DeleteExpiredRows)
	a.Jobs.AddPeriodicJob("purge_anonymized_orders", time.Hour, a.Orders.PurgeAnonymizedOrders)
	a.Jobs.AddPeriodicJob("expire_uploads", 10*time.Minute, a.Drive.ExpireUploads)
	a.Jobs.AddPeriodicJob("remove_objects", 10*time.Second, a.Drive.RemoveScheduledObjects)
	// Preloading spares the first search after a start or an import from waiting for the sequences.
	a.Jobs.AddPeriodicJob("load_catalog_sequences", time.Minute, func(ctx context.Context) error {
		_, err := a.Catalog.LoadSequenceIndex(ctx)
		return err
	})
}
