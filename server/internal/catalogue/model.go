// Package catalogue keeps the published times in PostgreSQL: it imports them,
// serves their changes and applies curators' edits.
package catalogue

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/database"
)

// storedReference is the one row of the table catalogue_reference.
type storedReference struct {
	IsSingleton bool                   `gorm:"primaryKey"`
	Content     api.CatalogueReference `gorm:"serializer:json"`
	Revision    int64
}

func (storedReference) TableName() string { return "catalogue_reference" }

// importedRecord marks a record that follows the source tables.
type importedRecord struct {
	CombinationID uuid.UUID `gorm:"primaryKey"`
	// ContentHash is empty while the record is absent from the tables.
	ContentHash string
}

// GetReference returns the tables that records refer to. They are empty before
// the first import.
func GetReference(tx *gorm.DB) (api.CatalogueReference, error) {
	var reference storedReference
	err := tx.Find(&reference).Error
	return reference.Content, err
}

// retireRecords keeps the content and the ratings, so that a record can return.
func retireRecords(tx *gorm.DB, nextRevision int64, ids ...uuid.UUID) error {
	return tx.Exec(`
		UPDATE combinations SET deleted = true, revision = ?, updated_at = ?
		WHERE id IN (?) AND owner_id IS NULL`, nextRevision, database.Now(), ids).Error
}
