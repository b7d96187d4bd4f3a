package media

import (
	"context"
	"errors"

	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/jobs"
)

type Service struct {
	db    *database.DB
	store *Store
}

func NewService(db *database.DB, store *Store) *Service {
	return &Service{db: db, store: store}
}

func (s *Service) ListScans() []jobs.Scan {
	return []jobs.Scan{{Name: "remove_deleted_media", Run: s.removeDeletedFiles}}
}

// removeDeletedFiles drops the row of each deleted file once the file is gone from the disk.
func (s *Service) removeDeletedFiles(ctx context.Context) error {
	rows, err := s.db.ListDeletedMediaFiles(ctx)
	for _, row := range rows {
		removeErr := s.store.removeFile(row.BusinessID, row.Key)
		if removeErr == nil {
			removeErr = s.db.DeleteMediaFile(ctx, store.DeleteMediaFileParams(row))
		}
		err = errors.Join(err, removeErr)
	}
	return err
}
