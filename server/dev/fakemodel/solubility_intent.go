package fakemodel

import (
	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/tools"
)

var solubilityPattern = compileKeywords(`solub|inclusion bod|aggregat|precipitat|pellet`, `溶解|[可不]溶|包涵体|聚集|沉淀`)

var solubilityTextsByBand = map[protein.SolubilityBand]Text{
	protein.SolubilityHigh: {
		"## Likely to be soluble\n\nIts composition resembles that of proteins that express solubly in *E. coli*, " +
			"so **standard conditions** are a reasonable start.",
		"## 有望可溶表达\n\n它的氨基酸组成接近能在大肠杆菌中可溶表达的蛋白，可以先试**常规条件**。",
	},
	protein.SolubilityMedium: {
		"## Solubility is uncertain\n\nIts composition gives no clear signal. Induce at **18 °C** and compare " +
			"the soluble and insoluble fractions before scaling up.",
		"## 能否可溶表达尚不确定\n\n氨基酸组成没有给出明确倾向。建议在 **18 °C** 诱导，放大前先比较上清与沉淀。",
	},
	protein.SolubilityLow: {
		"## At risk of inclusion bodies\n\nIts composition resembles that of proteins that are often insoluble in *E. coli*. " +
			"Try an **MBP or SUMO fusion** and induce at 16–18 °C.",
		"## 有形成包涵体的风险\n\n它的氨基酸组成接近在大肠杆菌中常不可溶的蛋白。建议使用 **MBP 或 SUMO 融合标签**，并在 16–18 °C 诱导。",
	},
}

var solubilityIntent = Intent{
	Matches:        func(question Question) bool { return question.HasKeyword(solubilityPattern) },
	Tool:           "predict_solubility",
	TakesSequence:  true,
	BuildArguments: buildSequenceArguments,
	WriteAnswer:    newAnswerWriter(writeSolubilityAnswer),
}

func writeSolubilityAnswer(question Question, prediction tools.SolubilityPrediction) string {
	if prediction.MembraneHelixCount > 0 {
		return question.Localize(Text{
			"## Unlikely to be soluble\n\nIt is predicted to **cross a membrane**, so it needs a detergent. " +
				"For a soluble sample, express a domain without the membrane helices.",
			"## 难以可溶表达\n\n预测它含有**跨膜螺旋**，需要去垢剂。若要可溶样品，请只表达不含跨膜螺旋的结构域。",
		})
	}
	return question.Localize(solubilityTextsByBand[prediction.Band]) + "\n\n" + question.Localize(Text{
		"Keep buffers at least one pH unit from its pI of %.1f. The prediction cannot tell point mutants apart.",
		"缓冲液的 pH 应与等电点 %.1f 至少相差 1 个单位。这项预测不能区分点突变体之间的差异。",
	}, prediction.IsoelectricPoint)
}
