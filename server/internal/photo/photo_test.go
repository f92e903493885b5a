package photo_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/photo/picture/picturetest"
	"wetside/server/internal/servertest"
)

func TestRotatedPhotoWithLocationIsServedUprightWithoutMetadata(t *testing.T) {
	f := newFixture(t)
	const rotatedClockwise = 6

	stored := f.addProcessedPhoto(picturetest.AddEXIF(t, f.newJPEG(), rotatedClockwise, binary.BigEndian))

	assert.Equal(t, image.Pt(40, 80), image.Pt(stored.Width, stored.Height))
	for _, path := range []string{stored.DisplayPath, stored.ThumbnailPath} {
		response := f.visitor.Get(path)
		pixels, err := jpeg.Decode(bytes.NewReader(response.Body))
		require.NoError(t, err)
		assert.Equal(t, image.Pt(40, 80), pixels.Bounds().Size())
		assert.NotContains(t, string(response.Body), "Exif")
		assert.NotContains(t, string(response.Body), picturetest.LocationText)
	}
}

func TestAnotherMemberSeesAProcessedPhotoInCommunity(t *testing.T) {
	f := newFixture(t)

	stored := f.addProcessedPhoto(f.newJPEG())

	page := servertest.Decode[api.CommunityPage](f.server.SignIn("Ben").Get("/community"))
	assert.Equal(t, []api.Photo{stored}, page.Items[0].Photos)
}

func TestUploadRefusesABadFileWithItsCause(t *testing.T) {
	f := newFixture(t)
	for expectedCode, file := range map[api.ErrorCode][]byte{
		api.ErrorCodeUnsupportedImage: []byte("Text in a file named photo.jpg"),
		api.ErrorCodeCorruptImage:     f.newJPEG()[:len(f.newJPEG())-20],
		api.ErrorCodeImageTooLarge:    picturetest.NewJPEGDeclaring(t, 10000, 10000),
	} {
		assert.Contains(t, string(f.upload(f.author, uuid.New(), file).Body), expectedCode)
	}
	assert.Empty(t, f.listObjectKeys())
}

func TestUploadRefusesABodyPastTheByteLimit(t *testing.T) {
	f := newFixture(t)
	f.author.Header = http.Header{"Content-Type": {"multipart/form-data; boundary=x"}}
	// A body of unknown length passes the router's check of Content-Length.
	body := io.MultiReader(
		strings.NewReader("--x\r\nContent-Disposition: form-data; name=file\r\n\r\n"),
		bytes.NewReader(make([]byte, 12<<20)))

	f.author.Put(f.buildPhotoPath(uuid.New()), body).RequireError(http.StatusRequestEntityTooLarge)
}

func TestUploadRequiresTheFileField(t *testing.T) {
	f := newFixture(t)
	f.author.Header = http.Header{"Content-Type": {"multipart/form-data; boundary=x"}}

	fields := f.author.Put(f.buildPhotoPath(uuid.New()), []byte("--x--\r\n")).RequireFieldErrors()

	assert.Equal(t, api.FieldErrorCodeRequired, fields["file"])
}

func TestUploadRequiresASharedRecord(t *testing.T) {
	f := newFixture(t)
	f.recordID = f.author.CreateRecord(nil).ID

	assert.Equal(t, api.ErrorCodeNotShared, f.upload(f.author, uuid.New(), f.newJPEG()).RequireError(http.StatusConflict).Code)
}

func TestOnlyTheAuthorAddsAndRemovesPhotos(t *testing.T) {
	f := newFixture(t)
	other := f.server.SignIn("Ben")

	f.upload(other, uuid.New(), f.newJPEG()).RequireError(http.StatusForbidden)
	other.Delete(f.buildPhotoPath(uuid.New())).RequireError(http.StatusForbidden)
}

