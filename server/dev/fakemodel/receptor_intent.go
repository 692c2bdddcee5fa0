package fakemodel

import (
	"regexp"
	"slices"
	"strings"

	"foldwell/server/internal/tools"
)

const receptorToolName = "match_receptors"

var (
	bindingPattern = compileKeywords(`receptors? (of|for)\b|(which|what) (\w+ )?receptors?|\bligands?\b|\bbinds?\b|targets? of|acts? on|agonist`,
		`的受体|(哪[些个]|什么)受体|受体有哪些|配体|结合([^位]|$)|靶点|激动剂`)
	// ligandQuestionPattern matches a question whose one subject is the receptor.
	ligandQuestionPattern = compileKeywords(`(what|which|find|list)( \w+){0,3} ligands?|(ligand|agonist)s? (of|for)|what binds|what (\w+ )?does .* bind`,
		`的.{0,3}(配体|激动剂)|(哪些|什么)配体|结合(哪些|什么)`)
	receptorQuestionPattern = compileKeywords(`(which|what) (\w+ )?receptor`, `(哪[些个]|什么)受体`)
	// receptorNamePattern matches "insulin receptor", EGFR, HTR2A and an accession.
	receptorNamePattern = regexp.MustCompile(`receptor|^[A-Z\d]+R[A-Z]?\d*[A-Z]?$|` + accessionPattern.String())
	receptorWordPattern = compileKeywords(`\s*\b(receptors?|agonists?|acts?|natural|endogenous|molecules?|recogni[sz]es?|responds?)\b`)
)

var receptorIntent = Intent{
	Matches: func(question Question) bool {
		return question.HasKeyword(bindingPattern) && !question.HasKeyword(pathwayPattern)
	},
	WriteDirectAnswer: func(question Question) string {
		if ligand, receptor := findBindingPair(question); ligand != "" || receptor != "" {
			return ""
		}
		return question.Localize(Text{
			"## Which ligand or receptor?\n\nName one, as in “Which receptors bind serotonin?”. " +
				"For a protein of your own, attach its structure and ask me to dock a molecule.",
			"## 请说明配体或受体\n\n例如“血清素的受体有哪些？”。如果是你自己的蛋白，请添加它的结构文件进行对接。",
		})
	},
	Tool: receptorToolName,
	BuildArguments: func(question Question) any {
		ligand, receptor := findBindingPair(question)
		return toolArguments{"ligand": ligand, "receptor": receptor, "organism": findSourceOrganism(question.Text)}
	},
	WriteAnswer: newAnswerWriter(writeReceptorAnswer),
}

// findBindingPair returns "" for the side that the question asks for.
func findBindingPair(question Question) (ligand, receptor string) {
	phrases := slices.DeleteFunc(listNamePhrases(question.Text), func(phrase string) bool { return receptorWordPattern.ReplaceAllString(phrase, "") == "" })
	asksForReceptors := question.HasKeyword(receptorQuestionPattern)
	switch {
	case len(phrases) == 0 && asksForReceptors:
		return findEntryName(question), ""
	case len(phrases) == 0:
		return "", findEntryName(question)
	case asksForReceptors:
	case len(phrases) > 1 && rankAsReceptor(phrases[1]) > rankAsReceptor(phrases[0]):
		return phrases[0], phrases[1]
	case len(phrases) > 1:
		return phrases[1], phrases[0]
	case question.HasKeyword(ligandQuestionPattern):
		return "", phrases[0]
	case pronounPattern.MatchString(question.Text) && !namesNewProtein(question):
		return phrases[0], findEntryName(question)
	}
	return strings.TrimSpace(receptorWordPattern.ReplaceAllString(phrases[0], "")), ""
}

// rankAsReceptor is highest for the name of a receptor, and lowest for one that is not a protein's.
func rankAsReceptor(phrase string) int {
	switch {
	case receptorNamePattern.MatchString(phrase):
		return 2
	case proteinNamePattern.MatchString(phrase):
		return 1
	default:
		return 0
	}
}

func writeReceptorAnswer(question Question, matches tools.ReceptorMatches) string {
	best := matches.Pairings[0]
	text := Text{
		"## Receptors of %[1]s\n\nThe catalogue annotates these as binding it, such as %[2]s. Each row quotes the annotation behind it.",
		"## “%[1]s”的受体\n\n以下蛋白被注释为可与它结合，如 %[2]s。表中每一行都列出了所依据的注释。",
	}
	switch ligand, receptor := findBindingPair(question); {
	case ligand != "" && receptor != "":
		text = Text{"## Yes, they are annotated to bind\n\nThe catalogue lists **%[1]s** as binding %[2]s.", "## 有注释表明两者结合\n\n蛋白库的注释显示，%[2]s可结合 **%[1]s**。"}
	case matches.ListsLigands:
		text = Text{"## Annotated ligands\n\nThe best supported ligand of %[2]s is **%[1]s**.", "## 已注释的配体\n\n%[2]s的配体中，证据最充分的是 **%[1]s**。"}
	case best.IsBindingOnly:
		text = Text{
			"## Proteins that bind %[1]s\n\nOne is %[2]s. The matching annotations show binding, and do not say whether it is the receptor.",
			"## 可结合“%[1]s”的蛋白\n\n其中之一是 %[2]s。匹配的注释只表明两者结合，未说明它是否为受体。",
		}
	}
	return question.Localize(text, findTypedTerm(question, best.Ligand), describeProtein(question, best.Receptor)) + "\n\n" + question.Localize(Text{
		"The list is limited to this catalogue, and says nothing about affinity.",
		"结果仅限于本蛋白库收录的条目，且不反映亲和力的高低。",
	})
}
