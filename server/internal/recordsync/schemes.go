package recordsync

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/identity"
)

// PutScheme stores a scheme unless a later version is stored.
func (h Handler) PutScheme(ctx context.Context, request api.PutSchemeRequestObject) (api.PutSchemeResponseObject, error) {
	input := request.Body
	mutation := buildMutation(input.UpdatedAt, input.MutationID, input.Deleted)
	winner, err := h.pushScheme(ctx, request.ID, mutation, func(scheme *combination.Scheme) {
		scheme.Name = input.Name
		scheme.InitialSeconds = input.InitialSeconds
		scheme.IntervalSeconds = input.IntervalSeconds
		scheme.AgitateSeconds = input.AgitateSeconds
		scheme.CustomEvents = input.CustomEvents
		scheme.InversionCount = input.InversionCount
	})
	return api.PutScheme200JSONResponse(winner), err
}

// DeleteScheme marks a scheme as deleted unless a later version is stored. The
// pattern stays, because a record on another phone may still reference it.
func (h Handler) DeleteScheme(ctx context.Context, request api.DeleteSchemeRequestObject) (api.DeleteSchemeResponseObject, error) {
	mutation := buildMutation(request.Params.UpdatedAt, request.Params.MutationID, true)
	winner, err := h.pushScheme(ctx, request.ID, mutation, func(*combination.Scheme) {})
	return api.DeleteScheme200JSONResponse(winner), err
}

// pushScheme applies edit to the stored scheme, or to a blank one, if mutation wins.
func (h Handler) pushScheme(ctx context.Context, id uuid.UUID, mutation api.Mutation, edit func(*combination.Scheme)) (api.AgitationScheme, error) {
	userID := identity.FromContext(ctx).UserID
	var winner combination.Scheme
	var isWinner bool
	err := database.Transact(ctx, h.DB, func(tx *gorm.DB) (err error) {
		var version combination.Version
		if version, isWinner, err = decideWrite(tx, winner.TableName(), userID, id, mutation); err != nil {
			return err
		}
		if err := tx.Where("id = ?", id).Find(&winner).Error; err != nil || !isWinner {
			return err
		}
		winner.Version = version
		edit(&winner)
		return combination.SaveSchemes(tx, winner)
	})
	if err != nil {
		return api.AgitationScheme{}, err
	}
	if isWinner {
		h.Events.NotifyOwner(userID)
	}
	return winner.ToAPI(), nil
}
