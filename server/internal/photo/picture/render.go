package picture

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"

	"github.com/kovidgoyal/imaging"
)

const (
	displaySideLength   = 1600
	thumbnailSideLength = 400
	jpegQuality         = 85
)

// uprightTransforms maps an orientation to the transform that undoes it.
var uprightTransforms = map[orientation]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// Renditions are upright JPEG files. They are encoded from pixels alone, so
// they hold none of the original's metadata.
type Renditions struct {
	Display   []byte
	Thumbnail []byte
	// Width and Height are those of Display.
	Width, Height int
}

// Render decodes original and encodes its served sizes. It never enlarges.
func Render(original []byte) (Renditions, error) {
	file := bytes.NewReader(original)
	fileFormat, fileOrientation, err := inspectFile(file)
	if err != nil {
		return Renditions{}, err
	}
	decoded, err := fileFormat.decode(file)
	if err != nil {
		return Renditions{}, fmt.Errorf("%w: %w", ErrCorrupt, err)
	}

	// Scaling comes first, so that each later copy is small.
	display := imaging.Fit(decoded, displaySideLength, displaySideLength, imaging.CatmullRom)
	display = imaging.PasteOntoBackground(display, color.White)
	if transform, isRotated := uprightTransforms[fileOrientation]; isRotated {
		display = transform(display)
	}
	thumbnail := imaging.Fit(display, thumbnailSideLength, thumbnailSideLength, imaging.CatmullRom)

	renditions := Renditions{Width: display.Bounds().Dx(), Height: display.Bounds().Dy()}
	if renditions.Display, err = encodeJPEG(display); err != nil {
		return Renditions{}, err
	}
	renditions.Thumbnail, err = encodeJPEG(thumbnail)
	return renditions, err
}

func encodeJPEG(pixels image.Image) ([]byte, error) {
	var file bytes.Buffer
	err := jpeg.Encode(&file, pixels, &jpeg.Options{Quality: jpegQuality})
	return file.Bytes(), err
}
