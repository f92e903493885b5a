// Package paging implements keyset paging, which costs the same on every page
// and repeats no row when earlier rows are added.
package paging

import (
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wetside/server/internal/apierror"
)

// maxKeyBits keeps a key within PostgreSQL's range when it is a time.
const maxKeyBits = 53

// Order sorts rows by one column, then by id.
type Order[Row any] struct {
	// Column is written into the SQL and must not come from a request.
	Column       string
	IsTime       bool
	IsDescending bool
	// GetKey returns the row's value of Column, a time in Unix microseconds, and its id.
	GetKey func(Row) (int64, uuid.UUID)
}

// Page is at most one page of rows. NextCursor is nil on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor *string
}

// FindPage returns up to limit rows of query that follow cursor.
func (o Order[Row]) FindPage(query *gorm.DB, cursor *string, limit int) (Page[Row], error) {
	direction, comparison := "ASC", ">"
	if o.IsDescending {
		direction, comparison = "DESC", "<"
	}
	if cursor != nil {
		key, id, err := o.parseCursor(*cursor)
		if err != nil {
			return Page[Row]{}, err
		}
		if o.IsTime {
			query = query.Where(fmt.Sprintf("(%s, id) %s (?, ?)", o.Column, comparison), time.UnixMicro(key), id)
		} else {
			query = query.Where(fmt.Sprintf("(%s, id) %s (?::bigint, ?)", o.Column, comparison), key, id)
		}
	}

	var page Page[Row]
	err := query.Order(fmt.Sprintf("%s %s, id %[2]s", o.Column, direction)).Limit(limit + 1).Find(&page.Rows).Error
	if len(page.Rows) > limit {
		page.Rows = page.Rows[:limit]
		key, id := o.GetKey(page.Rows[limit-1])
		page.NextCursor = new(fmt.Sprintf("%s.%d.%s", o.Column, key, id))
	}
	return page, err
}

func (o Order[Row]) parseCursor(cursor string) (int64, uuid.UUID, error) {
	position, isSameOrder := strings.CutPrefix(cursor, o.Column+".")
	keyText, idText, _ := strings.Cut(position, ".")
	key, keyErr := strconv.ParseUint(keyText, 10, maxKeyBits)
	id, idErr := uuid.Parse(idText)
	if !isSameOrder || keyErr != nil || idErr != nil {
		return 0, uuid.Nil, apierror.ErrInvalidCursor
	}
	return int64(key), id, nil
}
