package money_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"kavua/server/internal/money"
)

func TestGetPercentRoundsHalfUp(t *testing.T) {
	assert.Equal(t, 10_00, money.GetPercent(100_04, 10))
	assert.Equal(t, 10_01, money.GetPercent(100_05, 10))
}

func TestGetIncludedVAT(t *testing.T) {
	assert.Equal(t, 18_00, money.GetIncludedVAT(118_00, 1800))
	assert.Equal(t, 27_46, money.GetIncludedVAT(180_00, 1800))
	assert.Equal(t, -27_46, money.GetIncludedVAT(-180_00, 1800))
	assert.Zero(t, money.GetIncludedVAT(180_00, 0))
}

func TestAllocateSharesIsProportional(t *testing.T) {
	assert.Equal(t, []int{28_00, 0, 7_00}, money.AllocateShares(35_00, []int{280_00, 0, 70_00}))
}

func TestAllocateSharesSumToAmountWithinWeights(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		weights := rapid.SliceOfN(rapid.IntRange(0, money.MaxAgorot/30), 1, 30).Draw(t, "weights")
		agorot := rapid.IntRange(0, lo.Sum(weights)).Draw(t, "agorot")

		shares := money.AllocateShares(agorot, weights)

		assert.Equal(t, agorot, lo.Sum(shares))
		for index, share := range shares {
			assert.Equal(t, lo.Clamp(share, 0, weights[index]), share)
		}
	})
}

func TestFormat(t *testing.T) {
	assert.Equal(t, "₪1,250", money.Format(1250_00))
	assert.Equal(t, "₪180.05", money.Format(180_05))
	assert.Equal(t, "₪0.00", money.FormatExact(0))
}
