package fakemodel

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"

	"foldwell/server/internal/tools"
)

var (
	dockingPattern       = compileKeywords(`\b(re-?)?dock(s|ed|ing)?\b|对接`)
	proteinLigandPattern = compileKeywords(`protein.ligand|binding (pose|mode)|蛋白质?.?配体|结合(模式|构象)`)
	ligandBindingPattern = compileKeywords(`bind|\bfits?\b|affinity|结合|亲和`)
	ownProteinPattern    = compileKeywords(`\b(this|my) (protein|enzyme|structure)|这个|该蛋白|我的`)
	pocketRankPattern    = compileKeywords(`pocket (\d)\b|口袋 ?(\d)\b|第 ?(\d) ?个口袋`)
	labeledSMILESPattern = regexp.MustCompile(`SMILES\s*(?:is\b|[:：=是为])?\s*([!-~]{2,})`)
	smilesTokenPattern   = regexp.MustCompile(`[\w@+\-\[\]()=#/\\%.]{3,}`)
	organicSubsetPattern = regexp.MustCompile(`^(\[[^\]]+\]|Cl|Br|[BCNOPSFIcnos])(\[[^\]]+\]|Cl|Br|[BCNOPSFIcnos\d()=#/\\%.-])+$`)
)

// knownLigands stand in for a real model's knowledge of SMILES.
var knownLigands = []struct {
	name   Text
	smiles string
}{
	{Text{"benzamidine", "苯甲脒"}, "NC(=N)c1ccccc1"},
	{Text{"biotin", "生物素"}, "OC(=O)CCCC[C@@H]1SC[C@@H]2NC(=O)N[C@H]12"},
	{Text{"aspirin", "阿司匹林"}, "CC(=O)Oc1ccccc1C(=O)O"},
	{Text{"caffeine", "咖啡因"}, "Cn1cnc2c1c(=O)n(C)c(=O)n2C"},
	{Text{"ibuprofen", "布洛芬"}, "CC(C)Cc1ccc(cc1)[C@H](C)C(=O)O"},
	{Text{"paracetamol", "对乙酰氨基酚"}, "CC(=O)Nc1ccc(O)cc1"},
	{Text{"glucose", "葡萄糖"}, "OC[C@H]1O[C@@H](O)[C@H](O)[C@@H](O)[C@@H]1O"},
	{Text{"ATP", "三磷酸腺苷"}, "Nc1ncnc2c1ncn2[C@@H]1O[C@H](COP(=O)(O)OP(=O)(O)OP(=O)(O)O)[C@@H](O)[C@H]1O"},
	{Text{"imatinib", "伊马替尼"}, "Cc1ccc(NC(=O)c2ccc(CN3CCN(C)CC3)cc2)cc1Nc1nccc(-c2cccnc2)n1"},
	{Text{"amprenavir", "安普那韦"}, "CC(C)CN(C[C@@H](O)[C@H](Cc1ccccc1)NC(=O)O[C@H]1CCOC1)S(=O)(=O)c1ccc(N)cc1"},
}

func newLigandDockingIntent() Intent {
	return Intent{
		Tool: "dock_ligand",
		// A reply to "Which ligand?" has no keyword.
		Keywords:       compileKeywords(`.`),
		Applies:        isLigandDockingQuestion,
		Capability:     Text{"Dock a small molecule into an attached structure", "把小分子对接到所附结构上"},
		BuildArguments: buildLigandDockingArguments,
		MissingInput: Text{
			"## Which structure and ligand?\n\nI need the protein as an attached **PDB or mmCIF file**, and the ligand as **SMILES** " +
				"or by a common name, as in “Dock benzamidine”.",
			"## 请提供结构和配体\n\n请添加蛋白的 **PDB 或 mmCIF 文件**，并给出配体的 **SMILES** 或常用名称，例如“对接苯甲脒”。",
		},
		Unavailable: Text{
			"## Docking is not available here\n\nThis server lacks **AutoDock Vina or Open Babel**, which small-molecule docking needs. " +
				"You can ask an expert to run it in a consultation.",
			"## 暂时无法对接\n\n本服务器缺少小分子对接所需的 **AutoDock Vina 或 Open Babel**。你可以通过专家咨询请专家完成对接。",
		},
		WriteAnswer: decodeOutput(writeLigandDockingAnswer),
	}
}

func isLigandDockingQuestion(question Question) bool {
	files, text := findStructureFiles(question)
	if dockingPattern.MatchString(text) || proteinLigandPattern.MatchString(text) {
		return true
	}
	name, smiles := findLigand(text)
	isOnlyLigand := strings.EqualFold(strings.Trim(text, " .。"), cmp.Or(name, smiles))
	hasProtein := len(files) > 0 || name == "" || ownProteinPattern.MatchString(text)
	return smiles != "" && hasProtein && (isOnlyLigand || ligandBindingPattern.MatchString(text))
}

// findLigand returns the SMILES in text, or the name and SMILES of a known ligand in it.
func findLigand(text string) (name, smiles string) {
	for _, token := range smilesTokenPattern.FindAllString(text, -1) {
		token = strings.TrimRight(token, ".")
		if inner, isParenthesized := strings.CutPrefix(token, "("); isParenthesized {
			token = strings.TrimSuffix(inner, ")")
		}
		if organicSubsetPattern.MatchString(token) && strings.Count(strings.ToUpper(token), "C") >= 2 {
			return "", token
		}
	}
	for _, ligand := range knownLigands {
		if containsPhrase(text, ligand.name.English) {
			return ligand.name.English, ligand.smiles
		}
		if strings.Contains(text, ligand.name.Chinese) {
			return ligand.name.Chinese, ligand.smiles
		}
	}
	if match := labeledSMILESPattern.FindStringSubmatch(text); match != nil {
		return "", match[1]
	}
	return "", ""
}

func buildLigandDockingArguments(question Question) (any, bool) {
	files, text := findStructureFiles(question)
	name, smiles := findLigand(text)
	if len(files) == 0 || smiles == "" {
		return nil, false
	}
	text = strings.ReplaceAll(text, smiles, " ")
	arguments := toolArguments{"fileId": files[0].FileID, "smiles": smiles, "ligandName": name}
	if rank := findInteger(pocketRankPattern, text); rank > 0 {
		arguments["pocket"] = rank
	}
	return arguments.addList("chains", findChainIDs(text)).addList("siteResidues", siteResiduePattern.FindAllString(text, -1)), true
}

// findInteger returns the number that one of pattern's groups captures in text, or 0.
func findInteger(pattern *regexp.Regexp, text string) int {
	match := pattern.FindStringSubmatch(text)
	if match == nil {
		return 0
	}
	number, _ := strconv.Atoi(strings.Join(match[1:], ""))
	return number
}

func writeLigandDockingAnswer(question Question, docking tools.LigandDocking) string {
	lead := question.Localize(Text{
		"## A pose for %s\n\nThe best pose around %s scores **%.1f kcal/mol**.",
		"## 对接构象：%s\n\n搜索中心：%s。最佳构象得分为 **%.1f kcal/mol**。",
	}, docking.Ligand, docking.Site, docking.Scores[0])
	var polarResidues []string
	for _, contact := range docking.Contacts {
		if contact.IsPolar {
			polarResidues = append(polarResidues, contact.Residue)
		}
	}
	if len(polarResidues) > 0 {
		lead += question.Localize(Text{" It is within hydrogen-bond distance of %s.", "它与 %s 处于氢键距离之内。"}, strings.Join(polarResidues, ", "))
	}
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
		"得分不能证明分子确实结合，请用热位移实验、ITC 或 SPR 验证。",
	})
}
