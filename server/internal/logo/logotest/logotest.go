// Package logotest builds image files for tests of logo uploads.
package logotest

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// Location is the text that BuildPhoto stores in a photo's Exif segment.
const Location = "GPS 44.0594N 12.5683E"

// BuildPNG returns a transparent PNG.
func BuildPNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

// BuildPNGHeader returns a PNG that declares its dimensions and holds no pixel data.
func BuildPNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32([]byte("IHDR"), width)
	chunk = binary.BigEndian.AppendUint32(chunk, height)
	chunk = append(chunk, 8, 6, 0, 0, 0) // 8-bit RGBA, not interlaced.
	chunk = binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk))
	return append([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk...)
}

// BuildPhoto returns a black 64 by 32 JPEG whose stored top left quarter is white.
// Its Exif segment holds exifOrientation and Location.
func BuildPhoto(t *testing.T, exifOrientation uint16, byteOrder binary.AppendByteOrder) []byte {
	t.Helper()
	pixels := image.NewGray(image.Rect(0, 0, 64, 32))
	draw.Draw(pixels, image.Rect(0, 0, 32, 16), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, nil))

	const segmentLength = 2 + 6 + 26 + len(Location)
	segment := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(segmentLength))
	segment = slices.Concat(segment, []byte("Exif\x00\x00"), buildTIFF(exifOrientation, byteOrder), []byte(Location))
	return slices.Insert(encoded.Bytes(), 2, segment...)
}

func buildTIFF(exifOrientation uint16, byteOrder binary.AppendByteOrder) []byte {
	tiff := []byte("MM")
	if byteOrder == binary.LittleEndian {
		tiff = []byte("II")
	}
	tiff = byteOrder.AppendUint16(tiff, 42)     // Magic number.
	tiff = byteOrder.AppendUint32(tiff, 8)      // Directory offset.
	tiff = byteOrder.AppendUint16(tiff, 1)      // Entry count.
	tiff = byteOrder.AppendUint16(tiff, 0x0112) // Orientation tag.
	tiff = byteOrder.AppendUint16(tiff, 3)      // Type SHORT.
	tiff = byteOrder.AppendUint32(tiff, 1)      // Value count.
	tiff = byteOrder.AppendUint16(tiff, exifOrientation)
	return append(tiff, make([]byte, 6)...) // Value padding, and no next directory.
}
