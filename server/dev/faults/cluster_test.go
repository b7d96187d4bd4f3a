//go:build faults

package faults_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kavua/server/dev/fake"
	"kavua/server/dev/loadtest"
)

// cluster is two production server processes on one database.
type cluster struct {
	*loadtest.Environment
	salon      loadtest.Salon
	replicas   [2]atomic.Pointer[loadtest.Process]
	retryCount atomic.Int64
}

func startCluster(t *testing.T) *cluster {
	environment, err := loadtest.NewEnvironment(t.Context(), nil)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, environment.Close()) })
	c := &cluster{Environment: environment}
	c.salon, err = environment.SeedSalon(t.Context(), rand.New(rand.NewPCG(1, 0)), loadtest.SalonSize{StaffCount: 4, ServiceCount: 5, ClientCount: 500})
	require.NoError(t, err)
	c.startReplica(t, 0)
	c.startReplica(t, 1)
	return c
}

func (c *cluster) startReplica(t *testing.T, index int) {
	process, err := c.StartProcess(t.Context(), lo.Must(filepath.Abs("../../../build/kavua")))
	require.NoError(t, err)
	t.Cleanup(process.Kill)
	c.replicas[index].Store(process)
}

func (c *cluster) dropDatabaseConnections(t *testing.T) {
	_, err := c.App.DB.Pool.Exec(t.Context(),
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()")
	require.NoError(t, err)
	c.App.DB.Pool.Reset()
}

func (c *cluster) setGatewayMode(mode fake.DeliveryMode) {
	c.Gateway.SetMode("whatsapp", mode)
	c.Gateway.SetMode("sms", mode)
}

// sendWithRetries repeats request on a random replica until it gets a response below 500, as a user would.
func (c *cluster) sendWithRetries(t *testing.T, request loadtest.Request) (response loadtest.Response, err error) {
	attemptCount, _, err := lo.AttemptWithDelay(300, 100*time.Millisecond, func(int, time.Duration) (err error) {
		response, err = loadtest.SendRequest(t.Context(), c.replicas[rand.IntN(len(c.replicas))].Load().URL, request)
		if err == nil && response.Status >= http.StatusInternalServerError {
			return fmt.Errorf("status %d", response.Status)
		}
		return err
	})
	c.retryCount.Add(int64(attemptCount - 1))
	return response, err
}

func (c *cluster) countRows(t *testing.T, fromClause string, args ...any) int {
	var rowCount int
	require.NoError(t, c.App.DB.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+fromClause, args...).Scan(&rowCount))
	return rowCount
}
