package fakemodel

import (
	"regexp"
	"slices"

	"foldwell/server/internal/api"
)

// A question gets the first matching intent of taskIntents, or else every matching intent of
// predictionIntents, or else the first matching intent of generalIntents.
var (
	taskIntents = []Intent{
		explanationIntent, orderingIntent, planIntent, simulationIntent, binderDesignIntent, sequenceDesignIntent,
		backboneIntent, proteinDockingIntent, ligandDockingIntent, structurePredictionIntent, structureAnalysisIntent,
		activityIntent, mutationIntent, receptorIntent, searchIntent,
	}
	predictionIntents = []Intent{homologIntent, kcatIntent, optimumPHIntent, solubilityIntent, analysisIntent}
	generalIntents    = []Intent{unsupportedTaskIntent, pathwayIntent, lookupIntent, acknowledgmentIntent, reasonIntent, unreadableFileIntent}
)

var (
	// ellipsisPattern matches a question that repeats an earlier request for another subject.
	ellipsisPattern = compileKeywords(`\b(what|how) about\b|^\W*(and|now|then|only)(\s+\S+){1,3}\s*$|\b(try|same for|instead)\b`,
		`呢\PL*$|换成|试试|再试|改[成为用]|只[要看]`)
	// inputRequestPattern matches the heading of an answer that asks for a missing input.
	inputRequestPattern = compileKeywords(`^## (Which |What should |请提供|请说明)`)
)

// topics are words that suggest a task only if nothing more specific matches.
var topics = []struct {
	keywords *regexp.Regexp
	intent   Intent
}{
	{compileKeywords(`coiled.coil|bundle|backbone`, `卷曲螺旋|螺旋束|骨架`), backboneIntent},
	{compileKeywords(`synthesi[sz]e|gene synthesis`, `合成.*基因|基因合成`), orderingIntent},
	{compileKeywords(`\b(lab|bench)\b|experiment|express|clon[ei]`, `实验|表达|克隆`), planIntent},
	{compileKeywords(`unfold|denatur|\bheat|engineer|improve|mutants`, `变性|失活|耐热|改良|改进|改一|优化`), mutationIntent},
	{compileKeywords(`heli[xc]|strand|sheet|\bfold|structure`, `螺旋|折叠|结构([^域]|$)`), structurePredictionIntent},
	{compileKeywords(`cataly`, `催化`), kcatIntent},
	{compileKeywords(`\bpH\b`), optimumPHIntent},
	{compileKeywords(`signall?ing|cascade|processes`, `信号[转传]导`), pathwayIntent},
}

// selectIntents returns the intents of question, and question with any request that it continues.
func selectIntents(question Question) ([]Intent, Question) {
	if intents := matchIntents(question); len(intents) > 0 {
		return intents, question
	}
	if intents, continued := continueEarlierRequest(question); len(intents) > 0 {
		return intents, continued
	}
	for _, topic := range topics {
		if question.HasKeyword(topic.keywords) {
			return []Intent{topic.intent}, question
		}
	}
	return []Intent{selectDefaultIntent(question)}, question
}

func matchIntents(question Question) []Intent {
	isMatch := func(intent Intent) bool { return intent.Matches(question) }
	if index := slices.IndexFunc(taskIntents, isMatch); index >= 0 {
		return []Intent{taskIntents[index]}
	}
	if intents := slices.DeleteFunc(slices.Clone(predictionIntents), func(intent Intent) bool { return !isMatch(intent) }); len(intents) > 0 {
		return intents
	}
	if index := slices.IndexFunc(generalIntents, isMatch); index >= 0 {
		return []Intent{generalIntents[index]}
	}
	return nil
}

// continueEarlierRequest matches the keywords of earlier questions, the newest first, for a question
// such as "What about dopamine?" and for one that only supplies an input that an answer asked for.
func continueEarlierRequest(question Question) ([]Intent, Question) {
	for _, turn := range slices.Backward(question.EarlierTurns) {
		text, keywordText := question.extractTexts(turn.rawText)
		switch {
		case inputRequestPattern.MatchString(turn.answer):
			question.Text += ". " + text
		case !question.HasKeyword(ellipsisPattern):
			return nil, question
		case findSourceOrganism(question.Text) != "" && findProteinName(question.Text) == "":
			// Only the organism changes, as in "And in mouse?".
			question.Text += ". " + string(*newSubjectTextWithoutOrganism(text))
		}
		continued := question
		continued.KeywordText += ". " + keywordText
		if intents := matchIntents(continued); len(intents) > 0 && intents[0].Tool != "" {
			return intents, continued
		}
	}
	return nil, question
}

// selectDefaultIntent selects by the input of a question that has no task's keyword.
func selectDefaultIntent(question Question) Intent {
	switch {
	case len(question.PastedRecords) > 0:
		// A sequence that is pasted again is not charged again.
		intent := analysisIntent
		intent.ReusesEarlierResult = true
		return intent
	case len(filterFiles(question.NewFiles, api.FileCategoryStructure)) > 0:
		return structureAnalysisIntent
	case findAssayFileID(question.NewFiles) != "":
		return activityIntent
	case len(question.NewFiles) > 0:
		return analysisIntent
	case findProteinName(question.Text) != "" || findOrdinalAccession(question) != "":
		return lookupIntent
	default:
		return Intent{WriteDirectAnswer: writeHelp}
	}
}
