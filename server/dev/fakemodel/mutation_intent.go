package fakemodel

import (
	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/tools"
)

const mutationToolName = "rank_mutations"

var (
	mutationPattern = compileKeywords(`mutat|mutagenesis|substitutions|stabili[sz]|(residues?|positions?) .*(change|replace|swap)`, `突变|改造|[改换].{0,4}(位点|残基|氨基酸)`)
	// improvementPattern asks for mutations only together with a goal.
	improvementPattern = compileKeywords(`improv|increas|speed .*up|enhanc|rais[ei]|boost|engineer|optimi[sz]|reduc[ei]|prevent|\b(stop|fix|poor|too low|changes)\b|`+
		`\bmak(e|ing) (it|this|the|my)\b|(mak(e|ing)|design|suggest|need|want|like|get) .*\b(more|less|higher|better|faster|longer)\b`,
		`提高|提升|增强|增加|改善|优化|减少|避免|解决|太[差低]|不够|(^|[让使变想要得].*)更`)
	stabilityGoalPattern = compileKeywords(`stab[il]|melting|\bTm\b|heat|therm[oa]|denatur|surviv|withstand|robust|lasts?\b|half.life`, `稳定|耐热|高温|熔|变性|半衰期`)
	activityGoalPattern  = compileKeywords(`activity|more active|kcat|cataly|turnover|faster|speed|efficien`, `活性|活力|酶活|催化|更快`)
)

var mutationIntent = Intent{
	Matches:        isMutationQuestion,
	Tool:           mutationToolName,
	TakesSequence:  true,
	BuildArguments: func(question Question) any { return buildDesignArguments(question) },
	WriteAnswer:    newAnswerWriter(writeMutationAnswer),
}

func isMutationQuestion(question Question) bool {
	_, hasGoal := findGoal(question)
	return question.HasKeyword(mutationPattern) || hasGoal && question.HasKeyword(improvementPattern)
}

// findGoal returns the goal that the question states, or else stability and false.
func findGoal(question Question) (mutation.Goal, bool) {
	switch {
	case question.HasKeyword(stabilityGoalPattern):
		return mutation.GoalStability, true
	case question.HasKeyword(solubilityPattern):
		return mutation.GoalSolubility, true
	case question.HasKeyword(activityGoalPattern):
		return mutation.GoalActivity, true
	default:
		return mutation.GoalStability, false
	}
}

// buildDesignArguments returns the arguments that rank_mutations and design_sequence share.
func buildDesignArguments(question Question) toolArguments {
	goal, _ := findGoal(question)
	return toolArguments{
		"sequence":        question.Subject.Label,
		"goal":            goal,
		"alignmentFileId": findAlignmentFileID(question.Files),
		"keptPositions":   findKeptPositions(question.KeywordText),
	}
}

func writeMutationAnswer(question Question, ranking tools.MutationRanking) string {
	best := ranking.Mutations[0]
	position, mutantResidue := best.Mutation[1:len(best.Mutation)-1], best.Mutation[len(best.Mutation)-1:]
	lead := question.Localize(Text{
		"## Try %[1]s first\n\nThe score combines how often homologs have a residue with how chemically mild the change is. " +
			"**%[1]s** scores best, and %[2]d%% of the homologs have %[3]s at position %[4]s (%[5]d compared).",
		"## 建议先试 %[1]s\n\n得分综合了残基在同源蛋白中的出现频率和替换的化学相似性。**%[1]s** 得分最高，%[2]d%% 的同源蛋白在第 %[4]s 位就是 %[3]s（共比较了 %[5]d 个）。",
	}, best.Mutation, best.HomologPercent, mutantResidue, position, ranking.HomologCount)
	if best.HomologPercent == 0 {
		lead = question.Localize(Text{
			"## Only conservative guesses\n\nNo homolog supports these substitutions. **%s** and the rest are merely the chemically mildest changes.",
			"## 仅能推荐保守替换\n\n没有同源蛋白支持这些替换，**%s** 等只是化学性质上最温和的改动。",
		}, best.Mutation)
	}
	advice := Text{
		"Test each mutation alone beside the wild type, then combine those that help.",
		"建议先以野生型为对照逐个测试，再组合有效的突变。",
	}
	if ranking.Confidence == api.ConfidenceLow {
		advice = Text{
			"The evidence is **weak**, so have the design reviewed before you order it.",
			"目前的证据**较弱**，下单前建议先请专家评估。",
		}
	}
	return lead + "\n\n" + question.Localize(advice)
}
