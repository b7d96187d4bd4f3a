package business

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/gosimple/slug"
	"github.com/samber/lo"

	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
)

const (
	minSlugLength          = 3
	maxSuggestedSlugLength = 40
)

// SuggestSlug returns an unused Latin slug for name, with a numeric suffix if it needs one.
func (s *Service) SuggestSlug(ctx context.Context, name string) (string, error) {
	baseSlug := strings.Trim(lo.Substring(slug.Make(strings.ReplaceAll(name, "_", " ")), 0, maxSuggestedSlugLength), "-")
	if len(baseSlug) < minSlugLength {
		baseSlug = slug.Make("salon " + baseSlug)
	}
	usedSlugs, err := s.db.ListSlugsWithPrefix(ctx, baseSlug)
	if err != nil {
		return "", fmt.Errorf("list slugs with prefix %q: %w", baseSlug, err)
	}
	candidate := baseSlug
	for suffix := 2; slices.Contains(usedSlugs, candidate); suffix++ {
		candidate = fmt.Sprintf("%s-%d", baseSlug, suffix)
	}
	return candidate, nil
}

func mapSlugError(fieldPrefix string, err error) error {
	if database.IsUniqueViolation(err) {
		return apperror.NewFieldError(fieldPrefix+"slug", "slug_taken", nil)
	}
	return err
}
