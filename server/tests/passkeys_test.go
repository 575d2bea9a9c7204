package tests

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

func listPasskeys(client *harness.Client) []contract.Passkey {
	return harness.Decode[contract.PasskeyList](client.Send("GET", "/passkeys", nil)).Items
}

func TestAnEnrolledPasskeyIsListedWithItsDeviceName(t *testing.T) {
	_, client, _ := startServerWithPasskey(t)

	actual := listPasskeys(client)

	require.Len(t, actual, 1)
	require.Equal(t, "iPhone", *actual[0].DeviceName)
	require.Nil(t, actual[0].LastUsedAt)
}

func TestASignInRecordsWhenThePasskeyWasUsed(t *testing.T) {
	server, client, device := startServerWithPasskey(t)
	server.Clock.AdvanceTime(time.Hour)

	device.FinishCeremony(device.CreateAssertion()).RequireSuccess()

	require.WithinDuration(t, server.Clock.GetTime(), *listPasskeys(client)[0].LastUsedAt, time.Minute)
}

func TestACredentialDoesNotSignInUntilTheAppRedeemsItsCode(t *testing.T) {
	server := harness.StartServer(t)
	device := server.NewPasskeyDevice()
	device.FinishCeremony(device.CreateAttestation(server.CreateFreeUser())).RequireSuccess()

	device.FinishCeremony(device.CreateAssertion()).RequireError(400, "passkey_rejected")
}

func TestAnEnrolmentCodeIsRefusedForAnotherAccount(t *testing.T) {
	server := harness.StartServer(t)
	device := server.NewPasskeyDevice()
	grant := device.CreateGrant(device.CreateAttestation(server.CreateFreeUser()))

	server.CreateFreeUser().Send("POST", "/passkeys", harness.Object{"grant": grant}).RequireError(400, "passkey_rejected")
}

func TestACredentialServesOneAccount(t *testing.T) {
	server, _, device := startServerWithPasskey(t)
	otherClient := server.CreateFreeUser()
	grant := device.CreateGrant(device.CreateAttestation(otherClient))

	otherClient.Send("POST", "/passkeys", harness.Object{"grant": grant}).RequireError(409, "passkey_exists")
}

func TestARemovedPasskeyDoesNotSignIn(t *testing.T) {
	_, client, device := startServerWithPasskey(t)

	client.Send("DELETE", "/passkeys/"+listPasskeys(client)[0].ID.String(), nil).RequireSuccess()

	device.FinishCeremony(device.CreateAssertion()).RequireError(400, "passkey_rejected")
}

func TestThePasskeyOfAnotherUserIsNotFound(t *testing.T) {
	server, owner, _ := startServerWithPasskey(t)
	otherClient := server.CreateFreeUser()

	require.Empty(t, listPasskeys(otherClient))
	otherClient.Send("DELETE", "/passkeys/"+listPasskeys(owner)[0].ID.String(), nil).RequireError(404, "not_found")
}

func TestTheEleventhPasskeyIsRefusedBeforeThePageOpens(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	for range 10 {
		server.NewPasskeyDevice().EnrolCredential(client)
	}

	client.Send("POST", "/me/passkey-ceremonies", harness.BuildCeremonyInput("lammah://passkey")).RequireError(409, "passkey_limit_reached")
}

func TestPasskeyEnrolmentsAreThrottledPerUser(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()
	for range 30 {
		client.BeginPasskeyCeremony("/me/passkey-ceremonies")
	}

	client.Send("POST", "/me/passkey-ceremonies", harness.BuildCeremonyInput("lammah://passkey")).RequireError(429, "rate_limited")
}

func TestDeletingAUserDeletesEveryPasskeyRow(t *testing.T) {
	server, client, device := startServerWithPasskey(t)
	device.CreateGrant(device.CreateAssertion())
	client.BeginPasskeyCeremony("/me/passkey-ceremonies")

	server.QueryStrings("DELETE FROM users")

	for _, tableName := range []string{"passkeys", "passkey_ceremonies", "passkey_codes"} {
		require.Empty(t, server.DumpTable(tableName), tableName)
	}
}

func TestTheSweepDeletesExpiredCeremoniesAndCodes(t *testing.T) {
	server, client, device := startServerWithPasskey(t)
	device.CreateGrant(device.CreateAssertion())
	client.BeginPasskeyCeremony("/auth/passkey-ceremonies")
	server.Clock.AdvanceTime(10 * time.Minute)

	require.NoError(t, server.Service.RunSweep(t.Context()))

	require.Empty(t, server.DumpTable("passkey_ceremonies"))
	require.Empty(t, server.DumpTable("passkey_codes"))
}
