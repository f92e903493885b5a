package jobs_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/internal/jobs"
	"wetside/server/internal/servertest"
)

func TestUrgentJobRunsBeforeABacklog(t *testing.T) {
	server := servertest.Start(t)
	ctx, stopWorker := context.WithTimeout(t.Context(), servertest.Timeout)
	defer stopWorker()
	worker := jobs.NewWorker(server.Redis, server.Config.RedisNamespace)
	jobs.Handle(worker, "slow", func(context.Context, any) error {
		<-ctx.Done()
		return nil
	})
	jobs.Handle(worker, "urgent", func(context.Context, any) error {
		stopWorker()
		return nil
	})
	for range 10 {
		require.NoError(t, server.Jobs.Enqueue(ctx, jobs.Job{Type: "slow"}))
	}
	require.NoError(t, server.Jobs.Enqueue(ctx, jobs.Job{Type: "urgent", IsUrgent: true}))

	require.NoError(t, worker.Run(ctx))

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}
