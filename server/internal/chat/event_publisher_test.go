package chat

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
)

func TestTokensAfterTheFirstOfEachBlockAreJoinedInOrder(t *testing.T) {
	publisher := &eventPublisher{}
	publishTokens := func(texts ...string) {
		for _, text := range texts {
			publisher.publishEvent(eventToken, api.TokenEvent{Text: text})
		}
	}

	publishTokens("", "Keep", " on", " ice.")
	publisher.publishEvent(eventBlock, struct{}{})
	publishTokens("Then", " spin", " down.")

	assert.Equal(t, []Event{
		{Name: eventToken, Data: `{"text":""}`},
		{Name: eventToken, Data: `{"text":"Keep"}`},
		{Name: eventToken, Data: `{"text":" on ice."}`},
		{Name: eventBlock, Data: `{}`},
		{Name: eventToken, Data: `{"text":"Then"}`},
		{Name: eventToken, Data: `{"text":" spin down."}`},
	}, publisher.collectEvents())
}
