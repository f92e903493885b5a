package app_test

import (
	"net/http"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/config"
	"wetside/server/internal/moderation"
	"wetside/server/internal/servertest"
)

// startBehindProxies returns an instance whose connections a test can cut.
func startBehindProxies(t *testing.T) (server *servertest.Server, postgres, redis *faultProxy) {
	t.Parallel()
	server = servertest.Start(t, func(settings *config.Config) {
		postgres, redis = startProxy(t, settings.DatabaseURL), startProxy(t, settings.RedisURL)
		settings.DatabaseURL, settings.RedisURL = postgres.url, redis.url
	})
	return server, postgres, redis
}

func waitForStatus(t *testing.T, expected int, send func() servertest.Response) {
	t.Helper()
	require.Eventually(t, func() bool { return send().Status == expected }, servertest.Timeout, servertest.PollInterval)
}

func TestPostgreSQLOutageIsA503AndSignsNobodyOut(t *testing.T) {
	server, postgres, _ := startBehindProxies(t)
	ann := server.SignIn("Ann")

	postgres.cutConnections()
	waitForStatus(t, http.StatusServiceUnavailable, func() servertest.Response { return ann.Get("/healthz") })
	assert.Equal(t, api.ErrorCodeUnavailable, ann.Get("/me").RequireError(http.StatusServiceUnavailable).Code)

	postgres.restoreConnections()
	waitForStatus(t, http.StatusOK, func() servertest.Response { return ann.Get("/me") })
}

func TestInstanceStartedDuringAnOutageRecovers(t *testing.T) {
	server, postgres, redis := startBehindProxies(t)
	postgres.cutConnections()
	redis.cutConnections()
	client := server.StartPeer().NewAnonymousClient()
	client.Get("/community").RequireError(http.StatusServiceUnavailable)

	postgres.restoreConnections()
	redis.restoreConnections()

	waitForStatus(t, http.StatusOK, func() servertest.Response { return client.Get("/community") })
	server.WaitForSubscriptions(2)
}

func TestSyncAndCommunityWorkWithoutRedis(t *testing.T) {
	server, _, redis := startBehindProxies(t)
	ann, bob := server.SignIn("Ann"), server.SignIn("Bob")

	redis.cutConnections()

	bob.Rate(ann.CreateSharedRecord(nil).ID, 5).RequireSuccess()
	assert.Len(t, bob.ListCommunityIDs(""), 1)
	assert.Equal(t, api.HealthStatusDegraded, servertest.Decode[api.Health](bob.Get("/healthz")).Status)
}

func TestSignInMailIsRefusedWithoutRedisAndSentAfterwards(t *testing.T) {
	server, _, redis := startBehindProxies(t)
	server.StartWorker()
	requestCode := func() servertest.Response {
		return server.NewAnonymousClient().Post("/auth/code", servertest.Object{"email": "ann@example.com"})
	}

	redis.cutConnections()
	waitForStatus(t, http.StatusServiceUnavailable, requestCode)
	redis.restoreConnections()
	waitForStatus(t, http.StatusNoContent, requestCode)

	assert.Equal(t, "ann@example.com", server.Inbox.WaitForMessage().To)
}

func TestReportMadeWithoutRedisIsMailedByTheScheduledJob(t *testing.T) {
	server, _, redis := startBehindProxies(t)
	server.SignInCurator("Cleo")
	path := servertest.BuildRecordPath(server.SignIn("Ann").CreateSharedRecord(nil).ID)
	redis.cutConnections()
	server.SignIn("Bob").Post(path+"/reports", servertest.Object{"reason": "spam"}).RequireSuccess()

	redis.restoreConnections()
	server.WaitForSubscriptions(1)
	require.NoError(t, moderation.NotifyCurators(t.Context(), server.DB, server.Jobs))
	server.StartWorker()

	assert.Equal(t, "cleo@example.com", server.Inbox.WaitForMessage().To)
}

func TestEventsResumeOnAnOpenConnectionAfterARedisOutage(t *testing.T) {
	server, _, redis := startBehindProxies(t)
	ann := server.SignIn("Ann")
	stream := ann.OpenEvents()
	redis.cutConnections()
	require.Eventually(t, func() bool { return server.Redis.Ping(t.Context()).Err() != nil }, servertest.Timeout, servertest.PollInterval)

	redis.restoreConnections()
	server.WaitForSubscriptions(1)
	ann.CreateScheme()

	assert.NotEmpty(t, stream.ReadUntil(api.EventTypeSync))
}

func TestWorkerFinishesAJobAfterAPostgreSQLOutage(t *testing.T) {
	server, postgres, _ := startBehindProxies(t)
	server.SignInCurator("Cleo")
	path := servertest.BuildRecordPath(server.SignIn("Ann").CreateSharedRecord(nil).ID)
	server.SignIn("Bob").Post(path+"/reports", servertest.Object{"reason": "spam"}).RequireSuccess()
	postgres.cutConnections()
	server.StartWorker()
	inspector := asynq.NewInspectorFromRedisClient(server.Redis)
	require.Eventually(t, func() bool {
		queue, err := inspector.GetQueueInfo(server.Config.RedisNamespace)
		return err == nil && queue.FailedTotal > 0
	}, servertest.Timeout, servertest.PollInterval)

	postgres.restoreConnections()

	assert.Equal(t, "cleo@example.com", server.Inbox.WaitForMessage().To)
}
