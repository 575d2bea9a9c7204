// Package seed creates the two test logins. The Plus login's history goes through the real use
// cases, with the clock set back.
package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lammah/dev/devserver"
	"lammah/dev/fake"
	"lammah/internal/model"
	"lammah/internal/service"
)

var (
	freeAccount = devserver.Account{Email: "free@lammah.test", GrammaticalGender: model.GenderMale, HasConsent: true}
	plusAccount = devserver.Account{Email: "plus@lammah.test", GrammaticalGender: model.GenderFemale, HasConsent: true, HasPlus: true}
)

// seeder adds history to the Plus login.
type seeder struct {
	*devserver.Server
	userID uuid.UUID
}

// CreateAccounts does nothing when the Plus login already has a relationship. server must use the
// fake model, and its clock is left in the past.
func CreateAccounts(ctx context.Context, server *devserver.Server) error {
	if _, err := server.SignIn(ctx, freeAccount); err != nil {
		return err
	}
	plus, err := server.SignIn(ctx, plusAccount)
	if err != nil {
		return err
	}
	relationshipCount, err := server.Store.CountRelationships(ctx, plus.User.ID)
	if err != nil || relationshipCount > 0 || !plus.User.ConsentAnalysis {
		return err
	}
	if _, err := server.Service.UpdateUser(ctx, plus.User.ID, service.UserUpdate{BirthDate: new("1995-10-01")}); err != nil {
		return err
	}
	seeder := seeder{Server: server, userID: plus.User.ID}
	for _, history := range relationshipHistories {
		if err := seeder.createRelationship(ctx, history); err != nil {
			return err
		}
	}
	if err := seeder.createPartnerHistory(ctx); err != nil {
		return err
	}
	return seeder.createDraftCheck(ctx)
}

func (s seeder) createRelationship(ctx context.Context, history relationshipHistory) error {
	relationship, err := s.Service.CreateRelationship(ctx, s.userID, history.relationship)
	if err != nil {
		return err
	}
	for _, event := range history.events {
		s.Clock.SetTime(time.Now().AddDate(0, 0, -event.daysAgo).Add(-time.Hour))
		if err := s.createEvent(ctx, relationship.ID, event); err != nil {
			return err
		}
		if err := s.RunDueJobs(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (s seeder) createEvent(ctx context.Context, relationshipID uuid.UUID, event historyEvent) error {
	if event.isReport {
		_, err := s.Service.CreateDeepReport(ctx, s.userID, relationshipID, uuid.New())
		return err
	}
	if event.importMessageCount > 0 {
		archive := fake.CreateArchive(fake.GenerateChat(event.importMessageCount, s.Clock.GetTime()))
		_, err := s.Service.CreateImport(ctx, s.userID, service.ImportInput{RequestID: uuid.New(), RelationshipID: relationshipID, Archive: archive})
		return err
	}
	input := service.MessageInput{RequestID: uuid.New(), RelationshipID: relationshipID, Text: event.text, HelpStyle: event.helpStyle}
	if event.hasScreenshot {
		imageID, err := s.Service.CreateImage(ctx, s.userID, service.ImageInput{RequestID: uuid.New(), RelationshipID: relationshipID, Content: fake.Screenshot})
		if err != nil {
			return err
		}
		input.ImageIDs = []uuid.UUID{imageID}
	}
	exchange, err := s.Service.CreateMessage(ctx, s.userID, input)
	if err == nil && event.outcomeNote != "" {
		_, err = s.Service.SetOutcome(ctx, s.userID, exchange.UserMessage.SessionID, event.outcomeNote)
	}
	return err
}
