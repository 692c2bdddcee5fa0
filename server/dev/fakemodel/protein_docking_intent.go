package fakemodel

import (
	"slices"

	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

const proteinDockingToolName = "dock_proteins"

var (
	proteinPairPattern     = compileKeywords(`protein.protein|\b(proteins|structures|chains)\b`, `蛋白质?.?蛋白|两个(蛋白|结构)|两条链`)
	pairInteractionPattern = compileKeywords(`interact|\bbinds?\b|complex (of|between)|form a complex|together`, `相互作用|互作|结合([^位口]|$)|形成复合物`)
	smallMoleculePattern   = compileKeywords(`ligand|molecule|compound|drug`, `配体|小分子|化合物|药物`)
)

var proteinDockingIntent = Intent{
	Matches: func(question Question) bool {
		if _, smiles := findLigand(question.Text); smiles != "" || question.HasKeyword(smallMoleculePattern) {
			return false
		}
		return question.HasKeyword(dockingPattern) && (hasTwoProteins(question) || question.HasKeyword(proteinPairPattern)) ||
			question.HasKeyword(pairInteractionPattern) && !question.HasKeyword(receptorQuestionPattern) && len(listDockingPartners(question)) > 1
	},
	WriteDirectAnswer: func(question Question) string {
		if hasTwoProteins(question) {
			return ""
		}
		return question.Localize(Text{
			"## Which two proteins?\n\nAttach **two PDB or mmCIF files**, or attach one and name two of its chains, as in “Dock chain A and chain B”.",
			"## 请提供两个蛋白\n\n请添加**两个 PDB 或 mmCIF 文件**；或添加一个文件并指定其中两条链，例如“对接 A 链和 B 链”。",
		})
	},
	Tool:           proteinDockingToolName,
	BuildArguments: buildProteinDockingArguments,
	WriteAnswer:    newAnswerWriter(writeProteinDockingAnswer),
}

// listDockingPartners omits a structure that a tool saved, such as a ligand pose, unless the question names it.
func listDockingPartners(question Question) []prompt.File {
	return slices.DeleteFunc(listStructures(question), func(file prompt.File) bool {
		return !slices.Contains(question.Files, file) && !isFileNamed(question, file)
	})
}

func hasTwoProteins(question Question) bool {
	fileCount := len(listDockingPartners(question))
	return fileCount > 1 || fileCount == 1 && len(findChainIDs(question.Text)) > 1
}

// buildProteinDockingArguments assigns any residues in the question to the first protein.
func buildProteinDockingArguments(question Question) any {
	files, chainIDs := listDockingPartners(question), findChainIDs(question.Text)
	receptorChainCount := min(1, len(chainIDs))
	return toolArguments{
		"receptorFileId":   files[0].ID,
		"partnerFileId":    files[min(1, len(files)-1)].ID,
		"receptorChains":   chainIDs[:receptorChainCount],
		"partnerChains":    chainIDs[receptorChainCount:],
		"receptorResidues": siteResiduePattern.FindAllString(question.Text, -1),
	}
}

func writeProteinDockingAnswer(question Question, docking tools.ProteinDocking) string {
	best := docking.Poses[0]
	answer := question.Localize(Text{
		"## Candidate poses\n\nThe best fit by shape puts **%s** of the partner against **%s** of the receptor. " +
			"It is a hypothesis: any two proteins give poses, whether or not they bind.\n\n" +
			"To test a pose, mutate two or three of its interface residues and measure binding.",
		"## 候选构象\n\n形状最匹配的构象中，配体蛋白的 **%s** 与受体的 **%s** 接触。" +
			"这只是假设：任意两个蛋白无论是否结合，都能得到对接构象。\n\n" +
			"要验证某个构象，可以突变其界面上的两三个残基，再测定结合。",
	}, joinItems(question, best.PartnerResidues), joinItems(question, best.ReceptorResidues))
	if docking.HasKnownResidues {
		return answer
	}
	return answer + question.Localize(Text{
		" If you know interface residues of the receptor, ask me to dock again and name them, to keep only the poses that touch them.",
		"如果已知受体的界面残基，可以写明这些残基并重新对接，只保留与它们接触的构象。",
	})
}
