package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"math"
	"path/filepath"
	"slices"
	"syscall"
	"time"

	"foldwell/server/internal/bio/affinity"
	"foldwell/server/internal/bio/pocket"
	"foldwell/server/internal/bio/structure"
)

// truePocketDistance is the customary limit from a pocket's center to the nearest ligand atom, in Å.
const truePocketDistance = 4

var ligandNamesByEntry = map[string]string{
	"3ptb": "BEN", "1stp": "BTN", "1iep": "STI", "1aku": "FMN", "1bju": "GP6", "1vsn": "NFT", "3o5r": "FK5",
}

// structureEvaluation holds the files that expected.json lists, and collects metrics.
// A measurement whose file or program is absent is left out.
type structureEvaluation struct {
	contents   map[string][]byte
	structures map[string]*structure.Structure
	metrics    []metric
}

func evaluateStructures(ctx context.Context, directory string) ([]metric, error) {
	e := structureEvaluation{contents: map[string][]byte{}, structures: map[string]*structure.Structure{}}
	if err := e.readStructures(directory); err != nil {
		return nil, err
	}
	e.measureAffinity()
	e.measureSecondaryStructure()
	for _, measure := range []func(context.Context) error{
		e.measurePockets, e.measureCoiledCoils, e.measureHomologyModel, e.measureLigandDocking, e.measureProteinDocking,
	} {
		if err := measure(ctx); err != nil {
			return nil, err
		}
	}
	return e.metrics, nil
}

func (e *structureEvaluation) addMetric(name string, value float64) {
	e.metrics = append(e.metrics, metric{name, value})
}

// startTimer returns a function that adds the elapsed time and CPU time, child processes included.
func (e *structureEvaluation) startTimer(name string) (stopTimer func()) {
	startTime, startCPUTime := time.Now(), measureCPUTime()
	return func() {
		e.addMetric(name+"_seconds", time.Since(startTime).Seconds())
		e.addMetric(name+"_cpu_seconds", (measureCPUTime() - startCPUTime).Seconds())
	}
}

func measureCPUTime() time.Duration {
	var total time.Duration
	for _, target := range []int{syscall.RUSAGE_SELF, syscall.RUSAGE_CHILDREN} {
		var usage syscall.Rusage
		if syscall.Getrusage(target, &usage) == nil {
			total += time.Duration(usage.Utime.Nano() + usage.Stime.Nano())
		}
	}
	return total
}

// findChain returns a chain of the PDB file of entry, or one without residues.
func (e *structureEvaluation) findChain(entry, chainID string) structure.Chain {
	var chain structure.Chain
	if parsed := e.structures[entry+".pdb"]; parsed != nil {
		chain, _ = parsed.FindChain(chainID)
	}
	return chain
}

func (e *structureEvaluation) readStructures(directory string) error {
	content, err := readDataFile(filepath.Join(directory, "expected.json"))
	if err != nil {
		return err
	}
	var expected struct {
		Files []struct {
			Name   string
			Chains map[string]string
		}
	}
	if err := json.Unmarshal(content, &expected); err != nil {
		return fmt.Errorf("parse expected.json: %w", err)
	}
	matchCount := 0.0
	for _, file := range expected.Files {
		if e.contents[file.Name], err = readDataFile(filepath.Join(directory, file.Name)); err != nil {
			return err
		}
		if e.structures[file.Name], err = structure.Read(bytes.NewReader(e.contents[file.Name]), math.MaxInt); err != nil {
			return fmt.Errorf("read %s: %w", file.Name, err)
		}
		sequences := map[string]string{}
		for _, chain := range e.structures[file.Name].Chains {
			sequences[chain.ID] = chain.Sequence()
		}
		if maps.Equal(sequences, file.Chains) {
			matchCount++
		}
	}
	e.addMetric("structure_file_count", float64(len(expected.Files)))
	e.addMetric("structure_files_with_expected_chains", matchCount)
	return nil
}

// measurePockets adds the rank of the pocket that holds the ligand, or 0 if none does.
func (e *structureEvaluation) measurePockets(context.Context) error {
	for _, entry := range slices.Sorted(maps.Keys(ligandNamesByEntry)) {
		parsed := e.structures[entry+".pdb"]
		if parsed == nil {
			continue
		}
		stopTimer := e.startTimer("pocket_" + entry)
		pockets, err := pocket.FindPockets(structure.ListPositions(structure.ListResidues(parsed.Chains)...))
		if err != nil {
			return err
		}
		stopTimer()
		ligandIndex := structure.NewNeighborIndex(structure.ListPositions(filterLigands(parsed, ligandNamesByEntry[entry])...), truePocketDistance)
		index := slices.IndexFunc(pockets, func(p pocket.Pocket) bool { return ligandIndex.HasNeighbor(structure.ComputeCentroid(p.Points)) })
		e.addMetric("pocket_"+entry+"_rank", float64(index+1))
	}
	return nil
}

func filterLigands(parsed *structure.Structure, name string) []structure.Residue {
	return slices.DeleteFunc(slices.Clone(parsed.Ligands), func(ligand structure.Residue) bool { return ligand.Name != name })
}

func (e *structureEvaluation) measureAffinity() {
	if contact, isFound := affinity.AnalyzeInterface(e.findChain("2oob", "A").Residues, e.findChain("2oob", "B").Residues); isFound {
		e.addMetric("affinity_2oob_kcal_per_mol", contact.FreeEnergy)
	}
}
