package photo

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/url"

	"github.com/google/uuid"
	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

// s3MaxAttempts is below minio-go's default of 10, so that an outage fails a request quickly.
const s3MaxAttempts = 3

// S3Config names an existing bucket.
type S3Config struct {
	URL             string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
}

// S3Store keeps each photo under the key "<user ID>/<path>".
type S3Store struct {
	client *minio.Client
	bucket string
}

// NewS3Store makes no request, so the server starts while S3 is down.
func NewS3Store(config S3Config) (*S3Store, error) {
	endpoint, err := url.Parse(config.URL)
	if err != nil {
		return nil, fmt.Errorf("parse S3 URL: %w", err)
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(config.AccessKeyID, config.SecretAccessKey, ""),
		Secure:     endpoint.Scheme == "https",
		Region:     config.Region,
		MaxRetries: s3MaxAttempts,
	})
	if err != nil {
		return nil, fmt.Errorf("create S3 client: %w", err)
	}
	return &S3Store{client: client, bucket: config.Bucket}, nil
}

// Put implements Store.
func (s *S3Store) Put(ctx context.Context, userID uuid.UUID, path string, data []byte) error {
	_, err := s.client.PutObject(ctx, s.bucket, buildKey(userID, path), bytes.NewReader(data), int64(len(data)),
		minio.PutObjectOptions{ContentType: "image/jpeg"})
	return err
}

// Get implements Store.
func (s *S3Store) Get(ctx context.Context, userID uuid.UUID, path string) ([]byte, error) {
	object, err := s.client.GetObject(ctx, s.bucket, buildKey(userID, path), minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	defer func() { _ = object.Close() }()
	// minio-go reports a missing key at the first read.
	data, err := io.ReadAll(object)
	return data, translateMissingKey(err)
}

// Stat implements Store.
func (s *S3Store) Stat(ctx context.Context, userID uuid.UUID, path string) error {
	_, err := s.client.StatObject(ctx, s.bucket, buildKey(userID, path), minio.StatObjectOptions{})
	return translateMissingKey(err)
}

// Delete implements Store.
func (s *S3Store) Delete(ctx context.Context, userID uuid.UUID, path string) error {
	return s.client.RemoveObject(ctx, s.bucket, buildKey(userID, path), minio.RemoveObjectOptions{})
}

// DeleteAll implements Store.
func (s *S3Store) DeleteAll(ctx context.Context, userID uuid.UUID) error {
	for object := range s.client.ListObjectsIter(ctx, s.bucket, minio.ListObjectsOptions{Prefix: buildKey(userID, "")}) {
		if object.Err != nil {
			return fmt.Errorf("list objects: %w", object.Err)
		}
		if err := s.client.RemoveObject(ctx, s.bucket, object.Key, minio.RemoveObjectOptions{}); err != nil {
			return fmt.Errorf("remove object: %w", err)
		}
	}
	// The listing stops without an error when ctx ends.
	return ctx.Err()
}

func buildKey(userID uuid.UUID, path string) string {
	return userID.String() + "/" + path
}

func translateMissingKey(err error) error {
	if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
		return ErrNotStored
	}
	return err
}
