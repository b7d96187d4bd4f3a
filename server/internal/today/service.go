// Package today gathers what the Today screen shows.
package today

import (
	"kavua/server/internal/database"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
