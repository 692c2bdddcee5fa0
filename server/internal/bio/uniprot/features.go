package uniprot

import (
	"cmp"
	"regexp"
	"slices"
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
	"CHAIN":    MatureChain, "PEPTIDE": MatureChain,
}

var (
	// locationPattern matches "309..332", "309" and the older "309    332    Description". It does
	// not match an unknown end ("?") or a location on another isoform ("P12345-2:309").
	locationPattern = regexp.MustCompile(`^ *[<?]?(\d+)(?:(?:\.\.| +)[>?]?(\d+)(?: +(.*))?)?$`)
	// The ligand of a binding site precedes its note.
	qualifierPattern = regexp.MustCompile(`/(?:ligand|note)="([^"]*)"`)
	remarkPattern    = regexp.MustCompile(`(?:\(?(?:By similarity|Potential|Probable)|;|^/|/FTId=).*`)
)

// addFeatures adds the features of known kinds that lie within the entry's sequence.
func (e *Entry) addFeatures(lines []string) {
	for _, block := range groupIndentedLines(lines) {
		key, location, _ := strings.Cut(block[0], " ")
		kind, isKnownKind := featureKinds[key]
		if !isKnownKind {
			continue
		}
		match := locationPattern.FindStringSubmatch(location)
		if match == nil {
			if slices.Contains(CleavedPeptideKinds, kind) && !strings.Contains(location, ":") {
				e.HasUnknownCleavageSite = true
			}
			continue
		}
		start, startErr := strconv.Atoi(match[1])
		end, endErr := strconv.Atoi(cmp.Or(match[2], match[1]))
		if startErr != nil || endErr != nil || start < 1 || start > end || end > len(e.Sequence) {
			continue
		}
		feature := Feature{Kind: kind, Start: start, End: end}
		block[0] = match[3]
		if kind == BindingSite {
			feature.Ligand = parseDescription(joinLines(block))
		}
		if kind == MatureChain {
			feature.Name = parseDescription(joinLines(block))
		}
		e.Features = append(e.Features, feature)
	}
}

// parseDescription reads a feature's qualifiers, or an older description such as "FAD; via amide nitrogen.".
func parseDescription(text string) string {
	if match := qualifierPattern.FindStringSubmatch(text); match != nil {
		text = match[1]
	}
	return strings.TrimRight(remarkPattern.ReplaceAllString(text, ""), " .")
}
