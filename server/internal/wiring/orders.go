package wiring

import (
	"context"
	"time"

	"foldwell/server/internal/httpapi"
	"foldwell/server/internal/orders"
	"foldwell/server/internal/staffqueue"
)

// OrdersServices holds the services of the orders area.
type OrdersServices struct {
	Orders *orders.Service
}

func (a *Application) wireOrders(context.Context) error {
	service, err := orders.NewService(a.DB)
	if err != nil {
		return err
	}
	a.Orders = service
	a.Jobs.AddPeriodicJob("purge_anonymized_orders", time.Hour, service.PurgeAnonymizedOrders)
	a.handlers.OrderHandlers = httpapi.OrderHandlers{Orders: service, StaffQueue: staffqueue.NewService(a.DB)}
	return nil
}
