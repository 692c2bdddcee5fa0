package fakemodel

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"foldwell/server/internal/tools"
)

var (
	pocketPattern           = compileKeywords(`pocket|cavit|druggab|where .*\b(drug|molecule|ligand)s? .*bind`, `口袋|空腔`)
	interfacePattern        = compileKeywords(`interface|affinity|\bKd\b|complex|dimer`, `界面|亲和力|复合物|二聚`)
	structureFeaturePattern = compileKeywords(`structure|\bchains\b|\bbound\b|ligands? (\S+ ){0,3}(file|pdb)|resolution`,
		`结构([^域]|$)|几条链|(文件|里面).{0,8}(配体|分子)|分辨率`)
	disulfidePattern = compileKeywords(`disul(f|ph)ide`, `二硫键`)
	// sequenceTaskPattern matches a question for a sequence tool, even if it says "this structure".
	sequenceTaskPattern = compileKeywords(`mutat|solub|stab[il]|activity|k_?cat|\bpH\b|homolog`, `突变|溶解|可溶|稳定|活性[^位中口]|同源`)
)

var missingStructureText = Text{
	"## Which structure?\n\nAttach the protein as a **PDB or mmCIF file** from your drive. I cannot download one.",
	"## 请提供结构\n\n请从云盘添加该蛋白的 **PDB 或 mmCIF 文件**，我无法自行下载结构。",
}

var structureAnalysisIntent = Intent{
	Matches: func(question Question) bool {
		asksAboutFile := len(listStructures(question)) > 0 && slices.ContainsFunc(
			[]*regexp.Regexp{interfacePattern, structureFeaturePattern, disulfidePattern, sitePattern}, question.HasKeyword)
		return (asksAboutFile || question.HasKeyword(pocketPattern)) && !question.HasKeyword(sequenceTaskPattern)
	},
	WriteDirectAnswer: func(question Question) string {
		if len(listStructures(question)) > 0 {
			return ""
		}
		return question.Localize(missingStructureText)
	},
	Tool: "analyze_structure",
	BuildArguments: func(question Question) any {
		chainIDs := findChainIDs(question.Text)
		arguments := toolArguments{"fileId": listStructures(question)[0].ID, "chains": chainIDs}
		if lastIndex := len(chainIDs) - 1; lastIndex > 0 {
			arguments["chains"], arguments["partnerChains"] = chainIDs[:lastIndex], chainIDs[lastIndex:]
		}
		return arguments
	},
	WriteAnswer: newAnswerWriter(writeStructureAnswer),
}

func writeStructureAnswer(question Question, analysis tools.StructureAnalysis) string {
	heading := question.Localize(Text{"## One chain of %d residues", "## 单链结构，共 %d 个残基"}, analysis.ResidueCount)
	if analysis.ChainCount > 1 {
		heading = question.Localize(Text{"## %d chains, %d residues in all", "## %d 条链，共 %d 个残基"}, analysis.ChainCount, analysis.ResidueCount)
	}
	sections := []string{heading, describeLargestPocket(question, analysis.Pockets)}
	if analysis.Interface != nil {
		sections = append(sections, describeInterface(question, *analysis.Interface))
		if question.HasKeyword(interfacePattern) {
			sections[1], sections[2] = sections[2], sections[1]
		}
	}
	if question.HasKeyword(disulfidePattern) {
		sections = slices.Insert(sections, 1, question.Localize(Text{"Disulfide bonds in this file: **%s**.", "该文件中的二硫键：**%s**。"},
			cmp.Or(joinItems(question, analysis.Disulfides), question.Localize(Text{"none", "无"}))))
	}
	if analysis.MeanPLDDT > 0 {
		sections = append(sections, question.Localize(Text{
			"This is a predicted model. Loosely packed regions with a pLDDT below 70 can form pockets that do not exist.",
			"这是预测模型。pLDDT 低于 70 的松散区域可能形成并不存在的口袋。",
		}))
	}
	return strings.Join(sections, "\n\n")
}

func describeInterface(question Question, contact tools.InterfaceSummary) string {
	description := question.Localize(Text{"The interface of %s with %s buries **%s Å²**.", "%s 与 %s 之间的界面埋藏面积为 **%s Å²**。"},
		contact.Partners[0], contact.Partners[1], formatNumber(contact.BuriedArea))
	if contact.DissociationConstant == "" {
		return description
	}
	return description + question.Localize(Text{
		" Its contacts suggest a Kd of the order of **%s**. Measure it by SPR, BLI or ITC before you rely on it.",
		"根据界面接触估计，Kd 约在 **%s** 量级，请以 SPR、BLI 或 ITC 的实测值为准。",
	}, contact.DissociationConstant)
}

func describeLargestPocket(question Question, pockets []tools.PocketSummary) string {
	if len(pockets) == 0 {
		return question.Localize(Text{
			"It has **no enclosed pocket**, so a small molecule would have only shallow surface sites.",
			"它**没有明显的口袋**，小分子只能结合在较浅的表面位点。",
		})
	}
	if ligands := pockets[0].Ligands; len(ligands) > 0 {
		return question.Localize(Text{
			"The largest pocket holds a bound ligand (PDB code **%s**), which makes it the first site to dock into.",
			"最大的口袋中结合着配体（PDB 代码 **%s**），是对接的首选位点。",
		}, joinItems(question, ligands))
	}
	return question.Localize(Text{
		"The largest pocket is **empty** in this file. Compare its lining with what you know of the active site before docking into it.",
		"在这个文件中，最大的口袋内**没有配体**。对接前请核对构成口袋的残基是否与已知的活性位点相符。",
	})
}
