package analysis

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/internal/evidence"
	"lammah/internal/model"
)

func parseTestFindings(topic model.ReportTopic, responses ...findingResponse) ([]verifiedFinding, error) {
	var history reportHistory
	history.addSources(uuid.New(), []evidence.Source{evidence.NewTypedSource("قالت عادي تعودت")})
	var parser fieldParser
	findings := parser.parseFindings(responses, topic, history)
	return findings, parser.getError()
}

func newFindingResponse(text string, sourceID int, quote string) findingResponse {
	return findingResponse{Title: "عتب", Text: text, Evidence: []evidence.Candidate{{SourceID: sourceID, Quote: quote, Author: model.AuthorThem}}}
}

func TestAFindingWithoutAVerifiedQuoteIsDropped(t *testing.T) {
	actual, err := parseTestFindings(model.ReportTension,
		newFindingResponse("invented quote", 0, "ما أبي أشوفك"),
		newFindingResponse("unknown source", 7, "عادي تعودت"),
		newFindingResponse("verified", 0, "عادي تعودت"),
	)

	require.NoError(t, err)
	require.Len(t, actual, 1)
	require.Equal(t, "verified", actual[0].Text)
}

func TestAQuoteInsideAFindingsTextIsRejected(t *testing.T) {
	_, err := parseTestFindings(model.ReportTension, newFindingResponse("كلمة «تعودت» عتب", 0, "تعودت"))

	require.ErrorIs(t, err, ErrInvalidResponse)
}

func TestTheTensionSectionMayBeEmpty(t *testing.T) {
	_, err := parseTestFindings(model.ReportTension)

	require.NoError(t, err)
}

func TestTheCommunicationSectionNeedsAFinding(t *testing.T) {
	_, err := parseTestFindings(model.ReportCommunication)

	require.ErrorIs(t, err, ErrNoEvidence)
}
