package clientimport

import (
	"bytes"
	"cmp"
	"path"
	"strings"
	"unicode/utf8"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"kavua/server/api"
	"kavua/server/internal/apperror"
)

const maxRowCount = 50_000

var (
	ErrNotUTF8     = apperror.New(apperror.KindInvalid, "import_not_utf8")
	ErrUnreadable  = apperror.New(apperror.KindInvalid, "import_unreadable")
	ErrEmpty       = apperror.New(apperror.KindInvalid, "import_empty")
	ErrTooManyRows = apperror.New(apperror.KindInvalid, "import_too_many_rows")

	newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// File is an upload, with the user's corrections to how it is read.
type File struct {
	Name    string
	Content []byte
	// Fields, if not nil, replaces the recognized field of each column.
	Fields    []api.ImportField
	DateOrder *api.DateOrder
}

type ParsedFile struct {
	Columns []api.ImportColumn
	Rows    []Row
	// AmbiguousDate is set if the birthdays in Rows depend on File.DateOrder.
	AmbiguousDate *string
}

// ParseFile reads a CSV, XLSX or vCard file. today resolves two-digit years and rejects future birthdays.
func ParseFile(file File, today civil.Date) (ParsedFile, error) {
	columns, records, err := readRecords(file)
	switch {
	case err != nil:
		return ParsedFile{}, err
	case len(records) == 0:
		return ParsedFile{}, ErrEmpty
	case len(records) > maxRowCount:
		return ParsedFile{}, ErrTooManyRows
	}
	inferredOrder, ambiguousDate := inferDateOrder(records)
	dates := dateReader{today: today, order: cmp.Or(inferredOrder, lo.FromPtr(file.DateOrder))}
	parsed := ParsedFile{Columns: columns, AmbiguousDate: ambiguousDate}
	parsed.Rows = lo.Map(records, func(source record, _ int) Row { return parseRecord(source, dates) })
	return parsed, nil
}

func readRecords(file File) ([]api.ImportColumn, []record, error) {
	readRows := readCSVRows
	switch strings.ToLower(path.Ext(file.Name)) {
	case ".vcf", ".vcard":
		records, err := readVCards(file.Content)
		return []api.ImportColumn{}, records, err
	case ".xlsx":
		readRows = readXLSXRows
	case ".xls", ".ods", ".numbers", ".pdf":
		return nil, nil, ErrUnreadable
	}
	rows, err := readRows(file.Content)
	if err != nil {
		return nil, nil, err
	}
	columns, records := mapTable(rows, file.Fields)
	return columns, records, nil
}

// decodeText accepts UTF-8, and UTF-16 with a byte order mark. It guesses no other encoding.
func decodeText(content []byte) (string, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil || !utf8.Valid(decoded) || bytes.ContainsRune(decoded, 0) {
		return "", ErrNotUTF8
	}
	return newlineReplacer.Replace(string(decoded)), nil
}
