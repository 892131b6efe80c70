// Package filestore stores uploaded files by name.
package filestore

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// ErrInvalidName reports a name that is not a single path element.
var ErrInvalidName = errors.New("file name is not a single path element")

// Disk stores files in one directory, which several instances may share.
type Disk struct {
	directory string
}

// NewDisk creates directory if it is missing and returns a store that writes to it.
func NewDisk(directory string) (*Disk, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create upload directory: %w", err)
	}
	return &Disk{directory: directory}, nil
}

// Save writes content under name. The rename is atomic, so a reader never sees a partial file.
func (d *Disk) Save(_ context.Context, name string, content []byte) error {
	path, err := d.resolvePath(name)
	if err != nil {
		return err
	}
	temporaryPath := path + "." + rand.Text() + ".tmp"
	if err := os.WriteFile(temporaryPath, content, 0o600); err != nil {
		return fmt.Errorf("write file %q: %w", name, errors.Join(err, removeFile(temporaryPath)))
	}
	if err := os.Rename(temporaryPath, path); err != nil {
		return fmt.Errorf("rename file %q: %w", name, errors.Join(err, removeFile(temporaryPath)))
	}
	return nil
}

// Open returns the content stored under name. The error for a missing file wraps fs.ErrNotExist.
func (d *Disk) Open(_ context.Context, name string) (io.ReadCloser, error) {
	path, err := d.resolvePath(name)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(filepath.Clean(path))
	if err != nil {
		return nil, fmt.Errorf("open file %q: %w", name, err)
	}
	return file, nil
}

// Delete removes the file stored under name. A missing file is not an error.
func (d *Disk) Delete(_ context.Context, name string) error {
	path, err := d.resolvePath(name)
	if err != nil {
		return err
	}
	if err := removeFile(path); err != nil {
		return fmt.Errorf("delete file %q: %w", name, err)
	}
	return nil
}

func (d *Disk) resolvePath(name string) (string, error) {
	if name == "." || !filepath.IsLocal(name) || filepath.Base(name) != name {
		return "", fmt.Errorf("name %q: %w", name, ErrInvalidName)
	}
	return filepath.Join(d.directory, name), nil
}

func removeFile(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
