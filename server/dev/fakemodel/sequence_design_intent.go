package fakemodel

import (
	"slices"

	"foldwell/server/internal/api"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

var (
	sequenceDesignPattern = compileKeywords(`\b(design|generate) (\S+ ){0,4}(sequence|variant)|sequence design|redesign|inverse fold|MPNN|optimi[sz]ed sequences?`,
		`序列设计|变体序列|(设计|生成).{0,10}(序列|变体)|重新设计|优化后?的?序列`)
	combinationPattern      = compileKeywords(`\b(combin\w+|stack) .*(mutation|substitution|design|variant|them)|multi\S* mutant`, `组合.*(突变|设计)|突变.*(组合|叠加)|多点突变`)
	pointMutationPattern    = compileKeywords(`mutation`, `突变`)
	structureMentionPattern = compileKeywords(`structure|backbone`, `结构|骨架`)
)

var sequenceDesignIntent = Intent{
	Matches: func(question Question) bool {
		return question.HasKeyword(sequenceDesignPattern) && !question.HasKeyword(pointMutationPattern) ||
			question.HasKeyword(combinationPattern) && !question.HasKeyword(variantPattern)
	},
	Tool:           "design_sequence",
	TakesSequence:  true,
	BuildArguments: buildSequenceDesignArguments,
	WriteAnswer:    newAnswerWriter(writeSequenceDesignAnswer),
}

func buildSequenceDesignArguments(question Question) any {
	arguments := buildDesignArguments(question)
	for index, file := range listStructures(question) {
		isSource := slices.ContainsFunc(question.Sequences, func(sequence prompt.Sequence) bool {
			return sequence.Label == question.Subject.Label && isChainOfFile(sequence, file)
		})
		// A structure from an earlier turn may belong to another protein.
		if isSource || index == 0 && (slices.Contains(question.NewFiles, file) || question.HasKeyword(structureMentionPattern)) {
			arguments["structureFileId"] = file.ID
		}
	}
	return arguments
}

func writeSequenceDesignAnswer(question Question, design tools.SequenceDesign) string {
	answer := question.Localize(Text{
		"## Designs from cautious to bold\n\nStart with the cautious one, **%s**. Each later design adds substitutions, and with them risk.\n\n",
		"## 从保守到激进的设计方案\n\n建议先试保守方案 **%s**。后面的方案逐步增加替换，风险也随之增加。\n\n",
	}, design.Variants[0].Substitutions)
	if design.Confidence == api.ConfidenceLow {
		return answer + question.Localize(Text{
			"The evidence for these designs is weak, so have an expert review them before you order.",
			"这些设计的依据较弱，下单前建议先请专家评估。",
		})
	}
	return answer + question.Localize(Text{
		"Express them beside the original protein, and compare yield, melting temperature and activity.",
		"请与原始蛋白平行表达，比较产量、熔解温度和活性。",
	})
}
