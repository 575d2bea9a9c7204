package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/model"
)

func (h Handler) GetInviteSummary(ctx context.Context, _ contract.GetInviteSummaryRequestObject) (contract.GetInviteSummaryResponseObject, error) {
	summary, err := h.service.GetInviteSummary(ctx, getUserID(ctx))
	return contract.GetInviteSummary200JSONResponse{
		Code:                 summary.Code,
		LinkURL:              summary.LinkURL,
		CanRedeem:            summary.CanRedeem,
		HasPendingReward:     summary.HasPendingReward,
		RewardExpiresAt:      summary.RewardExpiresAt,
		UnseenRewardDayCount: summary.UnseenRewardDayCount,
	}, err
}

func (h Handler) DismissRewardNotice(ctx context.Context, _ contract.DismissRewardNoticeRequestObject) (contract.DismissRewardNoticeResponseObject, error) {
	return contract.DismissRewardNotice204Response{}, h.service.DismissRewardNotice(ctx, getUserID(ctx))
}

func (h Handler) ListInvites(ctx context.Context, request contract.ListInvitesRequestObject) (contract.ListInvitesResponseObject, error) {
	page, err := h.service.ListInvites(ctx, getUserID(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return contract.ListInvites200JSONResponse{Items: convertAll(page.Items, toInvite), NextCursor: omitZero(page.NextCursor)}, err
}

func (h Handler) RecordSentInvite(ctx context.Context, _ contract.RecordSentInviteRequestObject) (contract.RecordSentInviteResponseObject, error) {
	return contract.RecordSentInvite204Response{}, h.service.RecordSentInvite(ctx, getUserID(ctx))
}

func (h Handler) RedeemInviteCode(ctx context.Context, request contract.RedeemInviteCodeRequestObject) (contract.RedeemInviteCodeResponseObject, error) {
	return contract.RedeemInviteCode204Response{}, h.service.RedeemInviteCode(ctx, getUserID(ctx), request.Body.Code, getClientIP(ctx))
}

func toInvite(invite model.Invite) contract.Invite {
	return contract.Invite{ID: invite.ID, Status: contract.InviteStatus(invite.Status), InviterRewardedAt: invite.InviterRewardedAt, CreatedAt: invite.CreatedAt}
}
