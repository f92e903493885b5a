package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

func TestBlockHidesAnAuthorFromTheBlockerOnly(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann, bob, eve := server.SignIn("Ann"), server.SignIn("Bob"), server.SignIn("Eve")
	blockedID, otherID := ann.CreateSharedRecord(nil).ID, eve.CreateSharedRecord(nil).ID

	bob.Put("/blocks/"+ann.User.ID.String(), nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{otherID}, bob.ListCommunityIDs(""))
	bob.Get(servertest.BuildRecordPath(blockedID)).RequireError(http.StatusNotFound)
	assert.Len(t, eve.ListCommunityIDs(""), 2)
}

func TestBlockLeavesTheCatalogueVisible(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	bob := server.SignIn("Bob")

	bob.Put("/blocks/"+server.SignIn("Ann").User.ID.String(), nil).RequireSuccess()

	assert.Equal(t, api.SourceCatalogue, bob.GetRecord(server.CreateCatalogueRecord().ID).Source)
}

func TestBlockIsListedUntilItIsRemoved(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	annID, bob := server.SignIn("Ann").User.ID.String(), server.SignIn("Bob")

	bob.Put("/blocks/"+annID, nil).RequireSuccess()
	assert.JSONEq(t, `{"items": [{"id": "`+annID+`", "displayName": "Ann"}]}`, string(bob.Get("/blocks").Body))

	bob.Delete("/blocks/" + annID).RequireSuccess()
	assert.JSONEq(t, `{"items": []}`, string(bob.Get("/blocks").Body))
}

func TestUserCannotBlockTheOwnAccount(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	ann.Put("/blocks/"+ann.User.ID.String(), nil).RequireError(http.StatusBadRequest)
}
