package tools

import (
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

// maxOrderNameLength is the limit of NewOrder.name in openapi.yaml.
const maxOrderNameLength = 120

// expressionLimits are the lengths that an expression order accepts.
var expressionLimits = lengthLimits{minLength: 30, maxLength: 3000}

// OfferOrder returns the order chip and the source note of the protein with label, for an answer
// without a tool call. The result is empty for an unknown label and for DNA.
func (w *Workspace) OfferOrder(label string) Result {
	sequence, isFound := w.findLabeledSequence(label)
	if !isFound || sequence.Type != api.SeqTypeProtein {
		return Result{}
	}
	return w.insertOrderStep(Result{}, sequence, 0)
}

// insertOrderStep inserts a chip that orders the expression of sequence at stepIndex of the result's steps,
// and adds the source note. There is no chip if the residues to order are unclear or outside expressionLimits.
func (w *Workspace) insertOrderStep(result Result, sequence Sequence, stepIndex int) Result {
	target := w.buildOrderTarget(sequence)
	_, hasMatureChain := sequence.findMatureChain()
	if (hasMatureChain || sequence.isWholeProtein()) && expressionLimits.containsLength(len(target.Sequence)) {
		step := blocks.NewOrderStep(w.Translate("tools.orders.label", nil), api.OrderServiceExpression, target)
		result.NextSteps = slices.Insert(result.NextSteps, stepIndex, step)
	}
	return w.addSourceNote(result, sequence)
}

// newSequenceBlock shows the order target of sequence, because the block has an order button.
// highlightedPositions count along the whole sequence.
func (w *Workspace) newSequenceBlock(sequence Sequence, highlightedPositions ...int) api.Block {
	positions := slices.Clone(highlightedPositions)
	for index := range positions {
		positions[index] -= sequence.getMatureOffset()
	}
	return blocks.NewSequence(w.buildOrderTarget(sequence), blocks.HighlightPositions(positions)...)
}

// buildOrderTarget returns the residues to express, under a name that tells the lab their source.
func (w *Workspace) buildOrderTarget(sequence Sequence) api.NamedSequence {
	if chain, isFound := sequence.findMatureChain(); isFound {
		return sequence.extractChain(chain, w.Translate("tools.orders.mature_chain_name", locale.Data{
			"Name":      strings.Replace(sequence.Name, precursorQualifier, "", 1),
			"Range":     formatResidueRange(chain.Start, chain.End),
			"IsVariant": sequence.Origin == OriginDesign,
		}))
	}
	if sequence.StructureFileName != "" {
		name := w.Translate("tools.orders.structure_name", locale.Data{"Name": sequence.Name, "FileName": sequence.StructureFileName})
		sequence.Name = truncateName(name, maxOrderNameLength)
	}
	return sequence.ToNamedSequence()
}

// addSourceNote ends result with how sequence differs from the protein that a user would order.
// An answer with several tool calls shows each note once.
func (w *Workspace) addSourceNote(result Result, sequence Sequence) Result {
	noteName := sequence.getSourceNoteName()
	if noteName == "" {
		return result
	}
	note := w.Translate("tools.orders.notes."+noteName, locale.Data{
		"Accession": sequence.Accession, "Chains": sequence.formatMatureChains(), "HasPropeptide": sequence.HasPropeptide,
		"FileName": sequence.StructureFileName,
	})
	if !slices.Contains(w.shownNotes, note) {
		w.shownNotes = append(w.shownNotes, note)
		result.Blocks = append(result.Blocks, blocks.NewParagraph(note))
	}
	return result
}

func (s Sequence) getSourceNoteName() string {
	switch {
	case s.hasCleavedMutation():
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
