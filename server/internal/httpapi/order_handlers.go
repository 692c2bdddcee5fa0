package httpapi

import (
	"context"

	"foldwell/server/internal/api"
)

func (h *Handlers) GetOrderOptions(context.Context, api.GetOrderOptionsRequestObject) (api.GetOrderOptionsResponseObject, error) {
	return api.GetOrderOptions200JSONResponse(h.Orders.GetOptions()), nil
}

func (h *Handlers) ListOrders(ctx context.Context, request api.ListOrdersRequestObject) (api.ListOrdersResponseObject, error) {
	page, err := h.Orders.ListOrders(ctx, getUser(ctx).ID, request.Params)
	return api.ListOrders200JSONResponse(page), err
}

func (h *Handlers) CreateOrder(ctx context.Context, request api.CreateOrderRequestObject) (api.CreateOrderResponseObject, error) {
	order, err := h.Orders.CreateOrder(ctx, getUser(ctx), *request.Body)
	return api.CreateOrder201JSONResponse(order), err
}

func (h *Handlers) GetOrder(ctx context.Context, request api.GetOrderRequestObject) (api.GetOrderResponseObject, error) {
	order, err := h.Orders.GetOrder(ctx, getUser(ctx), request.ID)
	return api.GetOrder200JSONResponse(order), err
}

func (h *Handlers) CancelOrder(ctx context.Context, request api.CancelOrderRequestObject) (api.CancelOrderResponseObject, error) {
	order, err := h.Orders.CancelOrder(ctx, getUser(ctx), request.ID)
	return api.CancelOrder200JSONResponse(order), err
}

func (h *Handlers) UpdateOrderTimeline(ctx context.Context, request api.UpdateOrderTimelineRequestObject) (api.UpdateOrderTimelineResponseObject, error) {
	order, err := h.Orders.UpdateTimeline(ctx, getUser(ctx), request.ID, *request.Body)
	return api.UpdateOrderTimeline200JSONResponse(order), err
}

func (h *Handlers) GetStaffQueue(ctx context.Context, request api.GetStaffQueueRequestObject) (api.GetStaffQueueResponseObject, error) {
	page, err := h.StaffQueue.GetQueue(ctx, request.Params)
	return api.GetStaffQueue200JSONResponse(page), err
}
