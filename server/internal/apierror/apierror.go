// Package apierror defines the errors that clients see and writes the API's
// error body.
package apierror

import (
	"context"
	"errors"
	"log/slog"
	"math"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"wetside/server/api"
	"wetside/server/internal/database"
)

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:   http.StatusBadRequest,
	api.ErrorCodeInvalidCode:      http.StatusBadRequest,
	api.ErrorCodeInvalidCursor:    http.StatusBadRequest,
	api.ErrorCodeUnauthorized:     http.StatusUnauthorized,
	api.ErrorCodeAccountDeleted:   http.StatusUnauthorized,
	api.ErrorCodeForbidden:        http.StatusForbidden,
	api.ErrorCodeOwnRecord:        http.StatusForbidden,
	api.ErrorCodeRecordHidden:     http.StatusForbidden,
	api.ErrorCodeNotFound:         http.StatusNotFound,
	api.ErrorCodeNotShared:        http.StatusConflict,
	api.ErrorCodeLimitReached:     http.StatusConflict,
	api.ErrorCodeBodyTooLarge:     http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnsupportedImage: http.StatusUnsupportedMediaType,
	api.ErrorCodeCorruptImage:     http.StatusUnprocessableEntity,
	api.ErrorCodeImageTooLarge:    http.StatusUnprocessableEntity,
	api.ErrorCodeRateLimited:      http.StatusTooManyRequests,
	api.ErrorCodeInternal:         http.StatusInternalServerError,
	api.ErrorCodeUnavailable:      http.StatusServiceUnavailable,
}

// Fields maps the path of a request field, such as "steps.0.name", to its error.
type Fields = map[string]api.FieldErrorCode

// Error is an error whose code and message are safe to send to the client.
type Error struct {
	Code       api.ErrorCode
	Message    string
	Fields     Fields
	RetryAfter time.Duration
}

func (e *Error) Error() string { return e.Message }

// ErrUnauthorized rejects a request without a valid session.
var ErrUnauthorized = New(api.ErrorCodeUnauthorized, "session token is missing, expired or revoked")

// ErrInvalidCursor rejects a cursor that this database did not issue.
var ErrInvalidCursor = New(api.ErrorCodeInvalidCursor, "cursor is unknown; repeat the request without it")

// New returns an error with the HTTP status that belongs to code.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewInvalid returns a 400 with field errors.
func NewInvalid(fields Fields) *Error {
	return &Error{Code: api.ErrorCodeInvalidRequest, Message: "request has invalid fields", Fields: fields}
}

// Write ends the request with the error body for err. Any error other than an
// *Error is logged, and its text is withheld from the client.
func Write(c *gin.Context, err error) {
	public := classifyError(err)
	status := statusByCode[public.Code]
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		slog.Error("request failed", "method", c.Request.Method, "route", c.FullPath(), "error", err)
	}
	if public.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(public.RetryAfter.Seconds()))))
	}
	body := api.Error{Code: public.Code, Message: public.Message}
	if len(public.Fields) > 0 {
		body.Fields = &public.Fields
	}
	c.AbortWithStatusJSON(status, body)
}

func classifyError(err error) *Error {
	if public, ok := errors.AsType[*Error](err); ok {
		return public
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return New(api.ErrorCodeBodyTooLarge, "request body exceeds "+strconv.FormatInt(tooLarge.Limit, 10)+" bytes")
	}
	if database.IsDeletedParentError(err) {
		return New(api.ErrorCodeNotFound, "the account or record was deleted during the request")
	}
	if _, isNetworkError := errors.AsType[net.Error](err); isNetworkError || database.IsConnectionError(err) {
		return New(api.ErrorCodeUnavailable, "a service that the request needs is unavailable")
	}
	return New(api.ErrorCodeInternal, "internal server error")
}
