package database

import (
	"strings"

	"gorm.io/gorm"
)

// SplitSearchTerms returns the words of searchText, which may be nil, in lower case.
func SplitSearchTerms(searchText *string) []string {
	if searchText == nil {
		return nil
	}
	return strings.Fields(strings.ToLower(NormalizeText(*searchText)))
}

// FilterByTerms keeps the rows of query in which column contains each of terms literally.
// column is an SQL expression of lower-case text and must not come from a request.
func FilterByTerms(query *gorm.DB, column string, terms []string) *gorm.DB {
	for _, term := range terms {
		query = query.Where("strpos("+column+", ?) > 0", term)
	}
	return query
}
