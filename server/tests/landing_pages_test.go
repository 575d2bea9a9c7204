package tests

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lammah/tests/harness"
)

func getLandingPage(server *harness.Server, path string) string {
	return assert.HTTPBody(server.Handler.ServeHTTP, "GET", path, nil)
}

func TestSharedLinksUseThePublicBaseURL(t *testing.T) {
	owner := createWaitingTest(harness.StartServer(t, map[string]string{"PUBLIC_BASE_URL": "https://lammah.example/"}))

	require.Regexp(t, `^https://lammah\.example/test/[A-Z2-7]{26}$`, *owner.getTest().LinkURL)
	require.Regexp(t, `^https://lammah\.example/invite/[A-Z0-9]{8}$`, getInviteSummary(owner.Client).LinkURL)
}

func TestTheLandingPageOfATestOpensTheAppAndHasAPreview(t *testing.T) {
	server := harness.StartServer(t)
	owner := createWaitingTest(server)

	actual := getLandingPage(server, "/test/"+owner.token)

	require.Contains(t, actual, `href="lammah://test/`+owner.token+`"`)
	require.Contains(t, actual, `<meta property="og:title" content="وصلك اختبار توافق">`)
	require.Contains(t, actual, `<meta property="og:image" content="`+server.URL+`/static/link_preview.png">`)
}

func TestTheLandingPagesOfTwoOwnersDifferOnlyInTheToken(t *testing.T) {
	server := harness.StartServer(t)
	first, second := createWaitingTest(server), createWaitingTest(server)
	first.setLabel("أنا وفيصل").RequireSuccess()

	actual := strings.ReplaceAll(getLandingPage(server, "/test/"+first.token), first.token, second.token)

	require.Equal(t, getLandingPage(server, "/test/"+second.token), actual)
}

func TestTheLandingPageOfAnExpiredLinkDoesNotOfferTheApp(t *testing.T) {
	server := harness.StartServer(t)
	owner := createWaitingTest(server)
	server.Clock.AdvanceTime(linkLifetime)

	actual := getLandingPage(server, "/test/"+owner.token)

	require.Contains(t, actual, "انتهت مدة الرابط")
	require.NotContains(t, actual, "lammah://")
}

func TestTheLandingPageOfAnInviteDoesNotShowWhetherTheCodeExists(t *testing.T) {
	server := harness.StartServer(t)
	code := getInviteSummary(server.CreateFreeUser()).Code

	actual := strings.ReplaceAll(getLandingPage(server, "/invite/"+code), code, "K7MQ4XPD")

	require.Equal(t, getLandingPage(server, "/invite/k7mq4xpd"), actual)
	require.Contains(t, actual, `href="lammah://invite/K7MQ4XPD"`)
}

func TestALandingPageLinksOnlyToTheConfiguredStores(t *testing.T) {
	server := harness.StartServer(t, map[string]string{"APP_STORE_URL": "https://store.example/lammah"})

	actual := getLandingPage(server, "/invite/K7MQ4XPD")

	require.Contains(t, actual, `href="https://store.example/lammah"`)
	require.NotContains(t, actual, "Google Play")
}

func TestATruncatedLinkIsNotFound(t *testing.T) {
	server := harness.StartServer(t)

	for _, path := range []string{"/test/" + createWaitingTest(server).token[:20], "/invite/K7MQ4"} {
		require.HTTPStatusCode(t, server.Handler.ServeHTTP, "GET", path, nil, 404)
	}
}

func TestALinkWithTrailingPunctuationOpensTheSamePage(t *testing.T) {
	server := harness.StartServer(t)

	for _, path := range []string{"/test/" + createWaitingTest(server).token, "/invite/K7MQ4XPD"} {
		for _, suffix := range []string{".", "،", "\u200f"} {
			require.Equal(t, getLandingPage(server, path), getLandingPage(server, path+url.PathEscape(suffix)))
		}
	}
}

func TestTheLandingPageOfAReplacedLinkSuggestsAskingForANewOne(t *testing.T) {
	server := harness.StartServer(t)
	owner := createWaitingTest(server)
	server.Clock.AdvanceTime(linkLifetime)
	owner.Send("POST", owner.testPath+"/renewals", nil).RequireSuccess()

	actual := getLandingPage(server, "/test/"+owner.token)

	require.Contains(t, actual, "اللي أرسله لك يقدر يرسل رابط جديد")
	require.NotContains(t, actual, "lammah://")
}

func TestADatabaseOutageIsNotReportedAsAnUnknownLink(t *testing.T) {
	server := harness.StartServer(t)
	owner := createWaitingTest(server)

	require.NoError(t, server.Store.Close())

	require.HTTPStatusCode(t, server.Handler.ServeHTTP, "GET", "/test/"+owner.token, nil, 503)
}
