package clientimport

import (
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"kavua/server/api"
)

// knownHeaders lists each header as normalizeHeader leaves it: "Phone 1 - Value" is "phonevalue".
var knownHeaders = map[api.ImportField][]string{
	api.ImportFieldName: {
		"name", "fullname", "client", "clientname", "customer", "customername", "contactname", "displayname",
		"שם", "שםמלא", "שםלקוח", "שםהלקוח", "שםלקוחה", "שםהלקוחה", "לקוח", "לקוחה",
	},
	api.ImportFieldFirstName: {"firstname", "first", "givenname", "middlename", "additionalname", "שםפרטי", "פרטי"},
	api.ImportFieldLastName:  {"lastname", "last", "surname", "familyname", "שםמשפחה", "משפחה"},
	api.ImportFieldPhone: {
		"phone", "phonenumber", "phoneno", "phonevalue", "telephone", "tel", "mobile", "mobilenumber", "mobileno", "mobilephone",
		"cell", "cellphone", "homephone", "primaryphone", "whatsapp",
		"טלפון", "טל", "נייד", "טלפוןנייד", "מספרטלפון", "מסטלפון", "מספרנייד", "מסנייד", "סלולרי", "פלאפון", "וואטסאפ",
	},
	api.ImportFieldBirthday: {"birthday", "birthdate", "dateofbirth", "dob", "תאריךלידה", "תלידה", "יוםהולדת", "יומולדת"},
	api.ImportFieldNote:     {"note", "notes", "memo", "comment", "comments", "staffalert", "הערה", "הערות"},
}

func normalizeHeader(header string) string {
	return strings.Map(func(character rune) rune {
		return lo.Ternary(unicode.IsLetter(character), unicode.ToLower(character), -1)
	}, header)
}

func recognizeHeader(header string) api.ImportField {
	normalized := normalizeHeader(header)
	for field, headers := range knownHeaders {
		if slices.Contains(headers, normalized) {
			return field
		}
	}
	return api.ImportFieldIgnored
}

// countKnownHeaders returns 0 for a row with a phone: there, "Mobile" is a value and not a header.
func countKnownHeaders(row tableRow) int {
	if slices.ContainsFunc(row.cells, isPhone) {
		return 0
	}
	return lo.CountBy(row.cells, func(cell string) bool { return recognizeHeader(cell) != api.ImportFieldIgnored })
}

func countRecognizedColumns(rows []tableRow) int {
	columns := recognizeColumns(splitHeader(lo.Slice(rows, 0, headerSearchRows)))
	return lo.CountBy(columns, func(column api.ImportColumn) bool { return column.Field != api.ImportFieldIgnored })
}

// recognizeColumns goes by the header, then finds a still missing name or phone column by its first value.
func recognizeColumns(header tableRow, dataRows []tableRow) []api.ImportColumn {
	columnCount := lo.Reduce(dataRows, func(count int, row tableRow, _ int) int { return max(count, len(row.cells)) }, len(header.cells))
	columns := lo.Times(columnCount, func(index int) api.ImportColumn {
		sampleRow, _ := lo.Find(dataRows, func(row tableRow) bool { return row.getCell(index) != "" })
		return api.ImportColumn{Header: header.getCell(index), Sample: sampleRow.getCell(index), Field: recognizeHeader(header.getCell(index))}
	})
	if !hasField(columns, api.ImportFieldPhone) {
		assignFirstMatch(columns, api.ImportFieldPhone, func(index int) bool {
			return slices.ContainsFunc(lo.Slice(dataRows, 0, headerSearchRows), func(row tableRow) bool { return isPhone(row.getCell(index)) })
		})
	}
	if !hasField(columns, api.ImportFieldName) && !hasField(columns, api.ImportFieldFirstName) {
		assignFirstMatch(columns, api.ImportFieldName, func(index int) bool {
			return columns[index].Field == api.ImportFieldIgnored && strings.ContainsFunc(columns[index].Sample, unicode.IsLetter)
		})
	}
	// Beside "Surname" alone, "Name" is the first name.
	if hasField(columns, api.ImportFieldLastName) && !hasField(columns, api.ImportFieldFirstName) {
		assignFirstMatch(columns, api.ImportFieldFirstName, func(index int) bool { return columns[index].Field == api.ImportFieldName })
	}
	return columns
}

func hasField(columns []api.ImportColumn, field api.ImportField) bool {
	return slices.ContainsFunc(columns, func(column api.ImportColumn) bool { return column.Field == field })
}

func assignFirstMatch(columns []api.ImportColumn, field api.ImportField, isMatch func(index int) bool) {
	if index, ok := lo.Find(lo.Range(len(columns)), isMatch); ok {
		columns[index].Field = field
	}
}

func isPhone(cell string) bool {
	return !strings.ContainsFunc(cell, unicode.IsLetter) && selectPhone([]string{cell}) != nil
}
