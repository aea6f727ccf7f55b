package testsupport

import (
	"context"
	"net"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// RedisServer is a redis-server process of one test. Mail workers on a shared Redis would take each other's tasks.
type RedisServer struct {
	// URL is the value for REDIS_URL.
	URL string

	t       testing.TB
	port    string
	process *exec.Cmd
}

// StartRedis starts redis-server without persistence on a free loopback port, and stops it when the test ends.
func StartRedis(t testing.TB) *RedisServer {
	t.Helper()
	address := FindFreeAddress(t)
	_, port, err := net.SplitHostPort(address)
	require.NoError(t, err)
	server := &RedisServer{URL: "redis://" + address, t: t, port: port}
	t.Cleanup(server.Stop)
	server.Start()
	return server
}

// Start starts the stopped server again, empty and on the same port.
func (s *RedisServer) Start() {
	s.t.Helper()
	var output LogBuffer
	// t.Context is cancelled before the cleanup functions that still need Redis.
	process := exec.CommandContext(context.WithoutCancel(s.t.Context()), "redis-server",
		"--bind", "127.0.0.1", "--port", s.port, "--save", "", "--dir", s.t.TempDir())
	process.Stdout, process.Stderr = &output, &output
	require.NoError(s.t, process.Start(), "redis-server must be on PATH")
	s.process = process

	WaitUntil(s.t, "redis-server accepts connections", func() bool {
		require.NotContains(s.t, output.String(), "Failed listening")
		return strings.Contains(output.String(), "Ready to accept connections")
	})
}

// Stop kills the server, if it is running.
func (s *RedisServer) Stop() {
	if s.process == nil {
		return
	}
	require.NoError(s.t, s.process.Process.Kill())
	_ = s.process.Wait() // The error is the kill signal.
	s.process = nil
}
