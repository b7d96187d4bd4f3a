package clientimport

import (
	"encoding/csv"
	"errors"
	"io"
	"math"
	"strings"

	"github.com/samber/lo"

	"kavua/server/internal/apperror"
)

var (
	ErrUnclosedQuote = apperror.New(apperror.KindInvalid, "import_unclosed_quote")

	separators = []rune{',', ';', '\t', '|'}
)

// readCSVRows uses the separator under which the first rows show the most recognizable columns.
func readCSVRows(content []byte) ([]tableRow, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, err
	}
	scoreSeparator := func(separator rune) int {
		firstRows, _ := splitCSV(text, separator, headerSearchRows)
		return countRecognizedColumns(firstRows)
	}
	separator := lo.MaxBy(separators, func(candidate, best rune) bool { return scoreSeparator(candidate) > scoreSeparator(best) })
	return splitCSV(text, separator, math.MaxInt)
}

func splitCSV(text string, separator rune, rowLimit int) ([]tableRow, error) {
	reader := csv.NewReader(strings.NewReader(text))
	// Hebrew abbreviations such as ד"ר put a quote inside an unquoted cell.
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes, reader.TrimLeadingSpace = separator, -1, true, separator != '\t'

	var rows []tableRow
	// continuationLines counts the line breaks inside cells, which a spreadsheet does not number.
	continuationLines := 0
	for len(rows) < rowLimit {
		startOffset := reader.InputOffset()
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return rows, ErrUnreadable
		}
		line, _ := reader.FieldPos(0)
		rowNumber := line - continuationLines
		rowText := strings.Trim(text[startOffset:reader.InputOffset()], "\n")
		lineBreaks := strings.Count(rowText, "\n")
		if lineBreaks > 0 && hasUnclosedQuote(rowText, separator) {
			return rows, ErrUnclosedQuote.WithData(apperror.Data{"Row": rowNumber})
		}
		continuationLines += lineBreaks
		if rows, err = appendRow(rows, rowNumber, cells); err != nil {
			return rows, err
		}
	}
	return rows, nil
}

// hasUnclosedQuote finds the quoted cell that LazyQuotes extends over the rows after it.
func hasUnclosedQuote(rowText string, separator rune) bool {
	reader := csv.NewReader(strings.NewReader(rowText))
	reader.Comma, reader.TrimLeadingSpace = separator, separator != '\t'
	_, err := reader.Read()
	return errors.Is(err, csv.ErrQuote)
}
