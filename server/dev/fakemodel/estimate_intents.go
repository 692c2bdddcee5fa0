package fakemodel

import "foldwell/server/internal/tools"

var optimumPHIntent = Intent{
	Matches: newKeywordMatcher(`\b(optim\w+|best|ideal|what|which)[ -](\w+ )?pH|pH.*\b(optim|best|prefer|profile|active)|(acidic|basic|alkaline) (condition|buffer)`,
		`(最适|最佳|最优|什么|哪个|多少).{0,4}(pH|酸碱)|pH.*(最[适佳高好]|合适)|[酸碱]性(条件|环境)`),
	Tool:           "predict_optimum_ph",
	TakesSequence:  true,
	BuildArguments: buildSequenceArguments,
	WriteAnswer: newEstimateWriter(Text{
		"## Optimum near pH %s\n\nScreen buffers from **pH %s to %s**. The closest measured homolog is %s, %d%% identical, with an optimum of pH %s.",
		"## 最适 pH 约为 %s\n\n建议在 **pH %s 至 %s** 之间筛选缓冲液。有实测值的同源蛋白中，最相近的是 %s，一致性 %d%%，最适 pH 为 %s。",
	}, Text{
		"## Measured optimum: pH %s\n\nThe catalogue has a measurement for this protein. " +
			"The optimum shifts with substrate and buffer, so screen from **pH %s to %s**.",
		"## 实测最适 pH 为 %s\n\n蛋白库中有该蛋白本身的实测值。最适 pH 会随底物和缓冲液变化，建议在 **pH %s 至 %s** 之间筛选。",
	}),
}

var kcatIntent = Intent{
	Matches: newKeywordMatcher(`k_?cat|turnover|how (fast|quickly|active)|per second|(catalytic|reaction) (rate|constant)|kinetic`,
		`转换数|周转数|催化(常数|速[率度])|反应速[率度]|多快|每秒|动力学`),
	Tool:           "predict_kcat",
	TakesSequence:  true,
	BuildArguments: buildSequenceArguments,
	WriteAnswer: newEstimateWriter(Text{
		"## kcat of the order of %s s⁻¹\n\nDepending on the substrate, expect **%s to %s s⁻¹**. " +
			"The closest measured homolog is %s, %d%% identical, at %s s⁻¹.",
		"## kcat 的量级约为 %s s⁻¹\n\n视底物而定，可能在 **%s 至 %s s⁻¹** 之间。有实测值的同源蛋白中，最相近的是 %s，一致性 %d%%，kcat 为 %s s⁻¹。",
	}, Text{
		"## Measured kcat: %s s⁻¹\n\nThe catalogue has this value for this protein, as a median over its substrates. " +
			"For an untested substrate, allow for %s to %s s⁻¹.",
		"## 实测 kcat 为 %s s⁻¹\n\n这是蛋白库中该蛋白本身的实测值，取各底物的中位数。对于未测过的底物，可能在 %s 至 %s s⁻¹ 之间。",
	}),
}

func newEstimateWriter(estimateText, measurementText Text) answerWriter {
	return newAnswerWriter(func(question Question, estimate tools.HomologEstimate) string {
		if estimate.OwnMeasurement != nil {
			return question.Localize(measurementText, formatNumber(*estimate.OwnMeasurement), formatNumber(estimate.Low), formatNumber(estimate.High))
		}
		closest := estimate.Homologs[0]
		return question.Localize(estimateText, formatNumber(estimate.Value), formatNumber(estimate.Low), formatNumber(estimate.High),
			describeProtein(question, closest.ProteinSummary), closest.IdentityPercent, formatNumber(closest.MeasuredValue))
	})
}
