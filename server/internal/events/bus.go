// Package events delivers change notices to the WebSocket clients of every
// instance. Delivery is best effort: clients are correct without it.
package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"wetside/server/api"
	"wetside/server/internal/identity"
)

const outboxCapacity = 1024

// notice is the message between instances.
type notice struct {
	// UserID restricts the notice to one user, and SessionID to one session.
	UserID    uuid.UUID `json:"userId,omitzero"`
	SessionID uuid.UUID `json:"sessionId,omitzero"`
	// Event is nil on a notice that disconnects its recipients.
	Event *api.Event `json:"event,omitempty"`
}

func (n notice) isFor(caller identity.Caller) bool {
	return (n.UserID == uuid.Nil || n.UserID == caller.UserID) &&
		(n.SessionID == uuid.Nil || n.SessionID == caller.SessionID)
}

// Bus connects this instance's clients to all instances through Redis.
// Publish after the transaction has committed; publishing never blocks.
type Bus struct {
	connection *redis.Client
	channel    string
	outbox     chan notice

	mutex       sync.Mutex
	subscribers map[chan api.Event]identity.Caller
}

// NewBus returns a bus whose Redis channel contains namespace.
func NewBus(connection *redis.Client, namespace string) *Bus {
	return &Bus{
		connection:  connection,
		channel:     namespace + ":events",
		outbox:      make(chan notice, outboxCapacity),
		subscribers: map[chan api.Event]identity.Caller{},
	}
}

// Broadcast sends event to every client, so it must describe public data only.
func (b *Bus) Broadcast(event api.Event) {
	b.publish(notice{Event: &event})
}

// NotifyOwner tells the phones of ownerID to pull.
func (b *Bus) NotifyOwner(ownerID uuid.UUID) {
	b.publish(notice{UserID: ownerID, Event: &api.Event{Type: api.EventTypeSync}})
}

// AnnounceCommunityChange tells every client that a record entered, changed in
// or left the community.
func (b *Bus) AnnounceCommunityChange(combinationID uuid.UUID) {
	b.Broadcast(api.Event{Type: api.EventTypeCommunity, CombinationID: &combinationID})
}

// DisconnectSession closes the connections of a revoked session.
func (b *Bus) DisconnectSession(sessionID uuid.UUID) {
	b.publish(notice{SessionID: sessionID})
}

// DisconnectUser closes the connections of a deleted account.
func (b *Bus) DisconnectUser(userID uuid.UUID) {
	b.publish(notice{UserID: userID})
}

func (b *Bus) publish(outgoing notice) {
	select {
	case b.outbox <- outgoing:
	default: // The outbox is full while Redis is unreachable.
	}
}

// RunPublisher sends the published notices to Redis until ctx ends.
func (b *Bus) RunPublisher(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case outgoing := <-b.outbox:
			if err := b.send(ctx, outgoing); err != nil && ctx.Err() == nil {
				slog.Warn("change notice dropped", "error", err)
			}
		}
	}
}

func (b *Bus) send(ctx context.Context, outgoing notice) error {
	payload, err := json.Marshal(outgoing)
	if err != nil {
		return err
	}
	return b.connection.Publish(ctx, b.channel, payload).Err()
}

// RunReceiver passes notices from Redis to this instance's clients until ctx
// ends, then disconnects them. The subscription reconnects by itself.
func (b *Bus) RunReceiver(ctx context.Context) {
	subscription := b.connection.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel() {
		var incoming notice
		if err := json.Unmarshal([]byte(message.Payload), &incoming); err != nil {
			slog.Warn("change notice is malformed", "error", err)
			continue
		}
		b.deliver(incoming)
	}
	b.deliver(notice{})
}
