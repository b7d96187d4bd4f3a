package httpapi_test

import (
	"flag"
	"runtime"
	"strconv"
	"testing"

	"github.com/samber/lo"
)

// maxParallelTests keeps the test servers, each with up to 12 connections, below PostgreSQL's default
// max_connections of 100 on a machine with many cores.
const maxParallelTests = 6

// TestMain changes the default of -parallel. m.Run parses the command line, so an explicit value wins.
func TestMain(m *testing.M) {
	lo.Must0(flag.Set("test.parallel", strconv.Itoa(min(runtime.GOMAXPROCS(0), maxParallelTests))))
	m.Run()
}
