package main

import (
	"cmp"
	"path/filepath"
	"strconv"
	"strings"

	"foldwell/server/internal/bio/gor"
)

// measureSecondaryStructure adds Q3 over the first chain of each file with HELIX or SHEET records.
func (e *structureEvaluation) measureSecondaryStructure() {
	var correctCount, residueCount float64
	for name, parsed := range e.structures {
		if len(parsed.Chains) == 0 || filepath.Ext(name) != ".pdb" {
			continue
		}
		chain := parsed.Chains[0]
		annotatedStates := readAnnotatedStates(e.contents[name], chain.ID)
		if len(annotatedStates) == 0 {
			continue
		}
		predictedStates := gor.PredictStates(chain.Sequence()).States
		for index, residue := range chain.AminoAcids() {
			residueCount++
			if predictedStates[index] == cmp.Or(annotatedStates[residue.Number], gor.Coil) {
				correctCount++
			}
		}
	}
	if residueCount > 0 {
		e.addMetric("secondary_structure_q3", correctCount/residueCount)
	}
}

// readAnnotatedStates maps residue numbers to states. The wwPDB's HELIX records include one flanking
// residue at each end that DSSP does not count as helix.
func readAnnotatedStates(content []byte, chainID string) map[int]byte {
	states := map[int]byte{}
	fillRange := func(state byte, firstText, lastText string, flankLength int) {
		first, _ := strconv.Atoi(strings.TrimSpace(firstText))
		last, _ := strconv.Atoi(strings.TrimSpace(lastText))
		for number := first + flankLength; number <= last-flankLength; number++ {
			states[number] = state
		}
	}
	for line := range strings.Lines(string(content)) {
		switch {
		case len(line) < 38:
		case line[:6] == "HELIX " && line[19:20] == chainID:
			fillRange(gor.Helix, line[21:25], line[33:37], 1)
		case line[:6] == "SHEET " && line[21:22] == chainID:
			fillRange(gor.Strand, line[22:26], line[33:37], 0)
		}
	}
	return states
}
