package events_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wetside/server/api"
	"wetside/server/internal/config"
	"wetside/server/internal/servertest"
)

func startTwoInstances(t *testing.T) (server, peer *servertest.Server) {
	t.Parallel()
	server = servertest.Start(t)
	peer = server.StartPeer()
	server.WaitForSubscriptions(2)
	return server, peer
}

func TestEditReachesTheUsersPhoneOnAnotherInstance(t *testing.T) {
	server, peer := startTwoInstances(t)
	otherPhone := peer.SignIn("Ann").OpenEvents()

	server.SignIn("Ann").CreateRecord(nil)

	assert.Equal(t, []api.Event{{Type: api.EventTypeSync}}, otherPhone.ReadUntil(api.EventTypeSync))
}

func TestOthersHearOfARecordOnlyOnceItIsShared(t *testing.T) {
	server, peer := startTwoInstances(t)
	streams := []servertest.EventStream{peer.SignIn("Bob").OpenEvents(), peer.NewAnonymousClient().OpenEvents()}
	ann := server.SignIn("Ann")
	privatePath := servertest.BuildRecordPath(ann.CreateRecord(nil).ID)
	ann.Delete(privatePath + "/share").RequireSuccess()
	ann.Delete(privatePath).RequireSuccess()

	sharedID := ann.CreateSharedRecord(nil).ID

	for _, stream := range streams {
		assert.Equal(t, []api.Event{{Type: api.EventTypeCommunity, CombinationID: &sharedID}}, stream.ReadUntil(api.EventTypeCommunity))
	}
}

func TestDeletionOfASharedRecordIsAnnounced(t *testing.T) {
	server, peer := startTwoInstances(t)
	stream, ann := peer.NewAnonymousClient().OpenEvents(), server.SignIn("Ann")
	id := ann.CreateSharedRecord(nil).ID
	stream.ReadUntil(api.EventTypeCommunity)

	ann.Delete(servertest.BuildRecordPath(id)).RequireSuccess()

	assert.Equal(t, &id, stream.ReadUntil(api.EventTypeCommunity)[0].CombinationID)
}

func TestRatingEventCarriesTheNewAverage(t *testing.T) {
	server, peer := startTwoInstances(t)
	id, stream := server.CreateCatalogueRecord().ID, peer.NewAnonymousClient().OpenEvents()

	server.SignIn("Bob").Rate(id, 4).RequireSuccess()

	expected := api.Event{Type: api.EventTypeRating, CombinationID: &id, RatingAvg: new(4.0), RatingCount: new(1)}
	assert.Equal(t, []api.Event{expected}, stream.ReadUntil(api.EventTypeRating))
}

func TestLogoutClosesTheSessionsConnection(t *testing.T) {
	server, peer := startTwoInstances(t)
	ann := server.SignIn("Ann")
	stream := ann.WithServer(peer).OpenEvents()

	ann.Post("/auth/logout", nil).RequireSuccess()

	stream.RequireClosed()
}

func TestConnectionsAreLimitedPerClient(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewAnonymousClient()
	for range 100 {
		client.OpenEvents()
	}

	_, status := client.DialEvents()

	assert.Equal(t, http.StatusConflict, status)
}

func TestShutdownClosesConnections(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	stream := server.NewAnonymousClient().OpenEvents()

	server.Stop()

	stream.RequireClosed()
}

func TestHandshakeAcceptsOnlyKnownOrigins(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(settings *config.Config) { settings.CORSOrigins = []string{"http://preview.test"} })

	for origin, expectedStatus := range map[string]int{
		"http://preview.test": http.StatusSwitchingProtocols,
		server.URL:            http.StatusSwitchingProtocols,
		servertest.PublicURL:  http.StatusSwitchingProtocols,
		"http://other.test":   http.StatusForbidden,
	} {
		client := server.NewAnonymousClient()
		client.Header = http.Header{"Origin": {origin}}

		_, status := client.DialEvents()

		assert.Equal(t, expectedStatus, status, origin)
	}
}
