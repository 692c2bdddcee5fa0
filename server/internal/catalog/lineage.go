package catalog

import (
	"fmt"
	"regexp"
	"slices"

	"gorm.io/gorm"

	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/database"
)

var (
	genusPattern = regexp.MustCompile(`^[A-Z][a-z]+`)
	// A virus is named after the genus of its host.
	virusPattern = regexp.MustCompile(`phage\b|virus`)
)

// addLineages copies each entry's lineage from a catalog entry of its genus, so that a search for
// Bacteria finds an entry that says only "Bacillus licheniformis".
func addLineages(tx *gorm.DB, entries []*uniprot.Entry) error {
	lineagesByGenus := map[string][]string{}
	for _, entry := range entries {
		genus := genusPattern.FindString(entry.Organism)
		if genus == "" || virusPattern.MatchString(entry.Organism) {
			continue
		}
		if _, isCached := lineagesByGenus[genus]; !isCached {
			lineage, err := findLineage(tx, genus)
			if err != nil {
				return fmt.Errorf("find lineage of genus %s: %w", genus, err)
			}
			lineagesByGenus[genus] = lineage
		}
		entry.Lineage = lineagesByGenus[genus]
	}
	return nil
}

func findLineage(tx *gorm.DB, genus string) ([]string, error) {
	var rows []struct{ Lineage database.JSON[[]string] }
	err := tx.Table(entriesTable).Select("annotations->'lineage' AS lineage").
		Where("taxon_vector @@ plainto_tsquery('english', ?) AND annotations->'lineage' @> to_jsonb(?::text)", genus, genus).
		Limit(1).Scan(&rows).Error
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	lineage := rows[0].Lineage.Data
	return lineage[:slices.Index(lineage, genus)+1], nil
}
