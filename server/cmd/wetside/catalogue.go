package main

import (
	"context"
	"log/slog"
	"os"

	"gorm.io/gorm"

	"wetside/server/internal/catalogue"
	"wetside/server/internal/catalogue/importer"
)

func runImportCatalogue(ctx context.Context, _ []string) error {
	snapshot, err := importer.BuildEmbeddedSnapshot()
	if err != nil {
		return err
	}
	return runWithDatabase(func(db *gorm.DB) error {
		result, err := catalogue.Import(ctx, db, snapshot)
		if err == nil {
			slog.Info("catalogue imported", "saved", result.SavedCount, "retired", result.RetiredCount, "skipped", result.SkippedCount)
		}
		return err
	})
}

func runExportCatalogue(context.Context, []string) error {
	snapshot, err := importer.BuildEmbeddedSnapshot()
	if err != nil {
		return err
	}
	content, err := snapshot.EncodeJSON()
	if err != nil {
		return err
	}
	_, err = os.Stdout.Write(content)
	return err
}
