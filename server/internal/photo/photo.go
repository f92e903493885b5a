// Package photo accepts, processes, serves and deletes the sample photos of
// shared records.
package photo

import (
	"context"
	"errors"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/combination"
	"wetside/server/internal/config"
	"wetside/server/internal/database"
	"wetside/server/internal/events"
	"wetside/server/internal/identity"
	"wetside/server/internal/jobs"
)

// sizeOriginal names the uploaded file. It is not in the API's enumeration, so
// no request can ask for it.
const sizeOriginal api.PhotoSize = "original"

// cacheControl keeps photos out of shared caches, because unsharing hides them.
const cacheControl = "private, max-age=3600"

var errPhotoNotFound = apierror.New(api.ErrorCodeNotFound, "photo not found")

// storedPhoto is a row of the table photos.
type storedPhoto struct {
	combination.Photo
	ObjectID uuid.UUID
}

func (storedPhoto) TableName() string { return "photos" }

func buildObjectKey(objectID uuid.UUID, size api.PhotoSize) string {
	return fmt.Sprintf("photos/%s-%s", objectID, size)
}

// Service serves the photo routes and runs the photo jobs.
type Service struct {
	db     *gorm.DB
	store  objectStore
	jobs   *jobs.Queue
	events *events.Bus
	// renderMutex limits a worker's memory to one decoded image.
	renderMutex sync.Mutex
}

// NewService returns a service that keeps its objects in the bucket of settings.
func NewService(db *gorm.DB, settings config.Storage, queue *jobs.Queue, bus *events.Bus) *Service {
	return &Service{
		db:     db,
		store:  objectStore{client: NewS3Client(settings), bucket: settings.Bucket},
		jobs:   queue,
		events: bus,
	}
}

// DownloadPhoto streams a processed photo while its record is shared.
func (s *Service) DownloadPhoto(ctx context.Context, request api.DownloadPhotoRequestObject) (api.DownloadPhotoResponseObject, error) {
	var objectIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		SELECT object_id FROM photos JOIN combinations ON combinations.id = combination_id
		WHERE photos.id = ? AND status = ? AND shared`, request.PhotoID, api.PhotoStatusReady).Scan(&objectIDs).Error
	if err != nil {
		return nil, err
	}
	if len(objectIDs) == 0 {
		return nil, errPhotoNotFound
	}
	content, length, err := s.store.openObject(ctx, buildObjectKey(objectIDs[0], request.Size))
	if errors.Is(err, errObjectMissing) {
		return nil, errPhotoNotFound
	}
	if err != nil {
		return nil, err
	}
	return api.DownloadPhoto200ImageJpegResponse{
		Body:          content,
		ContentLength: length,
		Headers:       api.DownloadPhoto200ResponseHeaders{CacheControl: cacheControl},
	}, nil
}

// DeletePhoto removes a photo of the caller's record. An unknown photoId
// succeeds. A database trigger schedules the deletion of the objects.
func (s *Service) DeletePhoto(ctx context.Context, request api.DeletePhotoRequestObject) (api.DeletePhotoResponseObject, error) {
	err := s.changeRecord(ctx, request.ID, func(tx *gorm.DB, record combination.Record) error {
		if err := checkOwner(ctx, record); err != nil {
			return err
		}
		return tx.Where("id = ? AND combination_id = ?", request.PhotoID, record.ID).Delete(&storedPhoto{}).Error
	})
	return api.DeletePhoto204Response{}, err
}

// changeRecord runs write while the record is locked, then tells the phones
// that show it.
func (s *Service) changeRecord(ctx context.Context, id uuid.UUID, write func(*gorm.DB, combination.Record) error) error {
	var record combination.Record
	err := database.Transact(ctx, s.db, func(tx *gorm.DB) (err error) {
		if record, err = combination.MarkChanged(tx, id); err != nil {
			return err
		}
		return write(tx, record)
	})
	if err != nil {
		return err
	}
	s.events.NotifyOwner(*record.OwnerID)
	if record.Shared {
		s.events.AnnounceCommunityChange(id)
	}
	return nil
}

func checkOwner(ctx context.Context, record combination.Record) error {
	switch {
	case record.IsOwnedBy(identity.FromContext(ctx).UserID) && !record.Deleted:
		return nil
	case record.IsPublic():
		return combination.ErrNotOwner
	default:
		return combination.ErrNotFound
	}
}
