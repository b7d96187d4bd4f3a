package report

import (
	_ "embed"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kavua/server/api"
	"kavua/server/dev/fake"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/databasetest"
)

//go:embed testdata/two_years.sql
var twoYearsSQL string

func BenchmarkYearReport(b *testing.B) {
	ctx := b.Context()
	db, err := database.Open(ctx, databasetest.CreateDatabase(b), fake.NewClock(time.Date(2027, 1, 10, 0, 0, 0, 0, time.UTC)), nil)
	require.NoError(b, err)
	defer db.Pool.Close()
	for _, statement := range []string{twoYearsSQL, "VACUUM ANALYZE"} {
		_, err = db.Pool.Exec(ctx, statement)
		require.NoError(b, err)
	}
	business, err := db.GetBusinessBySlug(ctx, "salon")
	require.NoError(b, err)

	var durations []time.Duration
	for b.Loop() {
		startTime := time.Now()
		report, err := NewService(db).GetReport(ctx, auth.Actor{Business: business}, api.LanguageEn, parsePeriod("2026-01-01", "2026-12-31"))
		durations = append(durations, time.Since(startTime))
		require.NoError(b, err)
		require.Equal(b, 17_000*200_00, report.Revenue.ReceivedAgorot)
	}
	slices.Sort(durations)
	b.ReportMetric(durations[0].Seconds()*1000, "min-ms")
	b.ReportMetric(durations[len(durations)/2].Seconds()*1000, "median-ms")
}
