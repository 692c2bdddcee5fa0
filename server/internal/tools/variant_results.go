package tools

import (
	"bytes"
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

// byteOrderMark makes Excel read a CSV file as UTF-8.
const byteOrderMark = "\ufeff"

func (s Sequence) applyVariant(name string, variant mutation.Variant) Sequence {
	source := s.SequenceSource
	source.MutatedPositions = slices.Concat(s.MutatedPositions, variant.Positions())
	return Sequence{Name: name, Residues: variant.Apply(s.Residues), Origin: OriginDesign, SequenceSource: source}
}

// labelVariant labels parent with the substitutions made, and returns it with its highlighted block.
func (c *Call) labelVariant(parent Sequence, variant mutation.Variant) (Sequence, api.Block) {
	parentNameLength := max(0, maxSequenceNameLength-len(variant.String())-1)
	name := strings.TrimSpace(fmt.Sprintf("%.*s %s", parentNameLength, parent.Name, variant))
	sequence := c.LabelSequence(parent.applyVariant(name, variant))
	return sequence, c.newSequenceBlock(sequence, variant.Positions()...)
}

// addVariantSteps leads with an expert's review, not with an order, when the result's confidence is low.
func (c *Call) addVariantSteps(result Result, variant Sequence) Result {
	planStep := c.newFollowUpStep(followUpPlan, variant.Name)
	if result.Confidence == api.ConfidenceLow {
		result.NextSteps = []api.NextStep{c.newConsultStep("design_review", api.ConsultTopicDesignEval, variant.Name), planStep}
		return c.addSourceNote(result, variant)
	}
	result.NextSteps = []api.NextStep{planStep, c.newFollowUpStep(followUpSolubility, variant.Name)}
	return c.insertOrderStep(result, variant, 0)
}

// newProfileNote says how the positions of variants are numbered and what evidence the profile lacks.
func (c *Call) newProfileNote(sequence Sequence, profile sequenceProfile, variants []mutation.Variant) api.Block {
	return blocks.NewParagraph(c.Translate("tools.variants.note", locale.Data{
		"Name":         sequence.Name,
		"Start":        protein.GetResidueName(sequence.Residues[0]) + "1",
		"FileNumbers":  sequence.formatFileNumbers(variants),
		"MatureOffset": sequence.getMatureOffset(),
		"IsReliable":   profile.IsReliable(),
		"Count":        profile.HomologCount(),
		"CatalogSize":  profile.catalogSize,
		"SiteCount":    len(profile.sitePositions),
	}))
}

// saveRanking saves rows as a CSV file in the drive. Its cells are labels, mutations and numbers,
// never a user's text, so none can be a formula. A full drive loses only the file, not the result.
func (c *Call) saveRanking(ctx context.Context, title string, rows [][]string) (api.Block, error) {
	content := bytes.NewBufferString(byteOrderMark)
	if err := csv.NewWriter(content).WriteAll(rows); err != nil {
		return api.Block{}, fmt.Errorf("encode ranking of %d rows: %w", len(rows), err)
	}
	file, err := c.SaveFile(ctx, formatFileName(title, ".csv"), content.Bytes())
	if codedError, isCoded := errors.AsType[*apperror.Error](err); isCoded {
		data := locale.Data{"Reason": codedError.TranslateMessage(c.Language)}
		return blocks.NewParagraph(c.Translate("tools.variants.ranking_not_saved", data)), nil
	}
	if err != nil {
		return api.Block{}, err
	}
	return blocks.NewFile(file), nil
}
