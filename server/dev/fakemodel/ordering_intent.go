package fakemodel

import "foldwell/server/internal/api"

var orderingIntent = Intent{
	Matches:           newKeywordMatcher(`(^|\b(I|we|you|please|(how|like|want) to|place an) )order\b|\b(price|quote)\b`, `下单|订购|报价|多少钱`),
	WriteDirectAnswer: writeOrderingAnswer,
}

func writeOrderingAnswer(question Question) string {
	answer := question.Localize(Text{
		"## How to order\n\nI cannot place an order myself. The **Lab** tab has gene synthesis, expression and purification. " +
			"An order costs no points: the lab sends a quote before it accepts.",
		"## 如何下单\n\n我不能代你下单。**实验**页提供基因合成、蛋白表达和纯化服务。下单不消耗积分，实验室受理前会先发送报价。",
	})
	if len(question.Sequences) == 0 {
		return answer
	}
	sequence := question.Sequences[len(question.Sequences)-1]
	if named := listExplicitSequences(question); len(named) > 0 {
		sequence = named[0]
	}
	if sequence.Type != api.SeqTypeProtein {
		return answer
	}
	return answer + question.Localize(Text{
		"\n\n**Order expression**, below, opens the form with “%s” filled in.\n\n",
		"\n\n点按下方的**订购蛋白表达**，可打开已填入“%s”的表单。\n\n",
	}, sequence.Name) + formatNextSteps(formatOrderStep(question, sequence.Name))
}
