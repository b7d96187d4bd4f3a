// Package export writes clients and appointments to spreadsheets.
package export

import (
	"kavua/server/internal/database"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
