package events

import (
	"wetside/server/api"
	"wetside/server/internal/identity"
)

const (
	subscriberCapacity = 64
	// maxConnectionsPerNetwork allows for many phones behind one carrier address.
	maxConnectionsPerNetwork = 100
)

// deliver disconnects a client that has fallen behind; it pulls on reconnecting.
func (b *Bus) deliver(incoming notice) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for subscriber, caller := range b.subscribers {
		if !incoming.isFor(caller) {
			continue
		}
		if incoming.Event == nil || len(subscriber) == cap(subscriber) {
			delete(b.subscribers, subscriber)
			close(subscriber)
			continue
		}
		subscriber <- *incoming.Event
	}
}

// hasCapacity reports whether this instance accepts another connection from network.
func (b *Bus) hasCapacity(network string) bool {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	connectionCount := 0
	for _, caller := range b.subscribers {
		if caller.Network == network {
			connectionCount++
		}
	}
	return connectionCount < maxConnectionsPerNetwork
}

// subscribe returns the events for caller. The bus closes the channel to
// disconnect the client.
func (b *Bus) subscribe(caller identity.Caller) (events <-chan api.Event, unsubscribe func()) {
	subscriber := make(chan api.Event, subscriberCapacity)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[subscriber] = caller
	return subscriber, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		delete(b.subscribers, subscriber)
	}
}
