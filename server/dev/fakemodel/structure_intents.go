package fakemodel

import (
	"strings"

	"foldwell/server/internal/tools"
)

var (
	pocketPattern    = compileKeywords(`pocket|cavit|口袋|空腔`)
	interfacePattern = compileKeywords(`interface|affinity|\bKd\b|complex|界面|亲和力|复合物`)
	// sequenceTaskPattern matches a question for a sequence tool, even if it says "this structure".
	sequenceTaskPattern = compileKeywords(`mutat|solub|stab[il]|activity|k_?cat|\bpH\b|homolog|突变|溶解|可溶|稳定|活性[^位中口]|同源`)
)

// listStructureIntents returns the intents of the structure tools, most specific first.
func listStructureIntents() []Intent {
	return []Intent{
		newSequenceDesignIntent(),
		newBackboneIntent(),
		newProteinDockingIntent(),
		newLigandDockingIntent(),
		newStructurePredictionIntent(),
		newStructureAnalysisIntent(),
	}
}

func newStructureAnalysisIntent() Intent {
	return Intent{
		Tool: "analyze_structure",
		Keywords: compileKeywords(pocketPattern.String() + `|` + interfacePattern.String() + `|structure|(binding|active) site|\bchains\b|` +
			`\bbound\b|ligands? (\S+ ){0,3}(file|pdb)|文件.{0,8}配体|disul(f|ph)ide|resolution|结构[^域]|结构$|结合位点|活性(位点|中心)|二硫键|分辨率`),
		Applies: func(question Question) bool {
			files, text := findStructureFiles(question)
			return (len(files) > 0 || pocketPattern.MatchString(text)) && !sequenceTaskPattern.MatchString(text)
		},
		Capability: Text{"Find the pockets and interface of an attached structure", "分析所附结构的口袋和界面"},
		BuildArguments: func(question Question) (any, bool) {
			files, text := findStructureFiles(question)
			if len(files) == 0 {
				return nil, false
			}
			chainIDs := findChainIDs(text)
			arguments := toolArguments{"fileId": files[0].FileID}.addList("chains", chainIDs)
			if lastIndex := len(chainIDs) - 1; lastIndex > 0 {
				arguments.addList("chains", chainIDs[:lastIndex]).addList("partnerChains", chainIDs[lastIndex:])
			}
			return arguments, true
		},
		MissingInput: Text{
			"## Which structure?\n\nAttach a **PDB or mmCIF file** from your drive and ask again.",
			"## 请提供结构\n\n请从云盘添加 **PDB 或 mmCIF 文件**后再次提问。",
		},
		WriteAnswer: decodeOutput(writeStructureAnswer),
	}
}

func writeStructureAnswer(question Question, analysis tools.StructureAnalysis) string {
	heading := question.Localize(Text{"## One chain of %d residues", "## 单链结构，共 %d 个残基"}, analysis.ResidueCount)
	if analysis.ChainCount > 1 {
		heading = question.Localize(Text{"## %d chains, %d residues in all", "## %d 条链，共 %d 个残基"}, analysis.ChainCount, analysis.ResidueCount)
	}
	sections := []string{heading, describeLargestPocket(question, analysis.Pockets)}
	if contact := analysis.Interface; contact != nil && contact.DissociationConstant != "" {
		sections = append(sections, question.Localize(Text{
			"The contacts between %s and %s suggest a Kd of the order of **%s**. Measure it by SPR, BLI or ITC before you rely on it.",
			"根据 %s 与 %s 之间的接触，Kd 约在 **%s** 量级。使用前请用 SPR、BLI 或 ITC 实测。",
		}, contact.Partners[0], contact.Partners[1], contact.DissociationConstant))
		if interfacePattern.MatchString(question.Text) {
			sections[1], sections[2] = sections[2], sections[1]
		}
	}
	if analysis.MeanPLDDT > 0 {
		sections = append(sections, question.Localize(Text{
			"This is a predicted model. Loosely packed regions with a pLDDT below 70 can form pockets that do not exist.",
			"这是预测模型。pLDDT 低于 70 的松散区域可能形成并不存在的口袋。",
		}))
	}
	return strings.Join(sections, "\n\n")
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
		}, strings.Join(ligands, ", "))
	}
	return question.Localize(Text{
		"The largest pocket is **empty** in this file. Compare its lining with what you know of the active site before docking into it.",
		"在这个文件中，最大的口袋是**空的**。对接前请把它周围的残基与已知的活性位点对照。",
	})
}
