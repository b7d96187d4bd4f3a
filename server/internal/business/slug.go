package business

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/gosimple/slug"
	"github.com/samber/lo"
)

const (
	minSlugLength          = 3
	maxSuggestedSlugLength = 40
)

// slug.Make keeps an underscore, and splits a word at a Cyrillic soft sign.
var nameReplacer = strings.NewReplacer("_", " ", "ь", "")

// SuggestSlug returns an unused Latin slug for name, with a numeric suffix if it needs one.
func (s *Service) SuggestSlug(ctx context.Context, name string) (string, error) {
	baseSlug := buildSlug(name)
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

func buildSlug(name string) string {
	fullSlug := slug.Make(transliterateHebrew(nameReplacer.Replace(name)))
	result := strings.Trim(lo.Substring(fullSlug, 0, maxSuggestedSlugLength), "-")
	if len(result) < minSlugLength {
		return slug.Make("salon " + result)
	}
	return result
}
