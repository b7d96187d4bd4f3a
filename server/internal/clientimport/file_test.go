package clientimport_test

import (
	"strings"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/clientimport"
)

const (
	cleanCSV      = "Name,Phone,Birthday\nנועה כהן,050-2345678,1958-03-24\n"
	version2VCard = "BEGIN:VCARD\r\nVERSION:2.1\r\n" +
		"FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=D7=A0=D7=95=D7=A2=D7=94=20=D7=\r\n=9B=D7=94=D7=9F\r\n" +
		"TEL;CELL:050-234-5678\r\nPHOTO;ENCODING=BASE64;JPEG:AAAA\r\n BBBB\r\n\r\nBDAY:1958-03-24\r\nEND:VCARD"
)

var (
	today          = civil.Date{Year: 2027, Month: time.January, Day: 10}
	expectedClient = api.ImportedClient{Name: "נועה כהן", Phone: new("+972502345678"), Birthday: &civil.Date{Year: 1958, Month: time.March, Day: 24}}
)

func parseContent(fileName, content string) (clientimport.ParsedFile, error) {
	return clientimport.ParseFile(clientimport.File{Name: fileName, Content: []byte(content)}, today)
}

func parseOnlyRow(t *testing.T, fileName, content string) clientimport.Row {
	t.Helper()
	parsed, err := parseContent(fileName, content)
	require.NoError(t, err)
	require.Len(t, parsed.Rows, 1)
	return parsed.Rows[0]
}

func TestCSVVariantsReadLikeCleanFile(t *testing.T) {
	variants := map[string]string{
		"clean":             cleanCSV,
		"semicolons":        strings.ReplaceAll(cleanCSV, ",", ";"),
		"byte order mark":   "\ufeff" + cleanCSV,
		"UTF-16 with tabs":  lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(cleanCSV, ",", "\t"))),
		"carriage returns":  strings.ReplaceAll(cleanCSV, "\n", "\r"),
		"empty rows":        strings.ReplaceAll(cleanCSV, "\n", "\n,,\n\n"),
		"repeated header":   cleanCSV + "Name,Phone,Birthday\n",
		"Hebrew headers":    "שם פרטי;שם משפחה;טל׳;תאריך לידה\nנועה;כהן;502345678;24.3.58\n",
		"name with surname": "NAME,SURNAME,CELL,DOB\nנועה,כהן,502345678.0,24 March 1958\n",
		"Fresha":            "First Name,Last Name,Mobile Number,Date of Birth,Note\nנועה,כהן,972502345678,1958-03-24,\n",
		"Square":            "First Name,Last Name,Phone Number,Birthday,Memo\nנועה,כהן,'+972502345678,03/24/1958,\n",
		"Vagaro":            "Customer List\nRun on Jan 1, 2027\n\nFirst Name,Last Name,Mobile,Birthdate,Notes\nנועה,כהן,(050) 234-5678,\"Mar 24, 1958\",---\n",
		"Google":            "First Name,Last Name,Birthday,Phone 1 - Label,Phone 1 - Value\nנועה,כהן,1958-03-24,Mobile,03-5551234 ::: +972 50-234-5678\n",
	}
	for name, content := range variants {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expectedClient, parseOnlyRow(t, "clients.csv", content).Client)
		})
	}
}

func TestCSVWithoutHeaderIsReadByItsValues(t *testing.T) {
	row := parseOnlyRow(t, "clients.csv", "050-2345678;Noa Cohen\n")

	assert.Equal(t, api.ImportedClient{Name: "Noa Cohen", Phone: expectedClient.Phone}, row.Client)
}

func TestCSVKeepsQuoteInsideName(t *testing.T) {
	assert.Equal(t, `ד"ר כהן`, parseOnlyRow(t, "clients.csv", "Name\nד\"ר כהן\n").Client.Name)
}

func TestForeignPhoneWithoutPlusIsRead(t *testing.T) {
	assert.Equal(t, new("+447911123456"), parseOnlyRow(t, "clients.csv", "Name,Mobile Number\nAmy,447911123456\n").Client.Phone)
}

func TestFieldsOverrideRecognizedColumns(t *testing.T) {
	file := clientimport.File{Content: []byte("Name,Phone,Child\nNoa,050-2345678,Ido\n"), Fields: []api.ImportField{"note", "ignored", "name"}}

	parsed, err := clientimport.ParseFile(file, today)

	require.NoError(t, err)
	assert.Equal(t, api.ImportedClient{Name: "Ido", Note: new("Noa")}, parsed.Rows[0].Client)
}

