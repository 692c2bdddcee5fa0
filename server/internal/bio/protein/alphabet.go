// Package protein computes the physicochemical properties of a protein sequence.
// Sequences are upper-case one-letter codes.
package protein

import "strings"

const (
	// Alphabet lists the standard amino acids in the order of their indexes.
	Alphabet = "ACDEFGHIKLMNPQRSTVWY"
	// AlphabetSize is the number of standard amino acids.
	AlphabetSize = 20
	// UnknownIndex is the index of X and of every other letter outside Alphabet.
	UnknownIndex = AlphabetSize
)

var threeLetterCodes = [AlphabetSize]string{
	"Ala", "Cys", "Asp", "Glu", "Phe", "Gly", "His", "Ile", "Lys", "Leu",
	"Met", "Asn", "Pro", "Gln", "Arg", "Ser", "Thr", "Val", "Trp", "Tyr",
}

var indexByLetter = buildIndexTable()

func buildIndexTable() (table [256]uint8) {
	for letter := range table {
		table[letter] = UnknownIndex
	}
	for index := range uint8(AlphabetSize) {
		table[Alphabet[index]] = index
	}
	return table
}

// GetIndex returns the index of letter in Alphabet, or UnknownIndex.
func GetIndex(letter byte) uint8 {
	return indexByLetter[letter]
}

// Encode returns the index of each residue of sequence.
func Encode(sequence string) []uint8 {
	indexes := make([]uint8, len(sequence))
	for offset := range indexes {
		indexes[offset] = indexByLetter[sequence[offset]]
	}
	return indexes
}

// Decode is the inverse of Encode. UnknownIndex becomes X.
func Decode(indexes []uint8) string {
	letters := make([]byte, len(indexes))
	for offset, index := range indexes {
		letters[offset] = (Alphabet + "X")[index]
	}
	return string(letters)
}

// GetResidueName returns the three-letter code of letter, such as Ala, or Xaa for an unknown residue.
func GetResidueName(letter byte) string {
	if index := GetIndex(letter); index != UnknownIndex {
		return threeLetterCodes[index]
	}
	return "Xaa"
}

// ParseResidueName returns the letter of a standard amino acid from its one-letter or
// three-letter code, in either case.
func ParseResidueName(name string) (letter byte, ok bool) {
	for index, code := range threeLetterCodes {
		if strings.EqualFold(name, code) || strings.EqualFold(name, Alphabet[index:index+1]) {
			return Alphabet[index], true
		}
	}
	return 0, false
}

// residueScale assigns a value to each letter. Letters without a value count as 0.
type residueScale [256]float64

func (s *residueScale) computeSum(sequence string) float64 {
	sum := 0.0
	for _, letter := range []byte(sequence) {
		sum += s[letter]
	}
	return sum
}

// computeMean averages over the standard residues of sequence.
func (s *residueScale) computeMean(sequence string) float64 {
	return s.computeSum(sequence) / float64(max(1, len(sequence)-CountUnknownResidues(sequence)))
}

// computeWindowMeans returns the mean of each window, indexed by the window's start.
func (s *residueScale) computeWindowMeans(sequence string) []float64 {
	means := make([]float64, max(0, len(sequence)-WindowLength+1))
	for start := range means {
		means[start] = s.computeSum(sequence[start:start+WindowLength]) / WindowLength
	}
	return means
}

// CountUnknownResidues returns the number of letters of sequence outside Alphabet.
func CountUnknownResidues(sequence string) int {
	count := 0
	for _, letter := range []byte(sequence) {
		if indexByLetter[letter] == UnknownIndex {
			count++
		}
	}
	return count
}
