package database

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
)

const defaultPageSize = 50

// GetRowLimit returns the LIMIT of a page's query: one more than the page size, to detect a next page.
func GetRowLimit(pageSize *int) int {
	return lo.FromPtrOr(pageSize, defaultPageSize) + 1
}

// SplitPage trims rows fetched with GetRowLimit to the page. The cursor is nil on the last page.
func SplitPage[T any](rows []T, pageSize *int, getID func(T) uuid.UUID) (page []T, nextCursor *uuid.UUID) {
	if len(rows) < GetRowLimit(pageSize) {
		return rows, nil
	}
	page = rows[:len(rows)-1]
	return page, new(getID(page[len(page)-1]))
}

// MapRows converts rows to API values. The result is never nil, so it encodes as [] and not as null.
func MapRows[Row, Value any](rows []Row, convert func(Row) Value) []Value {
	return lo.Map(rows, func(row Row, _ int) Value { return convert(row) })
}
