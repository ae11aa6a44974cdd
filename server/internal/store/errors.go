package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"net"

	"github.com/go-sql-driver/mysql"
)

var (
	// ErrNotFound means that no row matched.
	ErrNotFound = errors.New("row not found")
	// ErrDuplicate means that a unique key refused the write.
	ErrDuplicate = errors.New("duplicate key")
)

// MySQL errors, which errors.Is matches by number.
var (
	errTooManyConnections = &mysql.MySQLError{Number: 1040}
	errServerShutdown     = &mysql.MySQLError{Number: 1053}
	errDuplicateEntry     = &mysql.MySQLError{Number: 1062}
	errLockWaitTimeout    = &mysql.MySQLError{Number: 1205}
	errDeadlock           = &mysql.MySQLError{Number: 1213}
	errReadOnly           = &mysql.MySQLError{Number: 1290}
	errConnectionKilled   = &mysql.MySQLError{Number: 1927}
)

var unavailabilityErrors = []error{
	driver.ErrBadConn, mysql.ErrInvalidConn, sql.ErrTxDone, context.DeadlineExceeded,
	errTooManyConnections, errServerShutdown, errLockWaitTimeout, errReadOnly, errConnectionKilled,
}

// IsUnavailable reports whether err means that the database is unreachable or overloaded, so that
// the same request can succeed later.
func IsUnavailable(err error) bool {
	for _, target := range unavailabilityErrors {
		if errors.Is(err, target) {
			return true
		}
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError
}

// ReplaceNotFound returns replacement if err is ErrNotFound, and err otherwise.
func ReplaceNotFound(err, replacement error) error {
	if errors.Is(err, ErrNotFound) {
		return replacement
	}
	return err
}

func isConflict(err error) bool {
	return errors.Is(err, ErrDuplicate) || errors.Is(err, errDeadlock)
}

func translateError(err error) error {
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return ErrNotFound
	case errors.Is(err, errDuplicateEntry):
		// MySQL's message quotes the value, which can be an address, so it must not reach the logs.
		return ErrDuplicate
	}
	return err
}
