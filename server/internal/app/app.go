// Package app wires the features to their dependencies and runs the API and
// the worker.
package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"wetside/server/internal/account"
	"wetside/server/internal/config"
	"wetside/server/internal/database"
	"wetside/server/internal/events"
	"wetside/server/internal/jobs"
	"wetside/server/internal/mail"
	"wetside/server/internal/ratelimit"
	"wetside/server/internal/router"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
	maxHeaderBytes    = 16 << 10
)

// App holds the dependencies of one instance.
type App struct {
	Config   config.Config
	DB       *gorm.DB
	Redis    *redis.Client
	Jobs     *jobs.Queue
	Events   *events.Bus
	Mail     *mail.Sender
	Limiters ratelimit.Limiters
	Sessions account.Sessions
}

// New checks settings and builds the dependencies. It connects to nothing, so an
// instance starts while a service is down and recovers with it.
func New(settings config.Config) (*App, error) {
	sender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must have the form redis[s]://[user:password@]host:port/database")
	}
	// Requests must not wait for an unreachable Redis.
	redisOptions.ContextTimeoutEnabled = true
	redisOptions.DialerRetries = 1
	redisOptions.MaxRetries = 1

	db, err := database.Open(settings.Database)
	if err != nil {
		return nil, err
	}
	connection := redis.NewClient(redisOptions)
	return &App{
		Config:   settings,
		DB:       db,
		Redis:    connection,
		Jobs:     jobs.NewQueue(connection, settings.RedisNamespace),
		Events:   events.NewBus(connection, settings.RedisNamespace),
		Mail:     sender,
		Limiters: ratelimit.NewLimiters(connection, settings.RedisNamespace, settings.RateLimits),
		Sessions: account.Sessions{DB: db, Secret: []byte(settings.JWTSecret)},
	}, nil
}

// Close releases the connections.
func (a *App) Close() error {
	return errors.Join(database.Close(a.DB), a.Redis.Close())
}

// Serve answers requests on listener until ctx ends, then waits for the running
// requests and disconnects the WebSocket clients.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	handler, err := a.buildRouter()
	if err != nil {
		return err
	}
	defer runInBackground(a.Events.RunPublisher, a.Events.RunReceiver)()

	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       router.UploadTimeout,
		WriteTimeout:      router.UploadTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	drainCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(drainCtx)
}

// RunWorker processes jobs until ctx ends.
func (a *App) RunWorker(ctx context.Context) error {
	defer runInBackground(a.Events.RunPublisher)()
	worker := jobs.NewWorker(a.Redis, a.Config.RedisNamespace)
	a.registerJobs(worker)
	return worker.Run(ctx)
}

// runInBackground starts loops and returns a function that stops and awaits them.
func runInBackground(loops ...func(context.Context)) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	for _, loop := range loops {
		running.Go(func() { loop(ctx) })
	}
	return func() {
		cancel()
		running.Wait()
	}
}
