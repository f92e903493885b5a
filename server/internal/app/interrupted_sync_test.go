package app_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/internal/config"
	"wetside/server/internal/scratch"
	"wetside/server/internal/servertest"
)

const (
	uploaderCount      = 4
	recordsPerUploader = 10
)

// uploadThroughFault uploads records concurrently and calls injectFault once a
// quarter of them is acknowledged. As a phone does, it repeats only the
// unacknowledged requests, on retryClient. It then expects every record, whole.
func uploadThroughFault(t *testing.T, client, retryClient servertest.Client, injectFault func()) {
	ids := make([]uuid.UUID, uploaderCount*recordsPerUploader)
	bodies := make([]servertest.Object, len(ids))
	schemeID := client.CreateScheme()
	for index := range ids {
		ids[index] = uuid.New()
		bodies[index] = client.NewRecordBody(servertest.Object{"agitationSchemeId": schemeID, "mutationId": uuid.New()})
	}
	var acknowledgedCount atomic.Int32
	isAcknowledged := make([]bool, len(ids))

	servertest.RunConcurrently(uploaderCount, func(uploader int) {
		for index := uploader; index < len(ids); index += uploaderCount {
			response, err := client.TrySend(http.MethodPut, servertest.BuildRecordPath(ids[index]), bodies[index])
			if err == nil {
				assert.Contains(t, []int{http.StatusOK, http.StatusServiceUnavailable}, response.Status, "body %s", response.Body)
			}
			isAcknowledged[index] = err == nil && response.Status == http.StatusOK
			if isAcknowledged[index] && int(acknowledgedCount.Add(1)) == len(ids)/4 {
				injectFault()
			}
		}
	})
	require.Contains(t, isAcknowledged, false, "the fault interrupted no request")
	for index, id := range ids {
		if !isAcknowledged[index] {
			retryClient.Put(servertest.BuildRecordPath(id), bodies[index]).RequireSuccess()
		}
	}

	stored := retryClient.Pull("").Items
	assert.ElementsMatch(t, ids, servertest.ListIDs(stored))
	for _, record := range stored {
		assert.Len(t, record.Steps, 2)
		assert.Len(t, record.Variations, 1)
	}
}

func TestCutPostgreSQLConnectionsLoseNoAcknowledgedRecord(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	postgres := startProxy(t, server.Config.DatabaseURL)
	failing := server.StartPeer(func(settings *config.Config) { settings.DatabaseURL = postgres.url })
	ann := server.SignIn("Ann")

	uploadThroughFault(t, ann.WithServer(failing), ann, postgres.cutConnections)
}

func TestGracefulShutdownLosesNoAcknowledgedRecord(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	stopping, ann := server.StartPeer(), server.SignIn("Ann")

	uploadThroughFault(t, ann.WithServer(stopping), ann, stopping.Stop)
}

func TestKilledProcessLosesNoAcknowledgedRecord(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	binaryPath, err := scratch.BuildServer(t.Context(), t.TempDir())
	require.NoError(t, err)
	process, err := server.Services.StartProcess(t.Context(), binaryPath, "JWT_SECRET="+server.Config.JWTSecret)
	require.NoError(t, err)
	t.Cleanup(process.Kill)
	ann := server.SignIn("Ann")

	uploadThroughFault(t, ann.WithServer(&servertest.Server{URL: process.URL}), ann, process.Kill)
}
