package messaging

import (
	"strings"
	"unicode/utf16"
)

// The GSM 03.38 alphabet. A character of the extension table takes two septets.
const (
	gsmBasicCharacters = "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?" +
		"¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
	gsmExtensionCharacters = "\f^{}\\[~]|€"
)

// countSMSSegments returns how many SMS carry text. One character outside the GSM alphabet, such as a
// Hebrew letter, switches the whole text to UTF-16.
func countSMSSegments(text string) int {
	septetCount := 0
	for _, character := range text {
		switch {
		case strings.ContainsRune(gsmBasicCharacters, character):
			septetCount++
		case strings.ContainsRune(gsmExtensionCharacters, character):
			septetCount += 2
		default:
			return divideIntoSegments(len(utf16.Encode([]rune(text))), 70, 67)
		}
	}
	return divideIntoSegments(septetCount, 160, 153)
}

// divideIntoSegments takes two capacities because each part of a longer text also holds a header.
func divideIntoSegments(unitCount, singleCapacity, partCapacity int) int {
	if unitCount <= singleCapacity {
		return 1
	}
	return (unitCount + partCapacity - 1) / partCapacity
}
