package fakemodel

import "strings"

var (
	greetingPattern = compileKeywords(`^\W*(hello|hi|hey|good (morning|afternoon|evening)|help)\W*(\w+\W*)?$|what (else )?can you|who are you|how can you help`,
		`^\s*([你您]好|嗨|在吗|帮助)\PL*$|你(都|还)?(能|会|可以)(帮我)?[做干]|你是谁`)
	acknowledgmentPattern = compileKeywords(`^[^?？]*(\b(thanks?|cheers|bye|goodbye|got it)\b|谢|再见|明白了|辛苦)[^?？]*$|^\s*(ok|okay|great|好的?|收到)\PL*$`)
)

var acknowledgmentIntent = newFixedAnswerIntent(
	func(question Question) bool {
		return question.HasKeyword(acknowledgmentPattern) && !question.HasNewInput()
	},
	Text{"You are welcome. Ask whenever you have another question.", "不客气，有其他问题可以随时提问。"})

var capabilitiesText = Text{
	"I am the development stand-in for the AI model. I recognise keywords and answer from the research tools’ real output. You can ask me to:\n\n" +
		"- Look up a protein, its pathways or its ligands\n" +
		"- Search for enzymes, source organisms, membrane proteins or receptors\n" +
		"- Analyse a sequence, find its homologs or predict its structure\n" +
		"- Predict solubility, kcat, optimum pH or the activity of variants\n" +
		"- Design mutations, sequence variants or a coiled-coil backbone\n" +
		"- Find the pockets of a structure, or dock a molecule or a protein to it\n" +
		"- Draft an experiment plan",
	"我是开发环境中基于规则的模拟模型，通过识别关键词调用研究工具，再根据真实的计算结果作答。你可以让我：\n\n" +
		"- 查询蛋白的信息、通路或配体\n" +
		"- 检索酶、来源物种、膜蛋白或受体\n" +
		"- 分析序列、查找同源蛋白或预测结构\n" +
		"- 预测溶解性、kcat、最适 pH 或突变体的活性\n" +
		"- 设计突变、序列变体或卷曲螺旋骨架\n" +
		"- 查找结构中的口袋，进行小分子或蛋白对接\n" +
		"- 起草实验方案",
}

// writeHelp answers a message that matches no intent.
func writeHelp(question Question) string {
	heading := Text{"## I did not understand that", "## 我没有理解这个问题"}
	if question.HasKeyword(greetingPattern) {
		heading = Text{"## What are you working on?", "## 你好，想研究什么？"}
	}
	examples := Text{
		"Look up human EGFR\nFind amylases from bacteria\nWhich receptors bind dopamine?",
		"查询人 EGFR 的信息\n查找细菌来源的淀粉酶\n多巴胺的受体有哪些？",
	}
	return strings.Join([]string{question.Localize(heading), question.Localize(capabilitiesText), formatNextSteps(question.Localize(examples))}, "\n\n")
}
