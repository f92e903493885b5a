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
	"wetside/server/internal/revision"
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

// RemoveRatings deletes every vote of userID and corrects the averages. Until tx
// ends, it blocks the user's writes, so that no new vote follows.
func RemoveRatings(tx *gorm.DB, userID uuid.UUID) error {
	arguments := map[string]any{"user": userID, "catalogue": revision.CatalogueScope}
	scopes := tx.Raw(`
		SELECT coalesce(owner_id, @catalogue) FROM combinations JOIN ratings ON combination_id = id WHERE user_id = @user
		UNION SELECT @user`, arguments)
	// Every write locks its scope before its user, so the other order would deadlock.
	if err := revision.AdvanceAll(tx, scopes); err != nil {
		return err
	}
	if err := tx.Exec(`SELECT FROM users WHERE id = ? FOR UPDATE`, userID).Error; err != nil {
		return err
	}
	// A vote that came just before that lock can belong to another scope.
	if err := revision.AdvanceAll(tx, scopes); err != nil {
		return err
	}
	return tx.Exec(`
		WITH removed AS (DELETE FROM ratings WHERE user_id = @user RETURNING combination_id, stars)
		UPDATE combinations SET
			rating_sum = rating_sum - stars,
			rating_count = rating_count - 1,
			revision = (SELECT revision FROM revision_counters WHERE scope = coalesce(owner_id, @catalogue))
		FROM removed WHERE id = combination_id`, arguments).Error
}

func recomputeRating(tx *gorm.DB, locked *combination.Record) error {
	err := tx.Raw(`SELECT coalesce(sum(stars), 0), count(*) FROM ratings WHERE combination_id = ?`, locked.ID).
		Row().Scan(&locked.RatingSum, &locked.RatingCount)
	if err != nil {
		return fmt.Errorf("sum ratings: %w", err)
	}
	return combination.UpdateLocked(tx, *locked, map[string]any{"rating_sum": locked.RatingSum, "rating_count": locked.RatingCount})
}
