// Package fakemodel is the rule-based fake of the language model. It selects tools by keyword and
// writes its answer from their real output. routing.go lists the kinds of question that it handles.
package fakemodel

import (
	"context"
	"regexp"
	"sync"
	"time"

	"foldwell/server/internal/llm"
)

// tokenPattern splits text into words and pairs of Chinese characters.
var tokenPattern = regexp.MustCompile(`\p{Han}{1,2}|[^\s\p{Han}]+\s*|\s+`)

// Model implements llm.Model.
type Model struct {
	tokenInterval time.Duration
	mutex         sync.Mutex
	rules         map[string]behaviorRule
}

// New returns a model that waits tokenInterval between tokens.
func New(tokenInterval time.Duration) *Model {
	return &Model{tokenInterval: tokenInterval, rules: map[string]behaviorRule{}}
}

// StreamCompletion implements llm.Model.
func (m *Model) StreamCompletion(ctx context.Context, request llm.Request, onOutput func(text string)) (llm.Message, error) {
	question, err := parseQuestion(request)
	if err != nil {
		return llm.Message{}, err
	}
	rule := m.findRule(question.RawText)
	if err := rule.applyBeforeOutput(ctx); err != nil {
		return llm.Message{}, err
	}
	reply, err := buildReply(question, len(request.Tools) > 0)
	if err != nil {
		return llm.Message{}, err
	}

	tokens := tokenPattern.FindAllString(reply.Content, -1)
	for index, token := range tokens {
		onOutput(token)
		if index == min(leadingTokenCount, len(tokens))-1 {
			if err := rule.applyAfterLeadingTokens(ctx, onOutput); err != nil {
				return llm.Message{}, err
			}
		}
		select {
		case <-ctx.Done():
			return llm.Message{}, ctx.Err()
		case <-time.After(m.tokenInterval):
		}
	}
	return reply, nil
}
