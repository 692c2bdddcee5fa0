package tools

import (
	"cmp"
	"slices"
	"strings"

	"gonum.org/v1/gonum/floats/scalar"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
	"foldwell/server/internal/programs"
)

const (
	ligandContactDistance = 4.0
	polarContactDistance  = 3.5
	// omissionDistance is the range within which an omitted metal or cofactor would affect a pose.
	omissionDistance = 5.0
	// Above maxWellSampledBondCount rotatable bonds, the capped search often misses the best pose.
	maxWellSampledBondCount = 6
)

// LigandDocking is the output of dock_ligand. Residue numbers are the file's.
type LigandDocking struct {
	Ligand          string          `json:"ligand"`
	Site            string          `json:"site"`
	IsSitePredicted bool            `json:"isSitePredicted"`
	Scores          []float64       `json:"vinaScoresKcalPerMol"`
	ScorePerAtom    float64         `json:"scorePerHeavyAtom"`
	Contacts        []LigandContact `json:"contactsOfBestPose"`
	// RedockingRMSD is set when the file's bound ligand is the docked molecule.
	RedockingRMSD *float64 `json:"rmsdToBoundLigandAngstrom,omitempty"`
	// OmittedLigands were removed from the receptor. OmittedNearPose are those that matter.
	OmittedLigands  []string       `json:"omittedFromReceptor,omitempty"`
	OmittedNearPose []string       `json:"omittedNearPose,omitempty"`
	Confidence      api.Confidence `json:"confidence"`
	File            SavedStructure `json:"savedPose"`
}

// LigandContact is a receptor residue that touches the ligand.
type LigandContact struct {
	Residue  string  `json:"residue"`
	Distance float64 `json:"angstrom"`
	// IsPolar means that nitrogen or oxygen atoms are within hydrogen-bond distance.
	IsPolar bool `json:"isPolar,omitempty"`
}

func summarizeLigandDocking(receptor structureFile, ligand programs.Ligand, site bindingSite, poses []programs.LigandPose) LigandDocking {
	best := poses[0]
	omitted := slices.Concat(receptor.listBoundLigands(), receptor.Nucleotides)
	omittedNearPose := structure.FindResiduesNear(omitted, structure.ListPositions(best.Ligand), omissionDistance)
	rmsd, isRedocked := structure.ComputeLigandRMSD(best.Ligand, site.boundLigand)
	if isRedocked || !site.boundLigand.IsCofactor() && !site.boundLigand.IsIon() {
		// The docked ligand is meant to replace the bound one.
		omittedNearPose = slices.DeleteFunc(omittedNearPose, func(other structure.Residue) bool { return other.Name == site.boundLigand.Name })
	}
	docking := LigandDocking{
		Site:            site.description,
		IsSitePredicted: site.isPredicted,
		ScorePerAtom:    scalar.Round(best.Score/float64(ligand.HeavyAtomCount), 2),
		Contacts:        listLigandContacts(receptor, best.Ligand),
		OmittedLigands:  countLigandNames(omitted),
		OmittedNearPose: countLigandNames(omittedNearPose),
		Confidence:      api.ConfidenceMedium,
	}
	for _, pose := range poses {
		docking.Scores = append(docking.Scores, scalar.Round(pose.Score, 1))
	}
	if isRedocked && !receptor.isGenerated() {
		docking.RedockingRMSD = new(scalar.Round(rmsd, 1))
	}
	if site.isPredicted || receptor.isGenerated() || len(omittedNearPose) > 0 || docking.MissesBoundPose() ||
		ligand.RotatableBondCount > maxWellSampledBondCount {
		docking.Confidence = api.ConfidenceLow
	}
	return docking
}

// MissesBoundPose reports a redocking that fails the customary 2 Å criterion.
func (d LigandDocking) MissesBoundPose() bool {
	return d.RedockingRMSD != nil && *d.RedockingRMSD > 2
}

// listLigandContacts returns the residues that touch pose, closest first.
func listLigandContacts(receptor structureFile, pose structure.Residue) []LigandContact {
	residues := receptor.listResidues()
	var contacts []LigandContact
	for _, contact := range structure.FindContacts([]structure.Residue{pose}, residues, ligandContactDistance) {
		residue := residues[contact.SecondIndex]
		contacts = append(contacts, LigandContact{
			Residue:  receptor.formatResidue(residue),
			Distance: scalar.Round(contact.Distance, 1),
			IsPolar:  len(structure.FindContacts(selectPolarAtoms(pose), selectPolarAtoms(residue), polarContactDistance)) > 0,
		})
	}
	slices.SortStableFunc(contacts, func(a, b LigandContact) int { return cmp.Compare(a.Distance, b.Distance) })
	return contacts
}

func selectPolarAtoms(residue structure.Residue) []structure.Residue {
	residue.Atoms = slices.DeleteFunc(slices.Clone(residue.Atoms), func(atom structure.Atom) bool {
		return atom.Element != "N" && atom.Element != "O"
	})
	return []structure.Residue{residue}
}

func (c *Call) buildLigandDockingBlocks(receptor structureFile, ligand programs.Ligand, docking LigandDocking) []api.Block {
	var otherScores []string
	for _, score := range docking.Scores[1:] {
		otherScores = append(otherScores, formatDecimal(score, 1))
	}
	properties := []propertyRow{
		{"vina_score", formatDecimal(docking.Scores[0], 1) + " kcal/mol"},
		{"score_per_atom", formatDecimal(docking.ScorePerAtom, 2) + " kcal/mol"},
		{"other_scores", strings.Join(otherScores, ", ")},
		{"docked_formula", ligand.Formula},
		{"docked_charge", formatSignedDecimal(float64(ligand.Charge), 0)},
	}
	if docking.RedockingRMSD != nil {
		properties = append(properties, propertyRow{"redocking_rmsd", formatDecimal(*docking.RedockingRMSD, 1) + " Å"})
	}
	var rows [][]string
	for _, contact := range takeFirstItems(docking.Contacts, tableRowCount) {
		kind := "packing_contact"
		if contact.IsPolar {
			kind = "polar_contact"
		}
		rows = append(rows, []string{contact.Residue, c.translateLabel(kind), formatDecimal(contact.Distance, 1) + " Å"})
	}
	return []api.Block{
		c.newPropertyTable(c.translateLabel("best_pose"), properties),
		blocks.NewTable(c.translateLabel("closest_contacts"), c.translateLabels("residue", "contact_kind", "distance"), rows),
		blocks.NewParagraph(c.Translate("tools.dock_ligand.note", locale.Data{
			"FileName":        receptor.name,
			"Omitted":         strings.Join(docking.OmittedLigands, ", "),
			"OmittedNearPose": strings.Join(docking.OmittedNearPose, ", "),
			"IsFlexible":      ligand.RotatableBondCount > maxWellSampledBondCount,
			"BondCount":       ligand.RotatableBondCount,
		})),
	}
}
