package page_test

import (
	"html"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/catalogue"
	"wetside/server/internal/catalogue/importer"
	"wetside/server/internal/config"
	"wetside/server/internal/servertest"
)

func getText(client servertest.Client, path string) string {
	response := client.Get(path)
	response.RequireSuccess()
	return html.UnescapeString(string(response.Body))
}

func TestMembersRecipePage(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	author, visitor := server.SignIn("Ann"), server.NewAnonymousClient()

	t.Run("shows the times, the agitation and the author", func(t *testing.T) {
		text := getText(visitor.WithTest(t), "/c/"+author.CreateSharedRecord(nil).ID.String())
		for _, expected := range []string{"Ilford HP5 Plus in ID-11 1+1", "13:00", "68 °F", "11:05", "30 s at the start, then 10 s every minute", "Shared by Ann"} {
			assert.Contains(t, text, expected)
		}
	})

	t.Run("shows no scheme for a develop step without agitation", func(t *testing.T) {
		steps := []servertest.Object{servertest.NewStep(1, api.StepKindDevelop, servertest.Object{"useAgitation": false})}
		id := author.CreateSharedRecord(servertest.Object{"steps": steps}).ID
		assert.NotContains(t, getText(visitor.WithTest(t), "/c/"+id.String()), "every minute")
	})

	t.Run("links to the record in the app", func(t *testing.T) {
		id := author.CreateSharedRecord(nil).ID.String()
		assert.Contains(t, getText(visitor.WithTest(t), "/c/"+id), `href="wetside://combinations/`+id+`"`)
	})

	t.Run("shows a time from one hour with its hours", func(t *testing.T) {
		id := author.CreateSharedRecord(servertest.Object{"baseSeconds": 4500}).ID
		assert.Contains(t, getText(visitor.WithTest(t), "/c/"+id.String()), "1:15:00")
	})

	t.Run("shows markup as text", func(t *testing.T) {
		id := author.CreateSharedRecord(servertest.Object{"film": "<script>", "manufacturer": "", "notes": `"><script>`}).ID
		body := string(visitor.Get("/c/" + id.String()).Body)
		assert.Contains(t, body, "<h1>&lt;script&gt;</h1>")
		assert.NotContains(t, body, "<script>")
	})

	t.Run("is a 404 after unsharing, also for the author", func(t *testing.T) {
		id := author.CreateSharedRecord(nil).ID
		author.Delete(servertest.BuildRecordPath(id) + "/share").RequireSuccess()
		assert.Equal(t, http.StatusNotFound, author.Get("/c/"+id.String()).Status)
	})

	t.Run("is a 404 for an unknown or malformed id", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, visitor.Get("/c/"+uuid.NewString()).Status)
		assert.Equal(t, http.StatusNotFound, visitor.Get("/c/1234").Status)
	})
}

func TestCatalogueRecipePageShowsItsCautionAndSource(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	snapshot, err := importer.BuildEmbeddedSnapshot()
	require.NoError(t, err)
	snapshot.Items = slices.DeleteFunc(snapshot.Items, func(record api.Combination) bool {
		return record.Publication.Caution == nil || record.Manufacturer != "Kodak"
	})
	_, err = catalogue.Import(t.Context(), server.DB, snapshot)
	require.NoError(t, err)
	record := snapshot.Items[0]

	text := getText(server.NewAnonymousClient(), "/c/"+record.ID.String())

	assert.Contains(t, text, *record.Publication.Caution)
	assert.Contains(t, text, "Kodak, ")
}

func TestLegalPagesNameTheContactAddress(t *testing.T) {
	t.Parallel()
	visitor := servertest.Start(t).NewAnonymousClient()
	for _, path := range []string{"/privacy", "/terms", "/delete-account"} {
		assert.Contains(t, getText(visitor, path), "wetside@example.com", path)
	}
}

func TestCompressedPageEqualsThePlainOne(t *testing.T) {
	t.Parallel()
	gzipClient := servertest.Start(t).NewAnonymousClient()
	plainClient := gzipClient
	plainClient.Header = http.Header{"Accept-Encoding": {"identity"}}

	assert.Equal(t, getText(plainClient, "/delete-account"), getText(gzipClient, "/delete-account"))
}

func TestAppLinkFiles(t *testing.T) {
	t.Parallel()
	unconfigured := servertest.Start(t)
	visitor := unconfigured.StartPeer(func(settings *config.Config) {
		settings.AppLinks = config.AppLinks{AndroidCertificates: []string{"AA:BB"}, AppleTeamID: "TEAM123456"}
	}).NewAnonymousClient()

	t.Run("name the Android certificates", func(t *testing.T) {
		assert.JSONEq(t, `[{
			"relation": ["delegate_permission/common.handle_all_urls"],
			"target": {"namespace": "android_app", "package_name": "app.wetside", "sha256_cert_fingerprints": ["AA:BB"]}
		}]`, getText(visitor.WithTest(t), "/.well-known/assetlinks.json"))
	})

	t.Run("name the Apple team and the share path", func(t *testing.T) {
		assert.JSONEq(t,
			`{"applinks": {"details": [{"appIDs": ["TEAM123456.app.wetside"], "components": [{"/": "/c/*"}]}]}}`,
			getText(visitor.WithTest(t), "/.well-known/apple-app-site-association"))
	})

	t.Run("are absent without configuration", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, unconfigured.NewAnonymousClient().Get("/.well-known/assetlinks.json").Status)
	})
}
