package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const foreignKeyViolationCode = "23503"

// unavailableCodePrefixes are the SQLSTATE classes for connection exception, insufficient resources and
// operator intervention, and the code of idle_in_transaction_session_timeout.
var unavailableCodePrefixes = []string{"08", "53", "57", "25P03"}

var connectionErrors = []error{
	context.DeadlineExceeded, driver.ErrBadConn, sql.ErrConnDone, pgconn.ErrConnClosed, io.ErrUnexpectedEOF,
	// database/sql rolls a transaction back when its deadline passes, and a later commit reports only this.
	sql.ErrTxDone,
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable, shutting down or too slow,
// as opposed to rejecting the statement.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.ContainsFunc(unavailableCodePrefixes, func(prefix string) bool {
			return strings.HasPrefix(serverError.Code, prefix)
		})
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}

// IsForeignKeyViolation reports whether err means that a statement referred to a row that does not exist.
func IsForeignKeyViolation(err error) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == foreignKeyViolationCode
}
