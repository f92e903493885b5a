package recordsync_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

type object = servertest.Object

func getTimeAgo(minutes int) time.Time {
	return time.Now().Add(-time.Duration(minutes) * time.Minute)
}

func putRecord(client servertest.Client, id uuid.UUID, overrides object) api.Combination {
	return servertest.Decode[api.Combination](client.Put(servertest.BuildRecordPath(id), client.NewRecordBody(overrides)))
}

func deleteRecord(client servertest.Client, id uuid.UUID, deletedAt time.Time) api.Combination {
	query := "?updatedAt=" + url.QueryEscape(deletedAt.Format(time.RFC3339Nano))
	return servertest.Decode[api.Combination](client.Delete(servertest.BuildRecordPath(id) + query))
}

func TestRecordIsReturnedAsItWasSent(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	id, schemeID := uuid.New(), ann.CreateScheme()
	record := `{
		"id": "` + id.String() + `", "ownerId": "` + ann.User.ID.String() + `", "source": "mine",
		"film": "Ektar <100>", "manufacturer": "Kodak", "format": "120", "applicableFormats": ["35mm", "120"],
		"ei": 100, "developer": "Cs41", "dilution": "", "process": "c41", "baseSeconds": 210, "baseTempC": 38.9,
		"temperatureCompensated": false, "agitationSchemeId": "` + schemeID.String() + `", "notes": "'; -- 🎞",
		"variations": [
			{"id": "ffffffff-0000-4000-8000-000000000001", "tempC": 35, "seconds": 345, "computed": false},
			{"id": "00000000-0000-4000-8000-000000000002", "tempC": 29.5, "seconds": 780, "computed": false}
		],
		"steps": [
			{"id": "ffffffff-0000-4000-8000-000000000003", "order": 1, "name": "Develop", "kind": "develop", "seconds": 210, "useAgitation": true},
			{"id": "00000000-0000-4000-8000-000000000004", "order": 2, "name": "Blix", "kind": "bleach", "seconds": 480, "useAgitation": false,
			 "agitationSchemeId": "` + schemeID.String() + `", "tempC": 24, "tempCMax": 40.5, "note": "Vent the tank"}
		],
		"shared": false, "ratingAvg": 0, "ratingCount": 0, "useCount": 0,
		"updatedAt": "2024-05-01T10:00:00.500Z", "deleted": false
	}`

	response := ann.Put(servertest.BuildRecordPath(id), []byte(record))

	assert.JSONEq(t, record, string(response.Body))
}

func TestOmittedFieldsTakeTheirDefaults(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	defaultSchemeID := server.CreateCatalogueRecord().AgitationSchemeID
	body := object{"film": "HP5", "ei": 400, "developer": "ID-11", "process": "bw", "baseSeconds": 780, "baseTempC": 20, "updatedAt": time.Now()}

	record := servertest.Decode[api.Combination](server.SignIn("Ann").Put(servertest.BuildRecordPath(uuid.New()), body))

	assert.Equal(t, defaultSchemeID, record.AgitationSchemeID)
	assert.True(t, record.TemperatureCompensated)
	require.Len(t, record.Steps, 1)
	assert.Equal(t, 780, record.Steps[0].Seconds)
}

func TestEditStoresEmptyValuesAndRemovesChildren(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	id := ann.CreateRecord(object{"notes": "Dense"}).ID

	putRecord(ann, id, object{"notes": "", "temperatureCompensated": false, "variations": []object{}})

	stored := ann.GetRecord(id)
	assert.Empty(t, stored.Notes)
	assert.False(t, stored.TemperatureCompensated)
	assert.Empty(t, stored.Variations)
}

func TestEarlierEditLosesAndReceivesTheWinner(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	winner := ann.CreateRecord(object{"notes": "later", "updatedAt": getTimeAgo(1)})

	assert.Equal(t, winner, putRecord(ann, winner.ID, object{"notes": "earlier", "updatedAt": getTimeAgo(2)}))
}

