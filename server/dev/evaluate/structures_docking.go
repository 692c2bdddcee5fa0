package main

import (
	"context"
	"fmt"
	"slices"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/bio/rigiddock"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/programs"
)

const nearNativeRMSD = 5

var redockingCases = []struct{ entry, ligandName, smiles string }{
	{"3ptb", "BEN", "NC(=N)c1ccccc1"},
	{"1stp", "BTN", "OC(=O)CCCC[C@@H]1SC[C@@H]2NC(=O)N[C@H]12"},
	{"1iep", "STI", "Cc1ccc(NC(=O)c2ccc(CN3CCN(C)CC3)cc2)cc1Nc1nccc(-c2cccnc2)n1"},
}

// measureLigandDocking adds the RMSD of the best pose, docked from SMILES, to the crystal ligand.
func (e *structureEvaluation) measureLigandDocking(ctx context.Context) error {
	for _, redocking := range redockingCases {
		parsed := e.structures[redocking.entry+".pdb"]
		if parsed == nil || !programs.Vina.IsInstalled() || !programs.OpenBabel.IsInstalled() {
			continue
		}
		boundLigands := filterLigands(parsed, redocking.ligandName)
		if len(boundLigands) == 0 {
			return fmt.Errorf("%s.pdb has no ligand %s", redocking.entry, redocking.ligandName)
		}
		boundLigand := boundLigands[0]
		stopTimer := e.startTimer("ligand_docking_" + redocking.entry)
		ligand, err := programs.ParseLigand(ctx, redocking.smiles)
		if err != nil {
			return err
		}
		poses, err := programs.DockLigand(ctx, parsed.Chains, ligand, structure.ComputeBounds(structure.ListPositions(boundLigand)).Center())
		if err != nil {
			return err
		}
		stopTimer()
		rmsd, isSameMolecule := structure.ComputeLigandRMSD(poses[0].Ligand, boundLigand)
		if !isSameMolecule {
			return fmt.Errorf("docked molecule differs from %s of %s", redocking.ligandName, redocking.entry)
		}
		e.addMetric("ligand_docking_"+redocking.entry+"_rmsd", rmsd)
	}
	return nil
}

// measureProteinDocking adds the rank of the first pose within 5 Å of the native one, or 0 if there
// is none. The ligand is rotated first, so that the search does not start from the native pose.
func (e *structureEvaluation) measureProteinDocking(ctx context.Context) error {
	for _, pair := range []struct {
		name             string
		receptor, ligand structure.Chain
	}{
		{"1brs", e.findChain("1brs", "A"), e.findChain("1brs", "D")},
		{"2ptc", e.findChain("2ptc", "A"), e.findChain("2ptc", "B")},
		{"1cgi", e.findChain("1cgi_r_b", "E"), e.findChain("1cgi_l_b", "I")},
		{"1cgi_unbound", e.findChain("1cgi_r_u", "B"), e.findChain("1cgi_l_u", " ")},
	} {
		receptor, nativeAtoms := rigiddock.Partner{Atoms: structure.ListPositions(pair.receptor.Residues...)}, structure.ListPositions(pair.ligand.Residues...)
		if len(receptor.Atoms) == 0 || len(nativeAtoms) == 0 {
			continue
		}
		var ligand rigiddock.Partner
		for _, atom := range nativeAtoms {
			ligand.Atoms = append(ligand.Atoms, r3.Rotate(atom, 2, r3.Vec{X: 1, Y: 2, Z: 3}))
		}
		name := "protein_docking_" + pair.name
		stopTimer := e.startTimer(name)
		poses, err := rigiddock.DockProteins(ctx, receptor, ligand, programs.JobThreadCount)
		if err != nil {
			return err
		}
		stopTimer()
		measureRMSD := func(pose rigiddock.Pose) float64 {
			return structure.ComputeRMSD(pose.ApplyAll(ligand.Atoms), nativeAtoms)
		}
		index := slices.IndexFunc(poses, func(pose rigiddock.Pose) bool { return measureRMSD(pose) < nearNativeRMSD })
		e.addMetric(name+"_rank", float64(index+1))
		if index >= 0 {
			e.addMetric(name+"_rmsd", measureRMSD(poses[index]))
		}
	}
	return nil
}
