package uniprot

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// A flat file line has a two-letter code, three spaces and its content.
const (
	codeLength    = 2
	contentOffset = 5
)

var (
	errUnterminatedEntry = errors.New("entry lacks its terminating // line")

	locationKeywordPattern = regexp.MustCompile(`^(Cell (inner |outer )?membrane|Chloroplast|Cytoplasm|` +
		`Endoplasmic reticulum|Golgi apparatus|Lysosome|Mitochondrion|Nucleus|Periplasm|Peroxisome|Secreted)$`)
	identificationPattern = regexp.MustCompile(`^(\S+).*?(\d+) AA\.`)
	fragmentFlagPattern   = regexp.MustCompile(`Flags:.*Fragment`)
	evidencePattern       = regexp.MustCompile(` \{ECO:[^}]*\}| \((?:PubMed:|Ref\.)[^)]*\)`)
)

// flatFileParser groups the lines of the current entry by their codes.
type flatFileParser struct {
	contentsByCode map[string][]string
	sequence       strings.Builder
}

// parseLine returns an entry when line ends one.
func (p *flatFileParser) parseLine(line string) (entry *Entry, err error) {
	isInEntry, startsEntry := p.contentsByCode != nil, strings.HasPrefix(line, "ID   ")
	switch {
	case line == "":
	case startsEntry && isInEntry:
		err = errUnterminatedEntry
	case startsEntry:
		p.contentsByCode = map[string][]string{"ID": {line[contentOffset:]}}
	case !isInEntry:
		err = fmt.Errorf("expected an ID line or a FASTA header, found %.40q", line)
	case line == "//":
		entry, err = p.buildEntry()
		*p = flatFileParser{}
	case len(line) == codeLength:
	case len(line) < contentOffset || line[codeLength:contentOffset] != "   " || strings.Contains(line, "\x00"):
		err = fmt.Errorf("expected a two-letter line code and text, found %.40q", line)
	case strings.HasPrefix(line, "  "):
		err = p.appendResidues(strings.ReplaceAll(line, " ", ""))
	default:
		p.contentsByCode[line[:codeLength]] = append(p.contentsByCode[line[:codeLength]], line[contentOffset:])
	}
	return entry, err
}

func (p *flatFileParser) appendResidues(residues string) error {
	if !IsResidueText(residues) {
		return fmt.Errorf("expected upper-case residues, found %.60q", residues)
	}
	p.sequence.WriteString(residues)
	return nil
}

// IsResidueText reports whether text is one or more upper-case letters.
func IsResidueText(text string) bool {
	return text != "" && !strings.ContainsFunc(text, func(letter rune) bool { return letter < 'A' || letter > 'Z' })
}

func (p *flatFileParser) buildEntry() (*Entry, error) {
	getText := func(code string) string { return joinLines(p.contentsByCode[code]) }
	identification := identificationPattern.FindStringSubmatch(getText("ID"))
	accessions := splitList(getText("AC"))
	if identification == nil || len(accessions) == 0 {
		return nil, errors.New("entry lacks an ID line with a length, or an AC line")
	}
	if length := p.sequence.Len(); length == 0 || strconv.Itoa(length) != identification[2] {
		return nil, fmt.Errorf("entry %s has %d residues, but its ID line says %s", accessions[0], length, identification[2])
	}
	entry := &Entry{
		Accession:           accessions[0],
		SecondaryAccessions: accessions[1:],
		EntryName:           identification[1],
		Genes:               parseGenes(getText("GN")),
		Organism:            strings.TrimSuffix(getText("OS"), "."),
		Lineage:             splitList(getText("OC")),
		Keywords:            splitList(getText("KW")),
		Sequence:            p.sequence.String(),
		IsFragment:          fragmentFlagPattern.MatchString(getText("DE")),
		IsAnnotated:         true,
	}
	entry.addFeatures(p.contentsByCode["FT"])
	entry.addNames(p.contentsByCode["DE"])
	entry.addComments(p.contentsByCode["CC"])
	entry.addCrossReferences(p.contentsByCode["DR"])
	entry.Location = cmp.Or(entry.Location, joinLocationKeywords(entry.Keywords))
	return entry, nil
}

func joinLocationKeywords(keywords []string) string {
	isOtherKeyword := func(keyword string) bool { return !locationKeywordPattern.MatchString(keyword) }
	return strings.Join(slices.DeleteFunc(slices.Clone(keywords), isOtherKeyword), ". ")
}

func (e *Entry) addNames(lines []string) {
	for _, line := range lines {
		key, value, hasValue := strings.Cut(line, "=")
		value = strings.TrimSuffix(removeEvidence(value), ";")
		switch {
		case !hasValue:
		case strings.HasSuffix(key, "EC"):
			e.ECNumbers = appendUnique(e.ECNumbers, value)
		case e.Name == "":
			e.Name = value
		default:
			e.AlternativeNames = appendUnique(e.AlternativeNames, value)
		}
	}
	e.Name = cmp.Or(e.Name, e.EntryName)
}

func (e *Entry) addCrossReferences(lines []string) {
	for _, line := range lines {
		database, rest, _ := strings.Cut(line, "; ")
		_, rest, _ = strings.Cut(rest, "; ")
		name, _, _ := strings.Cut(rest, "; ")
		switch {
		case database == "Reactome":
			// An isoform's identifier may follow, in brackets.
			name, _, _ = strings.Cut(name, ". [")
			e.Pathways = appendUnique(e.Pathways, strings.TrimSuffix(name, "."))
		case database == "GO" && strings.HasPrefix(name, "F:"):
			e.GOFunctions = append(e.GOFunctions, name[2:])
		case database == "GO" && strings.HasPrefix(name, "P:"):
			e.GOProcesses = append(e.GOProcesses, name[2:])
		}
	}
}

func parseGenes(text string) []string {
	var genes []string
	for _, field := range splitList(text) {
		_, names, _ := strings.Cut(field, "=")
		for name := range strings.SplitSeq(names, ", ") {
			genes = appendUnique(genes, name)
		}
	}
	return genes
}

// joinLines undoes line wrapping, which also breaks after hyphens, and removes evidence tags.
func joinLines(lines []string) string {
	var text strings.Builder
	for _, line := range lines {
		text.WriteString(strings.TrimSpace(line))
		if !strings.HasSuffix(line, "-") || strings.HasSuffix(line, " -") {
			text.WriteByte(' ')
		}
	}
	return removeEvidence(strings.TrimSpace(text.String()))
}

func removeEvidence(text string) string {
	return strings.ReplaceAll(evidencePattern.ReplaceAllString(text, ""), "..", ".")
}

func splitList(text string) []string {
	var items []string
	for item := range strings.SplitSeq(strings.TrimSuffix(text, "."), ";") {
		items = appendUnique(items, strings.TrimSpace(item))
	}
	return items
}

func appendUnique(items []string, item string) []string {
	if item == "" || slices.Contains(items, item) {
		return items
	}
	return append(items, item)
}
