// Package locale translates the text that the server shows to users.
// Each area keeps its messages in messages/AREA.en.toml and messages/AREA.zh.toml.
package locale

import (
	"embed"
	"fmt"
	"io/fs"
	"log/slog"

	"github.com/BurntSushi/toml"
	"github.com/nicksnyder/go-i18n/v2/i18n"
	textlanguage "golang.org/x/text/language"

	"foldwell/server/internal/api"
)

// Data holds the template values of a message. The value of "Count" selects the plural form.
type Data map[string]any

//go:embed messages/*.toml
var messageFiles embed.FS

var bundle = mustLoadBundle()

// Translate renders messageID in language. It logs and returns messageID if that is not defined.
func Translate(language api.Language, messageID string, data Data) string {
	// A message without plural forms renders its only text together with an error for Count 1.
	text, err := renderMessage(language, messageID, data)
	if err != nil && text == "" {
		slog.Error("translation failed", "messageId", messageID, "language", language, "error", err)
		return messageID
	}
	return text
}

// TranslateField returns the label of a request field, or fieldName if it has none.
func TranslateField(language api.Language, fieldName string) string {
	label, err := renderMessage(language, "fields."+fieldName, nil)
	if err != nil {
		return fieldName
	}
	return label
}

// ParseAcceptLanguage returns the most preferred supported language of header, or English.
func ParseAcceptLanguage(header string) api.Language {
	tags, _, err := textlanguage.ParseAcceptLanguage(header)
	if err != nil {
		return api.LanguageEn
	}
	for _, tag := range tags {
		base, _ := tag.Base()
		if language := api.Language(base.String()); language.Valid() {
			return language
		}
	}
	return api.LanguageEn
}

func renderMessage(language api.Language, messageID string, data Data) (string, error) {
	return i18n.NewLocalizer(bundle, string(language)).Localize(&i18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: data,
		PluralCount:  data["Count"],
	})
}

func mustLoadBundle() *i18n.Bundle {
	bundle := i18n.NewBundle(textlanguage.English)
	bundle.RegisterUnmarshalFunc("toml", toml.Unmarshal)
	paths, err := fs.Glob(messageFiles, "messages/*.toml")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(fmt.Errorf("load message file %s: %w", path, err))
		}
	}
	return bundle
}
