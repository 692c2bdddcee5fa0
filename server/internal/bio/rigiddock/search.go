package rigiddock

import (
	"slices"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/bio/structure"
)

const (
	refinementSpacing = 0.4
	siteSpacing       = 0.8
	initialStep       = 1.0
	finalStep         = 0.1
	maxSweepCount     = 60
)

// search holds the state that the workers of one run read. Both proteins are centered on the origin.
type search struct {
	receptor, ligand Partner
	ligandRadius     float64
	spacing          float64
	receptorSpectrum *complexGrid
	receptorField    *field
	ligandField      *field
}

func newSearch(receptor, ligand Partner, ligandRadius, spacing float64) *search {
	s := &search{
		receptor: receptor, ligand: ligand, ligandRadius: ligandRadius, spacing: spacing,
		receptorSpectrum: new(complexGrid),
		receptorField:    newField(receptor.Atoms, refinementSpacing, softPenalty),
		ligandField:      newField(ligand.Atoms, siteSpacing, clashPenalty{}),
	}
	for index := range s.receptorSpectrum {
		s.receptorSpectrum[index].re = s.receptorField.interpolateScore(s.convertToPosition(index)) / gridPointCount
	}
	s.receptorSpectrum.transformForward()
	return s
}

// convertToPosition maps the upper half of each periodic axis to negative coordinates.
func (s *search) convertToPosition(index int) r3.Vec {
	convert := func(step int) float64 { return s.spacing * float64((step+gridSize/2)%gridSize-gridSize/2) }
	return r3.Vec{X: convert(index / planePointCount), Y: convert(index / gridSize), Z: convert(index)}
}

func (s *search) convertToIndex(position r3.Vec) int {
	convert := func(coordinate float64) int { return int(coordinate/s.spacing+gridSize+0.5) % gridSize }
	return (convert(position.X)*gridSize+convert(position.Y))*gridSize + convert(position.Z)
}

// scanTranslations returns the best pose of the ligand for each of two rotations, with a Score of
// 0 if there is none. Convolving the mirrored ligand with the receptor's field scores all
// translations at once. The field is real, so the real and imaginary parts carry one rotation each.
func (s *search) scanTranslations(first, second Motion, grid *complexGrid) (firstPose, secondPose Pose) {
	clear(grid[:])
	for _, atom := range s.ligand.Atoms {
		mirrored := r3.Scale(-1, atom)
		grid[s.convertToIndex(first.Apply(mirrored))].re++
		grid[s.convertToIndex(second.Apply(mirrored))].im++
	}
	grid.transformForward()
	for index := range grid {
		grid[index] = grid[index].multiply(s.receptorSpectrum[index])
	}
	grid.transformInverse()

	for index, scores := range grid {
		if float64(scores.re) > firstPose.Score {
			s.replaceIfAllowed(&firstPose, Pose{Motion: first.addTranslation(s.convertToPosition(index)), Score: float64(scores.re)})
		}
		if float64(scores.im) > secondPose.Score {
			s.replaceIfAllowed(&secondPose, Pose{Motion: second.addTranslation(s.convertToPosition(index)), Score: float64(scores.im)})
		}
	}
	return firstPose, secondPose
}

// replaceIfAllowed stores candidate in best if it touches the known site of each partner.
func (s *search) replaceIfAllowed(best *Pose, candidate Pose) {
	if s.receptorField.touchesSite(s.ligand.Site, candidate.Motion) &&
		s.ligandField.touchesSite(s.receptor.Site, candidate.computeInverse()) {
		*best = candidate
	}
}

func (s *search) scoreMotion(motion Motion) float64 {
	var score float32
	for _, atom := range s.ligand.Atoms {
		score += s.receptorField.interpolateScore(motion.Apply(atom))
	}
	return float64(score)
}

// refinePose runs a compass search over the six rigid-body degrees of freedom. A rotation moves
// the ligand's surface about as far as a translation does.
func (s *search) refinePose(start Motion) Pose {
	best := Pose{Motion: start, Score: s.scoreMotion(start)}
	tryMotion := func(motion Motion) {
		if score := s.scoreMotion(motion); score > best.Score {
			s.replaceIfAllowed(&best, Pose{Motion: motion, Score: score})
		}
	}
	for step, sweep := initialStep, 0; step >= finalStep && sweep < maxSweepCount; sweep++ {
		previousScore := best.Score
		for _, axis := range []r3.Vec{{X: 1}, {X: -1}, {Y: 1}, {Y: -1}, {Z: 1}, {Z: -1}} {
			tryMotion(best.addTranslation(r3.Scale(step, axis)))
			tryMotion(best.addRotation(r3.NewRotation(2*step/max(s.ligandRadius, 1), axis)))
		}
		if best.Score == previousScore {
			step /= 2
		}
	}
	return best
}

// selectPoses keeps the first of each group of similar poses. The soft score ranks well but presses
// the proteins together, so each pose is relaxed under the hard score, and dropped if its clashes
// still outweigh its contacts. This replaces receptorField, and so ends the search.
func (s *search) selectPoses(rankedPoses []Pose) []Pose {
	s.receptorField = newField(s.receptor.Atoms, refinementSpacing, hardPenalty)
	var selected []Pose
	var selectedAtoms [][]r3.Vec
	for _, pose := range rankedPoses {
		relaxed := s.refinePose(pose.Motion)
		atoms := relaxed.ApplyAll(s.ligand.Atoms)
		isDuplicate := slices.ContainsFunc(selectedAtoms, func(other []r3.Vec) bool { return structure.ComputeRMSD(atoms, other) < clusterRMSD })
		if !isDuplicate && relaxed.Score > 0 {
			selected, selectedAtoms = append(selected, Pose{Motion: relaxed.Motion, Score: pose.Score}), append(selectedAtoms, atoms)
		}
		if len(selected) == maxPoseCount {
			break
		}
	}
	return selected
}
