package router

import (
	"cmp"
	"context"
	"net/http"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/events"
	"wetside/server/internal/identity"
	"wetside/server/internal/ratelimit"
)

const (
	healthRoute = "/healthz"
	// ipv6NetworkBits is the prefix length that one subscriber controls.
	ipv6NetworkBits = 64
)

// Authenticator returns the caller behind a session token.
type Authenticator func(ctx context.Context, token string) (identity.Caller, error)

// newAccessControl identifies the caller, applies the request rate limit and
// enforces the operation's access level.
func newAccessControl(operations operationTable, authenticate Authenticator, limiter ratelimit.Limiter) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.FullPath() == healthRoute {
			return
		}
		ctx := c.Request.Context()
		caller, accessErr := authorizeRequest(c.Request, operations.find(c).access, authenticate)
		caller.Network = resolveNetwork(c.ClientIP())

		limitKey := caller.Network
		if caller.IsSignedIn() {
			limitKey = caller.UserID.String()
		}
		if err := cmp.Or(limiter.EnforceIfAvailable(ctx, limitKey), accessErr); err != nil {
			apierror.Write(c, err)
			return
		}
		c.Request = c.Request.WithContext(identity.NewContext(ctx, caller))
	}
}

func authorizeRequest(request *http.Request, access accessLevel, authenticate Authenticator) (identity.Caller, error) {
	token := readToken(request)
	if access == accessPublic || (access == accessOptional && token == "") {
		return identity.Caller{}, nil
	}
	ctx, cancel := context.WithTimeout(request.Context(), defaultTimeout)
	defer cancel()
	caller, err := authenticate(ctx, token)
	if err == nil && access == accessCurator && !caller.IsCurator {
		err = apierror.New(api.ErrorCodeForbidden, "operation requires a curator")
	}
	return caller, err
}

func readToken(request *http.Request) string {
	if scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " "); strings.EqualFold(scheme, "Bearer") {
		return token
	}
	return events.GetSubprotocolToken(request)
}

func resolveNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}
