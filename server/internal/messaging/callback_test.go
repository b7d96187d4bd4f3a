package messaging

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// The expected value comes from "openssl dgst -sha256 -hmac", and docs/messaging.md states it too.
func TestSignPayloadMatchesDocumentedExample(t *testing.T) {
	t.Parallel()
	signature := SignPayload("example-secret", "1799560800", []byte(`{"text":"1"}`))

	assert.Equal(t, "203e559cba58d4a60e27db841c45cfb75a7e801804d410cf25c5feec6dea5c99", signature)
}
