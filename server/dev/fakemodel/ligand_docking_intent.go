package fakemodel

import (
	"strings"

	"foldwell/server/internal/tools"
)

const ligandDockingToolName = "dock_ligand"

var (
	dockingPattern       = compileKeywords(`\b(re-?)?dock(s|ed|ing)?\b`, `对接`)
	proteinLigandPattern = compileKeywords(`protein.ligand|binding (pose|mode)`, `蛋白质?.?配体|结合(模式|构象)`)
	ligandBindingPattern = compileKeywords(`bind|\b(fit|sit)s?\b|affinity|inhibit`, `结合|亲和|抑制`)
	ownProteinPattern    = compileKeywords(`\b(this|my) (protein|enzyme|structure)`, `这个|该蛋白|我的`)
	pocketRankPattern    = compileKeywords(`pocket (\d)\b`, `口袋 ?(\d)\b|第 ?(\d) ?个口袋`)
)

var ligandDockingIntent = Intent{
	Matches: func(question Question) bool {
		name, smiles := findLigand(question.Text)
		// Without a structure, a question such as "Does ABL1 bind ATP?" is one for the catalog.
		asksAboutBinding := question.HasKeyword(ligandBindingPattern) && (name == "" || question.HasKeyword(ownProteinPattern))
		hasStructure := len(listStructures(question)) > 0 && !question.HasKeyword(sequenceTaskPattern) && !question.HasKeyword(searchPattern)
		return question.HasKeyword(dockingPattern) || question.HasKeyword(proteinLigandPattern) || smiles != "" && (asksAboutBinding || hasStructure)
	},
	WriteDirectAnswer: writeMissingDockingInput,
	Tool:              ligandDockingToolName,
	BuildArguments:    buildLigandDockingArguments,
	WriteAnswer:       newAnswerWriter(writeLigandDockingAnswer),
}

func writeMissingDockingInput(question Question) string {
	_, isUnavailable := question.UnavailableTools[ligandDockingToolName]
	switch _, smiles := findLigand(question.Text); {
	case isUnavailable:
		return question.Localize(Text{
			"## Docking is not available here\n\nThis server lacks **AutoDock Vina or Open Babel**, which small-molecule docking needs. " +
				"You can ask an expert to run it in a consultation.",
			"## 暂时无法对接\n\n本服务器缺少小分子对接所需的 **AutoDock Vina 或 Open Babel**。你可以发起咨询，请专家完成对接。",
		})
	case len(listStructures(question)) == 0:
		return question.Localize(missingStructureText)
	case smiles == "":
		var names []string
		for _, ligand := range knownLigands {
			names = append(names, question.Localize(ligand.name))
		}
		return question.Localize(Text{
			"## Which ligand?\n\nSend its **SMILES**. By name I know only these: %s.\n\n",
			"## 请提供配体\n\n请发送配体的 **SMILES**。以下分子也可以直接写名称：%s。\n\n",
		}, joinItems(question, names)) + formatNextSteps(question.Localize(Text{"Try %s as an example", "以%s为例"}, names[0]))
	default:
		return ""
	}
}

func buildLigandDockingArguments(question Question) any {
	name, smiles := findLigand(question.Text)
	text := strings.ReplaceAll(question.Text, smiles, " ")
	return toolArguments{
		"fileId":       listStructures(question)[0].ID,
		"smiles":       smiles,
		"ligandName":   name,
		"pocket":       findInteger(pocketRankPattern, text),
		"chains":       findChainIDs(text),
		"siteResidues": siteResiduePattern.FindAllString(text, -1),
	}
}

func describeBestPose(question Question, docking tools.LigandDocking) string {
	description := question.Localize(Text{
		"The best pose around %s scores **%.1f kcal/mol**.",
		"搜索中心：%s。最佳构象的得分为 **%.1f kcal/mol**。",
	}, docking.Site, docking.Scores[0])
	var polarResidues []string
	for _, contact := range docking.Contacts {
		if contact.IsPolar {
			polarResidues = append(polarResidues, contact.Residue)
		}
	}
	if len(polarResidues) == 0 {
		return description
	}
	return description + question.Localize(Text{" It is within hydrogen-bond distance of %s.", "配体与 %s 的距离在氢键范围内。"}, joinItems(question, polarResidues))
}

func writeLigandDockingAnswer(question Question, docking tools.LigandDocking) string {
	lead := question.Localize(Text{"## A pose for %s\n\n", "## 对接构象：%s\n\n"}, docking.Ligand) + describeBestPose(question, docking)
	control := Text{
		"As a control, dock a known binder into the same site and compare the scores.",
		"建议把一个已知能结合的分子对接到同一位点作为对照，比较两者的得分。",
	}
	switch {
	case docking.MissesBoundPose():
		control = Text{
			"It **does not reproduce** the pose of the same molecule in your file. Trust the file, and treat docking at this site with caution.",
			"它**没有重现**文件中同一分子的构象。请以文件为准，并谨慎对待该位点的对接结果。",
		}
	case docking.RedockingRMSD != nil:
		control = Text{
			"It reproduces the pose of the same molecule in your file, so this site suits the method.",
			"它重现了文件中同一分子的构象，说明该方法适用于这个位点。",
		}
	}
	return lead + "\n\n" + question.Localize(control) + question.Localize(Text{
		" A score does not show that a molecule binds; a thermal shift assay, ITC or SPR does.",
		"得分不能证明分子确实结合，请用 DSF、ITC 或 SPR 验证。",
	})
}
