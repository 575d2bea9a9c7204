// Package screenshot validates uploaded screenshots, tiles long ones and joins their transcripts.
package screenshot

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"

	"lammah/internal/model"
)

const (
	maxPixelCount = 12_000_000
	// screenHeight is one phone screen at the width that the app uploads.
	screenHeight = 2560
	tileOverlap  = 200
	maxTileCount = 8
	tileQuality  = 90
)

// ErrInvalidImage is the error for content that is not a complete JPEG within the pixel limit.
var ErrInvalidImage = model.NewError(model.KindUnprocessable, "invalid_image", "request body is not a complete JPEG image")

type croppableImage interface {
	SubImage(bounds image.Rectangle) image.Image
}

// ReadSize checks the type and the pixel count of content from its header alone.
func ReadSize(content []byte) (image.Point, error) {
	header, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return image.Point{}, ErrInvalidImage
	}
	if pixelCount := header.Width * header.Height; pixelCount == 0 || pixelCount > maxPixelCount {
		return image.Point{}, ErrInvalidImage.WithMessage("pixel_count %d is not from 1 to %d", pixelCount, maxPixelCount)
	}
	return image.Pt(header.Width, header.Height), nil
}

// SplitIntoTiles decodes content, which ReadSize has accepted, and returns overlapping JPEG tiles
// from top to bottom. Models shrink an image by its longer side, which makes a long one illegible.
func SplitIntoTiles(content []byte) ([][]byte, error) {
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, ErrInvalidImage
	}
	size := decoded.Bounds().Size()
	tileCount := min((size.Y+screenHeight-1)/screenHeight, maxTileCount)
	if tileCount == 1 {
		return [][]byte{content}, nil
	}
	tiles := make([][]byte, tileCount)
	for index := range tiles {
		bounds := image.Rect(0, size.Y*index/tileCount, size.X, size.Y*(index+1)/tileCount+tileOverlap)
		var tile bytes.Buffer
		if err := jpeg.Encode(&tile, decoded.(croppableImage).SubImage(bounds), &jpeg.Options{Quality: tileQuality}); err != nil {
			return nil, fmt.Errorf("encode tile %d: %w", index, err)
		}
		tiles[index] = tile.Bytes()
	}
	return tiles, nil
}
