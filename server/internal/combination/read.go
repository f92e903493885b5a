package combination

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
)

// ErrNotFound also answers a request for another member's private record, so
// that the two cases cannot be told apart.
var ErrNotFound = apierror.New(api.ErrorCodeNotFound, "combination not found")

// recordColumns selects a Record without its children.
const recordColumns = `
	id, owner_id, updated_at, deleted, revision, film, manufacturer, format, applicable_formats, ei, developer,
	dilution, process, base_seconds, base_temp_c, temperature_compensated, agitation_scheme_id, notes, publication,
	shared, first_shared_at, hidden, rating_sum, rating_count, use_count, weighted_rating`

// SelectWithChildren makes a query for records include their variations, steps,
// photos and authors' names.
func SelectWithChildren(tx *gorm.DB) *gorm.DB {
	return tx.Select(recordColumns + "," + childColumns)
}

// Get returns the record with its children, whoever owns it, or ErrNotFound.
func Get(tx *gorm.DB, id uuid.UUID) (Record, error) {
	return takeRecord(SelectWithChildren(tx), id)
}

// GetWithoutChildren is like Get, and leaves the children and AuthorName empty.
func GetWithoutChildren(tx *gorm.DB, id uuid.UUID) (Record, error) {
	return takeRecord(tx.Select(recordColumns), id)
}

func takeRecord(query *gorm.DB, id uuid.UUID) (Record, error) {
	var record Record
	err := query.Where("id = ?", id).Take(&record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Record{}, ErrNotFound
	}
	return record, err
}

// ListReferencedSchemes returns the schemes that records need in order to run.
func ListReferencedSchemes(tx *gorm.DB, records ...Record) ([]Scheme, error) {
	var ids []uuid.UUID
	for _, record := range records {
		for _, id := range record.mapSchemeReferences() {
			if !slices.Contains(ids, id) {
				ids = append(ids, id)
			}
		}
	}
	var schemes []Scheme
	if err := tx.Where("id IN ?", ids).Order("id").Find(&schemes).Error; err != nil {
		return nil, fmt.Errorf("list referenced schemes: %w", err)
	}
	return schemes, nil
}
