package moderation

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wetside/server/internal/account"
	"wetside/server/internal/combination"
	"wetside/server/internal/jobs"
	"wetside/server/internal/mail"
)

const (
	// NotifyJobType is the job that runs NotifyCurators.
	NotifyJobType = "moderation:notify"
	// NotifyInterval bounds the delay of a report made while Redis was down.
	NotifyInterval = 5 * time.Minute

	maxReportsPerMail = 50
)

// NotifyCurators queues a mail to each curator about the reports not yet mailed.
func NotifyCurators(ctx context.Context, db *gorm.DB, queue *jobs.Queue) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var pending []report
		err := selectVisibleReports(tx).Where("NOT mailed").Order("created_at").Limit(maxReportsPerMail).
			Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
			Preload("Combination", combination.SelectWithChildren).Find(&pending).Error
		if err != nil || len(pending) == 0 {
			return err
		}
		var addresses []string
		if err := tx.Model(&account.User{}).Where("is_curator").Pluck("email", &addresses).Error; err != nil {
			return err
		}
		for _, address := range addresses {
			if err := queue.Enqueue(ctx, jobs.Job{Type: mail.JobType, Payload: composeReportMail(address, pending)}); err != nil {
				return err
			}
		}
		ids := make([]uuid.UUID, len(pending))
		for index, row := range pending {
			ids[index] = row.ID
		}
		return tx.Model(&report{}).Where("id IN ?", ids).Update("mailed", true).Error
	})
}

// composeReportMail quotes users' text and keeps it out of the headers.
func composeReportMail(address string, reports []report) mail.Message {
	lines := []string{"Members reported these shared combinations. To dismiss a report or hide a combination, open Catalogue admin in Wetside."}
	for _, row := range reports {
		lines = append(lines, "", fmt.Sprintf("%q in %q", row.Combination.Film, row.Combination.Developer), "Reason: "+string(row.Reason))
		if row.PhotoID != nil {
			lines = append(lines, "The report is about a photo.")
		}
		if row.Comment != "" {
			lines = append(lines, fmt.Sprintf("Comment: %q", row.Comment))
		}
	}
	return mail.Message{To: address, Subject: "Wetside: a report needs your review", Body: strings.Join(lines, "\n") + "\n"}
}
