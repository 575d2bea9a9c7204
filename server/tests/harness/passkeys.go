package harness

import (
	"encoding/json"
	"html"
	"net/http/httptest"
	"net/url"
	"path"
	"regexp"

	"github.com/descope/virtualwebauthn"
	"github.com/stretchr/testify/require"

	"lammah/internal/api/contract"
)

// The PKCE example of RFC 7636, appendix B.
const (
	codeVerifier  = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
	codeChallenge = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
)

var optionsAttribute = regexp.MustCompile(`data-options="([^"]+)"`)

// PasskeyDevice is a browser with a software authenticator that holds one credential.
type PasskeyDevice struct {
	RelyingParty  virtualwebauthn.RelyingParty
	Authenticator virtualwebauthn.Authenticator
	Credential    virtualwebauthn.Credential
	server        *Server
}

// NewPasskeyDevice returns a device whose credential is not enrolled.
func (s *Server) NewPasskeyDevice() *PasskeyDevice {
	return &PasskeyDevice{
		RelyingParty:  virtualwebauthn.RelyingParty{ID: "localhost", Origin: s.URL},
		Authenticator: virtualwebauthn.NewAuthenticatorWithOptions(virtualwebauthn.AuthenticatorOptions{BackupEligible: true, BackupState: true}),
		Credential:    virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeRSA),
		server:        s,
	}
}

// BuildCeremonyInput returns the body that begins a ceremony.
func BuildCeremonyInput(redirectURI string) Object {
	return Object{"redirectUri": redirectURI, "state": "state-1", "codeChallenge": codeChallenge}
}

// BeginPasskeyCeremony calls the operation at operationPath and returns the URL of its page.
func (c *Client) BeginPasskeyCeremony(operationPath string) string {
	return Decode[contract.PasskeyCeremony](c.Send("POST", operationPath, BuildCeremonyInput("lammah://passkey"))).PageURL
}

// CreateAttestation begins an enrolment for client and returns the body that the page would post.
func (d *PasskeyDevice) CreateAttestation(client *Client) Object {
	pageURL := client.BeginPasskeyCeremony("/me/passkey-ceremonies")
	options, err := virtualwebauthn.ParseAttestationOptions(d.readOptions(pageURL))
	require.NoError(d.server.t, err)
	d.Authenticator.Options.UserHandle = []byte(options.UserID)
	credential := virtualwebauthn.CreateAttestationResponse(d.RelyingParty, d.Authenticator, d.Credential, *options)
	return Object{"ceremonyId": path.Base(pageURL), "credential": json.RawMessage(credential)}
}

// CreateAssertion begins a sign-in and returns the body that the page would post.
func (d *PasskeyDevice) CreateAssertion() Object {
	pageURL := d.server.NewClient().BeginPasskeyCeremony("/auth/passkey-ceremonies")
	options, err := virtualwebauthn.ParseAssertionOptions(d.readOptions(pageURL))
	require.NoError(d.server.t, err)
	credential := virtualwebauthn.CreateAssertionResponse(d.RelyingParty, d.Authenticator, d.Credential, *options)
	return Object{"ceremonyId": path.Base(pageURL), "credential": json.RawMessage(credential)}
}

// FinishCeremony posts an attestation or an assertion, as the page does.
func (d *PasskeyDevice) FinishCeremony(body Object) Response {
	return d.server.NewClient().Send("POST", "/auth/passkey-codes", body)
}

// CreateGrant finishes a ceremony and returns its code with the matching verifier.
func (d *PasskeyDevice) CreateGrant(body Object) Object {
	redirectURL, err := url.Parse(Decode[contract.PasskeyRedirect](d.FinishCeremony(body)).RedirectURL)
	require.NoError(d.server.t, err)
	return Object{"code": redirectURL.Query().Get("code"), "codeVerifier": codeVerifier}
}

// EnrolCredential adds the device's credential to the account of client.
func (d *PasskeyDevice) EnrolCredential(client *Client) contract.Passkey {
	grant := d.CreateGrant(d.CreateAttestation(client))
	return Decode[contract.Passkey](client.Send("POST", "/passkeys", Object{"grant": grant, "deviceName": "iPhone"}))
}

func (d *PasskeyDevice) readOptions(pageURL string) string {
	page := httptest.NewRecorder()
	d.server.Handler.ServeHTTP(page, httptest.NewRequest("GET", pageURL, nil))
	match := optionsAttribute.FindStringSubmatch(page.Body.String())
	require.NotNil(d.server.t, match, page.Body.String())
	return html.UnescapeString(match[1])
}
