package tools

import (
	"context"
	"fmt"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/align"
	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
	"foldwell/server/internal/programs"
)

const (
	// Unrelated sequences reach 25% identity over short stretches, so the score must be significant too.
	minTemplateIdentityPercent = 25
	minTemplateScore           = 80
	reliableIdentityPercent    = 40
	reliableCoveragePercent    = 70
	maxModelResidueCount       = 600
)

// HomologyModel describes a 3D model of the residues FirstResidue to LastResidue.
type HomologyModel struct {
	Template        string         `json:"template"`
	IdentityPercent int            `json:"identityPercent"`
	CoveragePercent int            `json:"coveragePercent"`
	FirstResidue    int            `json:"firstResidue"`
	LastResidue     int            `json:"lastResidue"`
	File            SavedStructure `json:"savedModel"`
}

// modelingAttempt holds either a model with its file block, or the user's text on why there is none.
type modelingAttempt struct {
	model     *HomologyModel
	fileBlock api.Block
	refusal   string
}

// alignToChains returns the chain that is most similar to residues, and whether it is a homolog.
func alignToChains(residues string, chains []structure.Chain) (structure.Chain, align.Alignment, bool) {
	closest, best := chains[0], align.Alignment{}
	for _, chain := range chains {
		if max(len(residues), len(chain.Residues)) > predictionLimits.maxLength {
			continue
		}
		if alignment := align.AlignLocal(residues, chain.Sequence()); alignment.Score > best.Score {
			closest, best = chain, alignment
		}
	}
	return closest, best, best.Score >= minTemplateScore && convertToPercent(best.Identity()) >= minTemplateIdentityPercent
}

func (jobs longJobs) attemptHomologyModel(ctx context.Context, call *Call, sequence Sequence, input predictStructureInput) (modelingAttempt, error) {
	data := locale.Data{"MinIdentity": minTemplateIdentityPercent, "MaxLength": maxModelResidueCount}
	refuseModel := func(reason string) (modelingAttempt, error) {
		return modelingAttempt{refusal: call.Translate("tools.predict_structure.refusals."+reason, data)}, nil
	}
	if input.TemplateFileID == "" && programs.ProMod3.IsInstalled() {
		return refuseModel("no_template")
	}
	if input.TemplateFileID == "" {
		return refuseModel("no_program")
	}
	file, err := call.openStructure(ctx, "template", input.TemplateFileID, input.TemplateChains)
	if err != nil {
		return modelingAttempt{}, err
	}
	template, alignment, isHomolog := alignToChains(sequence.Residues, programs.PrepareTemplates(file.Chains))
	alignedResidues := sequence.Residues[alignment.QueryStart:alignment.QueryEnd]
	data["FileName"], data["Length"] = file.name, len(alignedResidues)
	switch {
	case len(template.Residues) == 0:
		return refuseModel("no_backbone")
	case !isHomolog:
		return refuseModel("distant_template")
	case len(alignedResidues) > maxModelResidueCount:
		return refuseModel("too_long")
	case protein.CountUnknownResidues(alignedResidues) > 0:
		return refuseModel("unknown_residues")
	case !programs.ProMod3.IsInstalled():
		return refuseModel("no_program")
	}

	chain, err := runLongJob(ctx, jobs, func() (structure.Chain, error) {
		return programs.BuildHomologyModel(ctx, alignment, template)
	})
	if err != nil {
		return modelingAttempt{}, err
	}
	saved, fileBlock, err := call.saveStructure(ctx, []string{sequence.Name, "model"},
		"HOMOLOGY MODEL (PROMOD3), NOT AN EXPERIMENTAL STRUCTURE", &structure.Structure{Chains: []structure.Chain{chain}})
	return modelingAttempt{fileBlock: fileBlock, model: &HomologyModel{
		Template:        call.describeSelection(file.name, strings.Fields(template.ID)),
		IdentityPercent: convertToPercent(alignment.Identity()),
		CoveragePercent: convertToPercent(alignment.Coverage(len(sequence.Residues))),
		FirstResidue:    alignment.QueryStart + 1,
		LastResidue:     alignment.QueryEnd,
		File:            saved,
	}}, err
}

func (a modelingAttempt) buildResult(call *Call, sequence Sequence) Result {
	model := a.model
	confidence := api.ConfidenceLow
	if model.IdentityPercent >= reliableIdentityPercent && model.CoveragePercent >= reliableCoveragePercent {
		confidence = api.ConfidenceMedium
	}
	data := locale.Data{"Name": sequence.Name, "Identity": model.IdentityPercent, "Coverage": model.CoveragePercent}
	return Result{
		Summary:    call.Translate("tools.predict_structure.model_summary", data),
		Confidence: confidence,
		Blocks: []api.Block{
			a.fileBlock,
			call.newPropertyTable("", []propertyRow{
				{"template", model.Template},
				{"template_identity", formatPercent(model.IdentityPercent)},
				{"modeled_residues", fmt.Sprintf("%d–%d (%s)", model.FirstResidue, model.LastResidue, formatPercent(model.CoveragePercent))},
			}),
			blocks.NewParagraph(call.Translate("tools.predict_structure.model_note", data)),
		},
		NextSteps: []api.NextStep{
			call.newFollowUpStep(followUpPockets, model.File.FileName),
			call.newConsultStep("simulation", api.ConsultTopicMDAnalysis, model.File.FileName),
		},
	}
}
