package picture

import (
	"bufio"
	"bytes"
	"encoding/binary"
	"io"
)

// orientation is the value of the EXIF orientation tag, from 1 to 8.
type orientation int

const orientationUpright orientation = 1

// JPEG markers, without their 0xFF prefix.
const (
	markerStuffedByte  = 0x00
	markerStartOfImage = 0xD8
	markerStartOfScan  = 0xDA
	markerApplication1 = 0xE1
	markerPrefix       = 0xFF
)

func readPNGHeader(*bufio.Reader) (orientation, error) {
	return orientationUpright, nil
}

// readJPEGHeader advances reader to the first scan, which is past the EXIF
// segment and the complete thumbnail that it can hold.
func readJPEGHeader(reader *bufio.Reader) (orientation, error) {
	fileOrientation := orientationUpright
	for {
		marker, err := readJPEGMarker(reader)
		if err != nil || marker == markerStartOfScan {
			return fileOrientation, err
		}
		if marker == markerStartOfImage {
			continue
		}
		var length uint16
		if err := binary.Read(reader, binary.BigEndian, &length); err != nil {
			return 0, err
		}
		// length includes its own two bytes.
		segment, err := io.ReadAll(io.LimitReader(reader, int64(length)-2))
		if err != nil {
			return 0, err
		}
		if tiff, isEXIF := bytes.CutPrefix(segment, []byte("Exif\x00\x00")); isEXIF && marker == markerApplication1 {
			fileOrientation = parseOrientation(tiff)
		}
	}
}

// readJPEGMarker skips the padding that encoders leave between segments.
func readJPEGMarker(reader io.ByteReader) (byte, error) {
	var previous byte
	for {
		value, err := reader.ReadByte()
		if err != nil || (previous == markerPrefix && value != markerPrefix && value != markerStuffedByte) {
			return value, err
		}
		previous = value
	}
}

// parseOrientation reads the tag from the first directory of EXIF's TIFF
// structure. Malformed data counts as upright, as it does in image viewers.
func parseOrientation(tiff []byte) orientation {
	const headerLength, entryLength, orientationTag = 8, 12, 0x0112
	if len(tiff) < headerLength {
		return orientationUpright
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if string(tiff[:2]) == "II" {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > len(tiff) {
		return orientationUpright
	}
	entries := tiff[directoryOffset+2:]
	for range min(int(byteOrder.Uint16(tiff[directoryOffset:])), len(entries)/entryLength) {
		if byteOrder.Uint16(entries) == orientationTag {
			return orientation(byteOrder.Uint16(entries[8:]))
		}
		entries = entries[entryLength:]
	}
	return orientationUpright
}
