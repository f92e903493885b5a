package account

import (
	"net/mail"
	"regexp"
	"strings"

	"wetside/server/api"
	"wetside/server/internal/apierror"
)

// publicDomainPattern excludes a local host name and an IP address in brackets.
var publicDomainPattern = regexp.MustCompile(`@[^@\[]+\.[^@]+$`)

// normalizeEmail accepts a bare address only, without a name or a comment.
func normalizeEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email || !publicDomainPattern.MatchString(email) {
		return "", apierror.NewInvalid(apierror.Fields{"email": api.FieldErrorCodeInvalid})
	}
	return email, nil
}
