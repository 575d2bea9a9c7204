// Command dev runs the API and a worker with fakes, test logins and control routes.
package main

import (
	"context"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"lammah/dev/devserver"
	"lammah/dev/seed"
)

var (
	isTemporary = flag.Bool("temporary", false, "use a new schema in the test database and drop it on exit")
	shouldSeed  = flag.Bool("seed", true, "create the test logins")
)

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	variables := env.ToMap(os.Environ())
	if *isTemporary {
		storage, err := devserver.CreateTemporaryStorage(ctx, variables["DATABASE_URL"], variables["REDIS_URL"])
		if err != nil {
			return err
		}
		defer func() { _ = storage.Delete() }()
		maps.Copy(variables, storage.GetVariables())
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	if *shouldSeed {
		if err := seedAccounts(ctx, maps.Clone(variables), logger); err != nil {
			return err
		}
	}

	server, err := devserver.New(ctx, variables, logger, os.Stdout)
	if err != nil {
		return err
	}
	defer server.Close()
	fmt.Println("Dev server ready at", server.URL)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Serve(ctx, server.Listener) })
	group.Go(func() error { return server.RunWorker(ctx) })
	return group.Wait()
}

// seedAccounts uses a server of its own, which has the fake model even when LLM_BASE_URL is set.
func seedAccounts(ctx context.Context, variables map[string]string, logger *slog.Logger) error {
	variables["LLM_BASE_URL"], variables["HTTP_ADDRESS"] = "", "127.0.0.1:0"
	server, err := devserver.New(ctx, variables, logger, io.Discard)
	if err != nil {
		return err
	}
	defer server.Close()
	return seed.CreateAccounts(ctx, server)
}
