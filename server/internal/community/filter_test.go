package community_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/internal/catalogue"
	"wetside/server/internal/catalogue/importer"
	"wetside/server/internal/servertest"
)

func TestFiltersMatchEverySpellingOfAProduct(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	byName := ann.CreateSharedRecord(object{"film": "HP5 Plus", "developer": "Rodinal"}).ID
	byAlias := ann.CreateSharedRecord(object{"film": "hp5+", "developer": "Adonal"}).ID
	withManufacturer := ann.CreateSharedRecord(object{"film": "Ilford HP5", "developer": "Kodak D76"}).ID
	unknown := ann.CreateSharedRecord(object{"film": "HP5 Cine", "developer": "Home brew"}).ID

	for query, expected := range map[string][]uuid.UUID{
		"film=HP5+Plus":      {byName, byAlias, withManufacturer},
		"film=hp5":           {byName, byAlias, withManufacturer},
		"film=hp5cine":       {unknown},
		"developer=Rodinal":  {byName, byAlias},
		"developer=D-76":     {withManufacturer},
		"developer=homebrew": {unknown},
	} {
		assert.ElementsMatch(t, expected, ann.ListCommunityIDs(query), query)
	}
}

func TestImportAppliesAliasesToTheFilterKeysOfStoredRecords(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann := server.SignIn("Ann")
	id := ann.CreateSharedRecord(object{"film": "HP5", "developer": "Adonal"}).ID
	setColumns(t, server, id, object{"film_key": "hp5", "developer_key": "adonal"})
	snapshot, err := importer.BuildEmbeddedSnapshot()
	require.NoError(t, err)
	snapshot.Items = nil

	_, err = catalogue.Import(t.Context(), server.DB, snapshot)

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{id}, ann.ListCommunityIDs("film=HP5+Plus&developer=Rodinal"))
}
