package structure

import (
	"errors"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
	"gonum.org/v1/gonum/spatial/r3"
)

const examplePDB = `TITLE     A PEPTIDE WITH
TITLE    2 TWO LIGANDS
EXPDTA    X-RAY DIFFRACTION
REMARK   2 RESOLUTION.    1.70 ANGSTROMS.
MODEL        1
ATOM      1  CA  GLY A   1       0.000   0.000   0.000  1.00 10.00           C
ATOM      2  C   GLY A   1       1.500   0.000   0.000  1.00 10.00           C
ATOM      3  HA2 GLY A   1       0.000   1.000   0.000  1.00 10.00           H
HETATM    4  N   MSE A   2       2.500   0.800   0.000  1.00 10.00           N
HETATM    5  CA  MSE A   2       3.800   0.000   0.000  1.00 10.00           C
ATOM      6  CA ASER A   2A      7.600   0.000   0.000  0.60 10.00           C
ATOM      7  CA BTHR A   2A      7.700   0.000   0.000  0.40 10.00           C
ATOM      8  CA  LYS A   9      20.000   0.000   0.000  1.00 10.00           C
TER
HETATM    9  N   ARG A 101      30.000   0.000   0.000  1.00 10.00           N
HETATM   10  CA  ARG A 101      31.450   0.000   0.000  1.00 10.00           C
HETATM   11  C   ARG A 101      32.000   1.400   0.000  1.00 10.00           C
HETATM   12 CA    CA A 102      40.000   0.000   0.000  1.00 10.00          CA
HETATM   13  O   HOH A 201      50.000   0.000   0.000  1.00 10.00           O
ENDMDL
MODEL        2
ATOM      1  CA  GLY A   1       9.000   9.000   9.000  1.00 10.00           C
ENDMDL
`

const exampleCIF = `data_EXAMPLE
#
_struct.title
;A PEPTIDE WITH
TWO LIGANDS
;
_exptl.method 'X-RAY DIFFRACTION' # comment
_refine.ls_d_res_high 1.70
loop_
_atom_site.group_PDB
_atom_site.type_symbol
_atom_site.label_atom_id
_atom_site.label_alt_id
_atom_site.label_comp_id
_atom_site.label_asym_id
_atom_site.auth_asym_id
_atom_site.auth_seq_id
_atom_site.pdbx_PDB_ins_code
_atom_site.Cartn_x
_atom_site.Cartn_y
_atom_site.Cartn_z
_atom_site.B_iso_or_equiv
_atom_site.pdbx_PDB_model_num
ATOM   C  "CA" . GLY X A 1   ? 0     0   0 10 1
ATOM   C  C    . GLY X A 1   ?
1.5 0 0 10 1
ATOM   H  HA2  . GLY X A 1   ? 0     1   0 10 1
HETATM N  N    . MSE X A 2   ? 2.5   0.8 0 10 1
HETATM C  CA   . MSE X A 2   ? 3.8   0   0 10 1
ATOM   C  CA   A SER X A 2   A 7.6   0   0 10 1
ATOM   C  CA   B THR X A 2   A 7.7   0   0 10 1
ATOM   C  CA   . LYS X A 9   ? 20    0   0 10 1
HETATM N  N    . ARG Y A 101 ? 30    0   0 10 1
HETATM C  CA   . ARG Y A 101 ? 31.45 0   0 10 1
HETATM C  C    . ARG Y A 101 ? 32    1.4 0 10 1
HETATM CA CA   . CA  Z A 102 ? 40    0   0 10 1
HETATM O  O    . HOH W A 201 ? 50    0   0 10 1
ATOM   C  CA   . GLY X A 1   ? 9     9   9 10 2
`

const testAtomLimit = 10_000

func readText(t *testing.T, text string) *Structure {
	t.Helper()
	parsed, err := Read(strings.NewReader(text), testAtomLimit)
	require.NoError(t, err)
	return parsed
}

