package fakemodel

import (
	"regexp"
	"strconv"
	"strings"
)

const (
	residueNameExpression  = `(?i:ala|arg|asn|asp|cys|gln|glu|gly|his|ile|leu|lys|met|phe|pro|ser|thr|trp|tyr|val)`
	substitutionExpression = `\b(?:[ac-ik-np-tvwy]\d+[ac-ik-np-tvwy]|` + residueNameExpression + `\d+` + residueNameExpression + `)\b`
)

var (
	variantPattern = compileKeywords(substitutionExpression + `(?:[/:+]` + substitutionExpression + `)*`)
	// spelledSubstitutionPattern matches "L28 to F", which stands for L28F.
	spelledSubstitutionPattern = regexp.MustCompile(`\b([A-Z]\d+) ?(?:to|with|→|->|替?换[成为]|突?变[成为]|改[成为]) ?([A-Z])\b`)
	// siteResiduePattern matches Asp189, B:Asp189 and D189, but not a mutation such as D189S.
	siteResiduePattern = regexp.MustCompile(`\b(?:[A-Z]:)?(?:` + residueNameExpression + `\d{1,4}[A-Z]?|[AC-IK-NP-TVWY]\d{2,4})\b`)
	chainListPattern   = regexp.MustCompile(`(?:[Cc]hains? |链 ?)[A-Z]\b(?:(?:, ?| and | ?[和与、] ?)[A-Z]\b)*|\b[A-Z] ?链`)
	chainIDPattern     = regexp.MustCompile(`\b[A-Z]\b`)
	keptListPattern    = compileKeywords(`(?:keep(?:ing)?|preserve|except|(?:n.t|without) (?:chang|mutat|touch)\w*|保留|保持|避开|不要?(?:改变?|动|突变))` +
		`(?:positions?|residues?|[第\s])*((?:[a-z]{0,3}\d{1,4}\b(?:and|or|to|[-–,、和至到位第\s])*)+)`)
	positionRangePattern = compileKeywords(`(\d+)(?:\s*(?:to|[-–至到])\s*[a-z]{0,3}(\d+))?`)
)

func findChainIDs(text string) []string {
	return chainIDPattern.FindAllString(strings.Join(chainListPattern.FindAllString(text, -1), " "), -1)
}

// findKeptPositions reads phrases such as "keep Y9 and 50-52".
func findKeptPositions(text string) []int {
	var positions []int
	for _, list := range keptListPattern.FindAllStringSubmatch(text, -1) {
		for _, bounds := range positionRangePattern.FindAllStringSubmatch(list[1], -1) {
			first, _ := strconv.Atoi(bounds[1])
			last, _ := strconv.Atoi(bounds[2])
			for position := first; position <= max(first, last); position++ {
				positions = append(positions, position)
			}
		}
	}
	return positions
}
