package business

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestBuildSlugSpellsNamePronounceably(t *testing.T) {
	t.Parallel()
	expectedSlugsByName := map[string]string{
		"סטודיו דנה":           "studio-dana",
		"המספרה של מיכל":       "salon-michal",
		"שירה עיצוב שיער":      "shira-hair",
		"נועה - גבות וריסים":   "noa-brows-lashes",
		"ליאור ביטון Barber":   "lior-biton-barber",
		"אורית קוסמטיקה":       "orit-cosmetics",
		"תָּמָר ציפורניים":     "tamar-nails",
		"Ольга Nails":          "olga-nails",
		"Dana's Hair & Beauty": "danas-hair-and-beauty",
		"של":                   "salon",
	}

	for name, expectedSlug := range expectedSlugsByName {
		assert.Equal(t, expectedSlug, buildSlug(name))
	}
}
