package drive_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/drive"
)

type jsonObject = map[string]any

const linkedOrderNumber = "FW-1038"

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
	return client.Send(t, http.MethodGet, getFilePath(file)+"/content", nil).RequireSuccess(t).Body
}

func listFileNames(t *testing.T, client *apitest.Client, query string) []string {
	t.Helper()
	var names []string
	for _, file := range apitest.Get[api.FilePage](t, client, "/files?"+query).Items {
		names = append(names, file.Name)
	}
	return names
}

func listFolders(t *testing.T, client *apitest.Client, query string) []api.Folder {
	t.Helper()
	return apitest.Get[api.FolderPage](t, client, "/folders?"+query).Items
}

func getUsedBytes(t *testing.T, client *apitest.Client) int64 {
	t.Helper()
	return apitest.Get[api.StorageUsage](t, client, "/files/usage").UsedBytes
}

func linkFile(t *testing.T, server *apitest.Server, file api.DriveFile, kind drive.LinkKind) uuid.UUID {
	t.Helper()
	link := drive.Link{Kind: kind, RecordID: uuid.New(), OrderNumber: new(linkedOrderNumber)}
	require.NoError(t, drive.LinkFiles(server.App.DB, file.OwnerID, []uuid.UUID{file.ID}, link))
	return link.RecordID
}

func assertReadStatus(t *testing.T, client *apitest.Client, file api.DriveFile, expectedStatus int) {
	t.Helper()
	for _, suffix := range []string{"", "/content", "/preview"} {
		assert.Equal(t, expectedStatus, client.Send(t, http.MethodGet, getFilePath(file)+suffix, nil).StatusCode, suffix)
	}
}
