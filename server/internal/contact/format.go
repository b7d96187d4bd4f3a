package contact

import "github.com/nyaruka/phonenumbers"

// FormatPhone returns an Israeli E.164 phone as "050-234-5678", and any other text unchanged.
func FormatPhone(phone string) string {
	number, err := phonenumbers.Parse(phone, defaultRegion)
	if err != nil || phonenumbers.GetRegionCodeForNumber(number) != defaultRegion {
		return phone
	}
	return phonenumbers.Format(number, phonenumbers.NATIONAL)
}
