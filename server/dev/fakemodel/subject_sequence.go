package fakemodel

import (
	"regexp"
	"slices"
	"strings"

	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

const maxComparedSequenceCount = 3

var (
	accessionPattern  = regexp.MustCompile(`\b([OPQ]\d[A-Z\d]{3}\d|[A-NR-Z]\d([A-Z][A-Z\d]{2}\d){1,2})\b`)
	pronounPattern    = compileKeywords(`\b(this|these|its?|my|our)\b`, `它|这[个条段种]|该(蛋白|酶|序列)|我们?的`)
	comparisonPattern = compileKeywords(`compar|\b(and|or|vs|versus|both|each|these|which (is|one))\b`, `比较|对比|哪[个条]|分别|[和与]`)
	// ordinalPattern has one group for each index in a list.
	ordinalPattern = compileKeywords(`(\b(?:first|top|best) (?:one|hit|match|result|entry|candidate)|第[一1]个)`,
		`(\bsecond (?:one|hit|match|result|entry|candidate)|第[二2]个)`, `(\bthird (?:one|hit|match|result|entry|candidate)|第[三3]个)`)
	listedAccessionPattern = regexp.MustCompile(`"accession": ?"([^"]+)"`)
)

// listSubjectSequences returns the sequence that the question is about, or several for a comparison.
// A catalog entry has its accession as Label and Name.
func listSubjectSequences(question Question) []prompt.Sequence {
	sequences := listExplicitSequences(question)
	switch {
	case len(sequences) == 0:
		return listDefaultSequence(question)
	case question.HasKeyword(comparisonPattern):
		return sequences[:min(len(sequences), maxComparedSequenceCount)]
	default:
		return sequences[:1]
	}
}

// listExplicitSequences returns the sequences pasted in the question, or the one that it names, or
// the entries that it gives by accession or by their rank in the latest result.
func listExplicitSequences(question Question) []prompt.Sequence {
	var sequences []prompt.Sequence
	candidates := slices.Clone(question.Sequences)
	slices.Reverse(candidates)
	for _, record := range question.PastedRecords {
		index := slices.IndexFunc(candidates, func(sequence prompt.Sequence) bool {
			return sequence.Length == len(record.Sequence) && strings.HasPrefix(record.Sequence, sequence.Prefix)
		})
		if index >= 0 {
			sequences = append(sequences, candidates[index])
			candidates = slices.Delete(candidates, index, index+1)
		}
	}
	if len(sequences) > 0 {
		return sequences
	}
	for _, sequence := range sortByNameLength(question.Sequences) {
		if isSequenceNamed(question, sequence) {
			return []prompt.Sequence{sequence}
		}
	}
	for _, accession := range accessionPattern.FindAllString(question.Text+" "+findOrdinalAccession(question), -1) {
		sequences = append(sequences, newEntrySequence(accession))
	}
	return slices.Compact(sequences)
}

// isSequenceNamed reports whether the question has the name of sequence or of its structure file.
func isSequenceNamed(question Question, sequence prompt.Sequence) bool {
	return containsPhrase(question.RawText, sequence.Name) || slices.ContainsFunc(question.Files, func(file prompt.File) bool {
		return isChainOfFile(sequence, file) && isFileNamed(question, file)
	})
}

// listDefaultSequence returns the first protein of a search that has just run in a conversation
// without a sequence of the user's, or else the newest sequence that is not a variant of another.
func listDefaultSequence(question Question) []prompt.Sequence {
	latestTool, accessions := question.FindLatestResult().Tool, listLatestAccessions(question)
	hasUserSequence := slices.ContainsFunc(question.Sequences, func(sequence prompt.Sequence) bool { return sequence.Origin == tools.OriginUser })
	if (latestTool == searchToolName || latestTool == receptorToolName) && len(accessions) > 0 && !hasUserSequence {
		return []prompt.Sequence{newEntrySequence(accessions[0])}
	}
	for _, sequence := range slices.Backward(question.Sequences) {
		if !isVariant(question, sequence) {
			return []prompt.Sequence{sequence}
		}
	}
	return nil
}

// isVariant reports a designed sequence other than a generated backbone.
func isVariant(question Question, sequence prompt.Sequence) bool {
	return sequence.Origin == tools.OriginDesign && !slices.ContainsFunc(question.ListEarlierResults(), func(result prompt.ToolResult) bool {
		return result.Tool == backboneToolName && strings.Contains(string(result.Output), `"`+sequence.Name+`"`)
	})
}

func newEntrySequence(accession string) prompt.Sequence {
	return prompt.Sequence{Label: accession, Name: accession}
}

// listLatestAccessions returns the entries of the latest result, in its order.
func listLatestAccessions(question Question) []string {
	var accessions []string
	for _, match := range listedAccessionPattern.FindAllSubmatch(question.FindLatestResult().Output, -1) {
		accessions = append(accessions, string(match[1]))
	}
	return accessions
}

// findOrdinalAccession returns the entry that a phrase such as "the second one" refers to, or "".
func findOrdinalAccession(question Question) string {
	match, accessions := ordinalPattern.FindStringSubmatch(question.Text), listLatestAccessions(question)
	if match == nil {
		return ""
	}
	if index := slices.Index(match[1:], match[0]); index < len(accessions) {
		return accessions[index]
	}
	return ""
}

// namesNewProtein reports a question about a protein of which the conversation has only the name.
func namesNewProtein(question Question) bool {
	name := findProteinName(question.Text)
	if name == "" || question.HasAutomaticAnalysis() || len(listExplicitSequences(question)) > 0 {
		return false
	}
	defaults := listDefaultSequence(question)
	return len(defaults) == 0 || !pronounPattern.MatchString(question.Text) && !isSequenceCalled(question, defaults[0], name)
}

// isSequenceCalled reports whether name is in the name of sequence or in the question that pasted it.
func isSequenceCalled(question Question, sequence prompt.Sequence, name string) bool {
	return containsPhrase(strings.ReplaceAll(sequence.Name, "_", " "), name) || slices.ContainsFunc(question.EarlierTurns, func(turn chatTurn) bool {
		isSource := sequence.Origin == tools.OriginUser && strings.Contains(turn.rawText, sequence.Prefix)
		return isSource && containsPhrase(glossaryReplacer.Replace(turn.rawText), name)
	})
}

// findEntryName returns the name or accession of the catalog entry that the question is about, or "".
func findEntryName(question Question) string {
	if sequences := listSubjectSequences(question); len(sequences) > 0 && !namesNewProtein(question) {
		return accessionPattern.FindString(sequences[0].Name)
	}
	return findProteinName(question.Text)
}
