package catalogue_test

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/catalogue"
	"wetside/server/internal/catalogue/importer"
	"wetside/server/internal/servertest"
)

const curatedSeconds = 444

// fixture is a server that has imported snapshot, and a phone that holds cursor.
type fixture struct {
	t        *testing.T
	server   *servertest.Server
	phone    servertest.Client
	snapshot importer.Snapshot
	cursor   string
}

// newFixture imports the first recordCount records, or all with -1.
func newFixture(t *testing.T, recordCount int) *fixture {
	t.Helper()
	t.Parallel()
	snapshot, err := importer.BuildEmbeddedSnapshot()
	require.NoError(t, err)
	if recordCount >= 0 {
		snapshot.Items = snapshot.Items[:recordCount]
	}
	server := servertest.Start(t)
	f := &fixture{t: t, server: server, phone: server.NewAnonymousClient(), snapshot: snapshot}
	f.importSnapshot()
	f.cursor = f.downloadAll().NextCursor
	return f
}

func (f *fixture) importSnapshot() catalogue.ImportResult {
	f.t.Helper()
	result, err := catalogue.Import(f.t.Context(), f.server.DB, f.snapshot)
	require.NoError(f.t, err)
	return result
}

func (f *fixture) downloadAll() api.CatalogueChanges {
	f.t.Helper()
	return servertest.Decode[api.CatalogueChanges](f.phone.Get("/catalogue"))
}

func (f *fixture) pullDelta() api.CatalogueChanges {
	f.t.Helper()
	changes := servertest.Decode[api.CatalogueChanges](f.phone.Get("/catalogue?since=" + f.cursor))
	f.cursor = changes.NextCursor
	return changes
}

// editFirstRecord sends curatedSeconds as a curator's time for the first record.
func (f *fixture) editFirstRecord() uuid.UUID {
	f.t.Helper()
	record := f.snapshot.Items[0]
	record.BaseSeconds = curatedSeconds
	f.server.SignInCurator("Cleo").Put(buildPath(record.ID), record).RequireSuccess()
	return record.ID
}

func buildPath(id uuid.UUID) string { return "/catalogue/" + id.String() }

func TestDownloadEqualsTheBundledSnapshot(t *testing.T) {
	f := newFixture(t, -1)

	changes := f.downloadAll()

	assert.Equal(t, f.snapshot, importer.Snapshot{Items: changes.Items, Reference: *changes.Reference})
}

func TestDownloadIsGzippedToUnder300KB(t *testing.T) {
	f := newFixture(t, -1)
	f.phone.Header = http.Header{"Accept-Encoding": {"gzip"}}

	response := f.phone.Get("/catalogue")

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.Less(t, len(response.Body), 300_000)
	reader, err := gzip.NewReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.True(t, json.Valid(content))
}

func TestDownloadIsPlainForAClientWithoutGzip(t *testing.T) {
	f := newFixture(t, 3)
	f.phone.Header = http.Header{"Accept-Encoding": {"identity"}}

	assert.Len(t, f.downloadAll().Items, 3)
}

func TestDownloadIsRefusedBeforeTheFirstImport(t *testing.T) {
	t.Parallel()
	servertest.Start(t).NewAnonymousClient().Get("/catalogue").RequireError(http.StatusServiceUnavailable)
}

func TestDownloadShowsAnEditMadeOnAnotherInstance(t *testing.T) {
	f := newFixture(t, 3)
	f.server = f.server.StartPeer()

	f.editFirstRecord()

	assert.Equal(t, curatedSeconds, f.downloadAll().Items[0].BaseSeconds)
}

func TestDownloadShowsANewRatingWithoutReorderingTheRecords(t *testing.T) {
	f := newFixture(t, 3)
	expected := f.downloadAll().Items
	expected[1].RatingAvg, expected[1].RatingCount = 4, 1

	f.server.SignIn("Ann").Rate(expected[1].ID, 4).RequireSuccess()

	assert.Equal(t, expected, f.downloadAll().Items)
}

func TestDownloadOmitsMembersRecords(t *testing.T) {
	f := newFixture(t, 3)
	f.server.SignIn("Ann").CreateSharedRecord(nil)
	f.editFirstRecord()

	assert.Len(t, f.downloadAll().Items, 3)
}

func TestUnknownCursorIsRefused(t *testing.T) {
	f := newFixture(t, 3)

	failure := f.phone.Get("/catalogue?since=999").RequireError(http.StatusBadRequest)

	assert.Equal(t, api.ErrorCodeInvalidCursor, failure.Code)
}

func TestRepeatedImportLeavesTheDeltaEmpty(t *testing.T) {
	f := newFixture(t, 3)

	assert.Zero(t, f.importSnapshot())

	expected := `{"items": [], "deletedIds": [], "nextCursor": "` + f.cursor + `"}`
	assert.JSONEq(t, expected, string(f.phone.Get("/catalogue?since="+f.cursor).Body))
}

func TestCorrectedTimeIsTheOnlyItemOfTheDelta(t *testing.T) {
	f := newFixture(t, 3)
	f.snapshot.Items[1].BaseSeconds = 555
	f.importSnapshot()

	changes := f.pullDelta()

	require.Len(t, changes.Items, 1)
	assert.Equal(t, 555, changes.Items[0].BaseSeconds)
	assert.Nil(t, changes.Reference)
}

