// Package gor predicts secondary structure from a single sequence by the information-theory
// method of Garnier, Osguthorpe and Robson (J. Mol. Biol. 1978).
package gor

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"math"
	"strings"

	"gonum.org/v1/gonum/floats"
)

// The predicted states.
const (
	Helix  = 'H'
	Strand = 'E'
	Coil   = 'C'
)

const (
	halfWindow = 8
	// outsideChainLetter stands for a window position beyond a terminus.
	outsideChainLetter = '-'
)

// parametersJSON holds log-odds fitted on the DSSP states of 1,400 Protein Data Bank chains.
//
//go:embed parameters.json
var parametersJSON []byte

type modelParameters struct {
	Alphabet    string                           `json:"alphabet"`
	States      string                           `json:"states"`
	LogPrior    [3]float64                       `json:"log_prior"`
	Information [2*halfWindow + 1][21][3]float64 `json:"information"`
}

var model = mustParseParameters()

func mustParseParameters() *modelParameters {
	var parameters modelParameters
	if err := json.Unmarshal(parametersJSON, &parameters); err != nil {
		panic(fmt.Errorf("parse embedded parameters.json: %w", err))
	}
	return &parameters
}

// Prediction has one entry for each residue.
type Prediction struct {
	// States holds Helix, Strand or Coil.
	States             string
	HelixProbabilities []float64
}

// Segment is a run of one state. First and Last are 1-based and inclusive.
type Segment struct {
	State       byte
	First, Last int
}

// PredictStates scores each residue from its 17-residue window. Letters outside the 20 standard
// amino acids contribute nothing.
func PredictStates(sequence string) Prediction {
	padding := strings.Repeat(string(outsideChainLetter), halfWindow)
	padded := padding + sequence + padding
	states := make([]byte, len(sequence))
	var prediction Prediction
	for index := range len(sequence) {
		scores := model.LogPrior
		for offset := range model.Information {
			if letterIndex := strings.IndexByte(model.Alphabet, padded[index+offset]); letterIndex >= 0 {
				floats.Add(scores[:], model.Information[offset][letterIndex][:])
			}
		}
		logTotal := floats.LogSumExp(scores[:])
		states[index] = model.States[floats.MaxIdx(scores[:])]
		prediction.HelixProbabilities = append(prediction.HelixProbabilities, math.Exp(scores[0]-logTotal))
	}
	prediction.States = string(states)
	return prediction
}

// ListSegments returns the helices of at least one turn and the strands of at least 3 residues.
func (p Prediction) ListSegments() []Segment {
	var segments []Segment
	for start := 0; start < len(p.States); {
		state := p.States[start]
		end := len(p.States) - len(strings.TrimLeft(p.States[start:], string(state)))
		if (state == Helix && end-start >= 4) || (state == Strand && end-start >= 3) {
			segments = append(segments, Segment{State: state, First: start + 1, Last: end})
		}
		start = end
	}
	return segments
}
