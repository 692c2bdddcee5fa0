package httpapi

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"mime"

	"github.com/gofiber/fiber/v3"

	"foldwell/server/internal/api"
)

func (h *Handlers) CreateUpload(ctx context.Context, request api.CreateUploadRequestObject) (api.CreateUploadResponseObject, error) {
	upload, err := h.Drive.CreateUpload(ctx, getUser(ctx).ID, *request.Body)
	return api.CreateUpload201JSONResponse(upload), err
}

func (h *Handlers) GetUpload(ctx context.Context, request api.GetUploadRequestObject) (api.GetUploadResponseObject, error) {
	upload, err := h.Drive.GetUpload(ctx, getUser(ctx).ID, request.ID)
	return api.GetUpload200JSONResponse(upload), err
}

func (h *Handlers) CancelUpload(ctx context.Context, request api.CancelUploadRequestObject) (api.CancelUploadResponseObject, error) {
	return api.CancelUpload204Response{}, h.Drive.CancelUpload(ctx, getUser(ctx).ID, request.ID)
}

func (h *Handlers) AppendUploadChunk(ctx context.Context, request api.AppendUploadChunkRequestObject) (api.AppendUploadChunkResponseObject, error) {
	var chunk bytes.Buffer
	if _, err := io.Copy(&chunk, request.Body); err != nil {
		return nil, fmt.Errorf("read chunk of upload %s: %w", request.ID, err)
	}
	upload, err := h.Drive.AppendChunk(ctx, getUser(ctx).ID, request.ID, request.Params.Offset, chunk.Bytes())
	return api.AppendUploadChunk200JSONResponse(upload), err
}

func (h *Handlers) DownloadFile(ctx context.Context, request api.DownloadFileRequestObject) (api.DownloadFileResponseObject, error) {
	file, content, err := h.Drive.OpenDownload(ctx, getFileViewer(ctx), request.ID)
	return downloadResponse{file: file, content: content}, err
}

// downloadResponse streams content, which the generated response would buffer.
type downloadResponse struct {
	file    api.DriveFile
	content io.ReadCloser
}

// VisitDownloadFileResponse passes content to Fiber, which closes it after sending.
func (r downloadResponse) VisitDownloadFileResponse(c fiber.Ctx) error {
	c.Set(fiber.HeaderContentType, r.file.Mime)
	c.Set(fiber.HeaderContentDisposition, mime.FormatMediaType("attachment", map[string]string{"filename": r.file.Name}))
	return c.SendStream(r.content, int(r.file.SizeBytes))
}
