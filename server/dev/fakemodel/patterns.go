package fakemodel

import (
	"regexp"
	"strconv"
	"strings"
)

// compileKeywords compiles a case-insensitive pattern that matches any of alternatives.
func compileKeywords(alternatives ...string) *regexp.Regexp {
	return regexp.MustCompile("(?is)" + strings.Join(alternatives, "|"))
}

// newKeywordMatcher returns the Matches function of an intent that depends on keywords alone.
func newKeywordMatcher(alternatives ...string) func(question Question) bool {
	pattern := compileKeywords(alternatives...)
	return func(question Question) bool { return question.HasKeyword(pattern) }
}

// findInteger returns the number that one of pattern's groups captures in text, or 0.
func findInteger(pattern *regexp.Regexp, text string) int {
	match := pattern.FindStringSubmatch(text)
	if match == nil {
		return 0
	}
	number, _ := strconv.Atoi(strings.Join(match[1:], ""))
	return number
}

// removePhrase removes phrase from text where it occurs as whole words, ignoring case.
func removePhrase(text, phrase string) string {
	if !strings.Contains(strings.ToLower(text), strings.ToLower(phrase)) {
		return text
	}
	return compileKeywords(`(^|\W)`+regexp.QuoteMeta(phrase)+`(\W|$)`).ReplaceAllString(text, "$1 $2")
}

func containsPhrase(text, phrase string) bool {
	return removePhrase(text, phrase) != text
}
