package fakemodel

import (
	"slices"
	"strings"

	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/tools"
)

const (
	maxSmallMassDaltons = 25_000
	minLargeMassDaltons = 80_000
	// Ion exchange needs a buffer about one pH unit away from the pI.
	minBasicIsoelectricPoint  = 8
	maxAcidicIsoelectricPoint = 6
)

var topologyPattern = compileKeywords(`membrane|signal peptide`, `跨膜|膜蛋白|信号肽`)

var analysisIntent = Intent{
	Matches: newKeywordMatcher(
		`analy[sz]|propert|purif|molecular (weight|mass)|\b(pI|MW|kDa|mass|charged?|size)\b|how (big|large|heavy)|isoelectric|extinction|A280|`+
			`hydro(path|phob)|membrane|signal peptide|cysteines|stab(le|ility)`,
		`分析|性质|纯化|分子量|等电点|电荷|消光|疏水|跨膜|膜蛋白|信号肽|半胱氨酸|稳定`),
	Tool:           tools.AnalyzeSequenceToolName,
	TakesSequence:  true,
	BuildArguments: buildSequenceArguments,
	WriteAnswer:    newAnswerWriter(writeAnalysisAnswer),
}

func writeAnalysisAnswer(question Question, analysis tools.SequenceAnalysis) string {
	chargeClass, lead := describeCharge(analysis.IsoelectricPoint)
	class := Text{"protein", "蛋白"}
	if analysis.MembraneHelixCount > 0 {
		class = Text{"membrane protein", "跨膜蛋白"}
		lead = Text{
			"It is predicted to cross a membrane, so plan for **detergent extraction**, or express only a soluble domain.",
			"预测它含有跨膜螺旋，需要用**去垢剂抽提**，或只表达其可溶结构域。",
		}
	}
	return question.Localize(Text{
		"## A %s, %s %s\n\nIt has a mass of %.1f kDa and a pI of %.2f. %s\n\n%s",
		"## %s的%s%s\n\n分子量为 %.1f kDa，等电点为 %.2f。%s\n\n%s",
	}, question.Localize(describeSize(analysis.MassDaltons)), question.Localize(chargeClass), question.Localize(class),
		analysis.MassDaltons/1000, analysis.IsoelectricPoint, question.Localize(lead), writeHandlingAdvice(question, analysis))
}

func describeSize(massDaltons float64) Text {
	switch {
	case massDaltons < maxSmallMassDaltons:
		return Text{"small", "分子量较小"}
	case massDaltons > minLargeMassDaltons:
		return Text{"large", "分子量较大"}
	default:
		return Text{"mid-sized", "中等大小"}
	}
}

func describeCharge(isoelectricPoint float64) (class, advice Text) {
	switch {
	case isoelectricPoint >= minBasicIsoelectricPoint:
		return Text{"basic", "碱性"}, Text{
			"It is positively charged at pH 7, so **cation exchange** is a good first capture step.",
			"它在 pH 7 时带正电，第一步捕获适合用**阳离子交换**。",
		}
	case isoelectricPoint <= maxAcidicIsoelectricPoint:
		return Text{"acidic", "酸性"}, Text{
			"It is negatively charged at pH 7, so **anion exchange** is a good first capture step.",
			"它在 pH 7 时带负电，第一步捕获适合用**阴离子交换**。",
		}
	default:
		return Text{"near-neutral", "近中性"}, Text{
			"It has little net charge near pH 7, so an **affinity tag** is a better first capture step than ion exchange.",
			"它在 pH 7 附近净电荷较少，第一步捕获用**亲和标签**比离子交换更合适。",
		}
	}
}

func writeHandlingAdvice(question Question, analysis tools.SequenceAnalysis) string {
	items := []string{question.Localize(Text{
		"- Without Trp or Tyr it barely absorbs at 280 nm: measure its concentration with a BCA assay.",
		"- 不含 Trp 和 Tyr，在 280 nm 几乎没有吸收，请用 BCA 法测浓度。",
	})}
	if analysis.ReducedExtinction > 0 {
		items[0] = question.Localize(Text{
			"- At 1 mg/mL it gives an A280 of **%.2f** in a 1 cm cuvette, without any cofactor.",
			"- 浓度为 1 mg/mL、光程为 1 cm 时，A280 为 **%.2f**（不计辅因子）。",
		}, float64(analysis.ReducedExtinction)/analysis.MassDaltons)
	}
	if question.HasKeyword(topologyPattern) {
		signalPeptide := Text{"No N-terminal segment is hydrophobic enough to suggest a signal peptide, though this method misses some.", "N 端未检出提示信号肽的疏水片段，但本方法可能漏检。"}
		if analysis.MayHaveSignalPeptide {
			signalPeptide = Text{"A further segment at the N-terminus may be a **signal peptide**.", "此外，N 端的疏水片段可能是**信号肽**。"}
		}
		items = slices.Insert(items, 0, question.Localize(Text{"- Predicted membrane helices: **%d**. %s", "- 预测的跨膜螺旋数：**%d**。%s"},
			analysis.MembraneHelixCount, question.Localize(signalPeptide)))
	}
	if analysis.CysteineCount >= 2 {
		items = append(items, question.Localize(Text{
			"- It has **%d cysteines**. If they form disulfides, secrete it or use an oxidising strain such as SHuffle; if not, add a reducing agent.",
			"- 含 **%d 个半胱氨酸**。若形成二硫键，建议分泌表达或使用 SHuffle 等利于二硫键形成的菌株；否则请加入还原剂。",
		}, analysis.CysteineCount))
	}
	if analysis.InstabilityIndex > protein.UnstableIndexThreshold {
		items = append(items, question.Localize(Text{
			"- An instability index above 40 hints at a short half-life in the cell: work cold, with protease inhibitors.",
			"- 不稳定指数高于 40，提示胞内半衰期可能较短，请低温操作并加入蛋白酶抑制剂。",
		}))
	}
	if question.HasKeyword(stabilityGoalPattern) {
		items = slices.Insert(items, 0, question.Localize(Text{
			"- Its instability index is **%.1f**. That concerns its half-life in the cell; no tool here predicts a melting temperature.",
			"- 不稳定指数为 **%.1f**。它只与胞内半衰期有关；现有工具不能预测熔解温度。",
		}, analysis.InstabilityIndex))
	}
	return strings.Join(items, "\n")
}
