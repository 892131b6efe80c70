// Package logo turns an uploaded image into a small team logo without metadata.
package logo

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the JPEG decoder.
	"image/png"

	"golang.org/x/image/draw"
)

const (
	// MaxByteCount is the size of the largest upload that Convert accepts.
	MaxByteCount = 10 << 20
	// MaxPixelCount is the largest width times height that Convert decodes.
	MaxPixelCount = 25_000_000
	// MaxSideLength is the length in pixels of a converted logo's longer side.
	MaxSideLength = 256

	// The high-quality kernel reads every source pixel, so a photo is first sampled down to this side length.
	sampledSideLength = 4 * MaxSideLength
)

// The reasons for which Convert refuses content.
var (
	ErrTooManyBytes  = errors.New("image is larger than MaxByteCount")
	ErrTooManyPixels = errors.New("image declares more than MaxPixelCount pixels")
	ErrInvalidImage  = errors.New("content is not a valid JPEG or PNG image")
)

// Convert returns content as an upright PNG whose sides are at most MaxSideLength.
// Only the pixels are copied, so the location and all other metadata are dropped.
func Convert(content []byte) ([]byte, error) {
	if err := checkHeader(content); err != nil {
		return nil, err
	}
	decoded, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, ErrInvalidImage
	}
	sampled := scaleDown(decoded, sampledSideLength, draw.ApproxBiLinear)
	scaled := scaleDown(sampled, MaxSideLength, draw.CatmullRom)
	upright := applyOrientation(scaled, readOrientation(content))

	var encoded bytes.Buffer
	if err := png.Encode(&encoded, upright); err != nil {
		return nil, fmt.Errorf("encode logo: %w", err)
	}
	return encoded.Bytes(), nil
}

// checkHeader enforces the limits before any memory is allocated for pixels.
func checkHeader(content []byte) error {
	if len(content) > MaxByteCount {
		return ErrTooManyBytes
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "jpeg" && format != "png") || header.Width == 0 || header.Height == 0 {
		return ErrInvalidImage
	}
	if int64(header.Width)*int64(header.Height) > MaxPixelCount {
		return ErrTooManyPixels
	}
	return nil
}

func scaleDown(source image.Image, maxSideLength int, scaler draw.Scaler) *image.RGBA {
	size := source.Bounds().Size()
	if longerSide := max(size.X, size.Y); longerSide > maxSideLength {
		size = size.Mul(maxSideLength).Div(longerSide)
	}
	scaled := image.NewRGBA(image.Rect(0, 0, max(size.X, 1), max(size.Y, 1)))
	scaler.Scale(scaled, scaled.Bounds(), source, source.Bounds(), draw.Src, nil)
	return scaled
}
