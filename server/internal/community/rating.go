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
	"wetside/server/internal/revision"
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
