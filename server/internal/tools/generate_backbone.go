package tools

import (
	"cmp"
	"context"
	"strconv"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/coiledcoil"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

const (
	defaultHelixCount = 3
	// defaultHelixLength is four heptads, the length of the characterized peptides.
	defaultHelixLength = 28
)

// ErrBackboneSize reports a helix count or length that generate_backbone cannot build.
var ErrBackboneSize = apperror.New(apperror.KindInvalid, "backbone_size")

type generateBackboneInput struct {
	HelixCount  int `json:"helixCount,omitempty" jsonschema:"2 to 4. Default: 3"`
	HelixLength int `json:"helixLength,omitempty" jsonschema:"Residues in each helix, 21 to 210. Default: 28"`
}

// GeneratedBackbone is the output of generate_backbone.
type GeneratedBackbone struct {
	Name          string         `json:"name"`
	HelixCount    int            `json:"helixCount"`
	HelixLength   int            `json:"helixLength"`
	SequenceLabel string         `json:"sequenceOfEachHelix"`
	File          SavedStructure `json:"savedBackbone"`
}

func newGenerateBackboneTool() Tool {
	return Define(Definition[generateBackboneInput]{
		Name: "generate_backbone",
		Description: "Generates and saves the ideal backbone of a parallel coiled coil of identical helices, with a heptad " +
			"sequence that suits it. It generates no other fold and no binder for a target: say so if the user asks for one.",
		Run: generateBackbone,
	})
}

func generateBackbone(ctx context.Context, call *Call, input generateBackboneInput) (Result, error) {
	helixCount, helixLength := cmp.Or(input.HelixCount, defaultHelixCount), cmp.Or(input.HelixLength, defaultHelixLength)
	call.addInputRows(propertyRow{"helix_count", formatCount(helixCount)}, propertyRow{"helix_length", formatCount(helixLength)})
	backbone, err := coiledcoil.GenerateBackbone(helixCount, helixLength)
	if err != nil {
		return Result{}, ErrBackboneSize.WithData(locale.Data{
			"MinHelixCount": coiledcoil.MinHelixCount, "MaxHelixCount": coiledcoil.MaxHelixCount,
			"MinLength": coiledcoil.MinResidueCount, "MaxLength": coiledcoil.MaxResidueCount,
		})
	}
	name := call.Translate("tools.generate_backbone.names."+strconv.Itoa(helixCount), nil)
	saved, fileBlock, err := call.saveStructure(ctx, []string{name, strconv.Itoa(helixLength)},
		"IDEAL COILED-COIL BACKBONE, NOT AN EXPERIMENTAL STRUCTURE", &structure.Structure{Chains: backbone.Chains})
	if err != nil {
		return Result{}, err
	}
	sequence := call.LabelSequence(Sequence{Name: name, Residues: backbone.Chains[0].Sequence(), Origin: OriginDesign})
	return Result{
		Summary:    call.Translate("tools.generate_backbone.summary", locale.Data{"HelixCount": helixCount, "Length": helixLength}),
		Confidence: api.ConfidenceLow,
		Blocks: []api.Block{
			fileBlock,
			call.newPropertyTable("", []propertyRow{
				{"supercoil_radius", formatDecimal(backbone.Radius, 1) + " Å"},
				{"supercoil_pitch", formatDecimal(backbone.Pitch, 0) + " Å"},
				{"heptad", backbone.Heptad},
			}),
			call.newSequenceBlock(sequence, backbone.ListCorePositions()...),
			blocks.NewParagraph(call.Translate("tools.generate_backbone.note", locale.Data{"IsDimer": helixCount == 2})),
		},
		NextSteps: []api.NextStep{
			call.newConsultStep("design_review", api.ConsultTopicDesignEval, sequence.Name),
			call.newFollowUpStep(followUpAnalysis, sequence.Name),
		},
		Data: GeneratedBackbone{name, helixCount, helixLength, sequence.Label, saved},
	}, nil
}
