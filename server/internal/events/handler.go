package events

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/identity"
)

const (
	subprotocol      = "wetside"
	pingInterval     = 25 * time.Second
	pongTimeout      = 60 * time.Second
	writeTimeout     = 10 * time.Second
	maxIncomingBytes = 512
)

// Handler serves GET /events.
type Handler struct {
	Bus *Bus
}

var upgrader = websocket.Upgrader{
	Subprotocols: []string{subprotocol},
	// The router's CORS middleware has already rejected any other origin.
	CheckOrigin: func(*http.Request) bool { return true },
}

// GetSubprotocolToken returns the session token that a WebSocket client offers
// as its second subprotocol, because browsers cannot set headers on one.
func GetSubprotocolToken(request *http.Request) string {
	if offered := websocket.Subprotocols(request); len(offered) == 2 && offered[0] == subprotocol {
		return offered[1]
	}
	return ""
}

// StreamEvents upgrades the request to a WebSocket.
func (h Handler) StreamEvents(ctx context.Context, _ api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	request, ok := ctx.Value(gin.ContextRequestKey).(*http.Request)
	if !ok || !websocket.IsWebSocketUpgrade(request) {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "request is not a WebSocket upgrade")
	}
	if !h.Bus.hasCapacity(identity.FromContext(ctx).Network) {
		return nil, apierror.New(api.ErrorCodeLimitReached, "client has too many open connections")
	}
	return streamResponse{bus: h.Bus, request: request}, nil
}

type streamResponse struct {
	bus     *Bus
	request *http.Request
}

// VisitStreamEventsResponse returns no error, since the upgrader answers a
// failed handshake itself and an upgraded connection has no HTTP response.
func (r streamResponse) VisitStreamEventsResponse(writer http.ResponseWriter) error {
	// Subscribing first means that a client misses nothing after the handshake.
	events, unsubscribe := r.bus.subscribe(identity.FromContext(r.request.Context()))
	defer unsubscribe()
	if connection, err := upgrader.Upgrade(writer, r.request, nil); err == nil {
		writeEvents(connection, events)
		_ = connection.Close()
	}
	return nil
}

func writeEvents(connection *websocket.Conn, events <-chan api.Event) {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		discardMessages(connection)
	}()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	for err := error(nil); err == nil; {
		select {
		case <-disconnected:
			return
		case <-pings.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case event, isOpen := <-events:
			if !isOpen {
				return
			}
			_ = connection.SetWriteDeadline(time.Now().Add(writeTimeout))
			err = connection.WriteJSON(event)
		}
	}
}

// discardMessages reads until the client closes or stops answering pings.
func discardMessages(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxIncomingBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.ReadMessage()
	}
}
