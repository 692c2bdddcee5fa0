package main

import (
	"os"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStartNamesEachVariableThatEnvExampleRequires(t *testing.T) {
	example, err := os.ReadFile("../../../.env.example")
	require.NoError(t, err)
	expected := regexp.MustCompile(`(?m)^[A-Z_]+`).FindAllString(string(example), -1)
	for _, variableName := range expected {
		t.Setenv(variableName, "")
	}

	err = runServer(t.Context())

	require.Error(t, err)
	assert.ElementsMatch(t, expected, regexp.MustCompile(`[A-Z]+_[A-Z_]+`).FindAllString(err.Error(), -1))
}
