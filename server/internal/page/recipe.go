package page

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/catalogue"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
)

// recipe is a public record with what it refers to.
type recipe struct {
	api.Combination
	schemes map[uuid.UUID]combination.Scheme
	sources []api.SourceDocument
}

// loadRecipe returns combination.ErrNotFound unless the record is public.
func loadRecipe(ctx context.Context, db *gorm.DB, id uuid.UUID) (recipe, error) {
	found := recipe{schemes: map[uuid.UUID]combination.Scheme{}}
	err := database.ReadSnapshot(ctx, db, func(tx *gorm.DB) error {
		record, err := combination.Get(tx, id)
		if err != nil {
			return err
		}
		if !record.IsPublic() {
			return combination.ErrNotFound
		}
		found.Combination = record.ToAPI(uuid.Nil)

		schemes, err := combination.ListReferencedSchemes(tx, record)
		for _, scheme := range schemes {
			found.schemes[scheme.ID] = scheme
		}
		if err != nil || !record.IsCatalogue() {
			return err
		}
		reference, err := catalogue.GetReference(tx)
		found.sources = reference.Sources
		return err
	})
	return found, err
}
