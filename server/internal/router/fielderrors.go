package router

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"wetside/server/api"
	"wetside/server/internal/apierror"
)

// bodyField is the path of an error that concerns the body as a whole.
const bodyField = "body"

var fieldCodeByKeyword = map[string]api.FieldErrorCode{
	"required":    api.FieldErrorCodeRequired,
	"minLength":   api.FieldErrorCodeTooShort,
	"maxLength":   api.FieldErrorCodeTooLong,
	"minimum":     api.FieldErrorCodeTooSmall,
	"maximum":     api.FieldErrorCodeTooLarge,
	"minItems":    api.FieldErrorCodeTooFew,
	"maxItems":    api.FieldErrorCodeTooMany,
	"uniqueItems": api.FieldErrorCodeDuplicate,
}

// collectFieldErrors walks the validator's error tree. path locates the value
// that err is about.
func collectFieldErrors(err error, path []string, fields apierror.Fields) {
	switch node := err.(type) { //nolint:errorlint // Each level of the tree is visited in turn.
	case openapi3.MultiError:
		for _, child := range node {
			collectFieldErrors(child, path, fields)
		}
	case *openapi3filter.RequestError:
		if node.Parameter != nil {
			path = []string{node.Parameter.Name}
		}
		collectFieldErrors(node.Err, path, fields)
	case *openapi3.SchemaError:
		path = slices.Concat(path, node.JSONPointer())
		if node.SchemaField == "allOf" {
			collectFieldErrors(node.Origin, path, fields)
		} else {
			addFieldError(fields, path, fieldCodeByKeyword[node.SchemaField])
		}
	case interface{ Unwrap() []error }:
		collectFieldErrors(openapi3.MultiError(node.Unwrap()), path, fields)
	case interface{ Unwrap() error }:
		collectFieldErrors(node.Unwrap(), path, fields)
	default:
		addFieldError(fields, path, api.FieldErrorCodeInvalid)
	}
}

// collectUnstorableText finds the strings that PostgreSQL would reject.
func collectUnstorableText(value any, path []string, fields apierror.Fields) {
	switch node := value.(type) {
	case string:
		if strings.ContainsRune(node, 0) || !utf8.ValidString(node) {
			addFieldError(fields, path, api.FieldErrorCodeInvalid)
		}
	case []any:
		for index, item := range node {
			collectUnstorableText(item, append(path, strconv.Itoa(index)), fields)
		}
	case map[string]any:
		for name, item := range node {
			collectUnstorableText(item, append(path, name), fields)
		}
	}
}

// addFieldError keeps the first error of a field. An empty code means invalid.
func addFieldError(fields apierror.Fields, path []string, code api.FieldErrorCode) {
	name := cmp.Or(strings.Join(path, "."), bodyField)
	fields[name] = cmp.Or(fields[name], code, api.FieldErrorCodeInvalid)
}
