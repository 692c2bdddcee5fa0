package tools

import (
	"cmp"
	"slices"
	"strings"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/locale"
)

const (
	minSiteLigandAtomCount = 6
	// maxSiteRadius is the farthest that a residue can be from a box's center and still touch a pose.
	maxSiteRadius = 15
)

// Errors about the site to dock into.
var (
	ErrUnknownBoundLigand = apperror.New(apperror.KindInvalid, "unknown_bound_ligand")
	ErrNoPocket           = apperror.New(apperror.KindInvalid, "no_pocket")
	ErrScatteredResidues  = apperror.New(apperror.KindInvalid, "scattered_site_residues")
)

// bindingSite is the center of a search box.
type bindingSite struct {
	center      r3.Vec
	description string
	// boundLigand has atoms when the site is that of a ligand in the file.
	boundLigand structure.Residue
	isPredicted bool
}

func selectBindingSite(call *Call, receptor structureFile, input dockLigandInput) (bindingSite, error) {
	if len(input.SiteResidues) > 0 {
		return selectResidueSite(receptor, input.SiteResidues)
	}
	if input.Pocket > 0 && input.BoundLigand == "" {
		return selectPocketSite(call, receptor, input.Pocket)
	}
	ligand, isFound := findSiteLigand(receptor, input.BoundLigand)
	if !isFound && input.BoundLigand != "" {
		return bindingSite{}, ErrUnknownBoundLigand.WithData(locale.Data{
			"FileName": receptor.name,
			"Name":     abbreviateResidues(input.BoundLigand),
			"Ligands":  strings.Join(countLigandNames(receptor.listBoundLigands()), ", "),
		})
	}
	if !isFound {
		return selectPocketSite(call, receptor, 1)
	}
	return bindingSite{
		center:      structure.ComputeBounds(structure.ListPositions(ligand)).Center(),
		description: call.Translate("tools.dock_ligand.ligand_site", locale.Data{"Name": ligand.Name}),
		boundLigand: ligand,
		isPredicted: receptor.isGenerated(),
	}, nil
}

// findSiteLigand returns the bound ligand called name or, for an empty name, the largest one.
// It prefers any other ligand to a cofactor, and never selects a glycan by itself.
func findSiteLigand(receptor structureFile, name string) (structure.Residue, bool) {
	candidates := slices.DeleteFunc(receptor.listBoundLigands(), func(ligand structure.Residue) bool {
		if name != "" {
			return !strings.EqualFold(ligand.Name, name)
		}
		return ligand.IsGlycan() || len(ligand.Atoms) < minSiteLigandAtomCount
	})
	if len(candidates) == 0 {
		return structure.Residue{}, false
	}
	if others := slices.DeleteFunc(slices.Clone(candidates), structure.Residue.IsCofactor); len(others) > 0 {
		candidates = others
	}
	return slices.MaxFunc(candidates, func(a, b structure.Residue) int { return cmp.Compare(len(a.Atoms), len(b.Atoms)) }), true
}

func selectResidueSite(receptor structureFile, references []string) (bindingSite, error) {
	residues, err := receptor.findResidues(references)
	if err != nil {
		return bindingSite{}, err
	}
	positions := listSideChainCenters(residues)
	site := bindingSite{
		center:      structure.ComputeCentroid(positions),
		description: joinFirstItems(receptor.formatResidues(residues), maxListedItemCount),
	}
	for _, position := range positions {
		if structure.MeasureDistance(position, site.center) > maxSiteRadius {
			return bindingSite{}, ErrScatteredResidues.WithData(locale.Data{"Residues": site.description})
		}
	}
	return site, nil
}

func selectPocketSite(call *Call, receptor structureFile, rank int) (bindingSite, error) {
	pockets, err := receptor.findPockets()
	if err != nil {
		return bindingSite{}, err
	}
	if rank > len(pockets) {
		return bindingSite{}, ErrNoPocket.WithData(locale.Data{"FileName": receptor.name, "Rank": rank, "PocketCount": len(pockets)})
	}
	return bindingSite{
		center:      structure.ComputeCentroid(pockets[rank-1].Points),
		description: call.Translate("tools.dock_ligand.pocket_site", locale.Data{"Rank": rank}),
		isPredicted: true,
	}, nil
}
