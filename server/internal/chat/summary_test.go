package chat

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
)

func TestTitleIsTheFirstSentenceWithoutItsSequence(t *testing.T) {
	const sequence = "MQIFVKTLTGKTITLEVEPSDTIENVKAKIQDKEGIPPDQQRLIFAGKQLEDGRTLSDYNIQKESTLHLVLRLRGG"
	for question, expected := range map[string]string{
		"Analyse this:\n" + sequence: "Analyse this",
		"分析这条序列：" + sequence + "。":   "分析这条序列",
		sequence:                            "Sequence analysis",
		">UBQ Human ubiquitin\n" + sequence: "UBQ Human ubiquitin",
		"Hi. Will it express in E. coli? I tried yeast.": "Hi. Will it express in E. coli?",
		"My enzyme precipitates. What should I do?":      "My enzyme precipitates",
		strings.Repeat("thermostable ", 10):              "thermostable thermostable thermostable thermostable…",
		strings.Repeat("酶", 100):                         strings.Repeat("酶", 59) + "…",
		"...":                                            "...",
	} {
		assert.Equal(t, expected, buildTitle(summarizeQuestion(api.Message{Text: question}, api.LanguageEn)))
	}
}
