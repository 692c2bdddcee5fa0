package structure

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"gonum.org/v1/gonum/spatial/r3"
)

const blankChainID = " "

// maxResidueAtomCount is above the size of any chemical component in the Protein Data Bank.
const maxResidueAtomCount = 500

const maxDeclaredResidueCount = 500_000

// atomRecord holds the unparsed fields of one atom, from either format.
type atomRecord struct {
	isHetero                                           bool
	model                                              string
	name, element, alternateLocation                   string
	residueName, chainID, residueNumber, insertionCode string
	x, y, z, bFactor                                   string
}

type parsedResidue struct {
	Residue
	isHetero          bool
	alternateLocation string
}

// structureBuilder groups atom records into residues, then classifies the residues.
type structureBuilder struct {
	structure            Structure
	residues             []parsedResidue
	firstModel           string
	remainingAtomCount   int
	declaredResidueCount int
}

func (b *structureBuilder) isComplete() bool {
	return b.structure.HasMoreModels || b.structure.IsTruncated
}

func (b *structureBuilder) addAtom(record atomRecord) error {
	if len(b.residues) == 0 {
		b.firstModel = record.model
	}
	if record.element == "" {
		record.element = inferElement(record.name, record.residueName)
	}
	switch {
	case record.model != b.firstModel:
		b.structure.HasMoreModels = true
		return nil
	case record.element == "H" || record.element == "D" || slices.Contains(waterNames, record.residueName):
		return nil
	case b.remainingAtomCount <= 0:
		b.structure.IsTruncated = true
		return nil
	}
	atom, err := parseAtom(record)
	if err != nil {
		return err
	}
	residue, err := b.resolveResidue(record)
	if err != nil {
		return err
	}
	residue.alternateLocation = cmp.Or(residue.alternateLocation, record.alternateLocation)
	if record.alternateLocation != "" && record.alternateLocation != residue.alternateLocation {
		return nil
	}
	if len(residue.Atoms) == maxResidueAtomCount {
		return fmt.Errorf("residue %s %s has more than %d atoms", residue.Name, residue.ID(), maxResidueAtomCount)
	}
	residue.Atoms = append(residue.Atoms, atom)
	b.remainingAtomCount--
	return nil
}

// declareResidue appends a residue to the declared sequence of a chain.
func (b *structureBuilder) declareResidue(chainID, name string) {
	if b.structure.declaredSequences == nil {
		b.structure.declaredSequences = map[string][]byte{}
	}
	if b.declaredResidueCount++; b.declaredResidueCount <= maxDeclaredResidueCount {
		sequences, id := b.structure.declaredSequences, cmp.Or(chainID, blankChainID)
		sequences[id] = append(sequences[id], cmp.Or(aminoAcidCodes[strings.ToUpper(name)], 'X'))
	}
}

func parseAtom(record atomRecord) (Atom, error) {
	x, isXValid := parseNumber(record.x)
	y, isYValid := parseNumber(record.y)
	z, isZValid := parseNumber(record.z)
	if !isXValid || !isYValid || !isZValid {
		return Atom{}, fmt.Errorf("invalid coordinates %.20q, %.20q, %.20q", record.x, record.y, record.z)
	}
	for _, name := range []string{record.name, record.element, record.residueName, record.chainID, record.insertionCode} {
		if len(name) > 8 || strings.ContainsFunc(name, func(r rune) bool { return r < ' ' || r > '~' }) {
			return Atom{}, fmt.Errorf("identifier %.20q is not at most 8 printable ASCII characters", name)
		}
	}
	bFactor, _ := parseNumber(record.bFactor)
	return Atom{Name: record.name, Element: record.element, Position: r3.Vec{X: x, Y: y, Z: z}, BFactor: bFactor}, nil
}

