package programs_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/programs"
	"foldwell/server/internal/programs/programstest"
)

func TestParseLigandProtonatesLargestFragment(t *testing.T) {
	programstest.SkipUnlessInstalled(t, programs.OpenBabel)
	expected := programs.Ligand{SMILES: "NC(=[NH2+])c1ccccc1", Formula: "C7H9N2", Charge: 1, HeavyAtomCount: 9, RotatableBondCount: 1}

	actual, err := programs.ParseLigand(t.Context(), "NC(=N)c1ccccc1.Cl")

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestParseLigandNamesCauseOfRejection(t *testing.T) {
	programstest.SkipUnlessInstalled(t, programs.OpenBabel)
	testCases := map[string]struct {
		smiles   string
		expected error
	}{
		"empty":                {"", programs.ErrInvalidSMILES},
		"program option":       {"-Ooutput.smi", programs.ErrInvalidSMILES},
		"two lines":            {"CCO\nCCN", programs.ErrInvalidSMILES},
		"compound name":        {"aspirin", programs.ErrInvalidSMILES},
		"unclosed ring":        {"C1CC", programs.ErrInvalidSMILES},
		"unclosed branch":      {"CC(CO", programs.ErrInvalidSMILES},
		"impossible aromatic":  {"c1cccc1", programs.ErrInvalidSMILES},
		"pentavalent carbon":   {"C(C)(C)(C)(C)C", programs.ErrInvalidSMILES},
		"single atom":          {"O", programs.ErrInvalidSMILES},
		"boron":                {"OB(O)c1ccccc1", programs.ErrUnsupportedElement},
		"many rotatable bonds": {strings.Repeat("C", 20), programs.ErrLigandTooLarge},
		"many atoms":           {strings.Repeat("c1ccc(cc1)", 9) + "C", programs.ErrLigandTooLarge},
		"long text":            {strings.Repeat("C", 100_000), programs.ErrLigandTooLarge},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := programs.ParseLigand(t.Context(), testCase.smiles)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}
