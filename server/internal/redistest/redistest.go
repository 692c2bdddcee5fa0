// Package redistest isolates tests that share one Redis server.
package redistest

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	scanBatchSize = 1000
	// queueNamesKey is the set in which asynq lists every queue that received a task.
	queueNamesKey = "asynq:queues"
)

// Namespace is a random prefix for the keys and queue names of one test.
type Namespace struct {
	URL    string
	Prefix string
	Client *redis.Client
}

// NewNamespace returns a Namespace on the server at REDIS_URL, which is cleared when the test ends.
func NewNamespace(t testing.TB) Namespace {
	t.Helper()
	redisURL := cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	namespace := Namespace{URL: redisURL, Prefix: "foldwell_test_" + rand.Text() + ":", Client: redis.NewClient(options)}
	require.NoError(t, namespace.Client.Ping(t.Context()).Err(), "tests need Redis at REDIS_URL")
	t.Cleanup(func() {
		namespace.DeleteKeys(t)
		assert.NoError(t, namespace.Client.Close())
	})
	return namespace
}

// DeleteKeys removes every key and queue of the namespace.
func (n Namespace) DeleteKeys(t testing.TB) {
	t.Helper()
	ctx := context.Background()
	keys := n.Client.Scan(ctx, 0, "*"+n.Prefix+"*", scanBatchSize).Iterator()
	for key := range keys.Vals(ctx) {
		require.NoError(t, n.Client.Del(ctx, key).Err())
	}
	require.NoError(t, keys.Err())

	queueNames := n.Client.SScan(ctx, queueNamesKey, 0, n.Prefix+"*", scanBatchSize).Iterator()
	for queueName := range queueNames.Vals(ctx) {
		require.NoError(t, n.Client.SRem(ctx, queueNamesKey, queueName).Err())
	}
	require.NoError(t, queueNames.Err())
}
