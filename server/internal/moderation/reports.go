// Package moderation lets members report records and block authors, and lets
// curators act on the reports.
package moderation

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/combination"
	"wetside/server/internal/events"
	"wetside/server/internal/identity"
	"wetside/server/internal/jobs"
	"wetside/server/internal/ratelimit"
)

// Handler serves the operations tagged moderation.
type Handler struct {
	DB            *gorm.DB
	Events        *events.Bus
	Jobs          *jobs.Queue
	ReportLimiter ratelimit.Limiter
}

type report struct {
	ID            uuid.UUID
	CombinationID uuid.UUID
	UserID        uuid.UUID
	PhotoID       *uuid.UUID
	Reason        api.ReportReason
	Comment       string
	Mailed        bool
	CreatedAt     time.Time

	Combination combination.Record
}

// CreateReport adds a record to the curators' queue.
func (h Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	created := report{
		ID:            uuid.New(),
		CombinationID: request.ID,
		UserID:        identity.FromContext(ctx).UserID,
		PhotoID:       request.Body.PhotoID,
		Reason:        request.Body.Reason,
		Comment:       request.Body.Comment,
	}
	db := h.DB.WithContext(ctx)
	if err := checkReportable(db, created); err != nil {
		return nil, err
	}
	if err := h.ReportLimiter.EnforceIfAvailable(ctx, created.UserID.String()); err != nil {
		return nil, err
	}
	err := db.Omit(clause.Associations).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "combination_id"}, {Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"photo_id", "reason", "comment"}),
	}).Create(&created).Error
	if err != nil {
		return nil, fmt.Errorf("save report: %w", err)
	}
	if err := h.Jobs.Enqueue(ctx, jobs.Job{Type: NotifyJobType}); err != nil {
		slog.Warn("report notice waits for the scheduled job", "error", err)
	}
	return api.CreateReport204Response{}, nil
}

func checkReportable(db *gorm.DB, candidate report) error {
	record, err := combination.Get(db, candidate.CombinationID)
	isReportedPhoto := func(photo combination.Photo) bool { return photo.ID == *candidate.PhotoID }
	switch {
	case err != nil:
		return err
	case !record.Shared:
		return combination.ErrNotFound
	case record.IsOwnedBy(candidate.UserID):
		return apierror.New(api.ErrorCodeOwnRecord, "a user cannot report an own record")
	case candidate.PhotoID != nil && !slices.ContainsFunc(record.Photos, isReportedPhoto):
		return apierror.NewInvalid(apierror.Fields{"photoId": api.FieldErrorCodeInvalid})
	}
	return nil
}

// selectVisibleReports leaves out the reports of records that have become private, which
// curators must not see. They return if the record is shared again.
func selectVisibleReports(query *gorm.DB) *gorm.DB {
	return query.Where("EXISTS (SELECT FROM combinations WHERE combinations.id = combination_id AND shared)")
}
