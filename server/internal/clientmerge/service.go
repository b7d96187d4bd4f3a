// Package clientmerge merges duplicate clients.
package clientmerge

import "kavua/server/internal/database"

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
