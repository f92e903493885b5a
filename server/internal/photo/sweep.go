package photo

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/database"
)

const (
	sweepInterval = 30 * time.Second
	// lostJobAge is the age at which the sweep processes a photo itself.
	lostJobAge = time.Minute
	// orphanDelay is the delay of the cleanup that precedes every write to the
	// store. If the writer crashes, or the photo is deleted meanwhile, that
	// cleanup removes the object. It exceeds the duration of any writer.
	orphanDelay = time.Hour

	lostJobBatchSize = 10
	cleanupBatchSize = 1000
)

// cleanup is a due row of photo_cleanups with the status of its photo.
type cleanup struct {
	ID       int64
	ObjectID uuid.UUID
	// Status is nil when no photo has ObjectID.
	Status *api.PhotoStatus
}

// Sweep does the work that PostgreSQL records as pending, so neither a lost job
// nor an outage of the object store loses any of it.
func (s *Service) Sweep(ctx context.Context) error {
	return errors.Join(s.processLostJobs(ctx), s.runCleanups(ctx))
}

func scheduleCleanup(tx *gorm.DB, objectID uuid.UUID, delay time.Duration) error {
	return tx.Exec(`INSERT INTO photo_cleanups (object_id, due_at) VALUES (?, now() + make_interval(secs => ?))`, objectID, delay.Seconds()).Error
}

func (s *Service) processLostJobs(ctx context.Context) error {
	var objectIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&storedPhoto{}).
		Where("status = ? AND created_at < ?", api.PhotoStatusProcessing, database.Now().Add(-lostJobAge)).
		Order("created_at").Limit(lostJobBatchSize).Pluck("object_id", &objectIDs).Error
	for _, objectID := range objectIDs {
		err = errors.Join(err, s.processPhoto(ctx, objectID))
	}
	return err
}

func (s *Service) runCleanups(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var cleanups []cleanup
	err := db.Raw(`
		SELECT photo_cleanups.id, object_id, status FROM photo_cleanups LEFT JOIN photos USING (object_id)
		WHERE due_at <= now() ORDER BY due_at LIMIT ?`, cleanupBatchSize).Scan(&cleanups).Error
	if err != nil {
		return err
	}
	for _, due := range cleanups {
		for _, size := range due.listUnusedSizes() {
			if err := s.store.deleteObject(ctx, buildObjectKey(due.ObjectID, size)); err != nil {
				return err
			}
		}
		if err := db.Exec(`DELETE FROM photo_cleanups WHERE id = ?`, due.ID).Error; err != nil {
			return err
		}
	}
	return nil
}

func (c cleanup) listUnusedSizes() []api.PhotoSize {
	switch {
	case c.Status == nil || *c.Status == api.PhotoStatusFailed:
		return []api.PhotoSize{sizeOriginal, api.PhotoSizeDisplay, api.PhotoSizeThumbnail}
	case *c.Status == api.PhotoStatusReady:
		return []api.PhotoSize{sizeOriginal}
	default:
		return nil
	}
}
