package tests

import (
	"encoding/hex"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
	"lammah/dev/fake"
	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

func TestAFreeUserCannotUploadAnImage(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()

	actual := relationship.UploadImage(uuid.New(), fake.Screenshot).RequireError(429, "quota_exceeded")

	require.Equal(t, "images", actual["quotaKind"])
}

func TestAnUploadAndARiskCheckNeedConsent(t *testing.T) {
	relationship := harness.StartServer(t).CreateUser(devserver.Account{HasPlus: true}).CreateRelationship()

	relationship.UploadImage(uuid.New(), fake.Screenshot).RequireError(403, "consent_required")
	relationship.Send("POST", "/risk-checks", harness.Object{"text": harness.Situation}).RequireError(403, "consent_required")
}

func TestARepeatedUploadIsStoredAndChargedOnce(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	requestID := uuid.New()

	actual := harness.SendConcurrently(3, func() harness.Response { return relationship.UploadImage(requestID, fake.Screenshot) })

	require.Equal(t, map[int]int{201: 3}, actual)
	require.Len(t, server.DumpTable("images"), 1)
	require.Equal(t, 19, relationship.GetQuota().Remaining.Images)
}

func TestARefusedImageIsNeitherStoredNorCharged(t *testing.T) {
	for title, testCase := range map[string]struct {
		content        []byte
		expectedStatus int
		expectedCode   contract.ErrorCode
	}{
		"no conversation": {fake.CreateBlankImage(100, 200), 422, "no_conversation"},
		"another type":    {[]byte("%PDF-1.7"), 422, "invalid_image"},
		"truncated":       {fake.Screenshot[:len(fake.Screenshot)/2], 422, "invalid_image"},
		"too many bytes":  {make([]byte, 8<<20+1), 413, "payload_too_large"},
	} {
		t.Run(title, func(t *testing.T) {
			server := harness.StartServer(t)
			relationship := server.CreatePlusUser().CreateRelationship()

			relationship.UploadImage(uuid.New(), testCase.content).RequireError(testCase.expectedStatus, testCase.expectedCode)

			require.Empty(t, server.DumpTable("images"))
			require.Equal(t, 20, relationship.GetQuota().Remaining.Images)
		})
	}
}

func TestNoImageIsSpentWhenNoReplyIsLeft(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	relationship.CreateAnswer(nil)
	server.QueryStrings("UPDATE usages SET replies = 100")

	actual := relationship.UploadImage(uuid.New(), fake.Screenshot).RequireError(429, "quota_exceeded")

	require.Equal(t, "replies", actual["quotaKind"])
	require.Equal(t, 20, relationship.GetQuota().Remaining.Images)
}

func TestARiskCheckReportsWhetherTheTextNeedsSupport(t *testing.T) {
	client := harness.StartServer(t).CreatePlusUser()

	for text, expected := range map[string]bool{selfHarmText: true, harness.Situation: false} {
		actual := harness.Decode[contract.RiskCheck](client.Send("POST", "/risk-checks", harness.Object{"text": text}))
		require.Equal(t, expected, actual.NeedsSupport, text)
	}
}

func TestAnImageIsServedOnlyToItsOwner(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	path := "/images/" + relationship.CreateImage().String()

	require.Equal(t, fake.Screenshot, relationship.Send("GET", path, nil).Body)
	server.CreatePlusUser().Send("GET", path, nil).RequireError(404, "not_found")
	server.NewClient().Send("GET", path, nil).RequireError(401, "unauthorized")
}

func TestAnImageIsStoredEncryptedAtItsOwnSize(t *testing.T) {
	const ciphertextOverhead = 34
	server := harness.StartServer(t)

	server.CreatePlusUser().CreateRelationship().CreateImage()

	expected := []string{strconv.Itoa(len(fake.Screenshot) + ciphertextOverhead)}
	require.Equal(t, expected, server.QueryStrings("SELECT octet_length(content)::text FROM image_files"))
	require.NotContains(t, server.DumpTable("image_files")[0], hex.EncodeToString(fake.Screenshot[:16]))
}

func TestTheSweepDeletesOnlyUploadsThatStayedUnclaimedForADay(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	claimedID, expiredID := relationship.CreateImage(), relationship.CreateImage()
	relationship.SendImages(claimedID).RequireSuccess()
	server.Clock.AdvanceTime(24 * time.Hour)
	recentID := relationship.CreateImage()

	require.NoError(t, server.Service.RunSweep(t.Context()))

	require.ElementsMatch(t, []string{claimedID.String(), recentID.String()}, server.QueryStrings("SELECT image_id::text FROM image_files"))
	relationship.SendImages(expiredID).RequireError(409, "image_expired")
}

func TestDeletingAMessageDeletesItsImages(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	exchange := relationship.CreateScreenshotExchange()

	relationship.Send("DELETE", "/messages/"+exchange.AssistantMessage.ID.String(), nil).RequireSuccess()

	require.Empty(t, server.DumpTable("images"))
	require.Empty(t, server.DumpTable("image_files"))
}
