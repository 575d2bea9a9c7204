package harness

import (
	"fmt"
	"maps"

	"github.com/google/uuid"

	"lammah/dev/fake"
	"lammah/internal/api/contract"
)

// Situation is a typed situation in which the fake model finds reported speech.
const Situation = "اعتذرت عن عزيمتها، وردّت: عادي تعودت، سوّي اللي يريحك"

// Relationship calls the operations under one relationship as its owner.
type Relationship struct {
	*Client
	ID   uuid.UUID
	Path string
}

// CreateRelationship adds a friend.
func (c *Client) CreateRelationship() Relationship {
	body := Object{"name": "نورة", "type": "friend", "grammaticalGender": "female"}
	relationshipID := Decode[contract.Relationship](c.Send("POST", "/relationships", body)).ID
	return Relationship{Client: c, ID: relationshipID, Path: "/relationships/" + relationshipID.String()}
}

// GetQuota returns the user's quota.
func (c *Client) GetQuota() contract.Quota {
	return Decode[contract.Quota](c.Send("GET", "/me/quota", nil))
}

// UpdateUser changes the user's settings.
func (c *Client) UpdateUser(update Object) contract.User {
	return Decode[contract.User](c.Send("PATCH", "/me", update))
}

// GetSession returns one session.
func (c *Client) GetSession(sessionID uuid.UUID) contract.Session {
	return Decode[contract.Session](c.Send("GET", fmt.Sprintf("/sessions/%s", sessionID), nil))
}

// ListMessages returns the first page of a session, newest first.
func (c *Client) ListMessages(sessionID uuid.UUID) []contract.Message {
	return Decode[contract.MessagePage](c.Send("GET", fmt.Sprintf("/sessions/%s/messages", sessionID), nil)).Items
}

// GetImport returns one import.
func (c *Client) GetImport(importID uuid.UUID) contract.ChatImport {
	return Decode[contract.ChatImport](c.Send("GET", fmt.Sprintf("/imports/%s", importID), nil))
}

// SendMessage posts Situation in the direct style with a new requestId, except for overrides.
func (r Relationship) SendMessage(overrides Object) Response {
	body := Object{"requestId": uuid.New(), "text": Situation, "helpStyle": "direct"}
	maps.Copy(body, overrides)
	return r.Send("POST", r.Path+"/messages", body)
}

// CreateAnswer calls SendMessage and returns the assistant message.
func (r Relationship) CreateAnswer(overrides Object) contract.Message {
	return Decode[contract.Exchange](r.SendMessage(overrides)).AssistantMessage
}

// ListSessions returns the first page of sessions, newest first.
func (r Relationship) ListSessions() []contract.Session {
	return Decode[contract.SessionPage](r.Send("GET", r.Path+"/sessions", nil)).Items
}

// GetMemory returns the memory summary.
func (r Relationship) GetMemory() string {
	return Decode[contract.Memory](r.Send("GET", r.Path+"/memory", nil)).MemorySummary
}

// ListSnapshots returns the indicator snapshots, newest first.
func (r Relationship) ListSnapshots() []contract.IndicatorSnapshot {
	return Decode[contract.IndicatorSnapshotList](r.Send("GET", r.Path+"/indicators", nil)).Items
}

// UploadArchive posts archive under requestID.
func (r Relationship) UploadArchive(requestID uuid.UUID, archive []byte) Response {
	return r.Send("POST", r.Path+"/imports?requestId="+requestID.String(), archive)
}

// CreateImport uploads a generated chat of messageCount messages, without running its job.
func (r Relationship) CreateImport(messageCount int) contract.ChatImport {
	return Decode[contract.ChatImport](r.UploadArchive(uuid.New(), fake.CreateArchive(fake.GenerateChat(messageCount, StartTime))))
}
