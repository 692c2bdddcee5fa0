package fakemodel

import (
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/tools"
)

const substitutionExpression = `\b(?:[ac-ik-np-tvwy]\d+[ac-ik-np-tvwy]|[a-z]{3}\d+[a-z]{3})\b`

var (
	variantPattern            = compileKeywords(substitutionExpression + `(?:[/:+]` + substitutionExpression + `)*`)
	activityPredictionPattern = compileKeywords(`(predict|estimate).{0,30}activit|activity prediction|预测.{0,30}(活性|酶活)|活性预测`)
	assayReferencePattern     = compileKeywords(`data|measure|table|csv|xlsx|column|next|数据|实测|测定|表格|下一轮|[“"].+[”"]\s*列`)
	valueColumnPattern        = compileKeywords(`column [“"](.+?)[”"]|the (\S+) column|column (\w+)|[“"]([^“”"]+)[”"]\s*列`)
)

func newActivityIntent() Intent {
	return Intent{
		Tool:     "predict_activity",
		Keywords: compileKeywords(`activ|variant|mutant|mutation|effect|tolerat|score|rank|column|活性|酶活|突变|影响|[”"]\s*列`),
		Applies: func(question Question) bool {
			text := removeSequenceNames(question)
			usesAssay := findAssayFileID(question) != "" && assayReferencePattern.MatchString(text)
			return usesAssay || variantPattern.MatchString(text) || activityPredictionPattern.MatchString(text)
		},
		IsCombinable:   true,
		Capability:     Text{"Predict the activity of variants, also from your own measurements", "预测突变体的活性，也可以使用你的实测数据"},
		BuildArguments: buildActivityArguments,
		MissingInput: Text{
			"## Which protein and variants?\n\nGive the protein and name its variants, such as **A12V**, or attach a table of measured variants. " +
				"For the enzyme as it is, ask for its **function** or its **kcat**.",
			"## 请提供蛋白和突变体\n\n请给出蛋白及其突变体（如 **A12V**），或添加突变体的实测数据表。如需了解酶本身，可以询问它的**功能**或 **kcat**。",
		},
		WriteAnswer: decodeOutput(writeActivityAnswer),
	}
}

func findAssayFileID(question Question) string {
	if files := question.ListFiles(api.FileCategoryWetlab); len(files) > 0 {
		return files[0].ID.String()
	}
	return ""
}

func buildActivityArguments(question Question) (any, bool) {
	reference, isFound := findProteinReference(question)
	variants, fileID := variantPattern.FindAllString(removeSequenceNames(question), -1), findAssayFileID(question)
	arguments := map[string]any{
		"sequence":        reference,
		"variants":        variants,
		"dataFileId":      fileID,
		"alignmentFileId": findAlignmentFileID(question),
	}
	if match := valueColumnPattern.FindStringSubmatch(question.Text); match != nil {
		arguments["valueColumn"] = strings.Join(match[1:], "")
	}
	return arguments, isFound && (len(variants) > 0 || fileID != "")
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
			"## How well the family tolerates it\n\n**%s** scores higher than %d%% of all single substitutions. " +
				"The higher a variant ranks, the likelier it is to stay active.\n\n" +
				"Attach a table of measured variants to get predictions in the unit of your assay.",
			"## 蛋白家族对突变的耐受程度\n\n**%s** 的得分高于 %d%% 的单点替换。排名越靠前，越有可能保持活性。\n\n" +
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
