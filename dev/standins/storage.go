package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
)

const duplicateDatabaseCode = "42P04"

// createStorage creates the database of databaseURL unless it exists, and
// checks that Redis answers. Its error names each address that failed.
func createStorage(ctx context.Context, databaseURL, redisURL string) error {
	databaseErr := executeOnDatabase(ctx, databaseURL, "CREATE DATABASE %s")
	if pgErr, isPgErr := errors.AsType[*pgconn.PgError](databaseErr); isPgErr && pgErr.Code == duplicateDatabaseCode {
		databaseErr = nil
	}
	client, redisErr := connectRedis(ctx, redisURL)
	if redisErr == nil {
		redisErr = client.Close()
	}
	return errors.Join(databaseErr, redisErr)
}

// dropStorage drops the database and the Redis keys that contain namespace.
func dropStorage(ctx context.Context, databaseURL, redisURL, namespace string) error {
	if namespace == "" {
		return errors.New("namespace is empty and would match every key")
	}
	if err := executeOnDatabase(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)"); err != nil {
		return err
	}
	client, err := connectRedis(ctx, redisURL)
	if err != nil {
		return err
	}
	defer func() { _ = client.Close() }()

	keys, err := client.Keys(ctx, "*"+namespace+"*").Result()
	if len(keys) > 0 {
		err = client.Del(ctx, keys...).Err()
	}
	return errors.Join(err, client.SRem(ctx, "asynq:queues", namespace, namespace+":urgent").Err())
}

// executeOnDatabase runs statementFormat with the name of the database in
// databaseURL, from a connection to the maintenance database.
func executeOnDatabase(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d (DATABASE_URL): %w", config.Host, config.Port, err)
	}
	defer func() { _ = connection.Close(ctx) }()

	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, pgx.Identifier{databaseName}.Sanitize()))
	return err
}

func connectRedis(ctx context.Context, redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	// The returned error holds the cause, which the client would log on each retry.
	logging.Disable()
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, fmt.Errorf("cannot connect to Redis at %s (REDIS_URL): %w", options.Addr, err)
	}
	return client, nil
}
