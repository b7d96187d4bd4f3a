package store

import (
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"kavua/server/internal/localtime"
)

// Location returns the business's time zone, whose name was validated when it was stored.
func (b Business) Location() *time.Location {
	return lo.Must(localtime.LoadLocation(b.TimeZone))
}

// GetDate returns the business's local date at instant.
func (b Business) GetDate(instant time.Time) civil.Date {
	return localtime.GetDate(instant, b.Location())
}
