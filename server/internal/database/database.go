// Package database opens PostgreSQL, migrates it and runs transactions.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"wetside/server/internal/config"
	"wetside/server/migrations"
)

const (
	connectTimeout         = 5 * time.Second
	maxIdleTime            = 5 * time.Minute
	maxTransactionAttempts = 3

	deadlockState         = "40P01"
	foreignKeyState       = "23503"
	connectionStateClass  = "08"
	interventionStateCode = "57P"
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

// NewArray makes values one query parameter. GORM would expand a slice to one
// parameter per value, and PostgreSQL would plan each length separately.
func NewArray[Value any](values []Value) pgtype.Array[Value] {
	return pgtype.Array[Value]{Elements: values, Dims: []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}}, Valid: true}
}

// Migrate applies the pending migrations. Concurrent calls wait for each other.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// Transact runs write in a transaction. It repeats write after a deadlock, so
// write must have no effect outside the database.
func Transact(ctx context.Context, db *gorm.DB, write func(tx *gorm.DB) error) error {
	for attempt := 1; ; attempt++ {
		err := db.WithContext(ctx).Transaction(write)
		if getState(err) != deadlockState || attempt == maxTransactionAttempts {
			return err
		}
	}
}

// ReadSnapshot runs read on one snapshot, so that its queries agree on records,
// schemes and revisions.
func ReadSnapshot(ctx context.Context, db *gorm.DB, read func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// IsConnectionError reports whether err means that PostgreSQL is unreachable
// or closed the connection.
func IsConnectionError(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	state := getState(err)
	return isConnectError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		strings.HasPrefix(state, connectionStateClass) ||
		strings.HasPrefix(state, interventionStateCode)
}

// IsDeletedParentError reports whether err means that a row's parent, such as
// its user or its record, was deleted while the row was being written.
func IsDeletedParentError(err error) bool {
	return getState(err) == foreignKeyState
}

func getState(err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code
	}
	return ""
}
