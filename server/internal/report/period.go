package report

import (
	"cloud.google.com/go/civil"

	"kavua/server/internal/localtime"
)

// Period is an inclusive range of a business's local dates.
type Period struct {
	From civil.Date
	To   civil.Date
}

func (p Period) validateRange() error {
	return localtime.ValidateRange(p.From, p.To, localtime.MaxReportDays)
}

func (p Period) countDays() int {
	return p.To.DaysSince(p.From) + 1
}

// getPrevious returns the period to compare p with: as many whole months before it if p is whole months,
// else as many days. While p is in progress, the result ends after as many days as p has had by today.
func (p Period) getPrevious(today civil.Date) Period {
	previous := Period{From: p.From.AddDays(-p.countDays()), To: p.From.AddDays(-1)}
	if end := p.To.AddDays(1); p.From.Day == 1 && end.Day == 1 {
		monthCount := (end.Year-p.From.Year)*12 + int(end.Month-p.From.Month)
		previous.From = p.From.AddMonths(-monthCount)
	}
	isInProgress := !today.Before(p.From) && today.Before(p.To)
	if matchingDate := previous.From.AddDays(today.DaysSince(p.From)); isInProgress && matchingDate.Before(previous.To) {
		previous.To = matchingDate
	}
	return previous
}
