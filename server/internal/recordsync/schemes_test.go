package recordsync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

func putScheme(client servertest.Client, id uuid.UUID, overrides object) api.AgitationScheme {
	return servertest.Decode[api.AgitationScheme](client.Put("/agitation-schemes/"+id.String(), servertest.NewSchemeBody(overrides)))
}

func TestSchemeEditReplacesEveryField(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	id := uuid.New()
	putScheme(ann, id, object{"customEvents": []object{{"offsetSeconds": 0, "seconds": 30}}, "inversionCount": 4})

	edited := putScheme(ann, id, object{"initialSeconds": 0, "intervalSeconds": 0})

	assert.Equal(t, []api.AgitationScheme{{
		ID: id, OwnerID: &ann.User.ID, Name: "Gentle", AgitateSeconds: 10, CustomEvents: []api.AgitationEvent{}, UpdatedAt: edited.UpdatedAt,
	}}, ann.Pull("").Schemes)
}

func TestEarlierSchemeEditLosesAndReceivesTheWinner(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	winner := putScheme(ann, uuid.New(), object{"customEvents": []object{{"offsetSeconds": 0, "seconds": 30}}})

	assert.Equal(t, winner, putScheme(ann, winner.ID, object{"name": "Earlier", "updatedAt": getTimeAgo(1)}))
}

func TestDeletedSchemeKeepsItsPatternForItsRecords(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	record := ann.CreateRecord(nil)

	ann.Delete("/agitation-schemes/" + record.AgitationSchemeID.String()).RequireSuccess()

	scheme := servertest.Decode[api.CombinationDetail](ann.Get(servertest.BuildRecordPath(record.ID))).Schemes[0]
	assert.True(t, scheme.Deleted)
	assert.Equal(t, 60, scheme.IntervalSeconds)
}
