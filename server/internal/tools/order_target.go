package tools

import (
	"fmt"
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

// maxOrderNameLength is the limit of NewOrder.name in openapi.yaml.
const maxOrderNameLength = 120

// offerOrder inserts a chip that orders the expression of sequence at stepIndex of the result's steps,
// unless it is unclear which residues to order. The note of addSourceNote explains either outcome.
func (c *Call) offerOrder(result Result, sequence Sequence, stepIndex int) Result {
	if _, hasMatureChain := sequence.findMatureChain(); hasMatureChain || sequence.isWholeProtein() {
		step := blocks.NewOrderStep(c.Translate("tools.orders.label", nil), api.OrderServiceExpression, c.buildOrderTarget(sequence))
		result.NextSteps = slices.Insert(result.NextSteps, stepIndex, step)
	}
	return c.addSourceNote(result, sequence)
}

// newSequenceBlock shows the order target of sequence, because the block has an order button.
// highlightedPositions count along the whole sequence.
func (c *Call) newSequenceBlock(sequence Sequence, highlightedPositions ...int) api.Block {
	positions := slices.Clone(highlightedPositions)
	for index := range positions {
		positions[index] -= sequence.getMatureOffset()
	}
	return blocks.NewSequence(c.buildOrderTarget(sequence), blocks.HighlightPositions(positions)...)
}

// buildOrderTarget returns the residues to express, under a name that tells the lab their source.
func (c *Call) buildOrderTarget(sequence Sequence) api.NamedSequence {
	if chain, isFound := sequence.findMatureChain(); isFound {
		return sequence.extractChain(chain, c.Translate("tools.orders.mature_chain_name", locale.Data{
			"Name":      strings.Replace(sequence.Name, precursorQualifier, "", 1),
			"Range":     formatResidueRange(chain.Start, chain.End),
			"IsVariant": sequence.Origin == OriginDesign,
		}))
	}
	if sequence.StructureFileName != "" {
		name := c.Translate("tools.orders.structure_name", locale.Data{"Name": sequence.Name, "FileName": sequence.StructureFileName})
		sequence.Name = fmt.Sprintf("%.*s", maxOrderNameLength, name)
	}
	return sequence.ToNamedSequence()
}

// addSourceNote ends result with how sequence differs from the protein that a user would order.
// An answer with several tool calls shows each note once.
func (c *Call) addSourceNote(result Result, sequence Sequence) Result {
	noteName := sequence.getSourceNoteName()
	if noteName == "" {
		return result
	}
	note := c.Translate("tools.orders.notes."+noteName, locale.Data{
		"Accession": sequence.Accession, "Chains": sequence.formatMatureChains(), "HasPropeptide": sequence.HasPropeptide,
		"FileName": sequence.StructureFileName,
	})
	if !slices.Contains(c.shownNotes, note) {
		c.shownNotes = append(c.shownNotes, note)
		result.Blocks = append(result.Blocks, blocks.NewParagraph(note))
	}
	return result
}

func (s Sequence) getSourceNoteName() string {
	switch {
	case s.HasCleavedMutation:
		return "cleaved_mutation"
	case s.hasUnidentifiedResidues():
		return "unidentified_residues"
	case s.StructureFileName != "":
		return "structure_chain"
	default:
		return string(s.Processing)
	}
}

// hasUnidentifiedResidues reports a chain with residues that its structure file does not name.
func (s Sequence) hasUnidentifiedResidues() bool {
	return s.StructureFileName != "" && strings.Contains(s.Residues, "X")
}

func (s Sequence) isWholeProtein() bool {
	return s.Processing == uniprot.ProcessingNone && !s.hasUnidentifiedResidues()
}
