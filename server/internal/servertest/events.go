package servertest

import (
	"net/http"
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"wetside/server/api"
)

// EventStream is an open connection to GET /events.
type EventStream struct {
	connection *websocket.Conn
	client     Client
}

// DialEvents connects as a browser does, with the token as a subprotocol. It
// returns the handshake's status.
func (c Client) DialEvents() (EventStream, int) {
	c.t.Helper()
	var dialer websocket.Dialer
	if c.Token != "" {
		dialer.Subprotocols = []string{"wetside", c.Token}
	}
	connection, response, err := dialer.Dial(strings.Replace(c.url, "http", "ws", 1)+"/events", c.Header)
	require.NotNil(c.t, response, "dial: %v", err)
	require.NoError(c.t, response.Body.Close())
	if connection != nil {
		c.t.Cleanup(func() { _ = connection.Close() })
	}
	return EventStream{connection, c}, response.StatusCode
}

// OpenEvents is like DialEvents, and requires the handshake to succeed.
func (c Client) OpenEvents() EventStream {
	c.t.Helper()
	stream, status := c.DialEvents()
	require.Equal(c.t, http.StatusSwitchingProtocols, status)
	return stream
}

// ReadUntil returns the events up to and including the next one of eventType.
func (s EventStream) ReadUntil(eventType api.EventType) []api.Event {
	s.client.t.Helper()
	var events []api.Event
	for {
		event, err := s.read()
		require.NoError(s.client.t, err)
		if events = append(events, event); event.Type == eventType {
			return events
		}
	}
}

// RequireClosed waits until the server closes the connection.
func (s EventStream) RequireClosed() {
	s.client.t.Helper()
	var err error
	for err == nil {
		_, err = s.read()
	}
	require.True(s.client.t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), "error %v", err)
}

// WaitForSubscriptions returns once instanceCount instances receive notices.
func (s *Server) WaitForSubscriptions(instanceCount int64) {
	s.t.Helper()
	channel := s.Config.RedisNamespace + ":events"
	require.Eventually(s.t, func() bool {
		return s.Redis.PubSubNumSub(s.t.Context(), channel).Val()[channel] == instanceCount
	}, Timeout, PollInterval)
}

func (s EventStream) read() (api.Event, error) {
	var event api.Event
	if err := s.connection.SetReadDeadline(time.Now().Add(Timeout)); err != nil {
		return event, err
	}
	err := s.connection.ReadJSON(&event)
	return event, err
}
