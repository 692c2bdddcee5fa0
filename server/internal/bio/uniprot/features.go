package uniprot

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"
)

// featureKinds includes the keys that BINDING replaced in release 2022_03.
var featureKinds = map[string]FeatureKind{
	"ACT_SITE": ActiveSite,
	"BINDING":  BindingSite, "METAL": BindingSite, "NP_BIND": BindingSite, "CA_BIND": BindingSite,
	"DISULFID": Disulfide,
	"CROSSLNK": CrossLink,
	"TRANSMEM": Transmembrane,
	"SIGNAL":   SignalPeptide,
	"TRANSIT":  TransitPeptide,
	"PROPEP":   Propeptide,
}

var (
	// locationPattern matches "309..332", "309" and the older "309    332    Description". It does
	// not match an unknown end ("?") or a location on another isoform ("P12345-2:309").
	locationPattern = regexp.MustCompile(`^ *[<?]?(\d+)(?:(?:\.\.| +)[>?]?(\d+)(?: +(.*))?)?$`)
	// The ligand of a binding site precedes its note.
	qualifierPattern = regexp.MustCompile(`/(?:ligand|note)="([^"]*)"`)
	// oldEvidencePattern matches the remarks that evidence tags replaced.
	oldEvidencePattern = regexp.MustCompile(`\(?(?:By similarity|Potential|Probable)\)?|\{ECO:.*|/FTId=.*`)
)

// parseFeatures returns the features of known kinds that lie within a sequence of sequenceLength.
func parseFeatures(lines []string, sequenceLength int) []Feature {
	var features []Feature
	for _, block := range groupIndentedLines(lines) {
		key, location, _ := strings.Cut(block[0], " ")
		kind, isKnownKind := featureKinds[key]
		if !isKnownKind {
			continue
		}
		match := locationPattern.FindStringSubmatch(location)
		if match == nil {
			continue
		}
		start, startErr := strconv.Atoi(match[1])
		end, endErr := strconv.Atoi(cmp.Or(match[2], match[1]))
		if startErr == nil && endErr == nil && 1 <= start && start <= end && end <= sequenceLength {
			block[0] = match[3]
			features = append(features, Feature{kind, start, end, parseFeatureDescription(joinLines(block))})
		}
	}
	return features
}

func parseFeatureDescription(text string) string {
	if !strings.HasPrefix(text, "/") {
		return strings.TrimRight(oldEvidencePattern.ReplaceAllString(text, ""), " ;.")
	}
	if match := qualifierPattern.FindStringSubmatch(text); match != nil {
		return match[1]
	}
	return ""
}
