package tools

import (
	"slices"
	"strings"

	"gonum.org/v1/gonum/floats/scalar"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/affinity"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

// PRODIGY was fitted on complexes whose ΔG is within this range, in kcal/mol, and which bury about
// 800 Å² or more. A much smaller contact is usually crystal packing.
const (
	minFittedFreeEnergy = -18.6
	maxFittedFreeEnergy = -4.3
	minBuriedArea       = 600
)

const maxComparedPairCount = 10

// ErrNoInterface reports partners that the user named and that do not touch.
var ErrNoInterface = apperror.New(apperror.KindInvalid, "chains_not_in_contact")

// InterfaceSummary describes the contact between two partners of a complex.
type InterfaceSummary struct {
	Partners     [2]string `json:"partnerChains"`
	Residues     []string  `json:"mainResidues"`
	ContactCount int       `json:"residueContactCount"`
	BuriedArea   int       `json:"buriedAreaSquareAngstrom"`
	// Either FreeEnergy and DissociationConstant are set, or NoAffinityReason.
	FreeEnergy           float64 `json:"estimatedKcalPerMol,omitempty"`
	DissociationConstant string  `json:"estimatedKd,omitempty"`
	NoAffinityReason     string  `json:"noAffinityReason,omitempty"`
}

func (s *InterfaceSummary) hasAffinity() bool {
	return s != nil && s.NoAffinityReason == ""
}

// summarizeInterface returns nil if partnerChainIDs is empty and no two chains touch.
func summarizeInterface(file structureFile, partnerChainIDs []string) (*InterfaceSummary, error) {
	first, second, err := splitPartners(file, partnerChainIDs)
	if err != nil {
		return nil, err
	}
	firstResidues, secondResidues := structure.ListResidues(first), structure.ListResidues(second)
	contact, isFound := affinity.AnalyzeInterface(firstResidues, secondResidues)
	if !isFound && len(partnerChainIDs) > 0 {
		return nil, ErrNoInterface.WithData(locale.Data{"FileName": file.name, "Chains": formatChainIDs(second)})
	}
	if !isFound {
		return nil, nil
	}
	summary := &InterfaceSummary{
		Partners: [2]string{formatChainIDs(first), formatChainIDs(second)},
		Residues: file.formatResidues(slices.Concat(
			structure.FindMainContacts(firstResidues, structure.ListPositions(secondResidues...), maxInterfaceResidueCount),
			structure.FindMainContacts(secondResidues, structure.ListPositions(firstResidues...), maxInterfaceResidueCount))),
		ContactCount: len(contact.Contacts),
		BuriedArea:   int(scalar.Round(contact.BuriedArea, -1)),
	}
	switch {
	case file.isGenerated():
		summary.NoAffinityReason = "generated_pose"
	case !file.hasSideChains():
		summary.NoAffinityReason = "no_side_chains"
	case len(partnerChainIDs) == 0 && areCopiesOfOneProtein(first[0], second[0]):
		summary.NoAffinityReason = "identical_chains"
	case contact.BuriedArea < minBuriedArea:
		summary.NoAffinityReason = "small_contact"
	case contact.FreeEnergy < minFittedFreeEnergy || contact.FreeEnergy > maxFittedFreeEnergy:
		summary.NoAffinityReason = "outside_fitted_range"
	default:
		summary.FreeEnergy, summary.DissociationConstant = scalar.Round(contact.FreeEnergy, 1), formatConcentration(contact.DissociationConstant())
	}
	return summary, nil
}

// areCopiesOfOneProtein tolerates copies in which different residues are unresolved.
func areCopiesOfOneProtein(first, second structure.Chain) bool {
	const minSharedFraction = 0.8
	_, alignment, _ := alignToChains(first.Sequence(), []structure.Chain{second})
	identicalCount := alignment.Identity() * float64(len(alignment.QueryRow))
	return identicalCount >= minSharedFraction*float64(max(len(first.Residues), len(second.Residues)))
}

// splitPartners returns the other chains and the chains in partnerChainIDs or, without any, the two
// chains with the most contacts, of different proteins if possible.
func splitPartners(file structureFile, partnerChainIDs []string) (first, second []structure.Chain, err error) {
	if len(partnerChainIDs) > 0 {
		partner, err := file.selectChains(partnerChainIDs)
		isPartner := func(chain structure.Chain) bool { return slices.Contains(partnerChainIDs, chain.ID) }
		return slices.DeleteFunc(slices.Clone(file.Chains), isPartner), partner.Chains, err
	}
	pairs := takeFirstItems(affinity.ListTouchingChains(file.Chains), maxComparedPairCount)
	if len(pairs) == 0 {
		return nil, nil, nil
	}
	pair := pairs[max(0, slices.IndexFunc(pairs, func(pair [2]structure.Chain) bool { return !areCopiesOfOneProtein(pair[0], pair[1]) }))]
	return pair[:1], pair[1:], nil
}

// formatConcentration gives one significant digit, since the estimate is uncertain by over tenfold.
func formatConcentration(molar float64) string {
	units := []string{"mM", "µM", "nM", "pM", "fM"}
	value := 1000 * molar
	for value < 0.95 && len(units) > 1 {
		value, units = 1000*value, units[1:]
	}
	return formatSignificant(value, 1) + " " + units[0]
}

func (c *Call) buildInterfaceBlocks(summary *InterfaceSummary) []api.Block {
	if summary == nil {
		return nil
	}
	rows := []propertyRow{
		{"buried_area", formatCount(summary.BuriedArea) + " Å²"},
		{"residue_contacts", formatCount(summary.ContactCount)},
		{"main_residues", strings.Join(summary.Residues, ", ")},
	}
	noteName := summary.NoAffinityReason
	if summary.hasAffinity() {
		noteName = "estimate"
		rows = append(rows,
			propertyRow{"free_energy", formatDecimal(summary.FreeEnergy, 1) + " kcal/mol"},
			propertyRow{"dissociation_constant", "≈ " + summary.DissociationConstant})
	}
	title := c.Translate("tools.analyze_structure.interface", locale.Data{"First": summary.Partners[0], "Second": summary.Partners[1]})
	return []api.Block{
		c.newPropertyTable(title, rows),
		blocks.NewParagraph(c.Translate("tools.analyze_structure.affinity_notes."+noteName, nil)),
	}
}
