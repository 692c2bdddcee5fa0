package protein

const (
	// WindowLength is the number of helical residues that span a membrane.
	WindowLength = 19
	// MembraneHydropathyThreshold is the window mean above which Kyte and Doolittle (1982) expect
	// a segment to span the membrane.
	MembraneHydropathyThreshold = 1.6
)

var kyteDoolittleScale = residueScale{
	'A': 1.8, 'C': 2.5, 'D': -3.5, 'E': -3.5, 'F': 2.8, 'G': -0.4, 'H': -3.2, 'I': 4.5, 'K': -3.9, 'L': 3.8,
	'M': 1.9, 'N': -3.5, 'P': -1.6, 'Q': -3.5, 'R': -4.5, 'S': -0.8, 'T': -0.7, 'V': 4.2, 'W': -0.9, 'Y': -1.3,
}

// GetHydropathy returns the Kyte–Doolittle hydropathy of letter, or 0 for an unknown residue.
func GetHydropathy(letter byte) float64 {
	return kyteDoolittleScale[letter]
}

// ComputeHydropathyProfile returns, for each residue, the mean hydropathy of the WindowLength
// residues around it. Windows at the termini are shorter.
func ComputeHydropathyProfile(sequence string) []float64 {
	const radius = WindowLength / 2
	profile := make([]float64, len(sequence))
	for center := range profile {
		window := sequence[max(0, center-radius):min(len(sequence), center+radius+1)]
		profile[center] = kyteDoolittleScale.computeMean(window)
	}
	return profile
}
