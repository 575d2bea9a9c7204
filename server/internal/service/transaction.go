package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/realtime"
	"lammah/internal/repository"
)

const dispatchTimeout = 3 * time.Second

// transaction holds the row lock of one user, which serializes that user's writes: a consent
// withdrawal or a deletion is either wholly before or wholly after any other write.
type transaction struct {
	*repository.Store
	user    model.User
	now     time.Time
	dueJobs []model.Job
	events  []realtime.Event
}

// runUserTransaction locks the user, calls run, and after the commit sends the collected jobs and
// events to Redis in the background.
func (s *Service) runUserTransaction(ctx context.Context, userID uuid.UUID, run func(tx *transaction) error) error {
	return s.runTransaction(ctx, func(store *repository.Store) (model.User, error) { return store.LockUser(ctx, userID) }, run)
}

func (s *Service) runTransaction(ctx context.Context, lockUser func(store *repository.Store) (model.User, error), run func(tx *transaction) error) error {
	var tx transaction
	err := s.store.RunTransaction(ctx, func(store *repository.Store) error {
		user, err := lockUser(store)
		if err != nil {
			return err
		}
		tx = transaction{Store: store, user: user, now: s.getTime()}
		return run(&tx)
	})
	if err == nil && len(tx.dueJobs)+len(tx.events) > 0 {
		s.dispatches.Go(func() { s.dispatchToRedis(tx.dueJobs, tx.events) })
	}
	return err
}

// dispatchToRedis may fail without loss: the sweep enqueues the jobs, and the app polls.
func (s *Service) dispatchToRedis(jobs []model.Job, events []realtime.Event) {
	ctx, cancel := context.WithTimeout(context.Background(), dispatchTimeout)
	defer cancel()
	var err error
	for _, job := range jobs {
		err = errors.Join(err, s.jobQueue.EnqueueJob(ctx, job))
	}
	for _, event := range events {
		err = errors.Join(err, s.eventPublisher.PublishEvent(ctx, event))
	}
	if err != nil {
		s.dependencies.Logger.Warn("dispatch to Redis failed", "error", err)
	}
}

// addJob schedules the job of kind for subjectID, replacing any earlier schedule.
func (tx *transaction) addJob(ctx context.Context, kind model.JobKind, subjectID uuid.UUID, runAt time.Time) error {
	job, err := tx.ScheduleJob(ctx, model.Job{ID: model.NewID(), UserID: tx.user.ID, Kind: kind, SubjectID: subjectID, RunAt: runAt})
	if !runAt.After(tx.now) {
		tx.dueJobs = append(tx.dueJobs, job)
	}
	return err
}

// addEvent tells the user's devices to refetch resourceID of topic.
func (tx *transaction) addEvent(topic realtime.Topic, resourceID uuid.UUID) {
	tx.addUserEvent(tx.user.ID, topic, resourceID)
}

// addUserEvent is addEvent for either user of a pair transaction.
func (tx *transaction) addUserEvent(userID uuid.UUID, topic realtime.Topic, resourceID uuid.UUID) {
	tx.events = append(tx.events, realtime.Event{UserID: userID, Topic: topic, ID: resourceID})
}

func ignoreNotFound(err error) error {
	if errors.Is(err, model.ErrNotFound) {
		return nil
	}
	return err
}

// replaceNotFound returns replacement when err is model.ErrNotFound, and err otherwise.
func replaceNotFound(err, replacement error) error {
	if errors.Is(err, model.ErrNotFound) {
		return replacement
	}
	return err
}
