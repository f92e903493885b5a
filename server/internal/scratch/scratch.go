// Package scratch creates a temporary database and Redis namespace for a test
// or a benchmark. The shipped binary does not import it.
package scratch

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"wetside/server/internal/jobs"
)

var (
	adminURL = cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable")
	redisURL = cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379/0")
)

// Services locates the temporary resources.
type Services struct {
	// Name is the name of both the database and the Redis namespace.
	Name        string
	DatabaseURL string
	RedisURL    string
}

// Create creates an empty database.
func Create(ctx context.Context) (Services, error) {
	address, err := url.Parse(adminURL)
	if err != nil {
		return Services{}, fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	name := "wetside_test_" + strings.ToLower(rand.Text())
	address.Path = name
	return Services{Name: name, DatabaseURL: address.String(), RedisURL: redisURL}, executeAsAdmin(ctx, "CREATE DATABASE "+name)
}

// Remove drops the database and deletes the namespace's Redis keys.
func (s Services) Remove(ctx context.Context) error {
	return errors.Join(executeAsAdmin(ctx, "DROP DATABASE "+s.Name+" WITH (FORCE)"), s.deleteRedisKeys(ctx))
}

func (s Services) deleteRedisKeys(ctx context.Context) error {
	options, err := redis.ParseURL(s.RedisURL)
	if err != nil {
		return fmt.Errorf("parse TEST_REDIS_URL: %w", err)
	}
	client := redis.NewClient(options)
	keys, err := client.Keys(ctx, "*"+s.Name+"*").Result()
	if len(keys) > 0 {
		err = client.Del(ctx, keys...).Err()
	}
	return errors.Join(err, client.SRem(ctx, "asynq:queues", s.Name, s.Name+jobs.UrgentSuffix).Err(), client.Close())
}

func executeAsAdmin(ctx context.Context, statement string) error {
	connection, err := pgx.Connect(ctx, adminURL)
	if err != nil {
		return fmt.Errorf("connect to TEST_DATABASE_URL: %w", err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
