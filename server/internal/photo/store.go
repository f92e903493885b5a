package photo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/aws/retry"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/config"
)

const (
	storeTimeout      = 30 * time.Second
	storeRetryBackoff = 100 * time.Millisecond
)

var (
	errObjectMissing    = errors.New("object does not exist")
	errStoreUnavailable = apierror.New(api.ErrorCodeUnavailable, "photo storage is unavailable")
)

// NewS3Client returns a client for settings. It connects on first use.
func NewS3Client(settings config.Storage) *s3.Client {
	credentials := aws.Credentials{AccessKeyID: settings.AccessKeyID, SecretAccessKey: settings.SecretAccessKey}
	return s3.New(s3.Options{
		BaseEndpoint: &settings.Endpoint,
		Region:       settings.Region,
		Credentials:  aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) { return credentials, nil }),
		HTTPClient:   awshttp.NewBuildableClient().WithTimeout(storeTimeout),
		UsePathStyle: true,
		// A healthy store returns an occasional 500. The backoff is short, because
		// the app and the job queue retry after an outage.
		Retryer: retry.AddWithMaxBackoffDelay(retry.NewStandard(), storeRetryBackoff),
	})
}

// objectStore is one bucket.
type objectStore struct {
	client *s3.Client
	bucket string
}

func (s objectStore) putObject(ctx context.Context, key string, content io.ReadSeeker) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, Body: content})
	return wrapStoreError(err)
}

// openObject returns the content, which the caller closes, and its length.
func (s objectStore) openObject(ctx context.Context, key string) (io.ReadCloser, int64, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, 0, errObjectMissing
	}
	if err != nil {
		return nil, 0, wrapStoreError(err)
	}
	return object.Body, aws.ToInt64(object.ContentLength), nil
}

// deleteObject succeeds for a key that does not exist.
func (s objectStore) deleteObject(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: &key})
	return wrapStoreError(err)
}

func wrapStoreError(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %w", errStoreUnavailable, err)
}
