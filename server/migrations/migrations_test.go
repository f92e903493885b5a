package migrations_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/internal/database"
	"wetside/server/internal/servertest"
	"wetside/server/migrations"
)

const firstReleaseVersion = 5

func TestUpgradeFromTheFirstReleaseKeepsRecordsSearchable(t *testing.T) {
	server := servertest.Start(t)
	ann := server.SignIn("Ann")
	id := ann.CreateSharedRecord(nil).ID
	pool, err := server.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), firstReleaseVersion)
	require.NoError(t, err)

	require.NoError(t, database.Migrate(t.Context(), server.DB))

	assert.Equal(t, []uuid.UUID{id}, ann.ListCommunityIDs("q=hp5"))
}
