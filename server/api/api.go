// Package api holds the OpenAPI document and the code generated from it.
package api

import (
	_ "embed"
	"time"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte

// SyncedRecipeInput is the Go type of the CombinationInput schema. The
// generator would flatten allOf, which prevents sharing RecipeInput's code.
type SyncedRecipeInput struct {
	RecipeInput
	Mutation
}

// PublishedRecipeInput is the Go type of the CatalogueRecordInput schema.
type PublishedRecipeInput struct {
	RecipeInput
	Publication *Publication `json:"publication,omitempty"`
}

// Instant is the Go type of the Timestamp schema.
type Instant struct{ time.Time }

// MarshalJSON writes the format of JavaScript's Date.toISOString.
func (i Instant) MarshalJSON() ([]byte, error) {
	return i.UTC().AppendFormat(nil, `"2006-01-02T15:04:05.000Z"`), nil
}