func TestFutureEditDoesNotBlockTheNextEdit(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	id := ann.CreateRecord(object{"updatedAt": time.Now().AddDate(1, 0, 0)}).ID

	assert.Equal(t, "next", putRecord(ann, id, object{"notes": "next"}).Notes)
}

func TestRetryDoesNotOverwriteALaterEdit(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	fromFastClock := object{"notes": "first", "updatedAt": time.Now().Add(time.Hour), "mutationId": uuid.New()}
	id := ann.CreateRecord(fromFastClock).ID
	putRecord(ann, id, object{"notes": "second"})

	assert.Equal(t, "second", putRecord(ann, id, fromFastClock).Notes)
}

func TestRejectedMutationCanBeRetried(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	path, schemeID := servertest.BuildRecordPath(ann.CreateRecord(nil).ID), uuid.New()
	body := ann.NewRecordBody(object{"agitationSchemeId": schemeID, "mutationId": uuid.New()})
	ann.Put(path, body).RequireError(http.StatusBadRequest)
	ann.Put("/agitation-schemes/"+schemeID.String(), servertest.NewSchemeBody(nil)).RequireSuccess()

	assert.Equal(t, schemeID, servertest.Decode[api.Combination](ann.Put(path, body)).AgitationSchemeID)
}

func TestTwentyConcurrentPutsOfOneNewIDLeaveOneRecord(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	path, body := servertest.BuildRecordPath(uuid.New()), ann.NewRecordBody(nil)

	servertest.RunConcurrently(20, func(int) { assert.Equal(t, http.StatusOK, ann.Put(path, body).Status) })

	records := ann.Pull("").Items
	require.Len(t, records, 1)
	assert.Len(t, records[0].Steps, 2)
}

func TestLatestOfConcurrentEditsOnTwoInstancesWins(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann, path := server.SignIn("Ann"), servertest.BuildRecordPath(uuid.New())
	phones := []servertest.Client{ann, ann.WithServer(server.StartPeer())}
	var bodies []object
	for index := range 10 {
		bodies = append(bodies, ann.NewRecordBody(object{"ei": 100 + index, "updatedAt": getTimeAgo(1 + index)}))
	}

	servertest.RunConcurrently(len(bodies), func(index int) { phones[index%2].Put(path, bodies[index]) })

	assert.Equal(t, 100, servertest.Decode[api.CombinationDetail](ann.Get(path)).Combination.Ei)
}

func TestLaterDeletionLeavesATombstoneWithoutChildren(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	id := ann.CreateSharedRecord(object{"updatedAt": getTimeAgo(2)}).ID

	tombstone := deleteRecord(ann, id, getTimeAgo(1))

	assert.True(t, tombstone.Deleted)
	assert.Empty(t, tombstone.Steps)
	assert.Empty(t, tombstone.Variations)
	assert.Empty(t, ann.ListCommunityIDs(""))
}

func TestEarlierDeletionLosesToAnEdit(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	record := ann.CreateRecord(object{"updatedAt": getTimeAgo(1)})

	assert.Equal(t, record, deleteRecord(ann, record.ID, getTimeAgo(2)))
}

func TestLaterEditRestoresADeletedRecordAsPrivate(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	id := ann.CreateSharedRecord(object{"updatedAt": getTimeAgo(3)}).ID
	deleteRecord(ann, id, getTimeAgo(2))

	restored := putRecord(ann, id, object{"updatedAt": getTimeAgo(1)})

	assert.False(t, restored.Deleted)
	assert.False(t, restored.Shared)
}

func TestDelayedCreationLosesToTheDeletionThatOvertookIt(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	id := uuid.New()
	deleteRecord(ann, id, getTimeAgo(1))

	assert.True(t, putRecord(ann, id, object{"updatedAt": getTimeAgo(2)}).Deleted)
}

func TestEditKeepsSharingAndRatings(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann := server.SignIn("Ann")
	id := ann.CreateSharedRecord(nil).ID
	server.SignIn("Bob").Rate(id, 4).RequireSuccess()

	edited := putRecord(ann, id, object{"shared": false, "ratingCount": 0})

	assert.True(t, edited.Shared)
	assert.Equal(t, 1, edited.RatingCount)
}
