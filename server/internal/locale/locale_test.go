package locale

import (
	"io/fs"
	"regexp"
	"slices"
	"strings"
	"testing"
	"text/template"

	"github.com/BurntSushi/toml"
	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
)

func listMessages(t *testing.T, language api.Language) []*i18n.Message {
	t.Helper()
	paths, err := fs.Glob(messageFiles, "messages/*."+string(language)+".toml")
	require.NoError(t, err)
	var messages []*i18n.Message
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		file, err := i18n.ParseMessageFileBytes(content, path, map[string]i18n.UnmarshalFunc{"toml": toml.Unmarshal})
		require.NoError(t, err)
		messages = append(messages, file.Messages...)
	}
	return messages
}

func countDefinitions(t *testing.T, language api.Language) map[string]int {
	t.Helper()
	definitionCounts := map[string]int{}
	for _, message := range listMessages(t, language) {
		definitionCounts[message.ID]++
	}
	return definitionCounts
}

func TestLanguagesDefineTheSameMessages(t *testing.T) {
	assert.Equal(t, countDefinitions(t, api.LanguageEn), countDefinitions(t, api.LanguageZh))
}

// listTemplateFields returns the sorted names, such as ".Count", that each message's template uses.
func listTemplateFields(t *testing.T, language api.Language) map[string][]string {
	t.Helper()
	actionPattern, fieldPattern := regexp.MustCompile(`{{.*?}}`), regexp.MustCompile(`\.[A-Z]\w*`)
	fieldsByMessageID := map[string][]string{}
	for _, message := range listMessages(t, language) {
		actions := strings.Join(actionPattern.FindAllString(message.Other, -1), "")
		fields := fieldPattern.FindAllString(actions, -1)
		slices.Sort(fields)
		fieldsByMessageID[message.ID] = slices.Compact(fields)
	}
	return fieldsByMessageID
}

func TestLanguagesUseTheSameTemplateFields(t *testing.T) {
	assert.Equal(t, listTemplateFields(t, api.LanguageEn), listTemplateFields(t, api.LanguageZh))
}

func TestEachMessageIsDefinedOnce(t *testing.T) {
	for messageID, definitionCount := range countDefinitions(t, api.LanguageEn) {
		assert.Equal(t, 1, definitionCount, messageID)
	}
}

func TestEachMessageIsAValidTemplate(t *testing.T) {
	for _, message := range slices.Concat(listMessages(t, api.LanguageEn), listMessages(t, api.LanguageZh)) {
		_, err := template.New(message.ID).Parse(message.One + message.Other)

		require.NoError(t, err)
		assert.NotEmpty(t, message.Other, message.ID)
	}
}

func TestTranslateSelectsPluralForm(t *testing.T) {
	translateCount := func(language api.Language, count int) string {
		return Translate(language, "errors.field_too_many", Data{"Field": "Tags", "Count": count})
	}

	assert.Equal(t, "Tags: choose at most 1 item.", translateCount(api.LanguageEn, 1))
	assert.Equal(t, "Tags: choose at most 5 items.", translateCount(api.LanguageEn, 5))
	assert.Equal(t, "Tags最多 1 项。", translateCount(api.LanguageZh, 1))
}

func TestTranslateAcceptsCountWithoutPluralForms(t *testing.T) {
	actual := Translate(api.LanguageEn, "errors.field_required", Data{"Field": "Name", "Count": 1})

	assert.Equal(t, "Name is required.", actual)
}

func TestAcceptLanguageSelectsTheMostPreferredSupportedLanguage(t *testing.T) {
	for header, expected := range map[string]api.Language{
		"":                       api.LanguageEn,
		"zh":                     api.LanguageZh,
		"zh-Hant-TW":             api.LanguageZh,
		"en-GB,zh;q=0.8":         api.LanguageEn,
		"fr,en;q=0.5,zh-CN;q=.9": api.LanguageZh,
		"de":                     api.LanguageEn,
		";;;":                    api.LanguageEn,
	} {
		assert.Equal(t, expected, ParseAcceptLanguage(header), header)
	}
}
