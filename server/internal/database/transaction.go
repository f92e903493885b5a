package database

import (
	"context"
	"database/sql"

	"gorm.io/gorm"
)

const maxTransactionAttempts = 3

// Transact runs write in a transaction. It repeats write after a deadlock, so
// write must have no effect outside the database.
func Transact(ctx context.Context, db *gorm.DB, write func(tx *gorm.DB) error) error {
	for attempt := 1; ; attempt++ {
		err := db.WithContext(ctx).Transaction(write)
		if getSQLState(err) != deadlockState || attempt == maxTransactionAttempts {
			return err
		}
	}
}

// ReadSnapshot runs read on one snapshot, so that its queries agree on records,
// schemes and revisions.
func ReadSnapshot(ctx context.Context, db *gorm.DB, read func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}
