package httpapi_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/require"
)

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, 10*time.Millisecond)
}

// sendOverlapping suspends the first request where it reaches tableName, starts the second, and resumes
// the first once the second has finished or waits for a lock.
func (s *testServer) sendOverlapping(t *testing.T, tableName string, sendFirst, sendSecond func() apiResponse) (first, second apiResponse) {
	t.Helper()
	const blockedQueries = `pg_stat_activity
		WHERE datname = current_database() AND wait_event IN ('relation', 'advisory', 'transactionid', 'tuple')`
	tx, err := s.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = tx.Rollback(t.Context()) }()
	_, err = tx.Exec(t.Context(), "LOCK TABLE "+tableName)
	require.NoError(t, err)

	firstResult := lo.Async(sendFirst)
	waitUntil(t, func() bool { return s.countRows(t, blockedQueries) == 1 })
	secondResult := lo.Async(sendSecond)
	waitUntil(t, func() bool { return len(secondResult) == 1 || s.countRows(t, blockedQueries) == 2 })
	require.NoError(t, tx.Commit(t.Context()))
	return <-firstResult, <-secondResult
}

// sendDuringMerge sends a request while b.client is being merged into a new client with the same phone.
func (b testBusiness) sendDuringMerge(t *testing.T, send func() apiResponse) apiResponse {
	t.Helper()
	target := b.createClient(t, "Noa Levi", testClientPhone)
	b.server.waitForJobs(t)
	sendMerge := func() apiResponse { return b.postMerge(t, target.ID, b.client.ID) }
	mergeResponse, response := b.server.sendOverlapping(t, "punch_cards", sendMerge, send)
	requireSuccess(t, mergeResponse)
	return response
}

// sendConcurrently calls send from requestCount goroutines at once.
func sendConcurrently(requestCount int, send func(index int) apiResponse) []apiResponse {
	return parallel.Times(requestCount, send)
}

func countStatuses(responses []apiResponse) map[int]int {
	return lo.CountValuesBy(responses, func(response apiResponse) int { return response.status })
}
