package httpapi

import (
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"
)

const (
	// socketPingInterval is below the 60 s after which proxies commonly close an idle connection.
	socketPingInterval = 30 * time.Second
	socketPongTimeout  = 75 * time.Second
	socketWriteTimeout = 5 * time.Second
	// socketReadLimit is small because clients send only control frames.
	socketReadLimit = 512
)

func (a *api) checkUpgrade(c *fiber.Ctx) error {
	if !websocket.IsWebSocketUpgrade(c) {
		return fiber.ErrUpgradeRequired
	}
	if err := a.Updates.CheckCapacity(); err != nil {
		return err
	}
	return c.Next()
}

// newUpdatesHandler accepts every origin: the version is public and the socket carries no credentials.
func (a *api) newUpdatesHandler() fiber.Handler {
	return websocket.New(a.serveUpdates, websocket.Config{
		// The default handler sends the panic's text to the client.
		RecoverHandler: func(*websocket.Conn) {
			if value := recover(); value != nil {
				a.logPanic(value)
			}
		},
	})
}

// serveUpdates ignores I/O errors: each one means that the client is gone, and it reconnects by itself.
func (a *api) serveUpdates(connection *websocket.Conn) {
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		_ = discardMessages(connection)
	}()
	// The middleware reuses connection after this function returns, so the reader must have ended by then.
	defer func() {
		_ = connection.Close()
		<-readerDone
	}()

	versions, unsubscribe, err := a.Updates.Subscribe()
	if err != nil {
		_ = writeCloseFrame(connection, websocket.CloseTryAgainLater)
		return
	}
	defer unsubscribe()
	_ = writeVersions(connection, versions, readerDone)
}

// discardMessages processes control frames until the connection fails or a pong is overdue.
func discardMessages(connection *websocket.Conn) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	connection.SetReadLimit(socketReadLimit)
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
	return err
}

// writeVersions is the connection's only writer of messages.
func writeVersions(connection *websocket.Conn, versions <-chan int64, readerDone <-chan struct{}) error {
	pingTicker := time.NewTicker(socketPingInterval)
	defer pingTicker.Stop()
	for {
		var err error
		select {
		case <-readerDone:
			return nil
		case <-pingTicker.C:
			err = writeFrame(connection, websocket.PingMessage, nil)
		case version, isOpen := <-versions:
			if !isOpen {
				return writeCloseFrame(connection, websocket.CloseGoingAway)
			}
			err = writeFrame(connection, websocket.TextMessage, encodeContentVersion(version))
		}
		if err != nil {
			return err
		}
	}
}

func writeCloseFrame(connection *websocket.Conn, closeCode int) error {
	return writeFrame(connection, websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
}

func writeFrame(connection *websocket.Conn, messageType int, payload []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, payload)
}
