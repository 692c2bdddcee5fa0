package httpapi

import (
	"context"

	"foldwell/server/internal/api"
)

func (h *Handlers) ListConsultations(ctx context.Context, request api.ListConsultationsRequestObject) (api.ListConsultationsResponseObject, error) {
	page, err := h.Consults.ListConsultations(ctx, getUser(ctx).ID, request.Params)
	return api.ListConsultations200JSONResponse(page), err
}

func (h *Handlers) CreateConsultation(ctx context.Context, request api.CreateConsultationRequestObject) (api.CreateConsultationResponseObject, error) {
	consultation, err := h.Consults.CreateConsultation(ctx, getUser(ctx), *request.Body)
	return api.CreateConsultation201JSONResponse(consultation), err
}

func (h *Handlers) GetConsultation(ctx context.Context, request api.GetConsultationRequestObject) (api.GetConsultationResponseObject, error) {
	consultation, err := h.Consults.GetConsultation(ctx, getUser(ctx), request.ID)
	return api.GetConsultation200JSONResponse(consultation), err
}

func (h *Handlers) ReplyToConsultation(ctx context.Context, request api.ReplyToConsultationRequestObject) (api.ReplyToConsultationResponseObject, error) {
	consultation, err := h.Consults.AddReply(ctx, getUser(ctx), request.ID, *request.Body)
	return api.ReplyToConsultation201JSONResponse(consultation), err
}

func (h *Handlers) CloseConsultation(ctx context.Context, request api.CloseConsultationRequestObject) (api.CloseConsultationResponseObject, error) {
	consultation, err := h.Consults.CloseConsultation(ctx, getUser(ctx), request.ID)
	return api.CloseConsultation200JSONResponse(consultation), err
}

func (h *Handlers) ScheduleMeeting(ctx context.Context, request api.ScheduleMeetingRequestObject) (api.ScheduleMeetingResponseObject, error) {
	consultation, err := h.Consults.ScheduleMeeting(ctx, getUser(ctx), request.ID, *request.Body)
	return api.ScheduleMeeting200JSONResponse(consultation), err
}
