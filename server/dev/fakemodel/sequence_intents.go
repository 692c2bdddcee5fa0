package fakemodel

// listSequenceIntents returns the intents of the sequence and catalog tools, most specific first.
func listSequenceIntents() []Intent {
	return []Intent{newSolubilityIntent(), newAnalysisIntent()}
}
