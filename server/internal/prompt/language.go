package prompt

import (
	"regexp"

	"foldwell/server/internal/api"
)

var (
	chineseCharacterPattern = regexp.MustCompile(`\p{Han}`)
	// englishWordPattern excludes accessions, mutations and acronyms, which both languages use.
	englishWordPattern = regexp.MustCompile(`\b[A-Za-z][a-z]+\b`)
	// neutralPattern matches file names and the symbols that both languages use.
	neutralPattern = regexp.MustCompile(`\s\S+\.[a-z]{2,5}\b|(?i:\b(?:kcat|k[mdi]|tm|vmax|ok)\b)`)
	// requestPattern matches the words that open an English request or mark a Chinese one.
	requestPattern = regexp.MustCompile(`(?i:(?:^|[.?!]\s+)(?:what|which|why|how|is|are|does|can|could|should|please|` +
		`explain|translate|summari[sz]e|analy[sz]e|predict|find|compare) [a-z])|请|帮我|吗|什么|如何|怎[么样]|哪|[是能]否|解释|翻译|总结`)
)

// DetectLanguage returns the language of prose, or fallback if it has no words. The first request
// word decides, because the rest may be a quotation in the other language. Without one, a Chinese
// character outweighs two English words, because Chinese questions often contain English terms.
func DetectLanguage(prose string, fallback api.Language) api.Language {
	switch requestWord := requestPattern.FindString(prose); {
	case chineseCharacterPattern.MatchString(requestWord):
		return api.LanguageZh
	case requestWord != "":
		return api.LanguageEn
	}
	prose = neutralPattern.ReplaceAllString(prose, " ")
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
