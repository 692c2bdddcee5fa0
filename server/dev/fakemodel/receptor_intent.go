package fakemodel

import (
	"cmp"

	"foldwell/server/internal/tools"
)

var (
	ligandQuestionPattern = compileKeywords(`(what|which|find|list)( \w+){0,2} ligands?|ligands? (of|for)|what binds|的配体|(哪些|什么)配体`)
	receptorWordPattern   = compileKeywords(`\b(receptors?)\b`)
	bindingPairPattern    = compileKeywords(`\b(?:does|can|will) (.+?) bind (.+)`)
)

func newReceptorIntent() Intent {
	return Intent{
		Tool: "match_receptors",
		Keywords: compileKeywords(`receptors? (of|for|that bind|binds?)\b|(which|what) (\w+ )?receptors?|\bligands?\b|what binds|` +
			bindingPairPattern.String() + `|的受体|(哪些|什么)受体|受体有哪些|配体`),
		Applies:        func(question Question) bool { return !pathwayPattern.MatchString(question.Text) },
		Capability:     Text{"Match ligands and receptors", "匹配配体与受体"},
		BuildArguments: buildReceptorArguments,
		MissingInput: Text{
			"## Which ligand or receptor?\n\nName one, as in “Which receptors bind serotonin?”.",
			"## 请说明配体或受体\n\n例如“血清素的受体有哪些？”。",
		},
		WriteAnswer: decodeCatalogOutput(writeReceptorAnswer),
	}
}

func buildReceptorArguments(question Question) (any, bool) {
	text := newSubjectText(question)
	organism := text.cutPhrase(organismPattern)
	var ligand, receptor string
	if ligandQuestionPattern.MatchString(question.Text) {
		receptor = cmp.Or(question.FindAccession(), text.joinKeywords(), findLatestAccession(question))
	} else if pair := text.cutMatch(bindingPairPattern); pair != nil {
		ligand, receptor = subjectText(pair[0]).joinKeywords(), subjectText(pair[1]).joinKeywords()
	} else {
		text.cutMatch(receptorWordPattern)
		ligand = text.joinKeywords()
	}
	return map[string]string{"ligand": ligand, "receptor": receptor, "organism": organism}, ligand+receptor != ""
}

func writeReceptorAnswer(question Question, matches tools.ReceptorMatches) string {
	best := matches.Pairings[0]
	text := Text{
		"## Receptors of %[1]s\n\nThe catalogue annotates these as binding it, such as %[2]s. Each row quotes the annotation behind it.",
		"## %[1]s的受体\n\n以下蛋白被注释为可与它结合，如 %[2]s。表中每一行都列出了所依据的注释。",
	}
	if matches.ListsLigands {
		text = Text{
			"## Annotated ligands\n\nThe best supported ligand of %[2]s is **%[1]s**.",
			"## 已注释的配体\n\n%[2]s证据最充分的配体是 **%[1]s**。",
		}
	} else if best.IsBindingOnly {
		text = Text{
			"## Proteins that bind %[1]s\n\nOne is %[2]s. The matching annotations show binding, and do not say whether it is the receptor.",
			"## 可结合 %[1]s 的蛋白\n\n其中之一是 %[2]s。匹配的注释只表明两者结合，未说明它是否为受体。",
		}
	}
	return question.Localize(text, findTypedTerm(question, best.Ligand), describeProtein(question, best.Receptor)) + "\n\n" + question.Localize(Text{
		"The list is limited to this catalogue, and says nothing about affinity.",
		"结果仅限于本蛋白库收录的条目，且不反映亲和力的高低。",
	})
}
