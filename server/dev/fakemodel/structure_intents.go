package fakemodel

// listStructureIntents returns the intents of the structure tools, most specific first.
func listStructureIntents() []Intent {
	return nil
}
