package app

import (
	"context"
	"net/http"
	"time"

	"wetside/server/api"
	"wetside/server/internal/account"
	"wetside/server/internal/community"
	"wetside/server/internal/events"
	"wetside/server/internal/health"
	"wetside/server/internal/jobs"
	"wetside/server/internal/mail"
	"wetside/server/internal/moderation"
	"wetside/server/internal/recordsync"
	"wetside/server/internal/router"
)

// The aliases give the embedded handlers distinct field names.
type (
	communityHandler  = community.Handler
	moderationHandler = moderation.Handler
	syncHandler       = recordsync.Handler
	accountHandler    = account.Handler
	eventsHandler     = events.Handler
	healthHandler     = health.Handler
)

// handlers implements api.StrictServerInterface.
type handlers struct {
	communityHandler
	moderationHandler
	syncHandler
	accountHandler
	eventsHandler
	healthHandler
	remainingHandlers
}

type remainingHandlers struct{ api.StrictServerInterface }

func (a *App) buildRouter() (http.Handler, error) {
	engine, err := router.New(router.Options{
		Config:       a.Config,
		Authenticate: a.Sessions.Authenticate,
		Limiter:      a.Limiters.Requests,
		Handlers: handlers{
			accountHandler:    account.Handler{DB: a.DB, Sessions: a.Sessions, Jobs: a.Jobs, Events: a.Events, Limiters: a.Limiters, RemoveRatings: community.RemoveRatings},
			communityHandler:  community.Handler{DB: a.DB, Events: a.Events, PublicURL: a.Config.PublicURL},
			moderationHandler: moderation.Handler{DB: a.DB, Events: a.Events, Jobs: a.Jobs, ReportLimiter: a.Limiters.Reports},
			syncHandler:       recordsync.Handler{DB: a.DB, Events: a.Events},
			eventsHandler:     events.Handler{Bus: a.Events},
			healthHandler:     health.Handler{DB: a.DB, Redis: a.Redis},
		},
	})
	if err != nil {
		return nil, err
	}
	return engine, nil
}

func (a *App) registerJobs(worker *jobs.Worker) {
	jobs.Handle(worker, mail.JobType, a.Mail.Send)
	worker.Schedule("account:purge", time.Hour, func(ctx context.Context) error { return account.PurgeExpired(ctx, a.DB) })
	worker.Schedule("sync:purge", time.Hour, func(ctx context.Context) error { return recordsync.PurgeMutations(ctx, a.DB) })
	worker.Schedule(moderation.NotifyJobType, moderation.NotifyInterval, func(ctx context.Context) error {
		return moderation.NotifyCurators(ctx, a.DB, a.Jobs)
	})
}
