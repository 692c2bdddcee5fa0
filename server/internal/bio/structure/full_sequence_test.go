package structure

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

const exampleSequenceScheme = `loop_
_pdbx_poly_seq_scheme.seq_id
_pdbx_poly_seq_scheme.mon_id
_pdbx_poly_seq_scheme.pdb_strand_id
1 ACE A 2 HIS A 3 GLY A 4 MSE A 5 SER A 5 THR A 6 PRO A 7 LYS A 8 TRP A
`

func TestFullSequenceIncludesDeclaredUnresolvedResidues(t *testing.T) {
	expected := FullSequence{Residues: "HGMSPKW", ResidueIDs: []string{"", "1", "2", "2A", "", "9", ""}}
	for _, text := range []string{
		"SEQRES   1 A    8  ACE HIS GLY MSE SER PRO LYS TRP\n" + examplePDB,
		strings.Replace(exampleCIF, "loop_", exampleSequenceScheme+"loop_", 1),
	} {
		parsed := readText(t, text)

		assert.Equal(t, expected, parsed.BuildFullSequence(parsed.Chains[0]))
	}
}

func TestFullSequenceMarksGapWithXWithoutConsistentDeclaration(t *testing.T) {
	for _, header := range []string{"", "SEQRES   1 A    5  GLY ALA SER PRO LYS\n"} {
		parsed := readText(t, header+examplePDB)

		assert.Equal(t, "GMSXXXXXXK", parsed.BuildFullSequence(parsed.Chains[0]).Residues)
	}
}
