package fakemodel

import (
	"strconv"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/tools"
)

var (
	solubilityGoalPattern = compileKeywords(`solub|aggregat|inclusion|溶解|可溶|聚集|包涵体`)
	activityGoalPattern   = compileKeywords(`activity|more active|kcat|cataly|faster|活性|活力|酶活|催化`)
	stabilityGoalPattern  = compileKeywords(`stab|melting|\bTm\b|稳定|耐热|熔`)
	alignmentNamePattern  = compileKeywords(`\.(afa|a2m|a3m)$|align|msa`)
	keptListPattern       = compileKeywords(`(?:keep(?:ing)?|preserve|except|(?:n.t|without) (?:chang|mutat|touch)\w*|保留|保持|避开|不要?(?:改变?|动|突变))` +
		`(?:positions?|residues?|[第\s])*((?:[a-z]{0,3}\d{1,4}\b(?:and|or|to|[-–,、和至到位第\s])*)+)`)
	positionRangePattern = compileKeywords(`(\d+)(?:\s*(?:to|[-–至到])\s*[a-z]{0,3}(\d+))?`)
)

func newMutationIntent() Intent {
	return Intent{
		Tool: "rank_mutations",
		Keywords: compileKeywords(`mutat|stabili[sz]|(improve|increase|enhance|raise|boost|engineer|optimi[sz]e).*(stab|activ|solub|melting|kcat|\bTm\b)|` +
			`(mak(e|ing)|design|suggest|need|want|get) .*(more (thermo)?(stable|soluble|active)|faster)|突变|改造|(提高|提升|增强|增加|改善|优化).*(稳定|耐热|活性|活力|酶活|溶解|可溶)|` +
			`(稳定性|活性|溶解[性度]).?(优化|提升|增强|改善)|(^|[让使变想要得].*)更(稳定|可溶|耐热|快)`),
		IsCombinable:   true,
		Capability:     Text{"Suggest mutations for stability, activity or solubility", "推荐提高稳定性、活性或溶解性的突变"},
		BuildArguments: func(question Question) (any, bool) { return buildDesignArguments(question) },
		MissingInput:   missingSequenceText,
		WriteAnswer:    decodeOutput(writeMutationAnswer),
	}
}

// buildDesignArguments returns the arguments that rank_mutations and design_sequence share.
func buildDesignArguments(question Question) (toolArguments, bool) {
	reference, isFound := findProteinReference(question)
	return toolArguments{
		"sequence": reference, "goal": findGoal(question),
		"alignmentFileId": findAlignmentFileID(question), "keptPositions": findKeptPositions(question.Text),
	}, isFound
}

// findKeptPositions reads phrases such as "keep Y9 and 50-52".
func findKeptPositions(text string) []int {
	var positions []int
	for _, list := range keptListPattern.FindAllStringSubmatch(text, -1) {
		for _, bounds := range positionRangePattern.FindAllStringSubmatch(list[1], -1) {
			first, _ := strconv.Atoi(bounds[1])
			last, _ := strconv.Atoi(bounds[2])
			for position := first; position <= max(first, last); position++ {
				positions = append(positions, position)
			}
		}
	}
	return positions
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
			"**%[1]s** scores best, and %[2]d%% of the homologs have %[3]s at position %[4]s (%[5]d compared).",
		"## 建议先试 %[1]s\n\n同源蛋白中已有的残基通常能适应该折叠。**%[1]s** 得分最高，%[2]d%% 的同源蛋白在第 %[4]s 位就是 %[3]s（共比较了 %[5]d 个）。",
	}, best.Mutation, best.HomologPercent, mutantResidue, position, ranking.HomologCount)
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
