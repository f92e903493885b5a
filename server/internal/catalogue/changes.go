package catalogue

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/catalogue/importer"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/events"
	"wetside/server/internal/revision"
)

// errNotImported prevents a phone from replacing its bundled catalogue with an
// empty one.
var errNotImported = apierror.New(api.ErrorCodeUnavailable, "catalogue is not imported; run import-catalogue")

// Handler serves the catalogue's routes.
type Handler struct {
	db       *gorm.DB
	events   *events.Bus
	download *downloadCache
}

// NewHandler returns a handler with an empty cache.
func NewHandler(db *gorm.DB, bus *events.Bus) Handler {
	return Handler{db: db, events: bus, download: &downloadCache{}}
}

// GetCatalogue returns the changes after the cursor, or everything without one.
func (h Handler) GetCatalogue(ctx context.Context, request api.GetCatalogueRequestObject) (api.GetCatalogueResponseObject, error) {
	currentRevision, err := revision.GetCurrent(h.db.WithContext(ctx), revision.CatalogueScope)
	if err != nil {
		return nil, err
	}
	since, err := revision.ParseCursor(request.Params.Since, currentRevision)
	switch {
	case err != nil:
		return nil, err
	case since == 0:
		body, err := h.download.get(ctx, h.db, currentRevision)
		return body.selectEncoding(ctx), err
	case since == currentRevision:
		return api.GetCatalogue200JSONResponse(newChanges(currentRevision)), nil
	}
	changes, err := listChanges(ctx, h.db, since)
	if err != nil {
		return nil, err
	}
	body, err := encodeChanges(changes)
	return body.selectEncoding(ctx), err
}

func newChanges(currentRevision int64) api.CatalogueChanges {
	return api.CatalogueChanges{
		Items:      []api.Combination{},
		DeletedIds: []uuid.UUID{},
		NextCursor: revision.FormatCursor(currentRevision),
	}
}

func listChanges(ctx context.Context, db *gorm.DB, since int64) (api.CatalogueChanges, error) {
	var currentRevision int64
	var references []storedReference
	var records []combination.Record
	err := database.ReadSnapshot(ctx, db, func(tx *gorm.DB) (err error) {
		if currentRevision, err = revision.GetCurrent(tx, revision.CatalogueScope); err != nil {
			return err
		}
		if err := tx.Where("revision > ?", since).Find(&references).Error; err != nil {
			return err
		}
		return tx.Preload("Variations").Preload("Steps").Where("owner_id IS NULL AND revision > ?", since).Find(&records).Error
	})
	if err != nil {
		return api.CatalogueChanges{}, err
	}

	changes := newChanges(currentRevision)
	if len(references) > 0 {
		changes.Reference = &references[0].Content
	}
	for _, record := range records {
		if record.Deleted {
			changes.DeletedIds = append(changes.DeletedIds, record.ID)
		} else {
			changes.Items = append(changes.Items, record.ToAPI(uuid.Nil))
		}
	}
	slices.SortFunc(changes.Items, importer.CompareRecords)
	return changes, nil
}
