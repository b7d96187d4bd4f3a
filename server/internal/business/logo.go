package business

import (
	"context"
	"fmt"
	"image/color"

	"github.com/google/uuid"
	"github.com/kovidgoyal/imaging"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/media"
)

const maxLogoSide = 512

// ReplaceLogo stores content centered on a white square, so that a round frame shows a wide logo whole.
func (s *Service) ReplaceLogo(ctx context.Context, actor auth.Actor, content []byte) (api.Business, error) {
	logo, err := media.DecodeImage(ctx, content, maxLogoSide)
	if err != nil {
		return api.Business{}, err
	}
	side := max(logo.Bounds().Dx(), logo.Bounds().Dy())
	encodedLogo, err := media.EncodeJPEG(imaging.PasteCenter(imaging.New(side, side, color.White), logo))
	if err != nil {
		return api.Business{}, err
	}
	return s.applyUpdate(ctx, func(tx *database.Tx) (store.Business, error) {
		return s.setLogo(ctx, tx, actor.Business.ID, encodedLogo)
	})
}

func (s *Service) DeleteLogo(ctx context.Context, actor auth.Actor) (api.Business, error) {
	return s.applyUpdate(ctx, func(tx *database.Tx) (store.Business, error) {
		return s.setLogo(ctx, tx, actor.Business.ID, nil)
	})
}

// OpenLogo returns apperror.ErrNotFound if the business has no logo.
func (s *Service) OpenLogo(ctx context.Context, slug string) (media.File, error) {
	row, err := s.db.GetBusinessBySlug(ctx, slug)
	if err != nil {
		return media.File{}, fmt.Errorf("get business by slug: %w", err)
	}
	if row.LogoKey == nil {
		return media.File{}, apperror.ErrNotFound
	}
	return s.mediaStore.OpenFile(ctx, s.db.Queries, row.ID, *row.LogoKey)
}

// setLogo deletes the current logo's file and stores content in its place, or nothing if content is nil.
func (s *Service) setLogo(ctx context.Context, tx *database.Tx, businessID uuid.UUID, content []byte) (store.Business, error) {
	previousKey, err := tx.GetLogoKeyForUpdate(ctx, businessID)
	if err != nil {
		return store.Business{}, fmt.Errorf("lock business %s: %w", businessID, err)
	}
	if previousKey != nil {
		if err := s.mediaStore.DeleteFiles(ctx, tx, businessID, *previousKey); err != nil {
			return store.Business{}, err
		}
	}
	params := store.UpdateLogoKeyParams{ID: businessID}
	if content != nil {
		key, err := s.mediaStore.SaveFile(ctx, tx, media.NewFile{BusinessID: businessID, Kind: media.KindLogo, Content: content})
		if err != nil {
			return store.Business{}, err
		}
		params.LogoKey = &key
	}
	return tx.UpdateLogoKey(ctx, params)
}
