package fakemodel

import (
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/tools"
)

var pathwayIntent = Intent{
	Matches:           newKeywordMatcher(`pathway|interact|partner|downstream|upstream`, `通路|途径|互作|相互作用|[上下]游`),
	WriteDirectAnswer: writeMissingEntryName,
	Tool:              lookupToolName,
	BuildArguments: func(question Question) any {
		arguments := buildLookupArguments(question)
		arguments["section"] = "pathways"
		return arguments
	},
	WriteAnswer: newAnswerWriter(writePathwayAnswer),
}

func writePathwayAnswer(question Question, record tools.ProteinRecord) string {
	protein := describeProtein(question, record.ProteinSummary)
	answer := question.Localize(Text{"## Pathways and partners\n\n", "## 通路与互作蛋白\n\n"})
	if len(record.Pathways) == 0 {
		answer += question.Localize(Text{"%s has no annotated pathway.", "%s没有通路注释。"}, protein)
	} else {
		answer += question.Localize(Text{"%s takes part in **%s**.", "%s参与 **%s** 通路。"}, protein, uniprot.GetPathwayName(record.Pathways[0]))
	}
	if record.PathwayCount > 1 {
		answer += question.Localize(Text{" That is one of %d annotated pathways.", "已注释的通路共 %d 条。"}, record.PathwayCount)
	}
	if len(record.Partners) == 0 {
		return answer + question.Localize(Text{" No interaction partner is annotated.", "该条目没有互作蛋白注释。"})
	}
	return answer + question.Localize(Text{" Its best supported partner is **%s**.", "证据最多的互作蛋白是 **%s**。"}, record.Partners[0])
}
