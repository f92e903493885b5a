package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/community"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
	"wetside/server/internal/revision"
)

// DeleteMe deletes the user's row; foreign keys cascade to everything that it
// owns. No tombstones remain, so the user's phones keep their local records.
func (h Handler) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	userID := identity.FromContext(ctx).UserID
	err := database.Transact(ctx, h.DB, func(tx *gorm.DB) error {
		if err := community.RemoveRatings(tx, userID); err != nil {
			return fmt.Errorf("remove ratings: %w", err)
		}
		if err := revision.DeleteScope(tx, userID); err != nil {
			return err
		}
		return tx.Delete(&User{ID: userID}).Error
	})
	if err != nil {
		return nil, err
	}
	h.Events.DisconnectUser(userID)
	h.Events.Broadcast(api.Event{Type: api.EventTypeCommunity})
	h.Events.Broadcast(api.Event{Type: api.EventTypeCatalogue})
	return api.DeleteMe204Response{}, nil
}
