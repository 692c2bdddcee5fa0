// Package rigiddock docks two rigid proteins by shape complementarity, scanning translations with
// the fast Fourier transform (Katchalski-Katzir et al., PNAS 1992). The score counts atomic
// contacts less clashes. It has no electrostatics or desolvation, and it is not an energy.
package rigiddock

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"slices"
	"sync"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/bio/structure"
)

// MaxSpan is the largest sum of the larger protein's extent and the smaller one's diameter, in Å.
const MaxSpan = maxSpacing*gridSize - cutoffDistance

const (
	minSpacing = 1.2
	maxSpacing = 1.7
	// maxRotationCount samples orientations about 15° apart. A ligand whose radius is below
	// fullSamplingRadius needs fewer rotations for the same displacement of its atoms.
	maxRotationCount   = 2000
	minRotationCount   = 100
	fullSamplingRadius = 15

	maxRefinedCount = 300
	clusterRMSD     = 5
	maxPoseCount    = 10
)

// ErrTooLarge reports partners whose span exceeds MaxSpan.
var ErrTooLarge = errors.New("partners do not fit the docking grid")

// Partner is one of the two proteins.
type Partner struct {
	// Atoms must not be empty.
	Atoms []r3.Vec
	// Site has one position for each known interface residue. A pose must touch half of them.
	Site []r3.Vec
}

// Pose moves the ligand from its input coordinates to the receptor, which stays fixed.
type Pose struct {
	Motion
	Score float64
}

// MeasureSpan returns the length that the grid must cover, to compare with MaxSpan.
func MeasureSpan(receptor, ligand Partner) float64 {
	if len(ligand.Atoms) > len(receptor.Atoms) {
		receptor, ligand = ligand, receptor
	}
	extent := structure.ComputeBounds(receptor.Atoms).Size()
	return max(extent.X, extent.Y, extent.Z) + 2*measureRadius(ligand.Atoms)
}

func measureRadius(atoms []r3.Vec) float64 {
	centroid := structure.ComputeCentroid(atoms)
	var radius float64
	for _, atom := range atoms {
		radius = max(radius, structure.MeasureDistance(atom, centroid))
	}
	return radius
}

// DockProteins returns up to 10 distinct poses of ligand on receptor, best first.
// The result does not depend on workerCount.
func DockProteins(ctx context.Context, receptor, ligand Partner, workerCount int) ([]Pose, error) {
	if len(ligand.Atoms) <= len(receptor.Atoms) {
		return searchPoses(ctx, receptor, ligand, workerCount)
	}
	// A step in rotation displaces the atoms of the smaller protein less, so the search moves that one.
	poses, err := searchPoses(ctx, ligand, receptor, workerCount)
	for index := range poses {
		poses[index].Motion = poses[index].computeInverse()
	}
	return poses, err
}

func searchPoses(ctx context.Context, receptor, ligand Partner, workerCount int) ([]Pose, error) {
	span := MeasureSpan(receptor, ligand)
	if span > MaxSpan {
		return nil, fmt.Errorf("span %.0f Å exceeds %.0f Å: %w", span, MaxSpan, ErrTooLarge)
	}
	receptorCenter, ligandCenter := structure.ComputeBounds(receptor.Atoms).Center(), structure.ComputeCentroid(ligand.Atoms)
	s := newSearch(centerPartner(receptor, receptorCenter), centerPartner(ligand, ligandCenter),
		measureRadius(ligand.Atoms), max(minSpacing, (span+cutoffDistance)/gridSize))

	rotationCount := int(maxRotationCount * math.Pow(min(1, s.ligandRadius/fullSamplingRadius), 3))
	pairCount := max(minRotationCount, rotationCount) / 2
	poses := make([]Pose, 2*pairCount)
	grids := make([]complexGrid, workerCount)
	runInParallel(ctx, pairCount, workerCount, func(index, workerIndex int) {
		first := identityMotion.addRotation(generateRotation(2*index, len(poses)))
		second := identityMotion.addRotation(generateRotation(2*index+1, len(poses)))
		poses[2*index], poses[2*index+1] = s.scanTranslations(first, second, &grids[workerIndex])
	})
	poses = rankPoses(poses)
	poses = poses[:min(len(poses), maxRefinedCount)]
	runInParallel(ctx, len(poses), workerCount, func(index, _ int) {
		poses[index] = s.refinePose(poses[index].Motion)
	})
	if err := ctx.Err(); err != nil {
		return nil, fmt.Errorf("dock proteins: %w", err)
	}

	poses = s.selectPoses(rankPoses(poses))
	for index := range poses {
		poses[index].translation = r3.Add(receptorCenter, poses[index].Apply(r3.Scale(-1, ligandCenter)))
	}
	return poses, nil
}

func centerPartner(partner Partner, center r3.Vec) Partner {
	motion := identityMotion.addTranslation(r3.Scale(-1, center))
	return Partner{Atoms: motion.ApplyAll(partner.Atoms), Site: motion.ApplyAll(partner.Site)}
}

// runInParallel calls runTask for each index below taskCount, until ctx ends.
func runInParallel(ctx context.Context, taskCount, workerCount int, runTask func(index, workerIndex int)) {
	var workers sync.WaitGroup
	for workerIndex := range workerCount {
		workers.Go(func() {
			for index := workerIndex; index < taskCount && ctx.Err() == nil; index += workerCount {
				runTask(index, workerIndex)
			}
		})
	}
	workers.Wait()
}

// rankPoses sorts poses by descending score, without those that lack a net contact.
func rankPoses(poses []Pose) []Pose {
	poses = slices.DeleteFunc(poses, func(pose Pose) bool { return pose.Score < 1 })
	slices.SortStableFunc(poses, func(a, b Pose) int { return cmp.Compare(b.Score, a.Score) })
	return poses
}
