package database

import "strings"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns a LIKE pattern that matches text containing query literally.
func BuildContainsPattern(query string) string {
	return "%" + likeEscaper.Replace(query) + "%"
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
