// Package register records sales, deposits, refunds and punch cards, and issues their receipts.
package register

import (
	"kavua/server/internal/database"
	"kavua/server/internal/media"
)

type Service struct {
	db         *database.DB
	mediaStore *media.Store
}

func NewService(db *database.DB, mediaStore *media.Store) *Service {
	return &Service{db: db, mediaStore: mediaStore}
}
