package community

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
)

type rating struct {
	CombinationID uuid.UUID
	UserID        uuid.UUID
	Stars         int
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
		return saveVote(tx, &record, vote)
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

// saveVote stores vote and recomputes the totals of locked. It is one statement
// because the ratings of all catalogue records wait for the same lock.
func saveVote(tx *gorm.DB, locked *combination.Record, vote rating) error {
	arguments := map[string]any{"id": locked.ID, "revision": locked.Revision, "user": vote.UserID, "stars": vote.Stars, "now": database.Now()}
	return tx.Raw(`
		WITH saved AS (
			INSERT INTO ratings (combination_id, user_id, stars, updated_at) VALUES (@id, @user, @stars, @now)
			ON CONFLICT (combination_id, user_id) DO UPDATE SET stars = excluded.stars, updated_at = excluded.updated_at
			RETURNING stars
		), votes AS (
			SELECT stars FROM saved
			UNION ALL
			SELECT stars FROM ratings WHERE combination_id = @id AND user_id <> @user
		)
		UPDATE combinations SET (rating_sum, rating_count) = (SELECT sum(stars), count(*) FROM votes), revision = @revision
		WHERE id = @id RETURNING rating_sum, rating_count`, arguments).Row().Scan(&locked.RatingSum, &locked.RatingCount)
}
