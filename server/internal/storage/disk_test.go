package storage_test

import (
	"io"
	"io/fs"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/storage"
)

func newDisk(t *testing.T) *storage.Disk {
	t.Helper()
	disk, err := storage.NewDisk(t.TempDir())
	require.NoError(t, err)
	return disk
}

func TestWriteChunkIsIdempotent(t *testing.T) {
	disk, key := newDisk(t), uuid.New()

	require.NoError(t, disk.WriteChunk(key, 0, []byte("MKV")))
	require.NoError(t, disk.WriteChunk(key, 3, []byte("LA")))
	require.NoError(t, disk.WriteChunk(key, 0, []byte("MKV")))

	object, err := disk.OpenObject(key)
	require.NoError(t, err)
	actual, err := io.ReadAll(object)
	require.NoError(t, err)
	assert.Equal(t, "MKVLA", string(actual))
	assert.NoError(t, object.Close())
}

func TestWriteChunkDoesNotRecreateARemovedObject(t *testing.T) {
	disk, key := newDisk(t), uuid.New()
	require.NoError(t, disk.WriteChunk(key, 0, []byte("MKV")))
	require.NoError(t, disk.RemoveObject(key))

	assert.ErrorIs(t, disk.WriteChunk(key, 3, []byte("LA")), fs.ErrNotExist)
}

func TestRemoveObjectAcceptsAMissingObject(t *testing.T) {
	assert.NoError(t, newDisk(t).RemoveObject(uuid.New()))
}

func TestNewDiskRefusesAReadOnlyDirectory(t *testing.T) {
	if os.Geteuid() == 0 {
		t.Skip("permission bits do not apply to root")
	}
	directory := t.TempDir()
	require.NoError(t, os.Chmod(directory, 0o500))

	_, err := storage.NewDisk(directory)

	assert.ErrorContains(t, err, "STORAGE_DIRECTORY is not writable")
}
