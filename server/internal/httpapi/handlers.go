// Package httpapi serves the API, the booking page and the probes. Handlers hold no SQL or business
// rule: each calls one service method and wraps its result. A non-nil error replaces the result.
package httpapi

import (
	"kavua/server/internal/account"
	"kavua/server/internal/booking"
	"kavua/server/internal/business"
	"kavua/server/internal/calendar"
	"kavua/server/internal/client"
	"kavua/server/internal/clientimport"
	"kavua/server/internal/clientmerge"
	"kavua/server/internal/export"
	"kavua/server/internal/form"
	"kavua/server/internal/media"
	"kavua/server/internal/messaging"
	"kavua/server/internal/register"
	"kavua/server/internal/report"
	"kavua/server/internal/servicecatalog"
	"kavua/server/internal/staff"
	"kavua/server/internal/today"
	"kavua/server/internal/waitlist"
)

// Services holds one service per feature.
type Services struct {
	Account        *account.Service
	Booking        *booking.Service
	Business       *business.Service
	Calendar       *calendar.Service
	Client         *client.Service
	ClientImport   *clientimport.Service
	ClientMerge    *clientmerge.Service
	Export         *export.Service
	Form           *form.Service
	Media          *media.Service
	Messaging      *messaging.Service
	Register       *register.Service
	Report         *report.Service
	ServiceCatalog *servicecatalog.Service
	Staff          *staff.Service
	Today          *today.Service
	Waitlist       *waitlist.Service
}

type handlers struct {
	Services
}
