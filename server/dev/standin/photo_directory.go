package standin

import (
	"context"
	"errors"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"mealjot/server/internal/photo"
)

// PhotoDirectory implements photo.Store with one subdirectory per user.
type PhotoDirectory string

// Put writes to a temporary file first, so that a concurrent Get never reads half a photo.
func (d PhotoDirectory) Put(_ context.Context, userID uuid.UUID, path string, data []byte) error {
	if err := os.MkdirAll(d.joinPath(userID, ""), 0o700); err != nil {
		return err
	}
	temporaryPath := d.joinPath(userID, uuid.NewString()+".tmp")
	if err := os.WriteFile(temporaryPath, data, 0o600); err != nil {
		return err
	}
	return os.Rename(temporaryPath, d.joinPath(userID, path))
}

// Get implements photo.Store.
func (d PhotoDirectory) Get(_ context.Context, userID uuid.UUID, path string) ([]byte, error) {
	data, err := os.ReadFile(d.joinPath(userID, path))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, photo.ErrNotStored
	}
	return data, err
}

// Stat implements photo.Store.
func (d PhotoDirectory) Stat(ctx context.Context, userID uuid.UUID, path string) error {
	_, err := d.Get(ctx, userID, path)
	return err
}

// Delete implements photo.Store.
func (d PhotoDirectory) Delete(_ context.Context, userID uuid.UUID, path string) error {
	return os.RemoveAll(d.joinPath(userID, path))
}

// DeleteAll implements photo.Store.
func (d PhotoDirectory) DeleteAll(_ context.Context, userID uuid.UUID) error {
	return os.RemoveAll(d.joinPath(userID, ""))
}

func (d PhotoDirectory) joinPath(userID uuid.UUID, path string) string {
	return filepath.Join(string(d), userID.String(), path)
}
