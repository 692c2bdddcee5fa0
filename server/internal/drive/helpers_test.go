package drive_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
)

type jsonObject = map[string]any

var fastaContent = []byte(">gfp\nMSKGEELFTG\n")

func getFilePath(file api.DriveFile) string { return "/files/" + file.ID.String() }

func getFolderPath(folder api.Folder) string { return "/folders/" + folder.ID.String() }

func getUploadPath(upload api.Upload) string { return "/files/uploads/" + upload.ID.String() }

func createUpload(t testing.TB, client *apitest.Client, sizeBytes int64) api.Upload {
	t.Helper()
	return apitest.Post[api.Upload](t, client, "/files/uploads", api.NewUpload{Name: "run.bin", SizeBytes: sizeBytes})
}

func createFolder(t *testing.T, client *apitest.Client, name string, parentID *uuid.UUID) api.Folder {
	t.Helper()
	return apitest.Post[api.Folder](t, client, "/folders", api.NewFolder{Name: name, ParentID: parentID})
}

func updateFile(t *testing.T, client *apitest.Client, file api.DriveFile, update jsonObject) api.DriveFile {
	t.Helper()
	return apitest.Patch[api.DriveFile](t, client, getFilePath(file), update)
}

func uploadToFolder(t *testing.T, client *apitest.Client, name string, folder api.Folder) api.DriveFile {
	t.Helper()
	request := api.NewUpload{Name: name, SizeBytes: int64(len(fastaContent)), FolderID: &folder.ID}
	return *client.AppendChunks(t, apitest.Post[api.Upload](t, client, "/files/uploads", request), fastaContent).File
}

func downloadFile(t *testing.T, client *apitest.Client, file api.DriveFile) []byte {
	t.Helper()
	response := client.Send(t, http.MethodGet, getFilePath(file)+"/content", nil)
	require.Equal(t, http.StatusOK, response.StatusCode)
	return response.Body
}

func listFileNames(t *testing.T, client *apitest.Client, query string) []string {
	t.Helper()
	var names []string
	for _, file := range apitest.Get[api.FilePage](t, client, "/files?"+query).Items {
		names = append(names, file.Name)
	}
	return names
}

func getUsedBytes(t *testing.T, client *apitest.Client) int64 {
	t.Helper()
	return apitest.Get[api.StorageUsage](t, client, "/files/usage").UsedBytes
}
