// Package broadcast fans the current content version out to the subscribers of one instance.
package broadcast

import (
	"sync"

	"congressagenda/internal/apperror"
)

// ErrUnavailable means that the hub is full or closed.
var ErrUnavailable = apperror.New(apperror.KindUnavailable, "updates_unavailable",
	"Live updates are not available at the moment. Try again later.")

// Hub delivers versions to a bounded number of subscribers. Publish never waits for a subscriber: one that
// falls behind skips to the latest version.
type Hub struct {
	maxSubscriberCount int
	subscriberGroup    sync.WaitGroup

	mutex         sync.Mutex
	subscribers   map[chan int64]struct{}
	latestVersion int64
	isClosed      bool
}

// NewHub returns a Hub that accepts at most maxSubscriberCount subscribers at a time.
func NewHub(maxSubscriberCount int) *Hub {
	return &Hub{maxSubscriberCount: maxSubscriberCount, subscribers: map[chan int64]struct{}{}}
}

// CheckCapacity returns ErrUnavailable if Subscribe would.
func (h *Hub) CheckCapacity() error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.checkCapacityLocked()
}

// Subscribe returns a channel that receives the latest version, if there is one, and then each later one.
// Close closes the channel. The caller must call unsubscribe exactly once.
func (h *Hub) Subscribe() (versions <-chan int64, unsubscribe func(), err error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if err := h.checkCapacityLocked(); err != nil {
		return nil, nil, err
	}

	channel := make(chan int64, 1)
	if h.latestVersion != 0 {
		channel <- h.latestVersion
	}
	h.subscribers[channel] = struct{}{}
	h.subscriberGroup.Add(1)
	return channel, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers, channel)
		h.subscriberGroup.Done()
	}, nil
}

// Publish sends version to every subscriber, replacing any version that it has not received yet.
func (h *Hub) Publish(version int64) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.latestVersion = version
	for channel := range h.subscribers {
		select {
		case <-channel:
		default:
		}
		channel <- version
	}
}

// Close closes every subscriber's channel and waits until all have unsubscribed.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	for channel := range h.subscribers {
		close(channel)
	}
	clear(h.subscribers)
	h.mutex.Unlock()
	h.subscriberGroup.Wait()
}

func (h *Hub) checkCapacityLocked() error {
	if h.isClosed || len(h.subscribers) >= h.maxSubscriberCount {
		return ErrUnavailable
	}
	return nil
}
