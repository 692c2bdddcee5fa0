package paste

import (
	"slices"
	"strings"
	"unicode"
)

// word is one match of wordPattern with its byte offsets.
type word struct {
	text       string
	start, end int
}

func findWord(text string, offset int) (word, bool) {
	match := wordPattern.FindStringIndex(text[offset:])
	if match == nil {
		return word{}, false
	}
	start, end := offset+match[0], offset+match[1]
	if text[start] == '>' {
		end += strings.IndexByte(text[end:], '\n') + 1
	}
	return word{text: text[start:end], start: start, end: end}, true
}

func (w word) isHeader() bool {
	return w.text[0] == '>'
}

// isUpperCase tolerates a few lower-case letters, which mark mutations.
func (w word) isUpperCase() bool {
	lowerCaseCount := 0
	for _, letter := range w.text {
		if unicode.IsLower(letter) {
			lowerCaseCount++
		}
	}
	return lowerCaseCount*4 < len(w.text)
}

// isCapitalized reports the case of a word that starts a sentence, such as "What".
func (w word) isCapitalized() bool {
	return len(w.text) > 1 && w.text != strings.ToLower(w.text) && w.text[1:] == strings.ToLower(w.text[1:])
}

// canStartSequence excludes hyphenated names and the carbon chains of SMILES.
func (w word) canStartSequence() bool {
	isHyphenatedName := strings.Contains(w.text, "-") && (!w.isUpperCase() || !alignmentRowPattern.MatchString(w.text))
	return !isHyphenatedName && strings.Trim(w.getResidues(), "CNO") != ""
}

// hasStandardWidth reports the width of a full line in a FASTA file.
func (w word) hasStandardWidth() bool {
	return slices.Contains([]int{50, 60, 70, 80}, len(w.text))
}

// followsProse reports a letter before w on its line of text.
func (w word) followsProse(text string) bool {
	index := strings.LastIndexFunc(text[:w.start], func(character rune) bool { return character == '\n' || unicode.IsLetter(character) })
	return index >= 0 && text[index] != '\n'
}

func (w word) getResidues() string {
	return strings.ToUpper(strings.ReplaceAll(w.text, "-", ""))
}

func joinResidues(words []word) string {
	var residues strings.Builder
	for _, part := range words {
		residues.WriteString(part.getResidues())
	}
	return residues.String()
}

// hasResidueComposition reports whether at most 1 letter in 25 is B, J, O, U or Z. Those letters are
// rare in proteins and make up an eighth of English. RNA is recognized by its own alphabet.
func hasResidueComposition(residues string) bool {
	rareCount := 0
	for _, letter := range residues {
		if strings.ContainsRune("BJOUZ", letter) {
			rareCount++
		}
	}
	return rareCount*25 <= len(residues) || strings.Trim(residues, "ACGUN") == ""
}
