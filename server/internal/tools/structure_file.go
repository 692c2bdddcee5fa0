package tools

import (
	"context"
	"errors"
	"fmt"
	"path"
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

const (
	maxStructureAtomCount = 60_000
	// generatedTitlePrefix marks the files that the tools write, so that no tool later takes one for
	// an experimental structure.
	generatedTitlePrefix = "FOLDWELL "
	maxBaseNameLength    = 40
)

// Errors about a structure file.
var (
	ErrNoProtein         = apperror.New(apperror.KindInvalid, "structure_without_protein")
	ErrUnknownChain      = apperror.New(apperror.KindInvalid, "unknown_chain")
	ErrStructureTooLarge = apperror.New(apperror.KindInvalid, "structure_too_large")
	ErrStackedAtoms      = apperror.New(apperror.KindInvalid, "stacked_atoms")
	ErrNoSideChains      = apperror.New(apperror.KindInvalid, "structure_without_side_chains")
	ErrBeyondPDBFormat   = apperror.New(apperror.KindInvalid, "beyond_pdb_format")
)

// SavedStructure is a file that a tool added to the drive. Other tools take it by its FileID.
type SavedStructure struct {
	FileID   string `json:"fileId"`
	FileName string `json:"fileName"`
}

// structureFile is a drive file with at least one protein chain.
type structureFile struct {
	structure.Structure
	name string
}

// openStructure parses a file, shows it as an input row and keeps the chains in chainIDs, or all.
func (c *Call) openStructure(ctx context.Context, labelName, fileID string, chainIDs []string) (structureFile, error) {
	content, err := c.OpenFile(ctx, fileID)
	if err != nil {
		return structureFile{}, err
	}
	defer content.Close()
	c.addInputRows(propertyRow{labelName, c.describeSelection(content.File.Name, chainIDs)})

	data := locale.Data{"FileName": content.File.Name}
	parsed, err := structure.Read(content.NewReader(), maxStructureAtomCount)
	switch {
	case errors.Is(err, structure.ErrNoAtoms):
		return structureFile{}, ErrNoProtein.WithData(data)
	case err != nil:
		return structureFile{}, c.NewUnreadableFileError(content, err)
	case parsed.IsTruncated:
		return structureFile{}, newTooLargeError(content.File.Name)
	case len(parsed.Chains) == 0:
		return structureFile{}, ErrNoProtein.WithData(data)
	case structure.HasStackedAtoms(structure.ListPositions(slices.Concat(structure.ListResidues(parsed.Chains), parsed.Ligands)...)):
		return structureFile{}, ErrStackedAtoms.WithData(data)
	}
	return structureFile{Structure: *parsed, name: content.File.Name}.selectChains(chainIDs)
}

// describeSelection returns text such as "1brs.pdb · chains A, D".
func (c *Call) describeSelection(fileName string, chainIDs []string) string {
	data := locale.Data{"FileName": fileName, "Chains": joinFirstItems(chainIDs, maxListedItemCount), "Count": len(chainIDs)}
	return c.Translate("tools.structures.selection", data)
}

func newTooLargeError(fileName string) error {
	return ErrStructureTooLarge.WithData(locale.Data{"FileName": fileName, "MaxAtomCount": formatCount(maxStructureAtomCount)})
}

// selectChains returns the file with only the chains in chainIDs, or unchanged without any.
func (f structureFile) selectChains(chainIDs []string) (structureFile, error) {
	if len(chainIDs) == 0 {
		return f, nil
	}
	for _, id := range chainIDs {
		if _, isFound := f.FindChain(id); !isFound {
			return f, ErrUnknownChain.WithData(locale.Data{"FileName": f.name, "Chain": abbreviateResidues(id), "Chains": formatChainIDs(f.Chains)})
		}
	}
	f.Chains = slices.DeleteFunc(slices.Clone(f.Chains), func(chain structure.Chain) bool { return !slices.Contains(chainIDs, chain.ID) })
	return f, nil
}

func (f structureFile) listResidues() []structure.Residue {
	return structure.ListResidues(f.Chains)
}

func (f structureFile) isGenerated() bool {
	return strings.HasPrefix(f.Title, generatedTitlePrefix)
}

// hasSideChains is false for a Cα trace, a backbone and a polyalanine model.
func (f structureFile) hasSideChains() bool {
	residues := f.listResidues()
	return len(structure.ListPositions(residues...)) > (structure.BackboneAtomCount+1)*len(residues)+len(f.Chains)
}

// checkDockable refuses, before a long search, a protein that cannot be scored or saved.
func (f structureFile) checkDockable() error {
	if !f.hasSideChains() {
		return ErrNoSideChains.WithData(locale.Data{"FileName": f.name})
	}
	if _, err := structure.FormatPDB(&structure.Structure{Chains: f.Chains}); err != nil {
		return ErrBeyondPDBFormat.WithData(locale.Data{"FileName": f.name})
	}
	return nil
}

func (f structureFile) getBaseName() string {
	return strings.TrimSuffix(f.name, path.Ext(f.name))
}

func formatChainIDs(chains []structure.Chain) string {
	ids := make([]string, len(chains))
	for index, chain := range chains {
		ids[index] = strings.ReplaceAll(chain.ID, " ", "–")
	}
	return joinFirstItems(ids, maxListedItemCount)
}

// saveStructure saves models in the drive as one PDB file that is named after nameParts.
func (c *Call) saveStructure(ctx context.Context, nameParts []string, title string, models ...*structure.Structure) (SavedStructure, api.Block, error) {
	models[0].Title = generatedTitlePrefix + title
	content, err := structure.FormatPDB(models...)
	if err != nil {
		return SavedStructure{}, api.Block{}, err
	}
	var name strings.Builder
	for _, part := range nameParts {
		fmt.Fprintf(&name, "%.*s ", maxBaseNameLength, part)
	}
	file, err := c.SaveFile(ctx, formatFileName(name.String(), ".pdb"), content)
	if err != nil {
		return SavedStructure{}, api.Block{}, err
	}
	return SavedStructure{FileID: file.ID.String(), FileName: file.Name}, blocks.NewFile(file), nil
}
