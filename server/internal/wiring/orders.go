package wiring

import "context"

// OrdersServices holds the services of the orders area.
type OrdersServices struct{}

func (a *Application) wireOrders(context.Context) error {
	return nil
}
