// Package community lists shared records, and handles sharing, ratings and use
// counts.
package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/api"
	"wetside/server/internal/combination"
	"wetside/server/internal/database"
	"wetside/server/internal/events"
	"wetside/server/internal/identity"
	"wetside/server/internal/paging"
	"wetside/server/internal/search"
)

// Handler serves the operations tagged community.
type Handler struct {
	DB        *gorm.DB
	Events    *events.Bus
	PublicURL string
}

var orders = map[api.CommunitySort]paging.Order[combination.Record]{
	api.CommunitySortRating: {
		Column: "weighted_rating", IsDescending: true,
		GetKey: func(record combination.Record) (int64, uuid.UUID) { return record.WeightedRating, record.ID },
	},
	api.CommunitySortNewest: {
		Column: "first_shared_at", IsDescending: true, IsTime: true,
		GetKey: func(record combination.Record) (int64, uuid.UUID) { return record.FirstSharedAt.UnixMicro(), record.ID },
	},
	api.CommunitySortUsed: {
		Column: "use_count", IsDescending: true,
		GetKey: func(record combination.Record) (int64, uuid.UUID) { return int64(record.UseCount), record.ID },
	},
}

// ListCommunity returns one page of shared records with their schemes.
func (h Handler) ListCommunity(ctx context.Context, request api.ListCommunityRequestObject) (api.ListCommunityResponseObject, error) {
	aliases, err := search.LoadAliases()
	if err != nil {
		return nil, fmt.Errorf("load aliases: %w", err)
	}
	viewerID := identity.FromContext(ctx).UserID
	params := request.Params
	var page paging.Page[combination.Record]
	var schemes []combination.Scheme
	err = database.ReadSnapshot(ctx, h.DB, func(tx *gorm.DB) error {
		query, err := selectSearchMatches(tx, params.Q)
		if err != nil {
			return fmt.Errorf("plan search: %w", err)
		}
		query = applyFilters(excludeBlocked(combination.SelectWithChildren(query), viewerID).Where("shared"), params, aliases)
		if page, err = orders[*params.Sort].FindPage(query, params.Cursor, *params.Limit); err != nil {
			return fmt.Errorf("list shared records: %w", err)
		}
		schemes, err = combination.ListReferencedSchemes(tx, page.Rows...)
		return err
	})
	return api.ListCommunity200JSONResponse{
		Items:      combination.ConvertRecords(page.Rows, viewerID),
		Schemes:    combination.ConvertSchemes(schemes),
		NextCursor: page.NextCursor,
	}, err
}

func applyFilters(query *gorm.DB, params api.ListCommunityParams, aliases search.Aliases) *gorm.DB {
	if params.Film != nil {
		query = query.Where("film_key = ?", aliases.FilmKeys.BuildFilterKey(*params.Film))
	}
	if params.Developer != nil {
		query = query.Where("developer_key = ?", aliases.DeveloperKeys.BuildFilterKey(*params.Developer))
	}
	if params.Dilution != nil {
		query = query.Where("dilution_key = ?", search.BuildDilutionKey(*params.Dilution))
	}
	if params.Ei != nil {
		query = query.Where("ei = ?", *params.Ei)
	}
	if params.Process != nil {
		query = query.Where("process = ?", *params.Process)
	}
	if params.Format != nil {
		query = query.Where("format = ?", *params.Format)
	}
	return query
}

// excludeBlocked drops the records of the authors whom viewerID blocked.
func excludeBlocked(query *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	if viewerID == uuid.Nil {
		return query
	}
	return query.Where("(owner_id IN (SELECT blocked_id FROM blocks WHERE user_id = ?)) IS NOT TRUE", viewerID)
}
