package catalogue

import (
	"bytes"
	"compress/gzip"
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strconv"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"wetside/server/api"
)

// downloadCache holds the response to a request without a cursor. Every request
// compares its revision with the database's, so it is never stale.
type downloadCache struct {
	mutex    sync.Mutex
	revision int64
	body     encodedBody
}

// get holds the lock while it encodes, so concurrent requests share one encoding.
func (c *downloadCache) get(ctx context.Context, db *gorm.DB, currentRevision int64) (encodedBody, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.body.plain != nil && c.revision == currentRevision {
		return c.body, nil
	}
	changes, err := listChanges(ctx, db, 0)
	if err != nil {
		return encodedBody{}, err
	}
	if changes.Reference == nil {
		return encodedBody{}, errNotImported
	}
	c.revision = currentRevision
	c.body, err = encodeChanges(changes)
	return c.body, err
}

// encodedBody is JSON in both encodings, so that a cached download is
// compressed once.
type encodedBody struct{ plain, gzipped []byte }

func encodeChanges(changes api.CatalogueChanges) (encodedBody, error) {
	plain, err := json.Marshal(changes)
	if err != nil {
		return encodedBody{}, err
	}
	var gzipped bytes.Buffer
	compressor := gzip.NewWriter(&gzipped)
	_, err = compressor.Write(plain)
	if err := errors.Join(err, compressor.Close()); err != nil {
		return encodedBody{}, err
	}
	return encodedBody{plain: plain, gzipped: gzipped.Bytes()}, nil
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
	// The gzip middleware passes a compressed body through, but removes its
	// Content-Encoding unless the header has already been sent.
	w.(gin.ResponseWriter).WriteHeaderNow()
	_, err := w.Write(r.body)
	return err
}
