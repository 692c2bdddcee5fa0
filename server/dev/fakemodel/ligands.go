package fakemodel

import (
	"regexp"
	"strings"
)

var (
	labeledSMILESPattern = regexp.MustCompile(`SMILES\s*(?:is\b|[:：=是为])?\s*([!-~]{2,})`)
	smilesTokenPattern   = regexp.MustCompile(`[\w@+\-\[\]()=#/\\%.]{3,}`)
	organicSubsetPattern = regexp.MustCompile(`^(\[[^\]]+\]|Cl|Br|[BCNOPSFIcnos])(\[[^\]]+\]|Cl|Br|[BCNOPSFIcnos\d()=#/\\%.-])+$`)
)

// knownLigands replace a real model's knowledge of SMILES.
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
