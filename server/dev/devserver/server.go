// Package devserver runs the real application with fakes for its external systems. The dev entry
// and the tests both use it.
package devserver

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http/httptest"

	"lammah/dev/fake"
	"lammah/internal/app"
	"lammah/internal/config"
	"lammah/internal/llm"
)

// Server is a migrated application with its fakes. Handler includes the control routes.
type Server struct {
	*app.App
	Variables     map[string]string
	Listener      net.Listener
	URL           string
	AppStore      *fake.AppStore
	Clock         *fake.Clock
	LanguageModel *fake.LanguageModel
	MailSender    *fake.MailSender
	PushSender    *fake.PushSender

	modelServer *httptest.Server
}

// New builds a Server from variables, whose unset values take dev defaults. It uses the fake
// model unless LLM_BASE_URL is set. Sign-in codes are printed to mailOutput.
func New(ctx context.Context, variables map[string]string, logger *slog.Logger, mailOutput io.Writer) (*Server, error) {
	variables = ApplyDefaults(variables)
	if err := executeStatement(ctx, variables["DATABASE_URL"], "SELECT 1"); err != nil {
		return nil, err
	}
	if err := checkRedis(ctx, variables["REDIS_URL"]); err != nil {
		return nil, err
	}
	listener, err := net.Listen("tcp", variables["HTTP_ADDRESS"])
	if err != nil {
		return nil, fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	server := &Server{
		Variables:     variables,
		Listener:      listener,
		URL:           fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port),
		Clock:         &fake.Clock{},
		LanguageModel: &fake.LanguageModel{},
		MailSender:    &fake.MailSender{Output: mailOutput},
		PushSender:    &fake.PushSender{},
	}
	server.AppStore = fake.NewAppStore(server.Clock)
	server.modelServer = httptest.NewServer(server.LanguageModel)
	variables["LLM_BASE_URL"] = cmp.Or(variables["LLM_BASE_URL"], server.modelServer.URL)
	variables["PUBLIC_BASE_URL"] = cmp.Or(variables["PUBLIC_BASE_URL"], server.URL)
	variables["PASSKEY_REDIRECT_URIS"] = cmp.Or(variables["PASSKEY_REDIRECT_URIS"], "lammah://passkey,"+variables["PREVIEW_ORIGIN"]+"/")

	config, err := config.Load(variables)
	if err != nil {
		return nil, err
	}
	server.App, err = app.New(config, app.Dependencies{
		Logger:           logger,
		GetTime:          server.Clock.GetTime,
		LanguageModel:    llm.NewClient(config.LLM),
		MailSender:       server.MailSender,
		PushSender:       server.PushSender,
		PurchaseVerifier: server.AppStore,
	})
	if err != nil {
		return nil, err
	}
	server.Handler = allowPreviewOrigin(variables["PREVIEW_ORIGIN"], server.addControlRoutes(server.Handler))
	return server, server.Store.ApplyMigrations(ctx)
}

// Close releases everything after Serve and RunWorker have returned.
func (s *Server) Close() error {
	s.modelServer.Close()
	if err := s.Listener.Close(); err != nil && !errors.Is(err, net.ErrClosed) {
		return err
	}
	return s.App.Close()
}
