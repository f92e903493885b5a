package photo_test

import (
	"bytes"
	"cmp"
	"context"
	"crypto/rand"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"os"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/config"
	"wetside/server/internal/photo"
	"wetside/server/internal/photo/picture/picturetest"
	"wetside/server/internal/servertest"
)

// fixture is a server with its own bucket and one shared record of author.
type fixture struct {
	t           testing.TB
	server      *servertest.Server
	author      servertest.Client
	visitor     servertest.Client
	recordID    uuid.UUID
	isStoreDown atomic.Bool
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	return startFixture(t)
}

// startFixture also serves a fuzz target, which cannot run in parallel.
func startFixture(t testing.TB) *fixture {
	t.Helper()
	f := &fixture{t: t}
	storage := f.createBucket()
	f.server = servertest.Start(t, func(settings *config.Config) { settings.Storage = storage })
	f.author = f.server.SignIn("Ann")
	f.visitor = f.server.NewAnonymousClient()
	f.recordID = f.author.CreateSharedRecord(nil).ID
	return f
}

// createBucket uses the S3 server at TEST_S3_ENDPOINT, or else one in memory.
// Both are reached through a proxy that drops connections while isStoreDown.
func (f *fixture) createBucket() config.Storage {
	store := gofakes3.New(s3mem.New()).Server()
	if endpoint := os.Getenv("TEST_S3_ENDPOINT"); endpoint != "" {
		target, err := url.Parse(endpoint)
		require.NoError(f.t, err)
		store = httputil.NewSingleHostReverseProxy(target)
	}
	proxy := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if f.isStoreDown.Load() {
			panic(http.ErrAbortHandler)
		}
		store.ServeHTTP(w, r)
	}))
	f.t.Cleanup(proxy.Close)

	storage := config.Storage{
		Endpoint:        proxy.URL,
		Bucket:          "wetside-test-" + strings.ToLower(rand.Text()),
		Region:          "us-east-1",
		AccessKeyID:     cmp.Or(os.Getenv("TEST_S3_ACCESS_KEY_ID"), "test"),
		SecretAccessKey: cmp.Or(os.Getenv("TEST_S3_SECRET_ACCESS_KEY"), "test"),
	}
	client := photo.NewS3Client(storage)
	_, err := client.CreateBucket(f.t.Context(), &s3.CreateBucketInput{Bucket: &storage.Bucket})
	require.NoError(f.t, err)
	f.t.Cleanup(func() {
		f.isStoreDown.Store(false)
		for _, key := range f.listObjectKeys() {
			_, err := client.DeleteObject(context.Background(), &s3.DeleteObjectInput{Bucket: &storage.Bucket, Key: &key})
			assert.NoError(f.t, err)
		}
		_, err := client.DeleteBucket(context.Background(), &s3.DeleteBucketInput{Bucket: &storage.Bucket})
		assert.NoError(f.t, err)
	})
	return storage
}

func (f *fixture) listObjectKeys() []string {
	f.t.Helper()
	storage := f.server.Config.Storage
	listing, err := photo.NewS3Client(storage).ListObjectsV2(context.Background(), &s3.ListObjectsV2Input{Bucket: &storage.Bucket})
	require.NoError(f.t, err)
	var keys []string
	for _, object := range listing.Contents {
		keys = append(keys, *object.Key)
	}
	return keys
}

func (f *fixture) sweep() error {
	return photo.NewService(f.server.DB, f.server.Config.Storage, f.server.Jobs, f.server.Events).Sweep(f.t.Context())
}

func (f *fixture) buildPhotoPath(photoID uuid.UUID) string {
	return servertest.BuildRecordPath(f.recordID) + "/photos/" + photoID.String()
}

func (f *fixture) upload(client servertest.Client, photoID uuid.UUID, file []byte) servertest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	assert.NoError(f.t, err)
	_, err = part.Write(file)
	assert.NoError(f.t, cmp.Or(err, form.Close()))
	client.Header = http.Header{"Content-Type": {form.FormDataContentType()}}
	return client.Put(f.buildPhotoPath(photoID), body.Bytes())
}

func (f *fixture) newJPEG() []byte { return picturetest.NewJPEG(f.t, 80, 40) }

// addProcessedPhoto starts a worker, uploads file and waits for the result.
func (f *fixture) addProcessedPhoto(file []byte) api.Photo {
	f.t.Helper()
	f.server.StartWorker()
	f.upload(f.author, uuid.New(), file).RequireSuccess()
	return f.waitUntilProcessed()
}

func (f *fixture) waitUntilProcessed() api.Photo {
	f.t.Helper()
	getPhoto := func() api.Photo { return f.author.GetRecord(f.recordID).Photos[0] }
	require.Eventually(f.t, func() bool { return getPhoto().Status != api.PhotoStatusProcessing }, servertest.Timeout, 20*time.Millisecond)
	return getPhoto()
}
