package report

import (
	"testing"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func parsePeriod(from, to string) Period {
	return Period{From: lo.Must(civil.ParseDate(from)), To: lo.Must(civil.ParseDate(to))}
}

func TestGetPreviousPeriod(t *testing.T) {
	t.Parallel()
	today := civil.Date{Year: 2027, Month: 3, Day: 30}
	testCases := map[string]struct{ period, expected Period }{
		"past week":                    {parsePeriod("2027-01-03", "2027-01-09"), parsePeriod("2026-12-27", "2027-01-02")},
		"past month":                   {parsePeriod("2027-02-01", "2027-02-28"), parsePeriod("2027-01-01", "2027-01-31")},
		"past year after a leap year":  {parsePeriod("2025-01-01", "2025-12-31"), parsePeriod("2024-01-01", "2024-12-31")},
		"today alone":                  {parsePeriod("2027-03-30", "2027-03-30"), parsePeriod("2027-03-29", "2027-03-29")},
		"current week":                 {parsePeriod("2027-03-28", "2027-04-03"), parsePeriod("2027-03-21", "2027-03-23")},
		"current month after February": {parsePeriod("2027-03-01", "2027-03-31"), parsePeriod("2027-02-01", "2027-02-28")},
		"current year":                 {parsePeriod("2027-01-01", "2027-12-31"), parsePeriod("2026-01-01", "2026-03-30")},
		"future month":                 {parsePeriod("2027-05-01", "2027-05-31"), parsePeriod("2027-04-01", "2027-04-30")},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, testCase.expected, testCase.period.getPrevious(today))
		})
	}
}
