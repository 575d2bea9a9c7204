package main

import (
	"context"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
	"lammah/dev/fake"
	"lammah/internal/app"
	"lammah/internal/config"
	"lammah/internal/model"
	"lammah/tests/harness"
)

// createApp uses this command's own dependencies. No test calls the model or sends mail.
func createApp(t *testing.T, variables map[string]string) *app.App {
	variables = devserver.ApplyDefaults(variables)
	variables["PUBLIC_BASE_URL"], variables["LLM_BASE_URL"] = "https://lammah.invalid", "https://model.invalid"
	config, err := config.Load(variables)
	require.NoError(t, err)
	dependencies, err := createDependencies(config, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	application, err := app.New(config, dependencies)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, application.Close()) })
	return application
}

func createProductionApp(t *testing.T) *app.App {
	application := createApp(t, harness.CreateStorage(t).GetVariables())
	require.NoError(t, application.Store.ApplyMigrations(t.Context()))
	return application
}

func TestProductionRefusesTheReceiptOfTheFakeStore(t *testing.T) {
	application := createProductionApp(t)
	user, err := application.Store.GetOrCreateUser(t.Context(), model.NewUser("member@example.com", "Asia/Riyadh", time.Now()))
	require.NoError(t, err)
	signIn, err := application.Service.CreateAuthSession(t.Context(), application.Store, user)
	require.NoError(t, err)
	purchase := fake.NewAppStore(&fake.Clock{}).PurchasePlan(model.PlanPlusMonthly)
	request := httptest.NewRequest("POST", "/api/v1/purchases", strings.NewReader(`{"receipt":"`+purchase.Receipt+`"}`))
	request.Header = http.Header{"Authorization": {"Bearer " + signIn.Token}, "Content-Type": {"application/json"}}
	response := httptest.NewRecorder()

	application.Handler.ServeHTTP(response, request)

	require.Equal(t, 503, response.Code)
	require.Contains(t, response.Body.String(), `"code":"billing_unavailable"`)
	actual, err := application.Service.GetQuota(t.Context(), user.ID)
	require.NoError(t, err)
	require.Equal(t, model.PlanFree, actual.Plan)
}

func TestProductionHasNoDevRoute(t *testing.T) {
	application := createProductionApp(t)

	for _, path := range []string{"sign-in", "model", "clock", "latest-mail", "notifications", "subscription"} {
		for _, method := range []string{"GET", "POST", "PUT", "DELETE"} {
			require.HTTPStatusCode(t, application.Handler.ServeHTTP, method, "/dev/"+path, nil, 404)
		}
	}
}

func TestACommandRefusesADatabaseWithPendingMigrations(t *testing.T) {
	application := createApp(t, harness.CreateStorage(t).GetVariables())

	for _, commandName := range []string{"rotate-key", "serve", "worker"} {
		actual := commands[commandName](t.Context(), application, config.Config{HTTPAddress: "127.0.0.1:0"})

		require.ErrorContains(t, actual, "lacks migration 0001_accounts.sql", commandName)
	}
}

func TestACommandRefusesKeysThatCannotDecryptStoredContent(t *testing.T) {
	server := harness.StartServer(t)
	server.CreateFreeUser().CreateRelationship()
	variables := maps.Clone(server.Variables)
	variables["ENCRYPTION_KEYS"] = "q1xgW5S8bmGJkHj0V0m3u7yPZKcT2fN9eRrA4dLwX6o="
	application := createApp(t, variables)

	actual := commands["serve"](t.Context(), application, config.Config{HTTPAddress: "invalid address"})

	require.ErrorContains(t, actual, "is not in ENCRYPTION_KEYS")
}

func TestACommandAcceptsAMigratedDatabase(t *testing.T) {
	require.NoError(t, commands["rotate-key"](t.Context(), createProductionApp(t), config.Config{}))
}

func TestAFailedRotationPrintsNoCount(t *testing.T) {
	application := createProductionApp(t)
	output, err := os.Create(filepath.Join(t.TempDir(), "stdout"))
	require.NoError(t, err)
	defer output.Close()
	cancelledCtx, cancel := context.WithCancel(t.Context())
	cancel()

	stdout := os.Stdout
	os.Stdout = output
	err = rotateKey(cancelledCtx, application, config.Config{})
	os.Stdout = stdout

	require.Error(t, err)
	actual, err := os.ReadFile(output.Name())
	require.NoError(t, err)
	require.Empty(t, string(actual))
}
