package community_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

func TestSharingRequiresTheTerms(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann := server.SignIn("Ann")
	server.RevokeTermsAcceptance(ann)

	ann.Post(servertest.BuildRecordPath(ann.CreateRecord(nil).ID)+"/share", nil).RequireError(http.StatusForbidden)

	assert.Empty(t, ann.ListCommunityIDs(""))
}

func TestUnsharingHidesTheRecord(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann, bob := server.SignIn("Ann"), server.SignIn("Bob")
	path := servertest.BuildRecordPath(ann.CreateSharedRecord(nil).ID)

	ann.Delete(path + "/share").RequireSuccess()

	assert.Empty(t, bob.ListCommunityIDs(""))
	bob.Get(path).RequireError(http.StatusNotFound)
}

func TestUnsharingKeepsTheRatings(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann := server.SignIn("Ann")
	id := ann.CreateSharedRecord(nil).ID
	server.SignIn("Bob").Rate(id, 4).RequireSuccess()

	unshared := servertest.Decode[api.Combination](ann.Delete(servertest.BuildRecordPath(id) + "/share"))

	assert.Equal(t, 4.0, unshared.RatingAvg)
}

func TestSharingAgainDoesNotMoveARecordUpInNewest(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	older, newer := ann.CreateSharedRecord(nil).ID, ann.CreateSharedRecord(nil).ID

	ann.Delete(servertest.BuildRecordPath(older) + "/share").RequireSuccess()
	ann.Post(servertest.BuildRecordPath(older)+"/share", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{newer, older}, ann.ListCommunityIDs("sort=newest"))
}

func TestSharingLeavesUpdatedAtUnchanged(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	record := ann.CreateSharedRecord(object{"updatedAt": "2024-05-01T10:00:00Z"})

	assert.Equal(t, 2024, record.UpdatedAt.Year())
}

func TestOnlyAPublicRecordHasAShareURL(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	sharedID := ann.CreateSharedRecord(nil).ID
	getShareURL := func(id uuid.UUID) *string {
		return servertest.Decode[api.CombinationDetail](ann.Get(servertest.BuildRecordPath(id))).ShareURL
	}

	assert.Equal(t, new(servertest.PublicURL+"/c/"+sharedID.String()), getShareURL(sharedID))
	assert.Nil(t, getShareURL(ann.CreateRecord(nil).ID))
}

func TestPrivateRecordAnswersLikeAnUnknownID(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	privatePath := servertest.BuildRecordPath(server.SignIn("Ann").CreateRecord(nil).ID)
	curator := server.SignInCurator("Cleo")
	body := object{"stars": 5, "reason": "spam"}

	for _, route := range []struct{ method, suffix string }{
		{http.MethodGet, ""},
		{http.MethodPost, "/share"},
		{http.MethodDelete, "/share"},
		{http.MethodPut, "/rating"},
		{http.MethodPut, "/uses/" + uuid.NewString()},
		{http.MethodPost, "/reports"},
	} {
		unknown := curator.Send(route.method, servertest.BuildRecordPath(uuid.New())+route.suffix, body)
		private := curator.Send(route.method, privatePath+route.suffix, body)

		assert.Equal(t, unknown.RequireError(http.StatusNotFound), private.RequireError(http.StatusNotFound), route)
	}
}
