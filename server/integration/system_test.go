package integration

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jmoiron/sqlx"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/dev/devenv"
	"rendeu/server/dev/fake"
	"rendeu/server/internal/app"
	"rendeu/server/internal/config"
	"rendeu/server/internal/logging"
)

const day = 24 * time.Hour

// startTime is what every system's clock reads until a test advances it.
var startTime = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)

// system is a migrated temporary database, the stand-ins and a manual clock.
type system struct {
	*devenv.Environment
	t        testing.TB
	database devenv.Database
	pool     *sqlx.DB
	logs     logBuffer
	logger   *slog.Logger
	elapsed  atomic.Int64
	// onMessage, when set, runs before the inbox accepts a message.
	onMessage atomic.Pointer[func(fake.Message) error]
}

func newSystem(tb testing.TB) *system {
	tb.Helper()
	database, err := devenv.CreateTemporaryDatabase(tb.Context())
	require.NoError(tb, err)
	tb.Cleanup(func() { assert.NoError(tb, database.Drop(context.WithoutCancel(tb.Context()))) })

	s := &system{t: tb, database: database, pool: sqlx.MustOpen("mysql", database.DSN)}
	tb.Cleanup(func() { assert.NoError(tb, s.pool.Close()) })
	s.logger = logging.NewLogger(slog.NewJSONHandler(&s.logs, nil))
	require.NoError(tb, app.Migrate(tb.Context(), database.DSN, s.logger))

	s.Environment, err = devenv.Start(tb.Context(), database, s.getTime, func(message fake.Message) error {
		if onMessage := s.onMessage.Load(); onMessage != nil {
			return (*onMessage)(message)
		}
		return nil
	})
	require.NoError(tb, err)
	tb.Cleanup(s.Close)
	return s
}

func (s *system) getTime() time.Time { return startTime.Add(time.Duration(s.elapsed.Load())) }

func (s *system) advanceClock(duration time.Duration) { s.elapsed.Add(int64(duration)) }

func (s *system) setOnMessage(onMessage func(fake.Message) error) { s.onMessage.Store(&onMessage) }

func (s *system) countRows(tableAndCondition string) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.pool.GetContext(s.t.Context(), &rowCount, "SELECT COUNT(*) FROM "+tableAndCondition))
	return rowCount
}

// replicaOption changes the settings or the dependencies of one replica.
type replicaOption func(variables map[string]string, dependencies *app.Dependencies)

func withVariable(name, value string) replicaOption {
	return func(variables map[string]string, _ *app.Dependencies) { variables[name] = value }
}

func (s *system) buildApp(options ...replicaOption) (*app.App, error) {
	s.t.Helper()
	variables, dependencies := maps.Clone(s.Variables), s.BuildDependencies(s.logger)
	for _, option := range options {
		option(variables, &dependencies)
	}
	settings, err := config.Load(variables)
	require.NoError(s.t, err)
	application, err := app.New(s.t.Context(), settings, dependencies)
	if err == nil {
		s.t.Cleanup(func() { assert.NoError(s.t, application.Close()) })
	}
	return application, err
}

// replica is one server on a system.
type replica struct {
	*system
	app *app.App
	url string
}

// startReplica serves the API without scheduling the jobs.
func (s *system) startReplica(options ...replicaOption) *replica {
	s.t.Helper()
	application, err := s.buildApp(options...)
	require.NoError(s.t, err)
	server := httptest.NewServer(application.Handler)
	s.t.Cleanup(server.Close)
	return &replica{system: s, app: application, url: server.URL}
}

// serveReplica runs app.Serve, as the entry points do. stop starts the shutdown and returns its result.
func (s *system) serveReplica(options ...replicaOption) (server *replica, stop func() error) {
	s.t.Helper()
	application, err := s.buildApp(options...)
	require.NoError(s.t, err)
	listener, err := app.Listen(s.t.Context(), "127.0.0.1:0")
	require.NoError(s.t, err)

	ctx, cancel := context.WithCancel(s.t.Context())
	result := make(chan error, 1)
	go func() { result <- application.Serve(ctx, listener) }()
	stop = sync.OnceValue(func() error {
		cancel()
		return <-result
	})
	s.t.Cleanup(func() { assert.NoError(s.t, stop()) })
	return &replica{system: s, app: application, url: "http://" + listener.Addr().String()}, stop
}

// startServer starts one replica on a system of its own, and marks the test as parallel.
func startServer(t *testing.T, options ...replicaOption) *replica {
	t.Helper()
	t.Parallel()
	return newSystem(t).startReplica(options...)
}

// startReplicas starts two replicas on one system. The test stays serial, because concurrent
// requests fill both connection pools.
func startReplicas(t *testing.T, options ...replicaOption) [2]*replica {
	t.Helper()
	s := newSystem(t)
	return [2]*replica{s.startReplica(options...), s.startReplica(options...)}
}

func (r *replica) runJobs() {
	for _, job := range r.app.Jobs {
		assert.NoError(r.t, job.Run(r.t.Context()), job.Name)
	}
}

// runConcurrently calls send with each index at the same time, and counts the outcomes.
func runConcurrently(requestCount int, send func(index int) response) map[string]int {
	var waitGroup sync.WaitGroup
	responses := make([]response, requestCount)
	for index := range responses {
		waitGroup.Go(func() { responses[index] = send(index) })
	}
	waitGroup.Wait()
	outcomeCounts := map[string]int{}
	for _, response := range responses {
		outcomeCounts[response.getOutcome()]++
	}
	return outcomeCounts
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(time.Minute)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "the condition was not met within a minute")
		time.Sleep(50 * time.Millisecond)
	}
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
