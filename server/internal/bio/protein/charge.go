package protein

import (
	"cmp"
	"math"
	"strings"
)

// The pK values are those of Bjellqvist et al. (1993, 1994). A terminus's pK depends on its residue.
const (
	defaultNTerminalPK = 7.5
	defaultCTerminalPK = 3.55
)

var (
	sideChainPKs = residueScale{'K': 10, 'R': 12, 'H': 5.98, 'D': 4.05, 'E': 4.45, 'C': 9, 'Y': 10}
	nTerminalPKs = residueScale{'A': 7.59, 'M': 7, 'S': 6.93, 'P': 8.36, 'T': 6.82, 'V': 7.44, 'E': 7.7}
	cTerminalPKs = residueScale{'D': 4.55, 'E': 4.75}
)

// computeCharge sums the Henderson–Hasselbalch charges of the termini and side chains at pH.
func computeCharge(sequence string, pH float64) float64 {
	getProtonatedFraction := func(pK float64) float64 { return 1 / (1 + math.Pow(10, pH-pK)) }

	nTerminalPK := cmp.Or(nTerminalPKs[sequence[0]], defaultNTerminalPK)
	cTerminalPK := cmp.Or(cTerminalPKs[sequence[len(sequence)-1]], defaultCTerminalPK)
	charge := getProtonatedFraction(nTerminalPK) + getProtonatedFraction(cTerminalPK) - 1
	for _, base := range "KRH" {
		charge += float64(strings.Count(sequence, string(base))) * getProtonatedFraction(sideChainPKs[base])
	}
	for _, acid := range "DECY" {
		charge += float64(strings.Count(sequence, string(acid))) * (getProtonatedFraction(sideChainPKs[acid]) - 1)
	}
	return charge
}

// computeIsoelectricPoint finds the pH of zero net charge by bisection.
func computeIsoelectricPoint(sequence string) float64 {
	const tolerance = 1e-4
	lowPH, highPH := 0.0, 14.0
	for highPH-lowPH > tolerance {
		if middlePH := (lowPH + highPH) / 2; computeCharge(sequence, middlePH) > 0 {
			lowPH = middlePH
		} else {
			highPH = middlePH
		}
	}
	return (lowPH + highPH) / 2
}
