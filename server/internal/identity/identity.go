// Package identity carries the caller of a request in its context.
package identity

import (
	"context"

	"github.com/google/uuid"
)

// Caller is the origin of a request. UserID is uuid.Nil when it is anonymous.
type Caller struct {
	UserID           uuid.UUID
	SessionID        uuid.UUID
	IsCurator        bool
	HasAcceptedTerms bool
	// Network is the client's IPv4 address or IPv6 /64 prefix.
	Network string
}

// IsSignedIn reports whether the request has a valid session.
func (c Caller) IsSignedIn() bool { return c.UserID != uuid.Nil }

type contextKey struct{}

// NewContext returns a context that carries caller.
func NewContext(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, contextKey{}, caller)
}

// FromContext returns the caller in ctx, or an anonymous one.
func FromContext(ctx context.Context) Caller {
	caller, _ := ctx.Value(contextKey{}).(Caller)
	return caller
}
