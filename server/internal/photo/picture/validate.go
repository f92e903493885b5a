// Package picture validates uploaded images and renders their served sizes.
//
// It decodes with the standard library and reads only the orientation from the
// metadata. imaging.Decode would also parse animations, colour profiles and
// all of EXIF, whose memory use the file's own headers dictate.
package picture

import (
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"math"
	"net/http"
)

// Limits of an upload. They bound the memory that decoding needs.
const (
	MaxPixelCount = 25_000_000
	MaxSideLength = 12_000
)

// The causes for which Validate and Render refuse a file.
var (
	ErrUnsupported = errors.New("file is not a JPEG or PNG image")
	ErrCorrupt     = errors.New("image is truncated or corrupt")
	ErrTooLarge    = fmt.Errorf("image exceeds %d pixels (half that in 16-bit colour or CMYK) or %d pixels per side", MaxPixelCount, MaxSideLength)
)

type format struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
	// readHeader advances past any part that can contain endMarker by chance.
	readHeader func(*bufio.Reader) (orientation, error)
	endMarker  string
}

var formatsByContentType = map[string]format{
	"image/jpeg": {jpeg.DecodeConfig, jpeg.Decode, readJPEGHeader, "\xFF\xD9"},
	"image/png":  {png.DecodeConfig, png.Decode, readPNGHeader, "IEND\xAE\x42\x60\x82"},
}

// Validate checks the real type, the dimensions and the completeness of file
// without decoding a pixel.
func Validate(file io.ReaderAt) error {
	_, _, err := inspectFile(file)
	return err
}

func inspectFile(file io.ReaderAt) (format, orientation, error) {
	const signatureLength = 512
	signature, err := io.ReadAll(io.NewSectionReader(file, 0, signatureLength))
	if err != nil {
		return format{}, 0, err
	}
	fileFormat, isSupported := formatsByContentType[http.DetectContentType(signature)]
	if !isSupported {
		return format{}, 0, ErrUnsupported
	}

	config, err := fileFormat.decodeConfig(newReader(file))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return format{}, 0, ErrCorrupt
	}
	if max(config.Width, config.Height) > MaxSideLength || config.Width*config.Height > getPixelLimit(config.ColorModel) {
		return format{}, 0, ErrTooLarge
	}

	reader := newReader(file)
	fileOrientation, err := fileFormat.readHeader(reader)
	if err != nil || !containsMarker(reader, fileFormat.endMarker) {
		return format{}, 0, ErrCorrupt
	}
	return fileFormat, fileOrientation, nil
}

// getPixelLimit is lower for the colour models that need more memory per pixel.
func getPixelLimit(model color.Model) int {
	if model == color.RGBA64Model || model == color.NRGBA64Model || model == color.CMYKModel {
		return MaxPixelCount / 2
	}
	return MaxPixelCount
}

func newReader(file io.ReaderAt) *bufio.Reader {
	const bufferSize = 64 << 10
	return bufio.NewReaderSize(io.NewSectionReader(file, 0, math.MaxInt64), bufferSize)
}

// containsMarker searches instead of comparing the file's last bytes, because
// phones append data such as a motion photo's video after the end marker.
func containsMarker(reader *bufio.Reader, marker string) bool {
	for {
		chunk, err := reader.Peek(reader.Size())
		isFound := bytes.Contains(chunk, []byte(marker))
		if isFound || err != nil {
			return isFound
		}
		// The chunks overlap, because marker can cross their boundary.
		_, _ = reader.Discard(len(chunk) - len(marker))
	}
}
