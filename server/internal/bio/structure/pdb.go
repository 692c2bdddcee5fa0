package structure

import (
	"strconv"
	"strings"
)

// pdbParser reads the fixed columns of the PDB format, version 3.3.
type pdbParser struct {
	builder    *structureBuilder
	modelIndex int
}

func (p *pdbParser) hasPartialRecord() bool {
	return false
}

func (p *pdbParser) parseLine(line string) error {
	line = strings.TrimLeft(line, " \t")
	// Chain IDs are case-sensitive, so only a record with a lower-case name is converted.
	if line[0] >= 'a' && line[0] <= 'z' {
		line = strings.ToUpper(line)
	}
	header := &p.builder.structure
	switch {
	case strings.HasPrefix(line, "ATOM ") || strings.HasPrefix(line, "HETATM"):
		return p.builder.addAtom(p.splitAtomRecord(line))
	case strings.HasPrefix(line, "MODEL") || strings.HasPrefix(line, "ENDMDL"):
		p.modelIndex++
	case strings.HasPrefix(line, "SEQRES"):
		for name := range strings.FieldsSeq(getColumns(line, 20, 70)) {
			p.builder.declareResidue(getColumns(line, 12, 12), name)
		}
	case strings.HasPrefix(line, "TITLE"):
		header.Title = appendText(header.Title, getColumns(line, 11, 80))
	case strings.HasPrefix(line, "EXPDTA"):
		header.Method = appendText(header.Method, getColumns(line, 11, 72))
	case strings.HasPrefix(line, "REMARK   2 RESOLUTION."):
		value, _, _ := strings.Cut(getColumns(line, 23, 40), " ")
		header.Resolution, _ = parseNumber(value)
	}
	return nil
}

func (p *pdbParser) splitAtomRecord(line string) atomRecord {
	// Legacy files have a line number in the element columns, and PDBQT has "A" for aromatic carbon.
	element := strings.ToUpper(getColumns(line, 77, 78))
	if element == "A" || strings.ContainsFunc(element, func(r rune) bool { return r < 'A' || r > 'Z' }) {
		element = ""
	}
	return atomRecord{
		isHetero:          line[0] == 'H',
		model:             strconv.Itoa(p.modelIndex),
		name:              strings.ToUpper(getColumns(line, 13, 16)),
		alternateLocation: getColumns(line, 17, 17),
		residueName:       strings.ToUpper(getColumns(line, 18, 20)),
		chainID:           getColumns(line, 22, 22),
		residueNumber:     getColumns(line, 23, 26),
		insertionCode:     getColumns(line, 27, 27),
		x:                 getColumns(line, 31, 38),
		y:                 getColumns(line, 39, 46),
		z:                 getCompleteColumns(line, 47, 54),
		bFactor:           getColumns(line, 61, 66),
		element:           element,
	}
}

// getColumns returns the trimmed text of the 1-based, inclusive column range.
func getColumns(line string, first, last int) string {
	return strings.TrimSpace(line[min(first-1, len(line)):min(last, len(line))])
}

// getCompleteColumns is like getColumns, but returns "" if line ends inside the range.
func getCompleteColumns(line string, first, last int) string {
	if len(line) < last {
		return ""
	}
	return getColumns(line, first, last)
}
