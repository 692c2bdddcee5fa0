// Package mutation reads, scores and predicts amino acid substitutions.
package mutation

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/width"

	"foldwell/server/internal/bio/protein"
)

const substitutionSeparators = "/:+,;_、"

var (
	substitutionPattern = regexp.MustCompile(`^(?:[pP]\.)?\(?([A-Za-z]+)(\d{1,6})([A-Za-z]+)\)?$`)
	wildTypePattern     = regexp.MustCompile(`(?i)^(wt|wild[ _-]?type|parent|野生型)$`)
)

// Substitution replaces the residue WildType at the 1-based Position with Mutant.
type Substitution struct {
	WildType byte
	Position int
	Mutant   byte
}

// String returns the one-letter notation, such as A12V.
func (s Substitution) String() string {
	return fmt.Sprintf("%c%d%c", s.WildType, s.Position, s.Mutant)
}

// Variant is a set of substitutions at distinct positions. The empty Variant is the wild type.
type Variant []Substitution

// String returns the substitutions joined by slashes, such as A12V/G30S.
func (v Variant) String() string {
	names := make([]string, len(v))
	for index, substitution := range v {
		names[index] = substitution.String()
	}
	return strings.Join(names, "/")
}

// Positions returns the 1-based position of each substitution.
func (v Variant) Positions() []int {
	positions := make([]int, len(v))
	for index, substitution := range v {
		positions[index] = substitution.Position
	}
	return positions
}

// SortByPosition sorts the substitutions in place.
func (v Variant) SortByPosition() {
	slices.SortFunc(v, func(a, b Substitution) int { return a.Position - b.Position })
}

// Apply returns sequence with the substitutions made.
func (v Variant) Apply(sequence string) string {
	letters := []byte(sequence)
	for _, substitution := range v {
		letters[substitution.Position-1] = substitution.Mutant
	}
	return string(letters)
}

// NotationError reports text that is not a list of substitutions at distinct positions.
type NotationError struct {
	Text string
}

func (e *NotationError) Error() string {
	return fmt.Sprintf("%q is not a list of substitutions at distinct positions", e.Text)
}

// MismatchError reports a substitution whose wild-type residue is not in the sequence.
type MismatchError struct {
	Substitution Substitution
	// ActualResidue is 0 when the position is outside the sequence.
	ActualResidue byte
	// Shift, unless 0, makes every substitution of a table match when it is added to the positions.
	Shift int
}

func (e *MismatchError) Error() string {
	if e.ActualResidue == 0 {
		return fmt.Sprintf("substitution %s is outside the sequence", e.Substitution)
	}
	return fmt.Sprintf("substitution %s does not match residue %c", e.Substitution, e.ActualResidue)
}

// ParseVariant reads notation such as A12V, a12v, p.Ala12Val, A12V/G30S or WT, and checks it
// against sequence. The result is sorted by position and omits synonymous substitutions.
// The error is a *NotationError or a *MismatchError.
func ParseVariant(text, sequence string) (Variant, error) {
	variant, ok := parseNotation(text)
	if !ok {
		return nil, &NotationError{Text: text}
	}
	for _, substitution := range variant {
		if substitution.Position < 1 || substitution.Position > len(sequence) {
			return nil, &MismatchError{Substitution: substitution}
		}
		if actual := sequence[substitution.Position-1]; actual != substitution.WildType {
			return nil, &MismatchError{Substitution: substitution, ActualResidue: actual}
		}
	}
	return slices.DeleteFunc(variant, func(s Substitution) bool { return s.WildType == s.Mutant }), nil
}

func parseNotation(text string) (Variant, bool) {
	text = strings.TrimSpace(width.Fold.String(text))
	if wildTypePattern.MatchString(text) {
		return nil, true
	}
	isSeparator := func(r rune) bool { return unicode.IsSpace(r) || strings.ContainsRune(substitutionSeparators, r) }
	var variant Variant
	for field := range strings.FieldsFuncSeq(text, isSeparator) {
		substitution, ok := parseSubstitution(field)
		if !ok || slices.Contains(variant.Positions(), substitution.Position) {
			return nil, false
		}
		variant = append(variant, substitution)
	}
	variant.SortByPosition()
	return variant, len(variant) > 0
}

func parseSubstitution(text string) (Substitution, bool) {
	match := substitutionPattern.FindStringSubmatch(text)
	if match == nil {
		return Substitution{}, false
	}
	wildType, isWildTypeValid := protein.ParseResidueName(match[1])
	position, err := strconv.Atoi(match[2])
	mutant, isMutantValid := protein.ParseResidueName(match[3])
	return Substitution{wildType, position, mutant}, isWildTypeValid && isMutantValid && err == nil
}
