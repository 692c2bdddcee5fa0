package main

import (
	"context"
	"math"
	"slices"

	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/spatial/r3"
	"gonum.org/v1/gonum/stat/combin"

	"foldwell/server/internal/bio/align"
	"foldwell/server/internal/bio/coiledcoil"
	"foldwell/server/internal/bio/structure"
	"foldwell/server/internal/programs"
)

// measureCoiledCoils adds the Cα RMSD to each crystal structure, whose heptads start at residue 2.
// The order of the chains around the axis is unknown, so it takes the best order.
func (e *structureEvaluation) measureCoiledCoils(context.Context) error {
	const resolvedLength = 27
	for _, entry := range []string{"4dzm", "4dzl", "3r4a"} {
		parsed := e.structures[entry+".pdb"]
		if parsed == nil {
			continue
		}
		backbone, err := coiledcoil.GenerateBackbone(len(parsed.Chains), resolvedLength)
		if err != nil {
			return err
		}
		bestRMSD := math.Inf(1)
		for _, order := range combin.Permutations(len(parsed.Chains), len(parsed.Chains)) {
			var observed []structure.Residue
			for _, chainIndex := range order {
				for _, residue := range parsed.Chains[chainIndex].Residues {
					if residue.Number >= 2 && residue.Number < 2+resolvedLength {
						observed = append(observed, residue)
					}
				}
			}
			bestRMSD = min(bestRMSD, computeFittedRMSD(observed, structure.ListResidues(backbone.Chains)))
		}
		e.addMetric("coiled_coil_"+entry+"_rmsd", bestRMSD)
	}
	return nil
}

// measureHomologyModel models trypsin on chymotrypsinogen and adds the Cα RMSD to its crystal structure.
func (e *structureEvaluation) measureHomologyModel(ctx context.Context) error {
	target, template := e.findChain("3ptb", "A"), e.findChain("1cgi_r_b", "E")
	if len(target.Residues) == 0 || len(template.Residues) == 0 || !programs.ProMod3.IsInstalled() {
		return nil
	}
	stopTimer := e.startTimer("homology_model")
	template = programs.PrepareTemplates([]structure.Chain{template})[0]
	alignment := align.AlignLocal(target.Sequence(), template.Sequence())
	model, err := programs.BuildHomologyModel(ctx, alignment, template)
	if err != nil {
		return err
	}
	stopTimer()
	var observed []structure.Residue
	for _, residue := range model.Residues {
		observed = append(observed, target.Residues[residue.Number-1])
	}
	e.addMetric("homology_model_identity", alignment.Identity())
	e.addMetric("homology_model_coverage", float64(len(observed))/float64(len(target.Residues)))
	e.addMetric("homology_model_rmsd", computeFittedRMSD(observed, model.Residues))
	return nil
}

// computeFittedRMSD returns the Cα RMSD after the best superposition (Kabsch, Acta Cryst. 1976).
func computeFittedRMSD(first, second []structure.Residue) float64 {
	a, b := buildCenteredMatrix(first), buildCenteredMatrix(second)
	var covariance mat.Dense
	covariance.Mul(a.T(), b)
	var decomposition mat.SVD
	decomposition.Factorize(&covariance, mat.SVDNone)
	values := decomposition.Values(nil)
	// The sign excludes a reflection.
	overlap := values[0] + values[1] + math.Copysign(values[2], mat.Det(&covariance))
	normA, normB := mat.Norm(a, 2), mat.Norm(b, 2)
	return math.Sqrt(max(0, normA*normA+normB*normB-2*overlap) / float64(len(first)))
}

func buildCenteredMatrix(residues []structure.Residue) *mat.Dense {
	positions := slices.Concat(structure.Chain{Residues: residues}.Traces()...)
	centroid := structure.ComputeCentroid(positions)
	matrix := mat.NewDense(len(positions), 3, nil)
	for index, position := range positions {
		offset := r3.Sub(position, centroid)
		matrix.SetRow(index, []float64{offset.X, offset.Y, offset.Z})
	}
	return matrix
}
