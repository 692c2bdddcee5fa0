package tools

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"

	"gonum.org/v1/gonum/floats/scalar"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

const conservedPercent = 80

// ErrNoMutablePosition reports a sequence whose positions are all locked.
var ErrNoMutablePosition = apperror.New(apperror.KindInvalid, "no_mutable_position")

type rankMutationsInput struct {
	Sequence        string        `json:"sequence" jsonschema:"Sequence reference"`
	Goal            mutation.Goal `json:"goal" enum:"stability,activity,solubility"`
	AlignmentFileID string        `json:"alignmentFileId,omitempty" jsonschema:"Aligned FASTA or a3m file whose first row is the protein. Default: the catalog's homologs"`
	KeptPositions   []int         `json:"keptPositions,omitempty" jsonschema:"Positions, from 1, that the user wants unchanged"`
	Count           int           `json:"count,omitempty" jsonschema:"Default: 8" minimum:"1" maximum:"25"`
}

// MutationRanking is the output of rank_mutations.
type MutationRanking struct {
	Goal         mutation.Goal    `json:"goal"`
	Confidence   api.Confidence   `json:"confidence"`
	HomologCount int              `json:"homologCount"`
	Mutations    []RankedMutation `json:"mutations"`
	// VariantLabel refers to the sequence with the best mutation.
	VariantLabel string `json:"variantSequence"`
}

// RankedMutation is a suggested substitution with the share of homologs that have it.
type RankedMutation struct {
	Mutation       string  `json:"mutation"`
	HomologPercent int     `json:"homologPercent"`
	Score          float64 `json:"score"`
}

func newRankMutationsTool() Tool {
	return Define(Definition[rankMutationsInput]{
		Name: "rank_mutations",
		Description: "Suggests point mutations for stability, activity or solubility from the residues that homologs " +
			"prefer, sparing annotated sites. It finds the homologs itself. A high score means tolerated, not a proven gain.",
		Run: rankMutations,
	})
}

func rankMutations(ctx context.Context, call *Call, input rankMutationsInput) (Result, error) {
	sequence, err := call.resolveProteinWithin(ctx, input.Sequence, predictionLimits)
	if err != nil {
		return Result{}, err
	}
	goalName := call.Translate("tools.rank_mutations.goals."+string(input.Goal), nil)
	call.addInputRows(propertyRow{"goal", goalName}, propertyRow{"kept_positions", joinNumbers(input.KeptPositions)})
	profile, err := buildProfile(ctx, call, sequence, input.AlignmentFileID)
	if err != nil {
		return Result{}, err
	}
	candidates := profile.RankSubstitutions(input.Goal, slices.Concat(profile.LockedPositions, input.KeptPositions))
	suggestions := mutation.SelectSuggestions(candidates, cmp.Or(input.Count, tableRowCount))
	if len(suggestions) == 0 {
		return Result{}, ErrNoMutablePosition
	}
	fileBlock, err := call.saveRanking(ctx, sequence.Name+" "+goalName, formatCandidateRows(call, input.Goal, candidates))
	if err != nil {
		return Result{}, err
	}
	variantSequence, variantBlock := call.labelVariant(sequence, mutation.Variant{suggestions[0].Substitution})
	ranking := MutationRanking{
		Goal:         input.Goal,
		Confidence:   api.ConfidenceLow,
		HomologCount: profile.HomologCount(),
		VariantLabel: variantSequence.Label,
	}
	if profile.IsReliable() && input.Goal != mutation.GoalSolubility {
		ranking.Confidence = api.ConfidenceMedium
	}
	rows, singleMutants := make([][]string, len(suggestions)), make([]mutation.Variant, len(suggestions))
	for index, suggestion := range suggestions {
		ranked := RankedMutation{suggestion.String(), convertToPercent(suggestion.HomologFrequency), scalar.Round(suggestion.Score, 2)}
		singleMutants[index] = mutation.Variant{suggestion.Substitution}
		ranking.Mutations = append(ranking.Mutations, ranked)
		rows[index] = []string{ranked.Mutation, formatPercent(ranked.HomologPercent), formatSignedDecimal(ranked.Score, 2)}
	}
	table := blocks.NewTable("", call.translateLabels("mutation", "homologs", getScoreLabelName(input.Goal)), rows)
	note := call.newProfileNote(sequence, profile, singleMutants)
	result := Result{
		Summary:    call.Translate("tools.rank_mutations.summary", locale.Data{"Best": suggestions[0].String(), "Count": ranking.HomologCount}),
		Method:     call.Translate("tools.rank_mutations.method", nil) + call.Translate("tools.rank_mutations.limits."+string(input.Goal), nil),
		Confidence: ranking.Confidence,
		Blocks:     slices.Concat([]api.Block{table, note}, buildConservationChart(call, profile), []api.Block{variantBlock, fileBlock}),
		Data:       ranking,
	}
	return call.addVariantSteps(result, variantSequence), nil
}

// buildConservationChart returns no block for a profile with too few homologs to show conservation.
func buildConservationChart(call *Call, profile sequenceProfile) []api.Block {
	if !profile.IsReliable() {
		return nil
	}
	return []api.Block{blocks.NewChart(api.ChartContent{
		Title:     call.translateLabel("conservation"),
		XLabel:    call.translateLabel("residue"),
		XStart:    1,
		Values:    profile.ComputeConservation(),
		Threshold: &api.ChartThreshold{Value: conservedPercent, Label: formatPercent(conservedPercent)},
	})}
}

func getScoreLabelName(goal mutation.Goal) string {
	if goal == mutation.GoalStability {
		return "stability_score"
	}
	return "tolerance"
}

func formatCandidateRows(call *Call, goal mutation.Goal, candidates []mutation.Candidate) [][]string {
	rows := [][]string{call.translateLabels("mutation", "position", getScoreLabelName(goal), "homolog_fraction")}
	for _, candidate := range candidates {
		rows = append(rows, []string{
			candidate.String(),
			strconv.Itoa(candidate.Position),
			fmt.Sprintf("%.3f", candidate.Score),
			fmt.Sprintf("%.3f", candidate.HomologFrequency),
		})
	}
	return rows
}
