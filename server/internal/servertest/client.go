package servertest

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
	"wetside/server/internal/account"
)

// Object is a JSON object in a request.
type Object = map[string]any

// httpClient keeps no idle connection, which would delay a server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}, Timeout: Timeout}

// Client sends requests to one server as one user.
type Client struct {
	// User and Token are zero on an anonymous client.
	User  api.User
	Token string
	// Header is added to every request.
	Header http.Header

	url string
	t   testing.TB
}

// NewAnonymousClient returns a client without a session.
func (s *Server) NewAnonymousClient() Client {
	return Client{url: s.URL, t: s.t}
}

// SignIn starts a session for name@example.com, who has the display name name and
// has accepted the terms. A second call with the same name is a second phone.
func (s *Server) SignIn(name string) Client {
	s.t.Helper()
	user, err := account.FindOrCreateUser(s.DB, strings.ToLower(name)+"@example.com")
	require.NoError(s.t, err)
	require.NoError(s.t, s.DB.Model(&user).Updates(account.User{DisplayName: name, TermsAcceptedAt: &user.CreatedAt}).Error)
	session, err := s.Sessions.Create(s.DB, user)
	require.NoError(s.t, err)
	return Client{User: session.User, Token: session.Token, url: s.URL, t: s.t}
}

// SignInCurator is like SignIn, for an account with the curator flag.
func (s *Server) SignInCurator(name string) Client {
	s.t.Helper()
	require.NoError(s.t, account.GrantCurator(s.t.Context(), s.DB, name+"@example.com"))
	return s.SignIn(name)
}

// RevokeTermsAcceptance puts client's account in the state of a new one.
func (s *Server) RevokeTermsAcceptance(client Client) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Model(&account.User{ID: client.User.ID}).Update("terms_accepted_at", nil).Error)
}

// WithServer returns the same user as a client of another instance.
func (c Client) WithServer(server *Server) Client {
	c.url = server.URL
	return c
}

// WithTest returns a client that reports failures to t, such as a subtest.
func (c Client) WithTest(t testing.TB) Client {
	c.t = t
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or as it is if it is a []byte or an io.Reader. It is
// safe to call from any goroutine.
func (c Client) Send(method, path string, body any) Response {
	response, err := c.TrySend(method, path, body)
	assert.NoError(c.t, err, "%s %s", method, path)
	return response
}

// TrySend is like Send, but returns a transport error instead of failing the test.
func (c Client) TrySend(method, path string, body any) (Response, error) {
	result := Response{t: c.t}
	content, err := encodeBody(body)
	if err != nil {
		return result, err
	}
	request, err := http.NewRequestWithContext(context.Background(), method, c.url+path, content)
	if err != nil {
		return result, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for name, values := range c.Header {
		request.Header[name] = values
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return result, err
	}
	defer func() { _ = response.Body.Close() }()
	result.Status, result.Header = response.StatusCode, response.Header
	result.Body, err = io.ReadAll(response.Body)
	return result, err
}

func encodeBody(body any) (io.Reader, error) {
	switch content := body.(type) {
	case nil:
		return http.NoBody, nil
	case []byte:
		return bytes.NewReader(content), nil
	case io.Reader:
		return content, nil
	default:
		encoded, err := json.Marshal(body)
		return bytes.NewReader(encoded), err
	}
}

// Response is a completed request.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireSuccess ends the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "status %d, body %s", r.Status, r.Body)
}

// RequireError ends the test unless the response is an error with status.
func (r Response) RequireError(status int) api.Error {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body %s", r.Body)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}

// RequireFieldErrors returns the field errors of a 400.
func (r Response) RequireFieldErrors() map[string]api.FieldErrorCode {
	r.t.Helper()
	body := r.RequireError(http.StatusBadRequest)
	require.NotNil(r.t, body.Fields, "body %s", r.Body)
	return *body.Fields
}

// Decode returns the body of a 2xx response.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
