package community_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

func TestRepeatedRatingReplacesTheEarlierOne(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	id, bob := server.SignIn("Ann").CreateSharedRecord(nil).ID, server.SignIn("Bob")
	bob.Rate(id, 4).RequireSuccess()

	summary := servertest.Decode[api.RatingSummary](bob.Rate(id, 2))

	assert.Equal(t, api.RatingSummary{RatingAvg: 2, RatingCount: 1, MyRating: 2}, summary)
}

func TestFiftyConcurrentVotesLeaveTheExactAverage(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	instances := []*servertest.Server{server, server.StartPeer()}
	ann := server.SignIn("Ann")
	id := ann.CreateSharedRecord(nil).ID
	var voters []servertest.Client
	for index := range 50 {
		voters = append(voters, server.SignIn(fmt.Sprint("Voter", index)).WithServer(instances[index%2]))
	}

	servertest.RunConcurrently(len(voters), func(index int) { voters[index].Rate(id, 3+index%3) })

	record := ann.GetRecord(id)
	assert.Equal(t, 50, record.RatingCount)
	assert.Equal(t, float64(17*3+17*4+16*5)/50, record.RatingAvg)
}

func TestCatalogueRecordCanBeRated(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	id := server.CreateCatalogueRecord().ID

	server.SignIn("Ann").Rate(id, 5).RequireSuccess()

	assert.Equal(t, 5.0, server.NewAnonymousClient().GetRecord(id).RatingAvg)
}

func TestDetailHasOnlyTheCallersRating(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	id, ann := server.CreateCatalogueRecord().ID, server.SignIn("Ann")
	ann.Rate(id, 3).RequireSuccess()
	getMyRating := func(client servertest.Client) *int {
		return servertest.Decode[api.CombinationDetail](client.Get(servertest.BuildRecordPath(id))).MyRating
	}

	assert.Equal(t, new(3), getMyRating(ann))
	assert.Nil(t, getMyRating(server.SignIn("Bob")))
}

func TestOwnRecordCannotBeRated(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	failure := ann.Rate(ann.CreateSharedRecord(nil).ID, 5).RequireError(http.StatusForbidden)

	assert.Equal(t, api.ErrorCodeOwnRecord, failure.Code)
}

func TestUseIsCountedOncePerTimerSession(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	id, bob := server.SignIn("Ann").CreateSharedRecord(nil).ID, server.SignIn("Bob")
	sessionIDs := []string{uuid.NewString(), uuid.NewString(), uuid.NewString()}

	servertest.RunConcurrently(12, func(index int) { bob.Put(servertest.BuildRecordPath(id)+"/uses/"+sessionIDs[index%3], nil) })

	assert.Equal(t, 3, bob.GetRecord(id).UseCount)
}
