package httpapi_test

import (
	"bytes"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// extractPDFText returns the words that Poppler reads in a PDF, separated by single spaces.
func extractPDFText(t *testing.T, content []byte) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), "pdftotext", "-", "-")
	command.Stdin = bytes.NewReader(content)
	output, err := command.Output()
	require.NoError(t, err, "run pdftotext, which is in the package poppler-utils")
	return strings.Join(strings.Fields(string(output)), " ")
}
