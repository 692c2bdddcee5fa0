package structure

import (
	"slices"
	"strings"

	"foldwell/server/internal/bio/protein"
)

// UnknownResidueName names an amino acid of unknown type.
const UnknownResidueName = "UNK"

// BackboneAtomCount is the number of backbone atoms of a complete amino acid: N, Cα, C and O.
const BackboneAtomCount = 4

// residueNamesByCode lists, in the order of protein.Alphabet, each amino acid's standard name,
// then its force-field protonation states and common modifications.
var residueNamesByCode = [][]string{
	{"ALA"},
	{"CYS", "CYX", "CYM", "CSO", "CSD", "CME", "CSX", "OCS", "CAS", "YCM"},
	{"ASP", "ASH"},
	{"GLU", "GLH", "CGU"},
	{"PHE"},
	{"GLY"},
	{"HIS", "HID", "HIE", "HIP", "HSD", "HSE", "HSP", "HIC"},
	{"ILE"},
	{"LYS", "LYN", "MLY", "M3L", "MLZ", "ALY", "KCX", "LLP"},
	{"LEU"},
	{"MET", "MSE", "FME"},
	{"ASN"},
	{"PRO", "HYP"},
	{"GLN", "PCA"},
	{"ARG"},
	{"SER", "SEP"},
	{"THR", "TPO"},
	{"VAL"},
	{"TRP"},
	{"TYR", "PTR", "TYS"},
}

var aminoAcidCodes = buildAminoAcidCodes()

var (
	waterNames      = []string{"HOH", "DOD", "WAT", "H2O", "SOL", "TIP"}
	nucleotideNames = []string{"A", "C", "G", "T", "U", "I", "DA", "DC", "DG", "DT", "DU", "DI"}
	// additiveNames are buffer salts, cryoprotectants and precipitants from crystallization.
	additiveNames = []string{
		"SO4", "PO4", "NO3", "CO3", "SCN", "AZI", "ACT", "ACY", "FMT", "GOL", "EDO", "PEG", "PGE",
		"PG4", "1PE", "P6G", "MPD", "MRD", "DMS", "BME", "DTT", "TRS", "MES", "EPE", "IMD", "IPA",
		"EOH", "CIT", "FLC", "TLA", "MLI", "CAC", "CL", "BR", "IOD", "NA", "SOD", "POT",
	}
	glycanNames   = []string{"NAG", "NDG", "BMA", "MAN", "FUC"}
	cofactorNames = []string{
		"HEM", "HEC", "FAD", "FMN", "NAD", "NAI", "NAP", "NDP", "PLP", "TPP", "COA", "SAM", "SAH", "SF4",
	}
)

// covalentRadii are from Cordero et al., Dalton Trans. 2008, 2832.
var covalentRadii = map[string]float64{
	"B": 0.84, "C": 0.76, "N": 0.71, "O": 0.66, "F": 0.57, "P": 1.07, "S": 1.05, "I": 1.39,
	"CL": 1.02, "SE": 1.20, "BR": 1.20, "MG": 1.41, "FE": 1.32, "ZN": 1.22,
}

const (
	defaultCovalentRadius = 1.4
	bondTolerance         = 0.4
	maxBondLength         = 3.3
)

func buildAminoAcidCodes() map[string]byte {
	codes := map[string]byte{UnknownResidueName: 'X', "SEC": 'U', "PYL": 'O'}
	for index, names := range residueNamesByCode {
		for _, name := range names {
			codes[name] = protein.Alphabet[index]
		}
	}
	return codes
}

// GetResidueName returns the three-letter name of a standard amino acid, or UnknownResidueName.
func GetResidueName(code byte) string {
	index := strings.IndexByte(protein.Alphabet, code)
	if index < 0 {
		return UnknownResidueName
	}
	return residueNamesByCode[index][0]
}

// IsBackbone reports whether the atom of an amino acid is N, Cα, C or O.
func (a Atom) IsBackbone() bool {
	return a.Name == "N" || a.Name == "CA" || a.Name == "C" || a.Name == "O"
}

// BackboneAtoms returns the backbone atoms of an amino acid.
func (r Residue) BackboneAtoms() []Atom {
	return slices.DeleteFunc(slices.Clone(r.Atoms), func(atom Atom) bool { return !atom.IsBackbone() })
}

// IsIon reports whether the ligand is a single atom.
func (r Residue) IsIon() bool {
	return len(r.Atoms) == 1
}

// IsAdditive reports whether the ligand is a common crystallization additive.
func (r Residue) IsAdditive() bool {
	return slices.Contains(additiveNames, r.Name)
}

// IsGlycan reports whether the ligand is a sugar of a common N-linked glycan.
func (r Residue) IsGlycan() bool {
	return slices.Contains(glycanNames, r.Name)
}

// IsCofactor reports whether the ligand is a common enzyme cofactor.
func (r Residue) IsCofactor() bool {
	return slices.Contains(cofactorNames, r.Name)
}

// FindBonds returns the sorted index pairs of the atoms that lie within covalent distance.
func (r Residue) FindBonds() [][2]int {
	bonds := [][2]int{}
	index := NewNeighborIndex(ListPositions(r), maxBondLength)
	for first, atom := range r.Atoms {
		for _, second := range slices.Sorted(index.FindNeighbors(atom.Position)) {
			if second > first && areBonded(atom, r.Atoms[second]) {
				bonds = append(bonds, [2]int{first, second})
			}
		}
	}
	return bonds
}

func areBonded(first, second Atom) bool {
	maxLength := getCovalentRadius(first.Element) + getCovalentRadius(second.Element) + bondTolerance
	return MeasureDistance(first.Position, second.Position) <= maxLength
}

func getCovalentRadius(element string) float64 {
	if radius, ok := covalentRadii[element]; ok {
		return radius
	}
	return defaultCovalentRadius
}

// inferElement derives the element from the names in a record without an element column.
// "CA" is calcium only in a residue of the same name.
func inferElement(atomName, residueName string) string {
	letters := strings.Trim(atomName, "0123456789'*+-")
	_, isKnownElement := covalentRadii[letters]
	if len(letters) < 2 || isKnownElement || (len(letters) == 2 && atomName == residueName) {
		return letters
	}
	return letters[:1]
}
