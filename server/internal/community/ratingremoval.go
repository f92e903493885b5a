package community

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/internal/revision"
)

// RemoveRatings deletes every vote of userID and corrects the averages. Until tx
// ends, it blocks the user's writes, so that no new vote follows.
func RemoveRatings(tx *gorm.DB, userID uuid.UUID) error {
	scopes := tx.Raw(`? UNION SELECT ?`, selectRatedScopes(tx, userID), userID)
	// Every write locks its scope before its user, so the other order would deadlock.
	if err := revision.AdvanceAll(tx, scopes); err != nil {
		return err
	}
	if err := tx.Exec(`SELECT FROM users WHERE id = ? FOR UPDATE`, userID).Error; err != nil {
		return err
	}
	// A vote that came just before that lock can belong to another scope.
	if err := revision.AdvanceAll(tx, selectRatedScopes(tx, userID)); err != nil {
		return err
	}
	return deleteVotes(tx, userID)
}

func selectRatedScopes(tx *gorm.DB, userID uuid.UUID) *gorm.DB {
	return tx.Raw(`
		SELECT coalesce(owner_id, ?) FROM combinations JOIN ratings ON combination_id = id
		WHERE user_id = ?`, revision.CatalogueScope, userID)
}

// deleteVotes requires tx to have advanced the scopes of the rated records.
func deleteVotes(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec(`
		WITH removed AS (DELETE FROM ratings WHERE user_id = @user RETURNING combination_id, stars)
		UPDATE combinations SET
			rating_sum = rating_sum - stars,
			rating_count = rating_count - 1,
			revision = (SELECT revision FROM revision_counters WHERE scope = coalesce(owner_id, @catalogue))
		FROM removed WHERE id = combination_id`,
		map[string]any{"user": userID, "catalogue": revision.CatalogueScope}).Error
}
