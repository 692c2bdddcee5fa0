package programs

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/bio/structure"
)

// ligandResidueName names a docked ligand in its pose.
const ligandResidueName = "LIG"

const (
	// vinaCutoff is the range of Vina's scoring function, in Å.
	vinaCutoff = 8
	// atomEvaluationBudget caps each Monte Carlo run. Without a cap, a drug-sized ligand takes minutes.
	atomEvaluationBudget = 2_000_000
	maxEvaluationCount   = 100_000
	// atomTypeColumn is the 0-based column of the AutoDock atom type in a PDBQT record.
	atomTypeColumn = 77
)

const vinaConfigFormat = `receptor = receptor.pdbqt
ligand = ligand.pdbqt
out = poses.pdbqt
center_x = %.3f
center_y = %.3f
center_z = %.3f
size_x = %[4]d
size_y = %[4]d
size_z = %[4]d
max_evals = %d
cpu = %d
exhaustiveness = 8
num_modes = 5
seed = 1
`

// LigandPose is a docked conformation with its Vina score in kcal/mol. Lower is better.
type LigandPose struct {
	Score  float64
	Ligand structure.Residue
}

// BoxEdge returns the edge of the cubic search box for the ligand, 20 to 25 Å.
func (l Ligand) BoxEdge() int {
	return min(25, max(20, 16+l.HeavyAtomCount/4))
}

// DockLigand docks a flexible ligand into the rigid receptor within a box around center, and
// returns up to five poses, best first.
func DockLigand(ctx context.Context, receptor []structure.Chain, ligand Ligand, center r3.Vec) ([]LigandPose, error) {
	receptorPDB, err := structure.FormatPDB(cropReceptor(receptor, center, float64(ligand.BoxEdge())/2+vinaCutoff))
	if err != nil {
		return nil, err
	}
	evaluationCount := min(maxEvaluationCount, atomEvaluationBudget/ligand.HeavyAtomCount)
	inputFiles := map[string][]byte{
		"receptor.pdb": receptorPDB,
		"ligand.smi":   []byte(ligand.SMILES + "\n"),
		"vina.conf":    fmt.Appendf(nil, vinaConfigFormat, center.X, center.Y, center.Z, ligand.BoxEdge(), evaluationCount, JobThreadCount),
	}
	return runInTemporaryDirectory(inputFiles, func(directory workDirectory) ([]LigandPose, error) {
		if err := directory.generateConformer(ctx, ligand.HeavyAtomCount); err != nil {
			return nil, err
		}
		if _, err := directory.runProgram(ctx, OpenBabel, "receptor.pdb", "-O", "receptor.pdbqt", "-xr", "-p", protonationPH); err != nil {
			return nil, err
		}
		if _, err := directory.runProgram(ctx, Vina, "--config", "vina.conf"); err != nil {
			return nil, err
		}
		poses, err := directory.readFile("poses.pdbqt")
		if err != nil {
			return nil, err
		}
		return parsePoses(string(poses))
	})
}

// cropReceptor keeps the residues that reach into a cube around center. The others cannot affect a
// score, and Open Babel's time grows faster than the atom count.
func cropReceptor(chains []structure.Chain, center r3.Vec, halfEdge float64) *structure.Structure {
	isInside := func(atom structure.Atom) bool {
		offset := r3.Sub(atom.Position, center)
		return max(math.Abs(offset.X), math.Abs(offset.Y), math.Abs(offset.Z)) <= halfEdge
	}
	var cropped structure.Structure
	for _, chain := range chains {
		chain.Residues = slices.DeleteFunc(slices.Clone(chain.Residues), func(residue structure.Residue) bool {
			return !slices.ContainsFunc(residue.Atoms, isInside)
		})
		if len(chain.Residues) > 0 {
			cropped.Chains = append(cropped.Chains, chain)
		}
	}
	return &cropped
}

func parsePoses(pdbqt string) ([]LigandPose, error) {
	var poses []LigandPose
	for _, model := range strings.Split(pdbqt, "REMARK VINA RESULT:")[1:] {
		pose, err := parsePose(model)
		if err != nil {
			return nil, fmt.Errorf("parse pose %d: %w", len(poses)+1, err)
		}
		poses = append(poses, pose)
	}
	return poses, nil
}

// parsePose names the atoms itself, because Open Babel's names are not unique.
func parsePose(model string) (LigandPose, error) {
	pose := LigandPose{Ligand: structure.Residue{Name: ligandResidueName, Number: 1}}
	if _, err := fmt.Sscan(model, &pose.Score); err != nil {
		return pose, err
	}
	for line := range strings.Lines(model) {
		if !strings.HasPrefix(line, "ATOM") && !strings.HasPrefix(line, "HETATM") || len(line) <= atomTypeColumn {
			continue
		}
		// A is aromatic carbon. As a suffix, A marks a hydrogen-bond acceptor and D a donor.
		element := cmp.Or(strings.ToUpper(strings.TrimRight(strings.TrimSpace(line[atomTypeColumn:]), "AD")), "C")
		atom := structure.Atom{Name: element + strconv.Itoa(len(pose.Ligand.Atoms)+1), Element: element}
		coordinates := line[30:38] + " " + line[38:46] + " " + line[46:54]
		if _, err := fmt.Sscan(coordinates, &atom.Position.X, &atom.Position.Y, &atom.Position.Z); err != nil {
			return pose, err
		}
		if element != "H" {
			pose.Ligand.Atoms = append(pose.Ligand.Atoms, atom)
		}
	}
	return pose, nil
}
