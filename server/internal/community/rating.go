package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
)

type rating struct {
	CombinationID uuid.UUID `gorm:"primaryKey"`
	UserID        uuid.UUID `gorm:"primaryKey"`
	Stars         int
	UpdatedAt     time.Time
}

// RateCombination replaces the caller's vote and recomputes the average under
// the record's lock.
func (h Handler) RateCombination(ctx context.Context, request api.RateCombinationRequestObject) (api.RateCombinationResponseObject, error) {
	vote := rating{CombinationID: request.ID, UserID: identity.FromContext(ctx).UserID, Stars: request.Body.Stars}
	var record combination.Record
	err := database.Transact(ctx, h.DB, func(tx *gorm.DB) (err error) {
		if record, err = combination.Lock(tx, request.ID); err != nil {
			return err
		}
		switch {
		case !record.IsVisibleTo(vote.UserID):
			return combination.ErrNotFound
		case record.IsOwnedBy(vote.UserID):
			return apierror.New(api.ErrorCodeOwnRecord, "a user cannot rate an own record")
		}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&vote).Error; err != nil {
			return fmt.Errorf("save rating: %w", err)
		}
		return recomputeRating(tx, &record)
	})
	if err != nil {
		return nil, err
	}
	summary := api.RatingSummary{RatingAvg: record.ComputeRatingAverage(), RatingCount: record.RatingCount, MyRating: vote.Stars}
	h.Events.Broadcast(api.Event{
		Type:          api.EventTypeRating,
		CombinationID: &record.ID,
		RatingAvg:     &summary.RatingAvg,
		RatingCount:   &summary.RatingCount,
	})
	if !record.IsCatalogue() {
		h.Events.NotifyOwner(*record.OwnerID)
	}
	return api.RateCombination200JSONResponse(summary), nil
}

// RemoveRatings deletes every vote of userID and recomputes the averages.
func RemoveRatings(tx *gorm.DB, userID uuid.UUID) error {
	// This is the only transaction that locks several owners, so running one at a
	// time rules out a deadlock between two of them.
	if err := tx.Exec(`SELECT pg_advisory_xact_lock(hashtext('remove ratings'))`).Error; err != nil {
		return err
	}
	var ratedIDs []uuid.UUID
	if err := tx.Model(&rating{}).Where("user_id = ?", userID).Pluck("combination_id", &ratedIDs).Error; err != nil {
		return err
	}
	for _, id := range ratedIDs {
		record, err := combination.Lock(tx, id)
		if err != nil {
			return err
		}
		if err := tx.Delete(&rating{CombinationID: id, UserID: userID}).Error; err != nil {
			return err
		}
		if err := recomputeRating(tx, &record); err != nil {
			return err
		}
	}
	return nil
}

func recomputeRating(tx *gorm.DB, locked *combination.Record) error {
	err := tx.Raw(`SELECT coalesce(sum(stars), 0), count(*) FROM ratings WHERE combination_id = ?`, locked.ID).
		Row().Scan(&locked.RatingSum, &locked.RatingCount)
	if err != nil {
		return fmt.Errorf("sum ratings: %w", err)
	}
	return combination.UpdateLocked(tx, *locked, map[string]any{"rating_sum": locked.RatingSum, "rating_count": locked.RatingCount})
}
