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

func linkFile(t *testing.T, server *apitest.Server, file api.DriveFile, kind drive.LinkKind) uuid.UUID {
	t.Helper()
	link := drive.Link{Kind: kind, RecordID: uuid.New(), OrderNumber: new("FW-1038")}
	require.NoError(t, drive.LinkFiles(server.App.DB, file.OwnerID, []uuid.UUID{file.ID}, link))
	return link.RecordID
}

func assertReadStatus(t *testing.T, client *apitest.Client, file api.DriveFile, expectedStatus int) {
	t.Helper()
	for _, suffix := range []string{"", "/content", "/preview"} {
		assert.Equal(t, expectedStatus, client.Send(t, http.MethodGet, getFilePath(file)+suffix, nil).StatusCode, suffix)
	}
}

func TestNoRouteGivesAUserAnotherUsersData(t *testing.T) {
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
	assert.Empty(t, listFileNames(t, other, "query=secret"))
	assert.Empty(t, apitest.Get[api.FolderPage](t, other, "/folders?query=secret").Items)
	assert.Zero(t, getUsedBytes(t, other))
	err := drive.LinkFiles(server.App.DB, other.User.ID, []uuid.UUID{file.ID}, drive.Link{Kind: drive.LinkKindOrder})
	assert.ErrorIs(t, err, drive.ErrFileNotFound)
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

func TestDeletedLinkedFileIsRetainedOutsideTheDrive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	file := client.UploadFile(t, "gfp.fasta", fastaContent)
	linkFile(t, server, file, drive.LinkKindOrder)

	client.Delete(t, getFilePath(file))
	server.RunPeriodicJobs(t)

	assert.Empty(t, listFileNames(t, client, "query=gfp"))
	assert.Zero(t, getUsedBytes(t, client))
	assert.True(t, apitest.Get[api.DriveFile](t, client, getFilePath(file)).IsRetained)
	assert.Equal(t, fastaContent, downloadFile(t, client, file))
	client.Send(t, http.MethodPatch, getFilePath(file), jsonObject{"name": "x"}).RequireError(t, http.StatusNotFound, "file_not_found")
}

func TestDeleteFolderIsRecursiveAndRetainsTheLinkedFilesThatItLists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	parent := createFolder(t, client, "parent", nil)
	child := createFolder(t, client, "child", &parent.ID)
	linked, unlinked := uploadToFolder(t, client, "linked.fasta", child), uploadToFolder(t, client, "unlinked.fasta", child)
	expectedLinks := []api.FileLink{{
		FileID: linked.ID, FileName: linked.Name, Kind: api.RequestKindOrder,
		RecordID: linkFile(t, server, linked, drive.LinkKindOrder), OrderNumber: new("FW-1038"),
	}}
	assert.Equal(t, expectedLinks, apitest.Get[api.FileLinkList](t, client, getFolderPath(parent)+"/links").Items)

	client.Delete(t, getFolderPath(parent))

	assert.Empty(t, apitest.Get[api.FolderPage](t, client, "/folders?query=child").Items)
	assert.Len(t, server.ListStoredObjects(t), 1)
	assertReadStatus(t, client, linked, http.StatusOK)
	assertReadStatus(t, client, unlinked, http.StatusNotFound)
}

func TestListAttachmentsMarksDeletedFilesInTheGivenOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	kept, deleted := client.UploadFile(t, "kept.pdb", nil), client.UploadFile(t, "deleted.csv", nil)
	client.Delete(t, getFilePath(deleted))

	attachments, err := drive.ListAttachments(server.App.DB, []uuid.UUID{deleted.ID, kept.ID})

	require.NoError(t, err)
	assert.Equal(t, []api.Attachment{
		{ID: deleted.ID, Name: "deleted.csv", Category: api.FileCategoryWetlab, IsDeleted: true},
		{ID: kept.ID, Name: "kept.pdb", Category: api.FileCategoryStructure},
	}, attachments)
}

func TestAccountDeletionRemovesEveryStoredObject(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	linkFile(t, server, uploadToFolder(t, client, "gfp.fasta", createFolder(t, client, "a", nil)), drive.LinkKindOrder)
	client.AppendChunks(t, createUpload(t, client, 10), []byte("1234"))

	client.Delete(t, "/account")

	assert.Empty(t, server.ListStoredObjects(t))
}
