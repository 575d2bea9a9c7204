package seed

import (
	"context"
	"path"
	"time"

	"github.com/google/uuid"

	"lammah/dev/devserver"
	"lammah/internal/compatibility"
	"lammah/internal/model"
	"lammah/internal/service"
)

// partnerAccount has redeemed the Plus login's invite code, so its first analysis rewards both.
var partnerAccount = devserver.Account{Email: "partner@lammah.test", GrammaticalGender: model.GenderMale, HasConsent: true}

type compatibilityHistory struct {
	daysAgo    int
	context    compatibility.Context
	label      string
	isAnswered bool
}

var (
	ownerAnswers   = compatibility.Answers{5, 4, 4, 3, 5, 4, 5, 5, 4, 4, 3, 4}
	partnerAnswers = compatibility.Answers{5, 4, 4, 4, 2, 3, 3, 3, 4, 5, 3, 4}

	compatibilityHistories = []compatibilityHistory{
		{daysAgo: 12, context: compatibility.ContextWork},
		{daysAgo: 5, context: compatibility.ContextCouple, label: "أنا وفيصل", isAnswered: true},
		{daysAgo: 1, context: compatibility.ContextFriends, label: "مع نورة"},
	}
)

// createPartnerHistory adds an expired, a complete and a waiting test, and a joined and a sent invite.
func (s seeder) createPartnerHistory(ctx context.Context) error {
	partner, err := s.SignIn(ctx, partnerAccount)
	if err != nil {
		return err
	}
	for _, history := range compatibilityHistories {
		s.Clock.SetTime(time.Now().AddDate(0, 0, -history.daysAgo))
		if err := s.createCompatibilityTest(ctx, partner.User.ID, history); err != nil {
			return err
		}
	}
	summary, err := s.Service.GetInviteSummary(ctx, s.userID)
	if err != nil {
		return err
	}
	partnerSummary, err := s.Service.GetInviteSummary(ctx, partner.User.ID)
	if err == nil && partnerSummary.CanRedeem {
		err = s.Service.RedeemInviteCode(ctx, partner.User.ID, summary.Code, "127.0.0.1")
	}
	if err != nil {
		return err
	}
	return s.Service.RecordSentInvite(ctx, s.userID)
}

func (s seeder) createCompatibilityTest(ctx context.Context, partnerID uuid.UUID, history compatibilityHistory) error {
	test, err := s.Service.CreateCompatibilityTest(ctx, s.userID, service.CompatibilityTestInput{RequestID: uuid.New(), Context: history.context, Answers: ownerAnswers})
	if err != nil {
		return err
	}
	_, err = s.Service.SetCompatibilityLabel(ctx, s.userID, test.ID, history.label)
	if err == nil && history.isAnswered {
		_, err = s.Service.AnswerCompatibilityLink(ctx, partnerID, path.Base(test.LinkURL), partnerAnswers)
	}
	return err
}
