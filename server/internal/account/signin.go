package account

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/database"
	"wetside/server/internal/events"
	"wetside/server/internal/identity"
	"wetside/server/internal/jobs"
	"wetside/server/internal/mail"
	"wetside/server/internal/ratelimit"
)

var errInvalidCode = &apierror.Error{
	Code:    api.ErrorCodeInvalidCode,
	Message: "sign-in code is wrong, used or expired",
	Fields:  apierror.Fields{"token": api.FieldErrorCodeInvalid},
}

// Handler serves /auth and /me.
type Handler struct {
	DB       *gorm.DB
	Sessions Sessions
	Jobs     *jobs.Queue
	Events   *events.Bus
	Limiters ratelimit.Limiters
}

// RequestCode answers alike whether or not the address has an account.
func (h Handler) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	email, err := normalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := h.Limiters.CodesPerClient.Enforce(ctx, identity.FromContext(ctx).Network); err != nil {
		return nil, err
	}
	if err := h.Limiters.CodesPerAddress.Enforce(ctx, email); err != nil {
		return nil, err
	}
	expiresAt := database.Now().Add(codeLifetime)
	code, err := IssueCode(h.DB.WithContext(ctx), h.Sessions.Secret, email, expiresAt)
	if err != nil {
		return nil, fmt.Errorf("issue code: %w", err)
	}
	job := jobs.Job{Type: mail.JobType, Payload: composeCodeMail(email, code, request.Body.Language), Deadline: expiresAt, IsUrgent: true}
	return api.RequestCode204Response{}, h.Jobs.Enqueue(ctx, job)
}

// Login exchanges a code for a session.
func (h Handler) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	email, err := normalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	code := strings.Join(strings.Fields(request.Body.Token), "")

	var isValid bool
	var created api.Session
	err = database.Transact(ctx, h.DB, func(tx *gorm.DB) (err error) {
		if isValid, err = redeemCode(tx, h.Sessions.Secret, email, code); err != nil || !isValid {
			return err
		}
		user, err := FindOrCreateUser(tx, email)
		if err != nil {
			return err
		}
		created, err = h.Sessions.Create(tx, user)
		return err
	})
	if err != nil {
		return nil, err
	}
	if !isValid {
		return nil, errInvalidCode
	}
	return api.Login200JSONResponse(created), nil
}

// RefreshSession issues a token with a full lifetime.
func (h Handler) RefreshSession(ctx context.Context, _ api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	user, err := getCurrentUser(ctx, h.DB)
	if err != nil {
		return nil, err
	}
	renewed, err := h.Sessions.renew(ctx, identity.FromContext(ctx).SessionID, user)
	return api.RefreshSession200JSONResponse(renewed), err
}

// Logout revokes the caller's session and leaves the user's other phones signed in.
func (h Handler) Logout(ctx context.Context, _ api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	sessionID := identity.FromContext(ctx).SessionID
	if err := h.Sessions.revoke(ctx, sessionID); err != nil {
		return nil, err
	}
	h.Events.DisconnectSession(sessionID)
	return api.Logout204Response{}, nil
}
