package devserver

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
)

const missingDatabaseCode = "3D000"

func init() {
	logging.Disable() // go-redis prints every failed dial; checkRedis reports the failure once.
}

// connectDatabase connects to databaseURL, creating its database if it is missing.
func connectDatabase(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	connection, err := pgx.Connect(ctx, databaseURL)
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError && pgError.Code == missingDatabaseCode {
		// A concurrent process may create it first, so only the second connection decides.
		createErr := createDatabase(ctx, databaseURL)
		if connection, err = pgx.Connect(ctx, databaseURL); err != nil {
			err = cmp.Or(createErr, err)
		}
	}
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return connection, nil
}

func createDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	databaseName := pgx.Identifier{config.Database}.Sanitize()
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+databaseName)
	return err
}

func executeStatement(ctx context.Context, databaseURL, statement string) error {
	connection, err := connectDatabase(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

func useRedis(redisURL string, use func(client *redis.Client) error) error {
	options, err := redis.ParseURL(redisURL)
	if err == nil {
		client := redis.NewClient(options)
		defer client.Close()
		err = use(client)
	}
	if err != nil {
		return fmt.Errorf("connect to Redis at REDIS_URL: %w", err)
	}
	return nil
}

func checkRedis(ctx context.Context, redisURL string) error {
	return useRedis(redisURL, func(client *redis.Client) error { return client.Ping(ctx).Err() })
}

// TemporaryStorage is a schema in the test database and a Redis namespace, both called Name.
type TemporaryStorage struct {
	Name        string
	DatabaseURL string
	RedisURL    string
}

// CreateTemporaryStorage uses the database lammah_test on the server of serverURL. An empty URL
// takes its dev default.
func CreateTemporaryStorage(ctx context.Context, serverURL, redisURL string) (TemporaryStorage, error) {
	variables := ApplyDefaults(map[string]string{"DATABASE_URL": serverURL, "REDIS_URL": redisURL})
	databaseURL, err := url.Parse(variables["DATABASE_URL"])
	if err != nil {
		return TemporaryStorage{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := "test_" + strings.ToLower(rand.Text())
	query := databaseURL.Query()
	query.Set("options", "-csearch_path="+name)
	databaseURL.Path, databaseURL.RawQuery = "/lammah_test", query.Encode()
	storage := TemporaryStorage{Name: name, DatabaseURL: databaseURL.String(), RedisURL: variables["REDIS_URL"]}
	return storage, executeStatement(ctx, storage.DatabaseURL, "CREATE SCHEMA "+name)
}

// GetVariables returns the settings that point a server at the storage.
func (s TemporaryStorage) GetVariables() map[string]string {
	return map[string]string{"DATABASE_URL": s.DatabaseURL, "DATABASE_POOL_SIZE": "4", "REDIS_URL": s.RedisURL, "REDIS_NAMESPACE": s.Name}
}

// Delete drops the schema and the namespace's queues.
func (s TemporaryStorage) Delete() error {
	return errors.Join(executeStatement(context.Background(), s.DatabaseURL, "DROP SCHEMA "+s.Name+" CASCADE"), s.DeleteQueues())
}

// DeleteQueues deletes the namespace's queues with their tasks, and no other Redis key.
func (s TemporaryStorage) DeleteQueues() error {
	return useRedis(s.RedisURL, func(client *redis.Client) error {
		ctx := context.Background()
		keys, err := client.Keys(ctx, "asynq:{"+s.Name+":*").Result()
		if err != nil || len(keys) == 0 {
			return err
		}
		inspector := asynq.NewInspectorFromRedisClient(client)
		queueNames, err := inspector.Queues()
		err = errors.Join(err, client.Del(ctx, keys...).Err())
		for _, queueName := range queueNames {
			if strings.HasPrefix(queueName, s.Name+":") {
				err = errors.Join(err, inspector.DeleteQueue(queueName, true))
			}
		}
		return err
	})
}
