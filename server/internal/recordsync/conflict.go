package recordsync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/revision"
)

// mutationRetention is how long a phone can stay offline after a lost response
// and still have its retry recognised. A later retry is decided by updatedAt.
const mutationRetention = 90 * 24 * time.Hour

// decideWrite applies last-write-wins to the row id of table, and locks the
// user's rows until tx ends. If the mutation wins, it returns the version to store.
func decideWrite(tx *gorm.DB, table string, userID, id uuid.UUID, mutation api.Mutation) (version combination.Version, isWinner bool, err error) {
	next, err := revision.Advance(tx, userID)
	if err != nil {
		return version, false, fmt.Errorf("take revision: %w", err)
	}
	var stored combination.Version
	lookup := tx.Table(table).Where("id = ?", id).Find(&stored)
	if lookup.Error != nil {
		return version, false, fmt.Errorf("find stored version: %w", lookup.Error)
	}
	exists := lookup.RowsAffected > 0
	if exists && !stored.IsOwnedBy(userID) {
		return version, false, combination.ErrNotOwner
	}
	isRetry, err := registerMutation(tx, userID, mutation.MutationID)
	if err != nil || (exists && isRetry) {
		return version, false, err
	}

	updatedAt := clampUpdatedAt(mutation.UpdatedAt, stored.UpdatedAt, database.Now())
	version = combination.Version{ID: id, OwnerID: &userID, UpdatedAt: updatedAt, Deleted: mutation.Deleted, Revision: next}
	return version, !updatedAt.Before(stored.UpdatedAt), nil
}

// clampUpdatedAt keeps a phone with a fast clock from winning every later
// conflict. The stored time can exceed now when instances' clocks differ.
func clampUpdatedAt(requested, stored, now time.Time) time.Time {
	latest := now
	if stored.After(now) {
		latest = stored
	}
	if requested.After(latest) {
		return latest
	}
	return requested.Truncate(time.Millisecond)
}

// registerMutation detects a retry. Without it, a future updatedAt would be
// clamped anew on each retry and overwrite another phone's later edit.
func registerMutation(tx *gorm.DB, userID uuid.UUID, mutationID *uuid.UUID) (isRetry bool, err error) {
	if mutationID == nil {
		return false, nil
	}
	insert := tx.Exec(`INSERT INTO applied_mutations (user_id, id) VALUES (?, ?) ON CONFLICT DO NOTHING`, userID, mutationID)
	return insert.RowsAffected == 0, insert.Error
}

// PurgeMutations forgets the mutation ids that are past their retention.
func PurgeMutations(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec(`DELETE FROM applied_mutations WHERE created_at < ?`, database.Now().Add(-mutationRetention)).Error
}

// buildMutation fills in the server's time for a request without updatedAt.
func buildMutation(updatedAt *time.Time, mutationID *uuid.UUID, deleted bool) api.Mutation {
	if updatedAt == nil {
		updatedAt = new(database.Now())
	}
	return api.Mutation{UpdatedAt: *updatedAt, MutationID: mutationID, Deleted: deleted}
}
