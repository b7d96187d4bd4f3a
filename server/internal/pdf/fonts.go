package pdf

import (
	"sync"

	"codeberg.org/go-fonts/dejavu/dejavusans"
	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"github.com/samber/lo"
	"github.com/signintech/gopdf"
)

const (
	regularFont = "LiberationSans"
	boldFont    = "LiberationSans-Bold"
	// fallbackFont has the Arabic letters and the symbols that Liberation Sans lacks.
	fallbackFont = "DejaVuSans"
)

var loadFonts = sync.OnceValue(func() *gopdf.FontContainer {
	// By default gopdf prints a space for a missing glyph, which hides that text was lost.
	option := gopdf.TtfOption{OnGlyphNotFoundSubstitute: func(rune) rune { return '□' }}
	fonts := &gopdf.FontContainer{}
	lo.Must0(fonts.AddTTFFontDataWithOption(regularFont, liberationsansregular.TTF, option))
	lo.Must0(fonts.AddTTFFontDataWithOption(boldFont, liberationsansbold.TTF, option))
	lo.Must0(fonts.AddTTFFontDataWithOption(fallbackFont, dejavusans.TTF, option))
	return fonts
})

// fontSpan is a part of a line that one font draws.
type fontSpan struct {
	font  string
	text  string
	width float64
}

// splitByFont splits text, which is in visual order, into measured spans.
func (d *Document) splitByFont(text string, style Style) []fontSpan {
	primaryFont := lo.Ternary(style.IsBold, boldFont, regularFont)
	d.selectFont(primaryFont, style)
	var spans []fontSpan
	for _, character := range text {
		hasGlyph, err := d.canvas.IsCurrFontContainGlyph(character)
		d.recordError(err)
		font := lo.Ternary(hasGlyph, primaryFont, fallbackFont)
		if len(spans) == 0 || spans[len(spans)-1].font != font {
			spans = append(spans, fontSpan{font: font})
		}
		spans[len(spans)-1].text += string(character)
	}
	for index, span := range spans {
		d.selectFont(span.font, style)
		width, err := d.canvas.MeasureTextWidth(span.text)
		d.recordError(err)
		spans[index].width = width
	}
	return spans
}

// selectFont embeds a font on its first use.
func (d *Document) selectFont(font string, style Style) {
	if !d.embeddedFonts[font] {
		d.recordError(d.canvas.AddTTFFontFromFontContainer(font, loadFonts()))
		d.embeddedFonts[font] = true
	}
	d.recordError(d.canvas.SetFont(font, "", style.getSize()))
}

func sumWidths(spans []fontSpan) float64 {
	return lo.SumBy(spans, func(span fontSpan) float64 { return span.width })
}
