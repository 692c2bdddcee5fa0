package uniprot

import (
	"regexp"
	"slices"
	"strings"
)

// EvidenceKind is the kind of annotation that links a protein to a ligand.
type EvidenceKind string

// The kinds of evidence.
const (
	EvidenceReceptorActivity EvidenceKind = "receptor_activity"
	EvidenceFunction         EvidenceKind = "function"
	EvidenceName             EvidenceKind = "protein_name"
	EvidenceBindingSite      EvidenceKind = "binding_site"
	EvidenceBindingActivity  EvidenceKind = "binding_activity"
	EvidenceInteraction      EvidenceKind = "interaction"
)

// The first group of each pattern is the ligand.
var (
	receptorActivityPattern = regexp.MustCompile(
		`^(?:G.protein.coupled |\S+-coupled |nuclear |extracellularly )?(.+?)(?:-gated .*|(?:-activated)? receptor )activity`)
	functionPattern = regexp.MustCompile(
		`(?:^|\. )[\w -]{0,45}?[Rr]eceptor for (?:the )?(.{2,80}?)(?:[.,;:](?: |$)| (?:that|which|with|in|on|and (?:also|is|plays)) )`)
	ligandListPattern      = regexp.MustCompile(`[Ll]igands include ([^.]+)`)
	receptorNamePattern    = regexp.MustCompile(`^(.+?) receptor(?: (?:type |subunit )?\S{1,7})?$`)
	bindingActivityPattern = regexp.MustCompile(`^(.+) binding$`)

	negationPattern = regexp.MustCompile(`(?i)\b(not|no|neither)\b`)
	// genericLigandPattern matches the classes that stand where these patterns expect a ligand.
	genericLigandPattern = regexp.MustCompile(`(?i)\b(receptor|protein|coupled|signaling|transmembrane|nuclear|` +
		`virus|cargo|kinase|phosphatase|ligase|ATPase|enzyme|domain|specific|complex|subunit|family|like|substrate)$|` +
		`^(drug|peptide|hormone|peptide hormone|ligand|metal ion|(extracellular |neuro)?(ligand|transmitter))$`)
)

// LigandEvidence is an annotation, Text, which says that the protein binds Ligand.
type LigandEvidence struct {
	Ligand string
	Kind   EvidenceKind
	Text   string
}

// IsReceptor reports whether a keyword or a GO function marks the entry as a receptor.
func (e *Entry) IsReceptor() bool {
	return slices.Contains(e.Keywords, "Receptor") || slices.ContainsFunc(e.GOFunctions, func(term string) bool {
		return strings.HasSuffix(term, " receptor activity") && term != "virus receptor activity"
	})
}

// ListLigandEvidence returns the annotations that name a ligand, the most specific kinds first.
func (e *Entry) ListLigandEvidence() []LigandEvidence {
	var evidence []LigandEvidence
	addMatches := func(kind EvidenceKind, pattern *regexp.Regexp, texts ...string) {
		for _, text := range texts {
			for _, match := range pattern.FindAllStringSubmatch(text, -1) {
				evidence = append(evidence, LigandEvidence{match[1], kind, strings.Trim(match[0], ".,;: ")})
			}
		}
	}
	if e.IsReceptor() {
		addMatches(EvidenceReceptorActivity, receptorActivityPattern, e.GOFunctions...)
		addMatches(EvidenceFunction, functionPattern, e.Function)
		if match := ligandListPattern.FindStringSubmatch(e.Function); match != nil {
			for ligand := range strings.SplitSeq(strings.ReplaceAll(match[1], " and ", ", "), ", ") {
				evidence = append(evidence, LigandEvidence{ligand, EvidenceFunction, "ligands include … " + ligand})
			}
		}
		addMatches(EvidenceName, receptorNamePattern, append([]string{e.Name}, e.AlternativeNames...)...)
	}
	for _, site := range e.FilterFeatures(BindingSite) {
		evidence = append(evidence, LigandEvidence{site.Ligand, EvidenceBindingSite, site.Ligand})
	}
	addMatches(EvidenceBindingActivity, bindingActivityPattern, e.GOFunctions...)
	for _, partner := range e.Partners {
		evidence = append(evidence, LigandEvidence{partner.Gene, EvidenceInteraction, partner.Accession})
	}
	return slices.DeleteFunc(slices.Compact(evidence), func(item LigandEvidence) bool {
		return item.Ligand == "" || genericLigandPattern.MatchString(item.Ligand) || negationPattern.MatchString(item.Text)
	})
}

// NewLigandMatcher returns a predicate for text that has one of names as whole words. "insulin" matches
// neither "proinsulin" nor "insulin-like growth factor" nor "insulin receptor substrate".
func NewLigandMatcher(names ...string) func(text string) bool {
	quotedNames := make([]string, len(names))
	for index, name := range names {
		quotedNames[index] = regexp.QuoteMeta(strings.ToValidUTF8(strings.TrimSpace(name), ""))
	}
	quoted := "(" + strings.Join(quotedNames, "|") + ")"
	mention := regexp.MustCompile(`(?i)(^|[\s(/]|\b[LD]-)` + quoted + `s?($|[\s),/])`)
	receptorMention := regexp.MustCompile(`(?i)` + quoted + ` receptor`)
	return func(text string) bool { return mention.MatchString(text) && !receptorMention.MatchString(text) }
}
