package main

import (
	"fmt"
	"net/http"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3bolt"
)

// serveS3 serves an S3-compatible API that keeps its objects in filePath and
// accepts any credentials.
func serveS3(address, filePath, bucket string) error {
	backend, err := s3bolt.NewFile(filePath)
	if err != nil {
		return fmt.Errorf("open %s: %w", filePath, err)
	}
	if err := backend.CreateBucket(bucket); err != nil && !gofakes3.IsAlreadyExists(err) {
		return fmt.Errorf("create bucket %s: %w", bucket, err)
	}
	return http.ListenAndServe(address, gofakes3.New(backend).Server())
}
