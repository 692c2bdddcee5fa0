package programs

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

// Limits of a ligand. Vina's search does not converge in a chat turn's time beyond them.
const (
	MaxLigandAtomCount    = 50
	MaxRotatableBondCount = 15
	maxSMILESLength       = 1000
)

const (
	protonationPH         = "7.4"
	conformerAttemptCount = 4
	conformerTimeout      = 5 * time.Second
)

// Errors about the ligand.
var (
	ErrInvalidSMILES      = errors.New("SMILES does not describe a valid molecule")
	ErrLigandTooLarge     = errors.New("ligand exceeds MaxLigandAtomCount or MaxRotatableBondCount")
	ErrUnsupportedElement = errors.New("ligand has an element without a Vina atom type")
	ErrNoConformer        = errors.New("obabel generated no 3D conformer")
)

var (
	smilesPattern = regexp.MustCompile(`^[A-Za-z\[][A-Za-z0-9@+\-\[\]()=#:/\\%.]*$`)
	// abnormalValencePattern matches how Open Babel writes a radical or a hypervalent atom.
	abnormalValencePattern = regexp.MustCompile(`\[[CcNO](H\d?)?\]`)
	elementPattern         = regexp.MustCompile(`[A-Z][a-z]?`)
	supportedElements      = []string{"H", "D", "C", "N", "O", "S", "P", "F", "Cl", "Br", "I"}
)

// Ligand is a small molecule that Vina can dock.
type Ligand struct {
	// SMILES is the largest fragment of the input, protonated for pH 7.4.
	SMILES             string
	Formula            string
	Charge             int
	HeavyAtomCount     int
	RotatableBondCount int
}

// ParseLigand validates smiles and removes its counter-ions.
func ParseLigand(ctx context.Context, smiles string) (Ligand, error) {
	if len(smiles) > maxSMILESLength {
		return Ligand{}, ErrLigandTooLarge
	}
	// Open Babel accepts an unclosed branch, which is the mark of a truncated SMILES.
	if !smilesPattern.MatchString(smiles) || strings.Count(smiles, "(") != strings.Count(smiles, ")") {
		return Ligand{}, ErrInvalidSMILES
	}
	return runInTemporaryDirectory(map[string][]byte{"input.smi": []byte(smiles + "\n")}, func(directory workDirectory) (Ligand, error) {
		ligand, err := directory.protonateLigand(ctx)
		if err != nil {
			return Ligand{}, err
		}
		return ligand, ligand.checkLimits()
	})
}

func (d workDirectory) protonateLigand(ctx context.Context) (Ligand, error) {
	// Open Babel exits with status 0 whatever it makes of its input.
	log, err := d.runProgram(ctx, OpenBabel, "input.smi", "-O", "protonated.smi", "-r", "-p", protonationPH)
	if err != nil {
		return Ligand{}, err
	}
	if !strings.Contains(log, "1 molecule converted") || strings.Contains(log, "Failed to kekulize") {
		return Ligand{}, ErrInvalidSMILES
	}
	if _, err := d.runProgram(ctx, OpenBabel, "protonated.smi", "-O", "described.smi", "-d", "--append", "formula atoms rotors"); err != nil {
		return Ligand{}, err
	}
	description, err := d.readFile("described.smi")
	if err != nil {
		return Ligand{}, err
	}
	var ligand Ligand
	if _, err := fmt.Sscan(string(description), &ligand.SMILES, &ligand.Formula, &ligand.HeavyAtomCount, &ligand.RotatableBondCount); err != nil {
		return Ligand{}, fmt.Errorf("parse descriptors %q: %w", description, ErrInvalidSMILES)
	}
	// Open Babel appends one sign to the formula for each unit of charge.
	ligand.Charge = strings.Count(ligand.Formula, "+") - strings.Count(ligand.Formula, "-")
	ligand.Formula = strings.TrimRight(ligand.Formula, "+-")
	return ligand, nil
}

func (l Ligand) checkLimits() error {
	for _, element := range elementPattern.FindAllString(l.Formula, -1) {
		if !slices.Contains(supportedElements, element) {
			return ErrUnsupportedElement
		}
	}
	if l.HeavyAtomCount < 2 || abnormalValencePattern.MatchString(l.SMILES) {
		return ErrInvalidSMILES
	}
	if l.HeavyAtomCount > MaxLigandAtomCount || l.RotatableBondCount > MaxRotatableBondCount {
		return ErrLigandTooLarge
	}
	return nil
}

// generateConformer converts ligand.smi to ligand.pdbqt. For some atom orders Open Babel fails to
// build a molecule's stereocenters, or never returns, so each attempt starts from another atom.
func (d workDirectory) generateConformer(ctx context.Context, atomCount int) error {
	for attempt := range conformerAttemptCount {
		firstAtom := strconv.Itoa(1 + attempt*atomCount/conformerAttemptCount)
		if _, err := d.runProgram(ctx, OpenBabel, "ligand.smi", "-O", "reordered.smi", "-xf", firstAtom); err != nil {
			return err
		}
		attemptCtx, cancel := context.WithTimeout(ctx, conformerTimeout)
		log, err := d.runProgram(attemptCtx, OpenBabel, "reordered.smi", "-O", "ligand.pdbqt", "--gen3d")
		cancel()
		if err == nil && !strings.Contains(log, "Open Babel Error") {
			return nil
		}
		if ctx.Err() != nil {
			return ctx.Err()
		}
	}
	return ErrNoConformer
}
