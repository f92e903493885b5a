package account_test

import (
	"fmt"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/account"
	"wetside/server/internal/config"
	"wetside/server/internal/servertest"
)

type object = servertest.Object

const email = "ann@example.com"

func startWithWorker(t *testing.T) *servertest.Server {
	t.Parallel()
	server := servertest.Start(t)
	server.StartWorker()
	return server
}

func requestCode(server *servertest.Server, address string) servertest.Response {
	return server.NewAnonymousClient().Post("/auth/code", object{"email": address})
}

func receiveCode(server *servertest.Server, address string) string {
	requestCode(server, address).RequireSuccess()
	return regexp.MustCompile(`\d{6}`).FindString(server.Inbox.WaitForMessage().Body)
}

func logIn(server *servertest.Server, address, code string) servertest.Response {
	return server.NewAnonymousClient().Post("/auth/login", object{"provider": "email", "email": address, "token": code})
}

func TestMailedCodeCreatesAnAccountAndASession(t *testing.T) {
	server := startWithWorker(t)

	session := servertest.Decode[api.Session](logIn(server, email, receiveCode(server, email)))

	client := server.NewAnonymousClient()
	client.Token = session.Token
	assert.Equal(t, session.User, servertest.Decode[api.User](client.Get("/me")))
	assert.Regexp(t, `^Photographer \d{4}$`, session.User.DisplayName)
	assert.False(t, session.User.TermsAccepted || session.User.IsCurator)
}

func TestCaseAndSpacesInAddressAndCodeAreIgnored(t *testing.T) {
	server := startWithWorker(t)
	existing := server.SignIn("Ann").User
	code := receiveCode(server, " Ann@Example.com ")

	session := servertest.Decode[api.Session](logIn(server, "ANN@example.com", code[:3]+" "+code[3:]))

	assert.Equal(t, existing.ID, session.User.ID)
}

func TestMailIsInTheRequestedLanguageOrInEnglish(t *testing.T) {
	server := startWithWorker(t)

	for language, expected := range map[string]string{"de-AT": "Gib diesen Code", "FR": "Saisissez ce code", "es": "Escribe este código", "ja": "Enter this code"} {
		server.NewAnonymousClient().Post("/auth/code", object{"email": email, "language": language}).RequireSuccess()

		assert.Contains(t, server.Inbox.WaitForMessage().Body, expected)
	}
}

func TestCodeWorksOnceUnderConcurrentAttempts(t *testing.T) {
	server := startWithWorker(t)
	code, statuses := receiveCode(server, email), make([]int, 3)

	servertest.RunConcurrently(len(statuses), func(index int) { statuses[index] = logIn(server, email, code).Status })

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusBadRequest, http.StatusBadRequest}, statuses)
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	server := startWithWorker(t)

	for wrongAttemptCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		code := receiveCode(server, email)
		servertest.RunConcurrently(wrongAttemptCount, func(int) { logIn(server, email, "wrong") })

		assert.Equal(t, expectedStatus, logIn(server, email, code).Status, "after %d wrong attempts", wrongAttemptCount)
	}
}

func TestExpiredCodeIsRejected(t *testing.T) {
	server := startWithWorker(t)
	code := receiveCode(server, email)
	require.NoError(t, server.DB.Exec(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`).Error)

	assert.Equal(t, api.ErrorCodeInvalidCode, logIn(server, email, code).RequireError(http.StatusBadRequest).Code)
}

func TestCodeDoesNotWorkForAnotherAddress(t *testing.T) {
	server := startWithWorker(t)

	logIn(server, "bob@example.com", receiveCode(server, email)).RequireError(http.StatusBadRequest)
}

func TestMalformedAddressGetsAFieldError(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	for _, address := range []string{"", "ann", "ann@example", "ann@[192.0.2.1]", "Ann <ann@example.com>", "ann@example.com, bob@example.com", "ann@example.com\r\nBcc: bob@example.com"} {
		assert.Contains(t, requestCode(server, address).RequireFieldErrors(), "email", address)
	}
}

func TestCodesAreLimitedPerAddressAcrossInstances(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(settings *config.Config) { settings.RateLimits.CodesPerAddressPerHour = 1 })
	peer := server.StartPeer()
	requestCode(server, email).RequireSuccess()

	requestCode(peer, "ANN@example.com").RequireError(http.StatusTooManyRequests)
	requestCode(peer, "bob@example.com").RequireSuccess()
}

func TestCodesAreLimitedPerClient(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(settings *config.Config) { settings.RateLimits.CodesPerClientPerHour = 2 })
	for index := range 2 {
		requestCode(server, fmt.Sprintf("user%d@example.com", index)).RequireSuccess()
	}

	requestCode(server, email).RequireError(http.StatusTooManyRequests)
}

func TestPurgeDeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann, bob := server.SignIn("Ann"), server.SignIn("Bob")
	require.NoError(t, server.DB.Exec(`UPDATE sessions SET expires_at = ? WHERE user_id = ?`, time.Now().Add(-time.Hour), ann.User.ID).Error)

	require.NoError(t, account.PurgeExpired(t.Context(), server.DB))

	ann.Get("/me").RequireError(http.StatusUnauthorized)
	bob.Get("/me").RequireSuccess()
}
