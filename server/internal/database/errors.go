package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// PostgreSQL's SQLSTATE codes, or their prefixes.
const (
	deadlockState           = "40P01"
	foreignKeyState         = "23503"
	connectionStatePrefix   = "08"
	interventionStatePrefix = "57P"
)

// IsConnectionError reports whether err means that PostgreSQL is unreachable
// or closed the connection.
func IsConnectionError(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	state := getSQLState(err)
	return isConnectError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		strings.HasPrefix(state, connectionStatePrefix) ||
		strings.HasPrefix(state, interventionStatePrefix)
}

// IsDeletedParentError reports whether err means that a row's parent, such as
// its user or its record, was deleted while the row was being written.
func IsDeletedParentError(err error) bool {
	return getSQLState(err) == foreignKeyState
}

func getSQLState(err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code
	}
	return ""
}
