package fake

import (
	"context"
	"sync"

	"lammah/internal/push"
)

// PushSender records notifications.
type PushSender struct {
	mutex         sync.Mutex
	notifications []push.Notification
}

// SendNotification implements service.PushSender.
func (s *PushSender) SendNotification(_ context.Context, notification push.Notification) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.notifications = append(s.notifications, notification)
	return nil
}

// ListNotifications returns everything sent so far.
func (s *PushSender) ListNotifications() []push.Notification {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]push.Notification{}, s.notifications...)
}
