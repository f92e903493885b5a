package combination

import (
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/internal/revision"
)

// Lock locks the scope of a record until tx ends. It returns the record without
// its children and with a new revision, which UpdateLocked stores.
func Lock(tx *gorm.DB, id uuid.UUID) (Record, error) {
	var scopes []uuid.UUID
	err := tx.Raw(`SELECT coalesce(owner_id, ?) FROM combinations WHERE id = ?`, revision.CatalogueScope, id).Scan(&scopes).Error
	if err != nil {
		return Record{}, err
	}
	if len(scopes) == 0 {
		return Record{}, ErrNotFound
	}
	next, err := revision.Advance(tx, scopes[0])
	if err != nil {
		return Record{}, err
	}
	record, err := GetWithoutChildren(tx, id)
	record.Revision = next
	return record, err
}

// UpdateLocked sets columns and the revision of a record that Lock returned.
func UpdateLocked(tx *gorm.DB, locked Record, columns map[string]any) error {
	changes := map[string]any{"revision": locked.Revision}
	maps.Copy(changes, columns)
	return tx.Table(locked.TableName()).Where("id = ?", locked.ID).Updates(changes).Error
}

// MarkChanged is like Lock and also stores the revision, so that the next pull
// includes the record. Call it before changing the record's photos.
func MarkChanged(tx *gorm.DB, id uuid.UUID) (Record, error) {
	record, err := Lock(tx, id)
	if err != nil {
		return Record{}, err
	}
	return record, UpdateLocked(tx, record, nil)
}
