package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/model"
)

func (h Handler) ListIndicatorSnapshots(ctx context.Context, request contract.ListIndicatorSnapshotsRequestObject) (contract.ListIndicatorSnapshotsResponseObject, error) {
	snapshots, err := h.service.ListIndicatorSnapshots(ctx, getUserID(ctx), request.RelationshipID)
	return contract.ListIndicatorSnapshots200JSONResponse{Items: convertAll(snapshots, toIndicatorSnapshot)}, err
}

func toIndicatorSnapshot(snapshot model.IndicatorSnapshot) contract.IndicatorSnapshot {
	return contract.IndicatorSnapshot{
		ID:         snapshot.ID,
		ImportID:   snapshot.ImportID,
		Interest:   snapshot.Indicators.Interest,
		Tension:    snapshot.Indicators.Tension,
		EffortMe:   snapshot.Indicators.EffortMe,
		EffortThem: snapshot.Indicators.GetEffortThem(),
		Positives:  snapshot.Indicators.Positives,
		Negatives:  snapshot.Indicators.Negatives,
		CreatedAt:  snapshot.CreatedAt,
	}
}
