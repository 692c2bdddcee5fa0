package fakemodel

import (
	"strings"

	"foldwell/server/internal/tools"
)

const lookupToolName = "get_protein"

var (
	lookupRequestPattern = compileKeywords(`look ?up`, `查询|查一下`)
	overviewPattern      = compileKeywords(`(tell me|know|known)( more)? about|entry|details|\binfo`, `介绍|信息|详情`)
	functionPattern      = compileKeywords(`function|\brole\b|identify|annotat|encode|family|what (\w+ ){0,3}(is (this|it)|(this|it) (is|be))\W*$|what .*\bdo(es)?\W*($|[.?:])`,
		`功能|作用是|什么(作用|蛋白|酶)|[干做]什么|这是什么|鉴定|注释|家族`)
	locationPattern = compileKeywords(`locat|locali[sz]|where .*(cell|found)`, `定位|位于|分布`)
	sitePattern     = compileKeywords(`(binding|active)[ -]site|catalytic (residue|triad)`, `结合位点|活性(位点|中心)|催化(残基|三联体)`)
)

var lookupIntent = Intent{
	Matches: func(question Question) bool {
		asksForAnnotation := question.HasKeyword(overviewPattern) || question.HasKeyword(functionPattern) ||
			question.HasKeyword(locationPattern) || question.HasKeyword(sitePattern)
		return question.HasKeyword(lookupRequestPattern) || asksForAnnotation && findLookupName(question) != ""
	},
	WriteDirectAnswer: writeMissingEntryName,
	Tool:              lookupToolName,
	BuildArguments:    func(question Question) any { return buildLookupArguments(question) },
	WriteAnswer:       newAnswerWriter(writeLookupAnswer),
}

// findLookupName accepts a phrase that is unlike a protein's name after "look up" or "tell me about",
// and in a conversation that has no sequence.
func findLookupName(question Question) string {
	acceptsAnyPhrase := question.HasKeyword(lookupRequestPattern) || question.HasKeyword(overviewPattern) || len(listSubjectSequences(question)) == 0
	phrases := listNamePhrases(question.Text)
	if acceptsAnyPhrase && len(phrases) > 0 && findProteinName(question.Text) == "" && !question.HasKeyword(pronounPattern) {
		return phrases[0]
	}
	return findEntryName(question)
}

func writeMissingEntryName(question Question) string {
	if findLookupName(question) != "" {
		return ""
	}
	return question.Localize(Text{
		"## Which protein?\n\nGive its name, its gene or its UniProt accession, as in “Look up human EGFR”.",
		"## 请说明是哪个蛋白\n\n请给出蛋白名称、基因名或 UniProt 登录号，例如“查询人 EGFR 的信息”。",
	})
}

func buildLookupArguments(question Question) toolArguments {
	name := findLookupName(question)
	if accessionPattern.MatchString(name) {
		return toolArguments{"name": name}
	}
	return toolArguments{"name": name, "organism": findSourceOrganism(question.Text)}
}

func writeLookupAnswer(question Question, record tools.ProteinRecord) string {
	annotation := describeFunction(question, record.Function, record.GOFunctions)
	switch {
	case question.HasKeyword(sitePattern):
		annotation = describeSites(question, record.Sites)
	case question.HasKeyword(locationPattern) && record.Location == "":
		annotation = question.Localize(Text{"No location is annotated for it.", "该条目没有亚细胞定位注释。"})
	case question.HasKeyword(locationPattern):
		annotation = question.Localize(Text{"Its annotated location: %s.", "亚细胞定位：%s。"}, strings.TrimSuffix(record.Location, "."))
	}
	answer := question.Localize(Text{"## %s\n\nEntry **%s** has %s residues. %s", "## %s\n\n条目 **%s** 共有 %s 个残基。%s"},
		record.Name, record.Accession, formatNumber(record.Length), annotation)
	if len(record.OtherMatches) == 0 {
		return answer
	}
	lines := []string{answer, question.Localize(Text{"\nOther entries match too:\n", "\n其他匹配的条目：\n"})}
	for _, match := range record.OtherMatches {
		lines = append(lines, "- "+describeProtein(question, match))
	}
	return strings.Join(lines, "\n")
}

func describeFunction(question Question, function string, goFunctions []string) string {
	switch {
	case function != "":
		return question.Localize(Text{"Its annotated function: %s", "功能注释：%s"}, function)
	case len(goFunctions) > 0:
		return question.Localize(Text{"Its annotated functions include %s.", "已注释的分子功能包括 %s。"}, strings.Join(goFunctions, "; "))
	default:
		return question.Localize(Text{"Its entry describes no function.", "该条目没有功能注释。"})
	}
}

func describeSites(question Question, sites []tools.Site) string {
	var descriptions []string
	for _, site := range sites {
		switch residues := joinItems(question, site.Residues); site.Kind {
		case "active_site":
			descriptions = append(descriptions, question.Localize(Text{"Annotated active site: **%s**.", "已注释的活性位点：**%s**。"}, residues))
		case "binding_site":
			descriptions = append(descriptions, question.Localize(Text{"Annotated binding site: **%s**.", "已注释的结合位点：**%s**。"}, residues))
		}
	}
	if len(descriptions) == 0 {
		return question.Localize(Text{"No active or binding site is annotated for it.", "该条目没有活性位点或结合位点注释。"})
	}
	return strings.Join(descriptions, question.Localize(Text{" ", ""}))
}
