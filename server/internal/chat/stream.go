package chat

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
)

// Stream is one client's authorized view of the events of a turn.
type Stream struct {
	service     *Service
	turn        turnRow
	lastEntryID string
}

// OpenStream returns the stream of one of the owner's assistant messages.
func (s *Service) OpenStream(ctx context.Context, ownerID, messageID uuid.UUID) (*Stream, error) {
	turn, err := getTurn(s.DB.WithContext(ctx), ownerID, messageID)
	if err != nil {
		return nil, err
	}
	// SendEvents acquires the slot, because it is never called for a response whose body is not sent.
	if !turn.isFinished() && !s.streamLimiter.hasFreeSlot(ownerID) {
		return nil, errTooManyStreams
	}
	return &Stream{service: s, turn: turn, lastEntryID: "0-0"}, nil
}

// SendEvents replays the turn from its start and follows it to its done or failed event. It returns
// early when send fails, ctx ends, the turn is deleted or the server shuts down.
func (s *Stream) SendEvents(ctx context.Context, send func(Event) error) error {
	if err := s.sendAnswerEvents(ctx, send); err != nil {
		return err
	}
	result, err := describeTurnResult(s.service.DB.WithContext(ctx), s.turn)
	if err != nil {
		return err
	}
	if s.turn.Status == api.MessageStatusFailed {
		return send(newEvent(eventFailed, result))
	}
	return send(newEvent(eventDone, result))
}

// sendAnswerEvents sends a finished turn from PostgreSQL, and any other from Redis until it finishes.
func (s *Stream) sendAnswerEvents(ctx context.Context, send func(Event) error) error {
	if s.turn.isFinished() {
		return sendAll(listAnswerEvents(s.turn.Output.Answer), send)
	}
	if err := s.service.streamLimiter.acquireSlot(s.turn.OwnerID); err != nil {
		return err
	}
	defer s.service.streamLimiter.releaseSlot(s.turn.OwnerID)
	if err := send(heartbeatEvent); err != nil {
		return err
	}
	for !s.turn.isFinished() {
		if err := s.relayEvents(ctx, send); err != nil {
			return err
		}
		switch turn, err := getTurn(s.service.DB.WithContext(ctx), s.turn.OwnerID, s.turn.ID); {
		case err == nil:
			s.turn = turn
		case errors.Is(err, apperror.ErrNotFound) || ctx.Err() != nil:
			return err
		default:
			slog.WarnContext(ctx, "checking a streamed turn failed", "messageId", s.turn.ID, "error", err)
		}
	}
	return nil
}

// relayEvents sends the entries of the Redis stream until it ends or a heartbeat is due.
func (s *Stream) relayEvents(ctx context.Context, send func(Event) error) error {
	for {
		// go-redis does not interrupt a blocking read when its context is cancelled. Only a shutdown
		// abandons the read, so a stream keeps its slot for as long as it holds a Redis connection.
		received := make(chan []redis.XMessage, 1)
		go func() { received <- s.readEntries(ctx) }()
		var entries []redis.XMessage
		select {
		case <-s.service.ShutdownStarted:
			return context.Canceled
		case entries = <-received:
		}
		if len(entries) == 0 {
			return send(heartbeatEvent)
		}
		s.lastEntryID = entries[len(entries)-1].ID
		if err := sendAll(convertEntries(entries), send); err != nil || s.lastEntryID == endEntryID {
			return err
		}
	}
}

// readEntries returns no entries after StreamHeartbeatInterval, also while Redis is unreachable.
func (s *Stream) readEntries(ctx context.Context) []redis.XMessage {
	interval := s.service.Timing.StreamHeartbeatInterval
	arguments := &redis.XReadArgs{Streams: []string{s.service.buildStreamKey(s.turn.ID), s.lastEntryID}, Block: interval}
	streams, err := s.service.StreamRedis.XRead(ctx, arguments).Result()
	if err != nil && !errors.Is(err, redis.Nil) {
		_ = waitForInterval(ctx, interval)
	}
	if len(streams) == 0 {
		return nil
	}
	return streams[0].Messages
}

func convertEntries(entries []redis.XMessage) []Event {
	var events []Event
	for _, entry := range entries {
		for name, data := range entry.Values {
			if entry.ID != endEntryID {
				events = append(events, Event{Name: name, Data: fmt.Sprint(data)})
			}
		}
	}
	return events
}

func listAnswerEvents(stored answer) []Event {
	var events []Event
	for _, card := range stored.ToolCalls {
		events = append(events, newEvent(eventToolCall, card))
	}
	for _, block := range stored.Blocks {
		events = append(events, newEvent(eventBlock, block))
	}
	return events
}

func sendAll(events []Event, send func(Event) error) error {
	for _, event := range events {
		if err := send(event); err != nil {
			return err
		}
	}
	return nil
}
