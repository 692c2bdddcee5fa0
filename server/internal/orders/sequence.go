package orders

import (
	"strings"
	"unicode"

	"foldwell/server/internal/api"
	"foldwell/server/internal/locale"
)

// sequenceRule is the alphabet and the inclusive length range that a service accepts.
type sequenceRule struct {
	alphabet             string
	minLength, maxLength int
	unit                 string
}

var (
	synthesisRule = sequenceRule{alphabet: "ACGTN", minLength: 50, maxLength: 10_000, unit: "bp"}
	codingDNARule = sequenceRule{alphabet: "ACGTN", minLength: 90, maxLength: 9_000, unit: "bp"}
	proteinRule   = sequenceRule{alphabet: "ACDEFGHIKLMNPQRSTVWYX", minLength: 30, maxLength: 3_000, unit: "aa"}
)

func selectSequenceRule(service api.OrderService, seqType api.SeqType) (sequenceRule, error) {
	switch {
	case service == api.OrderServiceSynthesis && seqType != api.SeqTypeDNA:
		return sequenceRule{}, errSynthesisNeedsDNA
	case service == api.OrderServiceSynthesis:
		return synthesisRule, nil
	case seqType == api.SeqTypeDNA:
		return codingDNARule, nil
	default:
		return proteinRule, nil
	}
}

// parseSequence returns input in upper case, without whitespace and its FASTA header.
func parseSequence(input string, service api.OrderService, seqType api.SeqType) (string, error) {
	rule, err := selectSequenceRule(service, seqType)
	if err != nil {
		return "", err
	}
	characters, err := extractSequenceCharacters(input)
	if err != nil {
		return "", err
	}
	// Validation precedes upper-casing, which maps some non-ASCII letters to ASCII ones.
	allowedCharacters := rule.alphabet + strings.ToLower(rule.alphabet)
	for index, character := range characters {
		if !strings.ContainsRune(allowedCharacters, character) {
			return "", errInvalidCharacters.WithData(locale.Data{
				"Character": string(character), "Position": index + 1, "Alphabet": rule.alphabet,
			})
		}
	}
	if len(characters) < rule.minLength || len(characters) > rule.maxLength {
		return "", errSequenceLength.WithData(locale.Data{
			"Length": len(characters), "Min": rule.minLength, "Max": rule.maxLength, "Unit": rule.unit,
		})
	}
	return strings.ToUpper(string(characters)), nil
}

func extractSequenceCharacters(input string) ([]rune, error) {
	var characters []rune
	hasHeader := false
	for line := range strings.FieldsFuncSeq(input, isLineBreak) {
		line = strings.Join(strings.FieldsFunc(line, isInvisible), "")
		switch {
		case !strings.HasPrefix(line, ">"):
			characters = append(characters, []rune(line)...)
		case hasHeader || len(characters) > 0:
			return nil, errMultipleRecords
		default:
			hasHeader = true
		}
	}
	return characters, nil
}

func isLineBreak(character rune) bool {
	return strings.ContainsRune("\n\r\v\f\u0085\u2028\u2029", character)
}

// isInvisible matches whitespace and format characters such as the byte order mark.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}
