// Package service implements the use cases. It owns the transactions and never holds one open
// during a model call.
package service

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"

	"lammah/internal/analysis"
	"lammah/internal/config"
	"lammah/internal/model"
	"lammah/internal/push"
	"lammah/internal/realtime"
	"lammah/internal/repository"
)

// maxConcurrentUploadCount bounds memory: a decoded archive or image takes many times its size.
const maxConcurrentUploadCount = 2

// MailSender delivers sign-in codes.
type MailSender interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// PushSender delivers push notifications.
type PushSender interface {
	SendNotification(ctx context.Context, notification push.Notification) error
}

// JobQueue hands a stored job to a worker.
type JobQueue interface {
	EnqueueJob(ctx context.Context, job model.Job) error
}

// EventPublisher tells a user's connected devices what to refetch.
type EventPublisher interface {
	PublishEvent(ctx context.Context, event realtime.Event) error
}

// Dependencies are the external systems that an entry point chooses.
type Dependencies struct {
	Logger        *slog.Logger
	GetTime       func() time.Time
	LanguageModel analysis.LanguageModel
	MailSender    MailSender
	// PushSender is nil when no gateway is configured; the app then schedules local notifications.
	PushSender PushSender
	// PurchaseVerifier is nil until a store is connected; every receipt is then refused.
	PurchaseVerifier PurchaseVerifier
}

// Infrastructure is the PostgreSQL, Redis and metrics adapters.
type Infrastructure struct {
	Store          *repository.Store
	JobQueue       JobQueue
	EventPublisher EventPublisher
	ObserveAttempt func(analysis.Attempt)
}

// Service holds no state between calls, so any number of processes can share one database.
type Service struct {
	config         config.Config
	dependencies   Dependencies
	store          *repository.Store
	jobQueue       JobQueue
	eventPublisher EventPublisher
	observeAttempt func(analysis.Attempt)
	jobModelSlots  *semaphore.Weighted
	uploadSlots    *semaphore.Weighted
	dispatches     sync.WaitGroup
}

// New builds a Service.
func New(config config.Config, dependencies Dependencies, infrastructure Infrastructure) *Service {
	return &Service{
		config:         config,
		dependencies:   dependencies,
		store:          infrastructure.Store,
		jobQueue:       infrastructure.JobQueue,
		eventPublisher: infrastructure.EventPublisher,
		observeAttempt: infrastructure.ObserveAttempt,
		uploadSlots:    semaphore.NewWeighted(maxConcurrentUploadCount),
		jobModelSlots:  semaphore.NewWeighted(int64(config.LLM.Concurrency)),
	}
}

// CheckReadiness fails when PostgreSQL is unreachable. Requests do not need Redis.
func (s *Service) CheckReadiness(ctx context.Context) error {
	return s.store.Ping(ctx)
}

// Close waits for the jobs and events of committed transactions to be sent to Redis.
func (s *Service) Close() {
	s.dispatches.Wait()
}

// getTime has PostgreSQL's precision, so that a time equals its stored copy.
func (s *Service) getTime() time.Time {
	return s.dependencies.GetTime().UTC().Truncate(time.Microsecond)
}
