package fakemodel

import (
	"cmp"
	"encoding/json"
	"regexp"
	"slices"
	"strings"

	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

const (
	lookupToolName   = "get_protein"
	maxNameWordCount = 3
)

var (
	// proteinNamePattern matches a gene symbol, or a word with the ending of a protein's name.
	proteinNamePattern = regexp.MustCompile(`\w[A-Z\d]|(ase|in|zyme|receptor|factor|porter|hormone)s?\b|酶|蛋白`)
	// distinctNamePattern is stricter, because a match overrides the protein of the conversation.
	distinctNamePattern  = regexp.MustCompile(`\b([A-Z][A-Z\d]{2,}|\w{3,}([^e]ase|zyme|[^aeh]in))\b`)
	pronounPattern       = compileKeywords(`\b(this|these|its?|my|our)\b|它|这|该|其|我的`)
	lookupRequestPattern = compileKeywords(`look ?up|查询`)
)

var missingProteinNameText = Text{
	English: "## Which protein?\n\nGive its name, its gene or its UniProt accession, as in “Look up human EGFR”.",
	Chinese: "## 请说明是哪个蛋白\n\n请给出蛋白名称、基因名或 UniProt 登录号，例如“查询人 EGFR 的信息”。",
}

func newLookupIntent() Intent {
	return Intent{
		Tool:     lookupToolName,
		Keywords: compileKeywords(`look ?up|(tell me|know) about|entry|where is|what('s| is| does)|\binfo|function of|查询|查一下|介绍|是[干做]?什么|信息|功能|` + accessionPattern.String()),
		Applies: func(question Question) bool {
			name, _ := findProteinName(question)
			return proteinNamePattern.MatchString(name) || name != "" && lookupRequestPattern.MatchString(question.Text)
		},
		Capability:     Text{"Look up a protein by name, gene or accession", "按名称、基因或登录号查询蛋白"},
		BuildArguments: func(question Question) (any, bool) { return buildLookupArguments(question, "") },
		WriteAnswer:    decodeCatalogOutput(writeLookupAnswer),
	}
}

// newPrerequisiteLookupIntent fetches the sequence for a question of sequenceIntents that only names a protein.
func newPrerequisiteLookupIntent(sequenceIntents []Intent) Intent {
	intent := newLookupIntent()
	namesProtein := intent.Applies
	intent.Keywords, intent.IsCombinable, intent.Capability = compileKeywords(""), true, Text{}
	intent.Applies = func(question Question) bool {
		_, hasSequence := question.FindSequenceReference()
		return (!hasSequence || namesAnotherProtein(question)) && namesProtein(question) && len(selectIntents(sequenceIntents, question)) > 0
	}
	return intent
}

func newPathwayIntent() Intent {
	return Intent{
		Tool:           lookupToolName,
		Keywords:       compileKeywords(`pathway|interact|partner|通路|途径|互作|相互作用`),
		Capability:     Text{"List a protein's pathways and partners", "查询蛋白的通路和互作蛋白"},
		BuildArguments: func(question Question) (any, bool) { return buildLookupArguments(question, "pathways") },
		MissingInput:   missingProteinNameText,
		WriteAnswer:    decodeCatalogOutput(writePathwayAnswer),
	}
}

func findProteinName(question Question) (name, organism string) {
	if accession := question.FindAccession(); accession != "" {
		return accession, ""
	}
	question.Text = variantPattern.ReplaceAllString(question.Text, " ")
	text := newSubjectText(question)
	organism = text.cutPhrase(organismPattern)
	return text.joinKeywords(), organism
}

// findLatestAccession returns the accession in the name of the conversation's newest sequence, or "".
func findLatestAccession(question Question) string {
	if len(question.Sequences) == 0 {
		return ""
	}
	return accessionPattern.FindString(question.Sequences[len(question.Sequences)-1].Name)
}

func buildLookupArguments(question Question, section string) (any, bool) {
	name, organism := findProteinName(question)
	name = cmp.Or(name, findLatestAccession(question))
	return map[string]string{"name": name, "organism": organism, "section": section}, name != ""
}

// findProteinReference prefers the protein that this turn has looked up.
func findProteinReference(question Question) (string, bool) {
	for _, result := range question.Results {
		var record tools.ProteinRecord
		if result.Tool == lookupToolName && json.Unmarshal(result.Output, &record) == nil && record.Accession != "" {
			return record.Accession, true
		}
	}
	reference, isFound := question.FindSequenceReference()
	return reference, isFound && !namesAnotherProtein(question)
}

// namesAnotherProtein reports a question that names a protein other than its default sequence.
func namesAnotherProtein(question Question) bool {
	_, hasOwnSequence := question.findNamedSequence()
	hasNewAttachment := len(question.Results) > 0 && question.Results[0].Tool == tools.AnalyzeSequenceToolName
	if hasOwnSequence || hasNewAttachment || question.FindAccession() != "" || pronounPattern.MatchString(question.Text) {
		return false
	}
	reference, _ := question.FindSequenceReference()
	_, question.Text = findStructureFiles(question)
	name, _ := findProteinName(question)
	word := strings.ToLower(distinctNamePattern.FindString(name))
	return word != "" && len(strings.Fields(name)) <= maxNameWordCount && !slices.ContainsFunc(question.Sequences, func(sequence prompt.Sequence) bool {
		return sequence.Label == reference && strings.Contains(strings.ToLower(sequence.Name), word)
	})
}

func buildProteinArguments(question Question) (any, bool) {
	reference, isFound := findProteinReference(question)
	return map[string]string{"sequence": reference}, isFound
}

func writeLookupAnswer(question Question, record tools.ProteinRecord) string {
	lead := question.Localize(Text{"Entry **%s** has %s residues. ", "条目 **%s** 共有 %s 个残基。"}, record.Accession, formatNumber(record.Length))
	sections := []string{"## " + record.Name, lead + describeFunction(question, record.Function, record.GOFunctions)}
	if len(record.OtherMatches) > 0 {
		lines := []string{question.Localize(Text{"Other entries match too:\n", "其他匹配的条目：\n"})}
		for _, match := range record.OtherMatches {
			lines = append(lines, "- "+describeProtein(question, match))
		}
		sections = append(sections, strings.Join(lines, "\n"))
	}
	return strings.Join(sections, "\n\n")
}

func describeFunction(question Question, function string, goFunctions []string) string {
	switch {
	case function != "":
		return question.Localize(Text{"Its annotated function: %s", "功能注释：%s"}, function)
	case len(goFunctions) > 0:
		return question.Localize(Text{"Its annotated functions include %s.", "注释的分子功能包括 %s。"}, strings.Join(goFunctions, "; "))
	default:
		return ""
	}
}

func writePathwayAnswer(question Question, record tools.ProteinRecord) string {
	protein := describeProtein(question, record.ProteinSummary)
	answer := question.Localize(Text{"## Pathways and partners\n\n", "## 通路与互作蛋白\n\n"})
	if len(record.Pathways) == 0 {
		answer += question.Localize(Text{"%s has no annotated pathway.", "%s没有通路注释。"}, protein)
	} else {
		answer += question.Localize(Text{"%s takes part in **%s**.", "%s参与 **%s**。"}, protein, uniprot.GetPathwayName(record.Pathways[0]))
	}
	if record.PathwayCount > 1 {
		answer += question.Localize(Text{" That is one of %d annotated pathways.", "已注释的通路共 %d 条。"}, record.PathwayCount)
	}
	if len(record.Partners) > 0 {
		answer += question.Localize(Text{" Its best supported partner is **%s**.", "证据最多的互作蛋白是 **%s**。"}, record.Partners[0])
	}
	return answer
}
