package drive

import (
	"fmt"
	"path"
	"regexp"
	"slices"
	"strings"

	"gorm.io/gorm"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/database"
)

// duplicateSuffixPattern matches " (2)", but not a year.
var duplicateSuffixPattern = regexp.MustCompile(` \(\d{1,3}\)$`)

func normalizeName(name string) (string, error) {
	if name = database.NormalizeText(name); name == "" {
		return "", apperror.ErrFieldRequired.WithField("name")
	}
	return name, nil
}

// normalizeTags drops empty tags, and repeated ones ignoring case.
func normalizeTags(tags []string) []string {
	result := []string{}
	for _, tag := range tags {
		tag = database.NormalizeText(tag)
		if tag != "" && !slices.ContainsFunc(result, func(other string) bool { return strings.EqualFold(other, tag) }) {
			result = append(result, tag)
		}
	}
	return result
}

// splitExtension splits "1aki.pdb.gz" into "1aki" and ".pdb.gz".
func splitExtension(name string) (stem, extension string) {
	stem = strings.TrimSuffix(name, path.Ext(name))
	if isGzipName(name) {
		stem = strings.TrimSuffix(stem, path.Ext(stem))
	}
	if stem == "" {
		return name, ""
	}
	return stem, name[len(stem):]
}

func isGzipName(name string) bool {
	return strings.EqualFold(path.Ext(name), ".gz")
}

// removeDuplicateSuffix turns "gfp (2).fasta" into "gfp.fasta".
func removeDuplicateSuffix(name string) string {
	stem, extension := splitExtension(name)
	return duplicateSuffixPattern.ReplaceAllString(stem, "") + extension
}

// findUniqueName returns stem+extension, with the lowest " (n)" suffix that makes it differ from
// the name_key of each row of siblings.
func findUniqueName(siblings *gorm.DB, stem, extension string) (string, error) {
	baseStem := duplicateSuffixPattern.ReplaceAllString(stem, "")
	var nameKeys []string
	if err := siblings.Where("starts_with(name_key, ?)", strings.ToLower(baseStem)).Pluck("name_key", &nameKeys).Error; err != nil {
		return "", fmt.Errorf("list sibling names: %w", err)
	}
	isUsed := make(map[string]bool, len(nameKeys))
	for _, nameKey := range nameKeys {
		isUsed[nameKey] = true
	}
	name := stem + extension
	for number := 2; isUsed[strings.ToLower(name)]; number++ {
		name = fmt.Sprintf("%s (%d)%s", baseStem, number, extension)
	}
	return name, nil
}
