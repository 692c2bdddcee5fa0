// Package programstest controls which optional programs a test finds.
package programstest

import (
	"testing"

	"foldwell/server/internal/programs"
)

// SkipUnlessInstalled skips the test if one of the programs is not on PATH.
func SkipUnlessInstalled(t testing.TB, requiredPrograms ...programs.Program) {
	t.Helper()
	for _, program := range requiredPrograms {
		if !program.IsInstalled() {
			t.Skipf("optional program %q is not on PATH", program)
		}
	}
}

// HidePrograms empties PATH until the test ends. The test must not be parallel.
func HidePrograms(t testing.TB) {
	t.Helper()
	t.Setenv("PATH", t.TempDir())
}
