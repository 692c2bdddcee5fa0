package protein

import "strings"

const (
	waterMassDaltons          = 18.0153
	unknownResidueMassDaltons = 110 + waterMassDaltons

	// Molar absorption at 280 nm in M⁻¹ cm⁻¹ (Pace et al. 1995).
	tryptophanExtinction = 5500
	tyrosineExtinction   = 1490
	cystineExtinction    = 125
)

// averageMasses holds the average masses of the free amino acids, in daltons.
var averageMasses = residueScale{
	'A': 89.0932, 'C': 121.1582, 'D': 133.1027, 'E': 147.1293, 'F': 165.1891,
	'G': 75.0666, 'H': 155.1546, 'I': 131.1729, 'K': 146.1876, 'L': 131.1729,
	'M': 149.2113, 'N': 132.1179, 'P': 115.1305, 'Q': 146.1445, 'R': 174.201,
	'S': 105.0926, 'T': 119.1192, 'V': 117.1463, 'W': 204.2252, 'Y': 181.1885,
}

// Properties holds the ProtParam values (Gasteiger et al. 2005) of an unmodified chain.
type Properties struct {
	MassDaltons      float64
	IsoelectricPoint float64
	ChargeAtPH7      float64
	// ReducedExtinction assumes free cysteines and OxidizedExtinction paired ones. Both are at
	// 280 nm, in M⁻¹ cm⁻¹.
	ReducedExtinction  int
	OxidizedExtinction int
	InstabilityIndex   float64
	// GRAVY is the mean Kyte–Doolittle hydropathy.
	GRAVY         float64
	CysteineCount int
}

// ComputeProperties returns the properties of sequence. An unknown residue adds 110 Da and no charge.
func ComputeProperties(sequence string) Properties {
	if sequence == "" {
		return Properties{}
	}
	cysteineCount := strings.Count(sequence, "C")
	reducedExtinction := tryptophanExtinction*strings.Count(sequence, "W") +
		tyrosineExtinction*strings.Count(sequence, "Y")
	return Properties{
		MassDaltons:        computeMass(sequence),
		IsoelectricPoint:   computeIsoelectricPoint(sequence),
		ChargeAtPH7:        computeCharge(sequence, 7),
		ReducedExtinction:  reducedExtinction,
		OxidizedExtinction: reducedExtinction + cystineExtinction*(cysteineCount/2),
		InstabilityIndex:   computeInstabilityIndex(sequence),
		GRAVY:              kyteDoolittleScale.computeMean(sequence),
		CysteineCount:      cysteineCount,
	}
}

func computeMass(sequence string) float64 {
	unknownMass := unknownResidueMassDaltons * float64(CountUnknownResidues(sequence))
	peptideBondCount := float64(len(sequence) - 1)
	return averageMasses.computeSum(sequence) + unknownMass - waterMassDaltons*peptideBondCount
}
