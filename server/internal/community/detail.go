package community

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
)

// GetCombination returns a record with everything that Detail shows.
func (h Handler) GetCombination(ctx context.Context, request api.GetCombinationRequestObject) (api.GetCombinationResponseObject, error) {
	viewerID := identity.FromContext(ctx).UserID
	var detail api.CombinationDetail
	err := database.ReadSnapshot(ctx, h.DB, func(tx *gorm.DB) error {
		record, err := combination.Get(excludeBlocked(tx, viewerID), request.ID)
		if err != nil {
			return err
		}
		if !record.IsVisibleTo(viewerID) {
			return combination.ErrNotFound
		}
		schemes, err := combination.ListReferencedSchemes(tx, record)
		if err != nil {
			return err
		}
		detail = api.CombinationDetail{Combination: record.ToAPI(viewerID), Schemes: combination.ConvertSchemes(schemes)}
		if record.IsPublic() {
			detail.ShareURL = new(h.PublicURL + "/c/" + record.ID.String())
		}
		detail.MyRating, err = findStars(tx, record.ID, viewerID)
		return err
	})
	return api.GetCombination200JSONResponse(detail), err
}

func findStars(tx *gorm.DB, combinationID, userID uuid.UUID) (*int, error) {
	var found rating
	lookup := tx.Where("combination_id = ? AND user_id = ?", combinationID, userID).Find(&found)
	if lookup.RowsAffected == 0 {
		return nil, lookup.Error
	}
	return &found.Stars, nil
}
