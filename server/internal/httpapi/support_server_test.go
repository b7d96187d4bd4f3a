package httpapi_test

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"net/http"
	"regexp"
	"sync"
	"testing"
	"testing/fstest"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"kavua/server/api"
	"kavua/server/dev/fake"
	"kavua/server/internal/app"
	"kavua/server/internal/database/databasetest"
)

const (
	// testStartTime is a Sunday morning, an hour before a test business opens.
	testStartTime     = "2027-01-10T08:00:00+02:00"
	testGatewaySecret = "test-gateway-secret"
	waitTimeout       = 30 * time.Second
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// testServer is the whole server, on a loopback port and a database of its own.
type testServer struct {
	*app.App
	config     app.Config
	url        string
	clock      *fake.Clock
	outbox     *fake.Outbox
	log        *logBuffer
	httpClient *http.Client
}

// newTestServer starts a server whose clock is fixed at testStartTime. Scans run only when a test moves it.
func newTestServer(t *testing.T, options ...func(*app.Config)) *testServer {
	t.Helper()
	clock := fake.NewClock(parseTime(t, testStartTime))
	server := &testServer{clock: clock, outbox: fake.NewOutbox(clock), log: &logBuffer{}}
	server.config = app.Config{
		DatabaseURL:    databasetest.CreateDatabase(t),
		PublicURL:      "https://kavua.test",
		MediaDirectory: t.TempDir(),
		BookingPage: fstest.MapFS{
			"index.html":     {Data: []byte(`<html lang="{{.Language}}"><title>{{.Title}}</title></html>`)},
			"assets/main.js": {Data: bytes.Repeat([]byte("void 0;"), 1000)},
		},
		Clock:         clock,
		Notifier:      server.outbox,
		Mailer:        server.outbox,
		GatewaySecret: testGatewaySecret,
		Logger:        slog.New(slog.NewMultiHandler(slog.NewTextHandler(server.log, nil), slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError}))),
		Tuning:        app.Tuning{BcryptCost: bcrypt.MinCost, SendTimeout: time.Second, ScanInterval: time.Hour, JobPollInterval: 20 * time.Millisecond},
	}
	for _, option := range options {
		option(&server.config)
	}
	server.startServing(t)
	return server
}

// startReplica starts a second server on the same database, media directory, clock and outbox.
func (s *testServer) startReplica(t *testing.T) *testServer {
	t.Helper()
	replica := *s
	replica.startServing(t)
	return &replica
}

func (s *testServer) startServing(t *testing.T) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s.App, err = app.New(t.Context(), s.config)
	require.NoError(t, err)
	s.url, s.httpClient = "http://"+listener.Addr().String(), &http.Client{Transport: &http.Transport{ExpectContinueTimeout: waitTimeout}}

	ctx, stop := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- s.Serve(ctx, listener) }()
	t.Cleanup(func() {
		s.httpClient.CloseIdleConnections()
		stop()
		assert.NoError(t, <-serveResult)
		s.Close()
	})
}

// setClock moves the clock to an RFC 3339 instant and runs the periodic scans.
func (s *testServer) setClock(t *testing.T, instant string) {
	t.Helper()
	s.advanceClock(t, parseTime(t, instant).Sub(s.clock.Now()))
}

// advanceClock moves the clock and runs the periodic scans.
func (s *testServer) advanceClock(t *testing.T, duration time.Duration) {
	t.Helper()
	s.clock.Set(s.clock.Now().Add(duration))
	require.NoError(t, s.RunScans(t.Context()))
}

// listSentMessages waits until the job queue is idle, then returns the messages of a type, newest first.
func (s *testServer) listSentMessages(t *testing.T, messageType api.MessageType) []fake.Message {
	t.Helper()
	s.waitForJobs(t)
	return lo.Filter(s.outbox.ListMessages(), func(message fake.Message, _ int) bool { return message.Type == messageType })
}

// readCode returns the latest one-time code sent to a normalized address.
func (s *testServer) readCode(t *testing.T, address string) string {
	t.Helper()
	s.waitForJobs(t)
	message, ok := lo.Find(s.outbox.ListMessages(), func(message fake.Message) bool {
		return message.To == address && codePattern.MatchString(message.Body)
	})
	require.True(t, ok, "no code was sent to %s", address)
	return codePattern.FindString(message.Body)
}

// waitForJobs waits until no job is running or due. A job that waits for a retry is not due.
func (s *testServer) waitForJobs(t *testing.T) {
	t.Helper()
	const pendingJobs = "river_job WHERE state = 'running' OR (state = 'available' AND scheduled_at <= now())"
	waitUntil(t, func() bool { return s.countRows(t, pendingJobs) == 0 })
}

// countRows returns the result of "SELECT count(*) FROM " + fromClause.
func (s *testServer) countRows(t *testing.T, fromClause string, args ...any) int {
	t.Helper()
	var rowCount int
	require.NoError(t, s.DB.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+fromClause, args...).Scan(&rowCount))
	return rowCount
}

// countMatchingTables returns how many tables have a value that matches a regular expression.
func (s *testServer) countMatchingTables(t *testing.T, pattern string) int {
	t.Helper()
	const matchingTables = `pg_tables WHERE CASE WHEN schemaname = 'public'
		THEN query_to_xml(format('TABLE %I', tablename), false, false, '')::text ~ $1 END`
	return s.countRows(t, matchingTables, pattern)
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
