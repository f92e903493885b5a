package community

import (
	"context"

	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
)

// RecordUse counts a finished run once. It takes no revision: every run of a
// catalogue record would otherwise add that record to every phone's next delta.
func (h Handler) RecordUse(ctx context.Context, request api.RecordUseRequestObject) (api.RecordUseResponseObject, error) {
	var useCount int
	err := database.Transact(ctx, h.DB, func(tx *gorm.DB) error {
		record, err := combination.GetWithoutChildren(tx, request.ID)
		if err != nil {
			return err
		}
		if !record.IsVisibleTo(identity.FromContext(ctx).UserID) {
			return combination.ErrNotFound
		}
		useCount = record.UseCount
		insert := tx.Exec(`INSERT INTO uses (combination_id, timer_session_id) VALUES (?, ?) ON CONFLICT DO NOTHING`, request.ID, request.SessionID)
		if insert.RowsAffected == 0 {
			return insert.Error
		}
		return tx.Raw(`UPDATE combinations SET use_count = use_count + 1 WHERE id = ? RETURNING use_count`, request.ID).Scan(&useCount).Error
	})
	return api.RecordUse200JSONResponse{UseCount: useCount}, err
}
