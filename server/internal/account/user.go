// Package account signs users in by mailed code and manages their sessions and
// profiles.
package account

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wetside/server/api"
)

// User is a row of the table users.
type User struct {
	ID              uuid.UUID
	Email           string
	DisplayName     string
	IsCurator       bool
	TermsAcceptedAt *time.Time
	CreatedAt       time.Time
}

// toAPI includes the address, so its result goes to the user alone.
func (u User) toAPI() api.User {
	return api.User{
		ID:            u.ID,
		Email:         u.Email,
		DisplayName:   u.DisplayName,
		IsCurator:     u.IsCurator,
		TermsAccepted: u.TermsAcceptedAt != nil,
		CreatedAt:     api.Instant{Time: u.CreatedAt.UTC()},
	}
}

// FindOrCreateUser returns the account of a normalised address. A new account's
// name reveals nothing of the address.
func FindOrCreateUser(tx *gorm.DB, email string) (User, error) {
	created := User{ID: uuid.New(), Email: email, DisplayName: fmt.Sprintf("Photographer %04d", rand.IntN(10_000))}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&created).Error; err != nil {
		return User{}, fmt.Errorf("create user: %w", err)
	}
	var user User
	err := tx.Where("email = ?", email).Take(&user).Error
	return user, err
}

// GrantCurator sets the curator flag, creating the account if it is new.
func GrantCurator(ctx context.Context, db *gorm.DB, address string) error {
	email, err := normalizeEmail(address)
	if err != nil {
		return fmt.Errorf("%q is not an email address", address)
	}
	user, err := FindOrCreateUser(db.WithContext(ctx), email)
	if err != nil {
		return err
	}
	return db.WithContext(ctx).Model(&user).Update("is_curator", true).Error
}
