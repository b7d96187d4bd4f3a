// Package messaging queues, renders and delivers WhatsApp, SMS and email messages.
package messaging

import (
	"log/slog"
	"time"

	"github.com/riverqueue/river"

	"kavua/server/internal/database"
	"kavua/server/internal/jobs"
)

type Config struct {
	Notifier Notifier
	Mailer   Mailer
	// PublicURL is the origin of the links in messages.
	PublicURL string
	// GatewaySecret verifies the gateway's callbacks.
	GatewaySecret string
	// SendTimeout bounds one call to Notifier or Mailer.
	SendTimeout time.Duration
	Logger      *slog.Logger
}

type Service struct {
	db     *database.DB
	config Config
}

func NewService(db *database.DB, config Config) *Service {
	return &Service{db: db, config: config}
}

func (s *Service) RegisterWorkers(workers *river.Workers) {
	river.AddWorker(workers, river.WorkFunc(s.runSendJob))
	river.AddWorker(workers, river.WorkFunc(s.sendCodeEmail))
	river.AddWorker(workers, river.WorkFunc(s.sendInvitationEmail))
}

func (s *Service) ListScans() []jobs.Scan {
	return []jobs.Scan{
		{Name: "queue_reminders", Run: s.queueReminders},
		{Name: "queue_greetings", Run: s.queueGreetings},
		{Name: "queue_message_retries", Run: s.queueRetries},
		{Name: "delete_old_phone_messages", Run: s.deleteOldPhoneMessages},
	}
}
