package httpapi

import (
	"context"

	"foldwell/server/internal/api"
)

func (h *Handlers) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode204Response{}, h.Accounts.RequestCode(ctx, request.Body.Email, getLanguage(ctx))
}

func (h *Handlers) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	session, err := h.Accounts.VerifyCode(ctx, *request.Body, getLanguage(ctx))
	return api.VerifyCode200JSONResponse(session), err
}

func (h *Handlers) SignInWithPassword(ctx context.Context, request api.SignInWithPasswordRequestObject) (api.SignInWithPasswordResponseObject, error) {
	session, err := h.Accounts.SignInWithPassword(ctx, *request.Body)
	return api.SignInWithPassword200JSONResponse(session), err
}

func (h *Handlers) AcceptAgreement(ctx context.Context, _ api.AcceptAgreementRequestObject) (api.AcceptAgreementResponseObject, error) {
	user, err := h.Accounts.AcceptAgreement(ctx, getUser(ctx).ID)
	return api.AcceptAgreement200JSONResponse(user), err
}

func (h *Handlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Accounts.RevokeSession(ctx, getCaller(ctx).identity.SessionID)
}

func (h *Handlers) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	return api.GetAccount200JSONResponse(getUser(ctx)), nil
}

func (h *Handlers) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, getUser(ctx).ID, *request.Body)
	return api.UpdateAccount200JSONResponse(user), err
}

func (h *Handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getUser(ctx))
}

func (h *Handlers) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	return api.RegisterDevice204Response{}, h.Notifications.RegisterDevice(ctx, getCaller(ctx).identity.SessionID, request.Body.Token)
}

func (h *Handlers) UnregisterDevice(ctx context.Context, _ api.UnregisterDeviceRequestObject) (api.UnregisterDeviceResponseObject, error) {
	return api.UnregisterDevice204Response{}, h.Notifications.UnregisterDevice(ctx, getCaller(ctx).identity.SessionID)
}

func (h *Handlers) GetPoints(ctx context.Context, request api.GetPointsRequestObject) (api.GetPointsResponseObject, error) {
	page, err := h.Ledger.GetPage(ctx, getUser(ctx).ID, request.Params)
	return api.GetPoints200JSONResponse(page), err
}

func (h *Handlers) CreateFeedback(ctx context.Context, request api.CreateFeedbackRequestObject) (api.CreateFeedbackResponseObject, error) {
	created, err := h.Feedback.CreateFeedback(ctx, getUser(ctx).ID, *request.Body)
	return api.CreateFeedback201JSONResponse(created), err
}
