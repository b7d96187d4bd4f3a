package pdf

import (
	"cmp"
	"sort"
	"strings"
	"unicode"

	"github.com/samber/lo"
)

const (
	defaultFontSize = 10.5
	lineHeightRatio = 1.4
)

// Alignment is relative to the document's direction: the start of a Hebrew document is its right edge.
type Alignment int

const (
	AlignStart Alignment = iota
	AlignCenter
	AlignEnd
)

// Style is body text by default.
type Style struct {
	// Size is in points; zero selects the body size.
	Size      float64
	IsBold    bool
	IsMuted   bool
	Alignment Alignment
}

func (s Style) getSize() float64 {
	return cmp.Or(s.Size, defaultFontSize)
}

// wrapText breaks text into lines in logical order, and returns each line's spans in visual order.
func (d *Document) wrapText(text string, style Style, maxWidth float64) (lines [][]fontSpan) {
	for paragraph := range strings.Lines(text) {
		direction := getDirection(paragraph, d.isMirrored)
		layOutLine := func(characters []rune) []fontSpan {
			return d.splitByFont(toVisualOrder(strings.TrimSpace(string(characters)), direction), style)
		}
		remaining := []rune(strings.Join(strings.FieldsFunc(paragraph, isSeparator), " "))
		for len(remaining) > 0 {
			length := findLineLength(remaining, func(line []rune) bool { return sumWidths(layOutLine(line)) <= maxWidth })
			lines = append(lines, layOutLine(remaining[:length]))
			remaining = remaining[length:]
		}
	}
	return lines
}

// findLineLength returns how many characters go on the next line: up to the last space that fits, or
// as much of a word as fits if it is longer than a line.
func findLineLength(characters []rune, isFitting func(line []rune) bool) int {
	if isFitting(characters) {
		return len(characters)
	}
	maxLength := sort.Search(len(characters), func(index int) bool { return !isFitting(characters[:index+1]) })
	if spaceIndex := lo.LastIndexOf(characters[:maxLength], ' '); spaceIndex > 0 {
		return spaceIndex + 1
	}
	return max(maxLength, 1)
}

// isSeparator includes control characters, because the bidi library drops the text after some of them.
func isSeparator(character rune) bool {
	return unicode.IsSpace(character) || unicode.IsControl(character)
}

// drawLine draws spans in the column that begins columnOffset points from the document's start edge.
func (d *Document) drawLine(spans []fontSpan, style Style, columnOffset, columnWidth, baseline float64) {
	lineWidth := sumWidths(spans)
	indentation := (columnWidth - lineWidth) * float64(style.Alignment) / float64(AlignEnd)
	left := d.getLeft(columnOffset+indentation, lineWidth)
	color := lo.Ternary(style.IsMuted, mutedTextColor, textColor)
	for _, span := range spans {
		d.selectFont(span.font, style)
		d.canvas.SetTextColor(color.R, color.G, color.B)
		d.canvas.SetXY(left, baseline)
		d.recordError(d.canvas.Text(span.text))
		left += span.width
	}
}
