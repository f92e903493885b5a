package catalogue

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/events"
	"wetside/server/internal/revision"
)

// Handler serves the catalogue's routes.
type Handler struct {
	db     *gorm.DB
	events *events.Bus
	cache  *cache
}

// NewHandler returns a handler with an empty cache.
func NewHandler(db *gorm.DB, bus *events.Bus) Handler {
	return Handler{db: db, events: bus, cache: &cache{}}
}

// GetCatalogue returns the changes after the cursor, or everything without one.
func (h Handler) GetCatalogue(ctx context.Context, request api.GetCatalogueRequestObject) (api.GetCatalogueResponseObject, error) {
	currentRevision, err := revision.GetCurrent(h.db.WithContext(ctx), revision.CatalogueScope)
	if err != nil {
		return nil, err
	}
	since, err := revision.ParseCursor(request.Params.Since, currentRevision)
	if err != nil {
		return nil, err
	}
	if since > 0 && since == currentRevision {
		return api.GetCatalogue200JSONResponse{Items: []api.Combination{}, DeletedIds: []uuid.UUID{}, NextCursor: revision.FormatCursor(since)}, nil
	}
	body, err := h.cache.getChanges(ctx, h.db, since, currentRevision)
	if err != nil {
		return nil, err
	}
	return body.selectEncoding(ctx), nil
}
