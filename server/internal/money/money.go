// Package money does the arithmetic on integer agorot, and formats them.
package money

import (
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const (
	// MaxAgorot matches the maximum of the API's Agorot schema.
	MaxAgorot = 100_000_000

	agorotPerShekel     = 100
	basisPointsPerWhole = 10_000
)

// GetPercent returns percent of a non-negative amount, rounded half up.
func GetPercent(agorot, percent int) int {
	return divideHalfUp(agorot*percent, 100)
}

// GetIncludedVAT returns the VAT inside a gross amount. A negated amount has exactly the negated VAT.
func GetIncludedVAT(grossAgorot, vatBasisPoints int) int {
	if grossAgorot < 0 {
		return -GetIncludedVAT(-grossAgorot, vatBasisPoints)
	}
	return divideHalfUp(grossAgorot*vatBasisPoints, basisPointsPerWhole+vatBasisPoints)
}

// AllocateShares splits agorot, which must not exceed the sum of weights, in proportion to them. The
// shares sum to agorot, and none exceeds its weight.
func AllocateShares(agorot int, weights []int) []int {
	shares := make([]int, len(weights))
	remainingWeight := lo.Sum(weights)
	for index, weight := range weights {
		if weight > 0 {
			shares[index] = divideHalfUp(agorot*weight, remainingWeight)
			agorot -= shares[index]
			remainingWeight -= weight
		}
	}
	return shares
}

// Format returns a non-negative amount as "₪1,250" or "₪180.50".
func Format(agorot int) string {
	return strings.TrimSuffix(FormatExact(agorot), ".00")
}

// FormatExact is Format with two decimals always, as a document prints it.
func FormatExact(agorot int) string {
	return message.NewPrinter(language.English).Sprintf("₪%d.%02d", agorot/agorotPerShekel, agorot%agorotPerShekel)
}

func divideHalfUp(dividend, divisor int) int {
	return (2*dividend + divisor) / (2 * divisor)
}
