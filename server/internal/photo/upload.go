package photo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/jobs"
	"wetside/server/internal/photo/picture"
)

const maxPhotoCount = 4

var (
	errNotShared    = apierror.New(api.ErrorCodeNotShared, "only a shared record can have photos")
	errLimitReached = apierror.New(api.ErrorCodeLimitReached, fmt.Sprintf("record already has %d photos", maxPhotoCount))
)

var errorCodeByRefusal = map[error]api.ErrorCode{
	picture.ErrUnsupported: api.ErrorCodeUnsupportedImage,
	picture.ErrCorrupt:     api.ErrorCodeCorruptImage,
	picture.ErrTooLarge:    api.ErrorCodeImageTooLarge,
}

// UploadPhoto stores the original and queues its processing. A repeated photoId
// returns the stored photo, or replaces it if its processing failed.
func (s *Service) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	// A file keeps slow and concurrent uploads out of memory.
	file, err := os.CreateTemp("", "wetside-upload-")
	if err != nil {
		return nil, err
	}
	defer func() { _ = errors.Join(file.Close(), os.Remove(file.Name())) }()

	// The body is read first: a client that is still sending misses a refusal.
	if err := copyFilePart(file, request.Body); err != nil {
		return nil, err
	}
	photo, err := s.addPhoto(ctx, request.ID, request.PhotoID, file)
	if err != nil {
		return nil, err
	}
	return api.UploadPhoto202JSONResponse(photo.ToAPI()), nil
}

func (s *Service) addPhoto(ctx context.Context, combinationID, photoID uuid.UUID, file *os.File) (combination.Photo, error) {
	// This check saves storing a refused file. It is repeated under the lock.
	db := s.db.WithContext(ctx)
	record, err := combination.GetWithoutChildren(db, combinationID)
	if err != nil {
		return combination.Photo{}, err
	}
	if _, err := checkUpload(ctx, db, record, photoID); err != nil {
		return combination.Photo{}, err
	}
	objectID, err := s.storeOriginal(ctx, file)
	if err != nil {
		return combination.Photo{}, err
	}

	photo := combination.Photo{ID: photoID, CombinationID: combinationID, Status: api.PhotoStatusProcessing, CreatedAt: database.Now()}
	err = s.changeRecord(ctx, combinationID, func(tx *gorm.DB, record combination.Record) error {
		existing, err := checkUpload(ctx, tx, record, photoID)
		if err != nil {
			return err
		}
		if existing != nil && existing.Status != api.PhotoStatusFailed {
			photo = *existing
			return nil
		}
		return insertPhoto(tx, storedPhoto{Photo: photo, ObjectID: objectID})
	})
	if err != nil {
		return combination.Photo{}, err
	}
	if err := s.jobs.Enqueue(ctx, jobs.Job{Type: processJobType, Payload: objectID}); err != nil {
		slog.Warn("photo is left to the next sweep", "photo", photoID, "error", err)
	}
	return photo, nil
}

// checkUpload returns the record's photo with photoID, if there is one.
func checkUpload(ctx context.Context, tx *gorm.DB, record combination.Record, photoID uuid.UUID) (*combination.Photo, error) {
	if err := checkOwner(ctx, record); err != nil {
		return nil, err
	}
	if !record.Shared {
		return nil, errNotShared
	}
	var photos []combination.Photo
	if err := tx.Where("combination_id = ?", record.ID).Find(&photos).Error; err != nil {
		return nil, err
	}
	if index := slices.IndexFunc(photos, func(photo combination.Photo) bool { return photo.ID == photoID }); index >= 0 {
		return &photos[index], nil
	}
	if len(photos) >= maxPhotoCount {
		return nil, errLimitReached
	}
	return nil, nil
}

func (s *Service) storeOriginal(ctx context.Context, file *os.File) (uuid.UUID, error) {
	if err := picture.Validate(file); err != nil {
		if code, isRefusal := errorCodeByRefusal[err]; isRefusal {
			return uuid.Nil, apierror.New(code, err.Error())
		}
		return uuid.Nil, err
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return uuid.Nil, err
	}
	objectID := uuid.New()
	if err := scheduleCleanup(s.db.WithContext(ctx), objectID, orphanDelay); err != nil {
		return uuid.Nil, err
	}
	return objectID, s.store.putObject(ctx, buildObjectKey(objectID, sizeOriginal), file)
}

// insertPhoto replaces a photo of the same record and refuses the id of another
// record's photo.
func insertPhoto(tx *gorm.DB, photo storedPhoto) error {
	if err := tx.Where("id = ? AND combination_id = ?", photo.ID, photo.CombinationID).Delete(&storedPhoto{}).Error; err != nil {
		return err
	}
	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&photo)
	if insert.Error == nil && insert.RowsAffected == 0 {
		return combination.ErrNotOwner
	}
	return insert.Error
}
