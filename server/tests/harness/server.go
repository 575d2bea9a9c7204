// Package harness starts the real server for a test, on its own PostgreSQL schema and Redis namespace.
package harness

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
)

const (
	waitTimeout  = 90 * time.Second
	pollInterval = 20 * time.Millisecond
)

// StartTime is where each server's clock starts: noon in Riyadh, far from a quota reset.
var StartTime = time.Date(2027, 1, 8, 9, 0, 0, 0, time.UTC)

// Server is one API process. Jobs run only through RunJobs or StartWorker.
type Server struct {
	*devserver.Server
	Storage    devserver.TemporaryStorage
	t          testing.TB
	logPath    string
	httpClient *http.Client
}

// StartServer marks t as parallel and starts a server whose settings are overridden by variables.
func StartServer(t *testing.T, variables ...map[string]string) *Server {
	t.Parallel()
	return startDevServer(t, CreateStorage(t), variables)
}

// CreateStorage returns an empty schema and Redis namespace that are deleted when the test ends.
func CreateStorage(t testing.TB) devserver.TemporaryStorage {
	storage, err := devserver.CreateTemporaryStorage(t.Context(), os.Getenv("DATABASE_URL"), os.Getenv("REDIS_URL"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, storage.Delete()) })
	return storage
}

// StartPeer starts a second server on the same storage, with its own fakes.
func (s *Server) StartPeer(variables ...map[string]string) *Server {
	return startDevServer(s.t, s.Storage, variables)
}

func startDevServer(t testing.TB, storage devserver.TemporaryStorage, overrides []map[string]string) *Server {
	variables := storage.GetVariables()
	variables["HTTP_ADDRESS"], variables["SWEEP_INTERVAL"] = "127.0.0.1:0", "100ms"
	for _, override := range overrides {
		maps.Copy(variables, override)
	}
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	devServer, err := devserver.New(t.Context(), variables, slog.New(slog.NewJSONHandler(logFile, nil)), io.Discard)
	require.NoError(t, err)
	devServer.Clock.SetTime(StartTime)

	server := &Server{Server: devServer, Storage: storage, t: t, logPath: logFile.Name()}
	t.Cleanup(func() {
		require.NoError(t, errors.Join(devServer.Close(), logFile.Close()))
		if t.Failed() {
			t.Log(server.ReadLogs())
		}
	})
	server.runUntilCleanup(func(ctx context.Context) error { return devServer.Serve(ctx, devServer.Listener) })
	server.httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	return server
}

func (s *Server) runUntilCleanup(run func(ctx context.Context) error) {
	result := make(chan error, 1)
	go func() { result <- run(s.t.Context()) }()
	s.t.Cleanup(func() { require.NoError(s.t, <-result) })
}

// StartWorker runs the real queue consumer and sweep until the test ends.
func (s *Server) StartWorker() {
	s.runUntilCleanup(s.RunWorker)
}

// RunJobs runs every due job and returns when none is left.
func (s *Server) RunJobs() {
	require.NoError(s.t, s.RunDueJobs(s.t.Context()))
}

// ReadLogs returns everything that the server has logged.
func (s *Server) ReadLogs() string {
	logs, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(logs)
}

// WaitUntil polls isSatisfied and fails the test after a timeout.
func (s *Server) WaitUntil(isSatisfied func() bool) {
	s.t.Helper()
	waitUntil(s.t, isSatisfied)
}

func waitUntil(t testing.TB, isSatisfied func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isSatisfied(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "condition is not satisfied after %s", waitTimeout)
	}
}
