package pdf

import (
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kavua/server/api"
)

// listDrawnLines returns the lines of text with their characters in the order drawn, from the left.
func listDrawnLines(language api.Language, text string, maxWidth float64) []string {
	return lo.Map(NewDocument(language).wrapText(text, Style{}, maxWidth), func(spans []fontSpan, _ int) string {
		return strings.Join(lo.Map(spans, func(span fontSpan, _ int) string { return span.text }), "")
	})
}

// reverseText returns right-to-left text as it is drawn from the left.
func reverseText(text string) string {
	characters := []rune(text)
	slices.Reverse(characters)
	return string(characters)
}

func TestWrapTextDrawsMixedTextInVisualOrder(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		language           api.Language
		text, expectedText string
	}{
		"leading number":           {api.LanguageHe, "12 טיפולים", reverseText("טיפולים") + " 12"},
		"amount":                   {api.LanguageHe, "שולם ₪180", "₪180 " + reverseText("שולם")},
		"phone":                    {api.LanguageHe, "טלפון 050-234-5678", "050-234-5678 " + reverseText("טלפון")},
		"Latin text in brackets":   {api.LanguageHe, "צבע (Wella Koleston)", "(Wella Koleston) " + reverseText("צבע")},
		"leading Latin word":       {api.LanguageHe, "PPD בלבד", reverseText("בלבד") + " PPD"},
		"lone international phone": {api.LanguageHe, "+1 212 555 0100", "+1 212 555 0100"},
		"isolated amount":          {api.LanguageHe, "הנחה \u2066-₪20\u2069", "-₪20 " + reverseText("הנחה")},
		"number after Hebrew":      {api.LanguageEn, "At הרצל 12 in Haifa", "At 12 " + reverseText("הרצל") + " in Haifa"},
		"control character":        {api.LanguageEn, "first\x1csecond!", "first second!"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, []string{testCase.expectedText}, listDrawnLines(testCase.language, testCase.text, contentWidth))
		})
	}
}

func TestWrapTextStartsHebrewParagraphOnFirstLine(t *testing.T) {
	t.Parallel()

	lines := listDrawnLines(api.LanguageHe, "ראשון שני שלישי רביעי", 60)

	assert.Equal(t, []string{reverseText("ראשון שני"), reverseText("שלישי רביעי")}, lines)
}

func TestWrapTextBreaksWordLongerThanLine(t *testing.T) {
	t.Parallel()

	lines := listDrawnLines(api.LanguageEn, "0123456789", 25)

	assert.Equal(t, []string{"0123", "4567", "89"}, lines)
}

func TestWrapTextJoinsArabicLetters(t *testing.T) {
	t.Parallel()

	lines := listDrawnLines(api.LanguageHe, "ليلى", contentWidth)

	// From the left: final alef maksura, medial lam, medial yeh, initial lam.
	assert.Equal(t, []string{"\ufef0\ufee0\ufef4\ufedf"}, lines)
}

func TestWrapTextFindsGlyphForEveryScript(t *testing.T) {
	t.Parallel()
	document := NewDocument(api.LanguageHe)

	spans := document.wrapText("Ольга ليلى נועה Noa ₪180", Style{IsBold: true}, contentWidth)[0]

	for _, span := range spans {
		document.selectFont(span.font, Style{})
		for _, character := range span.text {
			assert.True(t, lo.Must(document.canvas.IsCurrFontContainGlyph(character)), "%s lacks %U", span.font, character)
		}
	}
}

func TestAddTextContinuesOnNextPage(t *testing.T) {
	t.Parallel()
	document := NewDocument(api.LanguageEn)

	document.AddText(strings.Repeat("A line\n", 60), Style{})

	assert.Equal(t, 2, document.canvas.GetNumberOfPages())
}

func TestHebrewDocumentStartsAtRightMargin(t *testing.T) {
	t.Parallel()
	const width = 100

	left := NewDocument(api.LanguageHe).getLeft(0, width)

	assert.InDelta(t, pageSize.W-pageMargin, left+width, 0.001)
}

func TestRenderReportsUnreadableImage(t *testing.T) {
	t.Parallel()
	document := NewDocument(api.LanguageEn)
	document.AddImage([]byte("not an image"), 10, 10)

	_, err := document.Render()

	require.ErrorContains(t, err, "typeset PDF")
}
