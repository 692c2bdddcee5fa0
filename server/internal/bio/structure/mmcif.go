package structure

import (
	"errors"
	"fmt"
	"strings"
)

const maxLoopColumnCount = 1000

// cifParser reads the token stream of the first data block of an mmCIF file. A row may span lines.
// A tag outside a loop is treated as a loop of one column.
type cifParser struct {
	builder *structureBuilder
	// columnIndexes maps each lower-case tag of the current loop to its index in row.
	columnIndexes  map[string]int
	row            []string
	isInLoopHeader bool
	isInTextField  bool
	textField      string
	// lastDeclaredPosition is the chain ID and seq_id of the last _pdbx_poly_seq_scheme row.
	lastDeclaredPosition [2]string
}

func (p *cifParser) hasPartialRecord() bool {
	return len(p.row) > 0 && p.isInAtomLoop()
}

func (p *cifParser) isInAtomLoop() bool {
	_, ok := p.columnIndexes["_atom_site.cartn_x"]
	return ok
}

func (p *cifParser) parseLine(line string) error {
	switch {
	case line[0] == ';' && !p.isInTextField:
		p.isInTextField, p.textField = true, appendText("", line[1:])
		return nil
	case line[0] == ';':
		p.isInTextField, line = false, line[1:]
		if err := p.addValue(p.textField); err != nil {
			return err
		}
	case p.isInTextField:
		p.textField = appendText(p.textField, line)
		return nil
	}
	for {
		line = strings.TrimLeft(line, " \t")
		if line == "" || line[0] == '#' {
			return nil
		}
		token, rest, isQuoted := cutToken(line)
		if err := p.addToken(token, isQuoted); err != nil {
			return err
		}
		line = rest
	}
}

// cutToken splits off the first token. A quote closes a token only before whitespace.
func cutToken(line string) (token, rest string, isQuoted bool) {
	isBoundary := func(index int) bool { return index == len(line) || line[index] == ' ' || line[index] == '\t' }
	if quote := line[0]; quote == '\'' || quote == '"' {
		for end := 1; end < len(line); end++ {
			if line[end] == quote && isBoundary(end+1) {
				return line[1:end], line[end+1:], true
			}
		}
		return line[1:], "", true
	}
	end := 1
	for !isBoundary(end) {
		end++
	}
	return line[:end], line[end:], false
}

func (p *cifParser) addToken(token string, isQuoted bool) error {
	switch {
	case isQuoted:
		return p.addValue(token)
	case token == "." || token == "?":
		return p.addValue("")
	case token[0] == '_':
		return p.addTag(strings.ToLower(token))
	case hasKeyword(token, "loop_"):
		return p.resetColumns(true)
	case hasKeyword(token, "data_"):
		p.builder.structure.HasMoreModels = len(p.builder.residues) > 0
		return p.resetColumns(false)
	}
	return p.addValue(token)
}

func (p *cifParser) resetColumns(isLoop bool) error {
	if p.hasPartialRecord() {
		return fmt.Errorf("last _atom_site row has %d of %d values", len(p.row), len(p.columnIndexes))
	}
	p.columnIndexes, p.row, p.isInLoopHeader = map[string]int{}, p.row[:0], isLoop
	return nil
}

func (p *cifParser) addTag(tag string) error {
	if !p.isInLoopHeader {
		if err := p.resetColumns(false); err != nil {
			return err
		}
	}
	if _, isDuplicate := p.columnIndexes[tag]; isDuplicate || len(p.columnIndexes) == maxLoopColumnCount {
		return errors.New("loop has a duplicate tag or too many tags")
	}
	p.columnIndexes[tag] = len(p.columnIndexes)
	return nil
}

func (p *cifParser) addValue(value string) error {
	p.isInLoopHeader = false
	p.row = append(p.row, value)
	if len(p.row) < len(p.columnIndexes) {
		return nil
	}
	defer func() { p.row = p.row[:0] }()
	if p.isInAtomLoop() {
		return p.builder.addAtom(p.buildAtomRecord())
	}
	if name := p.getValue("_pdbx_poly_seq_scheme.mon_id"); name != "" {
		// Alternative residues of one position have a row each.
		position := [2]string{p.getValue("_pdbx_poly_seq_scheme.pdb_strand_id"), p.getValue("_pdbx_poly_seq_scheme.seq_id")}
		if position != p.lastDeclaredPosition {
			p.builder.declareResidue(position[0], name)
		}
		p.lastDeclaredPosition = position
	}
	header := &p.builder.structure
	if title := p.getValue("_struct.title"); title != "" {
		header.Title = appendText("", title)
	}
	if method := p.getValue("_exptl.method"); method != "" {
		header.Method = appendText("", strings.ToUpper(method))
	}
	if resolution, ok := parseNumber(p.getValue("_refine.ls_d_res_high", "_em_3d_reconstruction.resolution")); ok {
		header.Resolution = resolution
	}
	return nil
}

// getValue returns the first non-empty value that the current row has for tags.
func (p *cifParser) getValue(tags ...string) string {
	for _, tag := range tags {
		if index, ok := p.columnIndexes[tag]; ok && p.row[index] != "" {
			return p.row[index]
		}
	}
	return ""
}

func (p *cifParser) buildAtomRecord() atomRecord {
	residueName := p.getValue("_atom_site.auth_comp_id", "_atom_site.label_comp_id")
	chainID := p.getValue("_atom_site.auth_asym_id", "_atom_site.label_asym_id")
	group := p.getValue("_atom_site.group_pdb")
	// Chain IDs are case-sensitive, so only those of a lower-case record are converted.
	if group == "atom" || group == "hetatm" {
		chainID = strings.ToUpper(chainID)
	}
	return atomRecord{
		isHetero:          strings.EqualFold(group, "HETATM"),
		model:             p.getValue("_atom_site.pdbx_pdb_model_num"),
		name:              strings.ToUpper(p.getValue("_atom_site.auth_atom_id", "_atom_site.label_atom_id")),
		element:           strings.ToUpper(p.getValue("_atom_site.type_symbol")),
		alternateLocation: p.getValue("_atom_site.label_alt_id"),
		residueName:       strings.ToUpper(residueName),
		chainID:           chainID,
		residueNumber:     p.getValue("_atom_site.auth_seq_id", "_atom_site.label_seq_id"),
		insertionCode:     strings.ToUpper(p.getValue("_atom_site.pdbx_pdb_ins_code")),
		x:                 p.getValue("_atom_site.cartn_x"),
		y:                 p.getValue("_atom_site.cartn_y"),
		z:                 p.getValue("_atom_site.cartn_z"),
		bFactor:           p.getValue("_atom_site.b_iso_or_equiv"),
	}
}
