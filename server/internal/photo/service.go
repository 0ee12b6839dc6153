package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"mealjot/server/internal/apperror"
)

const (
	// The app sends 1,280 pixels. The limit keeps a small file from decoding to a huge bitmap.
	maxEdgePixels = 4096
	storeTimeout  = 15 * time.Second
)

var jpegEndMarker = []byte{0xff, 0xd9}

// Service gives each user access to their own photos. A path must match PhotoPath in openapi.yaml.
type Service struct {
	Pool  *pgxpool.Pool
	Now   func() time.Time
	Store Store
}

// Upload stores data under path, replacing any earlier upload.
func (s *Service) Upload(ctx context.Context, userID uuid.UUID, path string, data []byte) error {
	if err := validateJPEG(data); err != nil {
		return err
	}
	// The row comes first, so that the cleanup finds every file. The statement also waits for a
	// cleanup that is deleting this path, which would otherwise remove the new file.
	_, err := s.Pool.Exec(ctx, `
		insert into photos (user_id, path, unreferenced_since) values ($1, $2, $3)
		on conflict (user_id, path) do update set unreferenced_since = $3`, userID, path, s.Now())
	if err != nil {
		return fmt.Errorf("record photo: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	return classifyStoreError(s.Store.Put(ctx, userID, path, data))
}

// Get returns the photo's bytes. It does not consult the photos table, which a restore can make
// older than the store.
func (s *Service) Get(ctx context.Context, userID uuid.UUID, path string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	data, err := s.Store.Get(ctx, userID, path)
	return data, classifyStoreError(err)
}

// Retain returns a PhotoNotFound error unless the photo exists. It restarts the grace period,
// because a phone discards its own copy after this check.
func (s *Service) Retain(ctx context.Context, userID uuid.UUID, path string) error {
	_, err := s.Pool.Exec(ctx, "update photos set unreferenced_since = $3 where user_id = $1 and path = $2",
		userID, path, s.Now())
	if err != nil {
		return fmt.Errorf("restart photo grace period: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	return classifyStoreError(s.Store.Stat(ctx, userID, path))
}

func validateJPEG(data []byte) error {
	header, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err != nil || !bytes.Contains(data, jpegEndMarker) {
		return apperror.New(apperror.InvalidPhoto, "request body is not a complete JPEG file")
	}
	if min(header.Width, header.Height) < 1 || max(header.Width, header.Height) > maxEdgePixels {
		return apperror.New(apperror.InvalidPhoto,
			fmt.Sprintf("photo is %dx%d pixels, expected 1 to %d on each edge", header.Width, header.Height, maxEdgePixels))
	}
	return nil
}

func classifyStoreError(err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, ErrNotStored):
		return apperror.New(apperror.PhotoNotFound, "photoPath names no photo of this account", "photoPath")
	default:
		return apperror.Wrap(apperror.ServiceUnavailable, "the photo store is unavailable", err)
	}
}
