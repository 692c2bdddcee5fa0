package fakemodel

import (
	"regexp"
	"slices"
	"strings"
)

var (
	// wordPattern matches a word in its group, or else one character that separates phrases. An
	// untranslated Chinese protein name is a word, so that a search does not ignore it.
	wordPattern     = regexp.MustCompile(`([\p{Latin}\p{Greek}\d][\p{Latin}\p{Greek}\d_'-]*|\p{Han}{2,}(?:酶|蛋白|素))|\S`)
	organismPattern = regexp.MustCompile(`\b(?:from|in) ([A-Z][a-z]+(?: [a-z]+(?:us|is|a|ae|ens|um|i|er))?)\b|` +
		`(?i:\b(humans?|mouse|rat|yeast|plants?|animals?|mammals?|mammalian|fish|insects?|bacterial?|fungi|fungal|archaeal?|` +
		`E\. ?coli|Arabidopsis|Bacillus|Drosophila|Gallus)\b)`)
	expressionHostPattern = compileKeywords(`(solub|express|aggregat|bodies)\w* (\w+ )?in \S+( coli)?`, `在.{2,6}[中里内].{0,3}(表达|溶|包涵体)`)
	contractionPattern    = regexp.MustCompile(`['’](s|d|m|re|ve|ll)\b`)
	// proteinNamePattern matches a phrase up to its last gene symbol or word with the ending of a
	// protein's name, and any number or letter after it, as in "carbonic anhydrase 2".
	proteinNamePattern = regexp.MustCompile(`^.*(\b([A-Za-z]+[A-Z\d]\w+|[A-Za-z]{2,}[A-Z\d]|\w{3,}(ase|zyme|feron)s?|\w{2,}[^aeh\W]ins?|` +
		`(recep|fac|inhibi|activa|regula)tors?|repressors?|transporters?|channels?|hormones?|antigens?|fluorescent|14-3-3)\b|酶|蛋白)\S*( ([A-Z\d]{1,3}|alpha|beta|gamma|delta|zeta)\b)?`)
	// proteinClassPattern matches a protein name in the plural.
	proteinClassPattern = regexp.MustCompile(`[a-z]s$`)
)

// subjectText is the part of a question, with its terms in English, that no pattern has consumed.
type subjectText string

func newSubjectText(text string) *subjectText {
	return new(subjectText(glossaryReplacer.Replace(contractionPattern.ReplaceAllString(text, ""))))
}

func newSubjectTextWithoutOrganism(text string) *subjectText {
	subject := newSubjectText(text)
	subject.cutPhrase(organismPattern)
	return subject
}

// cutPhrase removes the first match of pattern and returns its non-empty groups, joined by spaces.
func (t *subjectText) cutPhrase(pattern *regexp.Regexp) string {
	match := pattern.FindStringSubmatch(string(*t))
	if match == nil {
		return ""
	}
	bounds := pattern.FindStringIndex(string(*t))
	*t = (*t)[:bounds[0]] + " , " + (*t)[bounds[1]:]
	return strings.Join(slices.DeleteFunc(match[1:], func(group string) bool { return group == "" }), " ")
}

// listPhrases returns the runs of words between stop words and punctuation.
func (t *subjectText) listPhrases() []string {
	var phrases, words []string
	for _, match := range wordPattern.FindAllStringSubmatch(chineseStopWordPattern.ReplaceAllString(string(*t), ",")+",", -1) {
		if word := match[1]; word != "" && !slices.Contains(stopWords, strings.ToLower(word)) {
			words = append(words, word)
		} else if len(words) > 0 {
			phrases, words = append(phrases, strings.Join(words, " ")), nil
		}
	}
	return phrases
}

// listNamePhrases returns the phrases of text that may name a protein or a ligand.
func listNamePhrases(text string) []string {
	return newSubjectTextWithoutOrganism(ordinalPattern.ReplaceAllString(text, ",")).listPhrases()
}

// findSourceOrganism ignores an expression host, as in "Is GFP soluble in E. coli?".
func findSourceOrganism(text string) string {
	return newSubjectText(expressionHostPattern.ReplaceAllString(text, " ")).cutPhrase(organismPattern)
}

// findProteinName returns the first accession in text, or its first phrase that looks like the name
// of a protein, or "".
func findProteinName(text string) string {
	if accession := accessionPattern.FindString(text); accession != "" {
		return accession
	}
	for _, phrase := range listNamePhrases(text) {
		if name := proteinNamePattern.FindString(variantPattern.ReplaceAllString(phrase, "")); name != "" {
			return strings.TrimSpace(name)
		}
	}
	return ""
}
