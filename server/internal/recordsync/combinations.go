// Package recordsync keeps a user's combinations and schemes equal on all of
// that user's phones.
package recordsync

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/events"
	"wetside/server/internal/identity"
)

// Handler serves the operations tagged sync.
type Handler struct {
	DB     *gorm.DB
	Events *events.Bus
}

// PutCombination stores a record unless a later version is stored.
func (h Handler) PutCombination(ctx context.Context, request api.PutCombinationRequestObject) (api.PutCombinationResponseObject, error) {
	winner, err := h.pushRecord(ctx, request.ID, request.Body.Mutation, request.Body.RecipeInput)
	return api.PutCombination200JSONResponse(winner), err
}

// DeleteCombination stores a tombstone unless a later version is stored.
func (h Handler) DeleteCombination(ctx context.Context, request api.DeleteCombinationRequestObject) (api.DeleteCombinationResponseObject, error) {
	mutation := buildMutation(request.Params.UpdatedAt, request.Params.MutationID, true)
	winner, err := h.pushRecord(ctx, request.ID, mutation, api.RecipeInput{})
	return api.DeleteCombination200JSONResponse(winner), err
}

func (h Handler) pushRecord(ctx context.Context, id uuid.UUID, mutation api.Mutation, recipe api.RecipeInput) (api.Combination, error) {
	userID := identity.FromContext(ctx).UserID
	var winner combination.Record
	var isWinner, wasUnshared bool
	err := database.Transact(ctx, h.DB, func(tx *gorm.DB) (err error) {
		var version combination.Version
		version, isWinner, err = decideWrite(tx, winner.TableName(), userID, id, mutation)
		switch {
		case isWinner && version.Deleted:
			wasUnshared, err = deleteRecord(tx, version)
		case isWinner:
			err = saveRecord(tx, version, recipe)
		}
		if err != nil {
			return err
		}
		winner, err = combination.Get(tx, id)
		return err
	})
	if err != nil {
		return api.Combination{}, err
	}
	if isWinner {
		h.Events.NotifyOwner(userID)
		if winner.Shared || wasUnshared {
			h.Events.AnnounceCommunityChange(id)
		}
	}
	return winner.ToAPI(userID), nil
}

func saveRecord(tx *gorm.DB, version combination.Version, recipe api.RecipeInput) error {
	record, err := combination.BuildRecord(tx, version, recipe, nil)
	if err != nil {
		return err
	}
	return combination.Save(tx, record)
}

func deleteRecord(tx *gorm.DB, version combination.Version) (wasShared bool, err error) {
	if err := tx.Raw(`SELECT shared FROM combinations WHERE id = ?`, version.ID).Scan(&wasShared).Error; err != nil {
		return false, err
	}
	return wasShared, combination.SaveTombstone(tx, version)
}
