package fakemodel

import (
	"strings"

	"foldwell/server/internal/tools"
)

const backboneToolName = "generate_backbone"

var (
	helixCountPattern  = compileKeywords(`(\d+)[ -]?(?:parallel )?(?:α-|alpha[ -])?(?:heli|strand|chain|[条股个根]? ?α? ?螺旋|聚体)`)
	helixLengthPattern = compileKeywords(`(\d+)[ -]?(?:residue|amino|aa\b|mer\b|个?残基|个?氨基酸)`)
	totalLengthPattern = compileKeywords(`total|in all`, `共|总`)
	otherFoldPattern   = compileKeywords(`barrel|sheet|sandwich|hairpin|propeller|rossmann|beta|β`, `桶|片层|发夹`)
	numberWordReplacer = strings.NewReplacer(
		"two", "2", "three", "3", "four", "4", "five", "5", "six", "6",
		"dimer", "2-helix", "trimer", "3-helix", "tetramer", "4-helix", "pentamer", "5-helix", "hexamer", "6-helix",
		"二", "2", "两", "2", "双", "2", "三", "3", "四", "4", "五", "5", "六", "6")
)

var backboneIntent = Intent{
	Matches: newKeywordMatcher(
		`\b(generate|build|create|make|design|need|want|like|give) (\S+ ){0,5}(backbone|scaffold|coiled.coil|bundle)|backbone (generation|design)|`+
			`de novo (\S+ ){0,3}(backbone|bundle|protein|design)|protein from scratch`,
		`从头设计|(生成|设计|构建|[想需]要).{0,20}(骨架|主链|卷曲螺旋|螺旋束)|(骨架|主链)(生成|设计)`),
	WriteDirectAnswer: func(question Question) string {
		if !otherFoldPattern.MatchString(question.Text) {
			return ""
		}
		return question.Localize(Text{
			"## I cannot generate that fold\n\nThe backbone tool builds only parallel **coiled coils**. For another fold, ask an expert.\n\n",
			"## 无法生成这种折叠\n\n骨架工具只能生成平行的**卷曲螺旋**。其他折叠类型请咨询专家。\n\n",
		}) + formatNextSteps(question.Localize(Text{"Generate a three-helix coiled coil", "生成三股卷曲螺旋骨架"}))
	},
	Tool:           backboneToolName,
	BuildArguments: buildBackboneArguments,
	WriteAnswer:    newAnswerWriter(writeBackboneAnswer),
}

func buildBackboneArguments(question Question) any {
	text := numberWordReplacer.Replace(strings.ToLower(question.KeywordText))
	helixCount, helixLength := findInteger(helixCountPattern, text), findInteger(helixLengthPattern, text)
	if helixCount > 0 && totalLengthPattern.MatchString(text) {
		helixLength /= helixCount
	}
	return toolArguments{"helixCount": helixCount, "helixLength": helixLength}
}

func writeBackboneAnswer(question Question, backbone tools.GeneratedBackbone) string {
	return question.Localize(Text{
		"## %s\n\nThis is an ideal backbone of **%d parallel helices**, %d residues each. Coiled coils are the only fold that I can generate.\n\n" +
			"Check the peptide’s helicity by circular dichroism, and its number of helices by SEC-MALS or analytical ultracentrifugation.",
		"## %s\n\n这是由 **%d 条平行螺旋**组成的理想骨架，每条 %d 个残基。我只能生成卷曲螺旋这一种折叠类型。\n\n" +
			"请用圆二色谱检查多肽的螺旋含量，并用 SEC-MALS 或分析型超速离心确认寡聚状态。",
	}, backbone.Name, backbone.HelixCount, backbone.HelixLength)
}
