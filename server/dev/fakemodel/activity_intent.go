package fakemodel

import (
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/tools"
)

const activityToolName = "predict_activity"

var (
	activityPredictionPattern = compileKeywords(`(predict|estimate).{0,30}activit|activity prediction`, `预测.{0,30}(活性|酶活)|活性预测`)
	variantEffectPattern      = compileKeywords(`activ|variant|muta[nt]|effect|tolerat|score|rank`, `活性|酶活|突变|影响`)
	assayReferencePattern     = compileKeywords(`data|measure|table|csv|xlsx|column|round|test next`, `数据|实测|测定|表格|一轮|[”"]\s*列`)
	valueColumnPattern        = compileKeywords(`column [“"](.+?)[”"]|the (\S+) column|column (\w+)`, `[“"]([^“”"]+)[”"]\s*列`)
)

var activityIntent = Intent{
	Matches: func(question Question) bool {
		// A gene symbol such as A2M also matches variantPattern.
		namesVariant := question.HasKeyword(variantPattern) &&
			(question.HasKeyword(variantEffectPattern) || len(listSubjectSequences(question)) > 0 && !question.HasKeyword(lookupRequestPattern))
		usesAssay := findAssayFileID(question.Files) != "" && question.HasKeyword(assayReferencePattern)
		return namesVariant || usesAssay || question.HasKeyword(activityPredictionPattern)
	},
	WriteDirectAnswer: func(question Question) string {
		if question.HasKeyword(variantPattern) || findAssayFileID(question.Files) != "" {
			return ""
		}
		return question.Localize(Text{
			"## Which variants?\n\nName them, such as **A12V**, or attach a table of measured variants. " +
				"For the enzyme as it is, ask for its **function** or its **kcat**.",
			"## 请提供突变体\n\n请写出突变体（如 **A12V**），或添加突变体的实测数据表。如需了解酶本身，可以询问它的**功能**或 **kcat**。",
		})
	},
	Tool:           activityToolName,
	TakesSequence:  true,
	BuildArguments: buildActivityArguments,
	WriteAnswer: newAnswerWriter(func(question Question, prediction tools.ActivityPrediction) string {
		return writeActivityAnswer(question, prediction) + writeSiteWarning(question, prediction.Variants)
	}),
}

func buildActivityArguments(question Question) any {
	arguments := toolArguments{
		"sequence":        question.Subject.Label,
		"variants":        variantPattern.FindAllString(question.KeywordText, -1),
		"dataFileId":      findAssayFileID(question.Files),
		"alignmentFileId": findAlignmentFileID(question.Files),
	}
	if match := valueColumnPattern.FindStringSubmatch(question.Text); match != nil {
		arguments["valueColumn"] = strings.Join(match[1:], "")
	}
	return arguments
}

func writeActivityAnswer(question Question, prediction tools.ActivityPrediction) string {
	best := prediction.Variants[0]
	if prediction.Training == nil && best.Percentile == nil {
		return question.Localize(Text{
			"## Too little evidence to predict activity\n\nWith so few homologs, the score of **%s** mostly reflects amino acid similarity. " +
				"Even a mild change of a catalytic residue can abolish activity.",
			"## 证据不足，无法预测活性\n\n同源蛋白太少，**%s** 的得分主要反映氨基酸的相似性。催化残基即使只是温和替换，也可能完全失活。",
		}, best.Variant)
	}
	if prediction.Training == nil {
		return question.Localize(Text{
			"## How well the family tolerates %[1]s\n\n**%[1]s** scores higher than %d%% of all single substitutions. " +
				"The higher a variant ranks, the likelier it is to stay active.\n\n" +
				"Attach a table of measured variants to get predictions in the unit of your assay.",
			"## 蛋白家族对 %[1]s 的耐受程度\n\n**%[1]s** 的得分高于 %d%% 的单点突变。排名越靠前，越有可能保持活性。\n\n" +
				"添加突变体的实测数据表后，可以按你的测定单位给出预测值。",
		}, best.Variant, *best.Percentile)
	}
	verdict := Text{"which is enough to choose the next round by.", "足以用来挑选下一轮突变体。"}
	if prediction.Confidence == api.ConfidenceLow {
		verdict = Text{"which is **weak evidence**: measure more variants before relying on it.", "证据**较弱**，建议先测定更多突变体。"}
	}
	return question.Localize(Text{
		"## %[1]s ranks first\n\nA model of your %[2]d measured variants predicts **%[3]s** for it. " +
			"Its cross-validated Spearman correlation is %.2[4]f, %[5]s",
		"## %[1]s 排名第一\n\n根据 %[2]d 个实测突变体训练的模型，预测它的数值为 **%[3]s**。交叉验证的 Spearman 相关系数为 %.2[4]f，%[5]s",
	}, best.Variant, prediction.Training.VariantCount, formatNumber(best.Value), prediction.Training.CrossValidatedSpearman, question.Localize(verdict))
}

func writeSiteWarning(question Question, variants []tools.PredictedVariant) string {
	var names []string
	for _, variant := range variants {
		if variant.IsAtAnnotatedSite {
			names = append(names, variant.Variant)
		}
	}
	if len(names) == 0 {
		return ""
	}
	return question.Localize(Text{
		"\n\nAn annotated active or binding site is changed by **%s**, which may abolish function whatever the score.",
		"\n\n**%s** 改变了已注释的活性位点或结合位点，无论得分高低都可能导致失活。",
	}, joinItems(question, names))
}
