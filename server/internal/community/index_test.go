package community_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wetside/server/internal/servertest"
)

// copyRecordSQL makes enough varied copies of the one stored record that the
// planner chooses as it does for a large community. Each film, developer and EI
// is too rare for the index of the sort alone.
const copyRecordSQL = `
	INSERT INTO combinations (
		id, owner_id, film, manufacturer, format, ei, developer, dilution, process, base_seconds, base_temp_c,
		temperature_compensated, agitation_scheme_id, notes, updated_at, deleted, revision, shared, first_shared_at,
		film_key, developer_key, dilution_key, search_terms
	)
	SELECT gen_random_uuid(), owner_id, film, manufacturer, format, 1 + i % 97, developer, dilution, process, base_seconds, base_temp_c,
		temperature_compensated, agitation_scheme_id, notes, updated_at, deleted, revision, shared, first_shared_at,
		'film' || i % 101, 'developer' || i % 103, '1+' || i % 7, ('film' || i % 11)::tsvector
	FROM combinations, generate_series(1, 10000) i;
	ANALYZE combinations`

func TestEverySortAndFilterUsesAnIndex(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	statements := make(chan string, 1)
	require.NoError(t, server.DB.Callback().Query().After("gorm:query").Register("capture", func(tx *gorm.DB) {
		if statement := tx.Statement.SQL.String(); strings.Contains(statement, "id DESC") && tx.Statement.Table == "combinations" {
			statements <- tx.Explain(statement, tx.Statement.Vars...)
		}
	}))
	ann := server.SignIn("Ann")
	ann.CreateSharedRecord(nil)
	require.NoError(t, server.DB.Exec(copyRecordSQL).Error)

	for _, sort := range []string{"rating", "newest", "used"} {
		for filter, expectedIndex := range map[string]string{
			"":                     "community_" + sort,
			"film=film1":           "community_film_" + sort,
			"developer=developer1": "community_developer_" + sort,
			"ei=2":                 "community_ei_" + sort,
			"dilution=1:99":        "community_dilution",
			"process=e6":           "community_process",
			"format=sheet":         "community_format",
			"q=film2":              "community_" + sort,
			"q=film2+film3":        "community_search",
		} {
			ann.ListCommunityIDs("sort=" + sort + "&" + filter)

			var plan []string
			require.NoError(t, server.DB.Raw("EXPLAIN "+<-statements).Scan(&plan).Error)
			assert.Contains(t, strings.Join(plan, "\n"), expectedIndex, "sort=%s&%s", sort, filter)
		}
	}
}
