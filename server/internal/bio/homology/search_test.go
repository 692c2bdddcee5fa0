package homology_test

import (
	"context"
	"math/rand/v2"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/bio/homology"
	"foldwell/server/internal/bio/protein"
)

func generateSequence(seed uint64, length int) string {
	random := rand.New(rand.NewPCG(seed, 0))
	letters := make([]byte, length)
	for offset := range letters {
		letters[offset] = protein.Alphabet[random.IntN(protein.AlphabetSize)]
	}
	return string(letters)
}

// mutateSequence substitutes one residue in each period, away from both termini.
func mutateSequence(sequence string, period int) string {
	letters := []byte(sequence)
	for offset := period / 2; offset < len(letters); offset += period {
		letters[offset] = protein.Alphabet[(protein.GetIndex(letters[offset])+1)%protein.AlphabetSize]
	}
	return string(letters)
}

func searchSubject(t *testing.T, query, subject string) []homology.Hit {
	t.Helper()
	var database homology.Database
	database.AddSequence("subject", subject)
	hits, err := database.Search(t.Context(), query)
	require.NoError(t, err)
	return hits
}

func TestSearchRanksHomologsFromSeveralShards(t *testing.T) {
	query := generateSequence(0, 200)
	var database homology.Database
	database.AddSequence("remote", mutateSequence(query, 3))
	// A shard holds 2²⁰ residues, so these put the second homolog in another one.
	for index := range uint64(1100) {
		database.AddSequence(strconv.FormatUint(index, 10), generateSequence(index+1, 1000))
	}
	database.AddSequence("close", mutateSequence(query, 10))

	hits, err := database.Search(t.Context(), query)

	require.NoError(t, err)
	require.Len(t, hits, 2)
	assert.Equal(t, []string{"close", "remote"}, []string{hits[0].ID, hits[1].ID})
	assert.InDelta(t, 0.9, hits[0].Identity(), 1e-9)
	assert.True(t, hits[1].IsSignificant())
}

func TestSearchLocatesDomainInLongSubject(t *testing.T) {
	domain := generateSequence(1, 80)

	hits := searchSubject(t, domain, generateSequence(2, 20_000)+domain+generateSequence(3, 5000))

	require.Len(t, hits, 1)
	assert.Equal(t, []int{20_000, 20_080}, []int{hits[0].SubjectStart, hits[0].SubjectEnd})
}

func TestSearchAlignsAcrossGap(t *testing.T) {
	query := generateSequence(1, 160)

	hits := searchSubject(t, query, query[:70]+query[90:])

	require.Len(t, hits, 1)
	assert.Equal(t, 1.0, hits[0].QueryCoverage)
}

func TestSearchDiscardsMatchOfLowComplexityRegionAlone(t *testing.T) {
	linker := strings.Repeat("PEPT", 10)

	assert.Empty(t, searchSubject(t, linker+generateSequence(1, 200), generateSequence(2, 200)+linker))
}

func TestSearchKeepsDomainNextToLowComplexityRegion(t *testing.T) {
	sharedRegion := strings.Repeat("PEPT", 10) + generateSequence(3, 30)

	assert.Len(t, searchSubject(t, sharedRegion+generateSequence(1, 200), generateSequence(2, 200)+sharedRegion), 1)
}

func TestSearchKeepsFullLengthHomologOfLowComplexityProtein(t *testing.T) {
	const protamine = "MPRRRRSSSRPVRRRRRPRVSRRRRRRGGRRRR"

	assert.Len(t, searchSubject(t, protamine, mutateSequence(protamine, 10)), 1)
}

func TestSearchFindsNothingForDegenerateSequences(t *testing.T) {
	for _, sequence := range []string{"", "WW", strings.Repeat("X", 100)} {
		assert.Empty(t, searchSubject(t, sequence, sequence), sequence)
	}
}

func TestSearchStopsWithItsContext(t *testing.T) {
	var database homology.Database
	database.AddSequence("subject", generateSequence(1, 100))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := database.Search(ctx, generateSequence(1, 100))

	assert.ErrorIs(t, err, context.Canceled)
}

func TestSearchRefusesOverlongQuery(t *testing.T) {
	_, err := new(homology.Database).Search(t.Context(), generateSequence(1, homology.MaxQueryLength+1))

	assert.ErrorIs(t, err, homology.ErrQueryTooLong)
}
