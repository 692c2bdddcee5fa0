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
// residue number above 9999.
var ErrFieldOverflow = errors.New("value exceeds its PDB column width")

// FormatPDB returns the protein chains and ligands of one or more models as a PDB file, under the
// title of the first. A chain whose ID is too long for the format gets another.
func FormatPDB(models ...*Structure) ([]byte, error) {
	var output bytes.Buffer
	if title := models[0].Title; title != "" {
		fmt.Fprintf(&output, "TITLE     %.*s\n", maxTitleLength, appendText("", title))
	}
	var writer pdbWriter
	for index, model := range models {
		writer = pdbWriter{}
		if err := writer.writeModel(model); err != nil {
			return nil, err
		}
		if len(models) == 1 {
			output.Write(writer.atomRecords.Bytes())
		} else {
			fmt.Fprintf(&output, "MODEL     %4d\n%sENDMDL\n", index+1, writer.atomRecords.Bytes())
		}
	}
	return slices.Concat(output.Bytes(), writer.bondRecords.Bytes(), []byte("END   \n")), nil
}

// assignChainIDs returns chains with distinct one-character IDs. The first chain that has such an
// ID keeps it.
func assignChainIDs(chains []Chain) []Chain {
	chains = slices.Clone(chains)
	for index, chain := range chains {
		if len(chain.ID) != 1 || hasChainID(chains[:index], chain.ID) {
			chains[index].ID = findUnusedChainID(chains)
		}
	}
	return chains
}

// findUnusedChainID returns the first one-character ID that none of chains has. If all are in use,
// it returns an ID that writeResidue rejects.
func findUnusedChainID(chains []Chain) string {
	for _, id := range "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789" {
		if !hasChainID(chains, string(id)) {
			return string(id)
		}
	}
	return "AA"
}

func hasChainID(chains []Chain, id string) bool {
	return slices.ContainsFunc(chains, func(chain Chain) bool { return chain.ID == id })
}

type pdbWriter struct {
	atomRecords, bondRecords bytes.Buffer
	atomCount                int
}

func (w *pdbWriter) writeModel(model *Structure) error {
	chains := assignChainIDs(model.Chains)
	for _, chain := range chains {
		for _, residue := range chain.Residues {
			residue.ChainID = chain.ID
			if err := w.writeResidue(residue, residue.Code() == 0); err != nil {
				return err
			}
		}
		w.atomRecords.WriteString("TER   \n")
	}
	for _, ligand := range model.Ligands {
		if len(ligand.ChainID) != 1 {
			ligand.ChainID = findUnusedChainID(chains)
		}
		for _, bond := range ligand.FindBonds() {
			fmt.Fprintf(&w.bondRecords, "CONECT%5d%5d\n", w.atomCount+1+bond[0], w.atomCount+1+bond[1])
		}
		if err := w.writeResidue(ligand, true); err != nil {
			return err
		}
	}
	return nil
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
		w.atomRecords.WriteString(record + "\n")
	}
	return nil
}
