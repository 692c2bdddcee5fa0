// Package homology finds the homologs of a protein in an in-memory sequence database, and estimates
// a property of the protein from their measurements.
package homology

import "foldwell/server/internal/bio/protein"

// shardResidueCount is the size of the unit of parallel work and of cancellation.
const shardResidueCount = 1 << 20

// Database holds sequences at one byte a residue. The zero value is empty. Searches may run
// concurrently once the last sequence is added.
type Database struct {
	shards       []*shard
	residueCount int
}

type shard struct {
	// residues concatenates the sequences. The one with ids[n] ends at endOffsets[n].
	residues   []uint8
	endOffsets []int32
	ids        []string
}

// AddSequence stores sequence under id.
func (d *Database) AddSequence(id, sequence string) {
	if len(d.shards) == 0 || len(d.shards[len(d.shards)-1].residues)+len(sequence) > shardResidueCount {
		d.shards = append(d.shards, &shard{residues: make([]uint8, 0, shardResidueCount)})
	}
	lastShard := d.shards[len(d.shards)-1]
	lastShard.residues = append(lastShard.residues, protein.Encode(sequence)...)
	lastShard.endOffsets = append(lastShard.endOffsets, int32(len(lastShard.residues)))
	lastShard.ids = append(lastShard.ids, id)
	d.residueCount += len(sequence)
}
