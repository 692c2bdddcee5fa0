package fakemodel

import (
	"path"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"foldwell/server/internal/api"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

var (
	// savedStructurePattern matches the JSON of a tools.SavedStructure at any depth of a tool's output.
	savedStructurePattern = regexp.MustCompile(`"fileId": ?"([^"]+)", ?"fileName": ?"([^"]+\.pdb)"`)
	alignmentNamePattern  = compileKeywords(`\.(afa|a2m|a3m)$|align|msa`)
)

func filterFiles(files []prompt.File, category api.FileCategory) []prompt.File {
	return slices.DeleteFunc(slices.Clone(files), func(file prompt.File) bool { return file.Category != category })
}

// listSavedStructures returns the structures that tools saved, the newest first.
func listSavedStructures(question Question) []prompt.File {
	var files []prompt.File
	for _, result := range question.ListEarlierResults() {
		if match := savedStructurePattern.FindStringSubmatch(string(result.Output)); match != nil {
			files = append(files, prompt.File{ID: uuid.MustParse(match[1]), Name: match[2]})
		}
	}
	return files
}

// listStructures returns the structures that the question names, then the other attached ones, then
// the other ones that tools saved.
func listStructures(question Question) []prompt.File {
	var namedFiles, otherFiles []prompt.File
	for _, file := range append(filterFiles(question.Files, api.FileCategoryStructure), listSavedStructures(question)...) {
		if isFileNamed(question, file) {
			namedFiles = append(namedFiles, file)
		} else {
			otherFiles = append(otherFiles, file)
		}
	}
	return append(namedFiles, otherFiles...)
}

func isFileNamed(question Question, file prompt.File) bool {
	return containsPhrase(question.RawText, file.Name)
}

// isChainOfFile relies on the name of a chain, such as 1aki_A for 1aki.pdb.
func isChainOfFile(sequence prompt.Sequence, file prompt.File) bool {
	stem := strings.TrimSuffix(file.Name, path.Ext(file.Name))
	return sequence.Origin == tools.OriginUser && strings.HasPrefix(sequence.Name+"_", stem+"_")
}

// findAssayFileID returns the first table of files that may list variants, or "".
func findAssayFileID(files []prompt.File) string {
	for _, file := range filterFiles(files, api.FileCategoryWetlab) {
		if file.IsBinary || file.IsTruncated || variantPattern.MatchString(file.Text) {
			return file.ID.String()
		}
	}
	return ""
}

func findAlignmentFileID(files []prompt.File) string {
	for _, file := range filterFiles(files, api.FileCategorySequence) {
		if alignmentNamePattern.MatchString(file.Name) {
			return file.ID.String()
		}
	}
	return ""
}
