// Package pdf typesets A4 documents of mixed Hebrew, Latin, Cyrillic and Arabic text, from top to bottom.
package pdf

import (
	"cmp"
	"fmt"
	"image/color"

	"github.com/samber/lo"
	"github.com/signintech/gopdf"

	"kavua/server/api"
)

// Lengths are in points.
const (
	pageMargin = 56.0
	columnGap  = 12.0
	ruleMargin = 8.0
)

var (
	pageSize     = *gopdf.PageSizeA4
	contentWidth = pageSize.W - 2*pageMargin

	textColor      = color.RGBA{R: 0x1F, G: 0x29, B: 0x37}
	mutedTextColor = color.RGBA{R: 0x6B, G: 0x72, B: 0x80}
	ruleColor      = color.RGBA{R: 0xD1, G: 0xD5, B: 0xDB}
)

// Document keeps its first error for Render, so its other methods return none.
type Document struct {
	canvas        gopdf.GoPdf
	isMirrored    bool
	embeddedFonts map[string]bool
	// top is where the next element begins on the current page.
	top float64
	err error
}

// Cell is one column of a row.
type Cell struct {
	Text  string
	Style Style
	// Weight is the column's share of the row's width; zero counts as 1.
	Weight float64
}

// NewDocument starts a document. A Hebrew one is mirrored: its columns run from the right.
func NewDocument(language api.Language) *Document {
	document := &Document{isMirrored: language == api.LanguageHe, embeddedFonts: map[string]bool{}}
	document.canvas.Start(gopdf.Config{PageSize: pageSize})
	document.addPage()
	return document
}

// AddText adds wrapped text across the page. Each "\n" starts a paragraph; empty text adds nothing.
func (d *Document) AddText(text string, style Style) {
	d.AddRow(Cell{Text: text, Style: style})
}

// AddRow adds cells side by side, each wrapped in its column. A long row continues on the next page.
func (d *Document) AddRow(cells ...Cell) {
	totalWeight := lo.SumBy(cells, Cell.getWeight)
	widthPerWeight := (contentWidth - columnGap*float64(len(cells)-1)) / totalWeight
	linesByCell := make([][][]fontSpan, len(cells))
	var lineCount int
	var fontSize float64
	for index, cell := range cells {
		linesByCell[index] = d.wrapText(cell.Text, cell.Style, cell.getWeight()*widthPerWeight)
		lineCount = max(lineCount, len(linesByCell[index]))
		fontSize = max(fontSize, cell.Style.getSize())
	}
	for lineIndex := range lineCount {
		d.ReserveSpace(fontSize * lineHeightRatio)
		var columnOffset float64
		for index, cell := range cells {
			columnWidth := cell.getWeight() * widthPerWeight
			if lines := linesByCell[index]; lineIndex < len(lines) {
				d.drawLine(lines[lineIndex], cell.Style, columnOffset, columnWidth, d.top+fontSize)
			}
			columnOffset += columnWidth + columnGap
		}
		d.top += fontSize * lineHeightRatio
	}
}

// AddRule adds a horizontal line with a margin above and below it.
func (d *Document) AddRule() {
	d.ReserveSpace(ruleMargin)
	d.canvas.SetStrokeColor(ruleColor.R, ruleColor.G, ruleColor.B)
	d.canvas.SetLineWidth(0.5)
	d.canvas.Line(pageMargin, d.top+ruleMargin, pageMargin+contentWidth, d.top+ruleMargin)
	d.top += 2 * ruleMargin
}

func (d *Document) AddSpace(height float64) {
	d.top += height
}

// AddImage adds a PNG or JPEG image at the start edge.
func (d *Document) AddImage(content []byte, width, height float64) {
	d.ReserveSpace(height)
	holder, err := gopdf.ImageHolderByBytes(content)
	if err == nil {
		err = d.canvas.ImageByHolder(holder, d.getLeft(0, width), d.top, &gopdf.Rect{W: width, H: height})
	}
	d.recordError(err)
	d.top += height
}

// ReserveSpace starts a new page unless height points fit on the current one.
func (d *Document) ReserveSpace(height float64) {
	if d.top+height > pageSize.H-pageMargin {
		d.addPage()
	}
}

// Render returns the finished file.
func (d *Document) Render() ([]byte, error) {
	if d.err != nil {
		return nil, fmt.Errorf("typeset PDF: %w", d.err)
	}
	return d.canvas.GetBytesPdfReturnErr()
}

func (d *Document) addPage() {
	d.canvas.AddPage()
	d.top = pageMargin
}

// getLeft returns the left edge of a box that begins startOffset points from the document's start edge.
func (d *Document) getLeft(startOffset, width float64) float64 {
	if d.isMirrored {
		return pageMargin + contentWidth - startOffset - width
	}
	return pageMargin + startOffset
}

func (d *Document) recordError(err error) {
	d.err = cmp.Or(d.err, err)
}

func (c Cell) getWeight() float64 {
	return cmp.Or(c.Weight, 1)
}
