// Package repository holds every database query. A query that takes a userID returns
// model.ErrNotFound for another user's row; the others take an entity that was loaded that way.
package repository

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"sync/atomic"

	"github.com/google/uuid"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"lammah/internal/encryption"
	"lammah/internal/model"
)

// Store is the connection pool, or one transaction on it.
type Store struct {
	db         *gorm.DB
	pool       *sql.DB
	keyring    *encryption.Keyring
	queryCount *atomic.Int64
}

// Open connects to PostgreSQL.
func Open(databaseURL string, poolSize int, keyring *encryption.Keyring) (*Store, error) {
	db, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		Logger:                 logger.Discard, // GORM's logger prints bound values.
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	store := &Store{db: db, pool: pool, keyring: keyring, queryCount: &atomic.Int64{}}
	return store, db.Callback().Query().Register("count_queries", func(*gorm.DB) { store.queryCount.Add(1) })
}

// GetQueryCount returns how many row-returning statements and subqueries this process has built.
func (s *Store) GetQueryCount() int64 {
	return s.queryCount.Load()
}

// Close closes the connection pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

// Ping checks that PostgreSQL answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// RunTransaction commits when run returns nil and rolls back otherwise.
func (s *Store) RunTransaction(ctx context.Context, run func(store *Store) error) error {
	return s.newQuery(ctx).Transaction(func(db *gorm.DB) error {
		return run(&Store{db: db, pool: s.pool, keyring: s.keyring, queryCount: s.queryCount})
	})
}

// CreateRow inserts entity, a pointer to a model, without its associations.
func (s *Store) CreateRow(ctx context.Context, entity any) error {
	return s.newQuery(ctx).Omit(clause.Associations).Create(entity).Error
}

// UpdateFields writes the named struct fields of entity, including zero values. Unlike GORM's
// Save it never inserts, and unlike a map update it runs the encrypting serializer.
func (s *Store) UpdateFields(ctx context.Context, entity any, fieldNames ...string) error {
	return requireAffectedRow(s.newQuery(ctx).Select(fieldNames).Updates(entity))
}

// DeleteRow deletes entity by its primary key. Foreign keys cascade.
func (s *Store) DeleteRow(ctx context.Context, entity any) error {
	return requireAffectedRow(s.newQuery(ctx).Delete(entity))
}

func (s *Store) newQuery(ctx context.Context) *gorm.DB {
	return s.db.WithContext(context.WithValue(ctx, keyringContextKey{}, s.keyring))
}

func (s *Store) newUserQuery(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.newQuery(ctx).Where("user_id = ?", userID)
}

func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return model.ErrNotFound
	}
	return result.Error
}

func takeRow[Row any](query *gorm.DB) (row Row, err error) {
	err = query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, model.ErrNotFound
	}
	return row, err
}

func findRows[Row any](query *gorm.DB) (rows []Row, err error) {
	err = query.Find(&rows).Error
	return rows, err
}

func countRows[Row any](query *gorm.DB) (int, error) {
	var rowCount int64
	err := query.Model(new(Row)).Count(&rowCount).Error
	return int(rowCount), err
}
