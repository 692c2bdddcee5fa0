package fakemodel

import (
	"slices"

	"foldwell/server/internal/api"
	"foldwell/server/internal/prompt"
)

var binderDesignPattern = compileKeywords(
	`\b(design|generate|create|make|develop|need|want)\w* (\S+ ){0,4}\S*(binder|nanobod|antibod|inhibitor|(protein|peptide)s? (that|to) (bind|block))|binder design`,
	`(设计|生成|开发).{0,30}(结合蛋白|结合肽|抗体|抑制剂|binder)|(设计|生成).{0,8}(结合|靶向).{0,20}(蛋白|肽)`)

var binderDesignIntent = newFixedAnswerIntent(
	func(question Question) bool {
		return question.HasKeyword(binderDesignPattern) && !isMutationQuestion(question) && !question.HasKeyword(dockingPattern)
	},
	Text{
		"## Foldwell cannot design a binder\n\nNone of its tools creates a protein, peptide or compound for a chosen target. They can prepare such a project:\n\n" +
			"- List the annotated ligands and partners of the target\n" +
			"- Find the pockets and interfaces in its structure\n" +
			"- Dock a candidate that you already have\n\n" +
			"For the design itself, **ask an expert**.",
		"## Foldwell 不能设计结合分子\n\n现有工具都不能针对指定靶点生成蛋白、多肽或化合物，但可以做这些前期工作：\n\n" +
			"- 查询靶点已注释的配体和互作蛋白\n" +
			"- 分析靶点结构中的口袋和界面\n" +
			"- 对接你已有的候选分子\n\n" +
			"具体的设计请**咨询专家**。",
	})

var simulationIntent = newFixedAnswerIntent(
	newKeywordMatcher(`molecular dynamics|\bMD\b|simulat|gromacs`, `分子动力学|动力学模拟`),
	Text{
		"## Molecular dynamics needs an expert\n\nThe chat cannot run a simulation. On the **Experts** tab, choose **Molecular dynamics** and attach your structure.",
		"## 分子动力学请咨询专家\n\n对话中无法运行模拟。请在**专家**页选择**分子动力学**，并附上结构文件。",
	})

var unsupportedTaskIntent = newFixedAnswerIntent(
	newKeywordMatcher(`\b(Km|Ki|Tm|[EI]C50)\b|melting|temperature|half.life|immunogen|toxicity|glycosylat|primer|codon|\byield\b|literature|\bpapers\b`,
		`米氏常数|温度|半衰期|免疫原性|毒性|糖基化|引物|密码子|产量|文献`),
	Text{
		"## No tool computes that\n\nI cannot answer it without guessing. For a sequence, the tools give its properties, homologs, solubility, " +
			"kcat and optimum pH, and they rank its mutations. For anything else, **ask an expert**.",
		"## 没有能计算这一项的工具\n\n我无法给出有依据的回答。对于一条序列，现有工具可以给出理化性质、同源蛋白、溶解性、kcat 和最适 pH，" +
			"也可以为突变排序。其他问题请**咨询专家**。",
	})

var unreadableFileIntent = newFixedAnswerIntent(
	func(question Question) bool {
		hasToolInput := len(question.PastedRecords) > 0 || len(question.Results) > 0 || findAssayFileID(question.NewFiles) != "" ||
			slices.ContainsFunc(question.NewFiles, func(file prompt.File) bool {
				return file.Category == api.FileCategorySequence || file.Category == api.FileCategoryStructure
			})
		return len(question.NewFiles) > 0 && !hasToolInput
	},
	Text{
		"## I cannot interpret this file\n\nAs the development stand-in for the AI model, I work only with sequences, structures and tables of " +
			"measured variants. An expert can read it in a consultation.",
		"## 我无法解读这个文件\n\n我是开发环境中的模拟模型，只能处理序列、结构和突变体的实测数据表。你可以通过专家咨询请专家查看。",
	})
