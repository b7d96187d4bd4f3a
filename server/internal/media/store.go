// Package media stores photos, signatures and PDFs on disk, with a row for each file.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"

	"github.com/google/renameio/v2"
	"github.com/google/uuid"

	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

var ErrStorageUnavailable = apperror.New(apperror.KindUnavailable, "storage_unavailable")

// Kind decides who may read a file.
type Kind string

const (
	KindPhoto     Kind = "photo"
	KindSignature Kind = "signature"
	KindForm      Kind = "form"
	KindReceipt   Kind = "receipt"
	KindLogo      Kind = "logo"
)

// NewFile is content that the server itself has produced or re-encoded.
type NewFile struct {
	BusinessID uuid.UUID
	Kind       Kind
	// ClientID is set for a photo, a signature and a form, and nil for a receipt and a logo.
	ClientID *uuid.UUID
	Content  []byte
}

// File is an open stored file. Its reader closes Body.
type File struct {
	Body          io.ReadCloser
	ContentType   string
	ContentLength int64
}

// Store keeps each file at <directory>/<business ID>/<key>.
type Store struct {
	directory string
}

func NewStore(directory string) *Store {
	return &Store{directory: directory}
}

// SaveFile writes the file atomically and inserts its row in tx, so a committed row always has its file.
// A rollback removes the file. An unwritable directory gives ErrStorageUnavailable.
func (s *Store) SaveFile(ctx context.Context, tx *database.Tx, file NewFile) (key string, err error) {
	key = uuid.NewString()
	if err := writeFile(s.getPath(file.BusinessID, key), file.Content); err != nil {
		return "", fmt.Errorf("%w: write %s file: %w", ErrStorageUnavailable, file.Kind, err)
	}
	tx.OnRollback(func() { _ = s.removeFile(file.BusinessID, key) }) // A file without a row is never served.
	err = tx.CreateMediaFile(ctx, store.CreateMediaFileParams{
		Key: key, BusinessID: file.BusinessID, Kind: string(file.Kind), ClientID: file.ClientID,
		ContentType: http.DetectContentType(file.Content), CreatedAt: tx.Now,
	})
	if err != nil {
		return "", fmt.Errorf("create row of %s file: %w", file.Kind, err)
	}
	return key, nil
}

// OpenFile opens a file of businessID. The caller has checked that its reader may see it.
func (s *Store) OpenFile(ctx context.Context, queries *store.Queries, businessID uuid.UUID, key string) (File, error) {
	row, err := getFileRow(ctx, queries, businessID, key)
	if err != nil {
		return File{}, err
	}
	return s.openRow(row)
}

// DeleteFiles makes the files unreadable when tx commits, and then removes them from the disk. If that
// fails or the process stops first, the scan remove_deleted_media removes them.
func (s *Store) DeleteFiles(ctx context.Context, tx *database.Tx, businessID uuid.UUID, keys ...string) error {
	deletedKeys, err := tx.MarkMediaFilesDeleted(ctx, store.MarkMediaFilesDeletedParams{BusinessID: businessID, Keys: keys})
	if err != nil {
		return fmt.Errorf("mark %d files deleted: %w", len(keys), err)
	}
	tx.OnCommit(func() {
		for _, key := range deletedKeys {
			_ = s.removeFile(businessID, key) // The scan retries and reports a failure.
		}
	})
	return nil
}

func (s *Store) openRow(row store.MediaFile) (File, error) {
	file, err := os.Open(s.getPath(row.BusinessID, row.Key))
	if err != nil {
		return File{}, fmt.Errorf("%w: open file %s: %w", ErrStorageUnavailable, row.Key, err)
	}
	info, err := file.Stat()
	if err != nil {
		return File{}, errors.Join(fmt.Errorf("stat file %s: %w", row.Key, err), file.Close())
	}
	return File{Body: file, ContentType: row.ContentType, ContentLength: info.Size()}, nil
}

// removeFile succeeds if the file is already gone.
func (s *Store) removeFile(businessID uuid.UUID, key string) error {
	if err := os.Remove(s.getPath(businessID, key)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("remove file %s: %w", key, err)
	}
	return nil
}

func (s *Store) getPath(businessID uuid.UUID, key string) string {
	return filepath.Join(s.directory, businessID.String(), key)
}

func getFileRow(ctx context.Context, queries *store.Queries, businessID uuid.UUID, key string) (store.MediaFile, error) {
	row, err := queries.GetMediaFile(ctx, store.GetMediaFileParams{BusinessID: businessID, Key: key})
	if err != nil {
		return store.MediaFile{}, fmt.Errorf("get file row: %w", err)
	}
	return row, nil
}

func writeFile(path string, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	return renameio.WriteFile(path, content, 0o600, renameio.WithTempDir(filepath.Dir(path)))
}
