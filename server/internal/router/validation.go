package router

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"wetside/server/internal/apierror"
)

// formatValidators use the parsers that later bind the values.
var formatValidators = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid": openapi3.NewCallbackValidator(func(value string) error {
		id, err := uuid.Parse(value)
		if err == nil && id == uuid.Nil {
			return errors.New("the nil UUID is reserved")
		}
		return err
	}),
	"date-time": openapi3.NewCallbackValidator(func(value string) error {
		var instant time.Time
		if err := instant.UnmarshalText([]byte(value)); err != nil {
			return err
		}
		if instant.Before(time.UnixMilli(0)) {
			return errors.New("time is before 1970")
		}
		return nil
	}),
})

// newValidator checks a request against its operation and limits its duration.
func newValidator(operations operationTable) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations.find(c)
		if operation.route != nil {
			if err := validateRequest(c, operation); err != nil {
				apierror.Write(c, err)
				return
			}
		}
		timeout := defaultTimeout
		if operation.isUpload {
			timeout = UploadTimeout
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

func validateRequest(c *gin.Context, operation operation) error {
	request := c.Request
	if request.ContentLength > operation.maxBodyBytes {
		return &http.MaxBytesError{Limit: operation.maxBodyBytes}
	}
	request.Body = http.MaxBytesReader(c.Writer, request.Body, operation.maxBodyBytes)

	fields := apierror.Fields{}
	normalizeQuery(request, fields)
	pathParams := map[string]string{}
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: pathParams,
		Route:      operation.route,
		Options: &openapi3filter.Options{
			MultiError:         true,
			ExcludeRequestBody: operation.isUpload,
			// Handlers get the validated value. Decoding the body again would
			// let an unvalidated "FILM" overwrite "film".
			KeepValidatedValue:      true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{formatValidators},
		},
	})
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return tooLarge
	}
	if err != nil {
		collectFieldErrors(err, nil, fields)
	}
	if body, ok := request.Body.(interface{ ValidatedValue() any }); ok {
		collectUnstorableText(body.ValidatedValue(), nil, fields)
	}
	if len(fields) > 0 {
		return apierror.NewInvalid(fields)
	}
	return nil
}

// normalizeQuery drops empty parameters, as in "?film=&ei=".
func normalizeQuery(request *http.Request, fields apierror.Fields) {
	query := request.URL.Query()
	for name := range query {
		if query.Get(name) == "" {
			query.Del(name)
		}
		collectUnstorableText(query.Get(name), []string{name}, fields)
	}
	request.URL.RawQuery = query.Encode()
}
