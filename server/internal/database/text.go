package database

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// NormalizeText trims text, composes its accents and replaces control characters with spaces.
func NormalizeText(text string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
			return ' '
		}
		return character
	}, norm.NFC.String(text)))
}

// TruncateText returns the first maxRuneCount code points of text.
func TruncateText(text string, maxRuneCount int) string {
	runeCount := 0
	for byteIndex := range text {
		if runeCount == maxRuneCount {
			return text[:byteIndex]
		}
		runeCount++
	}
	return text
}

// SanitizeText removes NUL and replaces invalid UTF-8, both of which PostgreSQL rejects.
func SanitizeText(text string) string {
	return strings.ReplaceAll(strings.ToValidUTF8(text, "\uFFFD"), "\x00", "")
}
