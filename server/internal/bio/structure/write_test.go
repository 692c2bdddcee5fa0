package structure

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/bio/protein"
)

func generatePosition(random *rand.Rand, maxCoordinate int) r3.Vec {
	generateCoordinate := func() float64 { return float64(random.IntN(2000*maxCoordinate)-1000*maxCoordinate) / 1000 }
	return r3.Vec{X: generateCoordinate(), Y: generateCoordinate(), Z: generateCoordinate()}
}

func generateStructure(random *rand.Rand) *Structure {
	generated := &Structure{Title: "RANDOM"}
	for _, chainID := range []string{"A", " ", "b"}[:1+random.IntN(3)] {
		chain := Chain{ID: chainID}
		firstNumber := random.IntN(9000) - 999
		for index := range 1 + random.IntN(20) {
			chain.Residues = append(chain.Residues, Residue{
				Name:          GetResidueName(protein.Alphabet[random.IntN(protein.AlphabetSize)]),
				ChainID:       chainID,
				Number:        firstNumber + index,
				InsertionCode: []string{"", "A"}[random.IntN(2)],
				Atoms:         []Atom{{Name: "CA", Element: "C", Position: generatePosition(random, 999), BFactor: float64(random.IntN(999))}},
			})
		}
		generated.Chains = append(generated.Chains, chain)
	}
	return generated
}

func TestFormatPDBRoundTripsRandomStructures(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 200 {
		expected := generateStructure(random)

		text, err := FormatPDB(expected)

		require.NoError(t, err)
		require.Equal(t, expected, readText(t, string(text)))
	}
}

func TestFormatPDBWritesLigandsWithBonds(t *testing.T) {
	text, err := FormatPDB(readText(t, examplePDB))

	require.NoError(t, err)
	assert.Contains(t, string(text), "HETATM   10 CA    CA A 102      40.000   0.000   0.000  1.00 10.00          CA\n"+
		"CONECT    7    8\nCONECT    8    9\nEND")
}

func TestFormatPDBRejectsValueWiderThanItsColumn(t *testing.T) {
	parsed := readText(t, examplePDB)
	parsed.Chains[0].Residues[0].Number = 10_000

	_, err := FormatPDB(parsed)

	assert.ErrorIs(t, err, ErrFieldOverflow)
}

func TestFormatPDBRenamesLongAndDuplicateChainIDs(t *testing.T) {
	residues := readText(t, examplePDB).Chains[0].Residues
	chains := []Chain{{ID: "AAA", Residues: residues}, {ID: "A", Residues: residues}, {ID: "A", Residues: residues}}

	text, err := FormatPDB(&Structure{Chains: chains})

	require.NoError(t, err)
	actual := readText(t, string(text)).Chains
	require.Len(t, actual, 3)
	assert.Equal(t, "BAC", actual[0].ID+actual[1].ID+actual[2].ID)
}
