package fakemodel

import (
	"foldwell/server/internal/api"
	"foldwell/server/internal/tools"
)

const homologToolName = "find_homologs"

var (
	homologPattern = compileKeywords(`homolog|ortholog|similar|resembl|blast|conserv(ed|ation)|relatives|related (enzyme|protein|sequence)|(s|thing) like (it|this)`,
		`同源|相似|类似|保守性`)

	functionTransferTexts = map[api.Confidence]Text{
		api.ConfidenceHigh:   {"At this identity the two very likely share their function.", "在这样的一致性下，两者的功能很可能相同。"},
		api.ConfidenceMedium: {"The two probably work alike, but their substrates or partners may differ.", "两者的作用机制可能相同，但底物或结合对象未必一致。"},
		api.ConfidenceLow:    {"That suggests a shared fold or domain at most, not the same function.", "这至多提示两者有相似的折叠或结构域，不足以断定功能相同。"},
	}
)

var homologIntent = Intent{
	Matches: func(question Question) bool {
		// The function and pathways of a catalog entry are looked up, not inferred.
		isUnannotated := len(listSubjectSequences(question)) > 0 && findEntryName(question) == ""
		return question.HasKeyword(homologPattern) || isUnannotated && (question.HasKeyword(functionPattern) || question.HasKeyword(pathwayPattern))
	},
	Tool:           homologToolName,
	TakesSequence:  true,
	BuildArguments: buildSequenceArguments,
	WriteAnswer:    newAnswerWriter(writeHomologAnswer),
}

func writeHomologAnswer(question Question, search tools.HomologSearch) string {
	closest := search.Homologs[0]
	answer := question.Localize(Text{
		"## Closest homolog: %s\n\n%s is %d%% identical over %d%% of the sequence. ",
		"## 最相近的同源蛋白：%s\n\n%s与它的一致性为 %d%%，覆盖序列的 %d%%。",
	}, closest.Name, describeProtein(question, closest.ProteinSummary), closest.IdentityPercent, closest.CoveragePercent)
	verdict := functionTransferTexts[search.Confidence]
	if closest.IdentityPercent == 100 && closest.CoveragePercent == 100 {
		verdict = Text{"Your sequence is essentially this protein, or a part of it.", "你的序列基本就是该蛋白或它的一部分。"}
	}
	answer += question.Localize(verdict) + "\n\n"
	if search.Family != "" {
		answer += question.Localize(Text{"The homolog belongs to the %s. ", "该同源蛋白属于 %s。"}, search.Family)
	}
	if len(search.Pathways) > 0 {
		answer += question.Localize(Text{"Its pathways include “%s”. ", "它参与的通路包括“%s”。"}, search.Pathways[0])
	}
	if len(closest.ECNumbers) > 0 {
		answer += question.Localize(Text{"Its enzyme class is EC %s. ", "它的 EC 编号为 %s。"}, closest.ECNumbers[0])
	}
	return answer + describeFunction(question, search.Function, search.GOFunctions)
}
