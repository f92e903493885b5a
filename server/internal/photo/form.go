package photo

import (
	"bufio"
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"

	"wetside/server/api"
	"wetside/server/internal/apierror"
)

const (
	fileField      = "file"
	copyBufferSize = 64 << 10
)

func copyFilePart(file *os.File, form *multipart.Reader) error {
	part, err := form.NextPart()
	for err == nil && part.FormName() != fileField {
		part, err = form.NextPart()
	}
	if errors.Is(err, io.EOF) {
		return apierror.NewInvalid(apierror.Fields{fileField: api.FieldErrorCodeRequired})
	}
	if err == nil {
		err = copyBuffered(file, part)
	}
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	_, isFileError := errors.AsType[*fs.PathError](err)
	if err == nil || isTooLarge || isFileError {
		return err
	}
	return apierror.NewInvalid(apierror.Fields{fileField: api.FieldErrorCodeInvalid})
}

// copyBuffered joins the 4 KiB reads of a multipart body into larger writes.
func copyBuffered(file *os.File, source io.Reader) error {
	// The struct hides file.ReadFrom, to which the buffer would pass the whole copy.
	buffer := bufio.NewWriterSize(struct{ io.Writer }{file}, copyBufferSize)
	if _, err := buffer.ReadFrom(source); err != nil {
		return err
	}
	return buffer.Flush()
}
