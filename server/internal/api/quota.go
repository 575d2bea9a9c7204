package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/internal/service"
)

func (h Handler) GetQuota(ctx context.Context, _ contract.GetQuotaRequestObject) (contract.GetQuotaResponseObject, error) {
	quota, err := h.service.GetQuota(ctx, getUserID(ctx))
	return contract.GetQuota200JSONResponse(toQuota(quota)), err
}

func toQuota(quota service.Quota) contract.Quota {
	return contract.Quota{
		Plan:          contract.Plan(quota.Plan),
		PlanExpiresAt: quota.PlanExpiresAt,
		IsPlus:        quota.PlusExpiresAt != nil,
		PlusExpiresAt: quota.PlusExpiresAt,
		Remaining:     toQuotaCounts(quota.Remaining),
		ResetsAt:      quota.ResetsAt,
		FreeLimits:    toPlanLimits(model.FreeLimits),
		PlusLimits:    toPlanLimits(model.PlusLimits),
	}
}

func toPlanLimits(limits model.PlanLimits) contract.PlanLimits {
	return contract.PlanLimits{Daily: toQuotaCounts(limits.Daily), ImportMessageCount: limits.ImportMessageCount}
}

func toQuotaCounts(counts model.QuotaCounts) contract.QuotaCounts {
	converted := contract.QuotaCounts{Replies: counts.Replies, Images: counts.Images, Imports: counts.Imports, Reports: counts.Reports}
	if counts.DraftChecks != model.Unlimited {
		converted.DraftChecks = &counts.DraftChecks
	}
	return converted
}
