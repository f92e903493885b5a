package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

func readClaims(t *testing.T, token string) jwt.RegisteredClaims {
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(token, &claims)
	require.NoError(t, err)
	return claims
}

// signAgain returns client with a token for the same session and another expiry or key.
func signAgain(t *testing.T, client servertest.Client, lifetime time.Duration, method jwt.SigningMethod, key any) servertest.Client {
	claims := readClaims(t, client.Token)
	claims.ExpiresAt = jwt.NewNumericDate(time.Now().Add(lifetime))
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	client.Token = token
	return client
}

func TestExpiredOrWronglySignedTokenIsRejected(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann := server.SignIn("Ann")

	signAgain(t, ann, -time.Minute, jwt.SigningMethodHS256, server.Sessions.Secret).Get("/me").RequireError(http.StatusUnauthorized)
	signAgain(t, ann, time.Hour, jwt.SigningMethodHS256, []byte("another secret")).Get("/me").RequireError(http.StatusUnauthorized)
	signAgain(t, ann, time.Hour, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType).Get("/me").RequireError(http.StatusUnauthorized)
}

func TestRefreshRestoresTheFullLifetime(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	nearlyExpired := signAgain(t, server.SignIn("Ann"), time.Minute, jwt.SigningMethodHS256, server.Sessions.Secret)

	renewed := servertest.Decode[api.Session](nearlyExpired.Post("/auth/refresh", nil))

	assert.WithinDuration(t, time.Now().Add(365*24*time.Hour), readClaims(t, renewed.Token).ExpiresAt.Time, time.Hour)
}

func TestPreviousTokenSurvivesARefresh(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	ann.Post("/auth/refresh", nil).RequireSuccess()

	ann.Get("/me").RequireSuccess()
}

func TestLogoutRevokesOneSessionOnEveryInstance(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	phone, otherPhone := server.SignIn("Ann"), server.SignIn("Ann")

	phone.Post("/auth/logout", nil).RequireSuccess()

	phone.WithServer(server.StartPeer()).Get("/me").RequireError(http.StatusUnauthorized)
	otherPhone.Get("/me").RequireSuccess()
}

func TestRevokedSessionIsNotReportedAsADeletedAccount(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	ann.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, api.ErrorCodeUnauthorized, ann.Get("/me").RequireError(http.StatusUnauthorized).Code)
}
