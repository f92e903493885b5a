package router_test

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/config"
	"wetside/server/internal/servertest"
)

type object = servertest.Object

func allowOneRequest(settings *config.Config) { settings.RateLimits.RequestsPerMinute = 1 }

func sendFrom(server *servertest.Server, forwardedFor string) int {
	client := server.NewAnonymousClient()
	client.Header = http.Header{"X-Forwarded-For": {forwardedFor}}
	return client.Get("/community").Status
}

func TestRequestLimitHoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, allowOneRequest)
	ann := server.SignIn("Ann")
	ann.Get("/me").RequireSuccess()

	response := ann.WithServer(server.StartPeer()).Get("/me")

	assert.Equal(t, api.ErrorCodeRateLimited, response.RequireError(http.StatusTooManyRequests).Code)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestUsersBehindOneAddressHaveSeparateLimits(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, allowOneRequest)
	server.SignIn("Ann").Get("/me").RequireSuccess()

	server.SignIn("Bob").Get("/me").RequireSuccess()
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, allowOneRequest)
	sendFrom(server, "192.0.2.1")

	assert.Equal(t, http.StatusTooManyRequests, sendFrom(server, "192.0.2.2"))
}

func TestClientsBehindATrustedProxyAreLimitedByNetwork(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, allowOneRequest, func(settings *config.Config) { settings.TrustedProxies = []string{"127.0.0.1"} })
	sendFrom(server, "2001:db8:0:1::1")

	assert.Equal(t, http.StatusTooManyRequests, sendFrom(server, "2001:db8:0:1::2"))
	assert.Equal(t, http.StatusOK, sendFrom(server, "2001:db8:0:2::1"))
}

func TestBodyPastTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewAnonymousClient()
	body := `{"email": "` + strings.Repeat("a", 64<<10) + `"}`

	client.Post("/auth/code", []byte(body)).RequireError(http.StatusRequestEntityTooLarge)
	withoutContentLength := io.MultiReader(strings.NewReader(body))
	client.Post("/auth/code", withoutContentLength).RequireError(http.StatusRequestEntityTooLarge)
}

func TestMalformedBodyGetsAFieldError(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	for _, body := range []string{"", "{", "null", "[]", `"text"`} {
		fields := ann.Put(servertest.BuildRecordPath(uuid.New()), []byte(body)).RequireFieldErrors()

		assert.Equal(t, map[string]api.FieldErrorCode{"body": api.FieldErrorCodeInvalid}, fields, body)
	}
}

func TestIntegerWithADecimalPointGetsAFieldError(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	response := ann.Put(servertest.BuildRecordPath(uuid.New()), ann.NewRecordBody(object{"ei": json.Number("400.0")}))

	assert.Equal(t, map[string]api.FieldErrorCode{"ei": api.FieldErrorCodeInvalid}, response.RequireFieldErrors())
}

func TestInvalidParameterGetsAFieldError(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewAnonymousClient()

	for path, field := range map[string]string{
		"/community?limit=51":   "limit",
		"/community?sort=best":  "sort",
		"/community?ei=fast":    "ei",
		"/community?film=a%00b": "film",
		"/community?q=%ff":      "q",
		"/combinations/1":       "id",
	} {
		assert.Contains(t, client.Get(path).RequireFieldErrors(), field, path)
	}
}

func TestUnknownRouteGetsTheErrorBody(t *testing.T) {
	t.Parallel()
	client := servertest.Start(t).NewAnonymousClient()

	assert.Equal(t, api.ErrorCodeNotFound, client.Get("/unknown").RequireError(http.StatusNotFound).Code)
}

func TestInternalErrorRevealsNoDetail(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	require.NoError(t, server.DB.Exec(`DROP TABLE blocks`).Error)

	response := server.SignIn("Ann").Get("/blocks")

	assert.Equal(t, api.Error{Code: api.ErrorCodeInternal, Message: "internal server error"}, response.RequireError(http.StatusInternalServerError))
}

func TestLargeResponseIsCompressed(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")
	ann.CreateRecord(object{"notes": strings.Repeat("n", 500)})
	ann.Header = http.Header{"Accept-Encoding": {"gzip"}}

	assert.Equal(t, "gzip", ann.Get("/combinations").Header.Get("Content-Encoding"))
}
