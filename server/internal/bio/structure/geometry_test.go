package structure

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/spatial/r3"
)

func TestNeighborIndexMatchesExhaustiveSearch(t *testing.T) {
	random := rand.New(rand.NewPCG(3, 4))
	positions := make([]r3.Vec, 500)
	for index := range positions {
		positions[index] = generatePosition(random, 15)
	}
	neighborIndex := NewNeighborIndex(positions, 5)
	for range 100 {
		center := generatePosition(random, 20)
		var expected []int
		for index, position := range positions {
			if MeasureDistance(position, center) <= 5 {
				expected = append(expected, index)
			}
		}

		require.Equal(t, expected, slices.Sorted(neighborIndex.FindNeighbors(center)))
	}
}
