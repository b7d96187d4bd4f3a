package clientimport

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/contact"
	"kavua/server/internal/localtime"
)

const (
	// unknownYear stands in for a missing year. It is a leap year, and earlier than any client's.
	unknownYear = 1904
	// appleUnknownYear is what Apple's contacts write for a missing year.
	appleUnknownYear = 1604
)

var (
	timeSuffixPattern = regexp.MustCompile(`[T ,]+\d{1,2}:\d\d.*$`)
	isoPattern        = regexp.MustCompile(`^(\d{4}|-)[-/.](\d{1,2})[-/.](\d{1,2})$`)
	compactPattern    = regexp.MustCompile(`^(\d{4}|--)(\d\d)(\d\d)$`)
	// yearLastPattern has its day and month in either order.
	yearLastPattern = regexp.MustCompile(`^(\d{1,2}) ?[-/. ] ?(\d{1,2})(?: ?[-/. ] ?(\d{4}|\d\d))?\.?$`)
	digitsPattern   = regexp.MustCompile(`\d+`)

	monthPrefixes = [][]string{
		{"jan", "ינו"}, {"feb", "פבר"}, {"mar", "מרץ", "מרס"}, {"apr", "אפר"}, {"may", "מאי"}, {"jun", "יונ"},
		{"jul", "יול"}, {"aug", "אוג"}, {"sep", "ספט"}, {"oct", "אוק"}, {"nov", "נוב"}, {"dec", "דצמ"},
	}
)

// inferDateOrder decides from the dates that read in only one order. If none do, or they disagree, it
// also returns a date whose reading depends on the choice.
func inferDateOrder(records []record) (order api.DateOrder, ambiguousDate *string) {
	var hasDayFirst, hasMonthFirst bool
	for _, source := range records {
		match := yearLastPattern.FindStringSubmatch(trimTime(source.birthday))
		if match == nil {
			continue
		}
		first, second := parseNumber(match[1]), parseNumber(match[2])
		hasDayFirst = hasDayFirst || (first > 12 && first <= 31 && second <= 12)
		hasMonthFirst = hasMonthFirst || (second > 12 && second <= 31 && first <= 12)
		if ambiguousDate == nil && first <= 12 && second <= 12 && first != second {
			ambiguousDate = &source.birthday
		}
	}
	if hasDayFirst == hasMonthFirst {
		return "", ambiguousDate
	}
	return lo.Ternary(hasMonthFirst, api.DateOrderMonthFirst, api.DateOrderDayFirst), nil
}

// dateReader reads a date whose numbers fit both orders in order, and day first if order is empty.
type dateReader struct {
	today civil.Date
	order api.DateOrder
}

// parseBirthday returns nil for empty text, and for text that is not a date from 1900 to today.
func (r dateReader) parseBirthday(text string) *civil.Date {
	yearText, month, day := r.splitDate(trimTime(text))
	date := civil.Date{Year: parseNumber(yearText), Month: time.Month(month), Day: day}
	switch {
	case len(yearText) == 2:
		date.Year += 2000
		if date.After(r.today) {
			date.Year -= 100
		}
	case date.Year == 0 || date.Year == appleUnknownYear:
		date.Year = unknownYear
	}
	if !date.IsValid() || date.Year < localtime.MinYear || date.After(r.today) {
		return nil
	}
	return &date
}

// splitDate returns a month of 0 if text is not a date, and an empty yearText if it has no year.
func (r dateReader) splitDate(text string) (yearText string, month, day int) {
	for _, pattern := range []*regexp.Regexp{isoPattern, compactPattern} {
		if match := pattern.FindStringSubmatch(text); match != nil {
			return strings.Trim(match[1], "-"), parseNumber(match[2]), parseNumber(match[3])
		}
	}
	if match := yearLastPattern.FindStringSubmatch(text); match != nil {
		first, second := parseNumber(match[1]), parseNumber(match[2])
		if second > 12 || (first <= 12 && r.order == api.DateOrderMonthFirst) {
			return match[3], first, second
		}
		return match[3], second, first
	}
	return splitNamedMonthDate(strings.ToLower(text))
}

// splitNamedMonthDate reads "4 March 1958", "Mar 4th, 1958", "04-Mar-58", "1958 Mar 4" and "4 במרץ".
func splitNamedMonthDate(text string) (yearText string, month, day int) {
	_, monthIndex, _ := lo.FindIndexOf(monthPrefixes, func(prefixes []string) bool {
		return lo.SomeBy(prefixes, func(prefix string) bool { return strings.Contains(text, prefix) })
	})
	numbers := digitsPattern.FindAllString(text, -1)
	switch {
	case len(numbers) == 0 || len(numbers) > 2:
		return "", 0, 0
	case len(numbers[0]) == 4:
		return numbers[0], monthIndex + 1, parseNumber(lo.NthOrEmpty(numbers, 1))
	default:
		return lo.NthOrEmpty(numbers, 1), monthIndex + 1, parseNumber(numbers[0])
	}
}

func trimTime(text string) string {
	return timeSuffixPattern.ReplaceAllString(contact.CleanText(text), "")
}

// parseNumber returns 0 for text that is not a number.
func parseNumber(text string) int {
	number, _ := strconv.Atoi(text)
	return number
}