func TestCorrectedTimeKeepsItsRatings(t *testing.T) {
	f := newFixture(t, 3)
	f.server.SignIn("Ann").Rate(f.snapshot.Items[0].ID, 4).RequireSuccess()
	f.snapshot.Items[0].BaseSeconds = 555

	f.importSnapshot()

	assert.Equal(t, 1, f.downloadAll().Items[0].RatingCount)
}

func TestChangedReferenceIsInTheDelta(t *testing.T) {
	f := newFixture(t, 3)
	f.snapshot.Reference.Films[0].Aliases = []string{"New alias"}
	f.importSnapshot()

	assert.Equal(t, &f.snapshot.Reference, f.pullDelta().Reference)
}

func TestSchemeThatLeftTheTablesIsKept(t *testing.T) {
	f := newFixture(t, 3)
	removed := f.snapshot.Reference.Schemes[0]
	f.snapshot.Reference.Schemes = f.snapshot.Reference.Schemes[1:]

	f.importSnapshot()

	assert.Contains(t, f.downloadAll().Reference.Schemes, removed)
}

func TestRecordThatLeftTheTablesIsRetiredOnce(t *testing.T) {
	f := newFixture(t, 3)
	removedID := f.snapshot.Items[0].ID
	f.snapshot.Items = f.snapshot.Items[1:]

	f.importSnapshot()

	assert.Equal(t, []uuid.UUID{removedID}, f.pullDelta().DeletedIds)
	assert.Zero(t, f.importSnapshot())
}

func TestRecordThatReturnsToTheTablesIsRestored(t *testing.T) {
	f := newFixture(t, 3)
	allItems := f.snapshot.Items
	f.snapshot.Items = allItems[1:]
	f.importSnapshot()
	f.snapshot.Items = allItems

	f.importSnapshot()

	assert.Len(t, f.downloadAll().Items, 3)
}

func TestImportKeepsACuratorsEdit(t *testing.T) {
	f := newFixture(t, 3)
	id := f.editFirstRecord()
	f.snapshot.Items[0].BaseSeconds = 555

	assert.Equal(t, catalogue.ImportResult{SkippedCount: 1}, f.importSnapshot())

	assert.Equal(t, curatedSeconds, f.phone.GetRecord(id).BaseSeconds)
}

func TestImportDoesNotRestoreWhatACuratorRetired(t *testing.T) {
	f := newFixture(t, 3)
	id := f.snapshot.Items[0].ID
	f.server.SignInCurator("Cleo").Delete(buildPath(id)).RequireSuccess()
	f.snapshot.Items[0].BaseSeconds = 555

	f.importSnapshot()

	changes := f.pullDelta()
	assert.Empty(t, changes.Items)
	assert.Equal(t, []uuid.UUID{id}, changes.DeletedIds)
}

func TestCuratorsAdditionSurvivesAnImportAndIsNotAMakers(t *testing.T) {
	f := newFixture(t, 3)
	body := servertest.Object{"film": "HP5 Plus", "ei": 400, "developer": "Caffenol", "process": "bw", "baseSeconds": 900, "baseTempC": 20}
	f.server.SignInCurator("Cleo").Put(buildPath(uuid.New()), body).RequireSuccess()

	f.importSnapshot()

	items := f.pullDelta().Items
	require.Len(t, items, 1)
	assert.False(t, items[0].Publication.ByManufacturer)
}

func TestCuratorsEditRestoresARetiredRecord(t *testing.T) {
	f := newFixture(t, 3)
	f.server.SignInCurator("Cleo").Delete(buildPath(f.snapshot.Items[0].ID)).RequireSuccess()

	id := f.editFirstRecord()

	assert.Equal(t, []uuid.UUID{id}, servertest.ListIDs(f.pullDelta().Items))
}

func TestCuratorCanSaveAnImportedRecordOfEveryDeveloper(t *testing.T) {
	f := newFixture(t, -1)
	curator := f.server.SignInCurator("Cleo")
	for _, developer := range f.snapshot.Reference.Developers {
		index := slices.IndexFunc(f.snapshot.Items, func(record api.Combination) bool { return record.Developer == developer.Name })
		require.GreaterOrEqual(t, index, 0, developer.Name)
		expected := f.snapshot.Items[index]

		stored := servertest.Decode[api.Combination](curator.Put(buildPath(expected.ID), expected))

		expected.UpdatedAt = stored.UpdatedAt
		assert.Equal(t, expected, stored)
	}
}

func TestCuratorCannotEditOrRetireAMembersRecord(t *testing.T) {
	f := newFixture(t, 3)
	path := buildPath(f.server.SignIn("Ann").CreateSharedRecord(nil).ID)
	curator := f.server.SignInCurator("Cleo")

	curator.Put(path, f.snapshot.Items[0]).RequireError(http.StatusForbidden)
	curator.Delete(path).RequireError(http.StatusForbidden)
}

func TestCuratorsEditIsAnnounced(t *testing.T) {
	f := newFixture(t, 3)
	f.server.WaitForSubscriptions(1)
	stream := f.phone.OpenEvents()

	f.editFirstRecord()

	assert.Contains(t, stream.ReadUntil(api.EventTypeCatalogue), api.Event{Type: api.EventTypeCatalogue})
}

func TestRetiringAnUnknownRecordSucceeds(t *testing.T) {
	f := newFixture(t, 3)

	f.server.SignInCurator("Cleo").Delete(buildPath(uuid.New())).RequireSuccess()
}
