// Package report sums revenue, appointments and clients over a date range.
package report

import (
	"kavua/server/internal/database"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
