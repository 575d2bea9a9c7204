package api

import (
	"bytes"
	"context"
	"io"

	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/internal/service"
)

func (h Handler) CheckTextRisk(ctx context.Context, request contract.CheckTextRiskRequestObject) (contract.CheckTextRiskResponseObject, error) {
	needsSupport, err := h.service.CheckTextRisk(ctx, getUserID(ctx), request.Body.Text)
	return contract.CheckTextRisk200JSONResponse{NeedsSupport: needsSupport}, err
}

func (h Handler) CreateImage(ctx context.Context, request contract.CreateImageRequestObject) (contract.CreateImageResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	input := service.ImageInput{RequestID: request.Params.RequestID, RelationshipID: request.RelationshipID, Content: content}
	imageID, err := h.service.CreateImage(ctx, getUserID(ctx), input)
	return contract.CreateImage201JSONResponse{ID: imageID}, err
}

func (h Handler) GetImage(ctx context.Context, request contract.GetImageRequestObject) (contract.GetImageResponseObject, error) {
	content, err := h.service.GetImageContent(ctx, getUserID(ctx), request.ImageID)
	return contract.GetImage200ImageJpegResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

func toImage(image model.Image) contract.Image {
	return contract.Image{ID: image.ID, Width: image.Width, Height: image.Height}
}
