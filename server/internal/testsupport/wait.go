package testsupport

import (
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	// waitTimeout only ends a test that would otherwise hang, so it is generous enough for a loaded machine.
	waitTimeout  = 2 * time.Minute
	pollInterval = 10 * time.Millisecond
)

// WaitUntil polls condition until it is true. description completes the failure message "waiting until ...".
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "timeout after %s waiting until %s", waitTimeout, description)
		time.Sleep(pollInterval)
	}
}

// FindFreeAddress returns a loopback host:port on which nothing listens.
func FindFreeAddress(t testing.TB) string {
	t.Helper()
	listener := ListenOnLoopback(t)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

// ListenOnLoopback returns a listener on a free loopback port. The caller closes it.
func ListenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