func TestReadParsesHeader(t *testing.T) {
	actual := readText(t, examplePDB)

	assert.Equal(t, "A PEPTIDE WITH TWO LIGANDS", actual.Title)
	assert.Equal(t, "X-RAY DIFFRACTION", actual.Method)
	assert.InDelta(t, 1.7, actual.Resolution, 1e-9)
}

func TestReadKeepsOnlyFirstModel(t *testing.T) {
	actual := readText(t, examplePDB)

	require.Len(t, actual.Chains, 1)
	assert.Equal(t, "GMSK", actual.Chains[0].Sequence())
	assert.True(t, actual.HasMoreModels)
}

func TestReadKeepsOnlyFirstAlternateLocation(t *testing.T) {
	residue := readText(t, examplePDB).Chains[0].Residues[2]

	assert.Equal(t, "SER2A", residue.Name+residue.ID())
	assert.Equal(t, []r3.Vec{{X: 7.6}}, ListPositions(residue))
}

func TestReadOmitsHydrogen(t *testing.T) {
	glycine := readText(t, examplePDB).Chains[0].Residues[0]

	assert.Equal(t, []r3.Vec{{X: 0}, {X: 1.5}}, ListPositions(glycine))
}

func TestReadListsFreeAminoAcidAndIonAsLigands(t *testing.T) {
	ligands := readText(t, examplePDB).Ligands

	require.Len(t, ligands, 2)
	assert.Equal(t, "ARG", ligands[0].Name)
	assert.Equal(t, [][2]int{{0, 1}, {1, 2}}, ligands[0].FindBonds())
	assert.True(t, ligands[1].IsIon())
}

func TestReadSeparatesNucleotidesAndSmallMoleculesFromProtein(t *testing.T) {
	actual := readText(t, "ATOM      1  P    DA B   1       0.000   0.000   0.000\n"+
		"ATOM      2  C1  UNK     1       9.000   0.000   0.000\n")

	assert.Empty(t, actual.Chains)
	assert.Len(t, actual.Nucleotides, 1)
	assert.Len(t, actual.Ligands, 1)
}

func TestReadKeepsBlankAndLowerCaseChainIDs(t *testing.T) {
	actual := readText(t, "ATOM      1  CA  CYX     1       0.000   0.000   0.000\n"+
		"ATOM      2  CA  HIP a   1       9.000   0.000   0.000  1.00 60.34      1CGI1931\n")

	require.Len(t, actual.Chains, 2)
	assert.Equal(t, " C", actual.Chains[0].ID+actual.Chains[0].Sequence())
	assert.Equal(t, "aH", actual.Chains[1].ID+actual.Chains[1].Sequence())
}

func TestReadSplitsUnnamedChainsWhereNumberingRestarts(t *testing.T) {
	actual := readText(t, "ATOM      1  CA  ALA     1       0.000   0.000   0.000\n"+
		"ATOM      2  CA  GLY     2       3.800   0.000   0.000\n"+
		"ATOM      3  CA  TRP     1      20.000   0.000   0.000\n")

	require.Len(t, actual.Chains, 2)
	assert.Equal(t, "2W", actual.Chains[1].ID+actual.Chains[1].Sequence())
}

func TestTracesSplitAtChainBreak(t *testing.T) {
	expected := [][]r3.Vec{{{X: 0}, {X: 3.8}, {X: 7.6}}, {{X: 20}}}

	assert.Equal(t, expected, readText(t, examplePDB).Chains[0].Traces())
}

