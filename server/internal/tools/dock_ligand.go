package tools

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/locale"
	"foldwell/server/internal/programs"
)

const maxShownSMILESLength = 200

// Errors about the ligand to dock.
var (
	ErrInvalidSMILES      = apperror.New(apperror.KindInvalid, "invalid_smiles")
	ErrLigandTooLarge     = apperror.New(apperror.KindInvalid, "ligand_too_large")
	ErrUnsupportedElement = apperror.New(apperror.KindInvalid, "unsupported_ligand_element")
	ErrNoConformer        = apperror.New(apperror.KindInvalid, "no_ligand_conformer")
	ErrNoLigandPose       = apperror.New(apperror.KindNotFound, "no_ligand_pose")
)

type dockLigandInput struct {
	FileID       string   `json:"fileId" jsonschema:"PDB or mmCIF file of the receptor"`
	SMILES       string   `json:"smiles" jsonschema:"SMILES of the ligand, with stereochemistry"`
	LigandName   string   `json:"ligandName,omitempty"`
	Chains       []string `json:"chains,omitempty" jsonschema:"Chain IDs of the receptor. Default: all"`
	SiteResidues []string `json:"siteResidues,omitempty" jsonschema:"Search around these residues, in the file's numbering: Asp189 or B:Asp189"`
	BoundLigand  string   `json:"boundLigand,omitempty" jsonschema:"Or search around the file's ligand with this residue name"`
	Pocket       int      `json:"pocket,omitempty" jsonschema:"Or search the pocket of this rank by size" minimum:"1"`
}

func newDockLigandTool(jobs longJobs) Tool {
	var unavailableReason string
	if !programs.Vina.IsInstalled() || !programs.OpenBabel.IsInstalled() {
		unavailableReason = "Small-molecule docking needs both AutoDock Vina and Open Babel, and they are not both installed on this server."
	}
	return Define(Definition[dockLigandInput]{
		Name: "dock_ligand",
		Description: "Docks a small molecule into a protein structure with AutoDock Vina, to predict how it binds, and saves the " +
			"best pose. By default it searches the site of a bound ligand, or else the largest pocket. The score is not a Kd. " +
			"If you wrote the SMILES yourself, tell the user to check it.",
		UnavailableReason: unavailableReason,
		Run:               jobs.dockLigand,
	})
}

func (jobs longJobs) dockLigand(ctx context.Context, call *Call, input dockLigandInput) (Result, error) {
	receptor, err := call.openStructure(ctx, "structure", input.FileID, input.Chains)
	if err != nil {
		return Result{}, err
	}
	smiles, ligandName := strings.TrimSpace(input.SMILES), fmt.Sprintf("%.*s", maxBaseNameLength, input.LigandName)
	call.addInputRows(propertyRow{"ligand", ligandName})
	call.addMonospaceInputRow("tools.labels.smiles", fmt.Sprintf("%.*s", maxShownSMILESLength, smiles))
	if err := receptor.checkDockable(); err != nil {
		return Result{}, err
	}
	ligand, err := programs.ParseLigand(ctx, smiles)
	if err != nil {
		return Result{}, convertLigandError(err)
	}
	site, err := selectBindingSite(call, receptor, input)
	if err != nil {
		return Result{}, err
	}
	call.addInputRows(propertyRow{"search_box", call.Translate("tools.dock_ligand.box", locale.Data{"Edge": ligand.BoxEdge(), "Site": site.description})})

	poses, err := runLongJob(ctx, jobs, func() ([]programs.LigandPose, error) {
		return programs.DockLigand(ctx, receptor.Chains, ligand, site.center)
	})
	if err != nil {
		return Result{}, convertLigandError(err)
	}
	if len(poses) == 0 || poses[0].Score >= 0 {
		return Result{}, ErrNoLigandPose.WithData(locale.Data{"Site": site.description})
	}

	docking := summarizeLigandDocking(receptor, ligand, site, poses)
	docking.Ligand = cmp.Or(ligandName, ligand.Formula)
	var fileBlock api.Block
	docking.File, fileBlock, err = call.saveStructure(ctx, []string{receptor.getBaseName(), docking.Ligand, "pose"},
		"DOCKED POSE (AUTODOCK VINA), NOT AN EXPERIMENTAL STRUCTURE",
		&structure.Structure{Chains: receptor.Chains, Ligands: []structure.Residue{poses[0].Ligand}})
	if err != nil {
		return Result{}, err
	}
	return Result{
		Summary:    call.Translate("tools.dock_ligand.summary", locale.Data{"Score": formatDecimal(docking.Scores[0], 1), "Count": len(docking.Contacts)}),
		Confidence: docking.Confidence,
		Blocks:     append([]api.Block{fileBlock}, call.buildLigandDockingBlocks(receptor, ligand, docking)...),
		NextSteps: []api.NextStep{
			call.newConsultStep("simulation", api.ConsultTopicMDAnalysis, docking.File.FileName),
			call.newFollowUpStep(followUpPockets, receptor.name),
		},
		Data: docking,
	}, nil
}

func convertLigandError(err error) error {
	switch {
	case errors.Is(err, programs.ErrInvalidSMILES):
		return ErrInvalidSMILES
	case errors.Is(err, programs.ErrLigandTooLarge):
		return ErrLigandTooLarge.WithData(locale.Data{"MaxAtomCount": programs.MaxLigandAtomCount, "MaxBondCount": programs.MaxRotatableBondCount})
	case errors.Is(err, programs.ErrUnsupportedElement):
		return ErrUnsupportedElement
	case errors.Is(err, programs.ErrNoConformer):
		return ErrNoConformer
	}
	return err
}
