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

func TestFolderLinksIncludeThoseOfSubfolders(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	parent := createFolder(t, client, "parent", nil)
	file := uploadToFolder(t, client, "linked.fasta", createFolder(t, client, "child", &parent.ID))
	orderID := linkFile(t, server, file, drive.LinkKindOrder)
	linkFile(t, server, client.UploadFile(t, "outside.fasta", nil), drive.LinkKindOrder)

	actual := apitest.Get[api.FileLinkList](t, client, getFolderPath(parent)+"/links").Items

	assert.Equal(t, []api.FileLink{
		{FileID: file.ID, FileName: file.Name, Kind: api.RequestKindOrder, RecordID: orderID, OrderNumber: new(linkedOrderNumber)},
	}, actual)
}

func TestDeleteFolderRemovesItsTreeExceptLinkedFiles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateResearcher(t)
	parent := createFolder(t, client, "parent", nil)
	child := createFolder(t, client, "child", &parent.ID)
	linked, unlinked := uploadToFolder(t, client, "linked.fasta", child), uploadToFolder(t, client, "unlinked.fasta", child)
	linkFile(t, server, linked, drive.LinkKindOrder)

	client.Delete(t, getFolderPath(parent))

	assert.Empty(t, listFolders(t, client, "query=child"))
	assert.Equal(t, []string{linked.ID.String()}, server.ListStoredObjects(t))
	assertReadStatus(t, client, linked, http.StatusOK)
	assertReadStatus(t, client, unlinked, http.StatusNotFound)
}

func TestListAttachmentsMarksDeletedFiles(t *testing.T) {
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
