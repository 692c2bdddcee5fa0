package tools

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/locale"
)

// Errors about a residue that the user named.
var (
	ErrUnknownResidue  = apperror.New(apperror.KindInvalid, "unknown_structure_residue")
	ErrResidueMismatch = apperror.New(apperror.KindInvalid, "structure_residue_mismatch")
)

// residuePattern matches 189, 184A, D189, Asp189 and B:Asp189.
var residuePattern = regexp.MustCompile(`^(?:(\w+):)?([A-Za-z]{3}|[A-Za-z])? ?(-?\d+[A-Za-z]?)$`)

// findResidues resolves references in the file's numbering. Without a chain, a reference names the
// first residue that fits it.
func (f structureFile) findResidues(references []string) ([]structure.Residue, error) {
	var found []structure.Residue
	for _, reference := range references {
		residue, err := f.findResidue(strings.TrimSpace(reference))
		if err != nil {
			return nil, err
		}
		found = append(found, residue)
	}
	return found, nil
}

func (f structureFile) findResidue(reference string) (structure.Residue, error) {
	errorData := locale.Data{"FileName": f.name, "Residue": abbreviateResidues(reference)}
	match := residuePattern.FindStringSubmatch(reference)
	if match == nil {
		return structure.Residue{}, ErrUnknownResidue.WithData(errorData)
	}
	chainID, name, id := match[1], match[2], match[3]
	candidates := slices.DeleteFunc(f.listResidues(), func(residue structure.Residue) bool {
		return !strings.EqualFold(residue.ID(), id) || (chainID != "" && residue.ChainID != chainID)
	})
	if len(candidates) == 0 {
		return structure.Residue{}, ErrUnknownResidue.WithData(errorData)
	}
	code, _ := protein.ParseResidueName(name)
	for _, residue := range candidates {
		if name == "" || residue.Code() == code || strings.EqualFold(residue.Name, name) {
			return residue, nil
		}
	}
	errorData["Actual"] = f.formatResidue(candidates[0])
	return structure.Residue{}, ErrResidueMismatch.WithData(errorData)
}

// formatResidue returns Asp189, or B:Asp189 when the file has several chains.
func (f structureFile) formatResidue(residue structure.Residue) string {
	label := convertToSentenceCase(residue.Name) + residue.ID()
	if len(f.Chains) > 1 {
		return residue.ChainID + ":" + label
	}
	return label
}

// convertToSentenceCase lowers all but the first letter of upper-case text.
func convertToSentenceCase(text string) string {
	_, initialLength := utf8.DecodeRuneInString(text)
	return text[:initialLength] + strings.ToLower(text[initialLength:])
}

func (f structureFile) formatResidues(residues []structure.Residue) []string {
	labels := make([]string, len(residues))
	for index, residue := range residues {
		labels[index] = f.formatResidue(residue)
	}
	return labels
}

// listSideChainCenters returns one position for each residue. Glycine's is that of its backbone.
func listSideChainCenters(residues []structure.Residue) []r3.Vec {
	centers := make([]r3.Vec, len(residues))
	for index, residue := range residues {
		if sideChain := slices.DeleteFunc(slices.Clone(residue.Atoms), structure.Atom.IsBackbone); len(sideChain) > 0 {
			residue.Atoms = sideChain
		}
		centers[index] = structure.ComputeCentroid(structure.ListPositions(residue))
	}
	return centers
}

// countLigandNames returns each distinct name with its number of copies, such as "STI × 2".
func countLigandNames(ligands []structure.Residue) []string {
	var names []string
	counts := map[string]int{}
	for _, ligand := range ligands {
		if counts[ligand.Name]++; counts[ligand.Name] == 1 {
			names = append(names, ligand.Name)
		}
	}
	for index, name := range names {
		if counts[name] > 1 {
			names[index] += " × " + formatCount(counts[name])
		}
	}
	return takeFirstItems(names, maxListedItemCount)
}
