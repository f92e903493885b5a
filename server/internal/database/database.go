// Package database opens PostgreSQL, migrates it and runs transactions.
package database

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"wetside/server/internal/config"
)

const (
	connectTimeout = 5 * time.Second
	maxIdleTime    = 5 * time.Minute
)

// Open returns a pool that connects on first use, so that a server can start
// before PostgreSQL does.
func Open(settings config.Database) (*gorm.DB, error) {
	connection, err := pgx.ParseConfig(settings.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connection.ConnectTimeout = connectTimeout
	// A query whose row count is overestimated would spend 20 ms on compilation.
	connection.RuntimeParams["jit"] = "off"
	pool := stdlib.OpenDB(*connection)
	pool.SetMaxOpenConns(settings.DatabaseMaxConnections)
	pool.SetMaxIdleConns(settings.DatabaseMaxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// Callers log errors. GORM's log would include users' text and addresses.
		Logger:                 logger.Discard,
		NowFunc:                Now,
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
		QueryFields:            true,
		CreateBatchSize:        1000,
	})
}

// Close closes the pool.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Now returns the time at the API's precision of one millisecond.
func Now() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}
