package catalogue

import (
	"bytes"
	"context"
	"errors"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzip"
)

// encodedBody is JSON in both encodings, so that a cached download is
// compressed once.
type encodedBody struct{ plain, gzipped []byte }

func compressBody(plain []byte) (*encodedBody, error) {
	var gzipped bytes.Buffer
	compressor, err := gzip.NewWriterLevel(&gzipped, gzip.BestSpeed)
	if err != nil {
		return nil, err
	}
	_, err = compressor.Write(plain)
	if err := errors.Join(err, compressor.Close()); err != nil {
		return nil, err
	}
	return &encodedBody{plain: plain, gzipped: gzipped.Bytes()}, nil
}

// selectEncoding returns the response that the request in ctx accepts.
func (b encodedBody) selectEncoding(ctx context.Context) encodedResponse {
	request, isRequest := ctx.Value(gin.ContextRequestKey).(*http.Request)
	if isRequest && strings.Contains(request.Header.Get("Accept-Encoding"), "gzip") {
		return encodedResponse{body: b.gzipped, isGzipped: true}
	}
	return encodedResponse{body: b.plain}
}

// encodedResponse implements api.GetCatalogueResponseObject.
type encodedResponse struct {
	body      []byte
	isGzipped bool
}

func (r encodedResponse) VisitGetCatalogueResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(r.body)))
	if r.isGzipped {
		w.Header().Set("Content-Encoding", "gzip")
	}
	_, err := w.Write(r.body)
	return err
}
