// Package structure reads and writes macromolecular structures in the PDB and mmCIF formats.
//
// A Structure holds the heavy atoms of the first model and the first alternate location, under
// the author's chain IDs and residue numbers. Water is omitted. Lengths are in ångströms.
package structure

import (
	"strconv"
	"strings"

	"gonum.org/v1/gonum/spatial/r3"
)

// maxAlphaCarbonStep is the largest distance between the Cα atoms of bonded residues.
// A trans peptide measures 3.8 Å.
const maxAlphaCarbonStep = 4.3

// Structure is the content of one coordinate file.
type Structure struct {
	Title string
	// Method is the experimental method, such as "X-RAY DIFFRACTION", or empty.
	Method string
	// Resolution is 0 when the file states none.
	Resolution float64
	// Chains are the protein chains in file order.
	Chains []Chain
	// Ligands are the small molecules, cofactors, sugars and ions.
	Ligands []Residue
	// Nucleotides are the residues of DNA and RNA chains.
	Nucleotides []Residue
	// HasMoreModels reports that the file continues with a second model.
	HasMoreModels bool
	// IsTruncated reports that reading stopped at maxAtomCount.
	IsTruncated bool

	// declaredSequences holds the one-letter codes of SEQRES or _pdbx_poly_seq_scheme by chain ID.
	declaredSequences map[string][]byte
}

// Chain is a protein chain. A blank ID is a single space.
type Chain struct {
	ID string
	// Residues includes caps and non-standard residues, which have no one-letter code.
	Residues []Residue
}

// Residue is an amino acid, a nucleotide or a ligand.
type Residue struct {
	Name          string
	ChainID       string
	Number        int
	InsertionCode string
	Atoms         []Atom
}

// Atom is a heavy atom. Name and Element are upper case.
type Atom struct {
	Name     string
	Element  string
	Position r3.Vec
	BFactor  float64
}

// FindChain returns the chain with the given ID.
func (s *Structure) FindChain(id string) (Chain, bool) {
	for _, chain := range s.Chains {
		if chain.ID == id {
			return chain, true
		}
	}
	return Chain{}, false
}

// AminoAcids returns the residues that have a one-letter code, in the order of Sequence.
func (c Chain) AminoAcids() []Residue {
	aminoAcids := make([]Residue, 0, len(c.Residues))
	for _, residue := range c.Residues {
		if residue.Code() != 0 {
			aminoAcids = append(aminoAcids, residue)
		}
	}
	return aminoAcids
}

// Sequence returns the one-letter codes of the amino acids that have coordinates.
func (c Chain) Sequence() string {
	var sequence strings.Builder
	for _, residue := range c.AminoAcids() {
		sequence.WriteByte(residue.Code())
	}
	return sequence.String()
}

// Traces returns the Cα positions, one slice for each segment between chain breaks.
func (c Chain) Traces() [][]r3.Vec {
	var traces [][]r3.Vec
	var previous r3.Vec
	for _, residue := range c.Residues {
		atom, ok := residue.FindAtom("CA")
		if !ok {
			continue
		}
		if len(traces) == 0 || MeasureDistance(previous, atom.Position) > maxAlphaCarbonStep {
			traces = append(traces, nil)
		}
		traces[len(traces)-1] = append(traces[len(traces)-1], atom.Position)
		previous = atom.Position
	}
	return traces
}

// HasGaps reports whether Sequence omits residues inside the chain, because they have no
// coordinates or no one-letter code.
func (c Chain) HasGaps() bool {
	return len(Chain{Residues: c.AminoAcids()}.Traces()) > 1
}

// Code returns the one-letter code of the amino acid or of its unmodified parent, or 0.
func (r Residue) Code() byte {
	return aminoAcidCodes[r.Name]
}

// ID returns the residue number with its insertion code, such as "184A".
func (r Residue) ID() string {
	return strconv.Itoa(r.Number) + r.InsertionCode
}

// FindAtom returns the first atom with the given name.
func (r Residue) FindAtom(name string) (Atom, bool) {
	for _, atom := range r.Atoms {
		if atom.Name == name {
			return atom, true
		}
	}
	return Atom{}, false
}

// ListResidues returns the residues of chains in order.
func ListResidues(chains []Chain) []Residue {
	var residues []Residue
	for _, chain := range chains {
		residues = append(residues, chain.Residues...)
	}
	return residues
}

// ListPositions returns the atom positions of residues in order.
func ListPositions(residues ...Residue) []r3.Vec {
	var positions []r3.Vec
	for _, residue := range residues {
		for _, atom := range residue.Atoms {
			positions = append(positions, atom.Position)
		}
	}
	return positions
}
