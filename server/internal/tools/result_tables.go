package tools

import (
	"strconv"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

// propertyRow is a row of a two-column table. labelName selects the message "tools.labels.NAME".
type propertyRow struct {
	labelName string
	value     string
}

func (c *Call) translateLabel(labelName string) string {
	return c.Translate("tools.labels."+labelName, nil)
}

func (c *Call) translateLabels(labelNames ...string) []string {
	labels := make([]string, len(labelNames))
	for index, labelName := range labelNames {
		labels[index] = c.translateLabel(labelName)
	}
	return labels
}

// newPropertyTable returns a table of the properties that have a value. The title may be empty.
func (c *Call) newPropertyTable(title string, properties []propertyRow) api.Block {
	var rows [][]string
	for _, property := range properties {
		if property.value != "" {
			rows = append(rows, []string{c.translateLabel(property.labelName), property.value})
		}
	}
	return blocks.NewTable(title, c.translateLabels("property", "value"), rows)
}

// joinFirstItems joins at most maxCount items with commas, and marks an omission with an ellipsis.
func joinFirstItems(items []string, maxCount int) string {
	if len(items) > maxCount {
		return strings.Join(items[:maxCount], ", ") + ", …"
	}
	return strings.Join(items, ", ")
}

// formatExcerptTitle returns a table title such as "First 8 of 24", or "" for a complete table.
func (c *Call) formatExcerptTitle(rowCount, totalCount int) string {
	if rowCount == totalCount {
		return ""
	}
	return c.Translate("tools.labels.excerpt", locale.Data{"RowCount": rowCount, "TotalCount": formatCount(totalCount)})
}

func joinNumbers(numbers []int) string {
	texts := make([]string, len(numbers))
	for index, number := range numbers {
		texts[index] = strconv.Itoa(number)
	}
	return joinFirstItems(texts, maxListedItemCount)
}
