package media

import (
	"context"
	"errors"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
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

// GetFile opens a file of the actor's business, under the access rule of the client or payment that owns it.
func (s *Service) GetFile(ctx context.Context, actor auth.Actor, key string) (File, error) {
	row, err := getFileRow(ctx, s.db.Queries, actor.Business.ID, key)
	if err != nil {
		return File{}, err
	}
	if Kind(row.Kind) == KindReceipt && !actor.HasPermission(api.PermissionRegister) {
		return File{}, apperror.ErrForbidden
	}
	if row.ClientID != nil {
		if err := actor.CheckClientAccess(ctx, s.db.Queries, *row.ClientID); err != nil {
			return File{}, err
		}
	}
	return s.store.openRow(row)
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
