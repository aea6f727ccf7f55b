package httpapi

import (
	"io"
	"net"
	"sync/atomic"
	"time"
)

// lingerTimeout bounds how long the rest of a refused request body is discarded.
const lingerTimeout = 15 * time.Second

// WrapListener adds a lingering close to the TCP connections of listener. Closing a socket with unread input
// resets it, so a client that is still sending an oversized body would see a network error instead of the 413.
func WrapListener(listener net.Listener) net.Listener {
	return lingeringListener{listener}
}

type lingeringListener struct {
	net.Listener
}

func (l lingeringListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if tcpConnection, ok := connection.(*net.TCPConn); ok {
		return &lingeringConnection{TCPConn: tcpConnection}, nil
	}
	return connection, err
}

type lingeringConnection struct {
	*net.TCPConn
	hasUnreadInput atomic.Bool
}

func (c *lingeringConnection) Close() error {
	if c.hasUnreadInput.Swap(false) && c.CloseWrite() == nil && c.SetReadDeadline(time.Now().Add(lingerTimeout)) == nil {
		_, _ = io.Copy(io.Discard, c.TCPConn) // Ends when the client closes or the deadline passes.
	}
	return c.TCPConn.Close()
}

// enableLingeringClose makes connection discard its remaining input before it closes.
func enableLingeringClose(connection net.Conn) {
	if lingering, ok := connection.(*lingeringConnection); ok {
		lingering.hasUnreadInput.Store(true)
	}
}
