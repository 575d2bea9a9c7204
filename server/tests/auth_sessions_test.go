package tests

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

func TestSignOutRevokesOnlyThatDevice(t *testing.T) {
	server := harness.StartServer(t)
	phone, tablet := server.CreateUser(devserver.Account{Email: email}), server.CreateUser(devserver.Account{Email: email})

	phone.Send("DELETE", "/auth/session", nil).RequireSuccess()

	phone.Send("GET", "/me", nil).RequireError(401, "unauthorized")
	tablet.Send("GET", "/me", nil).RequireSuccess()
}

func TestSignOutClosesTheWebSocket(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()
	stream := client.SubscribeToEvents()

	client.Send("DELETE", "/auth/session", nil).RequireSuccess()

	require.True(t, stream.WaitForClose())
}

func TestTheWebSocketClosesOnAnInvalidToken(t *testing.T) {
	require.True(t, harness.StartServer(t).NewClient().DialEvents().WaitForClose())
}

func TestATokenExpiresAfterNinetyDays(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()

	server.Clock.AdvanceTime(90 * 24 * time.Hour)

	client.Send("GET", "/me", nil).RequireError(401, "unauthorized")
}

func TestARenewedTokenOutlivesTheFirst(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	server.Clock.AdvanceTime(80 * 24 * time.Hour)

	client.Token = harness.Decode[contract.RenewedToken](client.Send("POST", "/auth/session/token", nil)).Token

	server.Clock.AdvanceTime(80 * 24 * time.Hour)
	require.NoError(t, server.Service.RunSweep(t.Context()))
	client.Send("GET", "/me", nil).RequireSuccess()
}

func TestATokenWithAnotherSignatureIsRefused(t *testing.T) {
	server := harness.StartServer(t)
	client, other := server.CreateFreeUser(), server.CreateFreeUser()

	client.Token = client.Token[:strings.LastIndex(client.Token, ".")] + other.Token[strings.LastIndex(other.Token, "."):]

	client.Send("GET", "/me", nil).RequireError(401, "unauthorized")
}
