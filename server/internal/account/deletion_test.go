package account_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/revision"
	"wetside/server/internal/servertest"
)

func TestDeletionRevokesEverySession(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	phone, otherPhone := server.SignIn("Ann"), server.SignIn("Ann")

	phone.Delete("/me").RequireSuccess()

	assert.Equal(t, api.ErrorCodeAccountDeleted, otherPhone.Get("/combinations").RequireError(http.StatusUnauthorized).Code)
}

func TestDeletionLeavesNoRowOfTheUser(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann := server.SignIn("Ann")
	id := ann.CreateSharedRecord(object{"mutationId": uuid.New()}).ID
	server.SignIn("Bob").Rate(id, 5).RequireSuccess()

	ann.Delete("/me").RequireSuccess()

	for _, table := range []string{"combinations", "steps", "variations", "agitation_schemes", "ratings", "applied_mutations", "revision_counters"} {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}

func TestDeletionRecomputesTheAveragesThatTheUserVotedOn(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann, bob := server.SignIn("Ann"), server.SignIn("Bob")
	ids := []uuid.UUID{server.CreateCatalogueRecord().ID, server.SignIn("Eve").CreateSharedRecord(nil).ID}
	for _, id := range ids {
		ann.Rate(id, 1).RequireSuccess()
		bob.Rate(id, 5).RequireSuccess()
	}

	ann.Delete("/me").RequireSuccess()

	for _, id := range ids {
		record := bob.GetRecord(id)
		assert.Equal(t, 1, record.RatingCount)
		assert.Equal(t, 5.0, record.RatingAvg)
	}
}

func TestMembersWhoRatedEachOtherCanBeDeletedAtOnce(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	var members []servertest.Client
	for index := range 4 {
		members = append(members, server.SignIn(fmt.Sprint("Member", index)))
	}
	for index, member := range members {
		member.Rate(members[(index+1)%len(members)].CreateSharedRecord(nil).ID, 5).RequireSuccess()
	}

	servertest.RunConcurrently(len(members), func(index int) {
		assert.Equal(t, http.StatusNoContent, members[index].Delete("/me").Status)
	})
}

func TestRecordOfADeletedAccountCanJoinAnotherAccount(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann, bob := server.SignIn("Ann"), server.SignIn("Bob")
	id := ann.CreateRecord(nil).ID
	ann.Delete("/me").RequireSuccess()

	bob.Put(servertest.BuildRecordPath(id), bob.NewRecordBody(nil)).RequireSuccess()
}

func TestDeletionDoesNotDeadlockWithAWriteOfTheUser(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann := server.SignIn("Ann")
	ann.CreateRecord(nil)
	write := server.LockScope(ann.User.ID)
	deletion := make(chan servertest.Response)
	go func() { deletion <- ann.Delete("/me") }()
	server.WaitForBlockedQueries(1)

	// A foreign key takes this lock.
	assert.NoError(t, write.Exec(`SELECT FROM users FOR KEY SHARE NOWAIT`).Error)

	write.Rollback()
	(<-deletion).RequireSuccess()
}

func TestDeletionRemovesAVoteWhoseScopeWasLocked(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann, id := server.SignIn("Ann"), server.CreateCatalogueRecord().ID
	ann.Rate(id, 5).RequireSuccess()
	write := server.LockScope(revision.CatalogueScope)
	deletion := make(chan servertest.Response)
	go func() { deletion <- ann.Delete("/me") }()
	server.WaitForBlockedQueries(1)

	write.Rollback()

	(<-deletion).RequireSuccess()
	assert.Zero(t, server.NewAnonymousClient().GetRecord(id).RatingCount)
}

func TestFailedDeletionKeepsTheRatings(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann, id := server.SignIn("Ann"), server.CreateCatalogueRecord().ID
	ann.Rate(id, 5).RequireSuccess()
	// The foreign key of this table makes the last statement of the deletion fail.
	require.NoError(t, server.DB.Exec(`CREATE TABLE user_references AS SELECT id FROM users`).Error)
	require.NoError(t, server.DB.Exec(`ALTER TABLE user_references ADD FOREIGN KEY (id) REFERENCES users`).Error)

	ann.Delete("/me")

	ann.Get("/me").RequireSuccess()
	assert.EqualValues(t, 1, server.NewAnonymousClient().GetRecord(id).RatingCount)
}
