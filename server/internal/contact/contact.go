// Package contact normalizes phone numbers and email addresses as users type or paste them.
package contact

import (
	"net/mail"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/unicode/norm"

	"kavua/server/internal/apperror"
)

const (
	defaultRegion   = "IL"
	zeroWidthSpaces = "\u200b\u2060\ufeff"
)

// ParsePhone returns the E.164 form of text, or an error at fieldPath.
func ParsePhone(fieldPath, text string) (string, error) {
	number, err := phonenumbers.Parse(CleanText(text), defaultRegion)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", apperror.NewFieldError(fieldPath, "invalid_phone", nil)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// ParseEmail returns the lowercase address in text, or an error at fieldPath.
func ParseEmail(fieldPath, text string) (string, error) {
	email := strings.ToLower(CleanText(text))
	_, domain, _ := strings.Cut(email, "@")
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email || !strings.Contains(domain, ".") {
		return "", apperror.NewFieldError(fieldPath, "invalid_email", nil)
	}
	return email, nil
}

// ParseAddress accepts what either ParseEmail or ParsePhone does.
func ParseAddress(fieldPath, text string) (string, error) {
	if IsEmail(text) {
		return ParseEmail(fieldPath, text)
	}
	phone, err := ParsePhone(fieldPath, text)
	if err != nil {
		return "", apperror.NewFieldError(fieldPath, "invalid_address", nil)
	}
	return phone, nil
}

// IsEmail distinguishes an email address from a phone number.
func IsEmail(address string) bool {
	return strings.Contains(address, "@")
}

// CleanText gives text that looks the same one spelling: it removes the direction marks and zero-width
// spaces that pasted text carries, collapses whitespace and composes accents.
func CleanText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Bidi_Control, character) || strings.ContainsRune(zeroWidthSpaces, character) {
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visibleText), " "))
}
