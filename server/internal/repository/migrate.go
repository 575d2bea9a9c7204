package repository

import (
	"context"
	"fmt"
	"io/fs"
	"slices"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"lammah/migrations"
)

const migrationTableName = "schema_migrations"

func listMigrationFiles() []string {
	fileNames, _ := fs.Glob(migrations.Files, "*.sql") // Glob fails only on a malformed pattern.
	return fileNames
}

// ListPendingMigrations returns the SQL files that the database lacks. It ignores the migrations
// of a newer release, so that an older process can restart during a rollout.
func (s *Store) ListPendingMigrations(ctx context.Context) (fileNames []string, err error) {
	var appliedNames []string
	if s.newQuery(ctx).Migrator().HasTable(migrationTableName) {
		err = s.newQuery(ctx).Table(migrationTableName).Pluck("id", &appliedNames).Error
	}
	return slices.DeleteFunc(listMigrationFiles(), func(fileName string) bool { return slices.Contains(appliedNames, fileName) }), err
}

// ApplyMigrations applies the pending SQL files in one transaction. Its advisory lock makes
// concurrent callers wait.
func (s *Store) ApplyMigrations(ctx context.Context) error {
	var steps []*gormigrate.Migration
	for _, fileName := range listMigrationFiles() {
		steps = append(steps, &gormigrate.Migration{
			ID:      fileName,
			Migrate: func(db *gorm.DB) error { return applyMigrationFile(db, fileName) },
		})
	}
	return s.newQuery(ctx).Transaction(func(db *gorm.DB) error {
		if err := db.Exec("SELECT pg_advisory_xact_lock(hashtext('migrations:' || current_schema()))").Error; err != nil {
			return fmt.Errorf("acquire migration lock: %w", err)
		}
		return gormigrate.New(db, &gormigrate.Options{TableName: migrationTableName}, steps).Migrate()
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
