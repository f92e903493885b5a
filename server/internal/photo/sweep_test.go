package photo_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

func TestSweepDeletesTheOriginalOfAProcessedPhoto(t *testing.T) {
	f := newFixture(t)
	f.addProcessedPhoto(f.newJPEG())

	require.NoError(t, f.sweep())

	keys := f.listObjectKeys()
	require.Len(t, keys, 2)
	assert.Contains(t, keys[0], "display")
	assert.Contains(t, keys[1], "thumbnail")
}

func TestSweepDeletesObjectsAfterADeletionWhileTheStoreWasDown(t *testing.T) {
	for name, buildPath := range map[string]func(f *fixture, photoID uuid.UUID) string{
		"photo":   (*fixture).buildPhotoPath,
		"record":  func(f *fixture, _ uuid.UUID) string { return servertest.BuildRecordPath(f.recordID) },
		"account": func(*fixture, uuid.UUID) string { return "/me" },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			stored := f.addProcessedPhoto(f.newJPEG())
			f.isStoreDown.Store(true)
			f.author.Delete(buildPath(f, stored.ID)).RequireSuccess()
			require.Error(t, f.sweep())
			f.isStoreDown.Store(false)

			require.NoError(t, f.sweep())

			assert.Empty(t, f.listObjectKeys())
		})
	}
}

func TestSweepKeepsANewPhotoThatReusesADeletedID(t *testing.T) {
	f := newFixture(t)
	deleted := f.addProcessedPhoto(f.newJPEG())
	f.author.Delete(f.buildPhotoPath(deleted.ID)).RequireSuccess()
	f.upload(f.author, deleted.ID, f.newJPEG()).RequireSuccess()
	stored := f.waitUntilProcessed()

	require.NoError(t, f.sweep())

	f.visitor.Get(stored.DisplayPath).RequireSuccess()
}

func TestSweepDeletesAnOriginalThatNoPhotoReferences(t *testing.T) {
	f := newFixture(t)
	photoID := uuid.New()
	f.upload(f.author, photoID, f.newJPEG()).RequireSuccess()
	// The id is taken, which the upload finds only after storing its original.
	f.recordID = f.author.CreateSharedRecord(nil).ID
	f.upload(f.author, photoID, f.newJPEG())
	require.Len(t, f.listObjectKeys(), 2)
	require.NoError(t, f.server.DB.Exec(`UPDATE photo_cleanups SET due_at = now()`).Error)

	require.NoError(t, f.sweep())

	assert.Len(t, f.listObjectKeys(), 1)
}

func TestSweepProcessesAPhotoWhoseJobWasLost(t *testing.T) {
	f := newFixture(t)
	f.upload(f.author, uuid.New(), f.newJPEG()).RequireSuccess()
	require.NoError(t, f.server.DB.Exec(`UPDATE photos SET created_at = now() - interval '2 minutes'`).Error)

	require.NoError(t, f.sweep())

	assert.Equal(t, api.PhotoStatusReady, f.author.GetRecord(f.recordID).Photos[0].Status)
}
