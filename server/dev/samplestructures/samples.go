// Package samplestructures holds the structure files of the development drive and of the tests.
// README.md credits their sources.
package samplestructures

import (
	"bytes"
	"compress/gzip"
	"embed"
	"io"
	"math"

	"foldwell/server/internal/bio/structure"
)

// Sample is the file name of a sample structure.
type Sample string

// The sample structures.
const (
	Trypsin     Sample = "trypsin.pdb"
	BPTI        Sample = "bpti.pdb"
	HIVProtease Sample = "hiv-protease.pdb"
)

//go:embed *.pdb.gz
var compressedFiles embed.FS

// MustRead returns the content of the PDB file.
func (s Sample) MustRead() []byte {
	compressed := requireValue(compressedFiles.ReadFile(string(s) + ".gz"))
	return requireValue(io.ReadAll(requireValue(gzip.NewReader(bytes.NewReader(compressed)))))
}

// MustParse returns the parsed structure.
func (s Sample) MustParse() *structure.Structure {
	return requireValue(structure.Read(bytes.NewReader(s.MustRead()), math.MaxInt))
}

// requireValue panics on err, since the embedded files are valid.
func requireValue[Value any](value Value, err error) Value {
	if err != nil {
		panic(err)
	}
	return value
}
