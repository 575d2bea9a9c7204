package fake

import (
	"encoding/base64"
	"encoding/json"
	"strings"
)

// messageContent is the content of a protocol message: a string, or a list of text and image parts.
type messageContent struct {
	text   string
	images [][]byte
}

func (c *messageContent) UnmarshalJSON(data []byte) error {
	var parts []struct {
		Text     string
		ImageURL *struct{ URL string } `json:"image_url"`
	}
	if json.Unmarshal(data, &parts) != nil {
		return json.Unmarshal(data, &c.text)
	}
	for _, part := range parts {
		c.text += part.Text
		if part.ImageURL == nil {
			continue
		}
		image, err := base64.StdEncoding.DecodeString(strings.TrimPrefix(part.ImageURL.URL, "data:image/jpeg;base64,"))
		if err != nil {
			return err
		}
		c.images = append(c.images, image)
	}
	return nil
}
