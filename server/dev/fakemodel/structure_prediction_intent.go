package fakemodel

import (
	"slices"

	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

var structurePredictionIntent = Intent{
	Matches: newKeywordMatcher(
		`\b(predict|model) (\S+ ){0,3}(structure|fold)\b|structure prediction|(homology|3D|build a) model|secondary structure|in 3D|`+
			`(run|use|with) (alpha|esm)fold|\bfold (this|it|my)\b|\b(it|this) folds?\b|(as|on) (a |the |this )?template`,
		`预测(.{0,60}的)?(一下|其|蛋白质?|三[维级]|3D|空间|\s)*结构([^的域]|$)|结构预测|建模|二级结构|三维模型|折叠成|(怎么|如何)折叠|为模板|[用跑] ?(alpha|esm)fold`),
	Tool:           "predict_structure",
	TakesSequence:  true,
	BuildArguments: buildStructurePredictionArguments,
	WriteAnswer:    newAnswerWriter(writeStructurePredictionAnswer),
}

func buildStructurePredictionArguments(question Question) any {
	arguments := toolArguments{"sequence": question.Subject.Label}
	files := listStructures(question)
	if len(files) == 0 {
		return arguments
	}
	// The template's own chains are not the target.
	question.Sequences = slices.DeleteFunc(slices.Clone(question.Sequences), func(sequence prompt.Sequence) bool {
		return isChainOfFile(sequence, files[0])
	})
	if !accessionPattern.MatchString(question.Subject.Label) {
		targets := listSubjectSequences(question)
		if len(targets) == 0 {
			return arguments
		}
		arguments["sequence"] = targets[0].Label
	}
	arguments["templateFileId"], arguments["templateChains"] = files[0].ID, findChainIDs(question.Text)
	return arguments
}

func writeStructurePredictionAnswer(question Question, prediction tools.StructurePrediction) string {
	model := prediction.Model
	if model == nil {
		return question.Localize(Text{
			"## Secondary structure only\n\nThe sequence suggests about **%d%% helix** and **%d%% strand**. " +
				"That is a rough guide, so do not place construct boundaries by it alone.",
			"## 仅预测了二级结构\n\n根据序列，α 螺旋约占 **%d%%**，β 折叠约占 **%d%%**。这只是粗略估计，请不要仅凭它确定截短体的边界。",
		}, prediction.HelixPercent, prediction.StrandPercent)
	}
	return question.Localize(Text{
		"## A homology model\n\nResidues %d–%d were modelled on %s, at **%d%% identity**.\n\n" +
			"The conserved core is the dependable part. Treat loops and surface side chains as guesses, above all before docking.",
		"## 同源模型\n\n残基 %d–%d 以 %s 为模板建模，序列一致性为 **%d%%**。\n\n" +
			"保守的核心区域较为可信；环区和表面侧链只是推测，用于对接时尤其要注意。",
	}, model.FirstResidue, model.LastResidue, model.Template, model.IdentityPercent)
}
