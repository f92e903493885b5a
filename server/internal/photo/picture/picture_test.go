package picture_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wetside/server/internal/photo/picture"
	"wetside/server/internal/photo/picture/picturetest"
)

func newTransparentPNG(t testing.TB) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewNRGBA(image.Rect(0, 0, 40, 20))))
	return file.Bytes()
}

// newDeepPNGDeclaring returns a small 16-bit file whose header states other dimensions.
func newDeepPNGDeclaring(t testing.TB, width, height uint32) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewNRGBA64(image.Rect(0, 0, 1, 1))))
	const checksumOffset = 17
	header := file.Bytes()[bytes.Index(file.Bytes(), []byte("IHDR")):]
	binary.BigEndian.PutUint32(header[4:], width)
	binary.BigEndian.PutUint32(header[8:], height)
	binary.BigEndian.PutUint32(header[checksumOffset:], crc32.ChecksumIEEE(header[:checksumOffset]))
	return file.Bytes()
}

func TestPalettedPNGIsAccepted(t *testing.T) {
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewPaletted(image.Rect(0, 0, 40, 20), color.Palette{color.White})))

	assert.Equal(t, 40, requireRenditions(t, file.Bytes()).Width)
}

func decodeJPEG(t *testing.T, file []byte) image.Image {
	t.Helper()
	pixels, err := jpeg.Decode(bytes.NewReader(file))
	require.NoError(t, err)
	return pixels
}

func requireRenditions(t *testing.T, file []byte) picture.Renditions {
	t.Helper()
	renditions, err := picture.Render(file)
	require.NoError(t, err)
	return renditions
}

func isWhite(pixels image.Image, point image.Point) bool {
	return color.GrayModel.Convert(pixels.At(point.X, point.Y)).(color.Gray).Y > 240
}

func TestValidate(t *testing.T) {
	cameraJPEG := picturetest.AddEXIF(t, picturetest.NewJPEG(t, 400, 200), 1, binary.BigEndian)
	transparentPNG := newTransparentPNG(t)
	for _, testCase := range []struct {
		name        string
		file        []byte
		expectedErr error
	}{
		{"accepts a camera's JPEG", cameraJPEG, nil},
		{"accepts a PNG", transparentPNG, nil},
		{"accepts data after the image", slices.Concat(cameraJPEG, []byte("ftypmp42")), nil},
		{"accepts the dimensions of a 24 megapixel phone", picturetest.NewJPEGDeclaring(t, 5712, 4284), nil},
		{"refuses an empty file", nil, picture.ErrUnsupported},
		{"refuses text", []byte("This is not a photo."), picture.ErrUnsupported},
		{"refuses a GIF", []byte("GIF89a\x01\x00\x01\x00"), picture.ErrUnsupported},
		{"refuses a truncated JPEG whose thumbnail is complete", cameraJPEG[:len(cameraJPEG)-100], picture.ErrCorrupt},
		{"refuses a JPEG truncated in its header", cameraJPEG[:30], picture.ErrCorrupt},
		{"refuses a truncated PNG", transparentPNG[:len(transparentPNG)-20], picture.ErrCorrupt},
		{"refuses too many pixels", picturetest.NewJPEGDeclaring(t, 5001, 5000), picture.ErrTooLarge},
		{"refuses half as many pixels in 16-bit colour", newDeepPNGDeclaring(t, 2501, 5000), picture.ErrTooLarge},
		{"refuses too long a side", picturetest.NewJPEGDeclaring(t, 12001, 8), picture.ErrTooLarge},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.ErrorIs(t, picture.Validate(bytes.NewReader(testCase.file)), testCase.expectedErr)
		})
	}
}

func TestRenderAppliesEveryOrientation(t *testing.T) {
	// The centre of the white quarter of an 80 by 40 image, once it is upright.
	expectedPoints := map[uint16]image.Point{
		1: {20, 10}, 2: {60, 10}, 3: {60, 30}, 4: {20, 30},
		5: {10, 20}, 6: {30, 20}, 7: {30, 60}, 8: {10, 60},
	}
	for orientation, expectedPoint := range expectedPoints {
		for _, byteOrder := range []binary.ByteOrder{binary.BigEndian, binary.LittleEndian} {
			t.Run(fmt.Sprint(orientation, byteOrder), func(t *testing.T) {
				file := picturetest.AddEXIF(t, picturetest.NewJPEG(t, 80, 40), orientation, byteOrder)
				assert.True(t, isWhite(decodeJPEG(t, requireRenditions(t, file).Display), expectedPoint))
			})
		}
	}
}

func TestRenderScalesBothSizesDown(t *testing.T) {
	renditions := requireRenditions(t, picturetest.NewJPEG(t, 2000, 500))

	assert.Equal(t, image.Pt(1600, 400), decodeJPEG(t, renditions.Display).Bounds().Size())
	assert.Equal(t, image.Pt(400, 100), decodeJPEG(t, renditions.Thumbnail).Bounds().Size())
}

func TestRenderKeepsOnePixelOfAThinImage(t *testing.T) {
	assert.Equal(t, 1, requireRenditions(t, picturetest.NewJPEG(t, 4000, 1)).Height)
}

func TestRenderMakesTransparentPixelsWhite(t *testing.T) {
	renditions := requireRenditions(t, newTransparentPNG(t))

	assert.True(t, isWhite(decodeJPEG(t, renditions.Display), image.Pt(5, 5)))
}

func TestRenderRefusesMissingPixelData(t *testing.T) {
	_, err := picture.Render(picturetest.NewJPEGDeclaring(t, 800, 800))

	assert.ErrorIs(t, err, picture.ErrCorrupt)
}

func FuzzValidateReturnsAKnownCause(f *testing.F) {
	f.Add(picturetest.AddEXIF(f, picturetest.NewJPEG(f, 8, 8), 6, binary.LittleEndian))
	f.Add(newTransparentPNG(f))
	f.Fuzz(func(t *testing.T, file []byte) {
		knownResults := []error{nil, picture.ErrUnsupported, picture.ErrCorrupt, picture.ErrTooLarge}
		assert.Contains(t, knownResults, picture.Validate(bytes.NewReader(file)))
	})
}

func FuzzRenderFinishesWhatValidateAccepts(f *testing.F) {
	f.Add(picturetest.AddEXIF(f, picturetest.NewJPEG(f, 8, 8), 6, binary.BigEndian))
	f.Add(newTransparentPNG(f))
	f.Fuzz(func(t *testing.T, file []byte) {
		if picture.Validate(bytes.NewReader(file)) != nil {
			return
		}
		// The worker would retry any other error without end.
		if _, err := picture.Render(file); err != nil {
			assert.ErrorIs(t, err, picture.ErrCorrupt)
		}
	})
}
