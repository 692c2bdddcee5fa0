package prompt_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/prompt"
)

const fallbackLanguage api.Language = "fallback"

func assertLanguages(t *testing.T, expectedByProse map[string]api.Language) {
	t.Helper()
	for prose, expected := range expectedByProse {
		assert.Equal(t, expected, prompt.DetectLanguage(prose, fallbackLanguage), prose)
	}
}

func TestFirstRequestWordDecidesTheLanguage(t *testing.T) {
	englishQuotation := strings.Repeat("The enzyme is stable. ", 20)

	assertLanguages(t, map[string]api.Language{
		"Is it soluble?":                 api.LanguageEn,
		"What does 溶菌酶 mean?":            api.LanguageEn,
		"Analyse this: 溶菌酶序列":            api.LanguageEn,
		"Translate this step: 请在冰上保存裂解液": api.LanguageEn,
		"请 分析lysozyme.fasta":             api.LanguageZh,
		"Lysozyme 能否表达于E.coli":           api.LanguageZh,
		"请总结：" + englishQuotation:        api.LanguageZh,
		englishQuotation + "什么意思":        api.LanguageZh,
	})
}

func TestChineseCharactersOutweighEnglishTerms(t *testing.T) {
	assertLanguages(t, map[string]api.Language{
		"分析 hen egg white lysozyme": api.LanguageZh,
		"PETase 热稳定性":               api.LanguageZh,
		"Predict 这个蛋白的溶解性":          api.LanguageZh,
	})
}

func TestFileNamesDoNotDecideTheLanguage(t *testing.T) {
	assertLanguages(t, map[string]api.Language{
		"Homologs of 溶菌酶序列.fasta":    api.LanguageEn,
		"Analyse 溶菌酶序列.fasta please": api.LanguageEn,
	})
}

func TestProseWithoutWordsHasTheFallbackLanguage(t *testing.T) {
	assertLanguages(t, map[string]api.Language{"kcat/Km?": fallbackLanguage, "P00698 A12V?": fallbackLanguage, "": fallbackLanguage})
}
