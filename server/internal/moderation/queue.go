package moderation

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
	"wetside/server/internal/paging"
)

var queueOrder = paging.Order[report]{
	Column: "created_at", IsTime: true,
	GetKey: func(row report) (int64, uuid.UUID) { return row.CreatedAt.UnixMicro(), row.ID },
}

// ListReports returns one page of the queue. It does not name the reporters.
func (h Handler) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	var page paging.Page[report]
	err := database.ReadSnapshot(ctx, h.DB, func(tx *gorm.DB) (err error) {
		query := selectVisibleReports(tx).Preload("Combination", combination.SelectWithChildren)
		page, err = queueOrder.FindPage(query, request.Params.Cursor, *request.Params.Limit)
		return err
	})
	items := make([]api.Report, len(page.Rows))
	for index, row := range page.Rows {
		items[index] = api.Report{
			ID:          row.ID,
			Reason:      row.Reason,
			Comment:     row.Comment,
			PhotoID:     row.PhotoID,
			CreatedAt:   api.Instant{Time: row.CreatedAt},
			Combination: row.Combination.ToAPI(identity.FromContext(ctx).UserID),
		}
	}
	return api.ListReports200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

// DismissReport also succeeds when another curator has closed the report.
func (h Handler) DismissReport(ctx context.Context, request api.DismissReportRequestObject) (api.DismissReportResponseObject, error) {
	return api.DismissReport204Response{}, h.DB.WithContext(ctx).Where("id = ?", request.ID).Delete(&report{}).Error
}

// HideReportedRecord withdraws a record. Its owner keeps it as a private one.
func (h Handler) HideReportedRecord(ctx context.Context, request api.HideReportedRecordRequestObject) (api.HideReportedRecordResponseObject, error) {
	var record combination.Record
	err := database.Transact(ctx, h.DB, func(tx *gorm.DB) error {
		var found report
		err := tx.Where("id = ?", request.ID).Take(&found).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apierror.New(api.ErrorCodeNotFound, "report not found")
		}
		if err != nil {
			return err
		}
		if record, err = combination.Lock(tx, found.CombinationID); err != nil {
			return err
		}
		if err := combination.UpdateLocked(tx, record, map[string]any{"shared": false, "hidden": true}); err != nil {
			return err
		}
		return tx.Where("combination_id = ?", record.ID).Delete(&report{}).Error
	})
	if err != nil {
		return nil, err
	}
	h.Events.NotifyOwner(*record.OwnerID)
	if record.Shared {
		h.Events.AnnounceCommunityChange(record.ID)
	}
	return api.HideReportedRecord204Response{}, nil
}
