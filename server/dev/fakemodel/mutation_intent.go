package fakemodel

import (
	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/tools"
)

var (
	solubilityGoalPattern = compileKeywords(`solub|aggregat|inclusion|溶解|可溶|聚集|包涵体`)
	activityGoalPattern   = compileKeywords(`activity|more active|kcat|cataly|faster|活性|活力|酶活|催化`)
	stabilityGoalPattern  = compileKeywords(`stab|melting|\bTm\b|稳定|耐热|熔`)
	alignmentNamePattern  = compileKeywords(`\.(afa|a2m|a3m)$|align|msa`)
)

func newMutationIntent() Intent {
	return Intent{
		Tool: "rank_mutations",
		Keywords: compileKeywords(`mutat|stabili[sz]|(improve|increase|enhance|raise|boost|optimi[sz]e).*(stab|activ|solub|melting|kcat|\bTm\b)|` +
			`more (thermo)?(stable|soluble|active)|突变|改造|(提高|提升|增强|增加|改善|优化).*(稳定|耐热|活性|活力|酶活|溶解|可溶)|` +
			`(稳定性|活性|溶解[性度]).?(优化|提升|增强|改善)|更(稳定|可溶)`),
		IsCombinable: true,
		Capability:   Text{"Suggest mutations for stability, activity or solubility", "推荐提高稳定性、活性或溶解性的突变"},
		BuildArguments: func(question Question) (any, bool) {
			reference, isFound := findProteinReference(question)
			return map[string]any{"sequence": reference, "goal": findGoal(question), "alignmentFileId": findAlignmentFileID(question)}, isFound
		},
		MissingInput: missingSequenceText,
		WriteAnswer:  decodeOutput(writeMutationAnswer),
	}
}

func findGoal(question Question) mutation.Goal {
	switch text := removeSequenceNames(question); {
	case stabilityGoalPattern.MatchString(text):
		return mutation.GoalStability
	case solubilityGoalPattern.MatchString(text):
		return mutation.GoalSolubility
	case activityGoalPattern.MatchString(text):
		return mutation.GoalActivity
	default:
		return mutation.GoalStability
	}
}

func findAlignmentFileID(question Question) string {
	for _, file := range question.ListFiles(api.FileCategorySequence) {
		if alignmentNamePattern.MatchString(file.Name) {
			return file.ID.String()
		}
	}
	return ""
}

func writeMutationAnswer(question Question, ranking tools.MutationRanking) string {
	best := ranking.Mutations[0]
	position, mutantResidue := best.Mutation[1:len(best.Mutation)-1], best.Mutation[len(best.Mutation)-1:]
	lead := question.Localize(Text{
		"## Try %[1]s first\n\nA residue that homologs already have usually fits the fold. " +
			"**%[1]s** scores best, and %[2]d%% of the homologs have %[3]s at position %[4]s.",
		"## 建议先试 %[1]s\n\n同源蛋白中已有的残基通常能适应该折叠。**%[1]s** 得分最高，%[2]d%% 的同源蛋白在第 %[4]s 位就是 %[3]s。",
	}, best.Mutation, best.HomologPercent, mutantResidue, position)
	if best.HomologPercent == 0 {
		lead = question.Localize(Text{
			"## Only conservative guesses\n\nNo homolog supports these substitutions. **%s** and the rest are merely the chemically mildest changes.",
			"## 只能给出保守的猜测\n\n没有同源蛋白支持这些替换，**%s** 等只是化学性质上最温和的改动。",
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
