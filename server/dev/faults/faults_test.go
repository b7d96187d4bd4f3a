//go:build faults

// Package faults_test injects faults into two production servers under load. `npm run test:faults` runs it.
package faults_test

import (
	"math/rand/v2"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"kavua/server/api"
	"kavua/server/dev/fake"
	"kavua/server/dev/loadtest"
)

const (
	workerCount    = 16
	writesPerPhase = 1200
	// recoveryTimeout covers the rescue of a killed process's jobs, and the messages' backoff.
	recoveryTimeout = 10 * time.Minute
)

// runWorkload sends writesPerPhase writes before, between and after the faults.
func runWorkload(t *testing.T, c *cluster, faults []func()) []*worker {
	var writeCount atomic.Int64
	totalWrites := int64(writesPerPhase * (len(faults) + 1))
	workers := lo.Times(workerCount, func(index int) *worker { return &worker{cluster: c, random: rand.New(rand.NewPCG(2, uint64(index)))} })
	group, ctx := errgroup.WithContext(t.Context())
	for _, w := range workers {
		group.Go(func() (err error) {
			for err == nil && ctx.Err() == nil && writeCount.Add(1) <= totalWrites {
				err = w.sendWrite(t)
			}
			return err
		})
	}
	for index, injectFault := range faults {
		isPhaseOver := func() bool { return ctx.Err() != nil || writeCount.Load() >= int64(writesPerPhase*(index+1)) }
		require.Eventually(t, isPhaseOver, recoveryTimeout, time.Millisecond)
		injectFault()
	}
	require.NoError(t, group.Wait())
	t.Logf("%d writes, %d conflicts, %d retries", totalWrites, lo.SumBy(workers, func(w *worker) int { return w.conflictCount }), c.retryCount.Load())
	return workers
}

func TestInvariantsHoldUnderFaults(t *testing.T) {
	c := startCluster(t)
	workers := runWorkload(t, c, []func(){
		func() { c.replicas[0].Load().Kill() },
		func() { c.startReplica(t, 0) },
		func() { c.dropDatabaseConnections(t) },
		func() { c.setGatewayMode(fake.ModeFail) },
		func() { c.setGatewayMode(fake.ModeHang) },
		func() { c.replicas[1].Load().Kill() },
		func() { c.startReplica(t, 1) },
		func() { c.setGatewayMode(fake.ModeDeliver) },
		func() { c.dropDatabaseConnections(t) },
	})
	require.Eventually(t, func() bool { return c.countRows(t, "messages WHERE status = 'queued'") == 0 }, recoveryTimeout, time.Second)
	appointments := lo.FlatMap(workers, func(w *worker, _ int) []api.Appointment { return w.appointments })
	paymentIDs := lo.FlatMap(workers, func(w *worker, _ int) []uuid.UUID { return w.paymentIDs })

	t.Run("faults interrupted requests", func(t *testing.T) {
		assert.Positive(t, c.retryCount.Load())
	})
	t.Run("no appointments overlap", func(t *testing.T) {
		assert.Zero(t, c.countRows(t, `appointment_items AS a JOIN appointment_items AS b ON a.staff_id = b.staff_id AND a.id <> b.id
			WHERE 'cancelled' NOT IN (a.status, b.status)
				AND b.starts_at >= a.starts_at AND b.starts_at < a.starts_at + make_interval(mins => a.duration_minutes)`))
	})
	t.Run("the stored appointments are the acknowledged ones", func(t *testing.T) {
		assert.Len(t, appointments, c.countRows(t, "appointments"))
		for _, expected := range appointments {
			assert.Equal(t, 1, c.countRows(t, "appointments WHERE (id, starts_at, status) = ($1, $2, $3)", expected.ID, expected.StartsAt, expected.Status))
		}
	})
	t.Run("the stored payments are the acknowledged ones", func(t *testing.T) {
		assert.Len(t, paymentIDs, c.countRows(t, "payments"))
		assert.Len(t, paymentIDs, c.countRows(t, "payments WHERE id = ANY($1)", paymentIDs))
	})
	t.Run("receipt numbers have no gap or repeat", func(t *testing.T) {
		assert.Len(t, paymentIDs, c.countRows(t, "(SELECT DISTINCT number FROM receipts WHERE number BETWEEN 1 AND $1) AS numbers", len(paymentIDs)))
	})
	t.Run("each write queued one message", func(t *testing.T) {
		expectedCounts := map[string]int{
			"confirmation": len(appointments),
			"moved":        lo.SumBy(workers, func(w *worker) int { return w.moveCount }),
			"cancelled":    lo.CountBy(appointments, func(a api.Appointment) bool { return a.Status == api.AppointmentStatusCancelled }),
			"receipt":      len(paymentIDs),
		}
		actualCounts := lo.MapValues(expectedCounts, func(_ int, messageType string) int { return c.countRows(t, "messages WHERE type = $1", messageType) })
		assert.Equal(t, expectedCounts, actualCounts)
	})
	t.Run("each message reached the gateway or was superseded", func(t *testing.T) {
		deliveredIDs := lo.Map(c.Gateway.ListMessages(), func(message fake.Message, _ int) uuid.UUID { return message.MessageID })
		t.Logf("%d messages reached the gateway, %d of them more than once", len(lo.Uniq(deliveredIDs)), len(lo.FindDuplicates(deliveredIDs)))
		assert.Zero(t, c.countRows(t, `messages WHERE id <> ALL($1) AND NOT (status = 'skipped' AND EXISTS (
			SELECT FROM messages AS later WHERE later.object_id = messages.object_id AND later.sort_index > messages.sort_index))`, deliveredIDs))
	})
	t.Run("both replicas recovered", func(t *testing.T) {
		for index := range c.replicas {
			_, err := loadtest.SendExpectingSuccess(t.Context(), c.replicas[index].Load().URL, c.salon.NewRequest(http.MethodGet, "/session", nil))
			assert.NoError(t, err)
		}
	})
}
