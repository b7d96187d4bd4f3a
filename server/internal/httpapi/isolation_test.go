package httpapi_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"
)

// isolationCase calls one operation on behalf of own, and asserts that it neither reveals nor changes
// anything of other. Both businesses are on one server.
type isolationCase func(t *testing.T, own, other testBusiness)

// isolationCases maps an operation ID to its case, or to nil if the operation involves no business.
// Each feature adds its own in <feature>_isolation_test.go.
var isolationCases = map[string]isolationCase{}

func registerIsolationCases(cases map[string]isolationCase) {
	maps.Copy(isolationCases, cases)
}

func TestEveryOperationIsolatesBusinesses(t *testing.T) {
	t.Parallel()
	for _, operation := range listSpecOperations() {
		t.Run(operation.id, func(t *testing.T) {
			t.Parallel()
			runCase, isRegistered := isolationCases[operation.id]
			require.True(t, isRegistered, "operation %s has no isolation case", operation.id)
			if runCase == nil {
				require.Contains(t, []string{"public", "user"}, operation.accessLevel, "a member's operation always involves a business")
				return
			}
			server := newTestServer(t)
			runCase(t, server.createBusiness(t), server.createBusiness(t))
		})
	}
}

// assertUnchanged asserts that a successful change leaves the response of GET path as observer saw it.
func assertUnchanged(t *testing.T, observer testBusiness, path string, change func() apiResponse) {
	t.Helper()
	expectedBody := decodeResponse[any](t, observer.get(t, path))
	requireSuccess(t, change())
	require.Equal(t, expectedBody, decodeResponse[any](t, observer.get(t, path)))
}
