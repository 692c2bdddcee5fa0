package tools

import (
	"context"
	"errors"
	"slices"
	"strings"

	"gonum.org/v1/gonum/floats/scalar"
	"gonum.org/v1/gonum/stat"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/pocket"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

const (
	maxListedPocketCount  = 3
	maxLiningResidueCount = 8
	maxShownSequenceCount = 3
	// occupancyDistance is the largest distance from a pocket's grid points to a ligand inside it.
	occupancyDistance = 1.5
)

var methodLabelNames = map[string]string{
	"X-RAY DIFFRACTION": "x_ray_diffraction", "SOLUTION NMR": "solution_nmr", "ELECTRON MICROSCOPY": "electron_microscopy",
}

type analyzeStructureInput struct {
	FileID        string   `json:"fileId" jsonschema:"PDB or mmCIF file"`
	Chains        []string `json:"chains,omitempty" jsonschema:"Chain IDs to analyze. Default: all"`
	PartnerChains []string `json:"partnerChains,omitempty" jsonschema:"Chain IDs of the binding partner of the other chains. Default: the two chains with the most contacts are the partners"`
}

// StructureAnalysis is the output of analyze_structure. Residue numbers are the file's.
type StructureAnalysis struct {
	Title      string  `json:"title,omitempty"`
	Method     string  `json:"experimentalMethod,omitempty"`
	Resolution float64 `json:"resolutionAngstrom,omitempty"`
	// MeanPLDDT is set for an AlphaFold model.
	MeanPLDDT    float64           `json:"meanPlddt,omitempty"`
	ChainCount   int               `json:"chainCount"`
	ResidueCount int               `json:"residueCount"`
	ChainIDs     string            `json:"chainIds"`
	Ligands      []string          `json:"ligands,omitempty"`
	Disulfides   []string          `json:"disulfides,omitempty"`
	Pockets      []PocketSummary   `json:"largestPockets"`
	Interface    *InterfaceSummary `json:"interface,omitempty"`
}

// PocketSummary is a cavity. dock_ligand takes its 1-based rank.
type PocketSummary struct {
	CoreVolume int      `json:"coreVolumeCubicAngstrom"`
	Residues   []string `json:"liningResidues"`
	Ligands    []string `json:"boundLigands,omitempty"`
}

func newAnalyzeStructureTool() Tool {
	return Define(Definition[analyzeStructureInput]{
		Name: "analyze_structure",
		Description: "Describes a structure file: chains, sequences, ligands, disulfides and pockets. For a protein–protein " +
			"complex that the user supplied, also the interface and an estimated binding affinity.",
		Run: analyzeStructure,
	})
}

func analyzeStructure(ctx context.Context, call *Call, input analyzeStructureInput) (Result, error) {
	chainIDs := input.Chains
	if len(chainIDs) > 0 {
		chainIDs = slices.Concat(chainIDs, input.PartnerChains)
	}
	file, err := call.openStructure(ctx, "structure", input.FileID, chainIDs)
	if err != nil {
		return Result{}, err
	}
	pockets, err := file.findPockets()
	if err != nil {
		return Result{}, err
	}
	analysis := summarizeStructure(file, pockets)
	if analysis.Interface, err = summarizeInterface(file, input.PartnerChains); err != nil {
		return Result{}, err
	}
	data := locale.Data{
		"FileName": file.name, "Count": analysis.ChainCount, "ResidueCount": formatCount(analysis.ResidueCount),
		"PocketCount": len(pockets), "HasMoreModels": file.HasMoreModels, "HasNucleotides": len(file.Nucleotides) > 0,
		"HasGaps":       slices.ContainsFunc(file.Chains, structure.Chain.HasGaps),
		"HasOtherPairs": analysis.Interface != nil && len(input.PartnerChains) == 0 && len(file.Chains) > 2,
	}
	note := blocks.NewParagraph(call.Translate("tools.analyze_structure.note", data))
	result := Result{
		Summary: call.Translate("tools.analyze_structure.summary", data),
		Method:  call.Translate("tools.analyze_structure.method", locale.Data{"HasAffinity": analysis.Interface.hasAffinity()}),
		Blocks:  slices.Concat(call.buildStructureTables(analysis), call.buildInterfaceBlocks(analysis.Interface), []api.Block{note}),
		NextSteps: []api.NextStep{
			call.newFollowUpStep(followUpDocking, file.name),
			call.newFollowUpStep(followUpDesign, file.name),
		},
		Data: analysis,
	}
	sequences := file.listDistinctSequences(maxShownSequenceCount)
	for _, sequence := range sequences {
		result.Blocks = append(result.Blocks, call.newSequenceBlock(sequence))
	}
	return call.addSourceNote(result, sequences[0]), nil
}

func (f structureFile) findPockets() ([]pocket.Pocket, error) {
	pockets, err := pocket.FindPockets(structure.ListPositions(f.listResidues()...))
	if errors.Is(err, pocket.ErrTooLarge) {
		return nil, newTooLargeError(f.name)
	}
	return pockets, err
}

// listBoundLigands returns the ligands that touch the selected chains, without additives.
func (f structureFile) listBoundLigands() []structure.Residue {
	ligands := structure.FindResiduesNear(f.Ligands, structure.ListPositions(f.listResidues()...), ligandContactDistance)
	return slices.DeleteFunc(ligands, structure.Residue.IsAdditive)
}

func summarizeStructure(file structureFile, pockets []pocket.Pocket) StructureAnalysis {
	residues, ligands := file.listResidues(), file.listBoundLigands()
	analysis := StructureAnalysis{
		Title: file.Title, Method: file.Method, Resolution: file.Resolution,
		ChainCount: len(file.Chains), ChainIDs: formatChainIDs(file.Chains),
		ResidueCount: len(residues), Ligands: countLigandNames(ligands),
	}
	if file.Resolution == 0 && strings.Contains(strings.ToUpper(file.Title), "ALPHAFOLD") {
		// AlphaFold stores each residue's confidence in the B-factor column.
		confidences := make([]float64, len(residues))
		for index, residue := range residues {
			confidences[index] = residue.Atoms[0].BFactor
		}
		analysis.MeanPLDDT = scalar.Round(stat.Mean(confidences, nil), 1)
	}
	for _, bond := range structure.FindDisulfides(residues) {
		analysis.Disulfides = append(analysis.Disulfides, file.formatResidue(residues[bond.FirstIndex])+"–"+file.formatResidue(residues[bond.SecondIndex]))
	}
	for _, cavity := range takeFirstItems(pockets, maxListedPocketCount) {
		analysis.Pockets = append(analysis.Pockets, PocketSummary{
			CoreVolume: cavity.Volume(),
			Residues:   file.formatResidues(structure.FindMainContacts(residues, cavity.Points, maxLiningResidueCount)),
			Ligands:    countLigandNames(structure.FindResiduesNear(ligands, cavity.Points, occupancyDistance)),
		})
	}
	return analysis
}

// listDistinctSequences returns the sequence of each chain that differs from the earlier ones.
func (f structureFile) listDistinctSequences(maxCount int) []Sequence {
	var sequences []Sequence
	for _, chain := range f.Chains {
		full := f.BuildFullSequence(chain)
		sequence := newFileSequence(bio.SequenceRecord{
			Name: strings.TrimSuffix(f.getBaseName()+"_"+chain.ID, "_ "), Type: bio.SequenceTypeProtein,
			Sequence: full.Residues, ResidueIDs: full.ResidueIDs,
		}, f.name)
		if len(sequences) < maxCount && !slices.ContainsFunc(sequences, sequence.hasSameResidues) {
			sequences = append(sequences, sequence)
		}
	}
	return sequences
}

func (c *Call) buildStructureTables(analysis StructureAnalysis) []api.Block {
	method := strings.ReplaceAll(convertToSentenceCase(analysis.Method), " nmr", " NMR")
	if labelName, isKnown := methodLabelNames[analysis.Method]; isKnown {
		method = c.translateLabel(labelName)
	}
	properties := []propertyRow{{"experimental_method", method}}
	if analysis.Resolution > 0 {
		properties = append(properties, propertyRow{"resolution", formatDecimal(analysis.Resolution, 2) + " Å"})
	}
	if analysis.MeanPLDDT > 0 {
		properties = append(properties, propertyRow{"mean_plddt", formatDecimal(analysis.MeanPLDDT, 1)})
	}
	tables := []api.Block{c.newPropertyTable("", append(properties,
		propertyRow{"protein_chains", analysis.ChainIDs},
		propertyRow{"residue_count", formatCount(analysis.ResidueCount)},
		propertyRow{"bound_ligands", strings.Join(analysis.Ligands, ", ")},
		propertyRow{"disulfide_bonds", joinFirstItems(analysis.Disulfides, maxListedItemCount)},
	))}
	if len(analysis.Pockets) == 0 {
		return tables
	}
	var rows [][]string
	for index, cavity := range analysis.Pockets {
		name := c.Translate("tools.analyze_structure.pocket", locale.Data{"Rank": index + 1, "Ligands": strings.Join(cavity.Ligands, ", ")})
		rows = append(rows, []string{name, formatCount(cavity.CoreVolume) + " Å³", strings.Join(cavity.Residues, ", ")})
	}
	return append(tables, blocks.NewTable(c.translateLabel("largest_pockets"), c.translateLabels("pocket", "core_volume", "lining_residues"), rows))
}
