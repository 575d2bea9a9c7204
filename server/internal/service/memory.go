package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"lammah/internal/analysis"
	"lammah/internal/llm"
	"lammah/internal/model"
	"lammah/internal/realtime"
)

const (
	jobMemory       model.JobKind  = "memory"
	topicMemory     realtime.Topic = "memory"
	memoryBatchSize                = 10
)

// Memory updates are not charged, and each deletion starts a rebuild. A throttled job runs later.
var memoryUpdates = throttleRule{name: "memory_updates", limit: 150, window: time.Hour}

// GetMemorySummary returns what later prompts are told about the relationship.
func (s *Service) GetMemorySummary(ctx context.Context, userID, relationshipID uuid.UUID) (string, error) {
	relationship, err := s.store.GetRelationship(ctx, userID, relationshipID)
	return relationship.MemorySummary, err
}

// EraseMemory clears the summary. Earlier sessions stay readable but never feed it again.
func (s *Service) EraseMemory(ctx context.Context, userID, relationshipID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		relationship, err := tx.GetRelationship(ctx, userID, relationshipID)
		if err != nil {
			return err
		}
		tx.addEvent(topicMemory, relationship.ID)
		return tx.EraseMemory(ctx, userID, model.Relationship{ID: relationship.ID})
	})
}

func (tx *transaction) addMemoryEntry(ctx context.Context, session model.Session, messageID *uuid.UUID, content model.MemoryContent) error {
	entry := model.MemoryEntry{
		ID:             model.NewID(),
		RelationshipID: session.RelationshipID,
		SessionID:      session.ID,
		MessageID:      messageID,
		Content:        content,
		CreatedAt:      tx.now,
	}
	if err := tx.CreateRow(ctx, &entry); err != nil {
		return err
	}
	return tx.addJob(ctx, jobMemory, session.RelationshipID, tx.now)
}

// rebuildMemory clears the summary now and schedules a new one from the remaining entries.
func (tx *transaction) rebuildMemory(ctx context.Context, relationshipID uuid.UUID) error {
	if err := tx.ResetMemory(ctx, tx.user.ID, relationshipID); err != nil {
		return err
	}
	tx.addEvent(topicMemory, relationshipID)
	return tx.addJob(ctx, jobMemory, relationshipID, tx.now)
}

// runMemoryJob folds pending entries into the summary of the relationship job.SubjectID. A
// relationship has one job, so its updates never overwrite each other.
func (s *Service) runMemoryJob(ctx context.Context, job model.Job) error {
	batchSize := memoryBatchSize
	for {
		relationship, err := s.store.GetRelationship(ctx, job.UserID, job.SubjectID)
		if err != nil {
			return ignoreNotFound(err)
		}
		entries, err := s.store.ListPendingMemoryEntries(ctx, relationship, batchSize)
		if err != nil || len(entries) == 0 {
			return err
		}
		err = s.summarizeMemoryEntries(ctx, relationship, entries)
		// A refused entry would head every later batch, so it is isolated and then dropped.
		if errors.Is(err, llm.ErrContentFiltered) {
			batchSize, err = 1, nil
			if len(entries) == 1 {
				err = s.store.DeleteRow(ctx, &entries[0])
			}
		}
		if err != nil {
			return err
		}
	}
}

func (s *Service) summarizeMemoryEntries(ctx context.Context, relationship model.Relationship, entries []model.MemoryEntry) error {
	user, err := s.store.GetUser(ctx, relationship.UserID)
	if err != nil {
		return err
	}
	analyzer := s.newJobAnalyzer(func(ctx context.Context) error { return s.checkMemoryUpdate(ctx, relationship) })
	summary, err := analyzer.UpdateMemory(ctx, analysis.NewProfile(user, relationship), entries)
	if err != nil {
		return err
	}
	relationship.MemorySummary = summary
	return s.runUserTransaction(ctx, user.ID, func(tx *transaction) error {
		tx.addEvent(topicMemory, relationship.ID)
		return tx.SaveMemorySummary(ctx, relationship, entries)
	})
}

// checkMemoryUpdate fails once the memory version has changed, which a consent withdrawal, an
// erase and a deletion all do.
func (s *Service) checkMemoryUpdate(ctx context.Context, relationship model.Relationship) error {
	current, err := s.store.GetRelationship(ctx, relationship.UserID, relationship.ID)
	if err != nil {
		return err
	}
	if current.MemoryVersion != relationship.MemoryVersion {
		return errAnalysisCancelled
	}
	return s.applyThrottle(ctx, memoryUpdates, relationship.UserID.String())
}
