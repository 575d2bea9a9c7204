package service

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/realtime"
)

const topicUser realtime.Topic = "user"

// UserUpdate holds the settings to change. A nil field stays as it is.
type UserUpdate struct {
	TimeZone          *string
	Country           *string
	GrammaticalGender *model.GrammaticalGender
	BirthDate         *string
	ConsentAnalysis   *bool
	NotificationsOn   *bool
	WidgetReady       *bool
}

// GetUser returns the account.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return s.store.GetUser(ctx, userID)
}

// UpdateUser applies update in one transaction.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update UserUpdate) (user model.User, err error) {
	err = s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		if update.TimeZone != nil {
			if err := tx.setTimeZone(ctx, *update.TimeZone); err != nil {
				return err
			}
		}
		if update.ConsentAnalysis != nil && *update.ConsentAnalysis != tx.user.ConsentAnalysis {
			if err := tx.setConsent(ctx, *update.ConsentAnalysis); err != nil {
				return err
			}
		}
		user = tx.user
		assignIfSet(&user.Country, update.Country)
		assignIfSet(&user.GrammaticalGender, update.GrammaticalGender)
		assignIfSet(&user.BirthDate, update.BirthDate)
		assignIfSet(&user.NotificationsOn, update.NotificationsOn)
		assignIfSet(&user.WidgetReady, update.WidgetReady)
		if err := model.ValidateBirthDate(user.BirthDate, tx.now); err != nil {
			return err
		}
		tx.addEvent(topicUser, user.ID)
		return tx.UpdateFields(ctx, &user,
			"TimeZone", "Country", "GrammaticalGender", "BirthDate", "ConsentAnalysis", "ConsentAt", "NotificationsOn", "WidgetReady")
	})
	return user, err
}

// DeleteUser deletes the account at once. Foreign keys remove its rows, including its auth sessions
// and jobs, and a running job can write nothing because it can no longer lock the user.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		tx.addEvent(realtime.TopicRevocation, userID)
		if err := ignoreNotFound(tx.DeleteRow(ctx, &model.SignInCode{EmailDigest: s.computeDigest(tx.user.Email)})); err != nil {
			return err
		}
		if err := tx.addTestRemovalEvents(ctx); err != nil {
			return err
		}
		return tx.DeleteRow(ctx, &tx.user)
	})
}

func assignIfSet[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}

// setTimeZone stores today's usage first, which fixes its reset time in the previous zone.
func (tx *transaction) setTimeZone(ctx context.Context, timeZone string) error {
	if _, err := model.LoadTimeZone(timeZone); err != nil {
		return err
	}
	_, err := tx.getOrCreateUsage(ctx)
	tx.user.TimeZone = timeZone
	return err
}

// setConsent, on withdrawal, cancels every running analysis and erases every memory.
func (tx *transaction) setConsent(ctx context.Context, isGranted bool) error {
	if isGranted {
		tx.user.ConsentAnalysis, tx.user.ConsentAt = true, &tx.now
		return nil
	}
	tx.user.ConsentAnalysis, tx.user.ConsentAt = false, nil
	if err := tx.ReleaseReservations(ctx, tx.user.ID, model.QuotaReservation{}); err != nil {
		return err
	}
	if err := tx.cancelUnfinishedImports(ctx); err != nil {
		return err
	}
	return tx.EraseMemory(ctx, tx.user.ID, model.Relationship{})
}
