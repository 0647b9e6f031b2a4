// Package media signs URLs for, reads and deletes objects in S3-compatible storage.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/google/uuid"
)

// The lifetimes of signed URLs.
const (
	UploadURLLifetime   = 15 * time.Minute
	DownloadURLLifetime = time.Hour
)

const readTimeout = 30 * time.Second

// ErrUnavailable wraps each failure of a request to the storage.
var ErrUnavailable = errors.New("object storage request failed")

// Config locates a private bucket.
type Config struct {
	// Endpoint is the address that the server uses, and PublicEndpoint the one that phones use.
	Endpoint       string `env:"S3_ENDPOINT,notEmpty"`
	PublicEndpoint string `env:"S3_PUBLIC_ENDPOINT,notEmpty"`
	Region         string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket         string `env:"S3_BUCKET,notEmpty"`
	AccessKey      string `env:"S3_ACCESS_KEY,notEmpty"`
	SecretKey      string `env:"S3_SECRET_KEY,notEmpty"`
}

// Storage is a client of one bucket.
type Storage struct {
	client    *s3.Client
	presigner *s3.PresignClient
	bucket    *string
}

// SignedUpload is a PUT request that needs no other credentials.
type SignedUpload struct {
	URL     string
	Headers map[string]string
}

// NewStorage returns a Storage without contacting it.
func NewStorage(config Config) *Storage {
	return &Storage{
		client:    NewClient(config, config.Endpoint),
		presigner: s3.NewPresignClient(NewClient(config, config.PublicEndpoint)),
		bucket:    &config.Bucket,
	}
}

// NewClient returns an S3 client for one of config's endpoints.
func NewClient(config Config, endpoint string) *s3.Client {
	return s3.New(s3.Options{
		BaseEndpoint:               &endpoint,
		Region:                     config.Region,
		Credentials:                credentials.NewStaticCredentialsProvider(config.AccessKey, config.SecretKey, ""),
		UsePathStyle:               true,
		HTTPClient:                 awshttp.NewBuildableClient().WithReadTimeout(readTimeout),
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
}

// SignUpload signs a PUT of exactly this type and size. If-None-Match stops a replay from overwriting.
func (s *Storage) SignUpload(ctx context.Context, key uuid.UUID, contentType string, sizeBytes int64, lifetime time.Duration) (SignedUpload, error) {
	request, err := s.presigner.PresignPutObject(ctx, &s3.PutObjectInput{
		Bucket:        s.bucket,
		Key:           new(key.String()),
		ContentType:   &contentType,
		ContentLength: &sizeBytes,
		IfNoneMatch:   new("*"),
	}, s3.WithPresignExpires(lifetime))
	if err != nil {
		return SignedUpload{}, fmt.Errorf("sign upload of %s: %w", key, err)
	}
	return SignedUpload{URL: request.URL, Headers: map[string]string{"Content-Type": contentType, "If-None-Match": "*"}}, nil
}

// SignDownload signs a GET.
func (s *Storage) SignDownload(ctx context.Context, key uuid.UUID, lifetime time.Duration) (string, error) {
	input := &s3.GetObjectInput{Bucket: s.bucket, Key: new(key.String())}
	request, err := s.presigner.PresignGetObject(ctx, input, s3.WithPresignExpires(lifetime))
	if err != nil {
		return "", fmt.Errorf("sign download of %s: %w", key, err)
	}
	return request.URL, nil
}

// HasObject reports whether an object of sizeBytes is stored under key.
func (s *Storage) HasObject(ctx context.Context, key uuid.UUID, sizeBytes int64) (bool, error) {
	output, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: s.bucket, Key: new(key.String())})
	if _, isNotFound := errors.AsType[*types.NotFound](err); isNotFound {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return aws.ToInt64(output.ContentLength) == sizeBytes, nil
}

// OpenObject streams an object. The caller closes the reader.
func (s *Storage) OpenObject(ctx context.Context, key uuid.UUID) (io.ReadCloser, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: new(key.String())})
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return output.Body, nil
}

// DeleteObjects deletes up to 1000 objects. A key without an object is not an error.
func (s *Storage) DeleteObjects(ctx context.Context, keys []uuid.UUID) error {
	objects := make([]types.ObjectIdentifier, len(keys))
	for index, key := range keys {
		objects[index].Key = new(key.String())
	}
	input := &s3.DeleteObjectsInput{Bucket: s.bucket, Delete: &types.Delete{Objects: objects, Quiet: new(true)}}
	output, err := s.client.DeleteObjects(ctx, input)
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	if len(output.Errors) > 0 {
		return fmt.Errorf("%w: %d of %d objects were not deleted, the first with code %s",
			ErrUnavailable, len(output.Errors), len(keys), aws.ToString(output.Errors[0].Code))
	}
	return nil
}
