package drive_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apitest"
	"foldwell/server/internal/drive"
)

func TestAnotherUsersFileFolderAndUploadAreNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.CreateResearcher(t), server.CreateResearcher(t)
	folder, upload := createFolder(t, owner, "secret", nil), createUpload(t, owner, 4)
	file := uploadToFolder(t, owner, "secret.fasta", folder)
	linkFile(t, server, file, drive.LinkKindOrder)

	assertReadStatus(t, other, file, http.StatusNotFound)
	for _, request := range []struct {
		method, path string
		body         any
	}{
		{http.MethodPatch, getFilePath(file), jsonObject{"name": "x"}},
		{http.MethodDelete, getFilePath(file), nil},
		{http.MethodGet, getFilePath(file) + "/links", nil},
		{http.MethodGet, getUploadPath(upload), nil},
		{http.MethodPatch, getUploadPath(upload) + "?offset=0", []byte("1234")},
		{http.MethodDelete, getUploadPath(upload), nil},
		{http.MethodPatch, getFolderPath(folder), jsonObject{"name": "x"}},
		{http.MethodDelete, getFolderPath(folder), nil},
		{http.MethodGet, getFolderPath(folder) + "/links", nil},
		{http.MethodGet, "/files?folderId=" + folder.ID.String(), nil},
		{http.MethodGet, "/folders?parentId=" + folder.ID.String(), nil},
		{http.MethodPost, "/files/uploads", api.NewUpload{Name: "x", FolderID: &folder.ID}},
		{http.MethodPost, "/folders", api.NewFolder{Name: "x", ParentID: &folder.ID}},
		{http.MethodPatch, getFilePath(other.UploadFile(t, "own", nil)), jsonObject{"folderId": folder.ID}},
		{http.MethodPatch, getFolderPath(createFolder(t, other, "own", nil)), jsonObject{"parentId": folder.ID}},
	} {
		response := other.Send(t, request.method, request.path, request.body)
		assert.Equal(t, http.StatusNotFound, response.StatusCode, "%s %s", request.method, request.path)
	}
}

func TestSearchAndUsageOmitAnotherUsersEntries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.CreateResearcher(t), server.CreateResearcher(t)
	uploadToFolder(t, owner, "secret.fasta", createFolder(t, owner, "secret", nil))
	createUpload(t, owner, 4)

	assert.Empty(t, listFileNames(t, other, "query=secret"))
	assert.Empty(t, listFolders(t, other, "query=secret"))
	assert.Zero(t, getUsedBytes(t, other))
}

func TestStaffReadAFileOnlyWhileARequestReferencesIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	staff, file := server.CreateStaff(t), server.CreateResearcher(t).UploadFile(t, "gfp.fasta", fastaContent)

	linkFile(t, server, file, drive.LinkKindFeedback)
	assertReadStatus(t, staff, file, http.StatusNotFound)

	linkFile(t, server, file, drive.LinkKindConsultation)
	assertReadStatus(t, staff, file, http.StatusOK)
}
