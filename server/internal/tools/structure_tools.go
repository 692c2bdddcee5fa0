package tools

func listStructureTools() []Tool {
	return nil
}