func TestAnotherRecordsPhotoCannotBeReplacedOrRemoved(t *testing.T) {
	f := newFixture(t)
	stored := f.addProcessedPhoto(f.newJPEG())
	other := f.server.SignIn("Ben")
	f.recordID = other.CreateSharedRecord(nil).ID

	f.upload(other, stored.ID, f.newJPEG()).RequireError(http.StatusForbidden)
	other.Delete(f.buildPhotoPath(stored.ID))

	f.visitor.Get(stored.DisplayPath).RequireSuccess()
}

func TestConcurrentUploadsStopAtFourPhotos(t *testing.T) {
	f := newFixture(t)
	file := f.newJPEG()

	servertest.RunConcurrently(8, func(int) { f.upload(f.author, uuid.New(), file) })

	assert.Len(t, f.author.GetRecord(f.recordID).Photos, 4)
	assert.Equal(t, api.ErrorCodeLimitReached, f.upload(f.author, uuid.New(), file).RequireError(http.StatusConflict).Code)
}

func TestRepeatedUploadReturnsTheStoredPhoto(t *testing.T) {
	f := newFixture(t)
	stored := f.addProcessedPhoto(f.newJPEG())

	assert.Equal(t, stored, servertest.Decode[api.Photo](f.upload(f.author, stored.ID, f.newJPEG())))
}

func TestUndecodablePhotoFailsAndCanBeReplaced(t *testing.T) {
	f := newFixture(t)
	failed := f.addProcessedPhoto(picturetest.NewJPEGDeclaring(t, 800, 800))
	require.Equal(t, api.PhotoStatusFailed, failed.Status)

	f.upload(f.author, failed.ID, f.newJPEG()).RequireSuccess()

	assert.Equal(t, api.PhotoStatusReady, f.waitUntilProcessed().Status)
}

func TestOriginalIsNeverServed(t *testing.T) {
	f := newFixture(t)
	stored := f.addProcessedPhoto(f.newJPEG())

	f.author.Get(strings.Replace(stored.DisplayPath, "display", "original", 1)).RequireError(http.StatusBadRequest)
}

func TestUnsharingHidesPhotosUntilTheRecordIsSharedAgain(t *testing.T) {
	f := newFixture(t)
	stored := f.addProcessedPhoto(f.newJPEG())
	sharePath := servertest.BuildRecordPath(f.recordID) + "/share"

	f.author.Delete(sharePath).RequireSuccess()
	f.visitor.Get(stored.ThumbnailPath).RequireError(http.StatusNotFound)

	f.author.Post(sharePath, nil).RequireSuccess()
	f.visitor.Get(stored.ThumbnailPath).RequireSuccess()
}

func TestHidingAReportedPhotosRecordHidesThePhoto(t *testing.T) {
	f := newFixture(t)
	stored := f.addProcessedPhoto(f.newJPEG())
	report := servertest.Object{"reason": "offensive", "photoId": stored.ID}
	f.server.SignIn("Ben").Post(servertest.BuildRecordPath(f.recordID)+"/reports", report).RequireSuccess()
	curator := f.server.SignInCurator("Cleo")
	queued := servertest.Decode[api.ReportPage](curator.Get("/reports")).Items[0]
	require.Equal(t, &stored.ID, queued.PhotoID)

	curator.Post("/reports/"+queued.ID.String()+"/hide", nil).RequireSuccess()

	f.visitor.Get(stored.DisplayPath).RequireError(http.StatusNotFound)
}

func TestOnlyPhotosFailWhileTheStoreIsDown(t *testing.T) {
	f := newFixture(t)
	stored := f.addProcessedPhoto(f.newJPEG())

	f.isStoreDown.Store(true)

	f.upload(f.author, uuid.New(), f.newJPEG()).RequireError(http.StatusServiceUnavailable)
	f.visitor.Get(stored.DisplayPath).RequireError(http.StatusServiceUnavailable)
	assert.Len(t, f.visitor.GetRecord(f.recordID).Photos, 1)
	f.visitor.Get("/c/" + f.recordID.String()).RequireSuccess()
	f.visitor.Get("/healthz").RequireSuccess()
}
