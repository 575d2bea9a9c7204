package tests

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

func startServerWithPasskey(t *testing.T) (*harness.Server, *harness.Client, *harness.PasskeyDevice) {
	server := harness.StartServer(t)
	client, device := server.CreateFreeUser(), server.NewPasskeyDevice()
	device.EnrolCredential(client)
	return server, client, device
}

func redeemSignInGrant(server *harness.Server, grant harness.Object) harness.Response {
	return server.NewClient().Send("POST", "/auth/passkey-sessions", grant)
}

func TestAPasskeySignsInWithoutAnAddress(t *testing.T) {
	server, owner, device := startServerWithPasskey(t)
	client := server.NewClient()

	client.Token = harness.Decode[contract.SignInResult](redeemSignInGrant(server, device.CreateGrant(device.CreateAssertion()))).Token

	actual := harness.Decode[contract.User](client.Send("GET", "/me", nil))
	require.Equal(t, owner.UserID, actual.ID)
}

func TestThePasskeyRedirectHoldsOnlyACodeAndTheState(t *testing.T) {
	_, _, device := startServerWithPasskey(t)

	actual := harness.Decode[contract.PasskeyRedirect](device.FinishCeremony(device.CreateAssertion()))

	require.Regexp(t, `^lammah://passkey\?code=[A-Z2-7]{26}&state=state-1$`, actual.RedirectURL)
}

func TestAReusedPasskeyCodeIsRefused(t *testing.T) {
	server, _, device := startServerWithPasskey(t)
	grant := device.CreateGrant(device.CreateAssertion())

	actual := harness.SendConcurrently(6, func() harness.Response { return redeemSignInGrant(server, grant) })

	require.Equal(t, map[int]int{201: 1, 400: 5}, actual)
}

func TestAWrongCodeVerifierIsRefused(t *testing.T) {
	server, _, device := startServerWithPasskey(t)
	grant := device.CreateGrant(device.CreateAssertion())
	grant["codeVerifier"] = strings.Repeat("x", 43)

	redeemSignInGrant(server, grant).RequireError(400, "passkey_rejected")
}

func TestAPasskeyCodeExpiresAfterTwoMinutes(t *testing.T) {
	server, _, device := startServerWithPasskey(t)
	grant := device.CreateGrant(device.CreateAssertion())
	server.Clock.AdvanceTime(2 * time.Minute)

	redeemSignInGrant(server, grant).RequireError(400, "passkey_expired")
}

func TestAnEnrolmentCodeDoesNotSignIn(t *testing.T) {
	server := harness.StartServer(t)
	device := server.NewPasskeyDevice()
	grant := device.CreateGrant(device.CreateAttestation(server.CreateFreeUser()))

	redeemSignInGrant(server, grant).RequireError(400, "passkey_rejected")
}

func TestAnUnlistedRedirectURIIsRefused(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	for _, path := range []string{"/auth/passkey-ceremonies", "/me/passkey-ceremonies"} {
		for _, redirectURI := range []string{"other://passkey", "lammah://passkey/", "lammah://passkey.other", "lammah://passkey?next=1", "LAMMAH://passkey"} {
			client.Send("POST", path, harness.BuildCeremonyInput(redirectURI)).RequireError(400, "invalid_request")
		}
	}
}

func TestAPasskeyChallengeIsConsumedOnce(t *testing.T) {
	_, _, device := startServerWithPasskey(t)
	assertion := device.CreateAssertion()

	actual := harness.SendConcurrently(6, func() harness.Response { return device.FinishCeremony(assertion) })

	require.Equal(t, map[int]int{201: 1, 400: 5}, actual)
}

func TestAPasskeyChallengeExpiresAfterTenMinutes(t *testing.T) {
	server, _, device := startServerWithPasskey(t)
	assertion := device.CreateAssertion()
	server.Clock.AdvanceTime(10 * time.Minute)

	device.FinishCeremony(assertion).RequireError(400, "passkey_expired")
}

func TestAnAssertionForAnotherChallengeIsRefused(t *testing.T) {
	_, _, device := startServerWithPasskey(t)
	assertion := device.CreateAssertion()
	assertion["ceremonyId"] = device.CreateAssertion()["ceremonyId"]

	device.FinishCeremony(assertion).RequireError(400, "passkey_rejected")
}

func TestAnAssertionForAnotherOriginIsRefused(t *testing.T) {
	_, _, device := startServerWithPasskey(t)
	device.RelyingParty.Origin = "https://other.invalid"

	device.FinishCeremony(device.CreateAssertion()).RequireError(400, "passkey_rejected")
}

func TestAnAssertionWithoutUserVerificationIsRefused(t *testing.T) {
	_, _, device := startServerWithPasskey(t)
	device.Authenticator.Options.UserNotVerified = true

	device.FinishCeremony(device.CreateAssertion()).RequireError(400, "passkey_rejected")
}

func TestAnAssertionWithTheHandleOfAnotherUserIsRefused(t *testing.T) {
	server, _, device := startServerWithPasskey(t)
	device.Authenticator.Options.UserHandle = server.CreateFreeUser().UserID[:]

	device.FinishCeremony(device.CreateAssertion()).RequireError(400, "passkey_rejected")
}

func TestADecreasedSignatureCounterIsRefused(t *testing.T) {
	_, _, device := startServerWithPasskey(t)
	device.Credential.Counter = 5
	device.FinishCeremony(device.CreateAssertion()).RequireSuccess()
	device.Credential.Counter = 3

	device.FinishCeremony(device.CreateAssertion()).RequireError(400, "passkey_rejected")
}

func TestPasskeySignInsAreThrottledPerIP(t *testing.T) {
	client := harness.StartServer(t).NewClient()
	for range 200 {
		client.BeginPasskeyCeremony("/auth/passkey-ceremonies")
	}

	client.Send("POST", "/auth/passkey-ceremonies", harness.BuildCeremonyInput("lammah://passkey")).RequireError(429, "rate_limited")
}

func TestPasskeysAreUnavailableOnAnIPAddress(t *testing.T) {
	client := harness.StartServer(t, map[string]string{"PUBLIC_BASE_URL": "http://127.0.0.1"}).NewClient()

	client.Send("POST", "/auth/passkey-ceremonies", harness.BuildCeremonyInput("lammah://passkey")).RequireError(503, "passkey_unavailable")
}

func TestThePageOfAnExpiredCeremonySaysToStartAgain(t *testing.T) {
	server := harness.StartServer(t)
	pageURL := server.NewClient().BeginPasskeyCeremony("/auth/passkey-ceremonies")
	server.Clock.AdvanceTime(10 * time.Minute)

	require.HTTPBodyContains(t, server.Handler.ServeHTTP, "GET", pageURL, nil, "نحتاج نبدأ من جديد")
}
