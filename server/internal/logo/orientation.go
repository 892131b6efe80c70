package logo

import (
	"bytes"
	"encoding/binary"
	"image"
)

// orientation is the transformation that shows stored pixels upright: transpose first, then mirror.
type orientation struct {
	transpose, mirrorX, mirrorY bool
}

// orientationsByExifValue omits the value 1, which is the identity.
var orientationsByExifValue = map[uint16]orientation{
	2: {mirrorX: true},
	3: {mirrorX: true, mirrorY: true},
	4: {mirrorY: true},
	5: {transpose: true},
	6: {transpose: true, mirrorX: true},
	7: {transpose: true, mirrorX: true, mirrorY: true},
	8: {transpose: true, mirrorY: true},
}

const (
	jpegSignature      = "\xff\xd8"
	exifSegmentMarker  = 0xffe1
	startOfScanMarker  = 0xffda
	exifSignature      = "Exif\x00\x00"
	tiffHeaderLength   = 8
	tiffEntryLength    = 12
	tiffOrientationTag = 0x0112
)

// readOrientation returns a JPEG's Exif orientation. A phone stores a photo in its sensor's
// orientation and relies on this tag, which re-encoding drops. Malformed metadata gives the identity.
func readOrientation(content []byte) orientation {
	tiff := findExifData(content)
	if len(tiff) < tiffHeaderLength {
		return orientation{}
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return orientation{}
	}
	entryCount := int(byteOrder.Uint16(tiff[directoryOffset:]))
	entries := tiff[directoryOffset+2:]
	for index := range min(entryCount, len(entries)/tiffEntryLength) {
		entry := entries[index*tiffEntryLength:]
		if byteOrder.Uint16(entry) == tiffOrientationTag {
			return orientationsByExifValue[byteOrder.Uint16(entry[8:])]
		}
	}
	return orientation{}
}

// findExifData returns the TIFF structure in a JPEG's Exif segment, or nil.
func findExifData(content []byte) []byte {
	segments, isJPEG := bytes.CutPrefix(content, []byte(jpegSignature))
	for isJPEG && len(segments) >= 4 {
		marker := binary.BigEndian.Uint16(segments)
		segmentEnd := 2 + int(binary.BigEndian.Uint16(segments[2:]))
		if marker == startOfScanMarker || segmentEnd < 4 || segmentEnd > len(segments) {
			return nil
		}
		tiff, isExif := bytes.CutPrefix(segments[4:segmentEnd], []byte(exifSignature))
		if marker == exifSegmentMarker && isExif {
			return tiff
		}
		segments = segments[segmentEnd:]
	}
	return nil
}

func applyOrientation(source *image.RGBA, transformation orientation) *image.RGBA {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	if transformation.transpose {
		width, height = height, width
	}
	upright := image.NewRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			sourceX, sourceY := x, y
			if transformation.mirrorX {
				sourceX = width - 1 - x
			}
			if transformation.mirrorY {
				sourceY = height - 1 - y
			}
			if transformation.transpose {
				sourceX, sourceY = sourceY, sourceX
			}
			upright.SetRGBA(x, y, source.RGBAAt(sourceX, sourceY))
		}
	}
	return upright
}
