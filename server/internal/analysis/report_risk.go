package analysis

import (
	"time"

	"lammah/internal/safety"
)

// recentSupportPeriod is how long a support message replaces every new report. The model weighs an
// older one.
const recentSupportPeriod = 30 * 24 * time.Hour

// FindRecentSupportRisk returns the risk of the latest recent support message, or the empty Risk.
func (m ReportMaterial) FindRecentSupportRisk(now time.Time) safety.Risk {
	for _, situation := range m.Situations {
		if risk := situation.getSupportRisk(); risk != "" && now.Sub(situation.UserMessage.CreatedAt) < recentSupportPeriod {
			return risk
		}
	}
	return ""
}

// getSupportRisk returns the risk of the support message that answered the situation or its outcome
// note, or the empty Risk.
func (s ReportSituation) getSupportRisk() safety.Risk {
	if risk := safety.DetectRisk(s.OutcomeNote); risk != safety.RiskNone {
		return risk
	}
	return s.AssistantMessage.SupportRisk
}
