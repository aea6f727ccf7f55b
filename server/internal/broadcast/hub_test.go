package broadcast_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/broadcast"
)

func subscribe(t *testing.T, hub *broadcast.Hub) <-chan int64 {
	t.Helper()
	versions, unsubscribe, err := hub.Subscribe()
	require.NoError(t, err)
	t.Cleanup(unsubscribe)
	return versions
}

func TestSubscriberFirstReceivesTheLatestVersion(t *testing.T) {
	hub := broadcast.NewHub(1)
	hub.Publish(7)

	assert.Equal(t, int64(7), <-subscribe(t, hub))
}

func TestSubscriberReceivesNothingBeforeTheFirstPublish(t *testing.T) {
	assert.Empty(t, subscribe(t, broadcast.NewHub(1)))
}

func TestStalledSubscriberDelaysNobodyAndSkipsToTheLatestVersion(t *testing.T) {
	hub := broadcast.NewHub(2)
	stalled, active := subscribe(t, hub), subscribe(t, hub)

	for version := int64(1); version <= 10; version++ {
		hub.Publish(version)
		require.Equal(t, version, <-active)
	}

	assert.Equal(t, int64(10), <-stalled)
}

func TestFullHubRefusesUntilASubscriberLeaves(t *testing.T) {
	hub := broadcast.NewHub(1)
	_, unsubscribe, err := hub.Subscribe()
	require.NoError(t, err)

	_, _, err = hub.Subscribe()
	require.ErrorIs(t, err, broadcast.ErrUnavailable)

	unsubscribe()
	assert.NoError(t, hub.CheckCapacity())
}

func TestCloseEndsSubscriptionsAndRefusesNewOnes(t *testing.T) {
	hub := broadcast.NewHub(2)
	versions, unsubscribe, err := hub.Subscribe()
	require.NoError(t, err)
	go func() {
		<-versions
		unsubscribe()
	}()

	hub.Close()

	assert.ErrorIs(t, hub.CheckCapacity(), broadcast.ErrUnavailable)
}
