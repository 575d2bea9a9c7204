package tests

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

const email = "member@example.com"

func sendCodeRequest(server *harness.Server, email string) harness.Response {
	return server.NewClient().Send("POST", "/auth/codes", harness.Object{"email": email})
}

func requestCode(server *harness.Server, email string) string {
	sendCodeRequest(server, email).RequireSuccess()
	return server.MailSender.GetLatestMail().Code
}

func verifyCode(server *harness.Server, email, code string) harness.Response {
	return server.NewClient().Send("POST", "/auth/sessions", harness.Object{"email": email, "code": code, "timeZone": "Asia/Kuwait"})
}

func signIn(server *harness.Server, email string) contract.SignInResult {
	return harness.Decode[contract.SignInResult](verifyCode(server, email, requestCode(server, email)))
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestSignInCreatesAnAccountWithConsentOff(t *testing.T) {
	server := harness.StartServer(t)
	client := server.NewClient()

	client.Token = signIn(server, email).Token

	actual := harness.Decode[contract.User](client.Send("GET", "/me", nil))
	require.Equal(t, email, actual.Email)
	require.False(t, actual.ConsentAnalysis)
	require.Nil(t, actual.GrammaticalGender)
}

func TestSignInIgnoresCaseSpacesAndBidiMarksAroundTheEmail(t *testing.T) {
	server := harness.StartServer(t)

	require.Equal(t, signIn(server, email).User.ID, signIn(server, "\u200f Member@Example.COM\u00a0").User.ID)
}

func TestCodeRequestRejectsAnInvalidEmail(t *testing.T) {
	server := harness.StartServer(t)

	for _, invalidEmail := range []string{"", "member", "member@example", "member@example.com،", "Name <a@example.com>", "a@example.com\r\nBcc: b@example.com"} {
		sendCodeRequest(server, invalidEmail).RequireError(400, "invalid_email")
	}
}

func TestACodeSignsInOnce(t *testing.T) {
	server := harness.StartServer(t)
	code := requestCode(server, email)

	actual := harness.SendConcurrently(3, func() harness.Response { return verifyCode(server, email, code) })

	require.Equal(t, map[int]int{201: 1, 400: 2}, actual)
}

func TestACodeExpiresAfterTenMinutes(t *testing.T) {
	server := harness.StartServer(t)
	code := requestCode(server, email)

	server.Clock.AdvanceTime(10 * time.Minute)

	verifyCode(server, email, code).RequireError(400, "code_expired")
}

func TestACodeAllowsFiveAttempts(t *testing.T) {
	server := harness.StartServer(t)
	code := requestCode(server, email)

	for range 5 {
		verifyCode(server, email, getWrongCode(code)).RequireError(400, "invalid_code")
	}

	verifyCode(server, email, code).RequireError(400, "code_expired")
}

func TestCodeRequestsAreThrottledForEachAddress(t *testing.T) {
	server := harness.StartServer(t)
	for range 5 {
		requestCode(server, email)
	}

	details := sendCodeRequest(server, email).RequireError(429, "rate_limited")

	require.Positive(t, details["retryAfterSeconds"])
	sendCodeRequest(server, "other@example.com").RequireSuccess()
}

func TestCodeRequestsAreThrottledForEachIPAddressDespiteForwardedHeaders(t *testing.T) {
	server := harness.StartServer(t)
	for range 60 {
		sendCodeRequest(server, email)
	}
	request := server.NewClient().BuildRequest(t.Context(), "POST", "/auth/codes", harness.Object{"email": "other@example.com"})
	request.Header.Set("X-Forwarded-For", "203.0.113.7")

	server.NewClient().SendRequest(request).RequireError(429, "rate_limited")
}

func TestAMailOutageDoesNotUseUpCodeRequests(t *testing.T) {
	server := harness.StartServer(t)
	server.MailSender.SetFailure(errors.New("connection refused"))
	for range 5 {
		sendCodeRequest(server, email).RequireError(503, "mail_unavailable")
	}

	server.MailSender.SetFailure(nil)

	sendCodeRequest(server, email).RequireSuccess()
}
