package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wetside/server/api"
	"wetside/server/internal/servertest"
)

func updateMe(client servertest.Client, body object) servertest.Response {
	return client.Send(http.MethodPatch, "/me", body)
}

func TestUserSetsANameAndAcceptsTheTerms(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ann := server.SignIn("Ann")
	server.RevokeTermsAcceptance(ann)

	user := servertest.Decode[api.User](updateMe(ann, object{"displayName": " Ann  Lee ", "termsAccepted": true}))

	assert.Equal(t, "Ann Lee", user.DisplayName)
	assert.True(t, user.TermsAccepted)
}

func TestUserCannotSetTheCuratorFlagOrAddress(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	assert.Equal(t, ann.User, servertest.Decode[api.User](updateMe(ann, object{"isCurator": true, "email": "bob@example.com"})))
}

func TestInvalidDisplayNameGetsAFieldError(t *testing.T) {
	t.Parallel()
	ann := servertest.Start(t).SignIn("Ann")

	for _, name := range []string{"A", " A ", "\u00a0A\u00a0", "A\x1bB", "\u200b\u200b", "Ann\u202e", strings.Repeat("a", 31)} {
		assert.Contains(t, updateMe(ann, object{"displayName": name}).RequireFieldErrors(), "displayName", name)
	}
}
