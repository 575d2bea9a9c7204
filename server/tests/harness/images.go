package harness

import (
	"github.com/google/uuid"

	"lammah/dev/fake"
	"lammah/internal/api/contract"
)

// UploadImage posts content under requestID.
func (r Relationship) UploadImage(requestID uuid.UUID, content []byte) Response {
	return r.Send("POST", r.Path+"/images?requestId="+requestID.String(), content)
}

// CreateImage uploads fake.Screenshot and returns its ID.
func (r Relationship) CreateImage() uuid.UUID {
	return Decode[contract.ImageUpload](r.UploadImage(uuid.New(), fake.Screenshot)).ID
}

// SendImages posts a message that has imageIDs and no text.
func (r Relationship) SendImages(imageIDs ...uuid.UUID) Response {
	return r.Send("POST", r.Path+"/messages", Object{"requestId": uuid.New(), "imageIds": imageIDs, "helpStyle": "direct"})
}

// CreateScreenshotExchange uploads one screenshot and has it read.
func (r Relationship) CreateScreenshotExchange() contract.Exchange {
	return Decode[contract.Exchange](r.SendImages(r.CreateImage()))
}
