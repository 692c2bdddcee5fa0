// Package uniprot reads UniProtKB flat files and UniProt FASTA files.
package uniprot

import (
	"slices"
	"strings"
)

// Entry holds the annotations of one protein.
type Entry struct {
	Accession           string   `json:"accession"`
	SecondaryAccessions []string `json:"secondaryAccessions,omitempty"`
	EntryName           string   `json:"entryName,omitempty"`
	Name                string   `json:"name"`
	// AlternativeNames includes short names and the names of domains and cleaved chains.
	AlternativeNames []string `json:"alternativeNames,omitempty"`
	// Genes starts with the primary gene name.
	Genes []string `json:"genes,omitempty"`
	// Organism is the scientific name, then any strain and common names in parentheses.
	Organism  string   `json:"organism,omitempty"`
	Lineage   []string `json:"lineage,omitempty"`
	ECNumbers []string `json:"ecNumbers,omitempty"`
	Function  string   `json:"function,omitempty"`
	Reactions []string `json:"reactions,omitempty"`
	Location  string   `json:"location,omitempty"`
	Family    string   `json:"family,omitempty"`
	// Pathways holds the curated pathways, then those of Reactome.
	Pathways []string `json:"pathways,omitempty"`
	Keywords []string `json:"keywords,omitempty"`
	// GOFunctions and GOProcesses hold the names of Gene Ontology terms.
	GOFunctions []string  `json:"goFunctions,omitempty"`
	GOProcesses []string  `json:"goProcesses,omitempty"`
	Partners    []Partner `json:"partners,omitempty"`
	Features    []Feature `json:"features,omitempty"`
	// OptimumPH and OptimumCelsius are midpoints where the entry gives a range.
	OptimumPH      *float64 `json:"optimumPh,omitempty"`
	OptimumCelsius *float64 `json:"optimumCelsius,omitempty"`
	// KcatPerSecond is the median over the entry's substrates.
	KcatPerSecond *float64 `json:"kcatPerSecond,omitempty"`
	Sequence      string   `json:"-"`
	// IsFragment means that Sequence is incomplete.
	IsFragment bool `json:"isFragment,omitempty"`
	// HasUnknownCleavageSite means that Features omits a cleaved peptide because its end is unknown.
	HasUnknownCleavageSite bool `json:"hasUnknownCleavageSite,omitempty"`
	// IsAnnotated is true for an entry of a flat file, where a missing annotation is informative.
	IsAnnotated bool `json:"isAnnotated,omitempty"`
}

// Partner is a protein with an experimentally observed binary interaction.
type Partner struct {
	Accession       string `json:"accession"`
	Gene            string `json:"gene,omitempty"`
	ExperimentCount int    `json:"experimentCount"`
}

// FeatureKind is a feature key of the flat file.
type FeatureKind string

// The feature kinds that the reader keeps.
const (
	ActiveSite     FeatureKind = "ACT_SITE"
	BindingSite    FeatureKind = "BINDING"
	Disulfide      FeatureKind = "DISULFID"
	CrossLink      FeatureKind = "CROSSLNK"
	Transmembrane  FeatureKind = "TRANSMEM"
	SignalPeptide  FeatureKind = "SIGNAL"
	TransitPeptide FeatureKind = "TRANSIT"
	Propeptide     FeatureKind = "PROPEP"
	// MatureChain includes active peptides.
	MatureChain FeatureKind = "CHAIN"
)

// CleavedPeptideKinds are the parts of a precursor that the mature protein lacks.
var CleavedPeptideKinds = []FeatureKind{SignalPeptide, TransitPeptide, Propeptide}

// Feature annotates the residues from Start to End, which are 1-based and inclusive.
type Feature struct {
	Kind  FeatureKind `json:"kind"`
	Start int         `json:"start"`
	End   int         `json:"end"`
	// Ligand is set only for a BindingSite.
	Ligand string `json:"ligand,omitempty"`
	// Name is set only for a MatureChain.
	Name string `json:"name,omitempty"`
}

// ContainsPosition reports whether position is within the feature's range.
func (f Feature) ContainsPosition(position int) bool {
	return f.Start <= position && position <= f.End
}

// Positions returns the positions of the feature's residues: the two ends of a bond, or a range.
func (f Feature) Positions() []int {
	if f.Kind == Disulfide || f.Kind == CrossLink {
		return []int{f.Start, f.End}
	}
	var positions []int
	for position := f.Start; position <= f.End; position++ {
		positions = append(positions, position)
	}
	return positions
}

// FilterFeatures returns the entry's features of the given kinds.
func (e *Entry) FilterFeatures(kinds ...FeatureKind) []Feature {
	return slices.DeleteFunc(slices.Clone(e.Features), func(f Feature) bool { return !slices.Contains(kinds, f.Kind) })
}

// Species returns the organism without its strain and common names.
func (e *Entry) Species() string {
	species, _, _ := strings.Cut(e.Organism, " (")
	return species
}

// PrimaryGene returns the first gene name, or "" if the entry has none.
func (e *Entry) PrimaryGene() string {
	if len(e.Genes) == 0 {
		return ""
	}
	return e.Genes[0]
}
