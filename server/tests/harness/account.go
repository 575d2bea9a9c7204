package harness

import (
	"path"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/internal/api/contract"
	"lammah/internal/model"
)

var compatibilityAnswers = slices.Repeat([]int{3}, 12)

// Account is a Plus user with one relationship, who can own a resource of every kind.
type Account struct {
	Relationship
	idsByParameter map[string]string
}

// resourceCreators has an entry for each path parameter of openapi.yaml.
var resourceCreators = map[string]func(a Account) string{
	"relationshipId": func(a Account) string { return a.CreateRelationship().ID.String() },
	"sessionId":      func(a Account) string { return a.CreateAnswer(nil).SessionID.String() },
	"messageId":      func(a Account) string { return a.CreateAnswer(nil).ID.String() },
	"imageId":        func(a Account) string { return a.CreateImage().String() },
	"passkeyId":      func(a Account) string { return a.server.NewPasskeyDevice().EnrolCredential(a.Client).ID.String() },
	"testId":         func(a Account) string { return a.createCompatibilityTest().ID.String() },
	"linkToken":      func(a Account) string { return path.Base(*a.server.CreateAccount().createCompatibilityTest().LinkURL) },
	"importId":       Account.createFinishedImport,
	"reportId": func(a Account) string {
		a.createFinishedImport()
		defer a.server.RunJobs()
		return Decode[contract.DeepReport](a.Send("POST", a.Path+"/reports", Object{"requestId": uuid.New()})).ID.String()
	},
}

// CreateAccount returns a new Account.
func (s *Server) CreateAccount() Account {
	relationship := s.CreatePlusUser().CreateRelationship()
	return Account{Relationship: relationship, idsByParameter: map[string]string{"relationshipId": relationship.ID.String()}}
}

// GetResourceID returns a value for the path parameter, creating its resource on first use.
func (a Account) GetResourceID(parameterName string) string {
	if a.idsByParameter[parameterName] == "" {
		a.idsByParameter[parameterName] = a.createResource(parameterName)
	}
	return a.idsByParameter[parameterName]
}

func (a Account) createResource(parameterName string) string {
	require.Contains(a.server.t, resourceCreators, parameterName, "add the path parameter to resourceCreators")
	return resourceCreators[parameterName](a)
}

func (a Account) createFinishedImport() string {
	defer a.server.RunJobs()
	return a.CreateImport(120).ID.String()
}

func (a Account) createCompatibilityTest() contract.CompatibilityTest {
	body := Object{"requestId": uuid.New(), "context": "couple", "answers": compatibilityAnswers}
	return Decode[contract.CompatibilityTest](a.Send("POST", "/compatibility-tests", body))
}

// ResetLimits clears every user's daily usage and throttles.
func (s *Server) ResetLimits() {
	s.QueryStrings("WITH throttles AS (DELETE FROM throttle_counters) DELETE FROM usages")
}

// GrowLists adds itemCount items to each list that has no small fixed limit.
func (a Account) GrowLists(itemCount int) {
	for range itemCount {
		a.server.ResetLimits()
		a.CreateRelationship().CreateAnswer(nil)
		a.createResource("reportId")
		a.createResource("testId")
		a.Send("POST", "/invites", nil).RequireSuccess()
	}
	a.server.ResetLimits()
}

// InsertMessages writes messageCount messages directly: a tenth in the account's first session,
// and the rest in sessions of ten.
func (a Account) InsertMessages(messageCount int) {
	createRow := func(entity any) { require.NoError(a.server.t, a.server.Store.CreateRow(a.server.t.Context(), entity)) }
	sessionID := uuid.MustParse(a.GetResourceID("sessionId"))
	quotes := []model.Evidence{{Quote: Situation, Author: model.AuthorThem, Source: model.SourceTyped}}
	for index := 0; index < messageCount; index += 2 {
		createdAt := a.server.Clock.GetTime().Add(-time.Duration(index) * time.Minute)
		if index >= messageCount/10 && index%10 == 0 {
			sessionID = model.NewID()
			createRow(&model.Session{ID: sessionID, UserID: a.UserID, RelationshipID: a.ID, HelpStyle: model.HelpStyleDirect, Status: model.SessionClosed, CreatedAt: createdAt})
		}
		question := model.Message{ID: model.NewID(), UserID: a.UserID, SessionID: sessionID, Role: model.RoleUser, Text: Situation, CreatedAt: createdAt}
		answer := model.Message{ID: model.NewID(), UserID: a.UserID, SessionID: sessionID, Role: model.RoleAssistant, ReplyToID: &question.ID, CreatedAt: createdAt}
		createRow(&[]model.Message{question, answer})
		createRow(&model.Reading{ID: model.NewID(), MessageID: answer.ID, Situation: Situation, Evidence: quotes, SuggestedReply: Situation, CreatedAt: createdAt})
	}
}
