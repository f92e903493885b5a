// Package servertest runs the real routes in process, on a temporary database
// and Redis namespace. It fails the test when either service is unreachable.
package servertest

import (
	"context"
	"crypto/rand"
	"net"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/internal/app"
	"wetside/server/internal/config"
	"wetside/server/internal/database"
	"wetside/server/internal/scratch"
)

const (
	// PublicURL is the PUBLIC_URL of every test server.
	PublicURL = "https://wetside.test"
	// Timeout bounds every wait for an asynchronous result.
	Timeout = 20 * time.Second
	// PollInterval is the delay between the checks of such a wait.
	PollInterval = 20 * time.Millisecond

	unlimitedRate  = 1_000_000
	maxConnections = 5
)

// Server is one running instance.
type Server struct {
	*app.App
	URL string
	// Services is set on the instance that Start returns.
	Services scratch.Services
	// Inbox receives the mail that the worker sends.
	Inbox *Inbox
	// Stop shuts the instance down. The end of the test also does.
	Stop func()

	t testing.TB
}

// Option changes the settings of a server before it starts.
type Option func(*config.Config)

// Start migrates a new database and serves it, without a worker, a catalogue or
// an object store.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	services, err := scratch.Create(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, services.Remove(context.Background())) })

	inbox := startInbox(t)
	server := startInstance(t, inbox, config.Config{
		Database:       config.Database{DatabaseURL: services.DatabaseURL, DatabaseMaxConnections: maxConnections},
		RedisURL:       services.RedisURL,
		RedisNamespace: services.Name,
		PublicURL:      PublicURL,
		JWTSecret:      strings.Repeat(rand.Text(), 2),
		SMTPURL:        inbox.url,
		MailFrom:       "Wetside <wetside@example.com>",
		RateLimits: config.RateLimits{
			RequestsPerMinute:      unlimitedRate,
			CodesPerAddressPerHour: unlimitedRate,
			CodesPerClientPerHour:  unlimitedRate,
			ReportsPerHour:         unlimitedRate,
		},
	}, options)
	server.Services = services
	require.NoError(t, database.Migrate(t.Context(), server.DB))
	return server
}

// StartPeer starts another instance on the same database and Redis namespace.
func (s *Server) StartPeer(options ...Option) *Server {
	s.t.Helper()
	return startInstance(s.t, s.Inbox, s.Config, options)
}

// StartWorker processes jobs until the test ends.
func (s *Server) StartWorker() {
	runUntilCleanup(s.t, s.RunWorker)
}

func startInstance(t testing.TB, inbox *Inbox, settings config.Config, options []Option) *Server {
	t.Helper()
	for _, option := range options {
		option(&settings)
	}
	instance, err := app.New(settings)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, instance.Close()) })

	listener := openListener(t)
	stop := runUntilCleanup(t, func(ctx context.Context) error { return instance.Serve(ctx, listener) })
	return &Server{App: instance, URL: "http://" + listener.Addr().String(), Inbox: inbox, Stop: stop, t: t}
}

func openListener(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func runUntilCleanup(t testing.TB, run func(context.Context) error) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(t, run(ctx)) })
	stop = func() {
		cancel()
		running.Wait()
	}
	t.Cleanup(stop)
	return stop
}
