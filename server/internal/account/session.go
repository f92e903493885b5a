package account

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
)

// tokenLifetime is long because months can pass between two rolls. Revocation
// does not depend on it.
const tokenLifetime = 365 * 24 * time.Hour

// errAccountDeleted tells a phone that its records no longer have an owner.
var errAccountDeleted = apierror.New(api.ErrorCodeAccountDeleted, "the account of this session token was deleted")

// session is one sign-in. Deleting the row revokes all its tokens.
type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Sessions issues and checks session tokens.
type Sessions struct {
	DB     *gorm.DB
	Secret []byte
}

// Create signs user in.
func (s Sessions) Create(tx *gorm.DB, user User) (api.Session, error) {
	created := session{ID: uuid.New(), UserID: user.ID, ExpiresAt: database.Now().Add(tokenLifetime)}
	if err := tx.Create(&created).Error; err != nil {
		return api.Session{}, fmt.Errorf("create session: %w", err)
	}
	return s.issueToken(created, user)
}

// Authenticate returns the caller behind token. A database failure is not a
// 401, which would sign the user out.
func (s Sessions) Authenticate(ctx context.Context, token string) (identity.Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired())
	if err != nil || uuid.Validate(claims.ID) != nil || uuid.Validate(claims.Subject) != nil {
		return identity.Caller{}, apierror.ErrUnauthorized
	}
	var caller identity.Caller
	err = s.DB.WithContext(ctx).Raw(`
		SELECT sessions.id AS session_id, user_id, is_curator, terms_accepted_at IS NOT NULL AS has_accepted_terms
		FROM sessions JOIN users ON users.id = user_id
		WHERE sessions.id = ?`, claims.ID).Scan(&caller).Error
	if err != nil {
		return identity.Caller{}, fmt.Errorf("find session: %w", err)
	}
	if !caller.IsSignedIn() {
		return identity.Caller{}, s.findRevocationError(ctx, claims.Subject)
	}
	return caller, nil
}

// findRevocationError returns the error for a valid token whose session is gone.
func (s Sessions) findRevocationError(ctx context.Context, userID string) error {
	var userCount int64
	if err := s.DB.WithContext(ctx).Model(&User{}).Where("id = ?", userID).Count(&userCount).Error; err != nil {
		return fmt.Errorf("find user: %w", err)
	}
	if userCount == 0 {
		return errAccountDeleted
	}
	return apierror.ErrUnauthorized
}

func (s Sessions) renew(ctx context.Context, sessionID uuid.UUID, user User) (api.Session, error) {
	renewed := session{ID: sessionID, ExpiresAt: database.Now().Add(tokenLifetime)}
	if err := s.DB.WithContext(ctx).Model(&renewed).Update("expires_at", renewed.ExpiresAt).Error; err != nil {
		return api.Session{}, fmt.Errorf("renew session: %w", err)
	}
	return s.issueToken(renewed, user)
}

func (s Sessions) revoke(ctx context.Context, sessionID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&session{ID: sessionID}).Error
}

func (s Sessions) issueToken(current session, user User) (api.Session, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        current.ID.String(),
		Subject:   user.ID.String(),
		ExpiresAt: jwt.NewNumericDate(current.ExpiresAt),
	}).SignedString(s.Secret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token: %w", err)
	}
	return api.Session{Token: token, User: user.toAPI(), ServerTime: api.Instant{Time: database.Now()}}, nil
}
