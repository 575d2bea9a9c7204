package repository

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"lammah/migrations"
)

// ApplyMigrations applies the pending SQL files in one transaction. Its advisory lock makes
// concurrent callers wait.
func (s *Store) ApplyMigrations(ctx context.Context) error {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	var steps []*gormigrate.Migration
	for _, fileName := range fileNames {
		steps = append(steps, &gormigrate.Migration{
			ID:      fileName,
			Migrate: func(db *gorm.DB) error { return applyMigrationFile(db, fileName) },
		})
	}
	return s.newQuery(ctx).Transaction(func(db *gorm.DB) error {
		if err := db.Exec("SELECT pg_advisory_xact_lock(hashtext('migrations:' || current_schema()))").Error; err != nil {
			return fmt.Errorf("acquire migration lock: %w", err)
		}
		return gormigrate.New(db, &gormigrate.Options{TableName: "schema_migrations"}, steps).Migrate()
	})
}

func applyMigrationFile(db *gorm.DB, fileName string) error {
	statements, err := migrations.Files.ReadFile(fileName)
	if err == nil {
		err = db.Exec(string(statements)).Error
	}
	if err != nil {
		return fmt.Errorf("apply migration %s: %w", fileName, err)
	}
	return nil
}
