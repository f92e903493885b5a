// Package health reports whether an instance can serve requests.
package health

import (
	"context"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"wetside/server/api"
)

const checkTimeout = time.Second

// Handler serves GET /healthz.
type Handler struct {
	DB    *gorm.DB
	Redis *redis.Client
}

// GetHealth fails without PostgreSQL. Without Redis the instance stays ready,
// because sync, the catalogue and the community still work.
func (h Handler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, checkTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, fmt.Errorf("check PostgreSQL: %w", err)
	}
	status := api.HealthStatusOk
	if h.Redis.Ping(ctx).Err() != nil {
		status = api.HealthStatusDegraded
	}
	return api.GetHealth200JSONResponse{Status: status}, nil
}
