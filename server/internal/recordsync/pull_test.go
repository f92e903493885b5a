package recordsync_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

func TestAnotherPhoneReceivesRecordsAndSchemes(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	record := server.SignIn("Ann").CreateRecord(nil)

	changes := server.SignIn("Ann").Pull("")

	assert.Equal(t, []api.Combination{record}, changes.Items)
	require.Len(t, changes.Schemes, 1)
	assert.Equal(t, record.AgitationSchemeID, changes.Schemes[0].ID)
}

func TestPullContainsNothingOfOtherOwners(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.CreateCatalogueRecord()
	server.SignIn("Ann").CreateSharedRecord(nil)
	bob := server.SignIn("Bob")
	own := bob.CreateRecord(nil)

	changes := bob.Pull("")

	assert.Equal(t, []api.Combination{own}, changes.Items)
	assert.Len(t, changes.Schemes, 1)
}

func TestEachChangeOfARecordReachesTheNextPull(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann, bob := server.SignIn("Ann"), server.SignIn("Bob")
	id := ann.CreateRecord(nil).ID
	ann.CreateRecord(nil)
	path := servertest.BuildRecordPath(id)

	for index, change := range []func() servertest.Response{
		func() servertest.Response { return ann.Put(path, ann.NewRecordBody(nil)) },
		func() servertest.Response { return ann.Post(path+"/share", nil) },
		func() servertest.Response { return bob.Rate(id, 5) },
		func() servertest.Response { return ann.Delete(path + "/share") },
		func() servertest.Response { return ann.Delete(path) },
	} {
		cursor := ann.Pull("").NextCursor
		change().RequireSuccess()

		assert.Equal(t, []uuid.UUID{id}, servertest.ListIDs(ann.Pull("since="+cursor).Items), "change %d", index)
	}
}

func TestPagesCoverEveryRowOnce(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	var expected, received []uuid.UUID
	for range 4 {
		record := ann.CreateRecord(nil)
		expected = append(expected, record.ID, record.AgitationSchemeID)
	}

	for page := (api.SyncChanges{HasMore: true}); page.HasMore; {
		page = ann.Pull("limit=3&since=" + page.NextCursor)
		assert.LessOrEqual(t, len(page.Items)+len(page.Schemes), 3)
		received = append(received, servertest.ListIDs(page.Items)...)
		for _, scheme := range page.Schemes {
			received = append(received, scheme.ID)
		}
	}

	assert.ElementsMatch(t, expected, received)
}

func TestRecordsThatChangeTogetherStayOnOnePage(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann, bob := server.SignIn("Ann"), server.SignIn("Bob")
	ids := []uuid.UUID{ann.CreateSharedRecord(nil).ID, ann.CreateSharedRecord(nil).ID}
	for _, id := range ids {
		bob.Rate(id, 5).RequireSuccess()
	}
	cursor := ann.Pull("").NextCursor

	bob.Delete("/me").RequireSuccess()

	assert.ElementsMatch(t, ids, servertest.ListIDs(ann.Pull("limit=1&since="+cursor).Items))
}

func TestPullsDuringWritesOnTwoInstancesMissNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann := server.SignIn("Ann")
	phones := []servertest.Client{ann, ann.WithServer(server.StartPeer())}
	body := ann.NewRecordBody(nil)
	written := make([]uuid.UUID, 40)
	finished := make(chan struct{})
	go func() {
		defer close(finished)
		servertest.RunConcurrently(4, func(writer int) {
			for index := writer; index < len(written); index += 4 {
				written[index] = uuid.New()
				phones[writer%2].Put(servertest.BuildRecordPath(written[index]), body)
			}
		})
	}()

	var received []uuid.UUID
	for cursor, isLastPull := "", false; !isLastPull; {
		select {
		case <-finished:
			isLastPull = true
		default:
		}
		changes := ann.Pull("since=" + cursor)
		cursor, received = changes.NextCursor, append(received, servertest.ListIDs(changes.Items)...)
	}

	assert.ElementsMatch(t, written, received)
}

func TestCursorBeyondTheServersRevisionIsRejected(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	assert.Equal(t, api.ErrorCodeInvalidCursor, ann.Get("/combinations?since=7").RequireError(http.StatusBadRequest).Code)
}
