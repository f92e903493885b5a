package account

import (
	"context"

	"gorm.io/gorm"

	"wetside/server/internal/database"
)

// PurgeExpired deletes the codes and sessions that can no longer be used.
func PurgeExpired(ctx context.Context, db *gorm.DB) error {
	for _, model := range []any{&signInCode{}, &session{}} {
		if err := db.WithContext(ctx).Where("expires_at < ?", database.Now()).Delete(model).Error; err != nil {
			return err
		}
	}
	return nil
}
