// Package waitlist keeps clients waiting for a slot and offers them freed time.
package waitlist

import (
	"kavua/server/internal/database"

	"kavua/server/internal/jobs"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

func (s *Service) ListScans() []jobs.Scan {
	return nil
}
