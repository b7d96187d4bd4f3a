package clientimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kavua/server/api"
	"kavua/server/internal/clientimport"
)

func parseBirthdays(t *testing.T, order *api.DateOrder, birthdays ...string) clientimport.ParsedFile {
	t.Helper()
	content := "Name;Birthday"
	for _, birthday := range birthdays {
		content += "\nNoa;" + birthday
	}
	parsed, err := clientimport.ParseFile(clientimport.File{Content: []byte(content), DateOrder: order}, today)
	require.NoError(t, err)
	require.NotNil(t, parsed.Rows[0].Client.Birthday, birthdays[0])
	return parsed
}

func TestBirthdaySpellingsAreRead(t *testing.T) {
	spellings := []string{
		"1958-03-24", "1958/3/24", "19580324", "1958-03-24T00:00:00Z", "24/03/1958", "24.3.58", "3/24/1958 12:00:00 AM",
		"24-Mar-58", "March 24th, 1958", "Monday, 24 March 1958", "24 במרץ 1958", "21268",
	}
	for _, spelling := range spellings {
		assert.Equal(t, "1958-03-24", parseBirthdays(t, nil, spelling).Rows[0].Client.Birthday.String(), spelling)
	}
}

func TestBirthdayWithoutYearGetsPlaceholderYear(t *testing.T) {
	for _, spelling := range []string{"--02-29", "--0229", "1604-02-29", "0000-02-29", "29/2", "Feb 29"} {
		assert.Equal(t, "1904-02-29", parseBirthdays(t, nil, spelling).Rows[0].Client.Birthday.String(), spelling)
	}
}

func TestDateOrderIsInferredFromOtherRows(t *testing.T) {
	parsed := parseBirthdays(t, nil, "03/04/1990", "03/24/1990")

	assert.Nil(t, parsed.AmbiguousDate)
	assert.Equal(t, "1990-03-04", parsed.Rows[0].Client.Birthday.String())
}

func TestDateOrderWithoutEvidenceIsAmbiguous(t *testing.T) {
	assert.Equal(t, new("03/04/1990"), parseBirthdays(t, nil, "05/05/1990", "03/04/1990").AmbiguousDate)
}

func TestDateOrderWithContradictoryEvidenceIsAmbiguous(t *testing.T) {
	assert.Equal(t, new("03/04/1990"), parseBirthdays(t, nil, "03/04/1990", "03/24/1990", "24/03/1990").AmbiguousDate)
}

func TestChosenDateOrderIsUsed(t *testing.T) {
	parsed := parseBirthdays(t, new(api.DateOrderMonthFirst), "03/04/1990")

	assert.Equal(t, "1990-03-04", parsed.Rows[0].Client.Birthday.String())
}
