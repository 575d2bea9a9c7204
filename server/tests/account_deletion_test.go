package tests

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

// createFullAccount calls every operation that writes, and leaves their jobs pending.
func createFullAccount(t *testing.T, server *harness.Server) harness.Account {
	account := server.CreateAccount()
	redeemInviteCode(account.Client, getInviteSummary(server.CreateFreeUser()).Code).RequireSuccess()
	createInvitee(server, account.Client)
	account.GetResourceID("reportId")
	account.CreateScreenshotExchange()
	for _, operation := range harness.ListOperations(t) {
		if isProtected(operation) && hasBody(operation) && operation.OperationID != "RedeemInviteCode" {
			path, body := account.BuildCall(operation)
			account.Send(operation.Method, path, body).RequireSuccess()
		}
	}
	return account
}

func requireNoUserRows(t *testing.T, server *harness.Server) {
	for tableName, rows := range server.DumpDatabase() {
		// Throttle counters hold only keyed digests, and expire by themselves.
		if tableName != "schema_migrations" && tableName != "throttle_counters" {
			require.Empty(t, rows, tableName)
		}
	}
}

func TestNoRowNamesADeletedUser(t *testing.T) {
	server := harness.StartServer(t)
	account := createFullAccount(t, server)
	user := harness.Decode[contract.User](account.Send("GET", "/me", nil))

	account.Send("DELETE", "/me", nil).RequireSuccess()

	require.NotRegexp(t, user.ID.String()+"|"+user.Email, fmt.Sprint(server.DumpDatabase()))
}

// This also covers the tables that have no user_id column.
func TestNoTableHasARowOnceEveryUserIsDeleted(t *testing.T) {
	server := harness.StartServer(t)
	createFullAccount(t, server)

	for _, email := range server.QueryStrings("SELECT email FROM users") {
		server.CreateUser(devserver.Account{Email: email}).Send("DELETE", "/me", nil).RequireSuccess()
	}

	requireNoUserRows(t, server)
}

func TestDeletingTheAccountRevokesEveryToken(t *testing.T) {
	server := harness.StartServer(t)
	phone, tablet := server.CreateUser(devserver.Account{Email: email}), server.CreateUser(devserver.Account{Email: email})

	phone.Send("DELETE", "/me", nil).RequireSuccess()

	tablet.Send("GET", "/me", nil).RequireError(401, "unauthorized")
}

func TestDeletingTheAccountClosesItsWebSocket(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()
	stream := client.SubscribeToEvents()

	client.Send("DELETE", "/me", nil).RequireSuccess()

	require.True(t, stream.WaitForClose())
}

func TestAJobInFlightRecreatesNothingOfADeletedAccount(t *testing.T) {
	server := harness.StartServer(t)
	account := server.CreateAccount()
	account.CreateImport(900)
	server.RunDuringModelCall(func() { account.Send("DELETE", "/me", nil).RequireSuccess() })

	server.RunJobs()

	requireNoUserRows(t, server)
}
