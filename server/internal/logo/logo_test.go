package logo_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/gif"
	"image/png"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/internal/logo"
	"sideout/internal/logo/logotest"
)

func convertAndDecode(t *testing.T, content []byte) image.Image {
	t.Helper()
	converted, err := logo.Convert(content)
	require.NoError(t, err)
	decoded, err := png.Decode(bytes.NewReader(converted))
	require.NoError(t, err)
	return decoded
}

func TestConvertScalesDownAndKeepsTheAspectRatio(t *testing.T) {
	t.Parallel()
	expectedSizes := map[image.Point]image.Point{
		image.Pt(1200, 600): image.Pt(256, 128),
		image.Pt(1, 5000):   image.Pt(1, 256),
		image.Pt(40, 30):    image.Pt(40, 30),
	}

	for size, expected := range expectedSizes {
		actual := convertAndDecode(t, logotest.BuildPNG(t, size.X, size.Y))

		assert.Equal(t, expected, actual.Bounds().Size())
	}
}

func TestConvertKeepsTransparency(t *testing.T) {
	t.Parallel()

	_, _, _, alpha := convertAndDecode(t, logotest.BuildPNG(t, 8, 8)).At(4, 4).RGBA()

	assert.Zero(t, alpha)
}

func TestConvertTurnsAPhotoUpright(t *testing.T) {
	t.Parallel()
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)
	testCases := []struct {
		exifOrientation     uint16
		expectedSize        image.Point
		expectedWhiteCorner image.Point
	}{
		{1, landscape, image.Pt(0, 0)},
		{2, landscape, image.Pt(63, 0)},
		{3, landscape, image.Pt(63, 31)},
		{4, landscape, image.Pt(0, 31)},
		{5, portrait, image.Pt(0, 0)},
		{6, portrait, image.Pt(31, 0)},
		{7, portrait, image.Pt(31, 63)},
		{8, portrait, image.Pt(0, 63)},
	}
	for _, byteOrder := range []binary.AppendByteOrder{binary.BigEndian, binary.LittleEndian} {
		for _, testCase := range testCases {
			t.Run(fmt.Sprint(byteOrder, " ", testCase.exifOrientation), func(t *testing.T) {
				t.Parallel()

				actual := convertAndDecode(t, logotest.BuildPhoto(t, testCase.exifOrientation, byteOrder))

				assert.Equal(t, testCase.expectedSize, actual.Bounds().Size())
				red, _, _, _ := actual.At(testCase.expectedWhiteCorner.X, testCase.expectedWhiteCorner.Y).RGBA()
				assert.Greater(t, red, uint32(0xf000))
			})
		}
	}
}

func TestConvertAcceptsAPhotoWithCorruptExifData(t *testing.T) {
	t.Parallel()
	photo := logotest.BuildPhoto(t, 6, binary.BigEndian)
	exifStart, exifEnd := bytes.Index(photo, []byte("Exif")), bytes.Index(photo, []byte(logotest.Location))

	for index := exifStart; index < exifEnd; index++ {
		corrupt := bytes.Clone(photo)
		corrupt[index] = 0xff

		_, err := logo.Convert(corrupt)

		assert.NoError(t, err, "byte %d", index)
	}
}

func TestConvertRefusesContentOutsideItsLimits(t *testing.T) {
	t.Parallel()
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	testCases := map[string]struct {
		content  []byte
		expected error
	}{
		"an empty file":       {nil, logo.ErrInvalidImage},
		"text":                {[]byte("<svg></svg>"), logo.ErrInvalidImage},
		"a GIF":               {animation.Bytes(), logo.ErrInvalidImage},
		"a truncated PNG":     {logotest.BuildPNGHeader(8, 8), logo.ErrInvalidImage},
		"one byte too many":   {make([]byte, logo.MaxByteCount+1), logo.ErrTooManyBytes},
		"one column too many": {logotest.BuildPNGHeader(5001, 5000), logo.ErrTooManyPixels},
		"huge dimensions":     {logotest.BuildPNGHeader(100_000, 100_000), logo.ErrTooManyPixels},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			_, err := logo.Convert(testCase.content)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}
