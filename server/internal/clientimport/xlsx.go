package clientimport

import (
	"bytes"
	"regexp"
	"strconv"
	"time"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"
)

const (
	maxUnzippedBytes = 200 << 20
	// Dates from 1906 to 2064 have serial numbers in this range. A lower number is more likely a year.
	minDateSerial = 2200
	maxDateSerial = 60_000
)

var numberPattern = regexp.MustCompile(`^[1-9]\d*(\.\d+)?([eE]\+?\d{1,2})?$`)

// readXLSXRows reads the first of the sheets with the most recognizable columns.
func readXLSXRows(content []byte) ([]tableRow, error) {
	file, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, ErrUnreadable
	}
	defer file.Close()
	sheets, err := lo.MapErr(file.GetSheetList(), func(sheetName string, _ int) ([]tableRow, error) { return readSheet(file, sheetName) })
	return lo.MaxBy(sheets, func(candidate, best []tableRow) bool {
		return countRecognizedColumns(candidate) > countRecognizedColumns(best)
	}), err
}

func readSheet(file *excelize.File, sheetName string) ([]tableRow, error) {
	properties, err := file.GetWorkbookProps()
	if err != nil {
		return nil, ErrUnreadable
	}
	iterator, err := file.Rows(sheetName)
	if err != nil {
		return nil, ErrUnreadable
	}
	defer iterator.Close()

	var rows []tableRow
	for rowNumber := 1; iterator.Next(); rowNumber++ {
		// Formatted values lose digits of a phone and the century of a date.
		cells, err := iterator.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return nil, ErrUnreadable
		}
		if rows, err = appendRow(rows, rowNumber, lo.Map(cells, expandNumber)); err != nil {
			return nil, err
		}
	}
	for index := range rows {
		rows[index].uses1904Dates = lo.FromPtr(properties.Date1904)
	}
	return rows, nil
}

// expandNumber rewrites 9.72502345678E11 as 972502345678.
func expandNumber(cell string, _ int) string {
	if match := numberPattern.FindStringSubmatch(cell); match == nil || match[2] == "" {
		return cell
	}
	return strconv.FormatFloat(lo.Must(strconv.ParseFloat(cell, 64)), 'f', -1, 64)
}

// expandDateSerial rewrites a spreadsheet's day number as an ISO date, and returns other text unchanged.
func expandDateSerial(cell string, uses1904Dates bool) string {
	serial, err := strconv.ParseFloat(cell, 64)
	if isDateSerial := err == nil && serial >= minDateSerial && serial <= maxDateSerial; !isDateSerial {
		return cell
	}
	return lo.Must(excelize.ExcelDateToTime(serial, uses1904Dates)).Format(time.DateOnly)
}
