package photo

import (
	"bytes"
	"context"
	"errors"
	"io"
	"log/slog"
	"runtime/debug"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/combination"
	"wetside/server/internal/jobs"
	"wetside/server/internal/photo/picture"
)

const (
	processJobType = "photo:process"
	sweepJobType   = "photo:sweep"
)

// RegisterJobs adds the processing job and the periodic sweep to worker.
func (s *Service) RegisterJobs(worker *jobs.Worker) {
	jobs.Handle(worker, processJobType, s.processPhoto)
	worker.Schedule(sweepJobType, sweepInterval, s.Sweep)
}

// processPhoto writes the served sizes and marks the photo ready, or failed if
// its original cannot be decoded. Any other error leaves it to a retry.
func (s *Service) processPhoto(ctx context.Context, objectID uuid.UUID) error {
	var photo storedPhoto
	query := selectUnprocessed(s.db.WithContext(ctx), objectID).Find(&photo)
	if query.Error != nil || query.RowsAffected == 0 {
		return query.Error
	}

	var result combination.Photo
	switch renditions, err := s.renderOriginal(ctx, objectID); {
	case errors.Is(err, picture.ErrCorrupt), errors.Is(err, errObjectMissing):
		slog.Warn("photo cannot be processed", "photo", photo.ID, "error", err)
		result = combination.Photo{Status: api.PhotoStatusFailed}
	case err != nil:
		return err
	default:
		if err := s.storeRenditions(ctx, objectID, renditions); err != nil {
			return err
		}
		result = combination.Photo{Status: api.PhotoStatusReady, Width: renditions.Width, Height: renditions.Height}
	}

	err := s.changeRecord(ctx, photo.CombinationID, func(tx *gorm.DB, _ combination.Record) error {
		if err := selectUnprocessed(tx, objectID).Updates(storedPhoto{Photo: result}).Error; err != nil {
			return err
		}
		return scheduleCleanup(tx, objectID, 0)
	})
	if errors.Is(err, combination.ErrNotFound) {
		return nil
	}
	return err
}

func selectUnprocessed(tx *gorm.DB, objectID uuid.UUID) *gorm.DB {
	return tx.Where("object_id = ? AND status = ?", objectID, api.PhotoStatusProcessing)
}

func (s *Service) renderOriginal(ctx context.Context, objectID uuid.UUID) (picture.Renditions, error) {
	s.renderMutex.Lock()
	defer s.renderMutex.Unlock()
	// The collector would otherwise let the next image add to this one's memory.
	defer debug.FreeOSMemory()

	content, _, err := s.store.openObject(ctx, buildObjectKey(objectID, sizeOriginal))
	if err != nil {
		return picture.Renditions{}, err
	}
	original, err := io.ReadAll(content)
	if err := errors.Join(err, content.Close()); err != nil {
		return picture.Renditions{}, err
	}
	return picture.Render(original)
}

func (s *Service) storeRenditions(ctx context.Context, objectID uuid.UUID, renditions picture.Renditions) error {
	if err := scheduleCleanup(s.db.WithContext(ctx), objectID, orphanDelay); err != nil {
		return err
	}
	return errors.Join(
		s.store.putObject(ctx, buildObjectKey(objectID, api.PhotoSizeDisplay), bytes.NewReader(renditions.Display)),
		s.store.putObject(ctx, buildObjectKey(objectID, api.PhotoSizeThumbnail), bytes.NewReader(renditions.Thumbnail)),
	)
}
