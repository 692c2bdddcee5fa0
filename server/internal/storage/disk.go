// Package storage keeps the content of files on the server's disk.
package storage

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// Disk stores objects under one directory. A key is a UUID, so no user text reaches a path.
type Disk struct {
	directory string
}

// NewDisk creates directory if it does not exist, and returns an error unless it is writable.
func NewDisk(directory string) (*Disk, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create STORAGE_DIRECTORY: %w", err)
	}
	probePath, err := os.MkdirTemp(directory, "write-probe-")
	if err != nil {
		return nil, fmt.Errorf("STORAGE_DIRECTORY is not writable: %w", err)
	}
	return &Disk{directory: directory}, os.Remove(probePath)
}

// WriteChunk writes chunk at offset and syncs it. A chunk at offset 0 creates the object.
func (d *Disk) WriteChunk(key uuid.UUID, offset int64, chunk []byte) error {
	path, flags := d.getPath(key), os.O_WRONLY
	if offset == 0 {
		flags |= os.O_CREATE
		if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
			return fmt.Errorf("create directory of object %s: %w", key, err)
		}
	}
	file, err := os.OpenFile(path, flags, 0o600)
	if err != nil {
		return fmt.Errorf("open object %s for writing: %w", key, err)
	}
	_, err = file.WriteAt(chunk, offset)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("write %d bytes to object %s at offset %d: %w", len(chunk), key, offset, err)
	}
	return nil
}

// OpenObject opens the object for reading. The caller closes it.
func (d *Disk) OpenObject(key uuid.UUID) (*os.File, error) {
	file, err := os.Open(d.getPath(key))
	if err != nil {
		return nil, fmt.Errorf("open object %s: %w", key, err)
	}
	return file, nil
}

// RemoveObject deletes the object. A missing object is not an error.
func (d *Disk) RemoveObject(key uuid.UUID) error {
	if err := os.Remove(d.getPath(key)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("remove object %s: %w", key, err)
	}
	return nil
}

func (d *Disk) getPath(key uuid.UUID) string {
	return filepath.Join(d.directory, GetRelativePath(key))
}

// GetRelativePath returns the path of an object within the storage directory. The last byte of key
// selects one of 256 subdirectories.
func GetRelativePath(key uuid.UUID) string {
	name := key.String()
	return filepath.Join(name[len(name)-2:], name)
}
