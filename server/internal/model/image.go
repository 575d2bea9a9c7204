package model

import (
	"time"

	"github.com/google/uuid"

	"lammah/internal/safety"
)

// Image is an uploaded screenshot with either its Transcript or a SupportRisk. It has ExpiresAt
// until the message MessageID claims it as its image at Index.
type Image struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	RelationshipID uuid.UUID
	MessageID      *uuid.UUID
	Index          int
	Width          int
	Height         int
	Transcript     []ChatMessage `gorm:"serializer:encrypted"`
	SupportRisk    safety.Risk   `gorm:"serializer:encrypted"`
	ExpiresAt      *time.Time
	CreatedAt      time.Time
}

// SwapAuthors attributes each message of the transcript to the other side.
func (i *Image) SwapAuthors() {
	otherAuthors := map[Author]Author{AuthorMe: AuthorThem, AuthorThem: AuthorMe}
	for index, message := range i.Transcript {
		i.Transcript[index].Author = otherAuthors[message.Author]
	}
}

// ImageFile is the JPEG bytes of an Image.
type ImageFile struct {
	ImageID uuid.UUID `gorm:"primaryKey"`
	Content []byte    `gorm:"serializer:encrypted"`
}
