package apitest

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/drive"
)

// UploadFile uploads content to the root of the client's drive.
func (c *Client) UploadFile(t testing.TB, name string, content []byte) api.DriveFile {
	t.Helper()
	upload := Post[api.Upload](t, c, "/files/uploads", api.NewUpload{Name: name, SizeBytes: int64(len(content))})
	upload = c.AppendChunks(t, upload, content)
	require.NotNil(t, upload.File)
	return *upload.File
}

// AppendChunks sends content from the offset of upload.
func (c *Client) AppendChunks(t testing.TB, upload api.Upload, content []byte) api.Upload {
	t.Helper()
	for chunk := range slices.Chunk(content, drive.MaxChunkBytes) {
		upload = Patch[api.Upload](t, c, fmt.Sprintf("/files/uploads/%s?offset=%d", upload.ID, upload.Offset), chunk)
	}
	return upload
}
