package httpapi

import (
	"context"

	"foldwell/server/internal/api"
	"foldwell/server/internal/drive"
)

func (h *Handlers) GetStorageUsage(ctx context.Context, _ api.GetStorageUsageRequestObject) (api.GetStorageUsageResponseObject, error) {
	usage, err := h.Drive.GetStorageUsage(ctx, getUser(ctx).ID)
	return api.GetStorageUsage200JSONResponse(usage), err
}

func (h *Handlers) ListFiles(ctx context.Context, request api.ListFilesRequestObject) (api.ListFilesResponseObject, error) {
	page, err := h.Drive.ListFiles(ctx, getUser(ctx).ID, request.Params)
	return api.ListFiles200JSONResponse(page), err
}

func (h *Handlers) GetFile(ctx context.Context, request api.GetFileRequestObject) (api.GetFileResponseObject, error) {
	file, err := h.Drive.GetFile(ctx, getFileViewer(ctx), request.ID)
	return api.GetFile200JSONResponse(file), err
}

func (h *Handlers) GetFilePreview(ctx context.Context, request api.GetFilePreviewRequestObject) (api.GetFilePreviewResponseObject, error) {
	preview, err := h.Drive.GetPreview(ctx, getFileViewer(ctx), request.ID, getLanguage(ctx))
	return api.GetFilePreview200JSONResponse(preview), err
}

func (h *Handlers) UpdateFile(ctx context.Context, request api.UpdateFileRequestObject) (api.UpdateFileResponseObject, error) {
	file, err := h.Drive.UpdateFile(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return api.UpdateFile200JSONResponse(file), err
}

func (h *Handlers) DeleteFile(ctx context.Context, request api.DeleteFileRequestObject) (api.DeleteFileResponseObject, error) {
	return api.DeleteFile204Response{}, h.Drive.DeleteFile(ctx, getUser(ctx).ID, request.ID)
}

func (h *Handlers) ListFileLinks(ctx context.Context, request api.ListFileLinksRequestObject) (api.ListFileLinksResponseObject, error) {
	links, err := h.Drive.ListFileLinks(ctx, getUser(ctx).ID, request.ID)
	return api.ListFileLinks200JSONResponse(links), err
}

func (h *Handlers) ListFolders(ctx context.Context, request api.ListFoldersRequestObject) (api.ListFoldersResponseObject, error) {
	page, err := h.Drive.ListFolders(ctx, getUser(ctx).ID, request.Params)
	return api.ListFolders200JSONResponse(page), err
}

func (h *Handlers) CreateFolder(ctx context.Context, request api.CreateFolderRequestObject) (api.CreateFolderResponseObject, error) {
	folder, err := h.Drive.CreateFolder(ctx, getUser(ctx).ID, *request.Body)
	return api.CreateFolder201JSONResponse(folder), err
}

func (h *Handlers) UpdateFolder(ctx context.Context, request api.UpdateFolderRequestObject) (api.UpdateFolderResponseObject, error) {
	folder, err := h.Drive.UpdateFolder(ctx, getUser(ctx).ID, request.ID, *request.Body)
	return api.UpdateFolder200JSONResponse(folder), err
}

func (h *Handlers) DeleteFolder(ctx context.Context, request api.DeleteFolderRequestObject) (api.DeleteFolderResponseObject, error) {
	return api.DeleteFolder204Response{}, h.Drive.DeleteFolder(ctx, getUser(ctx).ID, request.ID)
}

func (h *Handlers) ListFolderLinks(ctx context.Context, request api.ListFolderLinksRequestObject) (api.ListFolderLinksResponseObject, error) {
	links, err := h.Drive.ListFolderLinks(ctx, getUser(ctx).ID, request.ID)
	return api.ListFolderLinks200JSONResponse(links), err
}

func getFileViewer(ctx context.Context) drive.Viewer {
	user := getUser(ctx)
	return drive.Viewer{ID: user.ID, IsStaff: user.Role == api.RoleStaff}
}
