package structure

import (
	"iter"
	"math"

	"gonum.org/v1/gonum/spatial/r3"
)

// MeasureDistance returns the Euclidean distance between two positions.
func MeasureDistance(first, second r3.Vec) float64 {
	return math.Sqrt(r3.Norm2(r3.Sub(first, second)))
}

// ComputeCentroid returns the mean of positions, which must not be empty.
func ComputeCentroid(positions []r3.Vec) r3.Vec {
	var sum r3.Vec
	for _, position := range positions {
		sum = r3.Add(sum, position)
	}
	return r3.Scale(1/float64(len(positions)), sum)
}

// ComputeBounds returns the axis-aligned bounding box of positions, which must not be empty.
func ComputeBounds(positions []r3.Vec) r3.Box {
	low, high := positions[0], positions[0]
	for _, position := range positions {
		low = r3.Vec{X: min(low.X, position.X), Y: min(low.Y, position.Y), Z: min(low.Z, position.Z)}
		high = r3.Vec{X: max(high.X, position.X), Y: max(high.Y, position.Y), Z: max(high.Z, position.Z)}
	}
	return r3.Box{Min: low, Max: high}
}

// ComputeRMSD returns the root-mean-square deviation of paired positions, without superposition.
func ComputeRMSD(first, second []r3.Vec) float64 {
	var sum float64
	for index, position := range first {
		sum += r3.Norm2(r3.Sub(position, second[index]))
	}
	return math.Sqrt(sum / float64(len(first)))
}

// NeighborIndex is a cell list that finds the positions within a fixed radius of a point.
type NeighborIndex struct {
	positions []r3.Vec
	radius    float64
	cells     map[[3]int32][]int
}

// NewNeighborIndex indexes positions for searches within radius.
func NewNeighborIndex(positions []r3.Vec, radius float64) *NeighborIndex {
	index := &NeighborIndex{positions: positions, radius: radius, cells: map[[3]int32][]int{}}
	for positionIndex, position := range positions {
		cell := index.locateCell(position)
		index.cells[cell] = append(index.cells[cell], positionIndex)
	}
	return index
}

// FindNeighbors yields the index of each position within the radius of center.
func (n *NeighborIndex) FindNeighbors(center r3.Vec) iter.Seq[int] {
	return func(yield func(int) bool) {
		origin := n.locateCell(center)
		for offset := range int32(27) {
			cell := [3]int32{origin[0] + offset/9 - 1, origin[1] + offset/3%3 - 1, origin[2] + offset%3 - 1}
			for _, index := range n.cells[cell] {
				if r3.Norm2(r3.Sub(n.positions[index], center)) <= n.radius*n.radius && !yield(index) {
					return
				}
			}
		}
	}
}

// HasNeighbor reports whether any position lies within the radius of center.
func (n *NeighborIndex) HasNeighbor(center r3.Vec) bool {
	for range n.FindNeighbors(center) {
		return true
	}
	return false
}

func (n *NeighborIndex) locateCell(position r3.Vec) [3]int32 {
	return [3]int32{
		int32(math.Floor(position.X / n.radius)),
		int32(math.Floor(position.Y / n.radius)),
		int32(math.Floor(position.Z / n.radius)),
	}
}
