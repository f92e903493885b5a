package moderation

import (
	"context"
	"fmt"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/identity"
)

const maxBlockCount = 1000

// ListBlocks returns the members whom the caller blocked.
func (h Handler) ListBlocks(ctx context.Context, _ api.ListBlocksRequestObject) (api.ListBlocksResponseObject, error) {
	items := []api.BlockedUser{}
	err := h.DB.WithContext(ctx).Raw(`
		SELECT id, display_name FROM users JOIN blocks ON blocked_id = id
		WHERE user_id = ? ORDER BY lower(display_name), id`, identity.FromContext(ctx).UserID).Scan(&items).Error
	return api.ListBlocks200JSONResponse{Items: items}, err
}

// BlockUser also succeeds for an account that no longer exists.
func (h Handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	userID := identity.FromContext(ctx).UserID
	if request.ID == userID {
		return nil, apierror.NewInvalid(apierror.Fields{"id": api.FieldErrorCodeInvalid})
	}
	db := h.DB.WithContext(ctx)
	var otherBlockCount int64
	if err := db.Table("blocks").Where("user_id = ? AND blocked_id <> ?", userID, request.ID).Count(&otherBlockCount).Error; err != nil {
		return nil, err
	}
	if otherBlockCount >= maxBlockCount {
		return nil, apierror.New(api.ErrorCodeLimitReached, fmt.Sprintf("a user can block at most %d members", maxBlockCount))
	}
	return api.BlockUser204Response{}, db.Exec(`
		INSERT INTO blocks (user_id, blocked_id) SELECT ?, id FROM users WHERE id = ? FOR KEY SHARE
		ON CONFLICT DO NOTHING`, userID, request.ID).Error
}

// UnblockUser removes a block, if there is one.
func (h Handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	return api.UnblockUser204Response{}, h.DB.WithContext(ctx).
		Exec(`DELETE FROM blocks WHERE user_id = ? AND blocked_id = ?`, identity.FromContext(ctx).UserID, request.ID).Error
}
