package database

import (
	"errors"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsNotFound reports whether a query that expects one row found none. The API maps such an error
// to 404, which also covers a row of another business because every query filters on business_id.
func IsNotFound(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

func IsUniqueViolation(err error) bool {
	return hasErrorCode(err, pgerrcode.UniqueViolation)
}

func IsForeignKeyViolation(err error) bool {
	return hasErrorCode(err, pgerrcode.ForeignKeyViolation)
}

func IsExclusionViolation(err error) bool {
	return hasErrorCode(err, pgerrcode.ExclusionViolation)
}

// IsInvalidParameter reports whether a SQL function rejected an argument, such as a time zone name.
func IsInvalidParameter(err error) bool {
	return hasErrorCode(err, pgerrcode.InvalidParameterValue)
}

// IsInvalidText reports whether a text or JSON parameter held U+0000 or invalid UTF-8.
func IsInvalidText(err error) bool {
	return hasErrorCode(err, pgerrcode.CharacterNotInRepertoire) || hasErrorCode(err, pgerrcode.UntranslatableCharacter)
}

func hasErrorCode(err error, code string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == code
}
