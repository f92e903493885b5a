// Package picturetest builds image files for tests.
package picturetest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// LocationText is the value of the GPS tag that AddEXIF writes.
const LocationText = "52.5163N 13.3777E"

// NewJPEG returns a black image whose top left quarter is white.
func NewJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	pixels := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(pixels, image.Rect(0, 0, width/2, height/2), image.NewUniform(color.White), image.Point{}, draw.Src)
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, pixels, nil))
	return file.Bytes()
}

// AddEXIF inserts a segment with an orientation, a GPS directory and a
// thumbnail, as a camera does.
func AddEXIF(t testing.TB, file []byte, orientation uint16, byteOrder binary.ByteOrder) []byte {
	t.Helper()
	const gpsDirectoryOffset, locationOffset = 38, 56
	const typeShort, typeLong, typeUndefined = 3, 4, 7
	tiff := []byte(map[binary.ByteOrder]string{binary.LittleEndian: "II", binary.BigEndian: "MM"}[byteOrder])
	for _, fields := range []any{
		uint16(42), uint32(8),
		uint16(2),
		[]uint16{0x0112, typeShort}, uint32(1), []uint16{orientation, 0},
		[]uint16{0x8825, typeLong}, []uint32{1, gpsDirectoryOffset},
		uint32(0),
		uint16(1),
		[]uint16{0x001C, typeUndefined}, []uint32{uint32(len(LocationText)), locationOffset},
		uint32(0),
		[]byte(LocationText), NewJPEG(t, 8, 8),
	} {
		var err error
		tiff, err = binary.Append(tiff, byteOrder, fields)
		require.NoError(t, err)
	}
	segment := append([]byte("Exif\x00\x00"), tiff...)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(segment)+2))
	return slices.Concat(file[:2], segmentHeader, segment, file[2:])
}

// NewJPEGDeclaring returns a small file whose header states other dimensions.
func NewJPEGDeclaring(t testing.TB, width, height uint16) []byte {
	t.Helper()
	file := NewJPEG(t, 16, 16)
	dimensions := file[bytes.Index(file, []byte{0xFF, 0xC0})+5:]
	binary.BigEndian.PutUint16(dimensions, height)
	binary.BigEndian.PutUint16(dimensions[2:], width)
	return file
}
