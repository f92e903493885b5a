package account

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"unicode"

	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
)

const minNameLength = 2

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
		if !isDisplayable(name) {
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

// isDisplayable rejects a name that is invisible or reorders the text around it.
func isDisplayable(name string) bool {
	isVisible := func(character rune) bool {
		return unicode.In(character, unicode.Letter, unicode.Number, unicode.Punct, unicode.Symbol)
	}
	isControl := func(character rune) bool { return unicode.In(character, unicode.Cc, unicode.Bidi_Control) }
	return len([]rune(name)) >= minNameLength && strings.ContainsFunc(name, isVisible) && !strings.ContainsFunc(name, isControl)
}

func getCurrentUser(ctx context.Context, db *gorm.DB) (User, error) {
	var user User
	err := db.WithContext(ctx).Where("id = ?", identity.FromContext(ctx).UserID).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, errAccountDeleted
	}
	return user, err
}
