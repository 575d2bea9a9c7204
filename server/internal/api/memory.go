package api

import (
	"context"

	"lammah/internal/api/contract"
)

func (h Handler) GetMemory(ctx context.Context, request contract.GetMemoryRequestObject) (contract.GetMemoryResponseObject, error) {
	summary, err := h.service.GetMemorySummary(ctx, getUserID(ctx), request.RelationshipID)
	return contract.GetMemory200JSONResponse{MemorySummary: summary}, err
}

func (h Handler) EraseMemory(ctx context.Context, request contract.EraseMemoryRequestObject) (contract.EraseMemoryResponseObject, error) {
	return contract.EraseMemory204Response{}, h.service.EraseMemory(ctx, getUserID(ctx), request.RelationshipID)
}
