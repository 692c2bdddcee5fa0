// Package pocket finds cavities that a ligand could occupy, by the geometric test of LIGSITE
// (Hendlich, Rippmann and Barnickel, J. Mol. Graph. Model. 1997): a solvent grid point belongs to
// a pocket when protein lies on both sides of it along most directions.
package pocket

import (
	"errors"
	"fmt"
	"math"
	"slices"

	"gonum.org/v1/gonum/spatial/r3"

	"foldwell/server/internal/bio/structure"
)

// The grid spacing is 1 Å, so lengths are also point counts.
const (
	// exclusionRadius is the closest that a ligand atom's center comes to a protein atom's.
	exclusionRadius      = 3
	scanDistance         = 10
	minEnclosedAxisCount = 6
	minPointCount        = 15
	maxGridPointCount    = 30_000_000
)

// ErrTooLarge reports atoms whose bounding box needs more than maxGridPointCount points.
var ErrTooLarge = errors.New("structure is too large for the pocket grid")

// scanAxes are the edges and body diagonals of a cube.
var scanAxes = [][3]int{{1, 0, 0}, {0, 1, 0}, {0, 0, 1}, {1, 1, 1}, {1, 1, -1}, {1, -1, 1}, {-1, 1, 1}}

// Pocket is a connected set of enclosed grid points.
type Pocket struct {
	Points []r3.Vec
}

// Volume returns the space that is open to the center of a ligand atom, in Å³.
func (p Pocket) Volume() int {
	return len(p.Points)
}

type pointState uint8

const (
	stateSolvent pointState = iota
	stateProtein
	stateEnclosed
)

// grid has a margin of scanDistance on each side, so that no scan leaves it.
type grid struct {
	origin r3.Vec
	size   [3]int
	states []pointState
}

// FindPockets returns the pockets between atoms, largest first. atoms must not be empty.
func FindPockets(atoms []r3.Vec) ([]Pocket, error) {
	bounds := structure.ComputeBounds(atoms)
	margin := r3.Vec{X: scanDistance, Y: scanDistance, Z: scanDistance}
	extent := r3.Add(bounds.Size(), r3.Scale(2, margin))
	size := [3]int{int(extent.X) + 2, int(extent.Y) + 2, int(extent.Z) + 2}
	if size[0]*size[1]*size[2] > maxGridPointCount {
		return nil, fmt.Errorf("grid size %v: %w", size, ErrTooLarge)
	}
	g := grid{origin: r3.Sub(bounds.Min, margin), size: size, states: make([]pointState, size[0]*size[1]*size[2])}
	for _, atom := range atoms {
		g.markProtein(r3.Sub(atom, g.origin))
	}
	g.markEnclosed()

	var pockets []Pocket
	for index := range g.states {
		if g.states[index] != stateEnclosed {
			continue
		}
		if points := g.extractCluster(index); len(points) >= minPointCount {
			pockets = append(pockets, Pocket{Points: points})
		}
	}
	slices.SortStableFunc(pockets, func(a, b Pocket) int { return b.Volume() - a.Volume() })
	return pockets, nil
}

func (g *grid) computeIndex(x, y, z int) int {
	return (x*g.size[1]+y)*g.size[2] + z
}

func (g *grid) markProtein(atom r3.Vec) {
	for x := int(atom.X) - exclusionRadius; x <= int(atom.X)+exclusionRadius; x++ {
		for y := int(atom.Y) - exclusionRadius; y <= int(atom.Y)+exclusionRadius; y++ {
			for z := int(atom.Z) - exclusionRadius; z <= int(atom.Z)+exclusionRadius; z++ {
				point := r3.Vec{X: float64(x), Y: float64(y), Z: float64(z)}
				if r3.Norm2(r3.Sub(point, atom)) < exclusionRadius*exclusionRadius {
					g.states[g.computeIndex(x, y, z)] = stateProtein
				}
			}
		}
	}
}

type scanLine struct{ stride, stepCount int }

func (g *grid) markEnclosed() {
	lines := make([]scanLine, len(scanAxes))
	for index, axis := range scanAxes {
		stepLength := math.Sqrt(float64(axis[0]*axis[0] + axis[1]*axis[1] + axis[2]*axis[2]))
		lines[index] = scanLine{g.computeIndex(axis[0], axis[1], axis[2]), int(scanDistance / stepLength)}
	}
	for x := scanDistance; x < g.size[0]-scanDistance; x++ {
		for y := scanDistance; y < g.size[1]-scanDistance; y++ {
			for z := scanDistance; z < g.size[2]-scanDistance; z++ {
				if index := g.computeIndex(x, y, z); g.states[index] == stateSolvent && g.isEnclosed(index, lines) {
					g.states[index] = stateEnclosed
				}
			}
		}
	}
}

func (g *grid) isEnclosed(index int, lines []scanLine) bool {
	enclosedAxisCount := len(lines)
	for _, line := range lines {
		if g.reachesProtein(index, line.stride, line.stepCount) && g.reachesProtein(index, -line.stride, line.stepCount) {
			continue
		}
		if enclosedAxisCount--; enclosedAxisCount < minEnclosedAxisCount {
			return false
		}
	}
	return true
}

func (g *grid) reachesProtein(index, stride, stepCount int) bool {
	for step := 1; step <= stepCount; step++ {
		if g.states[index+step*stride] == stateProtein {
			return true
		}
	}
	return false
}

// extractCluster removes and returns the enclosed points that connect to seedIndex by faces.
func (g *grid) extractCluster(seedIndex int) []r3.Vec {
	xStride, yStride := g.computeIndex(1, 0, 0), g.computeIndex(0, 1, 0)
	var points []r3.Vec
	g.states[seedIndex] = stateSolvent
	for queue := []int{seedIndex}; len(queue) > 0; queue = queue[1:] {
		index := queue[0]
		offset := r3.Vec{X: float64(index / xStride), Y: float64(index % xStride / yStride), Z: float64(index % yStride)}
		points = append(points, r3.Add(g.origin, offset))
		for _, stride := range []int{1, -1, yStride, -yStride, xStride, -xStride} {
			if g.states[index+stride] == stateEnclosed {
				g.states[index+stride] = stateSolvent
				queue = append(queue, index+stride)
			}
		}
	}
	return points
}
