package tools

import (
	"context"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/locale"
)

// ErrLigandOrReceptorRequired reports a match without a ligand and without a receptor.
var ErrLigandOrReceptorRequired = apperror.New(apperror.KindInvalid, "ligand_or_receptor_required")

type matchReceptorsInput struct {
	Ligand   string `json:"ligand,omitempty" jsonschema:"English name of a compound or hormone, or a gene name"`
	Receptor string `json:"receptor,omitempty" jsonschema:"UniProt accession, gene name or English protein name"`
	Organism string `json:"organism,omitempty" jsonschema:"Species or taxon of the receptor"`
}

// ReceptorMatches is the output of match_receptors.
type ReceptorMatches struct {
	// ListsLigands is true when the pairings share their receptor, and false when they share their ligand.
	ListsLigands bool              `json:"listsLigands"`
	MatchCount   int               `json:"matchCount"`
	Pairings     []ReceptorPairing `json:"pairings"`
}

// ReceptorPairing is one result of match_receptors.
type ReceptorPairing struct {
	Ligand   string                 `json:"ligand"`
	Receptor ProteinSummary         `json:"receptor"`
	Evidence []uniprot.EvidenceKind `json:"evidence"`
	// IsBindingOnly reports that no annotation calls the protein a receptor of this ligand.
	IsBindingOnly bool `json:"isBindingOnly,omitempty"`
}

func newMatchReceptorsTool() Tool {
	return Define(Definition[matchReceptorsInput]{
		Name: "match_receptors",
		Description: "Lists the annotated receptors of a ligand or the annotated ligands of a receptor, with the evidence. " +
			"Given both, it checks that pair. It predicts no new binding.",
		Run: matchReceptors,
	})
}

func matchReceptors(ctx context.Context, call *Call, input matchReceptorsInput) (Result, error) {
	call.addInputRows(propertyRow{"ligand", input.Ligand}, propertyRow{"receptor", input.Receptor}, propertyRow{"organism", input.Organism})
	switch {
	case input.Receptor != "":
		return listLigands(ctx, call, input)
	case input.Ligand != "":
		return listReceptors(ctx, call, input)
	default:
		return Result{}, ErrLigandOrReceptorRequired
	}
}

func listReceptors(ctx context.Context, call *Call, input matchReceptorsInput) (Result, error) {
	pairings, err := call.Catalog.FindReceptors(ctx, input.Ligand, input.Organism)
	if err != nil {
		return Result{}, err
	}
	if len(pairings) == 0 {
		return call.reportMissingEvidence(ctx, "tools.match_receptors.no_receptor", locale.Data{"Ligand": input.Ligand})
	}
	result := buildPairingResult(call, pairings, false)
	result.Summary = call.Translate("tools.match_receptors.receptor_summary", locale.Data{"Count": len(pairings), "Ligand": input.Ligand})
	return result, nil
}

func listLigands(ctx context.Context, call *Call, input matchReceptorsInput) (Result, error) {
	matches, err := call.Catalog.LookUpEntries(ctx, input.Receptor, input.Organism, 1)
	if err != nil {
		return Result{}, err
	}
	if len(matches.Entries) == 0 {
		return call.reportUnknownProtein(ctx, input.Receptor, input.Organism)
	}
	name := call.labelEntry(matches.Entries[0]).Name
	var pairings []catalog.Pairing
	if input.Ligand == "" {
		pairings, err = call.Catalog.FindLigands(ctx, matches.Entries[0])
	} else {
		pairings, err = call.Catalog.CheckPair(ctx, input.Ligand, matches.Entries[0])
	}
	if err != nil {
		return Result{}, err
	}
	if len(pairings) == 0 {
		return call.reportMissingEvidence(ctx, "tools.match_receptors.no_ligand", locale.Data{"Name": name, "Ligand": input.Ligand})
	}
	result := buildPairingResult(call, pairings, true)
	result.Summary = call.Translate("tools.match_receptors.ligand_summary", locale.Data{"Count": len(pairings), "Name": name})
	return result, nil
}

func buildPairingResult(call *Call, pairings []catalog.Pairing, listsLigands bool) Result {
	output := ReceptorMatches{ListsLigands: listsLigands, MatchCount: len(pairings)}
	var subject propertyRow
	var rows [][]string
	for _, pairing := range takeFirstItems(pairings, tableRowCount) {
		item := ReceptorPairing{Ligand: pairing.Ligand, Receptor: summarizeEntry(pairing.Receptor), IsBindingOnly: !pairing.IsSignaling()}
		for _, evidence := range pairing.ListDistinctEvidence() {
			item.Evidence = append(item.Evidence, evidence.Kind)
		}
		quotation := call.Translate("tools.match_receptors.evidence."+string(item.Evidence[0]), locale.Data{"Text": pairing.Evidence[0].Text})
		if subject = (propertyRow{"protein", item.Receptor.formatCell()}); listsLigands {
			subject = propertyRow{"ligand", item.Ligand}
		}
		rows = append(rows, []string{subject.value, quotation})
		output.Pairings = append(output.Pairings, item)
	}
	confidence := api.ConfidenceMedium
	if pairings[0].IsSignaling() && len(output.Pairings[0].Evidence) > 1 {
		confidence = api.ConfidenceHigh
	}
	title, accession := call.formatExcerptTitle(len(rows), len(pairings)), pairings[0].Receptor.Accession
	return Result{
		Confidence: confidence,
		Blocks:     []api.Block{blocks.NewTable(title, call.translateLabels(subject.labelName, "evidence"), rows)},
		NextSteps:  []api.NextStep{call.newFollowUpStep(followUpEntry, accession), call.newFollowUpStep(followUpHomologs, accession)},
		Data:       output,
	}
}
