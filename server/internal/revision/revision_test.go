package revision_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"wetside/server/internal/config"
	"wetside/server/internal/revision"
	"wetside/server/internal/servertest"
)

func TestWritersTakeRevisionsInTheirOrderOfArrival(t *testing.T) {
	server := servertest.Start(t, func(settings *config.Config) { settings.DatabaseMaxConnections = 8 })
	firstWrite := server.LockScope(revision.CatalogueScope)
	revisions := make([]int64, 6)
	var writers sync.WaitGroup
	for index := range revisions {
		writers.Go(func() { revisions[index], _ = revision.Advance(server.DB, revision.CatalogueScope) })
		server.WaitForBlockedQueries(index + 1)
	}

	firstWrite.Commit()

	writers.Wait()
	assert.Equal(t, []int64{2, 3, 4, 5, 6, 7}, revisions)
}
