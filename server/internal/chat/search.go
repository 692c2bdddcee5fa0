package chat

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/database"
)

// These limits keep an entry below the 1 MiB of a tsvector.
const (
	maxSearchTermCount  = 10_000
	maxSearchTermLength = 20
)

// searchCondition passes the tsquery through a subquery. Given its value, the planner would read
// every entry for a common word, because it ignores the cost of out-of-line values.
const searchCondition = `(strpos(lower(title), lower(@text)) > 0 OR strpos(lower(last_message), lower(@text)) > 0
	OR id IN (SELECT conversation_id FROM search_entries WHERE terms @@ (SELECT CAST(@terms AS tsquery))))`

// wordPattern matches a run of Chinese characters or a word of another script.
var wordPattern = regexp.MustCompile(`\p{Han}+|(?:[^\PL\p{Han}]|[\pN%_])+`)

// filterBySearchText keeps the conversations whose title or excerpt contains text, and those with a
// turn in which each word of text starts a word.
func filterBySearchText(conversations *gorm.DB, ownerID uuid.UUID, text string) *gorm.DB {
	terms := listSearchTerms(ownerID, text)
	for index, term := range terms {
		terms[index] = "'" + term + "':*"
	}
	return conversations.Where(searchCondition, map[string]any{"text": text, "terms": strings.Join(terms, " & ")})
}

// insertSearchEntry indexes the question of a finished turn together with answerText.
func insertSearchEntry(tx *gorm.DB, turn turnRow, answerText string) error {
	terms := strings.Join(listSearchTerms(turn.OwnerID, turn.Question+" "+answerText), " ")
	err := tx.Exec("INSERT INTO search_entries (conversation_id, terms) VALUES (?, array_to_tsvector(string_to_array(?, ' ')))",
		turn.ConversationID, terms).Error
	if err != nil {
		return fmt.Errorf("insert search entry of turn %s: %w", turn.ID, err)
	}
	return nil
}

// listSearchTerms returns the distinct words of text. Each starts with a part of ownerID, so that a
// search does not read the index entries of other users.
func listSearchTerms(ownerID uuid.UUID, text string) []string {
	ownerPrefix, _, _ := strings.Cut(ownerID.String(), "-")
	var terms []string
	isListed := map[string]bool{}
	for _, word := range splitWords(strings.ToLower(text)) {
		if !isListed[word] && len(terms) < maxSearchTermCount {
			terms, isListed[word] = append(terms, ownerPrefix+word), true
		}
	}
	return terms
}

// splitWords cuts Chinese, which has no spaces, into overlapping pairs and its last character.
func splitWords(text string) []string {
	var words []string
	for _, match := range wordPattern.FindAllString(text, -1) {
		characters := []rune(match)
		if !unicode.Is(unicode.Han, characters[0]) {
			words = append(words, database.TruncateText(match, maxSearchTermLength))
			continue
		}
		for index := range characters {
			words = append(words, string(characters[index:min(index+2, len(characters))]))
		}
	}
	return words
}
