package importer

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"math"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"
)

// row is one line of a table. Its getters return a zero value for an invalid
// cell and keep the first failure in err.
type row struct {
	location string
	header   []string
	cells    []string
	err      error
}

// readTable calls addRow for each row of fileName until a row fails.
func readTable(tables fs.FS, fileName string, addRow func(*row)) error {
	content, err := fs.ReadFile(tables, fileName)
	if err != nil {
		return err
	}
	// Spreadsheets save CSV with a byte order mark.
	reader := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(content, []byte("\uFEFF"))))
	header, err := reader.Read()
	if err != nil {
		return fmt.Errorf("%s: read header: %w", fileName, err)
	}
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("%s: %w", fileName, err)
		}
		line, _ := reader.FieldPos(0)
		current := &row{location: fmt.Sprintf("%s:%d", fileName, line), header: header, cells: cells}
		addRow(current)
		if current.err != nil {
			return current.err
		}
	}
}

func (r *row) failf(format string, arguments ...any) {
	if r.err == nil {
		r.err = fmt.Errorf("%s: %s", r.location, fmt.Sprintf(format, arguments...))
	}
}

func (r *row) getText(column string) string {
	index := slices.Index(r.header, column)
	if index < 0 {
		r.failf("column %s is missing", column)
		return ""
	}
	return strings.TrimSpace(r.cells[index])
}

func (r *row) hasValue(column string) bool {
	return r.getText(column) != ""
}

func (r *row) getOptionalText(column string) *string {
	if !r.hasValue(column) {
		return nil
	}
	return new(r.getText(column))
}

func (r *row) getName(column string, maxLength int) string {
	name := r.getText(column)
	if name == "" || utf8.RuneCountInString(name) > maxLength {
		r.failf("%s %q must have 1 to %d characters", column, name, maxLength)
	}
	return name
}

func (r *row) getChoice(column string, choices ...string) string {
	choice := r.getText(column)
	if !slices.Contains(choices, choice) {
		r.failf("%s %q is not one of %q", column, choice, choices)
	}
	return choice
}

// getEnum reads one value of an enumeration of the API.
func getEnum[T interface {
	~string
	Valid() bool
}](r *row, column string) T {
	value := T(r.getText(column))
	if !value.Valid() {
		r.failf("%s %q is unknown", column, value)
	}
	return value
}

func (r *row) getBool(column string) bool {
	value, err := strconv.ParseBool(r.getText(column))
	if err != nil {
		r.failf("%s %q must be true or false", column, r.getText(column))
	}
	return value
}

// getList splits a cell at semicolons. The result is never nil.
func (r *row) getList(column string) []string {
	if !r.hasValue(column) {
		return []string{}
	}
	return strings.Split(r.getText(column), ";")
}

func (r *row) getInt(column string, minimum, maximum int) int {
	value, err := strconv.Atoi(r.getText(column))
	if err != nil || value < minimum || value > maximum {
		r.failf("%s %q must be an integer from %d to %d", column, r.getText(column), minimum, maximum)
	}
	return value
}

func (r *row) getOptionalInt(column string, minimum, maximum int) *int {
	if !r.hasValue(column) {
		return nil
	}
	return new(r.getInt(column, minimum, maximum))
}

func (r *row) getTempC(column string) float64 {
	const minTempC, maxTempC = 10, 50
	value, err := strconv.ParseFloat(r.getText(column), 64)
	if err != nil || value < minTempC || value > maxTempC || math.Round(value*10)/10 != value {
		r.failf("%s %q must be from %d to %d with at most one decimal", column, r.getText(column), minTempC, maxTempC)
	}
	return value
}

func (r *row) getOptionalTempC(column string) *float64 {
	if !r.hasValue(column) {
		return nil
	}
	return new(r.getTempC(column))
}
