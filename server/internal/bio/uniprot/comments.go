package uniprot

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

const topicPrefix = "-!- "

// partnerPattern matches "P51857; Q04828: AKR1C1; NbExp=3" and the older "Q04828:AKR1C1 (xeno); NbExp=3".
// A cleaved chain comes as "PRO_0000000092 [P05067]: APP".
var partnerPattern = regexp.MustCompile(`([A-Z][A-Z0-9]{5,9})(?:-\d+)?\]?(?:: ?([^;]*?))?(?: \(xeno\)|; Xeno)?; NbExp=(\d+)`)

var commentParsers = map[string]func(entry *Entry, text string){
	"FUNCTION": func(e *Entry, text string) {
		e.Function = strings.TrimSpace(e.Function + " " + text)
	},
	"CATALYTIC ACTIVITY": func(e *Entry, text string) {
		reaction, _, _ := strings.Cut(strings.TrimPrefix(text, "Reaction="), ";")
		e.Reactions = appendUnique(e.Reactions, strings.TrimSuffix(reaction, "."))
	},
	"SUBCELLULAR LOCATION": func(e *Entry, text string) {
		location, _, _ := strings.Cut(text, "Note=")
		e.Location = cmp.Or(e.Location, strings.TrimRight(location, ". "))
	},
	"SIMILARITY": func(e *Entry, text string) {
		if _, family, found := strings.Cut(text, "Belongs to the "); found {
			e.Family = cmp.Or(e.Family, strings.ReplaceAll(strings.TrimSuffix(family, "."), "family. ", "family, "))
		}
	},
	"PATHWAY": func(e *Entry, text string) {
		e.Pathways = appendUnique(e.Pathways, strings.TrimSuffix(text, "."))
	},
	"INTERACTION":                   (*Entry).addPartners,
	"BIOPHYSICOCHEMICAL PROPERTIES": (*Entry).addMeasurements,
}

func (e *Entry) addComments(lines []string) {
	// The copyright notice is not indented either, so it ends the last comment.
	for _, block := range groupIndentedLines(lines) {
		topic, firstLine, _ := strings.Cut(strings.TrimPrefix(block[0], topicPrefix), ":")
		if parseComment, ok := commentParsers[topic]; ok {
			block[0] = firstLine
			parseComment(e, joinLines(block))
		}
	}
}

// groupIndentedLines groups each unindented line with the indented lines after it.
func groupIndentedLines(lines []string) [][]string {
	var blocks [][]string
	start := 0
	for end := 1; end <= len(lines); end++ {
		if end == len(lines) || !strings.HasPrefix(lines[end], " ") {
			blocks = append(blocks, lines[start:end])
			start = end
		}
	}
	return blocks
}

// addPartners lists each partner once, the best supported first.
func (e *Entry) addPartners(text string) {
	var partners []Partner
	for _, match := range partnerPattern.FindAllStringSubmatch(text, -1) {
		experimentCount, err := strconv.Atoi(match[3])
		if err == nil && match[1] != e.Accession {
			partners = append(partners, Partner{match[1], strings.TrimPrefix(match[2], "-"), experimentCount})
		}
	}
	slices.SortStableFunc(partners, func(a, b Partner) int { return b.ExperimentCount - a.ExperimentCount })
	for _, partner := range partners {
		if !slices.ContainsFunc(e.Partners, func(p Partner) bool { return p.Accession == partner.Accession }) {
			e.Partners = append(e.Partners, partner)
		}
	}
}

// GetPathwayName returns the pathway of a hierarchy "super-pathway; pathway; sub-pathway: step 1/2".
func GetPathwayName(hierarchy string) string {
	levels := strings.Split(hierarchy, "; ")
	return levels[min(1, len(levels)-1)]
}
