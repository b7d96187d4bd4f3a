// Package clientimport reads clients from the files that other systems export.
package clientimport

import (
	"kavua/server/internal/database"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}
