package fakemodel

import (
	"path"
	"regexp"
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

var (
	savedFilePattern = regexp.MustCompile(`"fileId": ?"([^"]+)", ?"fileName": ?"([^"]+\.pdb)"`)
	chainListPattern = regexp.MustCompile(`(?:[Cc]hains? |链 ?)[A-Z]\b(?:(?:, ?| and | ?[和与、] ?)[A-Z]\b)*|\b[A-Z] ?链`)
	chainIDPattern   = regexp.MustCompile(`\b[A-Z]\b`)
	// siteResiduePattern matches Asp189, B:Asp189 and D189, but not a mutation such as D189S.
	siteResiduePattern = regexp.MustCompile(`\b(?:[A-Z]:)?` +
		`(?:(?i:ala|arg|asn|asp|cys|gln|glu|gly|his|ile|leu|lys|met|phe|pro|ser|thr|trp|tyr|val)\d{1,4}[A-Z]?|[AC-IK-NP-TVWY]\d{2,4})\b`)
)

type toolArguments map[string]any

// addList omits an empty list, as a model would.
func (a toolArguments) addList(name string, values []string) toolArguments {
	if len(values) > 0 {
		a[name] = values
	}
	return a
}

// findStructureFiles returns the structures that were attached or that a tool saved, those that the
// question names first, and the question's text without their names.
func findStructureFiles(question Question) ([]tools.SavedStructure, string) {
	var files []tools.SavedStructure
	for _, file := range question.ListFiles(api.FileCategoryStructure) {
		files = append(files, tools.SavedStructure{FileID: file.ID.String(), FileName: file.Name})
	}
	for _, result := range slices.Backward(question.EarlierResults) {
		if match := savedFilePattern.FindSubmatch(result.Output); match != nil {
			files = append(files, tools.SavedStructure{FileID: string(match[1]), FileName: string(match[2])})
		}
	}
	var namedFiles, otherFiles []tools.SavedStructure
	text := question.Text
	for _, file := range files {
		if strings.Contains(text, file.FileName) {
			namedFiles, text = append(namedFiles, file), strings.ReplaceAll(text, file.FileName, " ")
		} else {
			otherFiles = append(otherFiles, file)
		}
	}
	return append(namedFiles, otherFiles...), text
}

func findChainIDs(text string) []string {
	return chainIDPattern.FindAllString(strings.Join(chainListPattern.FindAllString(text, -1), " "), -1)
}

// isChainOfFile relies on the name of a chain, such as 1aki_A for 1aki.pdb.
func isChainOfFile(sequence prompt.Sequence, file tools.SavedStructure) bool {
	stem := strings.TrimSuffix(file.FileName, path.Ext(file.FileName))
	return sequence.Origin == tools.OriginUser && strings.HasPrefix(sequence.Name+"_", stem+"_")
}
