package database

import "strings"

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
