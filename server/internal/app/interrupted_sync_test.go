package app_test

import (
	"net/http"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/internal/scratch"
	"wetside/server/internal/servertest"
)

const (
	uploaderCount      = 4
	recordsPerUploader = 10
)

// upload is the queue of a phone with many new records.
type upload struct {
	t              *testing.T
	ids            []uuid.UUID
	bodies         []servertest.Object
	isAcknowledged []bool
}

// uploadThroughFault uploads records concurrently and calls injectFault once a
// quarter of them is acknowledged.
func uploadThroughFault(t *testing.T, client servertest.Client, injectFault func()) upload {
	const recordCount = uploaderCount * recordsPerUploader
	u := upload{t: t, isAcknowledged: make([]bool, recordCount)}
	schemeID := client.CreateScheme()
	for range recordCount {
		u.ids = append(u.ids, uuid.New())
		u.bodies = append(u.bodies, client.NewRecordBody(servertest.Object{"agitationSchemeId": schemeID, "mutationId": uuid.New()}))
	}
	var acknowledgedCount atomic.Int32
	servertest.RunConcurrently(uploaderCount, func(uploader int) {
		for index := uploader; index < recordCount; index += uploaderCount {
			u.sendRecord(client, index)
			if u.isAcknowledged[index] && acknowledgedCount.Add(1) == recordCount/4 {
				injectFault()
			}
		}
	})
	return u
}

func (u upload) sendRecord(client servertest.Client, index int) {
	response, err := client.TrySend(http.MethodPut, servertest.BuildRecordPath(u.ids[index]), u.bodies[index])
	if err == nil {
		assert.Contains(u.t, []int{http.StatusOK, http.StatusServiceUnavailable}, response.Status, "body %s", response.Body)
	}
	u.isAcknowledged[index] = err == nil && response.Status == http.StatusOK
}

// retryInterrupted repeats only the unacknowledged requests, as a phone does.
func (u upload) retryInterrupted(client servertest.Client) {
	require.Contains(u.t, u.isAcknowledged, false, "the fault interrupted no request")
	require.Eventually(u.t, func() bool {
		for index, isAcknowledged := range u.isAcknowledged {
			if !isAcknowledged {
				u.sendRecord(client, index)
			}
		}
		return !slices.Contains(u.isAcknowledged, false)
	}, servertest.Timeout, servertest.PollInterval)
}

// assertStored expects every record, with all its children.
func (u upload) assertStored(client servertest.Client) {
	stored := client.Pull("").Items
	assert.ElementsMatch(u.t, u.ids, servertest.ListIDs(stored))
	for _, record := range stored {
		assert.Len(u.t, record.Steps, 2)
		assert.Len(u.t, record.Variations, 1)
	}
}

func TestCutPostgreSQLConnectionsLoseNoAcknowledgedRecord(t *testing.T) {
	server, postgres, _ := startBehindProxies(t)
	ann := server.SignIn("Ann")

	upload := uploadThroughFault(t, ann, postgres.cutConnections)
	postgres.restoreConnections()
	upload.retryInterrupted(ann)

	upload.assertStored(ann)
}

func TestCutRedisConnectionsInterruptNoUpload(t *testing.T) {
	server, _, redis := startBehindProxies(t)
	ann := server.SignIn("Ann")

	upload := uploadThroughFault(t, ann, redis.cutConnections)

	assert.NotContains(t, upload.isAcknowledged, false)
	upload.assertStored(ann)
}

func TestGracefulShutdownLosesNoAcknowledgedRecord(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	stopping, ann := server.StartPeer(), server.SignIn("Ann")

	upload := uploadThroughFault(t, ann.WithServer(stopping), stopping.Stop)
	upload.retryInterrupted(ann)

	upload.assertStored(ann)
}

func TestKilledProcessLosesNoAcknowledgedRecord(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	binaryPath, err := scratch.BuildServer(t.Context(), t.TempDir())
	require.NoError(t, err)
	startProcess := func() (*scratch.Process, servertest.Client) {
		process, err := server.Services.StartProcess(t.Context(), binaryPath, "JWT_SECRET="+server.Config.JWTSecret)
		require.NoError(t, err)
		t.Cleanup(process.Kill)
		return process, server.SignIn("Ann").WithServer(&servertest.Server{URL: process.URL})
	}
	process, ann := startProcess()

	upload := uploadThroughFault(t, ann, process.Kill)
	_, ann = startProcess()
	upload.retryInterrupted(ann)

	upload.assertStored(ann)
}