func TestInvalidRowHasItsReason(t *testing.T) {
	reasonsByRow := map[string]api.ImportSkipReason{
		",050-2345678,":          "missing_name",
		"***,050-2345678,":       "missing_name",
		"???? ???,050-2345678,":  "unreadable_name",
		strings.Repeat("a", 101): "name_too_long",
		"Noa,9.72502E+11,":       "invalid_phone",
		"Noa,050-234567,":        "invalid_phone",
		"Noa,,31/02/1990":        "invalid_birthday",
		"Noa,,2030-01-01":        "invalid_birthday",
	}
	for row, expectedReason := range reasonsByRow {
		assert.Equal(t, expectedReason, parseOnlyRow(t, "clients.csv", "Name,Phone,Birthday\n"+row).SkipReason, row)
	}
}

func TestRowNumberMatchesSpreadsheet(t *testing.T) {
	parsed, err := parseContent("clients.csv", "Name,Note\n\nNoa,\"two\nlines\"\nIdo,\n")

	require.NoError(t, err)
	assert.Equal(t, []int{3, 4}, lo.Map(parsed.Rows, func(row clientimport.Row, _ int) int { return row.Number }))
}

func TestUnreadableFileIsRejectedWithItsCause(t *testing.T) {
	cases := []struct {
		fileName, content string
		expectedError     error
	}{
		{"clients.csv", lo.Must(charmap.Windows1255.NewEncoder().String(cleanCSV)), clientimport.ErrNotUTF8},
		{"clients.csv", "Name,Note\nNoa,\"open\nIdo,\n", clientimport.ErrUnclosedQuote},
		{"clients.csv", "Name,Phone\n", clientimport.ErrEmpty},
		{"clients.csv", "Name\n" + strings.Repeat("Noa\n", 50_001), clientimport.ErrTooManyRows},
		{"clients.xlsx", cleanCSV, clientimport.ErrUnreadable},
		{"clients.vcf", strings.TrimSuffix(version2VCard, "END:VCARD"), clientimport.ErrUnreadable},
	}
	for _, testCase := range cases {
		_, err := parseContent(testCase.fileName, testCase.content)

		assert.ErrorIs(t, err, testCase.expectedError)
	}
}

func TestXLSXReadsStyledNumberAndDate(t *testing.T) {
	file := excelize.NewFile()
	require.NoError(t, file.SetSheetRow("Sheet1", "A1", &[]any{"Name", "Phone", "Birthday"}))
	require.NoError(t, file.SetSheetRow("Sheet1", "A2", &[]any{"Noa", 972502345678, time.Date(1958, time.March, 4, 0, 0, 0, 0, time.UTC)}))
	require.NoError(t, file.SetCellStyle("Sheet1", "B2", "B2", lo.Must(file.NewStyle(&excelize.Style{NumFmt: 11}))))

	row := parseOnlyRow(t, "Clients.XLSX", lo.Must(file.WriteToBuffer()).String())

	assert.Equal(t, api.ImportedClient{Name: "Noa", Phone: expectedClient.Phone, Birthday: &civil.Date{Year: 1958, Month: time.March, Day: 4}}, row.Client)
}

func TestVCardVersion2ReadsQuotedPrintableName(t *testing.T) {
	assert.Equal(t, expectedClient, parseOnlyRow(t, "contacts.vcf", version2VCard).Client)
}

func TestVCardVersion3PrefersMobilePhone(t *testing.T) {
	content := "BEGIN:VCARD\nVERSION:3.0\nN:כהן;נועה;;;\nTEL;type=HOME:03-5551234\nitem1.TEL;type=CELL;type=pref:+972 50 234 5678\nBDAY;value=date:19580324\nEND:VCARD\n"

	assert.Equal(t, expectedClient, parseOnlyRow(t, "contacts.vcf", content).Client)
}

func FuzzParseFileReturnsRowsOrUserError(f *testing.F) {
	f.Add("clients.csv", cleanCSV)
	f.Add("clients.csv", "a;\"b\nc\";4 March\n050-2345678;21268;--03-04")
	f.Add("contacts.vcf", version2VCard)
	f.Fuzz(func(t *testing.T, fileName, content string) {
		parsed, err := parseContent(fileName, content)

		if len(parsed.Rows) == 0 {
			assert.ErrorAs(t, err, new(*apperror.Error))
		}
		for _, row := range parsed.Rows {
			assert.True(t, row.SkipReason != "" || row.Client.Name != "")
		}
	})
}