func TestReadGivesSameStructureForEachFormatAndEncoding(t *testing.T) {
	variants := map[string]func(string) string{
		"clean":            func(text string) string { return text },
		"CRLF":             func(text string) string { return strings.ReplaceAll(text, "\n", "\r\n") },
		"CR":               func(text string) string { return strings.ReplaceAll(text, "\n", "\r") },
		"blank lines":      func(text string) string { return "\n" + strings.ReplaceAll(text, "\n", "\n \n") },
		"no final newline": strings.TrimSpace,
		"lower case":       strings.ToLower,
		"UTF-8 mark":       func(text string) string { return "\uFEFF" + text },
		"UTF-16": func(text string) string {
			encoded, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(text)
			require.NoError(t, err)
			return encoded
		},
	}
	expected := readText(t, examplePDB)
	for format, text := range map[string]string{"PDB": examplePDB, "mmCIF": exampleCIF} {
		for name, rewriteText := range variants {
			t.Run(format+" "+name, func(t *testing.T) {
				actual := readText(t, rewriteText(text))
				actual.Title = strings.ToUpper(actual.Title)

				assert.Equal(t, expected, actual)
			})
		}
	}
}

func TestReadInfersMissingElements(t *testing.T) {
	var withoutElements strings.Builder
	for line := range strings.Lines(examplePDB) {
		withoutElements.WriteString(line[:min(len(line), 66)] + "\n")
	}

	assert.Equal(t, readText(t, examplePDB), readText(t, withoutElements.String()))
}

func TestReadStopsAtAtomLimit(t *testing.T) {
	actual, err := Read(strings.NewReader(examplePDB), 4)

	require.NoError(t, err)
	assert.True(t, actual.IsTruncated)
	assert.Equal(t, "GM", actual.Chains[0].Sequence())
}

func TestReadRejectsInputWithoutAtoms(t *testing.T) {
	for _, text := range []string{"", "\x00\xff\x01", ">gfp\nMSKGEELF\n", "data_EMPTY\n_struct.title x\n"} {
		_, err := Read(strings.NewReader(text), testAtomLimit)

		require.ErrorIs(t, err, ErrNoAtoms, "%q", text)
	}
}

func TestReadNamesLineOfSyntaxError(t *testing.T) {
	testCases := map[string]struct {
		text         string
		expectedLine int
	}{
		"text coordinate":  {strings.Replace(examplePDB, "1.500", "x.500", 1), 7},
		"NaN coordinate":   {strings.Replace(examplePDB, "1.500", "  NaN", 1), 7},
		"cut PDB record":   {"ATOM      1  CA  GLY A   1       0.000   0.000  12", 1},
		"cut mmCIF row":    {strings.Split(exampleCIF, "1.5 0 0")[0], 25},
		"NUL in a name":    {strings.Replace(examplePDB, "LYS", "L\x00S", 1), 13},
		"line above limit": {strings.Repeat("x", maxLineBytes+1), 1},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := Read(strings.NewReader(testCase.text), testAtomLimit)

			var syntaxError *SyntaxError
			require.ErrorAs(t, err, &syntaxError)
			assert.Equal(t, testCase.expectedLine, syntaxError.Line)
		})
	}
}

func TestReadReturnsReaderError(t *testing.T) {
	expected := errors.New("disk failure")

	_, err := Read(io.MultiReader(strings.NewReader("ATOM      1  CA"), iotest.ErrReader(expected)), testAtomLimit)

	assert.ErrorIs(t, err, expected)
}

func FuzzRead(f *testing.F) {
	for _, seed := range []string{examplePDB, exampleCIF, "data_\n'\n;\n", "loop_\n1 2\n", "\v\nATOM \n"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		parsed, err := Read(strings.NewReader(text), 8)
		if err != nil {
			var syntaxError *SyntaxError
			require.True(t, errors.Is(err, ErrNoAtoms) || errors.As(err, &syntaxError), "unexpected error: %v", err)
			return
		}
		assert.LessOrEqual(t, len(ListPositions(append(ListResidues(parsed.Chains), parsed.Ligands...)...)), 8)
		for _, chain := range parsed.Chains {
			assert.NotEmpty(t, chain.Sequence())
		}
	})
}
