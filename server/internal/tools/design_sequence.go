package tools

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/design"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

const (
	// The cautious design has one substitution in 50 residues, up to 3. Each next design doubles that.
	residuesPerSubstitution      = 50
	maxCautiousSubstitutionCount = 3
	maxDesignSuggestionCount     = 100
)

var designLevels = []string{"cautious", "moderate", "bold"}

// ErrUnrelatedStructure reports a structure without a chain that resembles the sequence to design.
var ErrUnrelatedStructure = apperror.New(apperror.KindInvalid, "unrelated_structure")

type designSequenceInput struct {
	Sequence        string        `json:"sequence" jsonschema:"Sequence reference"`
	Goal            mutation.Goal `json:"goal,omitempty" jsonschema:"Default: stability" enum:"stability,activity,solubility"`
	StructureFileID string        `json:"structureFileId,omitempty" jsonschema:"PDB or mmCIF file of this protein or of a close homolog"`
	AlignmentFileID string        `json:"alignmentFileId,omitempty" jsonschema:"Aligned FASTA or a3m file whose first row is the protein. Default: the catalog's homologs"`
	KeptPositions   []int         `json:"keptPositions,omitempty" jsonschema:"Positions, from 1, that the user wants unchanged"`
}

// SequenceDesign is the output of design_sequence. Positions are the parent sequence's, from 1.
type SequenceDesign struct {
	Variants     []DesignedVariant `json:"variantsFromCautiousToBold"`
	HomologCount int               `json:"homologCount"`
	// HasGaps means that the parent is a chain with unidentified residues, which the variants have as X.
	HasGaps    bool           `json:"hasUnidentifiedResidues,omitempty"`
	Confidence api.Confidence `json:"confidence"`
}

// DesignedVariant is one design. It includes the substitutions of the previous one.
type DesignedVariant struct {
	Name          string `json:"name"`
	Substitutions string `json:"substitutions"`
	SequenceLabel string `json:"sequence"`
}

// designStructure is what an attached structure contributes. The zero value stands for none.
type designStructure struct {
	design.Constraints
	fileName string
}

func newDesignSequenceTool() Tool {
	return Define(Definition[designSequenceInput]{
		Name: "design_sequence",
		Description: "Designs three variants of a protein, from cautious to bold, by combining substitutions that its homologs " +
			"favor. With a structure it keeps disulfides and ligand contacts. It does not redesign a whole sequence for a backbone.",
		Run: designSequence,
	})
}

func designSequence(ctx context.Context, call *Call, input designSequenceInput) (Result, error) {
	parent, err := call.resolveProteinWithin(ctx, input.Sequence, predictionLimits)
	if err != nil {
		return Result{}, err
	}
	goal := cmp.Or(input.Goal, mutation.GoalStability)
	call.addInputRows(propertyRow{"goal", call.Translate("tools.rank_mutations.goals."+string(goal), nil)},
		propertyRow{"kept_positions", joinNumbers(input.KeptPositions)})
	guide, err := readDesignStructure(ctx, call, parent, input.StructureFileID)
	if err != nil {
		return Result{}, err
	}
	profile, err := buildProfile(ctx, call, parent, input.AlignmentFileID)
	if err != nil {
		return Result{}, err
	}
	candidates := profile.RankSubstitutions(goal, slices.Concat(profile.LockedPositions, input.KeptPositions))
	cautiousCount := min(maxCautiousSubstitutionCount, max(1, len(parent.Residues)/residuesPerSubstitution))
	selected := guide.SelectSubstitutions(mutation.SelectSuggestions(candidates, maxDesignSuggestionCount), cautiousCount<<(len(designLevels)-1))
	if len(selected) == 0 {
		return Result{}, ErrNoMutablePosition
	}

	output := SequenceDesign{HomologCount: profile.HomologCount(), HasGaps: parent.hasUnidentifiedResidues(), Confidence: api.ConfidenceLow}
	if profile.IsReliable() && goal != mutation.GoalSolubility && !output.HasGaps {
		output.Confidence = api.ConfidenceMedium
	}
	var sequences []Sequence
	var sequenceBlocks []api.Block
	var rows [][]string
	variants := combineByLevel(selected, cautiousCount)
	for index, variant := range variants {
		level := call.translateLabel(designLevels[index])
		name := fmt.Sprintf("%.*s (%s)", maxBaseNameLength, parent.Name, level)
		sequence := call.LabelSequence(parent.applyVariant(name, variant))
		sequences = append(sequences, sequence)
		sequenceBlocks = append(sequenceBlocks, call.newSequenceBlock(sequence, variant.Positions()...))
		rows = append(rows, []string{level, strings.ReplaceAll(variant.String(), "/", ", ")})
		output.Variants = append(output.Variants, DesignedVariant{sequence.Name, variant.String(), sequence.Label})
	}
	structureNote := call.Translate("tools.design_sequence.note", locale.Data{"FileName": guide.fileName, "LockedCount": len(guide.LockedPositions)})
	result := Result{
		Summary:    call.Translate("tools.design_sequence.summary", locale.Data{"Count": len(rows), "MaxCount": len(selected)}),
		Confidence: output.Confidence,
		Blocks: append([]api.Block{
			blocks.NewTable("", call.translateLabels("design", "substitutions"), rows),
			call.newProfileNote(parent, profile, variants),
			blocks.NewParagraph(structureNote),
		}, sequenceBlocks...),
		Data: output,
	}
	return call.addVariantSteps(result, sequences[0]), nil
}

func readDesignStructure(ctx context.Context, call *Call, parent Sequence, fileID string) (designStructure, error) {
	if fileID == "" {
		return designStructure{}, nil
	}
	file, err := call.openStructure(ctx, "structure", fileID, nil)
	if err != nil {
		return designStructure{}, err
	}
	chain, alignment, isHomolog := alignToChains(parent.Residues, file.Chains)
	if !isHomolog {
		return designStructure{}, ErrUnrelatedStructure.WithData(locale.Data{"FileName": file.name, "Name": parent.Name})
	}
	return designStructure{
		Constraints: design.DeriveConstraints(&file.Structure, chain, alignment.MapSubjectPositions()),
		fileName:    file.name,
	}, nil
}

// combineByLevel returns one variant for each design level that selected has substitutions for.
func combineByLevel(selected []mutation.Candidate, cautiousCount int) []mutation.Variant {
	var variants []mutation.Variant
	var variant mutation.Variant
	for _, candidate := range selected {
		variant = append(variant, candidate.Substitution)
		if len(variant) == cautiousCount<<len(variants) || len(variant) == len(selected) {
			variant.SortByPosition()
			variants = append(variants, slices.Clone(variant))
		}
	}
	return variants
}
