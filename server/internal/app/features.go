package app

import (
	"context"
	"net/http"
	"time"

	"wetside/server/internal/account"
	"wetside/server/internal/catalogue"
	"wetside/server/internal/community"
	"wetside/server/internal/events"
	"wetside/server/internal/health"
	"wetside/server/internal/jobs"
	"wetside/server/internal/mail"
	"wetside/server/internal/moderation"
	"wetside/server/internal/page"
	"wetside/server/internal/photo"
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
	catalogueHandler  = catalogue.Handler
	photoService      = photo.Service
)

// handlers implements api.StrictServerInterface.
type handlers struct {
	communityHandler
	moderationHandler
	syncHandler
	accountHandler
	eventsHandler
	healthHandler
	catalogueHandler
	*photoService
}

func (a *App) buildRouter() (http.Handler, error) {
	engine, err := router.New(router.Options{
		Config:       a.Config,
		Authenticate: a.Sessions.Authenticate,
		Limiter:      a.Limiters.Requests,
		Handlers: handlers{
			accountHandler:    account.Handler{DB: a.DB, Sessions: a.Sessions, Jobs: a.Jobs, Events: a.Events, Limiters: a.Limiters},
			communityHandler:  community.Handler{DB: a.DB, Events: a.Events, PublicURL: a.Config.PublicURL},
			moderationHandler: moderation.Handler{DB: a.DB, Events: a.Events, Jobs: a.Jobs, ReportLimiter: a.Limiters.Reports},
			syncHandler:       recordsync.Handler{DB: a.DB, Events: a.Events},
			eventsHandler:     events.Handler{Bus: a.Events},
			healthHandler:     health.Handler{DB: a.DB, Redis: a.Redis},
			catalogueHandler:  catalogue.NewHandler(a.DB, a.Events),
			photoService:      a.newPhotoService(),
		},
	})
	if err != nil {
		return nil, err
	}
	if err := page.RegisterRoutes(engine, a.DB, a.Config); err != nil {
		return nil, err
	}
	return router.AddCompression(engine)
}

func (a *App) newPhotoService() *photo.Service {
	return photo.NewService(a.DB, a.Config.Storage, a.Jobs, a.Events)
}

func (a *App) registerJobs(worker *jobs.Worker) {
	jobs.Handle(worker, mail.JobType, a.Mail.Send)
	a.newPhotoService().RegisterJobs(worker)
	worker.Schedule("account:purge", time.Hour, func(ctx context.Context) error { return account.PurgeExpired(ctx, a.DB) })
	worker.Schedule("sync:purge", time.Hour, func(ctx context.Context) error { return recordsync.PurgeMutations(ctx, a.DB) })
	worker.Schedule(moderation.NotifyJobType, moderation.NotifyInterval, func(ctx context.Context) error {
		return moderation.NotifyCurators(ctx, a.DB, a.Jobs)
	})
}
