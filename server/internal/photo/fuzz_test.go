package photo_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func FuzzUploadNeverCausesAServerError(f *testing.F) {
	fixture := startFixture(f)
	path := fixture.buildPhotoPath(uuid.New())
	fixture.author.Header = http.Header{"Content-Type": {"multipart/form-data; boundary=b"}}
	form := "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n" + string(fixture.newJPEG()) + "\r\n--b--\r\n"
	for _, body := range []string{form, form[:len(form)/2], "--b\r\n", ""} {
		f.Add([]byte(body))
	}

	f.Fuzz(func(t *testing.T, body []byte) {
		response := fixture.author.WithTest(t).Put(path, body)

		require.Less(t, response.Status, http.StatusInternalServerError, "body %s", response.Body)
	})
}
