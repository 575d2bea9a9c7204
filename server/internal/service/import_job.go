package service

import (
	"context"
	"errors"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"lammah/internal/analysis"
	"lammah/internal/llm"
	"lammah/internal/model"
	"lammah/internal/realtime"
)

const (
	jobImport           model.JobKind  = "import"
	topicImportProgress realtime.Topic = "importProgress"
	importRetryPeriod                  = 24 * time.Hour
)

// importRun is the state that one attempt at an import starts from.
type importRun struct {
	chatImport  model.ChatImport
	reservation model.QuotaReservation
	user        model.User
}

// runImportJob summarizes the import job.SubjectID from its checkpoints on, and stores its reading.
func (s *Service) runImportJob(ctx context.Context, job model.Job) error {
	run, err := s.startImportRun(ctx, job)
	if err != nil || !run.chatImport.IsRunning() {
		return ignoreNotFound(err)
	}
	analyzer := s.newReservedJobAnalyzer(run.reservation)
	digest, err := s.summarizeImport(ctx, analyzer, run)
	if err != nil {
		return err
	}
	// The profile is read again because the memory may have been erased during the summaries.
	profile, err := s.getImportProfile(ctx, run)
	if err != nil {
		return err
	}
	result, err := analyzer.ReadChat(ctx, analysis.AdviceOptions{Profile: profile, HelpStyle: model.HelpStyleDirect}, digest)
	if err != nil {
		return err
	}
	_, err = finishAnalysis(ctx, s, run.reservation, result, run.storeResult)
	return err
}

func (s *Service) startImportRun(ctx context.Context, job model.Job) (run importRun, err error) {
	err = s.runUserTransaction(ctx, job.UserID, func(tx *transaction) (err error) {
		run.user = tx.user
		if run.chatImport, err = tx.GetImport(ctx, job.UserID, job.SubjectID); err != nil || !run.chatImport.IsRunning() {
			return err
		}
		if run.reservation, err = getActiveReservation(ctx, tx.Store, tx.user, run.chatImport.ReservationID); err != nil {
			return err
		}
		run.chatImport.Status = model.ImportAnalysing
		return tx.saveImportStatus(ctx, run.chatImport)
	})
	return run, err
}

func (s *Service) getImportProfile(ctx context.Context, run importRun) (analysis.Profile, error) {
	relationship, err := s.store.GetRelationship(ctx, run.user.ID, run.chatImport.RelationshipID)
	return analysis.NewProfile(run.user, relationship), err
}

func (s *Service) summarizeImport(ctx context.Context, analyzer *analysis.Analyzer, run importRun) (digest analysis.ChatDigest, err error) {
	profile, err := s.getImportProfile(ctx, run)
	if err != nil {
		return digest, err
	}
	transcript, err := s.store.GetImportTranscript(ctx, run.chatImport)
	if err != nil {
		return digest, err
	}
	checkpoints, err := s.store.ListImportCheckpoints(ctx, run.chatImport)
	if err != nil {
		return digest, err
	}
	var hasAdvanced atomic.Bool
	digest = analysis.ChatDigest{ImportedAt: run.chatImport.CreatedAt, Card: run.chatImport.Card, Chat: analysis.SplitChat(transcript.Messages)}
	digest.Summaries, err = analyzer.SummarizeChat(ctx, analysis.SummaryJob{
		Profile:     profile,
		Chat:        digest.Chat,
		Concurrency: s.config.LLM.Concurrency,
		Checkpoints: checkpoints,
		SaveCheckpoint: func(checkpoint model.ImportCheckpoint) error {
			hasAdvanced.Store(true)
			return s.saveImportCheckpoint(ctx, run, checkpoint)
		},
	})
	if errors.Is(err, llm.ErrUnavailable) && hasAdvanced.Load() {
		err = errors.Join(err, errJobAdvanced)
	}
	return digest, err
}

func (s *Service) saveImportCheckpoint(ctx context.Context, run importRun, checkpoint model.ImportCheckpoint) error {
	checkpoint.ImportID = run.chatImport.ID
	return s.runUserTransaction(ctx, run.user.ID, func(tx *transaction) error {
		if _, err := getActiveReservation(ctx, tx.Store, tx.user, run.reservation.ID); err != nil {
			return err
		}
		tx.addEvent(topicImportProgress, checkpoint.ImportID)
		return tx.AddImportCheckpoint(ctx, checkpoint)
	})
}

func (r importRun) storeResult(ctx context.Context, tx *transaction, result adviceResult) (uuid.UUID, error) {
	overview, err := getSessionOverview(ctx, tx.Store, tx.user.ID, r.chatImport.SessionID)
	if err != nil {
		return uuid.Nil, err
	}
	r.chatImport.Status = model.ImportDone
	if err := errors.Join(tx.saveImportStatus(ctx, r.chatImport), tx.DeleteImportTranscript(ctx, r.chatImport)); err != nil {
		return uuid.Nil, err
	}
	if err := tx.recordActivity(ctx, overview.RelationshipID); err != nil {
		return uuid.Nil, err
	}
	return tx.storeAnswer(ctx, overview.Session, overview.FirstMessage, result)
}

// recordImportFailure releases the quota and keeps the messages for Retry, unless the provider
// refused them and would do so again.
func recordImportFailure(ctx context.Context, tx *transaction, job model.Job, errorCode string) error {
	chatImport, err := tx.GetImport(ctx, job.UserID, job.SubjectID)
	if err != nil || !chatImport.IsRunning() {
		return err
	}
	if err := releaseReservation(ctx, tx.Store, job.UserID, chatImport.ReservationID); err != nil {
		return err
	}
	if errorCode == errContentFiltered.Code {
		return tx.discardImport(ctx, chatImport, errorCode)
	}
	chatImport.Status, chatImport.ErrorCode, chatImport.RetryExpiresAt = model.ImportFailed, errorCode, new(tx.now.Add(importRetryPeriod))
	return tx.saveImportStatus(ctx, chatImport)
}
