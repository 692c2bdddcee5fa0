package fakemodel

import (
	"strings"

	"foldwell/server/internal/tools"
)

var (
	proteinPairPattern   = compileKeywords(`protein.protein|\b(proteins|structures|chains)\b|蛋白质?.?蛋白|两个(蛋白|结构)|两条链`)
	smallMoleculePattern = compileKeywords(`ligand|molecule|compound|配体|分子|化合物`)
)

func newProteinDockingIntent() Intent {
	return Intent{
		Tool:     "dock_proteins",
		Keywords: compileKeywords(dockingPattern.String() + `|(these|the two|both) .*(interact|bind)|两个.*(相互作用|互作|结合)`),
		Applies: func(question Question) bool {
			files, text := findStructureFiles(question)
			_, smiles := findLigand(text)
			hasTwoProteins := len(files) > 1 || len(findChainIDs(text)) > 1
			asksToDockPair := dockingPattern.MatchString(text) && proteinPairPattern.MatchString(text)
			return smiles == "" && (asksToDockPair || hasTwoProteins && !smallMoleculePattern.MatchString(text))
		},
		Capability:     Text{"Dock two attached protein structures", "对接所附的两个蛋白结构"},
		BuildArguments: buildProteinDockingArguments,
		MissingInput: Text{
			"## Which two proteins?\n\nAttach **two PDB or mmCIF files**, or attach one and name two of its chains, as in “Dock chain A and chain B”.",
			"## 请提供两个蛋白\n\n请添加**两个 PDB 或 mmCIF 文件**；或添加一个文件并指定其中两条链，例如“对接 A 链和 B 链”。",
		},
		WriteAnswer: decodeOutput(writeProteinDockingAnswer),
	}
}

// buildProteinDockingArguments takes any residues in the question for the first protein's.
func buildProteinDockingArguments(question Question) (any, bool) {
	files, text := findStructureFiles(question)
	chainIDs := findChainIDs(text)
	if len(files) == 0 || len(files) == 1 && len(chainIDs) < 2 {
		return nil, false
	}
	arguments := toolArguments{"receptorFileId": files[0].FileID, "partnerFileId": files[min(1, len(files)-1)].FileID}
	if len(chainIDs) > 0 {
		arguments.addList("receptorChains", chainIDs[:1]).addList("partnerChains", chainIDs[1:])
	}
	return arguments.addList("receptorResidues", siteResiduePattern.FindAllString(text, -1)), true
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
	}, strings.Join(best.PartnerResidues, ", "), strings.Join(best.ReceptorResidues, ", "))
	if docking.HasKnownResidues {
		return answer
	}
	return answer + question.Localize(Text{
		" If you know interface residues of the receptor, name them and I will keep only the poses that touch them.",
		"如果已知受体的界面残基，请告诉我，我会只保留接触这些残基的构象。",
	})
}
