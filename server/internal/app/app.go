// Package app builds the server from its configuration and dependencies. The production entry,
// the dev entry and the tests all start here.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"lammah/internal/api"
	"lammah/internal/config"
	"lammah/internal/encryption"
	"lammah/internal/metrics"
	"lammah/internal/queue"
	"lammah/internal/realtime"
	"lammah/internal/repository"
	"lammah/internal/service"
	"lammah/internal/worker"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 2 * time.Minute
	writeTimeout      = readTimeout + 30*time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	// shutdownTimeout lets a reading that has just started finish.
	shutdownTimeout = 30 * time.Second
)

// Dependencies are the external systems that an entry point chooses.
type Dependencies = service.Dependencies

// App is one server process. An entry point may wrap Handler before calling Serve.
type App struct {
	Handler http.Handler
	Service *service.Service
	Store   *repository.Store
	Metrics *metrics.Metrics

	logger      *slog.Logger
	redisClient *redis.Client
	hub         *realtime.Hub
	worker      worker.Worker
}

// New connects to PostgreSQL. Redis is dialled on first use, so the API starts without it.
func New(config config.Config, dependencies Dependencies) (*App, error) {
	keyring, err := encryption.NewKeyring(config.Secrets.EncryptionKeys)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(config.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a redis://, rediss:// or unix:// URL")
	}
	redisOptions.ContextTimeoutEnabled = true
	store, err := repository.Open(config.DatabaseURL, config.DatabasePoolSize, keyring)
	if err != nil {
		return nil, err
	}

	app := &App{Store: store, Metrics: metrics.New(store), logger: dependencies.Logger, redisClient: redis.NewClient(redisOptions)}
	app.hub = realtime.NewHub(app.redisClient, config.RedisNamespace)
	app.Service = service.New(config, dependencies, service.Infrastructure{
		Store:          store,
		JobQueue:       queue.New(app.redisClient, config.RedisNamespace),
		EventPublisher: app.hub,
		ObserveAttempt: app.Metrics.ObserveAttempt,
	})
	app.worker = worker.Worker{Service: app.Service, RedisClient: app.redisClient, Config: config, Logger: app.logger}
	if app.Handler, err = api.NewRouter(config, app.Service, app.hub, api.RequestObserver{Logger: app.logger, Metrics: app.Metrics}); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Serve answers HTTP on listener until ctx ends, then waits for the running requests.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	go a.hub.Run(ctx)
	return a.serveHandler(ctx, listener, a.Handler)
}

// ServeMetrics answers Prometheus on listener until ctx ends.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	return a.serveHandler(ctx, listener, a.Metrics.CreateHandler())
}

func (a *App) serveHandler(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	a.logger.Info("listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}

// RunWorker runs jobs and the sweep until ctx ends.
func (a *App) RunWorker(ctx context.Context) error {
	return a.worker.Run(ctx)
}

// Close releases the connections after Serve and RunWorker have returned.
func (a *App) Close() error {
	a.Service.Close()
	return errors.Join(a.redisClient.Close(), a.Store.Close())
}
