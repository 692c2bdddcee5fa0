package fakemodel

import (
	"fmt"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

const (
	maxPlannedVariantCount = 3
	// With this many cysteines the plan assumes disulfides.
	minDisulfideCysteineCount = 4
)

func newPlanIntent() Intent {
	return Intent{
		Tool:                tools.AnalyzeSequenceToolName,
		Keywords:            compileKeywords(`\bplan\b|protocol|design an experiment|实验(方案|计划|设计|流程|步骤)|(表达|纯化)方案|设计.{0,4}实验`),
		ReusesEarlierResult: true,
		Capability:          Text{"Draft an experiment plan for a sequence", "为序列起草实验方案"},
		BuildArguments:      buildProteinArguments,
		MissingInput:        missingSequenceText,
		WriteAnswer:         decodeOutput(writePlanAnswer),
	}
}

func writePlanAnswer(question Question, analysis tools.SequenceAnalysis) string {
	kilodaltons := analysis.MassDaltons / 1000
	steps := []string{
		writeConstructStep(question, analysis),
		writeExpressionStep(question, analysis),
		question.Localize(Text{
			"**Solubility check.** Lyse 10 mL of culture and run the supernatant and the pellet on SDS-PAGE. Expect a band just above %.1f kDa with the tag.",
			"**可溶性检查**：裂解 10 mL 菌液，分别取上清和沉淀做 SDS-PAGE。带标签的条带应略大于 %.1f kDa。",
		}, kilodaltons),
		writePurificationStep(question, analysis),
		writeQualityStep(question, analysis),
	}
	for index, step := range steps {
		steps[index] = fmt.Sprintf("%d. %s", index+1, step)
	}
	// The colon that ends the lead keeps the steps above the blocks of the analysis.
	return strings.Join([]string{
		question.Localize(Text{
			"## An expression and purification plan\n\nThis draft for “%s” follows from its computed properties (%.1f kDa, pI %.2f). " +
				"The conditions are common starting points, so **run a small pilot first**:",
			"## 表达与纯化方案\n\n本草案依据“%s”的计算性质（%.1f kDa，等电点 %.2f）。各项条件均为常用起点，请**先做小试**：",
		}, analysis.Name, kilodaltons, analysis.IsoelectricPoint),
		strings.Join(steps, "\n"),
		formatNextSteps(question, Text{"Will it be soluble?\nSuggest stabilising mutations", "预测它的溶解性\n推荐提高稳定性的突变"}),
	}, "\n\n")
}

func writeConstructStep(question Question, analysis tools.SequenceAnalysis) string {
	step := question.Localize(Text{
		"**Construct.** Clone the codon-optimised gene (%d bp) into pET-28a(+) with a His₆ tag.",
		"**构建**：将密码子优化后的基因（%d bp）克隆至 pET-28a(+)，带 His₆ 标签。",
	}, analysis.Length*3)
	if analysis.MayHaveSignalPeptide {
		step += question.Localize(Text{" Leave out the N-terminal helix if it is a signal peptide.", "若 N 端疏水螺旋是信号肽，应将其去除。"})
	}
	var variantNames []string
	for _, sequence := range question.Sequences {
		if sequence.Origin == tools.OriginDesign && sequence.Name != analysis.Name && len(variantNames) < maxPlannedVariantCount {
			variantNames = append(variantNames, sequence.Name)
		}
	}
	if len(variantNames) > 0 {
		step += question.Localize(Text{" Take these through every step beside it: %s.", "以下变体与其平行操作：%s。"}, strings.Join(variantNames, "; "))
	}
	return step
}

func writeExpressionStep(question Question, analysis tools.SequenceAnalysis) string {
	strain := "BL21(DE3)"
	switch {
	case analysis.MembraneHelixCount > 0:
		strain = question.Localize(Text{"C43(DE3), which tolerates membrane proteins", "C43(DE3)（耐受膜蛋白）"})
	case analysis.CysteineCount >= minDisulfideCysteineCount:
		strain = question.Localize(Text{"SHuffle T7 if its %d cysteines form disulfides, otherwise BL21(DE3)",
			"SHuffle T7（若其 %d 个半胱氨酸形成二硫键）或 BL21(DE3)"}, analysis.CysteineCount)
	}
	return question.Localize(Text{
		"**Expression.** Use *E. coli* %s. Induce at OD600 0.6 with 0.2 mM IPTG, and compare 18 °C overnight with 30 °C for 4 h.",
		"**表达**：使用大肠杆菌 %s。OD600 达 0.6 时加 0.2 mM IPTG 诱导，比较 18 °C 过夜与 30 °C 4 小时。",
	}, strain)
}

func writePurificationStep(question Question, analysis tools.SequenceAnalysis) string {
	// The Ni-NTA buffer stays away from the pI, where a protein is least soluble.
	capturePH := 8.0
	if analysis.IsoelectricPoint > 7.5 && analysis.IsoelectricPoint < 9 {
		capturePH = 7.0
	}
	polishing := Text{"size exclusion", "凝胶过滤"}
	switch {
	case analysis.MembraneHelixCount > 0:
		polishing = Text{"size exclusion. Extract the membranes in 1% DDM first, and keep 0.03% in every buffer", "凝胶过滤。先用 1% DDM 抽提膜组分，之后各缓冲液均含 0.03% DDM"}
	case analysis.IsoelectricPoint >= minBasicIsoelectricPoint:
		polishing = Text{"cation exchange at pH 6.5", "阳离子交换（pH 6.5）"}
	case analysis.IsoelectricPoint <= maxAcidicIsoelectricPoint:
		polishing = Text{"anion exchange at pH 8.0", "阴离子交换（pH 8.0）"}
	}
	step := question.Localize(Text{
		"**Purification.** Capture on Ni-NTA at pH %.1f with 300 mM NaCl, then polish by %s.",
		"**纯化**：在 pH %.1f、300 mM NaCl 下用 Ni-NTA 捕获，再做%s。",
	}, capturePH, question.Localize(polishing))
	if analysis.InstabilityIndex > protein.UnstableIndexThreshold {
		step += question.Localize(Text{" Work at 4 °C with protease inhibitors.", "全程 4 °C 操作并加蛋白酶抑制剂。"})
	}
	return step
}

func writeQualityStep(question Question, analysis tools.SequenceAnalysis) string {
	assay := question.Localize(Text{"a BCA assay, since it has no Trp or Tyr", "BCA 法（不含 Trp 和 Tyr）"})
	if analysis.ReducedExtinction > 0 {
		assay = message.NewPrinter(language.English).Sprintf("A280 (ε = %d M⁻¹ cm⁻¹)", analysis.ReducedExtinction)
	}
	return question.Localize(Text{
		"**Quality control.** Measure the concentration by %s. Confirm the mass by mass spectrometry, and the fold by a thermal shift or activity assay.",
		"**质控**：用 %s 测浓度，用质谱确认分子量，并用热漂移或活性实验确认折叠。",
	}, assay)
}

func formatNextSteps(question Question, lines Text) string {
	return prompt.NextStepsFence + "\n" + question.Localize(lines) + "\n```"
}
