package fakemodel

import (
	"fmt"
	"slices"
	"strings"

	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/tools"
)

const (
	maxPlannedVariantCount = 3
	// With this many cysteines the plan assumes disulfides.
	minDisulfideCysteineCount = 4
)

var planIntent = Intent{
	Matches: newKeywordMatcher(
		`\b(?:^|an?|the|experiment\w*|expression|purification)\W*plan\b|protocol|workflow|procedure|step.by.step|pure protein|do next|next steps?|design an experiment|`+
			`how (\S+ ){1,3}(express|produce|clone)|(what|which) (\S+ )?(host|strain|vector|experiments?)\b`,
		`下一步|接下来.{0,4}做|实验(方案|计划|设计|流程|步骤)|(表达|纯化)的?(方案|流程|条件)|设计.{0,12}实验|(怎么|如何|怎样).{0,6}表达|(什么|哪[个种]).{0,2}(宿主|菌株|载体)`),
	Tool:                tools.AnalyzeSequenceToolName,
	TakesSequence:       true,
	ReusesEarlierResult: true,
	BuildArguments:      buildSequenceArguments,
	WriteAnswer:         newAnswerWriter(writePlanAnswer),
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
			"## 表达与纯化方案\n\n本草案依据“%s”的理化性质计算值（%.1f kDa，等电点 %.2f）。各项条件均为常用起点，请**先做小试**：",
		}, analysis.Name, kilodaltons, analysis.IsoelectricPoint),
		strings.Join(steps, "\n"),
		formatNextSteps(formatOrderStep(question, analysis.Name), question.Localize(Text{"Is %s soluble?", "预测“%s”的溶解性"}, analysis.Name)),
	}, "\n\n")
}

func writeConstructStep(question Question, analysis tools.SequenceAnalysis) string {
	step := question.Localize(Text{
		"**Construct.** Clone the codon-optimised gene (%d bp) into pET-28a(+) with a His₆ tag.",
		"**构建**：将密码子优化后的基因（%d bp）克隆至 pET-28a(+)，带 His₆ 标签。",
	}, analysis.Length*3)
	if analysis.MayHaveSignalPeptide {
		step += question.Localize(Text{
			" Leave out the N-terminal helix if it is a signal peptide; the figures here include it.",
			"若 N 端疏水螺旋是信号肽，应将其去除；本方案的数值均包含这一段。",
		})
	}
	if variantNames := listRelatedVariants(question, analysis); len(variantNames) > 0 {
		step += question.Localize(Text{
			" Take the wild type and its variants (%s) through every step side by side.",
			"野生型与变体（%s）应全程平行操作。",
		}, joinItems(question, variantNames))
	}
	return step
}

// listRelatedVariants names the conversation's variants that have the length of the planned protein.
func listRelatedVariants(question Question, analysis tools.SequenceAnalysis) []string {
	var names []string
	for _, sequence := range slices.Backward(question.Sequences) {
		if isVariant(question, sequence) && sequence.Length == analysis.Length && len(names) < maxPlannedVariantCount {
			names = append(names, sequence.Name)
		}
	}
	return names
}

func writeExpressionStep(question Question, analysis tools.SequenceAnalysis) string {
	strain := "BL21(DE3)"
	switch {
	case analysis.MembraneHelixCount > 0:
		strain = question.Localize(Text{"C43(DE3) if it spans a membrane as predicted, otherwise BL21(DE3)",
			"C43(DE3)（若它确如预测是跨膜蛋白）或 BL21(DE3)"})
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
		polishing = Text{
			"size exclusion. If it is in the membrane fraction, extract it in 1% DDM first, and keep 0.03% in every buffer",
			"凝胶过滤。若蛋白位于膜组分，先用 1% DDM 抽提，之后各缓冲液均含 0.03% DDM",
		}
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
		assay = question.Localize(Text{"A280 (ε = %s M⁻¹ cm⁻¹)", "A280（ε = %s M⁻¹ cm⁻¹）"}, formatNumber(analysis.ReducedExtinction))
	}
	return question.Localize(Text{
		"**Quality control.** Measure the concentration by %s. Confirm the mass by mass spectrometry, and the fold by a thermal shift or activity assay.",
		"**质控**：用 %s测浓度，用质谱确认分子量，并用差示扫描荧光法（DSF）或活性测定确认折叠正确。",
	}, assay)
}
