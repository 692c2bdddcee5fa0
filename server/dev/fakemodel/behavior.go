package fakemodel

import (
	"context"
	"errors"
	"strings"
	"time"
)

const (
	// leadingTokenCount is the number of tokens that precede a hold or a failure.
	leadingTokenCount = 12
	// holdOutputInterval is the interval of the hidden output that keeps a held turn from timing out.
	holdOutputInterval = 20 * time.Millisecond
)

// Behavior is a way in which tests make the model respond.
type Behavior string

// The behaviors.
const (
	// BehaviorNormal removes a rule and releases the requests that it blocks.
	BehaviorNormal Behavior = "normal"
	// BehaviorStall produces no output.
	BehaviorStall Behavior = "stall"
	// BehaviorHold streams the leading tokens and then only hidden output.
	BehaviorHold Behavior = "hold"
	// BehaviorFail streams the leading tokens and then returns an error.
	BehaviorFail Behavior = "fail"
)

// IsValid reports whether b is one of the behaviors.
func (b Behavior) IsValid() bool {
	return b == BehaviorNormal || b == BehaviorStall || b == BehaviorHold || b == BehaviorFail
}

var errRequestedFailure = errors.New("fake model failed as requested")

type behaviorRule struct {
	behavior Behavior
	released chan struct{}
}

// SetBehavior applies behavior to every question that contains match, replacing its earlier rule.
func (m *Model) SetBehavior(match string, behavior Behavior) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if rule, isFound := m.rules[match]; isFound {
		close(rule.released)
		delete(m.rules, match)
	}
	if behavior != BehaviorNormal {
		m.rules[match] = behaviorRule{behavior: behavior, released: make(chan struct{})}
	}
}

func (m *Model) findRule(questionText string) behaviorRule {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	for match, rule := range m.rules {
		if strings.Contains(questionText, match) {
			return rule
		}
	}
	return behaviorRule{behavior: BehaviorNormal}
}

func (r behaviorRule) applyBeforeOutput(ctx context.Context) error {
	if r.behavior != BehaviorStall {
		return nil
	}
	return r.waitForRelease(ctx, func(string) {})
}

func (r behaviorRule) applyAfterLeadingTokens(ctx context.Context, onOutput func(text string)) error {
	switch r.behavior {
	case BehaviorFail:
		return errRequestedFailure
	case BehaviorHold:
		return r.waitForRelease(ctx, onOutput)
	default:
		return nil
	}
}

func (r behaviorRule) waitForRelease(ctx context.Context, onOutput func(text string)) error {
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-r.released:
			return nil
		case <-time.After(holdOutputInterval):
			onOutput("")
		}
	}
}
