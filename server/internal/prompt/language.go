package prompt

import (
	"regexp"

	"foldwell/server/internal/api"
)

var (
	chineseCharacterPattern = regexp.MustCompile(`\p{Han}`)
	// englishWordPattern excludes accessions, mutations and acronyms, which both languages use.
	englishWordPattern = regexp.MustCompile(`\b[A-Za-z][a-z]+\b`)
	fileNamePattern    = regexp.MustCompile(`\s\S+\.[a-z]{2,5}\b`)
)

// DetectLanguage returns the language of prose, or fallback if it has no words. Chinese questions
// often contain English terms, so one Chinese character outweighs two English words.
func DetectLanguage(prose string, fallback api.Language) api.Language {
	prose = fileNamePattern.ReplaceAllString(prose, " ")
	characterCount := len(chineseCharacterPattern.FindAllStringIndex(prose, -1))
	wordCount := len(englishWordPattern.FindAllStringIndex(prose, -1))
	switch {
	case characterCount == 0 && wordCount == 0:
		return fallback
	case characterCount*2 >= wordCount:
		return api.LanguageZh
	default:
		return api.LanguageEn
	}
}
