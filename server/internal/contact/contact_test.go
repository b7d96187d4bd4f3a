package contact_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kavua/server/internal/apperror"
	"kavua/server/internal/contact"
)

func TestParsePhoneNormalizesSpellings(t *testing.T) {
	for _, text := range []string{"050-2345678", "\u202d+972 50-234-5678\u202c", "(050) 234 5678", "972502345678", "502345678"} {
		phone, err := contact.ParsePhone("phone", text)

		require.NoError(t, err, text)
		assert.Equal(t, "+972502345678", phone, text)
	}
}

func TestParseAddressRejectsMalformedInput(t *testing.T) {
	for _, text := range []string{"", "050-234567", "dana", "dana@", "dana@localhost", "Dana <dana@example.com>"} {
		_, err := contact.ParseAddress("address", text)

		assert.ErrorIs(t, err, apperror.ErrInvalidInput, text)
	}
}

func FuzzParseAddressIsIdempotent(f *testing.F) {
	f.Add("050-2345678")
	f.Add(" Dana@Example.com")
	f.Fuzz(func(t *testing.T, text string) {
		address, err := contact.ParseAddress("address", text)
		if err != nil {
			return
		}

		reparsedAddress, err := contact.ParseAddress("address", address)

		require.NoError(t, err)
		assert.Equal(t, address, reparsedAddress)
	})
}
