// Command lammah is the production server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"lammah/internal/app"
	"lammah/internal/config"
	"lammah/internal/llm"
	"lammah/internal/mail"
	"lammah/internal/push"
)

const usage = `Usage: lammah <command>

  serve       Answer HTTP requests
  worker      Run background jobs
  migrate     Apply pending database migrations
  rotate-key  Re-encrypt stored content with the first key of ENCRYPTION_KEYS
`

type command func(ctx context.Context, application *app.App, config config.Config) error

var commands = map[string]command{
	"serve":      requireUsableDatabase(addMetrics(serveRequests)),
	"worker":     requireUsableDatabase(addMetrics(runWorker)),
	"migrate":    applyMigrations,
	"rotate-key": requireUsableDatabase(rotateKey),
}

func main() {
	if len(os.Args) != 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	redis.SetLogger(redisLogger{logger})
	if err := runCommand(commands[os.Args[1]], logger); err != nil {
		logger.Error("command failed", "command", os.Args[1], "error", err)
		os.Exit(1)
	}
}

func runCommand(run command, logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	dependencies, err := createDependencies(config, logger)
	if err != nil {
		return err
	}
	application, err := app.New(config, dependencies)
	if err != nil {
		return err
	}
	defer application.Close()
	return run(ctx, application, config)
}

func createDependencies(config config.Config, logger *slog.Logger) (app.Dependencies, error) {
	mailSender, err := mail.NewSender(config.SMTP)
	if err != nil {
		return app.Dependencies{}, err
	}
	dependencies := app.Dependencies{Logger: logger, GetTime: time.Now, LanguageModel: llm.NewClient(config.LLM), MailSender: mailSender}
	if config.PushGateway.URL != "" {
		dependencies.PushSender = push.NewGateway(config.PushGateway)
	}
	return dependencies, nil
}

// requireUsableDatabase refuses to call run while the database has a pending migration, or holds
// content that ENCRYPTION_KEYS cannot decrypt.
func requireUsableDatabase(run command) command {
	return func(ctx context.Context, application *app.App, config config.Config) error {
		fileNames, err := application.Store.ListPendingMigrations(ctx)
		if err != nil {
			return fmt.Errorf("list pending migrations: %w", err)
		}
		if len(fileNames) > 0 {
			return fmt.Errorf("database at DATABASE_URL lacks migration %s; run `lammah migrate`", fileNames[0])
		}
		if err := application.Store.VerifyEncryptionKeys(ctx); err != nil {
			return fmt.Errorf("read stored content: %w", err)
		}
		return run(ctx, application, config)
	}
}

// addMetrics serves the metrics beside run when METRICS_ADDRESS is set.
func addMetrics(run command) command {
	return func(ctx context.Context, application *app.App, config config.Config) error {
		group, ctx := errgroup.WithContext(ctx)
		if config.MetricsAddress != "" {
			listener, err := net.Listen("tcp", config.MetricsAddress)
			if err != nil {
				return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
			}
			group.Go(func() error { return application.ServeMetrics(ctx, listener) })
		}
		group.Go(func() error { return run(ctx, application, config) })
		return group.Wait()
	}
}

func serveRequests(ctx context.Context, application *app.App, config config.Config) error {
	listener, err := net.Listen("tcp", config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	return application.Serve(ctx, listener)
}

func runWorker(ctx context.Context, application *app.App, _ config.Config) error {
	return application.RunWorker(ctx)
}

func applyMigrations(ctx context.Context, application *app.App, _ config.Config) error {
	return application.Store.ApplyMigrations(ctx)
}

// rotateKey prints the count only on success, because an operator removes the old key at a count of 0.
func rotateKey(ctx context.Context, application *app.App, _ config.Config) error {
	valueCount, err := application.Store.RotateEncryptionKey(ctx)
	if err != nil {
		return err
	}
	fmt.Printf("Re-encrypted %d values\n", valueCount)
	return nil
}
