package community

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
)

var (
	errHidden           = apierror.New(api.ErrorCodeRecordHidden, "a curator hid this record; it cannot be shared again")
	errTermsNotAccepted = apierror.New(api.ErrorCodeForbidden, `sharing requires the community terms; send PATCH /me with {"termsAccepted": true}`)
)

// ShareCombination adds an own record to the community.
func (h Handler) ShareCombination(ctx context.Context, request api.ShareCombinationRequestObject) (api.ShareCombinationResponseObject, error) {
	if !identity.FromContext(ctx).HasAcceptedTerms {
		return nil, errTermsNotAccepted
	}
	record, err := h.setShared(ctx, request.ID, true)
	return api.ShareCombination200JSONResponse(record), err
}

// UnshareCombination withdraws an own record.
func (h Handler) UnshareCombination(ctx context.Context, request api.UnshareCombinationRequestObject) (api.UnshareCombinationResponseObject, error) {
	record, err := h.setShared(ctx, request.ID, false)
	return api.UnshareCombination200JSONResponse(record), err
}

func (h Handler) setShared(ctx context.Context, id uuid.UUID, shared bool) (api.Combination, error) {
	userID := identity.FromContext(ctx).UserID
	var before, after combination.Record
	err := database.Transact(ctx, h.DB, func(tx *gorm.DB) (err error) {
		if before, err = combination.Lock(tx, id); err != nil {
			return err
		}
		switch {
		case !before.IsVisibleTo(userID):
			return combination.ErrNotFound
		case !before.IsOwnedBy(userID):
			return combination.ErrNotOwner
		case shared && before.Hidden:
			return errHidden
		}
		changes := map[string]any{"shared": shared}
		// Sharing again keeps the first time, so it is no way to the top of Newest.
		if shared && before.FirstSharedAt == nil {
			changes["first_shared_at"] = database.Now()
		}
		if err := combination.UpdateLocked(tx, before, changes); err != nil {
			return err
		}
		after, err = combination.Get(tx, id)
		return err
	})
	if err != nil {
		return api.Combination{}, err
	}
	if before.Shared != shared {
		h.Events.NotifyOwner(userID)
		h.Events.AnnounceCommunityChange(id)
	}
	return after.ToAPI(userID), nil
}