// resolveResidue returns the last residue if record continues it, and a new residue otherwise.
// An alternate location may carry another residue name at the same position.
func (b *structureBuilder) resolveResidue(record atomRecord) (*parsedResidue, error) {
	number, err := strconv.Atoi(cmp.Or(record.residueNumber, "0"))
	if err != nil {
		return nil, fmt.Errorf("invalid residue number %.20q", record.residueNumber)
	}
	chainID := cmp.Or(record.chainID, blankChainID)
	if len(b.residues) > 0 {
		last := &b.residues[len(b.residues)-1]
		hasSamePosition := last.ChainID == chainID && last.Number == number && last.InsertionCode == record.insertionCode
		if hasSamePosition && (last.Name == record.residueName || record.alternateLocation != "") {
			return last, nil
		}
	}
	b.residues = append(b.residues, parsedResidue{
		Residue:  Residue{Name: record.residueName, ChainID: chainID, Number: number, InsertionCode: record.insertionCode},
		isHetero: record.isHetero,
	})
	return &b.residues[len(b.residues)-1], nil
}

func (b *structureBuilder) buildStructure() *Structure {
	result := b.structure
	var chains []Chain
	chainIndexes := map[string]int{}
	for index, residue := range b.residues {
		switch {
		case !residue.isHetero && slices.Contains(nucleotideNames, residue.Name):
			result.Nucleotides = append(result.Nucleotides, residue.Residue)
		case b.isInProteinChain(index):
			if _, ok := chainIndexes[residue.ChainID]; !ok {
				chainIndexes[residue.ChainID] = len(chains)
				chains = append(chains, Chain{ID: residue.ChainID})
			}
			chain := &chains[chainIndexes[residue.ChainID]]
			chain.Residues = append(chain.Residues, residue.Residue)
		default:
			result.Ligands = append(result.Ligands, residue.Residue)
		}
	}
	if len(chains) == 1 && chains[0].ID == blankChainID {
		chains = splitUnnamedChains(chains[0].Residues)
	}
	for _, chain := range chains {
		if chain.Sequence() == "" {
			result.Ligands = append(result.Ligands, chain.Residues...)
		} else {
			result.Chains = append(result.Chains, chain)
		}
	}
	return &result
}

// splitUnnamedChains starts a chain wherever the numbering restarts, since simulation programs omit
// chain IDs. The first chain stays blank, and the others are named 2, 3 and so on.
func splitUnnamedChains(residues []Residue) []Chain {
	chains := []Chain{{ID: blankChainID}}
	for index, residue := range residues {
		if index > 0 && residue.Number < residues[index-1].Number && !hasBackboneBond(residues[index-1], "C", residue, "N") {
			chains = append(chains, Chain{ID: strconv.Itoa(len(chains) + 1)})
		}
		chain := &chains[len(chains)-1]
		residue.ChainID = chain.ID
		chain.Residues = append(chain.Residues, residue)
	}
	return chains
}

// isInProteinChain separates a modified residue from a free amino acid or another ligand by its
// peptide bond, since all of them are HETATM records.
func (b *structureBuilder) isInProteinChain(index int) bool {
	residue := b.residues[index]
	if !residue.isHetero && residue.Code() != 0 {
		// Chemistry programs also name a small molecule UNK.
		if _, hasAlphaCarbon := residue.FindAtom("CA"); hasAlphaCarbon || residue.Name != UnknownResidueName {
			return true
		}
	}
	return (index > 0 && hasBackboneBond(b.residues[index-1].Residue, "C", residue.Residue, "N")) ||
		(index+1 < len(b.residues) && hasBackboneBond(b.residues[index+1].Residue, "N", residue.Residue, "C"))
}

// hasBackboneBond reports whether neighbor's backbone atom is bonded to an element of residue.
func hasBackboneBond(neighbor Residue, backboneAtomName string, residue Residue, element string) bool {
	backboneAtom, ok := neighbor.FindAtom(backboneAtomName)
	return ok && neighbor.ChainID == residue.ChainID && slices.ContainsFunc(residue.Atoms, func(atom Atom) bool {
		return atom.Element == element && areBonded(atom, backboneAtom)
	})
}
