package messaging

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCountSMSSegments(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		character            string
		length, segmentCount int
	}{
		{"a", 160, 1}, {"a", 161, 2}, {"a", 306, 2}, {"a", 307, 3},
		{"€", 80, 1}, {"€", 81, 2},
		{"א", 70, 1}, {"א", 71, 2}, {"א", 134, 2}, {"א", 135, 3},
		{"🎉", 35, 1}, {"🎉", 36, 2},
	}
	for _, testCase := range testCases {
		text := strings.Repeat(testCase.character, testCase.length)
		assert.Equal(t, testCase.segmentCount, countSMSSegments(text), "%d × %s", testCase.length, testCase.character)
	}
}
