// Package router applies openapi.yaml to requests: its routes, access rules,
// body limits and schemas.
package router

import (
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"slices"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/config"
	"wetside/server/internal/ratelimit"
)

const preflightMaxAge = 2 * time.Hour

// Options holds the dependencies of a router.
type Options struct {
	Config       config.Config
	Handlers     api.StrictServerInterface
	Authenticate Authenticator
	Limiter      ratelimit.Limiter
}

func init() { gin.SetMode(gin.ReleaseMode) }

// New returns an engine that serves every operation of openapi.yaml. A route
// added to it afterwards is public and rate-limited.
func New(options Options) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(options.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(
		newCORS(options.Config),
		gin.CustomRecoveryWithWriter(nil, writePanic),
		setDefaultHeaders,
		newAccessControl(operations, options.Authenticate, options.Limiter),
		newValidator(operations),
	)
	engine.NoRoute(func(c *gin.Context) {
		apierror.Write(c, apierror.New(api.ErrorCodeNotFound, "route not found"))
	})

	handlers := api.NewStrictHandlerWithOptions(options.Handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc: writeBindingError,
		HandlerErrorFunc:        apierror.Write,
		ResponseErrorHandlerFunc: func(c *gin.Context, err error) {
			slog.Warn("response incomplete", "route", c.FullPath(), "error", err)
		},
	})
	api.RegisterHandlersWithOptions(engine, handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
	return engine, nil
}

// AddCompression gzips the responses of handler, except short ones, images and
// those that already have a Content-Encoding.
func AddCompression(handler http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return wrap(handler), nil
}

// newCORS also guards the WebSocket. React Native sends the server's own origin
// there, which the middleware accepts as same-origin.
func newCORS(settings config.Config) gin.HandlerFunc {
	origins := slices.Concat(settings.CORSOrigins, []string{settings.PublicURL})
	return cors.New(cors.Config{
		AllowOriginFunc: func(origin string) bool { return slices.Contains(origins, origin) },
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type"},
		ExposeHeaders:   []string{"Date", "Retry-After"},
		MaxAge:          preflightMaxAge,
	})
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// copyContext gives handlers a context that Gin does not recycle: database/sql
// reads it from other goroutines after the handler has returned.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

// writeBindingError handles what passes validation and still fails to decode,
// such as 400.0 for an integer.
func writeBindingError(c *gin.Context, err error) {
	if mismatch, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		path := strings.TrimPrefix(mismatch.Field, "RecipeInput.")
		apierror.Write(c, apierror.NewInvalid(apierror.Fields{path: api.FieldErrorCodeInvalid}))
		return
	}
	apierror.Write(c, apierror.New(api.ErrorCodeInvalidRequest, err.Error()))
}

func writePanic(c *gin.Context, cause any) {
	apierror.Write(c, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
}
