// Package revision issues the numbers behind sync cursors.
//
// Each scope (a user, or the catalogue) has a counter row. Taking a number
// locks that row until the transaction ends, so a scope's transactions commit
// in the order of their numbers and a cursor cannot skip a late commit. To
// avoid deadlocks, take the number before locking any row of the scope.
package revision

import (
	"database/sql"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/internal/apierror"
)

// CatalogueScope is the scope of the rows that have no owner.
var CatalogueScope = uuid.Nil

// Advance locks scope until tx ends and returns its next revision.
//
// The advisory lock only serves concurrent writers in their order of arrival.
// At the row lock they would all compete again after each commit.
func Advance(tx *gorm.DB, scope uuid.UUID) (int64, error) {
	var next int64
	err := tx.Raw(`
		INSERT INTO revision_counters (scope, revision)
		SELECT @scope, 1 FROM pg_advisory_xact_lock(uuid_hash_extended(@scope, 0))
		ON CONFLICT (scope) DO UPDATE SET revision = revision_counters.revision + 1
		RETURNING revision`, sql.Named("scope", scope)).Scan(&next).Error
	return next, err
}

// AdvanceAll is like Advance for each existing scope that the subquery scopes
// selects. It locks them in order, so two calls cannot deadlock. It compares
// with arrays, because IN would scan every counter.
func AdvanceAll(tx, scopes *gorm.DB) error {
	return tx.Exec(`
		UPDATE revision_counters SET revision = revision + 1
		WHERE scope = ANY(ARRAY(SELECT scope FROM revision_counters WHERE scope = ANY(ARRAY(?)) ORDER BY scope FOR UPDATE))`, scopes).Error
}

// GetCurrent returns the latest committed revision of scope, or 0. Call it in
// the same snapshot as the query for the changes.
func GetCurrent(tx *gorm.DB, scope uuid.UUID) (int64, error) {
	var current int64
	err := tx.Raw(`SELECT revision FROM revision_counters WHERE scope = ?`, scope).Scan(&current).Error
	return current, err
}

// DeleteScope removes the counter of a deleted account.
func DeleteScope(tx *gorm.DB, scope uuid.UUID) error {
	return tx.Exec(`DELETE FROM revision_counters WHERE scope = ?`, scope).Error
}

// FormatCursor returns the cursor that continues after revision.
func FormatCursor(revision int64) string {
	return strconv.FormatInt(revision, 10)
}

// ParseCursor returns the revision in cursor, or 0 without one. It rejects a
// cursor beyond current, which a client holds after a database restore.
func ParseCursor(cursor *string, current int64) (int64, error) {
	if cursor == nil {
		return 0, nil
	}
	since, err := strconv.ParseInt(*cursor, 10, 64)
	if err != nil || since < 0 || since > current {
		return 0, apierror.ErrInvalidCursor
	}
	return since, nil
}
