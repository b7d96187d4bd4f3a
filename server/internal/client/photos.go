package client

import (
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/idempotency"
	"kavua/server/internal/localtime"
	"kavua/server/internal/media"
)

// The longest side of each stored image, in pixels.
const (
	photoMaxSide     = 2048
	thumbnailMaxSide = 640
)

type encodedPhoto struct {
	content          []byte
	thumbnailContent []byte
}

// UploadPhoto re-encodes an uploaded image, and adds it to the client's file with a thumbnail.
func (s *Service) UploadPhoto(ctx context.Context, actor auth.Actor, params api.UploadPhotoParams, upload []byte) (api.UploadedPhoto, error) {
	encoded, err := encodePhoto(ctx, upload)
	if err != nil {
		return api.UploadedPhoto{}, err
	}
	request := idempotency.Request{Caller: actor.StaffID.String(), Key: params.IdempotencyKey, Payload: []any{params, sha256.Sum256(upload)}}
	return idempotency.RunOnce(ctx, s.db, request, func(tx *database.Tx) (api.UploadedPhoto, error) {
		if _, err := LockAccessible(ctx, tx, actor, params.ClientID); err != nil {
			return api.UploadedPhoto{}, err
		}
		return s.storePhoto(ctx, tx, actor.Business, params, encoded)
	})
}

func encodePhoto(ctx context.Context, upload []byte) (encoded encodedPhoto, err error) {
	decoded, err := media.DecodeImage(ctx, upload, photoMaxSide)
	if err != nil {
		return encoded, err
	}
	if encoded.content, err = media.EncodeJPEG(decoded); err != nil {
		return encoded, err
	}
	encoded.thumbnailContent, err = media.EncodeJPEG(media.ShrinkImage(decoded, thumbnailMaxSide))
	return encoded, err
}

func (s *Service) storePhoto(ctx context.Context, tx *database.Tx, business store.Business, params api.UploadPhotoParams, encoded encodedPhoto) (photo api.UploadedPhoto, err error) {
	saveImage := func(content []byte) (string, error) {
		return s.mediaStore.SaveFile(ctx, tx, media.NewFile{BusinessID: business.ID, Kind: media.KindPhoto, ClientID: &params.ClientID, Content: content})
	}
	if photo.FileKey, err = saveImage(encoded.content); err != nil {
		return photo, err
	}
	if photo.ThumbnailKey, err = saveImage(encoded.thumbnailContent); err != nil {
		return photo, err
	}
	takenAt := lo.Earliest(params.TakenAt, tx.Now) // The device's clock can be ahead.
	date := business.GetDate(takenAt)
	dayStart, dayEnd := localtime.GetBounds(date, date, business.Location())
	photo.ID, err = tx.CreatePhoto(ctx, store.CreatePhotoParams{
		BusinessID: business.ID, ClientID: params.ClientID, PairID: params.PairID, Kind: string(params.Kind),
		FileKey: photo.FileKey, ThumbnailKey: photo.ThumbnailKey, TakenAt: takenAt, DayStart: dayStart, DayEnd: dayEnd,
	})
	if err != nil {
		return photo, fmt.Errorf("create photo of client %s: %w", params.ClientID, err)
	}
	return photo, publishFileChange(ctx, tx, business.ID)
}

func (s *Service) ListPhotos(ctx context.Context, actor auth.Actor, clientID uuid.UUID, params api.ListPhotosParams) (api.PhotoPage, error) {
	if _, err := GetAccessible(ctx, s.db.Queries, actor, clientID); err != nil {
		return api.PhotoPage{}, err
	}
	rows, err := s.db.ListPhotos(ctx, store.ListPhotosParams{BusinessID: actor.Business.ID, ClientID: clientID, Cursor: params.Cursor, RowLimit: database.GetRowLimit(params.Limit)})
	rows, nextCursor := database.SplitPage(rows, params.Limit, func(row store.ListPhotosRow) uuid.UUID { return row.ID })
	photos := database.MapRows(rows, func(row store.ListPhotosRow) api.Photo {
		return api.Photo{
			ID: row.ID, PairID: row.PairID, Kind: api.PhotoKind(row.Kind), FileKey: row.FileKey, ThumbnailKey: row.ThumbnailKey, TakenAt: row.TakenAt.UTC(),
			Appointment: toAppointmentLabel(actor.Business, row.AppointmentID, row.AppointmentStartsAt, row.ServiceNames),
		}
	})
	return api.PhotoPage{Photos: photos, NextCursor: nextCursor}, err
}

func (s *Service) DeletePhoto(ctx context.Context, actor auth.Actor, photoID uuid.UUID) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		row, err := tx.GetPhoto(ctx, store.GetPhotoParams{BusinessID: actor.Business.ID, ID: photoID})
		if err != nil {
			return fmt.Errorf("get photo %s: %w", photoID, err)
		}
		if _, err := LockAccessible(ctx, tx, actor, row.ClientID); err != nil {
			return err
		}
		if err := tx.DeletePhoto(ctx, store.DeletePhotoParams{BusinessID: actor.Business.ID, ID: photoID}); err != nil {
			return fmt.Errorf("delete photo %s: %w", photoID, err)
		}
		if err := s.mediaStore.DeleteFiles(ctx, tx, actor.Business.ID, row.FileKey, row.ThumbnailKey); err != nil {
			return err
		}
		return publishFileChange(ctx, tx, actor.Business.ID)
	})
}
