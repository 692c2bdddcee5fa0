package drive

import (
	"math"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/structure"
)

const (
	previewStructureBytes  = 32 << 20
	previewAtomCount       = 100_000
	previewLigandAtomCount = 600
	// maxNucleotideStepAngstrom is the longest C4'-C4' distance within an unbroken strand.
	maxNucleotideStepAngstrom = 8.5
)

func (c *Content) addStructure(preview *api.FilePreview) error {
	model, err := structure.Read(c.newBoundedReader(previewStructureBytes), previewAtomCount)
	if err != nil {
		return err
	}
	result := api.StructurePreview{
		ChainCount: len(model.Chains),
		Traces:     []api.BackboneTrace{},
		Ligands:    convertLigands(model.Ligands),
	}
	if model.Title != "" {
		result.Title = new(truncateLabel(model.Title))
	}
	if model.Resolution > 0 {
		result.ResolutionAngstrom = &model.Resolution
	}
	for _, chain := range model.Chains {
		result.ResidueCount += len(chain.Sequence())
		for _, positions := range chain.Traces() {
			result.Traces = append(result.Traces, api.BackboneTrace{ChainID: chain.ID, Coordinates: flattenPositions(positions...)})
		}
	}
	addNucleicAcids(&result, model.Nucleotides)
	preview.Structure, preview.IsTruncated = &result, model.IsTruncated
	preview.Sequences = convertSequenceRecords(c.listWholeChains(model))
	for index, chain := range preview.Sequences {
		if full := model.BuildFullSequence(model.Chains[index]); full.Residues != chain.Sequence {
			preview.Sequences[index].FullSequence = &full.Residues
		}
	}
	return nil
}

// addNucleicAcids traces DNA and RNA strands through their C4' atoms.
func addNucleicAcids(result *api.StructurePreview, nucleotides []structure.Residue) {
	var previousChainID string
	var previousPosition r3.Vec
	for _, nucleotide := range nucleotides {
		atom, hasAtom := nucleotide.FindAtom("C4'")
		if !hasAtom {
			continue
		}
		isNewChain := nucleotide.ChainID != previousChainID
		if isNewChain {
			result.ChainCount++
		}
		if isNewChain || structure.MeasureDistance(previousPosition, atom.Position) > maxNucleotideStepAngstrom {
			result.Traces = append(result.Traces, api.BackboneTrace{ChainID: nucleotide.ChainID})
		}
		trace := &result.Traces[len(result.Traces)-1]
		trace.Coordinates = append(trace.Coordinates, flattenPositions(atom.Position)...)
		result.ResidueCount++
		previousChainID, previousPosition = nucleotide.ChainID, atom.Position
	}
}

// convertLigands omits crystallization additives, and ligands beyond previewLigandAtomCount atoms.
func convertLigands(ligands []structure.Residue) []api.LigandModel {
	models := []api.LigandModel{}
	remainingAtomCount := previewLigandAtomCount
	for _, ligand := range ligands {
		if ligand.IsAdditive() || len(ligand.Atoms) > remainingAtomCount {
			continue
		}
		remainingAtomCount -= len(ligand.Atoms)
		model := api.LigandModel{
			Name:        ligand.Name,
			Coordinates: flattenPositions(structure.ListPositions(ligand)...),
			Bonds:       [][]int{},
		}
		for _, atom := range ligand.Atoms {
			model.Elements = append(model.Elements, atom.Element)
		}
		for _, bond := range ligand.FindBonds() {
			model.Bonds = append(model.Bonds, bond[:])
		}
		models = append(models, model)
	}
	return models
}

// flattenPositions returns x, y and z of each position, rounded to 0.01 Å.
func flattenPositions(positions ...r3.Vec) []float64 {
	coordinates := make([]float64, 0, 3*len(positions))
	for _, position := range positions {
		for _, coordinate := range []float64{position.X, position.Y, position.Z} {
			coordinates = append(coordinates, math.Round(coordinate*100)/100)
		}
	}
	return coordinates
}
