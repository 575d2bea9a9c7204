package seed

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/service"
)

func (s seeder) createDraftCheck(ctx context.Context) error {
	input := service.DraftCheckInput{RequestID: uuid.New(), Draft: "كالعادة نسيت، أصلًا ما يهمك شي يخصني"}
	_, err := s.Service.CreateDraftCheck(ctx, s.userID, input)
	return err
}
