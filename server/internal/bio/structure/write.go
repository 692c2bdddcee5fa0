package structure

import (
	"bytes"
	"errors"
	"fmt"
	"slices"
)

const (
	atomRecordLength = 78
	maxTitleLength   = 70
)

// ErrFieldOverflow reports a value that is too wide for its columns in the PDB format, such as a
// chain ID of two characters or a residue number above 9999.
var ErrFieldOverflow = errors.New("value exceeds its PDB column width")

// FormatPDB returns the title, protein chains and ligands of s as a PDB file.
func FormatPDB(s *Structure) ([]byte, error) {
	var writer pdbWriter
	if s.Title != "" {
		fmt.Fprintf(&writer.output, "TITLE     %.*s\n", maxTitleLength, appendText("", s.Title))
	}
	for _, chain := range s.Chains {
		for _, residue := range chain.Residues {
			if err := writer.writeResidue(residue, residue.Code() == 0); err != nil {
				return nil, err
			}
		}
		writer.output.WriteString("TER   \n")
	}
	var connections bytes.Buffer
	for _, ligand := range s.Ligands {
		firstSerial := writer.atomCount + 1
		if err := writer.writeResidue(ligand, true); err != nil {
			return nil, err
		}
		for _, bond := range ligand.FindBonds() {
			fmt.Fprintf(&connections, "CONECT%5d%5d\n", firstSerial+bond[0], firstSerial+bond[1])
		}
	}
	return slices.Concat(writer.output.Bytes(), connections.Bytes(), []byte("END   \n")), nil
}

type pdbWriter struct {
	output    bytes.Buffer
	atomCount int
}

func (w *pdbWriter) writeResidue(residue Residue, isHetero bool) error {
	recordName := "ATOM"
	if isHetero {
		recordName = "HETATM"
	}
	for _, atom := range residue.Atoms {
		w.atomCount++
		// The element symbol is right-aligned in the first two columns of the name.
		name := atom.Name
		if len(atom.Element) < 2 && len(name) < 4 {
			name = " " + name
		}
		record := fmt.Sprintf("%-6s%5d %-4s %3s %1s%4d%1s   %8.3f%8.3f%8.3f  1.00%6.2f          %2s",
			recordName, w.atomCount, name, residue.Name, residue.ChainID, residue.Number, residue.InsertionCode,
			atom.Position.X, atom.Position.Y, atom.Position.Z, max(0, min(atom.BFactor, 999.99)), atom.Element)
		if len(record) != atomRecordLength {
			return fmt.Errorf("write record %q: %w", record, ErrFieldOverflow)
		}
		w.output.WriteString(record + "\n")
	}
	return nil
}
