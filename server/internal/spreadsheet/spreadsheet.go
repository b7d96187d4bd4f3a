// Package spreadsheet writes XLSX files. A string is always stored as text, never as a formula.
package spreadsheet

import (
	"bytes"
	"errors"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/xuri/excelize/v2"

	"kavua/server/api"
	"kavua/server/internal/i18n"
)

const (
	sheetName   = "Sheet1"
	columnWidth = 18
)

// Agorot is a cell that shows an amount in shekels.
type Agorot int

// Table is one sheet. A cell is a string, int, Agorot, civil.Date or nil.
type Table struct {
	Language api.Language
	// HeaderIDs holds the message ID of each column's title.
	HeaderIDs []string
	Rows      [][]any
}

type styleIDs struct{ header, money, date int }

// EncodeXLSX returns table as a workbook, right-to-left in Hebrew.
func EncodeXLSX(table Table) (*bytes.Buffer, error) {
	file := excelize.NewFile()
	defer file.Close()
	if err := writeSheet(file, table); err != nil {
		return nil, fmt.Errorf("write sheet: %w", err)
	}
	return file.WriteToBuffer()
}

func writeSheet(file *excelize.File, table Table) error {
	styles, err := createStyles(file)
	if err != nil {
		return err
	}
	if err := file.SetSheetView(sheetName, 0, &excelize.ViewOptions{RightToLeft: new(table.Language == api.LanguageHe)}); err != nil {
		return err
	}
	writer, err := file.NewStreamWriter(sheetName)
	if err != nil {
		return err
	}
	if err := writer.SetColWidth(1, len(table.HeaderIDs), columnWidth); err != nil {
		return err
	}
	header := make([]any, len(table.HeaderIDs))
	for index, messageID := range table.HeaderIDs {
		header[index] = excelize.Cell{StyleID: styles.header, Value: i18n.Translate(table.Language, messageID, nil)}
	}
	for rowIndex, row := range append([][]any{header}, table.Rows...) {
		cells := make([]any, len(row))
		for index, value := range row {
			cells[index] = styles.toCell(value)
		}
		if err := writer.SetRow(fmt.Sprintf("A%d", rowIndex+1), cells); err != nil {
			return err
		}
	}
	return writer.Flush()
}

func createStyles(file *excelize.File) (styleIDs, error) {
	header, headerError := file.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	money, moneyError := file.NewStyle(&excelize.Style{CustomNumFmt: new("#,##0.00")})
	date, dateError := file.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd")})
	return styleIDs{header: header, money: money, date: date}, errors.Join(headerError, moneyError, dateError)
}

func (s styleIDs) toCell(value any) any {
	switch value := value.(type) {
	case Agorot:
		return excelize.Cell{StyleID: s.money, Value: float64(value) / 100}
	case civil.Date:
		return excelize.Cell{StyleID: s.date, Value: value.In(time.UTC)}
	default:
		return value
	}
}
