package fakemodel

import (
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

var (
	helixCountPattern       = compileKeywords(`(\d+)[ -]?(?:parallel )?(?:α-|alpha[ -])?(?:heli|strand|chain|[条股个根]? ?α? ?螺旋|聚体)`)
	helixLengthPattern      = compileKeywords(`(\d+)[ -]?(?:residue|amino|aa\b|mer\b|个?残基|个?氨基酸)`)
	totalLengthPattern      = compileKeywords(`total|in all|共|总`)
	pointMutationPattern    = compileKeywords(`mutation|突变`)
	structureMentionPattern = compileKeywords(`structure|backbone|结构|骨架`)
	numberWordReplacer      = strings.NewReplacer(
		"two", "2", "three", "3", "four", "4", "five", "5", "six", "6",
		"dimer", "2-helix", "trimer", "3-helix", "tetramer", "4-helix", "pentamer", "5-helix", "hexamer", "6-helix",
		"二", "2", "两", "2", "双", "2", "三", "3", "四", "4", "五", "5", "六", "6")
)

func newStructurePredictionIntent() Intent {
	return Intent{
		Tool: "predict_structure",
		Keywords: compileKeywords(`\b(predict|model) (\S+ ){0,2}(structure|fold)\b|structure prediction|(homology|3D) model|secondary structure|` +
			`(run|use|用|跑) ?(alpha|esm)fold|` +
			`\bfold (this|it|my)\b|as (a |the )?template|预测(.{0,60}的)?(其|蛋白质?|三维|3D|空间|\s)*结构([^的域]|$)|结构预测|建模|二级结构|三维模型|为模板`),
		Capability:     Text{"Predict secondary structure, or build a model on an attached template", "预测二级结构，或根据所附模板构建模型"},
		BuildArguments: buildStructurePredictionArguments,
		MissingInput: Text{
			"## Which protein?\n\nPaste the **sequence** to predict. For a 3D model, also attach the structure of a related protein as a template.",
			"## 请提供蛋白序列\n\n请粘贴要预测的**序列**。如需三维模型，请同时添加一个同源蛋白的结构作为模板。",
		},
		WriteAnswer: decodeOutput(writeStructurePredictionAnswer),
	}
}

func buildStructurePredictionArguments(question Question) (any, bool) {
	arguments := toolArguments{}
	if files, text := findStructureFiles(question); len(files) > 0 {
		arguments["templateFileId"] = files[0].FileID
		arguments.addList("templateChains", findChainIDs(text))
		// The template's own chains are not the target.
		question.Sequences = slices.DeleteFunc(slices.Clone(question.Sequences), func(sequence prompt.Sequence) bool {
			return isChainOfFile(sequence, files[0])
		})
	}
	reference, isFound := findProteinReference(question)
	arguments["sequence"] = reference
	return arguments, isFound
}

func writeStructurePredictionAnswer(question Question, prediction tools.StructurePrediction) string {
	model := prediction.Model
	if model == nil {
		return question.Localize(Text{
			"## Secondary structure only\n\nThe sequence suggests about **%d%% helix** and **%d%% strand**. " +
				"That is a rough guide, so do not place construct boundaries by it alone.",
			"## 仅预测了二级结构\n\n根据序列，螺旋约占 **%d%%**，折叠约占 **%d%%**。这只是粗略估计，请不要仅凭它确定构建体的边界。",
		}, prediction.HelixPercent, prediction.StrandPercent)
	}
	return question.Localize(Text{
		"## A homology model\n\nResidues %d–%d were modelled on %s, at **%d%% identity**.\n\n" +
			"The conserved core is the dependable part. Treat loops and surface side chains as guesses, above all before docking.",
		"## 同源模型\n\n残基 %d–%d 以 %s 为模板建模，序列一致性为 **%d%%**。\n\n" +
			"保守的核心区域较为可信；环区和表面侧链只是推测，用于对接时尤其要注意。",
	}, model.FirstResidue, model.LastResidue, model.Template, model.IdentityPercent)
}

func newBackboneIntent() Intent {
	return Intent{
		Tool: "generate_backbone",
		Keywords: compileKeywords(`\b(generate|build|create|make|design) (\S+ ){0,5}(backbone|scaffold|coiled.coil|bundle)|backbone (generation|design)|` +
			`de novo (\S+ ){0,3}(backbone|bundle|protein|design)|从头设计|(生成|设计|构建).{0,20}(骨架|主链|卷曲螺旋|螺旋束)|(骨架|主链)(生成|设计)`),
		Capability: Text{"Generate a coiled-coil backbone", "生成卷曲螺旋骨架"},
		BuildArguments: func(question Question) (any, bool) {
			text, arguments := numberWordReplacer.Replace(strings.ToLower(question.Text)), toolArguments{}
			helixCount, helixLength := findInteger(helixCountPattern, text), findInteger(helixLengthPattern, text)
			if helixCount > 0 && totalLengthPattern.MatchString(text) {
				helixLength /= helixCount
			}
			for name, number := range map[string]int{"helixCount": helixCount, "helixLength": helixLength} {
				if number > 0 {
					arguments[name] = number
				}
			}
			return arguments, true
		},
		WriteAnswer: decodeOutput(func(question Question, backbone tools.GeneratedBackbone) string {
			return question.Localize(Text{
				"## %s\n\nThis is an ideal backbone of **%d parallel helices**, %d residues each. Coiled coils are the only fold that I can generate.\n\n" +
					"Check the peptide’s helicity by circular dichroism, and its number of helices by SEC-MALS or analytical ultracentrifugation.",
				"## %s\n\n这是由 **%d 条平行螺旋**组成的理想骨架，每条 %d 个残基。我只能生成卷曲螺旋这一种折叠。\n\n" +
					"请用圆二色谱检查多肽的螺旋含量，并用 SEC-MALS 或分析型超速离心确认寡聚状态。",
			}, backbone.Name, backbone.HelixCount, backbone.HelixLength)
		}),
	}
}

func newSequenceDesignIntent() Intent {
	return Intent{
		Tool:           "design_sequence",
		Keywords:       compileKeywords(`\bdesign (\S+ ){0,3}(sequence|variant)|sequence design|redesign|序列设计|设计.{0,6}(序列|变体)|重新设计`),
		Applies:        func(question Question) bool { return !pointMutationPattern.MatchString(question.Text) },
		Capability:     Text{"Design sequence variants", "设计序列变体"},
		BuildArguments: buildSequenceDesignArguments,
		MissingInput:   missingSequenceText,
		WriteAnswer:    decodeOutput(writeSequenceDesignAnswer),
	}
}

func buildSequenceDesignArguments(question Question) (any, bool) {
	arguments, isFound := buildDesignArguments(question)
	files, text := findStructureFiles(question)
	for _, file := range files {
		isSource := slices.ContainsFunc(question.Sequences, func(sequence prompt.Sequence) bool {
			return sequence.Label == arguments["sequence"] && isChainOfFile(sequence, file)
		})
		// A structure from an earlier turn may belong to another protein.
		if isSource || file == files[0] && (len(question.EarlierResults) == 0 || structureMentionPattern.MatchString(text)) {
			arguments["structureFileId"] = file.FileID
		}
	}
	return arguments, isFound
}

func writeSequenceDesignAnswer(question Question, design tools.SequenceDesign) string {
	answer := question.Localize(Text{
		"## Designs from cautious to bold\n\nStart with the cautious one, **%s**. Each later design adds substitutions, and with them risk.\n\n",
		"## 从保守到激进的设计方案\n\n建议先试保守方案 **%s**。后面的方案逐步增加替换，风险也随之增加。\n\n",
	}, design.Variants[0].Substitutions)
	if design.Confidence == api.ConfidenceLow {
		return answer + question.Localize(Text{
			"The evidence for these designs is weak, so have an expert review them before you order.",
			"这些设计的依据较弱，下单前请先请专家评估。",
		})
	}
	return answer + question.Localize(Text{
		"Express them beside the original protein, and compare yield, melting temperature and activity.",
		"请与原始蛋白平行表达，比较产量、熔解温度和活性。",
	})
}
