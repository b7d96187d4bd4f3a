package clientimport

import (
	"cmp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"kavua/server/api"
)

const (
	// headerSearchRows is how many non-empty rows, titles among them, are searched for the header.
	headerSearchRows = 20
	maxColumnCount   = 200
)

// emptyMarkers are what exports write in an empty cell, besides dashes.
var emptyMarkers = []string{"n/a", "#n/a", "null", "none", "nan"}

// tableRow is a non-empty row of a CSV file or a sheet.
type tableRow struct {
	number        int
	cells         []string
	uses1904Dates bool
}

func (r tableRow) getCell(index int) string {
	return lo.NthOrEmpty(r.cells, index)
}

// appendRow trims the cells and drops a row without any value.
func appendRow(rows []tableRow, number int, cells []string) ([]tableRow, error) {
	cells = lo.DropRightWhile(lo.Map(lo.Slice(cells, 0, maxColumnCount), cleanCell), lo.IsEmpty)
	if len(cells) == 0 {
		return rows, nil
	}
	if len(rows) >= maxRowCount+headerSearchRows {
		return rows, ErrTooManyRows
	}
	return append(rows, tableRow{number: number, cells: cells}), nil
}

func cleanCell(cell string, _ int) string {
	cell = strings.TrimSpace(cell)
	if strings.Trim(cell, "-–—") == "" || slices.Contains(emptyMarkers, strings.ToLower(cell)) {
		return ""
	}
	return cell
}

// mapTable returns the columns and the records below the header. fields overrides the recognized ones.
func mapTable(rows []tableRow, fields []api.ImportField) ([]api.ImportColumn, []record) {
	header, dataRows := splitHeader(rows)
	columns := recognizeColumns(header, dataRows)
	if fields != nil {
		for index := range columns {
			columns[index].Field = lo.NthOr(fields, index, api.ImportFieldIgnored)
		}
	}
	return columns, lo.Map(dataRows, func(row tableRow, _ int) record { return toRecord(row, columns) })
}

// splitHeader takes the first row with the most known headers. A file without one gets an empty header.
func splitHeader(rows []tableRow) (header tableRow, dataRows []tableRow) {
	header, headerIndex := lo.MaxIndexBy(lo.Slice(rows, 0, headerSearchRows), func(candidate, best tableRow) bool {
		return countKnownHeaders(candidate) > countKnownHeaders(best)
	})
	if countKnownHeaders(header) == 0 {
		return tableRow{}, rows
	}
	// Joined or paginated exports repeat the header.
	return header, lo.Reject(rows[headerIndex+1:], func(row tableRow, _ int) bool { return slices.Equal(row.cells, header.cells) })
}

func toRecord(row tableRow, columns []api.ImportColumn) record {
	valuesByField := map[api.ImportField][]string{}
	for index, cell := range row.cells {
		if field := columns[index].Field; cell != "" && field != api.ImportFieldIgnored {
			valuesByField[field] = append(valuesByField[field], cell)
		}
	}
	nameParts := slices.Concat(valuesByField[api.ImportFieldFirstName], valuesByField[api.ImportFieldLastName])
	return record{
		rowNumber: row.number,
		name:      cmp.Or(lo.FirstOrEmpty(valuesByField[api.ImportFieldName]), strings.Join(nameParts, " ")),
		phones:    valuesByField[api.ImportFieldPhone],
		birthday:  expandDateSerial(lo.FirstOrEmpty(valuesByField[api.ImportFieldBirthday]), row.uses1904Dates),
		note:      strings.Join(valuesByField[api.ImportFieldNote], "\n"),
	}
}
