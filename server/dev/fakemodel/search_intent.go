package fakemodel

import "foldwell/server/internal/tools"

const searchToolName = "search_proteins"

var (
	searchPattern = compileKeywords(
		`\b(find|search|list|screen|looking for|candidates?|sources?)\b|\b(need|want|after|recommend|suggest|there|know) (\S+ )?(an?|any|some) (\S+ ){0,2}\w{3,}(ase|zyme)s?\b|`+
			`\b(which|what|any|there|(show|give) me) (\S+ ){0,3}(\w{3,}ases|enzymes|proteins|transporters|channels|GPCRs|\w*organisms|species|bacteria|fungi|plants|microbes)\b`,
		`找|搜|检索|筛选|列出|来源|(哪[些种]|有没有|有什么|推荐|需要一).*(酶|蛋白|物种)|(酶|蛋白|GPCR ?)有哪些`)
	// singleProteinPattern matches a question about a property or the pathways of one protein.
	singleProteinPattern = compileKeywords(`\b(this|its|(of|is|does|will) it)\b|find out|(kcat|pH|pI|solubility|function|weight|sequence) of [a-z]|interact|partner|pathways`,
		`它|这[个条段]|该(蛋白|酶|序列)|互作|相互作用|的 ?(kcat|最适 ?pH|溶解性|功能|序列)\PL*$|(的|哪些).{0,2}通路`)
)

var searchIntent = Intent{
	Matches: func(question Question) bool {
		isAboutOneProtein := len(listExplicitSequences(question)) > 0 || question.HasKeyword(singleProteinPattern) || question.HasKeyword(homologPattern)
		namesProteinClass := proteinClassPattern.MatchString(findProteinName(question.Text)) && !question.HasNewInput()
		return (question.HasKeyword(searchPattern) || namesProteinClass) && !isAboutOneProtein
	},
	WriteDirectAnswer: func(question Question) string {
		if parseProteinQuery(question.Text) != (tools.ProteinQuery{}) {
			return ""
		}
		return question.Localize(Text{
			"## What should I search for?\n\nName an activity, an organism or a pathway, as in “Find amylases from bacteria”.",
			"## 请说明检索条件\n\n请给出酶的类别、物种或通路，例如“查找细菌来源的淀粉酶”。",
		})
	},
	Tool:           searchToolName,
	BuildArguments: func(question Question) any { return parseProteinQuery(question.Text) },
	WriteAnswer:    newAnswerWriter(writeSearchAnswer),
}

func writeSearchAnswer(question Question, matches tools.ProteinMatches) string {
	best := describeProtein(question, matches.Proteins[0].ProteinSummary)
	switch {
	case matches.IsTooBroad:
		return question.Localize(Text{
			"## Over %d proteins match\n\nThese are examples, such as %s. Add an organism or a keyword to narrow the search.",
			"## 匹配的蛋白超过 %d 个\n\n以下只是示例，如 %s。请增加物种或关键词以缩小范围。",
		}, matches.MatchCount, best)
	case matches.MatchCount == 1:
		return question.Localize(Text{
			"## One protein matches\n\nIt is %s. A homolog search from it may find candidates that lack the annotation.",
			"## 找到 1 个蛋白\n\n它是 %s。以它为起点查找同源蛋白，可能发现尚未注释的候选。",
		}, best)
	default:
		return question.Localize(Text{
			"## %d proteins match\n\nThe closest names and the best annotated entries come first, starting with %s.",
			"## 找到 %d 个蛋白\n\n按名称匹配度和注释完整度排序，第一个是 %s。",
		}, matches.MatchCount, best)
	}
}
