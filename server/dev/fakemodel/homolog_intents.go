package fakemodel

import (
	"foldwell/server/internal/api"
	"foldwell/server/internal/tools"
)

var (
	homologPattern = compileKeywords(`homolog|ortholog|similar|blast|同源|相似`)

	functionTransferTexts = map[api.Confidence]Text{
		api.ConfidenceHigh:   {"At this identity the two very likely share their function.", "在这样的一致性下，两者的功能很可能相同。"},
		api.ConfidenceMedium: {"The two probably share their chemistry, but the substrate may differ.", "两者的作用机制可能相同，但底物未必一致。"},
		api.ConfidenceLow:    {"That is enough for a shared fold or domain, not for the same function.", "这只说明两者有相同的折叠或结构域，不足以断定功能相同。"},
	}
)

func newHomologIntent() Intent {
	return Intent{
		Tool:     "find_homologs",
		Keywords: compileKeywords(homologPattern.String() + `|pathway|通路|function|identify|annotate|encode|what (protein |enzyme )?is this|what does .* do\b|功能|是什么蛋白|鉴定`),
		// The function of a named protein is looked up, not inferred.
		Applies: func(question Question) bool {
			name, _ := findProteinName(question)
			isUnnamed := name == "" && findLatestAccession(question) == ""
			return isUnnamed || question.Text != question.RawText || homologPattern.MatchString(question.Text)
		},
		IsCombinable:   true,
		Capability:     Text{"Find homologs and infer a function", "查找同源蛋白并推断功能"},
		BuildArguments: buildProteinArguments,
		MissingInput:   missingSequenceText,
		WriteAnswer:    decodeCatalogOutput(writeHomologAnswer),
	}
}

func newOptimumPHIntent() Intent {
	return Intent{
		Tool:           "predict_optimum_ph",
		Keywords:       compileKeywords(`(optim\w+|best|what|which)[ -]pH|pH optim|(最适|最佳|最优|什么|哪个)宜?的?\s*pH`),
		IsCombinable:   true,
		Capability:     Text{"Estimate an enzyme's optimum pH and kcat", "估计酶的最适 pH 和 kcat"},
		BuildArguments: buildProteinArguments,
		MissingInput:   missingSequenceText,
		WriteAnswer: newEstimateWriter(Text{
			"## Optimum near pH %s\n\nScreen buffers from **pH %s to %s**. The closest measured homolog is %s, %d%% identical, with an optimum of pH %s.",
			"## 最适 pH 约为 %s\n\n建议在 **pH %s 至 %s** 之间筛选缓冲液。有实测值的最近同源蛋白是 %s，一致性 %d%%，最适 pH 为 %s。",
		}, Text{
			"## Measured optimum: pH %s\n\nThe catalogue has a measurement for this protein. " +
				"The optimum shifts with substrate and buffer, so screen from **pH %s to %s**.",
			"## 实测最适 pH 为 %s\n\n蛋白库中有该蛋白本身的实测值。最适 pH 会随底物和缓冲液变化，建议在 **pH %s 至 %s** 之间筛选。",
		}),
	}
}

func newKcatIntent() Intent {
	return Intent{
		Tool:           "predict_kcat",
		Keywords:       compileKeywords(`k_?cat|turnover|how fast|catalytic (rate|constant)|转换数|周转数|催化常数|催化速率`),
		IsCombinable:   true,
		BuildArguments: buildProteinArguments,
		MissingInput:   missingSequenceText,
		WriteAnswer: newEstimateWriter(Text{
			"## kcat in the order of %s s⁻¹\n\nDepending on the substrate, expect **%s to %s s⁻¹**. " +
				"The closest measured homolog is %s, %d%% identical, at %s s⁻¹.",
			"## kcat 的量级约为 %s s⁻¹\n\n视底物而定，可能在 **%s 至 %s s⁻¹** 之间。有实测值的最近同源蛋白是 %s，一致性 %d%%，kcat 为 %s s⁻¹。",
		}, Text{
			"## Measured kcat: %s s⁻¹\n\nThe catalogue has this value for this protein, as a median over its substrates. " +
				"For an untested substrate, allow for %s to %s s⁻¹.",
			"## 实测 kcat 为 %s s⁻¹\n\n这是蛋白库中该蛋白本身的实测值，取各底物的中位数。对于未测过的底物，可能在 %s 至 %s s⁻¹ 之间。",
		}),
	}
}

func newEstimateWriter(estimateText, measurementText Text) AnswerWriter {
	return decodeCatalogOutput(func(question Question, estimate tools.HomologEstimate) string {
		if estimate.OwnMeasurement != nil {
			return question.Localize(measurementText, formatNumber(*estimate.OwnMeasurement), formatNumber(estimate.Low), formatNumber(estimate.High))
		}
		closest := estimate.Homologs[0]
		return question.Localize(estimateText, formatNumber(estimate.Value), formatNumber(estimate.Low), formatNumber(estimate.High),
			describeProtein(question, closest.ProteinSummary), closest.IdentityPercent, formatNumber(closest.MeasuredValue))
	})
}

func writeHomologAnswer(question Question, search tools.HomologSearch) string {
	closest := search.Homologs[0]
	answer := question.Localize(Text{
		"## Closest homolog: %s\n\n%s is %d%% identical over %d%% of the sequence. ",
		"## 最近的同源蛋白：%s\n\n%s与它的一致性为 %d%%，覆盖序列的 %d%%。",
	}, closest.Name, describeProtein(question, closest.ProteinSummary), closest.IdentityPercent, closest.CoveragePercent)
	answer += question.Localize(functionTransferTexts[search.Confidence]) + "\n\n"
	if search.Family != "" {
		answer += question.Localize(Text{"The homolog belongs to the %s. ", "该同源蛋白属于 %s。"}, search.Family)
	}
	if len(search.Pathways) > 0 {
		answer += question.Localize(Text{"Its pathways include “%s”. ", "它参与的通路包括“%s”。"}, search.Pathways[0])
	}
	if len(closest.ECNumbers) > 0 {
		answer += question.Localize(Text{"Its enzyme class is EC %s. ", "它的酶分类号为 EC %s。"}, closest.ECNumbers[0])
	}
	return answer + describeFunction(question, search.Function, search.GOFunctions)
}
