// Package form manages the health declaration's questions and its signed copies.
package form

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
