package fake

import (
	"bytes"
	_ "embed"
	"image"
	"image/jpeg"
	"maps"

	"lammah/internal/model"
)

// Screenshot is a JPEG of the fixed transcript, as a phone set to Arabic shows it.
//
//go:embed screenshot.jpg
var Screenshot []byte

var fixedScreenshot = loadResponses[struct {
	Transcript []model.ChatMessage
	Reading    fixedReading
}]("screenshot.json")

// CreateBlankImage returns a JPEG of one color, in which LanguageModel finds no conversation.
func CreateBlankImage(width, height int) []byte {
	var content bytes.Buffer
	if err := jpeg.Encode(&content, image.NewYCbCr(image.Rect(0, 0, width, height), image.YCbCrSubsampleRatio420), nil); err != nil {
		panic(err)
	}
	return content.Bytes()
}

// buildTranscript returns the fixed transcript for any image that has more than one color.
func buildTranscript(input promptInput) jsonObject {
	if isBlankImage(input.Images[0]) {
		return jsonObject{"meSide": "unknown", "messages": []model.ChatMessage{}}
	}
	return jsonObject{"meSide": "left", "messages": fixedScreenshot.Transcript}
}

// isBlankImage compares the pixels along the diagonal.
func isBlankImage(content []byte) bool {
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	if err != nil {
		return true
	}
	size := decoded.Bounds().Size()
	for y := range size.Y {
		if decoded.At(y*size.X/size.Y, y) != decoded.At(0, 0) {
			return false
		}
	}
	return true
}

func buildScreenshotReading(input promptInput) jsonObject {
	response := buildAdvice(input, fixedScreenshot.Reading, quoteBothSides(input.Sources))
	maps.Copy(response, buildIndicators(input.Sources))
	return response
}
