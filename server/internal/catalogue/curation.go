package catalogue

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/revision"
)

// PutCatalogueRecord adds, edits or restores a record. Without a publication
// the record counts as the curator's own, not as a maker's.
func (h Handler) PutCatalogueRecord(ctx context.Context, request api.PutCatalogueRecordRequestObject) (api.PutCatalogueRecordResponseObject, error) {
	publication := cmp.Or(request.Body.Publication, &api.Publication{AgitationStated: true})
	// All writes to the catalogue wait for one lock, so the reads stay outside it.
	db := h.db.WithContext(ctx)
	record, err := combination.BuildRecord(db, combination.Version{ID: request.ID}, request.Body.RecipeInput, publication)
	if err != nil {
		return nil, err
	}
	err = h.writeAsCurator(ctx, request.ID, func(tx *gorm.DB, nextRevision int64) error {
		record.Revision, record.UpdatedAt = nextRevision, database.Now()
		return combination.Save(tx, record)
	})
	if err != nil {
		return nil, err
	}
	stored, err := combination.Get(db, request.ID)
	return api.PutCatalogueRecord200JSONResponse(stored.ToAPI(uuid.Nil)), err
}

// DeleteCatalogueRecord retires a record. An unknown id succeeds.
func (h Handler) DeleteCatalogueRecord(ctx context.Context, request api.DeleteCatalogueRecordRequestObject) (api.DeleteCatalogueRecordResponseObject, error) {
	err := h.writeAsCurator(ctx, request.ID, func(tx *gorm.DB, nextRevision int64) error {
		record, err := combination.GetWithoutChildren(tx, request.ID)
		if err != nil {
			return err
		}
		if !record.IsCatalogue() {
			return combination.ErrNotOwner
		}
		return retireRecords(tx, nextRevision, request.ID)
	})
	if err != nil && !errors.Is(err, combination.ErrNotFound) {
		return nil, err
	}
	return api.DeleteCatalogueRecord204Response{}, nil
}

// writeAsCurator runs write with a new revision, exempts the record from later imports
// and announces the change.
func (h Handler) writeAsCurator(ctx context.Context, id uuid.UUID, write func(tx *gorm.DB, nextRevision int64) error) error {
	err := database.Transact(ctx, h.db, func(tx *gorm.DB) error {
		nextRevision, err := revision.Advance(tx, revision.CatalogueScope)
		if err != nil {
			return err
		}
		if err := write(tx, nextRevision); err != nil {
			return err
		}
		return tx.Delete(&importedRecord{CombinationID: id}).Error
	})
	if err == nil {
		h.events.Broadcast(api.Event{Type: api.EventTypeCatalogue})
	}
	return err
}
