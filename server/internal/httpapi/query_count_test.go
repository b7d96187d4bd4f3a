package httpapi_test

import (
	"context"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"

	"kavua/server/internal/app"
)

// queryCounter counts the runs of one sqlc query in HTTP requests, and not those in jobs.
type queryCounter struct {
	queryName string
	runCount  atomic.Int32
}

func (c *queryCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, data pgx.TraceQueryStartData) context.Context {
	if chi.RouteContext(ctx) != nil && strings.HasPrefix(data.SQL, "-- name: "+c.queryName+" ") {
		c.runCount.Add(1)
	}
	return ctx
}

func (c *queryCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

// countRuns returns how often the query runs during sendRequests.
func (c *queryCounter) countRuns(sendRequests func()) int {
	c.runCount.Store(0)
	sendRequests()
	return int(c.runCount.Load())
}

func createTracedBusiness(t *testing.T, queryName string) (testBusiness, *queryCounter) {
	t.Helper()
	counter := &queryCounter{queryName: queryName}
	return newTestServer(t, func(config *app.Config) { config.QueryTracer = counter }).createBusiness(t), counter
}

func TestPublicBusinessReadsWorkingHoursOnce(t *testing.T) {
	t.Parallel()
	business, counter := createTracedBusiness(t, "ListWorkingHours")

	assert.Equal(t, 1, counter.countRuns(func() { requireSuccess(t, business.get(t, business.getPublicPath())) }))
}

func TestCreateAppointmentReadsItOnce(t *testing.T) {
	t.Parallel()
	business, counter := createTracedBusiness(t, "GetAppointmentDetails")

	assert.Equal(t, 1, counter.countRuns(func() { business.createAppointment(t, getTuesdayTime("10:00")) }))
}

func TestOnlineBookingReadsAppointmentOnce(t *testing.T) {
	t.Parallel()
	business, counter := createTracedBusiness(t, "GetAppointmentDetails")

	assert.Equal(t, 1, counter.countRuns(func() { business.bookOnline(t, getTuesdayTime("10:00")) }))
}
