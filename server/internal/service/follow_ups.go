package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/safety"
)

// FollowUps lists the sessions that await a follow-up at Now. UsesPush is false when the device
// must schedule its own notifications.
type FollowUps struct {
	Sessions []model.Session
	Now      time.Time
	UsesPush bool
}

// ListFollowUps returns the pending follow-ups, earliest first.
func (s *Service) ListFollowUps(ctx context.Context, authSession model.AuthSession) (FollowUps, error) {
	sessions, err := s.store.ListFollowUpSessions(ctx, authSession.UserID)
	usesPush := s.dependencies.PushSender != nil && authSession.PushToken != ""
	return FollowUps{Sessions: sessions, Now: s.getTime(), UsesPush: usesPush}, err
}

// SetOutcome stores what happened and closes the session. It returns the risk that the note shows,
// or the empty Risk. The note feeds the memory only with consent and without a risk.
func (s *Service) SetOutcome(ctx context.Context, userID, sessionID uuid.UUID, rawNote string) (supportRisk safety.Risk, err error) {
	note, err := model.ParseRequiredText("outcomeNote", rawNote)
	if err != nil {
		return "", err
	}
	if risk := safety.DetectRisk(note); risk != safety.RiskNone {
		supportRisk = risk
	}
	return supportRisk, s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		session, err := tx.GetSession(ctx, userID, sessionID)
		if err != nil || session.OutcomeNote == note {
			return err
		}
		if session.OutcomeNote != "" {
			if err := errors.Join(tx.DeleteOutcomeMemoryEntry(ctx, session), tx.rebuildMemory(ctx, session.RelationshipID)); err != nil {
				return err
			}
		}
		session.OutcomeNote, session.Status, session.FollowUpAt = note, model.SessionClosed, nil
		if err := tx.UpdateFields(ctx, &session, "OutcomeNote", "Status", "FollowUpAt"); err != nil {
			return err
		}
		if err := tx.recordActivity(ctx, session.RelationshipID); err != nil {
			return err
		}
		if supportRisk != "" {
			return tx.cancelFollowUp(ctx, session)
		}
		if !tx.user.ConsentAnalysis {
			return nil
		}
		return tx.addMemoryEntry(ctx, session, nil, model.MemoryContent{OutcomeNote: note})
	})
}

// DismissFollowUp closes a session that awaits its follow-up, without an outcome.
func (s *Service) DismissFollowUp(ctx context.Context, userID, sessionID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		session, err := tx.GetSession(ctx, userID, sessionID)
		if err != nil {
			return err
		}
		return tx.clearFollowUp(ctx, &session, model.SessionClosed)
	})
}

// scheduleFollowUp makes session the relationship's one pending follow-up.
func (tx *transaction) scheduleFollowUp(ctx context.Context, session *model.Session, advisedAt time.Time) error {
	if err := tx.CloseOtherSessions(ctx, *session, model.SessionAwaitingFollowUp); err != nil {
		return err
	}
	session.Status, session.FollowUpAt = model.SessionAwaitingFollowUp, new(advisedAt.Add(model.FollowUpDelay))
	if err := tx.UpdateFields(ctx, session, "Status", "FollowUpAt"); err != nil {
		return err
	}
	if !session.FollowUpAt.After(tx.now) {
		return nil
	}
	return tx.addJob(ctx, jobFollowUp, session.ID, *session.FollowUpAt)
}

// cancelFollowUp removes the pending follow-up of the relationship of session.
func (tx *transaction) cancelFollowUp(ctx context.Context, session model.Session) error {
	if err := tx.CloseOtherSessions(ctx, session, model.SessionAwaitingFollowUp); err != nil {
		return err
	}
	return tx.clearFollowUp(ctx, &session, model.SessionOpen)
}

// recomputeFollowUp moves a pending follow-up to the latest remaining reading with a next step.
func (tx *transaction) recomputeFollowUp(ctx context.Context, session *model.Session) error {
	if session.Status != model.SessionAwaitingFollowUp {
		return nil
	}
	readings, err := tx.ListSessionReadings(ctx, *session)
	if err != nil {
		return err
	}
	for _, reading := range readings {
		if reading.NextStep != "" {
			return tx.scheduleFollowUp(ctx, session, reading.CreatedAt)
		}
	}
	return tx.clearFollowUp(ctx, session, model.SessionOpen)
}

// clearFollowUp moves a session that awaits its follow-up to status. Any other session is unchanged.
func (tx *transaction) clearFollowUp(ctx context.Context, session *model.Session, status model.SessionStatus) error {
	if session.Status != model.SessionAwaitingFollowUp {
		return nil
	}
	session.Status, session.FollowUpAt = status, nil
	return tx.UpdateFields(ctx, session, "Status", "FollowUpAt")
}
