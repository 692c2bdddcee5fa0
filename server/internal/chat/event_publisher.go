package chat

import (
	"context"
	"errors"
	"log/slog"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"foldwell/server/internal/api"
)

const (
	// Tokens are joined for minTokenBatchInterval, and for longer on a busy server, so that a process
	// publishes at most maxTokenBatchesPerSecond however many turns it runs.
	minTokenBatchInterval    = 50 * time.Millisecond
	maxTokenBatchesPerSecond = 800

	// endEntryID marks the end of a Redis stream. It sorts after the events, whose IDs are "0-N".
	endEntryID = "1-0"
)

// eventPublisher copies the events of one turn to its Redis stream in the background, so that Redis
// never delays the turn. If Redis loses the stream, it writes every event again under the same ID.
type eventPublisher struct {
	redis *redis.Client
	key   string
	// expiry is renewed by each flush, so it removes only the events of a dead worker.
	expiry           time.Duration
	changed          chan struct{}
	waitGroup        sync.WaitGroup
	publishedCount   int
	hasLoggedFailure bool

	mutex  sync.Mutex
	events []Event
	// The first text of a block is published at once. While isBatching, later text joins batchedText.
	isBatching  bool
	batchedText strings.Builder
}

func (s *Service) buildStreamKey(turnID uuid.UUID) string {
	return s.RedisPrefix + "turn-events:" + turnID.String()
}

func (s *Service) startEventPublisher(ctx context.Context, turnID uuid.UUID) *eventPublisher {
	publisher := &eventPublisher{
		redis:   s.Redis,
		key:     s.buildStreamKey(turnID),
		expiry:  s.Timing.HeartbeatTimeout,
		changed: make(chan struct{}, 1),
	}
	publisher.waitGroup.Go(func() {
		var flushedAt time.Time
		for isOpen := true; isOpen; {
			batchInterval := time.Duration(s.localTurns.countTurns()) * time.Second / maxTokenBatchesPerSecond
			select {
			case _, isOpen = <-publisher.changed:
			case <-time.After(max(minTokenBatchInterval, batchInterval)):
			}
			// A flush without new events detects a lost stream.
			events := publisher.collectEvents()
			if len(events) > publisher.publishedCount || time.Since(flushedAt) > s.Timing.HeartbeatInterval {
				publisher.flushEvents(ctx, events)
				flushedAt = time.Now()
			}
		}
	})
	return publisher
}

func (p *eventPublisher) publishEvent(name string, data any) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	token, isToken := data.(api.TokenEvent)
	if isToken && p.isBatching {
		p.batchedText.WriteString(token.Text)
		return
	}
	p.endTokenBatch()
	p.events, p.isBatching = append(p.events, newEvent(name, data)), token.Text != ""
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

func (p *eventPublisher) collectEvents() []Event {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endTokenBatch()
	return p.events
}

// endTokenBatch requires the lock on mutex.
func (p *eventPublisher) endTokenBatch() {
	if p.batchedText.Len() > 0 {
		p.events = append(p.events, newEvent(eventToken, api.TokenEvent{Text: p.batchedText.String()}))
		p.batchedText.Reset()
	}
}

func (p *eventPublisher) flushEvents(ctx context.Context, events []Event) {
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
	streamExists := transaction.PExpire(ctx, p.key, p.expiry)
	_, err := transaction.Exec(ctx)

	p.publishedCount = len(events)
	if err != nil || !streamExists.Val() {
		p.publishedCount = 0
	}
	if err != nil && !errors.Is(err, redis.Nil) && ctx.Err() == nil && !p.hasLoggedFailure {
		p.hasLoggedFailure = true
		slog.WarnContext(ctx, "publishing turn events failed", "key", p.key, "error", err)
	}
}

// publishTurnEnd makes stream readers load the turn from PostgreSQL. If it fails, as it does for a
// stream that has already ended, they do so at their next heartbeat.
func (s *Service) publishTurnEnd(ctx context.Context, turnID uuid.UUID) {
	key := s.buildStreamKey(turnID)
	transaction := s.Redis.TxPipeline()
	transaction.XAdd(ctx, &redis.XAddArgs{Stream: key, ID: endEntryID, Values: []string{"end", ""}})
	transaction.PExpire(ctx, key, s.Timing.EventRetention)
	if _, err := transaction.Exec(ctx); err != nil {
		slog.DebugContext(ctx, "publishing turn end failed", "messageId", turnID, "error", err)
	}
}
