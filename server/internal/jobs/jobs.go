// Package jobs runs queued jobs and periodic scans on River.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"kavua/server/internal/database"
)

const (
	// QueueUrgent has workers of its own, so that a backlog of reminders delays no one-time code.
	QueueUrgent = "urgent"
	queueScans  = "scans"

	jobTimeout = time.Minute
)

// Scan finds and handles the rows whose deadline has passed. Run must be idempotent and safe to run
// concurrently with itself.
type Scan struct {
	Name string
	Run  func(ctx context.Context) error
}

type Config struct {
	Workers      *river.Workers
	Scans        []Scan
	ScanInterval time.Duration
	PollInterval time.Duration
	Logger       *slog.Logger
}

// NewClient returns a River client that works jobs once it is started.
func NewClient(db *database.DB, config Config) (*river.Client[pgx.Tx], error) {
	worker := &scanWorker{scansByName: map[string]Scan{}}
	var periodicJobs []*river.PeriodicJob
	for _, scan := range config.Scans {
		worker.scansByName[scan.Name] = scan
		createJob := func() (river.JobArgs, *river.InsertOpts) {
			return scanArgs{Name: scan.Name}, &river.InsertOpts{Queue: queueScans, MaxAttempts: 1}
		}
		periodicJobs = append(periodicJobs, river.NewPeriodicJob(river.PeriodicInterval(config.ScanInterval), createJob, nil))
	}
	river.AddWorker(config.Workers, worker)

	return river.NewClient(riverpgxv5.New(db.Pool), &river.Config{
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: 20},
			QueueUrgent:        {MaxWorkers: 20},
			queueScans:         {MaxWorkers: 2, FetchPollInterval: time.Second},
		},
		FetchCooldown:        config.PollInterval,
		FetchPollInterval:    config.PollInterval,
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: 2 * jobTimeout,
		PeriodicJobs:         periodicJobs,
		Workers:              config.Workers,
		Logger:               config.Logger,
	})
}

type scanArgs struct {
	Name string `json:"name"`
}

func (scanArgs) Kind() string { return "scan" }

type scanWorker struct {
	river.WorkerDefaults[scanArgs]
	scansByName map[string]Scan
}

func (w *scanWorker) Work(ctx context.Context, job *river.Job[scanArgs]) error {
	scan, ok := w.scansByName[job.Args.Name]
	if !ok {
		return fmt.Errorf("unknown scan %q", job.Args.Name)
	}
	return scan.Run(ctx)
}
