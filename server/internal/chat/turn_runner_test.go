package chat

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/llm"
)

// reasoningModel produces hidden output ten times, once in each outputInterval.
type reasoningModel struct {
	outputInterval time.Duration
}

func (m reasoningModel) StreamCompletion(ctx context.Context, _ llm.Request, onOutput func(string)) (llm.Message, error) {
	for range 10 {
		if err := waitForInterval(ctx, m.outputInterval); err != nil {
			return llm.Message{}, err
		}
		onOutput("")
	}
	return llm.Message{}, nil
}

func TestModelTimeoutCountsTimeWithoutOutput(t *testing.T) {
	for outputInterval, expected := range map[time.Duration]error{89 * time.Second: nil, 91 * time.Second: errTimeout} {
		synctest.Test(t, func(t *testing.T) {
			service := &Service{Dependencies: Dependencies{Model: reasoningModel{outputInterval}, ModelTimeout: 90 * time.Second}}

			_, err := newTurnRunner(service, claimedTurn{}, func(string, any) {}).requestCompletion(t.Context())

			assert.Equal(t, expected, err)
		})
	}
}
