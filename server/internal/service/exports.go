package service

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/model"
)

var errPlusRequired = model.NewError(model.KindForbidden, "plus_required", "export requires an active Plus plan or invite reward")

// ExportCard returns the import whose card the app prints.
func (s *Service) ExportCard(ctx context.Context, userID, importID uuid.UUID) (model.ChatImport, error) {
	if err := s.checkExportPermission(ctx, userID); err != nil {
		return model.ChatImport{}, err
	}
	return s.store.GetImport(ctx, userID, importID)
}

// ExportSession returns a session with all of its messages, oldest first.
func (s *Service) ExportSession(ctx context.Context, userID, sessionID uuid.UUID) (overview model.SessionOverview, messages []model.Message, err error) {
	if err := s.checkExportPermission(ctx, userID); err != nil {
		return overview, nil, err
	}
	if overview, err = getSessionOverview(ctx, s.store, userID, sessionID); err != nil {
		return overview, nil, err
	}
	messages, err = s.store.ListAllMessages(ctx, overview.Session)
	return overview, messages, err
}

// ExportDeepReport returns a report that has content.
func (s *Service) ExportDeepReport(ctx context.Context, userID, reportID uuid.UUID) (model.DeepReport, error) {
	if err := s.checkExportPermission(ctx, userID); err != nil {
		return model.DeepReport{}, err
	}
	report, err := s.store.GetReport(ctx, userID, reportID)
	if err == nil && report.Content == nil {
		return report, model.ErrNotFound.WithMessage("report %s has no content", reportID)
	}
	return report, err
}

func (s *Service) checkExportPermission(ctx context.Context, userID uuid.UUID) error {
	user, err := s.store.GetUser(ctx, userID)
	if err == nil && !user.HasPlus(s.getTime()) {
		return errPlusRequired
	}
	return err
}
