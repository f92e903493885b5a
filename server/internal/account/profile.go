package account

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"unicode"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
	"wetside/server/internal/revision"
)

// GetMe returns the caller's profile.
func (h Handler) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	user, err := getCurrentUser(ctx, h.DB)
	return api.GetMe200JSONResponse(user.toAPI()), err
}

// UpdateMe changes the fields that the request contains.
func (h Handler) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	changes := map[string]any{}
	if request.Body.DisplayName != nil {
		name := strings.Join(strings.Fields(*request.Body.DisplayName), " ")
		if len([]rune(name)) < 2 || strings.ContainsFunc(name, unicode.IsControl) {
			return nil, apierror.NewInvalid(apierror.Fields{"displayName": api.FieldErrorCodeInvalid})
		}
		changes["display_name"] = name
	}
	if accepted := request.Body.TermsAccepted; accepted != nil && *accepted {
		changes["terms_accepted_at"] = gorm.Expr("coalesce(terms_accepted_at, ?)", database.Now())
	}
	if err := h.DB.WithContext(ctx).Model(&User{ID: identity.FromContext(ctx).UserID}).Updates(changes).Error; err != nil {
		return nil, fmt.Errorf("update user: %w", err)
	}
	user, err := getCurrentUser(ctx, h.DB)
	return api.UpdateMe200JSONResponse(user.toAPI()), err
}

// DeleteMe deletes the user's row; foreign keys cascade to everything that it
// owns. No tombstones remain, so the user's phones keep their local records.
func (h Handler) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	err := database.Transact(ctx, h.DB, func(tx *gorm.DB) error {
		// The lock makes a concurrent rating wait, so none escapes RemoveRatings.
		user, err := getCurrentUser(ctx, tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}))
		if err != nil {
			return err
		}
		if err := h.RemoveRatings(tx, user.ID); err != nil {
			return fmt.Errorf("remove ratings: %w", err)
		}
		if err := revision.DeleteScope(tx, user.ID); err != nil {
			return err
		}
		return tx.Delete(&user).Error
	})
	if err != nil {
		return nil, err
	}
	h.Events.DisconnectUser(identity.FromContext(ctx).UserID)
	h.Events.Broadcast(api.Event{Type: api.EventTypeCommunity})
	h.Events.Broadcast(api.Event{Type: api.EventTypeCatalogue})
	return api.DeleteMe204Response{}, nil
}

func getCurrentUser(ctx context.Context, db *gorm.DB) (User, error) {
	var user User
	err := db.WithContext(ctx).Where("id = ?", identity.FromContext(ctx).UserID).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apierror.ErrUnauthorized
	}
	return user, err
}
