// Package clientmerge merges duplicate clients and blocks clients from online booking.
package clientmerge

import (
	"kavua/server/internal/database"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
