package community_test

import (
	"net/http"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

type object = servertest.Object

func setColumns(t *testing.T, server *servertest.Server, id uuid.UUID, columns object) {
	require.NoError(t, server.DB.Table("combinations").Where("id = ?", id).Updates(columns).Error)
}

func TestSharedRecordIsListedWithItsAuthorAndScheme(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	expected := server.SignIn("Ann").CreateSharedRecord(nil)
	expected.Source, expected.AuthorName = api.SourceCommunity, new("Ann")

	page := servertest.Decode[api.CommunityPage](server.NewAnonymousClient().Get("/community"))

	assert.Equal(t, []api.Combination{expected}, page.Items)
	require.Len(t, page.Schemes, 1)
	assert.Equal(t, expected.AgitationSchemeID, page.Schemes[0].ID)
}

func TestPrivateAndCatalogueRecordsAreNotListed(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.CreateCatalogueRecord()
	ann := server.SignIn("Ann")
	ann.CreateRecord(nil)

	assert.JSONEq(t, `{"items": [], "schemes": []}`, string(ann.Get("/community").Body))
}

func TestEachSortOrdersByItsOwnKey(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann := server.SignIn("Ann")
	fortyVotes, oneVote, lowVotes := ann.CreateSharedRecord(nil).ID, ann.CreateSharedRecord(nil).ID, ann.CreateSharedRecord(nil).ID
	setColumns(t, server, fortyVotes, object{"rating_sum": 192, "rating_count": 40, "use_count": 2})
	setColumns(t, server, oneVote, object{"rating_sum": 5, "rating_count": 1, "use_count": 3})
	setColumns(t, server, lowVotes, object{"rating_sum": 200, "rating_count": 100, "use_count": 1})

	assert.Equal(t, []uuid.UUID{fortyVotes, oneVote, lowVotes}, ann.ListCommunityIDs("sort=rating"))
	assert.Equal(t, []uuid.UUID{lowVotes, oneVote, fortyVotes}, ann.ListCommunityIDs("sort=newest"))
	assert.Equal(t, []uuid.UUID{oneVote, fortyVotes, lowVotes}, ann.ListCommunityIDs("sort=used"))
}

func TestPagesOfEachSortCoverEveryRecordOnce(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	for range 5 {
		ann.CreateSharedRecord(nil)
	}

	for _, sort := range []string{"rating", "newest", "used"} {
		var received []uuid.UUID
		for cursor := new(""); cursor != nil; {
			page := servertest.Decode[api.CommunityPage](ann.Get("/community?limit=2&sort=" + sort + "&cursor=" + *cursor))
			received, cursor = append(received, servertest.ListIDs(page.Items)...), page.NextCursor
		}

		assert.Len(t, received, 5, sort)
		assert.Equal(t, ann.ListCommunityIDs("sort="+sort), received, sort)
	}
}

func TestCursorOfAnotherSortIsRejected(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	ann.CreateSharedRecord(nil)
	ann.CreateSharedRecord(nil)
	cursor := *servertest.Decode[api.CommunityPage](ann.Get("/community?limit=1&sort=newest")).NextCursor

	failure := ann.Get("/community?sort=used&cursor=" + cursor).RequireError(http.StatusBadRequest)

	assert.Equal(t, api.ErrorCodeInvalidCursor, failure.Code)
}

func TestFiltersAndSearchAcceptLooseSpelling(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	hp5 := ann.CreateSharedRecord(nil).ID
	stand := ann.CreateSharedRecord(object{"developer": "Rodinal", "dilution": "1:100", "format": "120"}).ID
	triX := ann.CreateSharedRecord(object{"film": "Tri-X 400", "manufacturer": "Kodak", "ei": 1600, "developer": "HC-110", "dilution": "B (1+31)"}).ID
	buildSearch := func(text string) string { return "q=" + url.QueryEscape(text) }

	for query, expected := range map[string][]uuid.UUID{
		"film=hp5plus":                   {hp5, stand},
		"film=HP5+Plus&developer=id11":   {hp5},
		"dilution=1%2B100":               {stand},
		"ei=1600":                        {triX},
		"format=120":                     {stand},
		"process=e6":                     nil,
		"film=%25":                       nil,
		"sort=&film=&developer=&ei=":     {hp5, stand, triX},
		buildSearch("hp5 id11 1:1"):      {hp5},
		buildSearch("1 + 1 HP 5"):        {hp5},
		buildSearch("hp5+ rod"):          {stand},
		buildSearch("trix 1600"):         {triX},
		buildSearch("kodak tri x"):       {triX},
		buildSearch("hc110 b"):           {triX},
		buildSearch("rodinal 1+"):        {stand},
		buildSearch("hp5plus ilfor"):     {hp5, stand},
		buildSearch("1:31"):              {triX},
		buildSearch("hp5 d76"):           nil,
		buildSearch("x'); DROP TABLE a"): nil,
		buildSearch("&|!"):               {hp5, stand, triX},
	} {
		assert.ElementsMatch(t, expected, ann.ListCommunityIDs(query), query)
	}
}

func TestSearchKnowsTheCataloguesAliases(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	byName := ann.CreateSharedRecord(object{"film": "T-Max 100", "developer": "Rodinal"}).ID
	byAlias := ann.CreateSharedRecord(object{"film": "400TX", "developer": "adonal"}).ID

	for text, expected := range map[string][]uuid.UUID{
		"tmx r09":    {byName},
		"tri-x":      {byAlias},
		"rodinal":    {byName, byAlias},
		"r09oneshot": {byName},
	} {
		assert.ElementsMatch(t, expected, ann.ListCommunityIDs("q="+url.QueryEscape(text)), text)
	}
}

func TestFrequentAndRareSearchesArePagedAlike(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	for range 16 {
		ann.CreateSharedRecord(nil)
	}
	for range 2 {
		ann.CreateSharedRecord(object{"film": "Delta 100"})
	}

	for text, matchCount := range map[string]int{"hp5": 16, "delta": 2} {
		first := servertest.Decode[api.CommunityPage](ann.Get("/community?limit=1&q=" + text))
		remaining := ann.ListCommunityIDs("q=" + text + "&cursor=" + *first.NextCursor)

		assert.Len(t, remaining, matchCount-1, text)
		assert.NotContains(t, remaining, first.Items[0].ID, text)
	}
}

func TestSearchFollowsAnEdit(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	id := ann.CreateSharedRecord(nil).ID

	ann.Put(servertest.BuildRecordPath(id), ann.NewRecordBody(object{"film": "Delta 100"})).RequireSuccess()

	assert.Equal(t, []uuid.UUID{id}, ann.ListCommunityIDs("q=delta&film=delta100"))
}

func TestQueryCountDoesNotGrowWithThePage(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	var queryCount atomic.Int32
	require.NoError(t, server.DB.Callback().Query().Register("count", func(*gorm.DB) { queryCount.Add(1) }))
	ann := server.SignIn("Ann")
	for range 10 {
		ann.CreateSharedRecord(nil)
	}
	countQueries := func(query string) int32 {
		queryCount.Store(0)
		ann.ListCommunityIDs(query)
		return queryCount.Load()
	}

	assert.Equal(t, countQueries("limit=1"), countQueries("limit=10"))
}
