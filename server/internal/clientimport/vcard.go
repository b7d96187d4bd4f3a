package clientimport

import (
	"cmp"
	"errors"
	"io"
	"mime/quotedprintable"
	"regexp"
	"strings"

	"github.com/emersion/go-vcard"
	"github.com/samber/lo"
)

var (
	// quotedPrintablePattern matches a property and its value, which a trailing "=" continues on the next line.
	quotedPrintablePattern = regexp.MustCompile(`(?im)^([\w.-]+);[^:\n]*QUOTED-PRINTABLE[^:\n]*:((?:.*=\n)*.*)`)
	parametersPattern      = regexp.MustCompile(`(?m)^([\w.-]+);[^:\n]*:`)
)

func readVCards(content []byte) ([]record, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, err
	}
	decoder := vcard.NewDecoder(strings.NewReader(upgradeVersion2(text) + "\n"))
	var records []record
	for {
		card, err := decoder.Decode()
		if errors.Is(err, io.EOF) {
			return records, nil
		}
		if err != nil {
			return nil, ErrUnreadable
		}
		name := lo.FromPtr(card.Name())
		records = append(records, record{
			rowNumber: len(records) + 1,
			name:      cmp.Or(card.Value(vcard.FieldFormattedName), name.GivenName+" "+name.FamilyName),
			phones:    lo.Compact(card.Values(vcard.FieldTelephone)),
			birthday:  card.Value(vcard.FieldBirthday),
			note:      card.Value(vcard.FieldNote),
		})
	}
}

// upgradeVersion2 removes the two features of vCard 2.1, which Android exports, that go-vcard misreads:
// quoted-printable values, and parameters without a name such as "TEL;CELL".
func upgradeVersion2(text string) string {
	text = quotedPrintablePattern.ReplaceAllStringFunc(text, func(property string) string {
		match := quotedPrintablePattern.FindStringSubmatch(property)
		value, err := io.ReadAll(quotedprintable.NewReader(strings.NewReader(match[2])))
		decodedValue, decodingError := decodeText(value)
		if err != nil || decodingError != nil {
			decodedValue = "\uFFFD" // As a name, this makes the row skipped as unreadable.
		}
		return match[1] + ":" + strings.ReplaceAll(decodedValue, "\n", `\n`)
	})
	return parametersPattern.ReplaceAllString(text, "$1:")
}
