// Package media stores photos, signatures and PDFs on disk, with a row for each file.
package media

import (
	"kavua/server/internal/database"
	"kavua/server/internal/jobs"
)

type Store struct {
	directory string
}

func NewStore(directory string) *Store {
	return &Store{directory: directory}
}

type Service struct {
	db    *database.DB
	store *Store
}

func NewService(db *database.DB, store *Store) *Service {
	return &Service{db: db, store: store}
}

func (s *Service) ListScans() []jobs.Scan {
	return nil
}
