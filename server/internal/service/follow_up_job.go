package service

import (
	"context"
	"fmt"

	"lammah/internal/model"
	"lammah/internal/push"
	"lammah/internal/realtime"
)

const (
	jobFollowUp    model.JobKind  = "follow_up"
	topicFollowUps realtime.Topic = "followUps"

	// Anyone near the phone can read a notification, so it names nobody.
	followUpTitle = "لمّاح"
	followUpBody  = "وش صار؟"
)

// runFollowUpJob announces the follow-up of the session job.SubjectID, unless it was answered,
// cancelled or moved.
func (s *Service) runFollowUpJob(ctx context.Context, job model.Job) error {
	var authSessions []model.AuthSession
	err := s.runUserTransaction(ctx, job.UserID, func(tx *transaction) error {
		session, err := tx.GetSession(ctx, job.UserID, job.SubjectID)
		if err != nil || session.FollowUpAt == nil || session.FollowUpAt.After(tx.now) {
			return ignoreNotFound(err)
		}
		tx.addEvent(topicFollowUps, session.ID)
		if tx.user.NotificationsOn && s.dependencies.PushSender != nil {
			authSessions, err = tx.ListPushAuthSessions(ctx, job.UserID, tx.now)
		}
		return err
	})
	if err != nil || len(authSessions) == 0 {
		return err
	}
	notification := push.Notification{
		IdempotencyKey: fmt.Sprintf("%s:%d", job.ID, job.Revision),
		Title:          followUpTitle,
		Body:           followUpBody,
		Data:           push.Data{Body: map[string]string{"sessionId": job.SubjectID.String()}},
	}
	for _, authSession := range authSessions {
		notification.Devices = append(notification.Devices, push.Device{Platform: authSession.PushPlatform, Token: authSession.PushToken})
	}
	return s.dependencies.PushSender.SendNotification(ctx, notification)
}
