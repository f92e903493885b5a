package combination

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
)

// ErrNotFound also answers a request for another member's private record, so
// that the two cases cannot be told apart.
var ErrNotFound = apierror.New(api.ErrorCodeNotFound, "combination not found")

// PreloadChildren makes a query for records load their variations, steps,
// photos and authors, with one query each.
func PreloadChildren(tx *gorm.DB) *gorm.DB {
	return tx.Preload("Variations").Preload("Steps").Preload("Photos").Preload("Owner")
}

// Get returns the record with its children, whoever owns it, or ErrNotFound.
func Get(tx *gorm.DB, id uuid.UUID) (Record, error) {
	return GetWithoutChildren(PreloadChildren(tx), id)
}

// GetWithoutChildren is like Get, in one query.
func GetWithoutChildren(tx *gorm.DB, id uuid.UUID) (Record, error) {
	var record Record
	err := tx.Where("id = ?", id).Take(&record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Record{}, ErrNotFound
	}
	return record, err
}

// ListReferencedSchemes returns the schemes that records need in order to run.
func ListReferencedSchemes(tx *gorm.DB, records ...Record) ([]Scheme, error) {
	var ids []uuid.UUID
	for _, record := range records {
		ids = append(ids, record.ListSchemeIDs()...)
	}
	var schemes []Scheme
	if err := tx.Where("id IN ?", ids).Order("id").Find(&schemes).Error; err != nil {
		return nil, fmt.Errorf("list referenced schemes: %w", err)
	}
	return schemes, nil
}
