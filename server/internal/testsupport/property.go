package testsupport

import (
	"flag"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

const (
	seedFlagName = "rapid.seed"
	defaultSeed  = "20261204"
)

// CheckProperty runs rapid.Check with a fixed seed, unless the -rapid.seed flag gives another.
func CheckProperty(t *testing.T, property func(*rapid.T)) {
	t.Helper()
	if seedFlag := flag.Lookup(seedFlagName); seedFlag.Value.String() == seedFlag.DefValue {
		require.NoError(t, flag.Set(seedFlagName, defaultSeed))
	}
	rapid.Check(t, property)
}
