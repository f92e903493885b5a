package servertest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wetside/server/internal/revision"
)

// LockScope returns an open transaction that holds the lock of scope.
func (s *Server) LockScope(scope uuid.UUID) *gorm.DB {
	s.t.Helper()
	tx := s.DB.Begin()
	s.t.Cleanup(func() { tx.Rollback() })
	_, err := revision.Advance(tx, scope)
	require.NoError(s.t, err)
	return tx
}

// WaitForBlockedQueries returns once queryCount queries are waiting for a lock.
func (s *Server) WaitForBlockedQueries(queryCount int) {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		blocked := s.DB.Exec(`SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`)
		return blocked.RowsAffected == int64(queryCount)
	}, Timeout, PollInterval)
}
