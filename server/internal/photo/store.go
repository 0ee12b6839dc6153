// Package photo stores meal photos and deletes those that no meal refers to.
package photo

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// ErrNotStored is returned by Store.Get and Store.Stat for a photo that does not exist.
var ErrNotStored = errors.New("photo is not stored")

// Store holds JPEG files. Each user has a separate namespace of paths.
type Store interface {
	Put(ctx context.Context, userID uuid.UUID, path string, data []byte) error
	Get(ctx context.Context, userID uuid.UUID, path string) ([]byte, error)
	Stat(ctx context.Context, userID uuid.UUID, path string) error
	// Delete succeeds if the photo does not exist.
	Delete(ctx context.Context, userID uuid.UUID, path string) error
	DeleteAll(ctx context.Context, userID uuid.UUID) error
}
