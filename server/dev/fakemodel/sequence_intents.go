package fakemodel

import "slices"

// listSequenceIntents returns the intents of the sequence and catalog tools, most specific first.
func listSequenceIntents() []Intent {
	activity := newActivityIntent()
	designs := []Intent{activity, excludeMatches(newMutationIntent(), activity)}
	homologs := newHomologIntent()
	sequenceIntents := slices.Clone(designs)
	for _, intent := range []Intent{homologs, newKcatIntent(), newOptimumPHIntent(), newSolubilityIntent(), newAnalysisIntent()} {
		sequenceIntents = append(sequenceIntents, excludeMatches(intent, designs...))
	}
	return slices.Concat(
		[]Intent{
			excludeMatches(newReceptorIntent(), designs...),
			excludeMatches(excludeMatches(newSearchIntent(), designs...), homologs),
			newPrerequisiteLookupIntent(sequenceIntents),
		},
		sequenceIntents,
		[]Intent{newPathwayIntent(), newLookupIntent()},
	)
}

// excludeMatches returns intent restricted to the questions that match none of others.
func excludeMatches(intent Intent, others ...Intent) Intent {
	applies := intent.Applies
	intent.Applies = func(question Question) bool {
		return len(selectIntents(others, question)) == 0 && (applies == nil || applies(question))
	}
	return intent
}
