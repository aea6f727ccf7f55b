package testsupport

import (
	"io"
	"net"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

const proxyBufferSize = 32 << 10

// ProxyMode is what a Proxy does with its connections.
type ProxyMode int

// The modes of a Proxy.
const (
	// ProxyForwarding forwards new connections. Connections that were unresponsive stay so, as after a failover.
	ProxyForwarding ProxyMode = iota
	// ProxyRefusing closes open connections, and each new one at once.
	ProxyRefusing
	// ProxyUnresponsive discards what clients send, including their close, as a network partition does.
	ProxyUnresponsive
)

// Proxy is a loopback TCP proxy that simulates the outage of a server which a test must not stop.
type Proxy struct {
	// Address is the host:port that clients connect to.
	Address string

	t             testing.TB
	targetNetwork string
	targetAddress string
	discardedSize atomic.Int64

	mutex       sync.Mutex
	mode        ProxyMode
	connections []*proxyConnection
}

type proxyConnection struct {
	client, target net.Conn
	isUnresponsive atomic.Bool
}

// StartProxy starts a forwarding Proxy for a target on a free port, and stops it when the test ends.
func StartProxy(t testing.TB, targetNetwork, targetAddress string) *Proxy {
	t.Helper()
	listener := ListenOnLoopback(t)
	proxy := &Proxy{Address: listener.Addr().String(), t: t, targetNetwork: targetNetwork, targetAddress: targetAddress}
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		proxy.SetMode(ProxyRefusing)
	})
	go acceptConnections(listener, proxy.serveConnection)
	return proxy
}

// SetMode applies mode to open and new connections.
func (p *Proxy) SetMode(mode ProxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.mode = mode
	for _, connection := range p.connections {
		connection.applyMode(mode)
	}
}

// GetDiscardedSize returns the number of bytes that unresponsive connections have discarded.
func (p *Proxy) GetDiscardedSize() int64 {
	return p.discardedSize.Load()
}

func (p *Proxy) serveConnection(client net.Conn) {
	target, err := new(net.Dialer).DialContext(p.t.Context(), p.targetNetwork, p.targetAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	connection := &proxyConnection{client: client, target: target}
	p.mutex.Lock()
	p.connections = append(p.connections, connection)
	connection.applyMode(p.mode)
	p.mutex.Unlock()

	go func() {
		_, _ = io.Copy(client, target)
		connection.propagateClose()
	}()
	p.forwardRequests(connection)
	connection.propagateClose()
}

func (p *Proxy) forwardRequests(connection *proxyConnection) {
	buffer := make([]byte, proxyBufferSize)
	for {
		size, err := connection.client.Read(buffer)
		if err != nil {
			return
		}
		if connection.isUnresponsive.Load() {
			p.discardedSize.Add(int64(size))
		} else if _, err := connection.target.Write(buffer[:size]); err != nil {
			return
		}
	}
}

func (c *proxyConnection) applyMode(mode ProxyMode) {
	switch mode {
	case ProxyRefusing:
		c.close()
	case ProxyUnresponsive:
		c.isUnresponsive.Store(true)
	}
}

func (c *proxyConnection) propagateClose() {
	if !c.isUnresponsive.Load() {
		c.close()
	}
}

func (c *proxyConnection) close() {
	_, _ = c.client.Close(), c.target.Close()
}

// acceptConnections calls serve in a new goroutine for each connection, until listener is closed.
func acceptConnections(listener net.Listener, serve func(net.Conn)) {
	for {
		connection, err := listener.Accept()
		if err != nil {
			return
		}
		go serve(connection)
	}
}
