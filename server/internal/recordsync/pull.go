package recordsync

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
	"wetside/server/internal/revision"
)

// ListChanges returns the caller's rows that changed after the cursor.
func (h Handler) ListChanges(ctx context.Context, request api.ListChangesRequestObject) (api.ListChangesResponseObject, error) {
	userID := identity.FromContext(ctx).UserID
	var records []combination.Record
	var schemes []combination.Scheme
	var current, until int64
	err := database.ReadSnapshot(ctx, h.DB, func(tx *gorm.DB) (err error) {
		if current, err = revision.GetCurrent(tx, userID); err != nil {
			return err
		}
		since, err := revision.ParseCursor(request.Params.Since, current)
		if err != nil {
			return err
		}
		if until = current; since == current {
			return nil
		}
		if until, err = findPageEnd(tx, userID, since, current, *request.Params.Limit); err != nil {
			return fmt.Errorf("find end of page: %w", err)
		}
		inPage := tx.Where("owner_id = ? AND revision > ? AND revision <= ?", userID, since, until).Order("revision").Session(&gorm.Session{})
		if err := combination.SelectWithChildren(inPage).Find(&records).Error; err != nil {
			return err
		}
		return inPage.Find(&schemes).Error
	})
	return api.ListChanges200JSONResponse{
		Items:      combination.ConvertRecords(records, userID),
		Schemes:    combination.ConvertSchemes(schemes),
		NextCursor: revision.FormatCursor(until),
		HasMore:    until < current,
		ServerTime: api.Instant{Time: database.Now()},
	}, err
}

// findPageEnd returns the last revision of a page that holds limit records and
// schemes together. Rows with one revision stay on one page, even past limit.
// The inner orders let PostgreSQL merge two index scans and stop at the page's end.
func findPageEnd(tx *gorm.DB, userID uuid.UUID, since, current int64, limit int) (int64, error) {
	var pageEnd []int64
	err := tx.Raw(`
		(SELECT revision FROM combinations WHERE owner_id = @user AND revision > @since ORDER BY revision)
		UNION ALL
		(SELECT revision FROM agitation_schemes WHERE owner_id = @user AND revision > @since ORDER BY revision)
		ORDER BY revision OFFSET @offset LIMIT 1`,
		sql.Named("user", userID), sql.Named("since", since), sql.Named("offset", limit-1)).Scan(&pageEnd).Error
	if err != nil || len(pageEnd) == 0 {
		return current, err
	}
	return pageEnd[0], nil
}
