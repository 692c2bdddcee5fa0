package chat

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"strconv"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	eventToken     = "token"
	eventBlock     = "block"
	eventToolCall  = "toolcall"
	eventDone      = "done"
	eventFailed    = "failed"
	eventHeartbeat = "heartbeat"

	eventStreamExpiry = 15 * time.Minute
	// endEntryID marks the end of a Redis stream. It sorts after the events, whose IDs are "0-N".
	endEntryID = "1-0"
)

// Event is one server-sent event. Data is JSON.
type Event struct {
	Name string
	Data string
}

type publishFunc func(name string, data any)

// newEvent panics if data is not JSON-encodable, which holds for no API type.
func newEvent(name string, data any) Event {
	encoded, err := json.Marshal(data)
	if err != nil {
		panic(err)
	}
	return Event{Name: name, Data: string(encoded)}
}

// eventPublisher copies the events of one turn to its Redis stream in the background, so that Redis
// never delays the turn. If Redis loses the stream, it writes every event again under the same ID.
type eventPublisher struct {
	redis          *redis.Client
	key            string
	changed        chan struct{}
	waitGroup      sync.WaitGroup
	publishedCount int

	mutex  sync.Mutex
	events []Event
}

func (s *Service) buildStreamKey(turnID uuid.UUID) string {
	return s.RedisPrefix + "turn-events:" + turnID.String()
}

func (s *Service) startEventPublisher(ctx context.Context, turnID uuid.UUID) *eventPublisher {
	publisher := &eventPublisher{redis: s.Redis, key: s.buildStreamKey(turnID), changed: make(chan struct{}, 1)}
	publisher.waitGroup.Go(func() {
		for isOpen := true; isOpen; {
			select {
			case _, isOpen = <-publisher.changed:
			case <-time.After(s.Timing.HeartbeatInterval):
			}
			publisher.flushEvents(ctx)
		}
	})
	return publisher
}

func (p *eventPublisher) publishEvent(name string, data any) {
	event := newEvent(name, data)
	p.mutex.Lock()
	p.events = append(p.events, event)
	p.mutex.Unlock()
	select {
	case p.changed <- struct{}{}:
	default:
	}
}

// close returns after the last flush.
func (p *eventPublisher) close() {
	close(p.changed)
	p.waitGroup.Wait()
}

func (p *eventPublisher) flushEvents(ctx context.Context) {
	p.mutex.Lock()
	events := p.events
	p.mutex.Unlock()

	transaction := p.redis.TxPipeline()
	if p.publishedCount == 0 {
		transaction.Del(ctx, p.key)
	}
	for index := p.publishedCount; index < len(events); index++ {
		transaction.XAdd(ctx, &redis.XAddArgs{
			Stream:     p.key,
			NoMkStream: p.publishedCount > 0,
			ID:         "0-" + strconv.Itoa(index+1),
			Values:     []string{events[index].Name, events[index].Data},
		})
	}
	streamExists := transaction.Expire(ctx, p.key, eventStreamExpiry)
	_, err := transaction.Exec(ctx)

	p.publishedCount = len(events)
	if err != nil || !streamExists.Val() {
		p.publishedCount = 0
	}
	if err != nil && !errors.Is(err, redis.Nil) && ctx.Err() == nil {
		slog.WarnContext(ctx, "publishing turn events failed", "key", p.key, "error", err)
	}
}

// publishTurnEnd makes stream readers load the turn from PostgreSQL. If it fails, as it does for a
// stream that has already ended, they do so at their next heartbeat.
func (s *Service) publishTurnEnd(ctx context.Context, turnID uuid.UUID) {
	key := s.buildStreamKey(turnID)
	transaction := s.Redis.TxPipeline()
	transaction.XAdd(ctx, &redis.XAddArgs{Stream: key, ID: endEntryID, Values: []string{"end", ""}})
	transaction.Expire(ctx, key, eventStreamExpiry)
	if _, err := transaction.Exec(ctx); err != nil {
		slog.DebugContext(ctx, "publishing turn end failed", "messageId", turnID, "error", err)
	}
}
