package mutation

import (
	"math"

	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/stat"

	"foldwell/server/internal/bio/align"
	"foldwell/server/internal/bio/protein"
)

const (
	pseudocountWeight = 5
	minColumnCoverage = 0.3

	// A reliable profile has minReliableHomologCount homologs, and they differ enough to give
	// minReliableDiversity distinct residues in an average column.
	minReliableHomologCount = 10
	minReliableDiversity    = 2
)

type residueVector [protein.AlphabetSize]float64

// backgroundFrequencies are the residue frequencies of the BLOSUM62 data set.
var backgroundFrequencies = residueVector{
	0.074, 0.025, 0.054, 0.054, 0.047, 0.074, 0.026, 0.068, 0.058, 0.099,
	0.025, 0.045, 0.039, 0.034, 0.052, 0.057, 0.051, 0.073, 0.013, 0.032,
}

// replacementProbabilities[a][b] is the probability of residue b given residue a under BLOSUM62.
var replacementProbabilities = computeReplacementProbabilities()

func computeReplacementProbabilities() (rows [protein.AlphabetSize]residueVector) {
	for a := range uint8(protein.AlphabetSize) {
		for b := range uint8(protein.AlphabetSize) {
			rows[a][b] = backgroundFrequencies[b] * math.Exp2(float64(align.ScoreIndexes(a, b))/2)
		}
		rows[a].normalizeSum()
	}
	return rows
}

func (v *residueVector) normalizeSum() {
	if sum := floats.Sum(v[:]); sum > 0 {
		floats.Scale(1/sum, v[:])
	}
}

// Profile describes which residues a protein family has at each position of a query sequence.
type Profile struct {
	query        string
	columns      []profileColumn
	homologCount int
	// diversity is the mean number of distinct residues in the columns with minColumnCoverage.
	diversity float64
}

type profileColumn struct {
	counts        residueVector
	distinctCount float64
	// frequencies are weighted by sequence; probabilities add BLOSUM62 pseudocounts to them.
	frequencies   residueVector
	probabilities residueVector
	// closestIdentities holds, for each residue, the identity of the closest homolog that has it.
	closestIdentities residueVector
	information       float64
}

// NewProfile builds the profile of query. Each of homologRows has one residue or gap for each
// residue of query. Without homologs the profile reduces to BLOSUM62.
func NewProfile(query string, homologRows []string) *Profile {
	rows := [][]uint8{protein.Encode(query)}
	for _, homologRow := range homologRows {
		rows = append(rows, protein.Encode(homologRow))
	}
	profile := &Profile{query: query, columns: make([]profileColumn, len(query)), homologCount: len(homologRows)}
	profile.countResidues(rows)
	for _, row := range rows {
		profile.addWeightedRow(row, computeIdentity(rows[0], row))
	}
	for offset := range profile.columns {
		profile.columns[offset].addPseudocounts(profile.diversity)
	}
	return profile
}

// HomologCount returns the number of homologs in the profile, without the query.
func (p *Profile) HomologCount() int {
	return p.homologCount
}

// IsReliable reports whether the homologs are numerous and diverse enough to show conservation.
func (p *Profile) IsReliable() bool {
	return p.homologCount >= minReliableHomologCount && p.diversity >= minReliableDiversity
}

// ComputeConservation returns, for each position, the weighted percentage of the family that keeps
// the query's residue, averaged over the positions within conservationRadius.
func (p *Profile) ComputeConservation() []float64 {
	const conservationRadius = 2
	percentages, means := make([]float64, len(p.query)), make([]float64, len(p.query))
	for offset, residue := range protein.Encode(p.query) {
		if residue != protein.UnknownIndex {
			percentages[offset] = 100 * p.columns[offset].frequencies[residue]
		}
	}
	for center := range means {
		means[center] = stat.Mean(percentages[max(0, center-conservationRadius):min(len(means), center+conservationRadius+1)], nil)
	}
	return means
}

func (p *Profile) countResidues(rows [][]uint8) {
	for _, row := range rows {
		for offset, residue := range row {
			if residue != protein.UnknownIndex {
				p.columns[offset].counts[residue]++
			}
		}
	}
	var distinctCountSum, coveredColumnCount float64
	for offset := range p.columns {
		column := &p.columns[offset]
		column.distinctCount = float64(floats.Count(func(count float64) bool { return count > 0 }, column.counts[:]))
		if floats.Sum(column.counts[:]) >= minColumnCoverage*float64(len(rows)) {
			distinctCountSum += column.distinctCount
			coveredColumnCount++
		}
	}
	p.diversity = max(1, distinctCountSum/max(1, coveredColumnCount))
}

// addWeightedRow adds row with its position-based weight (Henikoff and Henikoff 1994), which keeps
// a cluster of near-identical sequences from dominating the frequencies.
func (p *Profile) addWeightedRow(row []uint8, identity float64) {
	weight := 0.0
	for offset, residue := range row {
		if column := &p.columns[offset]; residue != protein.UnknownIndex {
			weight += 1 / (column.distinctCount * column.counts[residue])
		}
	}
	for offset, residue := range row {
		if column := &p.columns[offset]; residue != protein.UnknownIndex {
			column.frequencies[residue] += weight
			column.closestIdentities[residue] = max(column.closestIdentities[residue], identity)
		}
	}
}

func (c *profileColumn) addPseudocounts(diversity float64) {
	c.frequencies.normalizeSum()
	floats.AddScaled(c.probabilities[:], diversity, c.frequencies[:])
	for residue, frequency := range c.frequencies {
		floats.AddScaled(c.probabilities[:], pseudocountWeight*frequency, replacementProbabilities[residue][:])
	}
	c.probabilities.normalizeSum()
	c.information = math.Log(protein.AlphabetSize) - stat.Entropy(c.probabilities[:])
}

// computeIdentity returns the fraction of query's residues that row shares.
func computeIdentity(query, row []uint8) float64 {
	matchCount := 0
	for offset, residue := range row {
		if residue == query[offset] {
			matchCount++
		}
	}
	return float64(matchCount) / float64(len(query))
}
