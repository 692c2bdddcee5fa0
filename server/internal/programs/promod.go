package programs

import (
	"bytes"
	"context"
	"fmt"
	"math"

	"foldwell/server/internal/bio/align"
	"foldwell/server/internal/bio/structure"
)

// modelChainID is the chain ID of the template that ProMod3 reads, and of the model.
const modelChainID = "A"

// PrepareTemplates returns chains as ProMod3 needs them: standard amino acids with a complete
// backbone, numbered from 1. A modified residue becomes its parent without a side chain.
func PrepareTemplates(chains []structure.Chain) []structure.Chain {
	templates := make([]structure.Chain, len(chains))
	for index, chain := range chains {
		templates[index] = prepareTemplate(chain)
	}
	return templates
}

func prepareTemplate(chain structure.Chain) structure.Chain {
	template := structure.Chain{ID: chain.ID}
	for _, residue := range chain.AminoAcids() {
		name, backbone := structure.GetResidueName(residue.Code()), residue.BackboneAtoms()
		if name == structure.UnknownResidueName || len(backbone) != structure.BackboneAtomCount {
			continue
		}
		if name != residue.Name {
			residue.Atoms = backbone
		}
		template.Residues = append(template.Residues,
			structure.Residue{Name: name, ChainID: template.ID, Number: len(template.Residues) + 1, Atoms: residue.Atoms})
	}
	return template
}

// BuildHomologyModel models the aligned range of the query on template, the alignment's subject
// and a result of PrepareTemplates. The model has the residue numbers of the query.
func BuildHomologyModel(ctx context.Context, alignment align.Alignment, template structure.Chain) (structure.Chain, error) {
	template = structure.Chain{ID: modelChainID, Residues: template.Residues[alignment.SubjectStart:alignment.SubjectEnd]}
	templatePDB, err := structure.FormatPDB(&structure.Structure{Chains: []structure.Chain{template}})
	if err != nil {
		return structure.Chain{}, err
	}
	inputFiles := map[string][]byte{
		"template.pdb":    templatePDB,
		"alignment.fasta": fmt.Appendf(nil, ">target\n%s\n>template\n%s\n", alignment.QueryRow, alignment.SubjectRow),
	}
	modelPDB, err := runInTemporaryDirectory(inputFiles, func(directory workDirectory) ([]byte, error) {
		if _, err := directory.runProgram(ctx, ProMod3, "build-model", "-f", "alignment.fasta", "-p", "template.pdb", "-o", "model.pdb"); err != nil {
			return nil, err
		}
		return directory.readFile("model.pdb")
	})
	if err != nil {
		return structure.Chain{}, err
	}
	parsed, err := structure.Read(bytes.NewReader(modelPDB), math.MaxInt)
	if err != nil {
		return structure.Chain{}, fmt.Errorf("read model.pdb: %w", err)
	}
	model := structure.Chain{ID: modelChainID, Residues: structure.ListResidues(parsed.Chains)}
	for index := range model.Residues {
		model.Residues[index].Number += alignment.QueryStart
	}
	return model, nil
}
