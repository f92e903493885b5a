package recordsync_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

func TestServerOwnedFieldsAreIgnored(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann, bob := server.SignIn("Ann"), server.SignIn("Bob")

	record := ann.CreateRecord(object{
		"ownerId": bob.User.ID, "source": "catalogue", "shared": true, "ratingAvg": 5, "ratingCount": 99, "useCount": 99,
		"publication": object{"byManufacturer": true},
		"variations":  []object{{"tempC": 22, "seconds": 600, "published": object{"sourceId": "ilford"}}},
	})

	assert.Equal(t, &ann.User.ID, record.OwnerID)
	assert.Equal(t, api.SourceMine, record.Source)
	assert.Zero(t, record.Shared)
	assert.Zero(t, record.RatingAvg)
	assert.Zero(t, record.RatingCount)
	assert.Zero(t, record.UseCount)
	assert.Nil(t, record.Publication)
	assert.Nil(t, record.Variations[0].Published)
}

func TestChildIDsOfAnotherRecordLeaveThatRecordUnchanged(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann := server.SignIn("Ann")
	original := ann.CreateSharedRecord(nil)

	server.SignIn("Bob").CreateRecord(object{
		"steps":      []object{servertest.NewStep(1, api.StepKindDevelop, object{"id": original.Steps[0].ID, "combinationId": original.ID, "seconds": 5})},
		"variations": []object{{"id": original.Variations[0].ID, "combinationId": original.ID, "tempC": 30, "seconds": 5}},
	})

	assert.Equal(t, original, ann.GetRecord(original.ID))
}

func TestAnotherMembersSchemeIsRejectedLikeAnUnknownOne(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	bob := server.SignIn("Bob")
	body := bob.NewRecordBody(object{
		"agitationSchemeId": uuid.New(),
		"steps":             []object{servertest.NewStep(1, api.StepKindDevelop, object{"agitationSchemeId": server.SignIn("Ann").CreateScheme()})},
	})

	assert.Equal(t, map[string]api.FieldErrorCode{
		"agitationSchemeId":         api.FieldErrorCodeUnknownScheme,
		"steps.0.agitationSchemeId": api.FieldErrorCodeUnknownScheme,
	}, bob.Put(servertest.BuildRecordPath(uuid.New()), body).RequireFieldErrors())
}

func TestCatalogueRowsCannotBeWrittenThroughSync(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	record, curator := server.CreateCatalogueRecord(), server.SignInCurator("Cleo")

	curator.Put(servertest.BuildRecordPath(record.ID), curator.NewRecordBody(nil)).RequireError(http.StatusForbidden)
	curator.Delete(servertest.BuildRecordPath(record.ID)).RequireError(http.StatusForbidden)
	curator.Put("/agitation-schemes/"+record.AgitationSchemeID.String(), servertest.NewSchemeBody(nil)).RequireError(http.StatusForbidden)
}

func TestOnlyOneOfSeveralMembersCreatesTheSameID(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	members := []servertest.Client{server.SignIn("Ann"), server.SignIn("Bob"), server.SignIn("Eve")}
	var bodies []object
	for _, member := range members {
		bodies = append(bodies, member.NewRecordBody(nil))
	}
	path, statuses := servertest.BuildRecordPath(uuid.New()), make([]int, len(members))

	servertest.RunConcurrently(len(members), func(index int) { statuses[index] = members[index].Put(path, bodies[index]).Status })

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusForbidden, http.StatusForbidden}, statuses)
}
