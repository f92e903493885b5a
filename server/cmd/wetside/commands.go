package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"

	"gorm.io/gorm"

	"wetside/server/internal/account"
	"wetside/server/internal/app"
	"wetside/server/internal/config"
	"wetside/server/internal/database"
)

func runServe(ctx context.Context, _ []string) error {
	return runWithApp(func(instance *app.App) error {
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", instance.Config.HTTPAddress)
		if err != nil {
			return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
		}
		slog.Info("listening", "address", listener.Addr().String())
		return instance.Serve(ctx, listener)
	})
}

func runWorker(ctx context.Context, _ []string) error {
	return runWithApp(func(instance *app.App) error { return instance.RunWorker(ctx) })
}

func runMigrate(ctx context.Context, _ []string) error {
	return runWithDatabase(func(db *gorm.DB) error { return database.Migrate(ctx, db) })
}

func runGrantCurator(ctx context.Context, arguments []string) error {
	return runWithDatabase(func(db *gorm.DB) error { return account.GrantCurator(ctx, db, arguments[0]) })
}

func runWithApp(run func(*app.App) error) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	instance, err := app.New(settings)
	if err != nil {
		return err
	}
	return errors.Join(run(instance), instance.Close())
}

func runWithDatabase(run func(*gorm.DB) error) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	db, err := database.Open(settings)
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}
