package clientimport

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/contact"
)

const (
	maxNameLength      = 100
	israelMobilePrefix = "+9725"
)

var (
	// garbledPattern matches what Hebrew becomes in a file that was earlier saved in the wrong encoding.
	garbledPattern        = regexp.MustCompile(`\?\?|\x{FFFD}|×.×|[à-ú]{4}`)
	phoneSeparatorPattern = regexp.MustCompile(`:::|[,;/\n]`)
)

// record is one person as text, from any format.
type record struct {
	rowNumber int
	name      string
	phones    []string
	birthday  string
	note      string
}

// Row is a client to add, unless it has a SkipReason. A row with an unreadable value is skipped whole,
// so that importing the corrected file adds it.
type Row struct {
	Number        int
	Client        api.ImportedClient
	SkipReason    api.ImportSkipReason
	RejectedValue string
}

func parseRecord(source record, dates dateReader) Row {
	name := contact.CleanText(source.name)
	row := Row{Number: source.rowNumber, Client: api.ImportedClient{
		Name:     lo.Substring(name, 0, maxNameLength),
		Phone:    selectPhone(source.phones),
		Birthday: dates.parseBirthday(source.birthday),
		Note:     lo.EmptyableToPtr(strings.TrimSpace(source.note)),
	}}
	switch {
	case garbledPattern.MatchString(name):
		row.SkipReason = api.ImportSkipReasonUnreadableName
	case !strings.ContainsFunc(name, unicode.IsLetter):
		row.SkipReason = api.ImportSkipReasonMissingName
	case utf8.RuneCountInString(name) > maxNameLength:
		row.SkipReason = api.ImportSkipReasonNameTooLong
	case row.Client.Phone == nil && len(source.phones) > 0:
		row.SkipReason, row.RejectedValue = api.ImportSkipReasonInvalidPhone, source.phones[0]
	case row.Client.Birthday == nil && source.birthday != "":
		row.SkipReason, row.RejectedValue = api.ImportSkipReasonInvalidBirthday, source.birthday
	}
	return row
}

// selectPhone returns the first Israeli mobile number, which can get messages, or else the first valid one.
func selectPhone(cells []string) *string {
	var validPhones []string
	for _, cell := range cells {
		for _, text := range phoneSeparatorPattern.Split(cell, -1) {
			if phone, err := parseExportedPhone(text); err == nil {
				validPhones = append(validPhones, phone)
			}
		}
	}
	isMobile := func(phone string) bool { return strings.HasPrefix(phone, israelMobilePrefix) }
	return lo.EmptyableToPtr(lo.FindOrElse(validPhones, lo.FirstOrEmpty(validPhones), isMobile))
}

// parseExportedPhone also reads a number stored as a float, and a foreign one without its "+".
func parseExportedPhone(text string) (string, error) {
	text = strings.TrimSuffix(strings.TrimSpace(text), ".0")
	phone, err := contact.ParsePhone("phone", text)
	// With ten digits or fewer, it is more likely a mistyped Israeli number.
	if digitCount := lo.CountBy([]rune(text), unicode.IsDigit); err != nil && digitCount > 10 {
		return contact.ParsePhone("phone", "+"+text)
	}
	return phone, err
}
