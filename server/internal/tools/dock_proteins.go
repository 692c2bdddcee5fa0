package tools

import (
	"context"
	"slices"
	"strconv"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/rigiddock"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
	"foldwell/server/internal/programs"
)

const (
	maxListedPoseCount       = 5
	maxInterfaceResidueCount = 4
)

// Errors of protein–protein docking.
var (
	ErrPartnersTooLarge = apperror.New(apperror.KindInvalid, "docking_partners_too_large")
	ErrNoComplexPose    = apperror.New(apperror.KindNotFound, "no_complex_pose")
)

type dockProteinsInput struct {
	ReceptorFileID   string   `json:"receptorFileId" jsonschema:"PDB or mmCIF file"`
	ReceptorChains   []string `json:"receptorChains,omitempty" jsonschema:"Chain IDs. Default: all"`
	ReceptorResidues []string `json:"receptorResidues,omitempty" jsonschema:"Known interface residues in the file's numbering: Asp189 or B:Asp189"`
	PartnerFileID    string   `json:"partnerFileId" jsonschema:"PDB or mmCIF file. It may be the receptor's file, with other chains"`
	PartnerChains    []string `json:"partnerChains,omitempty"`
	PartnerResidues  []string `json:"partnerResidues,omitempty"`
}

// ProteinDocking is the output of dock_proteins. Residue numbers are those of each input file.
type ProteinDocking struct {
	PoseCount        int            `json:"candidatePoseCount"`
	Poses            []ComplexPose  `json:"bestCandidatePoses"`
	HasKnownResidues bool           `json:"isFilteredByKnownResidues"`
	File             SavedStructure `json:"savedPoses"`
}

// ComplexPose is a candidate arrangement of the two proteins.
type ComplexPose struct {
	ShapeScore       int      `json:"shapeScore"`
	ReceptorResidues []string `json:"receptorResidues"`
	PartnerResidues  []string `json:"partnerResidues"`
}

func newDockProteinsTool(jobs longJobs) Tool {
	return Define(Definition[dockProteinsInput]{
		Name: "dock_proteins",
		Description: "Docks two small protein structures (about 300 residues together) as rigid bodies, by shape alone, and saves " +
			"up to 10 candidate poses. They are hypotheses: they do not show that the proteins bind, and have no affinity. " +
			"Known interface residues improve them greatly.",
		Run: jobs.dockProteins,
	})
}

func (jobs longJobs) dockProteins(ctx context.Context, call *Call, input dockProteinsInput) (Result, error) {
	receptor, receptorBody, err := call.openDockingPartner(ctx, "receptor", input.ReceptorFileID, input.ReceptorChains, input.ReceptorResidues)
	if err != nil {
		return Result{}, err
	}
	partner, partnerBody, err := call.openDockingPartner(ctx, "docking_partner", input.PartnerFileID, input.PartnerChains, input.PartnerResidues)
	if err != nil {
		return Result{}, err
	}
	if span := rigiddock.MeasureSpan(receptorBody, partnerBody); span > rigiddock.MaxSpan {
		return Result{}, ErrPartnersTooLarge.WithData(locale.Data{"Span": formatDecimal(span, 1), "MaxSpan": formatDecimal(rigiddock.MaxSpan, 1)})
	}
	poses, err := runLongJob(ctx, jobs, func() ([]rigiddock.Pose, error) {
		return rigiddock.DockProteins(ctx, receptorBody, partnerBody, programs.JobThreadCount)
	})
	if err != nil {
		return Result{}, err
	}
	if len(poses) == 0 {
		return Result{}, ErrNoComplexPose
	}

	docking := ProteinDocking{PoseCount: len(poses), HasKnownResidues: len(receptorBody.Site)+len(partnerBody.Site) > 0}
	var models []*structure.Structure
	for index, pose := range poses {
		movedChains := pose.MoveChains(partner.Chains)
		models = append(models, &structure.Structure{Chains: slices.Concat(receptor.Chains, movedChains)})
		if index < maxListedPoseCount {
			docking.Poses = append(docking.Poses, ComplexPose{
				ShapeScore:       int(pose.Score),
				ReceptorResidues: receptor.formatResidues(structure.FindMainContacts(receptor.listResidues(), pose.ApplyAll(partnerBody.Atoms), maxInterfaceResidueCount)),
				PartnerResidues:  partner.formatResidues(structure.FindMainContacts(structure.ListResidues(movedChains), receptorBody.Atoms, maxInterfaceResidueCount)),
			})
		}
	}
	var fileBlock api.Block
	docking.File, fileBlock, err = call.saveStructure(ctx, []string{receptor.getBaseName(), partner.getBaseName(), "poses"},
		"CANDIDATE DOCKED POSES, NOT AN EXPERIMENTAL STRUCTURE", models...)
	if err != nil {
		return Result{}, err
	}
	data := locale.Data{"Count": len(poses)}
	return Result{
		Summary:    call.Translate("tools.dock_proteins.summary", data),
		Confidence: api.ConfidenceLow,
		Blocks:     []api.Block{fileBlock, call.buildPoseTable(docking), blocks.NewParagraph(call.Translate("tools.dock_proteins.note", data))},
		NextSteps: []api.NextStep{
			call.newConsultStep("pose_review", api.ConsultTopicAIReview, docking.File.FileName),
			call.newConsultStep("simulation", api.ConsultTopicMDAnalysis, docking.File.FileName),
		},
		Data: docking,
	}, nil
}

func (c *Call) openDockingPartner(ctx context.Context, labelName, fileID string, chainIDs, references []string) (structureFile, rigiddock.Partner, error) {
	file, err := c.openStructure(ctx, labelName, fileID, chainIDs)
	if err != nil {
		return file, rigiddock.Partner{}, err
	}
	site, err := file.findResidues(references)
	if err != nil {
		return file, rigiddock.Partner{}, err
	}
	c.addInputRows(propertyRow{labelName + "_interface", joinFirstItems(file.formatResidues(site), maxListedItemCount)})
	return file, rigiddock.Partner{Atoms: structure.ListPositions(file.listResidues()...), Site: listSideChainCenters(site)}, file.checkDockable()
}

func (c *Call) buildPoseTable(docking ProteinDocking) api.Block {
	var rows [][]string
	for index, pose := range docking.Poses {
		rows = append(rows, []string{
			strconv.Itoa(index + 1), formatCount(pose.ShapeScore), strings.Join(pose.ReceptorResidues, ", "), strings.Join(pose.PartnerResidues, ", "),
		})
	}
	columns := c.translateLabels("pose", "shape_fit", "receptor_interface", "docking_partner_interface")
	return blocks.NewTable(c.formatExcerptTitle(len(rows), docking.PoseCount), columns, rows)
}
