// Package data embeds the catalogue's source tables in the binary.
package data

import (
	"embed"
	"io/fs"
)

//go:embed catalogue/*.csv
var files embed.FS

// OpenCatalogueTables returns the directory that holds the catalogue's CSV files.
func OpenCatalogueTables() (fs.FS, error) {
	return fs.Sub(files, "catalogue")
}
