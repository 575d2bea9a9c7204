package api

import (
	"context"

	"lammah/internal/api/contract"
)

func (h Handler) SubmitReceipt(ctx context.Context, request contract.SubmitReceiptRequestObject) (contract.SubmitReceiptResponseObject, error) {
	quota, err := h.service.SubmitReceipt(ctx, getUserID(ctx), request.Body.Receipt)
	return contract.SubmitReceipt200JSONResponse(toQuota(quota)), err
}
